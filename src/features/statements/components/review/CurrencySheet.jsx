import { useTranslation } from 'react-i18next';

import { ChoiceChips, Sheet } from '../../../../components';
import { CURRENCIES, describeCurrency } from '../../utils/units';

export function CurrencySheet({ currency, onSelect, ...sheetProps }) {
  const { t } = useTranslation('statements');
  return (
    <Sheet title={t('currency.title')} {...sheetProps}>
      <ChoiceChips
        label={t('currency.hint')}
        values={[...new Set([...CURRENCIES, currency])]}
        selectedValue={currency}
        describeValue={value => describeCurrency(value, t)}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
