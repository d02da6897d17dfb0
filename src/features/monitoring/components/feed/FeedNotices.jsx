import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, OfflineBanner } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useStyles } from '../../../../theme';
import { PushPermissionBanner } from '../../../notifications';
import { createStyles } from './FeedNotices.styles';

/** `feed` and `watchList` are the results of `useAlertFeed` and `useWatchList`. */
export function FeedNotices({ feed, watchList }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const watchCount = watchList.data?.items.length;
  const cachedAt = feed.cachedAt ?? watchList.cachedAt;

  // The feed's own error state explains a failure of both requests.
  if (feed.error) return null;

  return (
    <View>
      {cachedAt !== null && (
        <OfflineBanner
          asOf={cachedAt}
          message={t(isOnline ? 'refreshFailed' : 'offline')}
          style={styles.notice}
        />
      )}
      {watchList.error && isOnline && (
        <Notice
          tone="medium"
          message={t('watchListFailed')}
          action={
            <Button
              variant="link"
              label={t('common:actions.retry')}
              onPress={watchList.refetch}
            />
          }
          style={styles.notice}
        />
      )}
      <PushPermissionBanner
        expectsPushes={watchCount > 0}
        style={styles.notice}
      />
      {watchCount === 0 && feed.items.length > 0 && (
        <Notice
          title={t('empty.title')}
          message={t('empty.pastAlerts')}
          style={styles.notice}
        />
      )}
    </View>
  );
}
