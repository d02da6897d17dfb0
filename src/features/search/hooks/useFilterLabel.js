import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../utils';

function getRangeKind({ min, max }) {
  if (min === undefined) return 'atMost';
  return max === undefined ? 'atLeast' : 'between';
}

/** Returns `getFilterLabel(key, option)` for the current language. */
export function useFilterLabel() {
  const { t } = useTranslation('search');
  const { formatMoney, getLabel } = useFormatters();

  return function getFilterLabel(key, option) {
    if (option.label) return getLabel(option.label);
    if (key === 'status') return t(`common:companyStatus.${option.value}`);
    const formatBound = key === 'capital' ? formatMoney : String;
    return t(`filters.${key}.${getRangeKind(option)}`, {
      min: formatBound(option.min),
      max: formatBound(option.max),
    });
  };
}
