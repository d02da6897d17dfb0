import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  ErrorState,
  SkeletonList,
} from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useStyles } from '../../../../theme';
import { useRefresh } from '../../../companies/hooks/useRefresh';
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
  const rows = useMemo(
    () => buildFeedRows(feed.alerts, feed.hasNextPage),
    [feed.alerts, feed.hasNextPage],
  );

  function renderPlaceholder() {
    if (feed.isLoading) return <SkeletonList count={4} />;
    if (!feed.error) return emptyState;
    return (
      <ErrorState
        title={t('feed.failed')}
        error={feed.error}
        onRetry={onRefresh}
      />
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
      ListEmptyComponent={
        <View style={styles.placeholder}>{renderPlaceholder()}</View>
      }
      ListFooterComponent={rows.length > 0 ? <FeedFooter feed={feed} /> : null}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={feed.loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}
