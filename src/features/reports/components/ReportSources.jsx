import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';

import { DetailCard, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';

export function ReportSources({ snapshot: { sources } }) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  return (
    <DetailCard title={t('sources.title')}>
      {sources.map(({ name, earliestAsOf, latestAsOf, dimensionCount }) => (
        <ListRow
          key={name}
          icon={Database}
          tone="neutral"
          title={name}
          subtitle={t(
            earliestAsOf === latestAsOf ? 'sources.asOf' : 'sources.asOfRange',
            {
              earliest: formatDate(earliestAsOf),
              latest: formatDate(latestAsOf),
            },
          )}
          value={t('sources.dimensionCount', { count: dimensionCount })}
        />
      ))}
    </DetailCard>
  );
}
