import { useTranslation } from 'react-i18next';

import { AppText, ExpandableCard, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';

export function StatementItems({ analysis }) {
  const { t } = useTranslation('reports');
  const { formatExactMoney, formatMoney, getLabel } = useFormatters();
  const { items, currency } = analysis;
  return (
    <ExpandableCard
      title={t('financial.itemsTitle')}
      items={items}
      renderItem={({ code, label, value, priorValue, origin }) => (
        <ListRow
          key={code}
          title={getLabel(label)}
          subtitle={t('financial.itemDetail', {
            amount: formatMoney(priorValue, currency),
            origin: t(`financial.origins.${origin}`),
          })}
          trailing={
            <AppText variant="label">
              {formatExactMoney(value, currency)}
            </AppText>
          }
        />
      )}
    />
  );
}
