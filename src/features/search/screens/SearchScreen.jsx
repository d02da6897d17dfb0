import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { useCatalogue } from '../../companies';
import { FilterBar } from '../components/filters/FilterBar';
import { NoResults } from '../components/NoResults';
import { SearchHeader } from '../components/SearchHeader';
import { SearchResults } from '../components/SearchResults';
import { SearchStart } from '../components/SearchStart';
import { useCompanySearch } from '../hooks/useCompanySearch';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearchInput } from '../hooks/useSearchInput';
import { classifyQuery, MAX_QUERY_LENGTH } from '../query';
import { createStyles } from './SearchScreen.styles';

/** `route.params.query`, when given, is searched at once. */
export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { text, query, isSettled, setText, submitText } = useSearchInput(
    route.params?.query,
  );
  const queryClass = classifyQuery(query);
  const [filters, setFilters] = useState({});
  const catalogue = useCatalogue();
  const search = useCompanySearch(
    queryClass === 'valid' && isSettled ? query : null,
    filters,
  );
  const { searches, addSearch, clearSearches } = useRecentSearches();
  const hasResults = search.items?.length > 0;

  function saveSearch() {
    if (queryClass === 'valid') {
      addSearch(query, search.items?.[0]?.match.kind);
    }
  }

  // Reading the results and leaving is a search too; partial input is not.
  const handleRemove = useEffectEvent(() => hasResults && saveSearch());
  useEffect(
    () => navigation.addListener('beforeRemove', () => handleRemove()),
    [navigation],
  );

  function handleSubmit() {
    submitText(text);
    saveSearch();
  }

  function handleRecentSelect(recentQuery) {
    Keyboard.dismiss();
    submitText(recentQuery);
  }

  function openCompany({ creditCode }) {
    Keyboard.dismiss();
    saveSearch();
    navigation.navigate('CompanyProfile', { creditCode });
  }

  function renderContent() {
    if (hasResults) {
      return (
        <SearchResults
          query={query}
          search={search}
          descriptions={catalogue.data?.items}
          isOnline={isOnline}
          onSelect={openCompany}
        />
      );
    }
    if (queryClass === 'short') {
      return (
        <>
          {!isOnline && <OfflineBanner message={t('offline.message')} />}
          <SearchStart
            searches={searches}
            onSelect={handleRecentSelect}
            onClear={clearSearches}
          />
        </>
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon={WifiOff}
          tone="medium"
          title={t('offline.title')}
          message={t('offline.message')}
          style={styles.message}
        />
      );
    }
    if (queryClass === 'long') {
      return (
        <EmptyState
          icon={TextCursorInput}
          title={t('tooLong.title')}
          message={t('tooLong.message', { length: MAX_QUERY_LENGTH })}
          style={styles.message}
        />
      );
    }
    if (search.error && !search.isFetching) {
      return (
        <ErrorState
          title={t('failed')}
          error={search.error}
          namespace="search"
          onRetry={search.retry}
          style={styles.message}
        />
      );
    }
    if (!search.items || search.isFetching) {
      return <SkeletonList count={5} />;
    }
    return (
      <NoResults
        query={query}
        search={search}
        onClearFilters={() => setFilters({})}
        style={styles.message}
      />
    );
  }

  return (
    <Screen
      scroll={!hasResults}
      header={
        <SearchHeader
          value={text}
          autoFocus={!route.params?.query}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          onCancel={() => navigation.goBack()}
        >
          <FilterBar filters={filters} onChange={setFilters} />
        </SearchHeader>
      }
    >
      {renderContent()}
    </Screen>
  );
}
