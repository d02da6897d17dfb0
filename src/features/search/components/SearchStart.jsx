import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components';
import { MIN_QUERY_LENGTH } from '../query';
import { RecentSearches } from './RecentSearches';
import { SearchMethods } from './SearchMethods';

/** The Search screen's content until the query is long enough. */
export function SearchStart({ searches = [], onSelect, onClear }) {
  const { t } = useTranslation('search');
  return (
    <>
      {searches.length > 0 && (
        <RecentSearches
          searches={searches}
          onSelect={onSelect}
          onClear={onClear}
        />
      )}
      <SectionTitle
        title={t('methods.title')}
        caption={t('methods.minimumLength', { length: MIN_QUERY_LENGTH })}
      />
      <SearchMethods />
    </>
  );
}
