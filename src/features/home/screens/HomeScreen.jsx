import { useTranslation } from 'react-i18next';

import {
  Entrance,
  OfflineBanner,
  Screen,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { sortWatchesByUnread, useWatchList } from '../../monitoring';
import { RecentSearches } from '../../search/components/RecentSearches';
import { SearchGuide } from '../../search/components/SearchGuide';
import { useRecentSearches } from '../../search/hooks/useRecentSearches';
import { HomeHero } from '../components/HomeHero';
import { RecentCompanies } from '../components/RecentCompanies';
import { ShortcutStrip } from '../components/ShortcutStrip';
import { UnreadTiles } from '../components/UnreadTiles';
import { useRecentCompanies } from '../hooks/useRecentCompanies';
import { createStyles } from './HomeScreen.styles';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { searches, clearSearches } = useRecentSearches();
  const { items: companies, clearItems: clearCompanies } = useRecentCompanies();
  const watchList = useWatchList();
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
          <HomeHero onSearchPress={() => navigation.navigate('Search')} />
          <ShortcutStrip />
        </>
      }
      contentStyle={styles.content}
    >
      {!isOnline && (
        <OfflineBanner
          asOf={unreadWatches.length > 0 ? watchList.cachedAt : null}
          message={t('search:offline.message')}
          style={styles.banner}
        />
      )}
      {unreadWatches.length > 0 && (
        <Entrance>
          <UnreadTiles watches={unreadWatches} watchCount={watches.length} />
        </Entrance>
      )}
      {renderSections()}
    </Screen>
  );
}
