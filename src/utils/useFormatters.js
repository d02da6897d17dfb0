import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLabel } from '../i18n';
import {
  formatDate,
  formatDateTime,
  formatRelativeDateTime,
  formatTime,
} from './dates';
import { formatExactMoney, formatMoney } from './money';
import { formatCount, formatPercent } from './numbers';

/** Returns the formatters bound to the current language. */
export function useFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      language,
      formatCount,
      formatDate,
      formatPercent,
      formatTime,
      formatMoney: (amount, currency = 'CNY') =>
        formatMoney(amount, currency, language),
      formatExactMoney: (amount, currency = 'CNY') =>
        formatExactMoney(amount, currency, language),
      formatDateTime: value => formatDateTime(value, language),
      formatRelativeDateTime: value => formatRelativeDateTime(value, language),
      getLabel: label => getLabel(label, language),
    }),
    [language],
  );
}
