import { FlashList } from '@shopify/flash-list';
import { RefreshControl, ScrollView } from 'react-native';

import { useRefresh } from '../../hooks/useRefresh';
import { useStyles } from '../../theme';
import { OfflineBanner } from '../states/OfflineBanner';
import { SkeletonList } from '../states/SkeletonList';
import { AppText } from '../text/AppText';
import { createStyles } from './PagedList.styles';

/**
 * The items of `list`, a `useCachedPages` result, with the offline banner, pull
 * to refresh and paging. `header` precedes the items and `hint` follows them.
 */
export function PagedList({
  list,
  header,
  renderItem,
  emptyState,
  hint,
  testID,
}) {
  const styles = useStyles(createStyles);
  const refreshProps = useRefresh(list.refetch);

  function renderFooter() {
    if (list.isFetchingNextPage) return <SkeletonList count={1} />;
    if (!hint) return null;
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        {hint}
      </AppText>
    );
  }

  return (
    <>
      {list.cachedAt !== null && (
        <OfflineBanner asOf={list.cachedAt} style={styles.banner} />
      )}
      {list.items.length === 0 ? (
        <ScrollView
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.emptyContent}
        >
          {emptyState}
        </ScrollView>
      ) : (
        <FlashList
          {...refreshProps}
          testID={testID}
          data={list.items}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListFooterComponent={renderFooter()}
          onEndReached={list.loadNextPage}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}
