import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import {
  AppText,
  Button,
  QueryFallback,
  SkeletonList,
} from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useRefresh } from '../../../../hooks/useRefresh';
import { useStyles } from '../../../../theme';
import { buildFeedRows } from '../../alerts';
import { createStyles } from './AlertFeed.styles';
import { AlertRow } from './AlertRow';
import { DayHeading } from './DayHeading';

function FeedFooter({ feed }) {
  const { t } = useTranslation('monitoring');
  const isOnline = useIsOnline();
  if (feed.isFetchingNextPage) return <SkeletonList count={1} />;
  if (feed.hasNextPage) {
    return (
      <Button
        variant="link"
        label={t('feed.loadOlder')}
        disabled={!isOnline}
        onPress={feed.loadNextPage}
      />
    );
  }
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('feed.retention')}
    </AppText>
  );
}

/** `feed` is the result of `useAlertFeed`. `notices` scroll with the rows. */
export function AlertFeed({ feed, notices, emptyState, onOpen, onRefresh }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const refreshProps = useRefresh(onRefresh);
  const rows = buildFeedRows(feed.items, feed.hasNextPage);

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[styles.content, styles.fill]}
      >
        {notices}
        <View style={[styles.placeholder, styles.fill]}>
          {feed.isLoading || feed.error ? (
            <QueryFallback
              query={{ ...feed, refetch: onRefresh }}
              errorTitle={t('feed.failed')}
              offlineMessage={t('feed.offline')}
            />
          ) : (
            emptyState
          )}
        </View>
      </ScrollView>
    );
  }

  const renderRow = ({ item: { type, key, ...row } }) =>
    type === 'day' ? (
      <DayHeading {...row} />
    ) : (
      <AlertRow {...row} onPress={onOpen} />
    );

  return (
    <FlashList
      testID="alert-feed"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={notices}

      ListFooterComponent={<FeedFooter feed={feed} />}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={feed.loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}
