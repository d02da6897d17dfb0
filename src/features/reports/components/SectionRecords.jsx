import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, OfflineBanner } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { CoverageNote, DimensionHeader, RecordPreview } from '../../companies';
import { createSectionRows, listSectionDimensions } from '../utils/sectionRows';
import { createStyles } from './SectionRecords.styles';

function DimensionFooter({
  dimension: { records, count, coverage, isTruncated },
}) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { formatCount } = useFormatters();
  return (
    <View style={[styles.row, styles.lastRow, styles.footer]}>
      {count > records.length && (
        <AppText variant="label">
          {t('sections.truncated', {
            listed: formatCount(records.length),
            total: formatCount(count),
          })}
        </AppText>
      )}
      <CoverageNote
        coverage={coverage}
        count={count}
        isTruncated={isTruncated}
      />
    </View>
  );
}

/** Lists the records of `group` in `snapshot`. The first dimension starts expanded. */
export function SectionRecords({ snapshot, group, targetKey, cachedAt }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { formatDateTime } = useFormatters();
  const dimensions = listSectionDimensions(snapshot, group, targetKey);
  const [expandedKeys, setExpandedKeys] = useState([dimensions[0]?.key]);

  function toggleDimension(key) {
    setExpandedKeys(keys =>
      keys.includes(key)
        ? keys.filter(otherKey => otherKey !== key)
        : [...keys, key],
    );
  }

  function renderRow({ item: { type, dimension, record, isExpanded } }) {
    if (type === 'footer') return <DimensionFooter dimension={dimension} />;
    return type === 'header' ? (
      <View
        style={[styles.row, styles.firstRow, !isExpanded && styles.lastRow]}
      >
        <DimensionHeader
          dimension={dimension}
          isExpanded={isExpanded}
          onToggle={() => toggleDimension(dimension.key)}
        />
      </View>
    ) : (
      <View style={[styles.row, styles.record]}>
        <RecordPreview
          company={snapshot.company}
          dimension={dimension}
          record={record}
          showAllFields={group === 'basic' && dimension.count === 1}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      <AppText variant="caption" color="textSecondary">
        {t('sections.snapshotTime', {
          time: formatDateTime(snapshot.generatedAt),
        })}
      </AppText>
    </View>
  );

  return (
    <FlashList
      testID="report-section"
      data={createSectionRows(dimensions, expandedKeys)}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={{ height: insets.bottom }} />}
      contentContainerStyle={styles.content}
    />
  );
}
