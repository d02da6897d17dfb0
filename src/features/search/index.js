export { ClearableSectionTitle } from './components/ClearableSectionTitle';
export { CompanyPicker } from './components/CompanyPicker';
export { RecentSearches } from './components/RecentSearches';
export { SearchGuide } from './components/SearchGuide';
export { useRecentSearches } from './hooks/useRecentSearches';
export { classifyQuery } from './query';
