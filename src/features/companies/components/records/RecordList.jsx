import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Button,
  Notice,
  OfflineBanner,
  SkeletonList,
} from '../../../../components';
import { spacing, useStyles, useTheme } from '../../../../theme';
import { formatCount } from '../../../../utils';
import { getEmptyLabelKey } from '../../dimensions';
import { useRecordPages } from '../../hooks/useRecordPages';
import { useRefresh } from '../../../../hooks/useRefresh';
import { CoverageNote } from './CoverageNote';
import { createStyles } from './RecordList.styles';
import { RecordPreview } from './RecordPreview';

function ListHeader({ dimension, pages }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { count, coverage } = dimension;
  const total = formatCount(count);
  const shownCount = pages.records.length;
  return (
    <View style={styles.header}>
      {pages.cachedAt !== null && (
        <OfflineBanner
          asOf={pages.cachedAt}
          message={
            shownCount < count
              ? t('records.savedOnly', {
                  shown: formatCount(shownCount),
                  total,
                })
              : undefined
          }
        />
      )}
      <View style={styles.summary}>
        <AppText variant="bodyStrong">
          {count === 0
            ? t(getEmptyLabelKey(dimension))
            : t('records.count', { count, total })}
        </AppText>
        <CoverageNote
          coverage={coverage}
          count={count}
          isTruncated={dimension.isTruncated}
        />
      </View>
    </View>
  );
}

function ListFooter({ pages }) {
  const { t } = useTranslation('companies');
  if (pages.isFetching) return <SkeletonList count={2} />;
  if (!pages.hasFailed) return null;
  return (
    <Notice
      tone="high"
      message={t('records.loadFailed')}
      action={
        <Button
          variant="link"
          label={t('common:actions.retry')}
          onPress={pages.retry}
        />
      }
    />
  );
}

/** All records of `dimension`, loaded a page at a time. */
export function RecordList({ company, dimension, cachedAt, onRefresh }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pages = useRecordPages(company.creditCode, dimension, cachedAt);
  const refresh = useRefresh(() => Promise.all([pages.refetch(), onRefresh()]));
  return (
    <FlashList
      testID="record-list"
      data={pages.records}
      keyExtractor={record => record.itemId}
      renderItem={({ item }) => (
        <RecordPreview
          variant="card"
          company={company}
          dimension={dimension}
          record={item}
          cachedAt={pages.cachedAt}
          style={styles.record}
        />
      )}
      ListHeaderComponent={<ListHeader dimension={dimension} pages={pages} />}
      ListFooterComponent={<ListFooter pages={pages} />}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl tintColor={colors.textSecondary} {...refresh} />
      }
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: spacing.lg + insets.bottom,
      }}
    />
  );
}
