import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AlertFeed } from '../components/feed/AlertFeed';
import { EmptyFeed } from '../components/feed/EmptyFeed';
import { FeedNotices } from '../components/feed/FeedNotices';
import { AlertFilterBar } from '../components/filters/AlertFilterBar';
import { MonitoringHeader } from '../components/MonitoringHeader';
import { WatchStrip } from '../components/WatchStrip';
import { countCriteria, EMPTY_FILTER } from '../filters';
import { useAlertActions } from '../hooks/useAlertActions';
import { useAlertFeed } from '../hooks/useAlertFeed';
import { useAlertFilter } from '../hooks/useAlertFilter';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useWatchList } from '../hooks/useWatchList';

/** The optional param `companyCode` selects one company's alerts. */
export function MonitoringScreen({ navigation, route }) {
  const { t } = useTranslation('monitoring');

  const isOnline = useIsOnline();
  const [filter, setFilter] = useAlertFilter(route.params);
  const watchList = useWatchList();
  const feed = useAlertFeed(filter);
  const unreadCount = useUnreadCount();
  const { openAlert, markAllRead, isMarkingAll } = useAlertActions();

  const watches = watchList.data?.items ?? [];

  const isFiltered = countCriteria(filter) > 0;
  const hasAlerts = feed.items.length > 0;
  const hasUnreadAlerts =
    feed.items.some(alert => !alert.read) ||
    (feed.hasNextPage && unreadCount > 0);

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
          onPress: () => markAllRead(filter, feed.items[0].id),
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
        notices={<FeedNotices feed={feed} watchList={watchList} />}
        emptyState={
          <EmptyFeed
            isFiltered={isFiltered}
            hasNoWatches={watchList.data?.items.length === 0}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
        onOpen={openAlert}
        onRefresh={refetch}
      />
    </Screen>
  );
}
