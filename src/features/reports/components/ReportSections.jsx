import { useTranslation } from 'react-i18next';

import { DetailCard, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';
import { getTabIcon } from '../../companies';

export function ReportSections({ snapshot: { sections }, onOpenSection }) {
  const { t } = useTranslation('reports');
  const { formatCount } = useFormatters();
  return (
    <DetailCard title={t('sections.title')}>
      {sections.map(({ group, totalCount, dimensions }) => {
        const uncheckedCount = dimensions.filter(
          ({ coverage }) => coverage.length === 0,
        ).length;
        const isUnchecked =
          totalCount === 0 && uncheckedCount === dimensions.length;
        return (
          <ListRow
            key={group}
            icon={getTabIcon(group)}
            tone={isUnchecked ? 'neutral' : 'info'}
            title={t(`companies:tabs.${group}`)}
            subtitle={
              uncheckedCount > 0 &&
              !isUnchecked &&
              t('sections.unchecked', {
                uncheckedCount,
                dimensionCount: dimensions.length,
              })
            }
            value={
              isUnchecked
                ? t('common:notChecked')
                : t('sections.recordCount', {
                    count: totalCount,
                    total: formatCount(totalCount),
                  })
            }
            onPress={() => onOpenSection(group)}
          />
        );
      })}
    </DetailCard>
  );
}
