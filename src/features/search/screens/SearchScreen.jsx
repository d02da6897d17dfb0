import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '../../../components';
import { FilterBar } from '../components/filters/FilterBar';
import { SearchHeader } from '../components/SearchHeader';
import { SearchResults } from '../components/SearchResults';
import { SearchStart } from '../components/SearchStart';
import { SearchStatus } from '../components/SearchStatus';
import { useCompanySearch } from '../hooks/useCompanySearch';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearchInput } from '../hooks/useSearchInput';

/** `route.params.query`, when given, is searched at once. */
export function SearchScreen({ navigation, route }) {
  const input = useSearchInput(route.params?.query);
  const { text, setText, submitText } = input;
  const [filters, setFilters] = useState({});
  const search = useCompanySearch(input, filters);
  const { hasResults, query, queryClass } = search;
  const { searches, addSearch, clearSearches } = useRecentSearches();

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
      {hasResults ? (
        <SearchResults search={search} onSelect={openCompany} />
      ) : (
        <SearchStatus search={search} onClearFilters={() => setFilters({})}>
          <SearchStart
            searches={searches}
            onSelect={handleRecentSelect}
            onClear={clearSearches}
          />
        </SearchStatus>
      )}
    </Screen>
  );
}
