import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Notice,
  OfflineBanner,
  Screen,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { openSearch } from '../../../navigation/actions';
import { useStyles } from '../../../theme';
import { PushPermissionBanner } from '../../notifications';
import { AlertFeed } from '../components/feed/AlertFeed';
import { EmptyFeed } from '../components/feed/EmptyFeed';
import { AlertFilterBar } from '../components/filters/AlertFilterBar';
import { MonitoringHeader } from '../components/MonitoringHeader';
import { WatchStrip } from '../components/WatchStrip';
import { countCriteria, EMPTY_FILTER } from '../filters';
import { useAlertActions } from '../hooks/useAlertActions';
import { useAlertFeed } from '../hooks/useAlertFeed';
import { useAlertFilter } from '../hooks/useAlertFilter';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useWatchList } from '../hooks/useWatchList';
import { createStyles } from './MonitoringScreen.styles';

/** The optional param `companyCode` selects one company's alerts. */
export function MonitoringScreen({ navigation, route }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const [filter, setFilter] = useAlertFilter(route.params);
  const watchList = useWatchList();
  const feed = useAlertFeed(filter);
  const unreadCount = useUnreadCount();
  const { openAlert, markAllRead, isMarkingAll } = useAlertActions();

  const watches = watchList.data?.items ?? [];
  const hasNoWatches = watchList.data?.items.length === 0;
  const isFiltered = countCriteria(filter) > 0;
  const hasAlerts = feed.alerts.length > 0;
  const hasUnreadAlerts =
    feed.alerts.some(alert => !alert.read) ||
    (feed.hasNextPage && unreadCount > 0);
  const cachedAt = feed.cachedAt ?? watchList.cachedAt;
  const refetch = () => Promise.all([feed.refetch(), watchList.refetch()]);

  const header = (
    <MonitoringHeader
      watchList={watchList.data}
      markAllProps={
        (hasAlerts || watches.length > 0) && {
          label: t(
            isFiltered ? 'header.markFilteredRead' : 'header.markAllRead',
          ),
          disabled: !isOnline || !hasUnreadAlerts || isMarkingAll,
          onPress: () => markAllRead(filter, feed.alerts[0].id),
        }
      }
    >
      {watches.length > 0 && (
        <WatchStrip
          watches={watches}
          selectedCode={filter.companyCode}
          onSelect={companyCode => setFilter({ ...filter, companyCode })}
        />
      )}
    </MonitoringHeader>
  );

  const notices = (
    <View>
      {cachedAt !== null && (
        <OfflineBanner
          asOf={cachedAt}
          message={isOnline ? t('refreshFailed') : undefined}
          style={styles.notice}
        />
      )}
      {watchList.error && !feed.error && (
        <Notice
          tone="medium"
          message={t('watchListFailed')}
          action={
            <Button
              variant="link"
              label={t('common:actions.retry')}
              onPress={refetch}
            />
          }
          style={styles.notice}
        />
      )}
      <PushPermissionBanner
        expectsPushes={watches.length > 0}
        style={styles.notice}
      />
      {hasNoWatches && hasAlerts && (
        <Notice
          title={t('empty.title')}
          message={t('empty.pastAlerts')}
          style={styles.notice}
        />
      )}
    </View>
  );

  function renderEmptyState() {
    if (hasNoWatches && !isFiltered) {
      return (
        <EmptyState
          icon={Radar}
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={() => openSearch(navigation)}
          style={styles.emptyState}
        />
      );
    }
    return (
      <EmptyFeed
        isFiltered={isFiltered}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
    );
  }

  return (
    <Screen header={header}>
      {(hasAlerts || isFiltered || watches.length > 0) && (
        <AlertFilterBar
          filter={filter}
          watches={watches}
          onChange={setFilter}
        />
      )}
      <AlertFeed
        key={JSON.stringify(filter)}
        feed={{ ...feed, isLoading: feed.isLoading || watchList.isLoading }}
        notices={notices}
        emptyState={renderEmptyState()}
        onOpen={openAlert}
        onRefresh={refetch}
      />
    </Screen>
  );
}
