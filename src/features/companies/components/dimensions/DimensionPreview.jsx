import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../../../theme';
import { formatCount } from '../../../../utils';
import { useCompanyNavigation } from '../../hooks/useCompanyNavigation';
import { CoverageNote } from '../records/CoverageNote';
import { LinkRow } from '../records/LinkRow';
import { RecordPreview } from '../records/RecordPreview';
import { createStyles } from './DimensionPreview.styles';
import { TargetRecord } from './TargetRecord';

/** The body of an expanded dimension: its first records and their sources. */
export function DimensionPreview({
  company,
  dimension,
  cachedAt,
  targetItemId,
}) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { openRecordList } = useCompanyNavigation(company);
  const { count, coverage, records, tab } = dimension;
  return (
    <View style={styles.preview}>
      {targetItemId && (
        <TargetRecord
          company={company}
          dimension={dimension}
          itemId={targetItemId}
          cachedAt={cachedAt}
        />
      )}
      {records
        .filter(({ itemId }) => itemId !== targetItemId)
        .map(record => (
          <RecordPreview
            key={record.itemId}
            company={company}
            dimension={dimension}
            record={record}
            cachedAt={cachedAt}
            showAllFields={tab === 'basic' && count === 1}
          />
        ))}
      <CoverageNote
        coverage={coverage}
        count={count}
        isTruncated={dimension.isTruncated}
        style={styles.coverage}
      />
      {count > records.length && (
        <LinkRow
          label={t('records.viewAll', { total: formatCount(count) })}
          onPress={() => openRecordList(dimension)}
          style={styles.viewAll}
        />
      )}
    </View>
  );
}
