import { RefreshControl, useWindowDimensions } from 'react-native';

import { Entrance, Screen, SkeletonList } from '../../../components';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStyles } from '../../../theme';
import { useRecentCompanies } from '../../companies';
import { sortWatchesByUnread, useWatchList } from '../../monitoring';
import { RecentSearches, SearchGuide, useRecentSearches } from '../../search';
import { AlertsStatus } from '../components/AlertsStatus';
import { HomeHero } from '../components/HomeHero';
import { RecentCompanies } from '../components/RecentCompanies';
import { ShortcutStrip } from '../components/ShortcutStrip';
import { UnreadTiles } from '../components/UnreadTiles';
import { createStyles } from './HomeScreen.styles';

// Below this height, at the default font scale, the full header leaves too little to scroll.
const FULL_HEADER_MINIMUM_HEIGHT = 640;

export function HomeScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_HEADER_MINIMUM_HEIGHT;
  const { searches, clearSearches } = useRecentSearches();
  const { items: companies, clearItems: clearCompanies } = useRecentCompanies();
  const watchList = useWatchList();
  const refreshProps = useRefresh(watchList.refetch);
  const watches = watchList.data?.items ?? [];
  const unreadWatches = sortWatchesByUnread(watches).filter(
    watch => watch.latestUnreadAlert,
  );

  function renderSections() {
    if (!searches || !companies) {
      return <SkeletonList count={3} />;
    }
    if (searches.length === 0 && companies.length === 0) {
      return (
        <Entrance>
          <SearchGuide />
        </Entrance>
      );
    }
    return (
      <>
        {companies.length > 0 && (
          <Entrance>
            <RecentCompanies
              companies={companies}
              onSelect={creditCode =>
                navigation.navigate('CompanyProfile', { creditCode })
              }
              onClear={clearCompanies}
            />
          </Entrance>
        )}
        {searches.length > 0 && (
          <Entrance index={1}>
            <RecentSearches
              searches={searches}
              onSelect={query => navigation.navigate('Search', { query })}
              onClear={clearSearches}
            />
          </Entrance>
        )}
      </>
    );
  }

  return (
    <Screen
      scroll
      header={
        <>
          <HomeHero
            isCompact={isCompact}
            onSearchPress={() => navigation.navigate('Search')}
          />
          {!isCompact && <ShortcutStrip style={styles.overlappingStrip} />}
        </>
      }
      refreshControl={<RefreshControl {...refreshProps} />}
      contentStyle={styles.content}
    >
      {isCompact && <ShortcutStrip style={styles.card} />}
      <AlertsStatus watchList={watchList} style={styles.card} />
      {unreadWatches.length > 0 && (
        <Entrance>
          <UnreadTiles watches={unreadWatches} watchCount={watches.length} />
        </Entrance>
      )}
      {renderSections()}
    </Screen>
  );
}
