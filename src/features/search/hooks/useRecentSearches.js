import { useRecentList } from '../../../hooks/useRecentList';

/** Searches are `{id: query, matchKind}`; `matchKind` is the best result's. */
export function useRecentSearches() {
  const { items, addItem, clearItems } = useRecentList('recent-searches');
  return {
    searches: items,
    addSearch: (query, matchKind) => addItem({ id: query, matchKind }),
    clearSearches: clearItems,
  };
}
