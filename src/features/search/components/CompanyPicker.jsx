import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  CompanyTile,
  ErrorState,
  ListGroup,
  ListRow,
  Notice,
  OfflineBanner,
  Screen,
  SearchField,
  SectionTitle,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { useCatalogue } from '../../companies';
import { useRecentCompanies } from '../../home/hooks/useRecentCompanies';
import { useCompanySearch } from '../hooks/useCompanySearch';
import { useSearchInput } from '../hooks/useSearchInput';
import { classifyQuery, MAX_QUERY_LENGTH } from '../query';
import { createStyles } from './CompanyPicker.styles';
import { NoResults } from './NoResults';
import { SearchResults } from './SearchResults';

const NO_FILTERS = {};

function Suggestions({ excludedCreditCode, onSelect }) {
  const { t } = useTranslation('home');
  const { items = [] } = useRecentCompanies();
  const companies = items.filter(({ id }) => id !== excludedCreditCode);
  if (companies.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('recent.title')} />
      <ListGroup>
        {companies.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<CompanyTile name={name} creditCode={id} size={36} />}
            title={name}
            subtitle={id}
            onPress={() => onSelect({ creditCode: id, name })}
          />
        ))}
      </ListGroup>
    </>
  );
}

/**
 * A full screen that searches for a company and passes `{creditCode, name}` to
 * `onSelect`. Until a query is entered it shows `children`, then the recently
 * viewed companies other than `currentCreditCode`.
 */
export function CompanyPicker({
  header,
  placeholder,
  currentCreditCode,
  onSelect,
  children,
}) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const input = useSearchInput();
  const queryClass = classifyQuery(input.query);
  const isSearchable = queryClass === 'valid' && input.isSettled;
  const search = useCompanySearch(
    isSearchable ? input.query : null,
    NO_FILTERS,
  );
  const hasResults = search.items?.length > 0;

  function selectCompany({ creditCode, name }) {
    Keyboard.dismiss();
    onSelect({ creditCode, name });
  }

  function renderStatus() {
    if (!isOnline) return <OfflineBanner message={t('offline.message')} />;
    if (queryClass === 'short') return null;
    if (queryClass === 'long') {
      return (
        <Notice
          title={t('tooLong.title')}
          message={t('tooLong.message', { length: MAX_QUERY_LENGTH })}
        />
      );
    }
    if (search.isFetching || !(search.items || search.error)) {
      return <SkeletonList count={4} />;
    }
    return search.error ? (
      <ErrorState
        error={search.error}
        namespace="search"
        title={t('failed')}
        onRetry={search.retry}
      />
    ) : (
      <NoResults query={input.query} search={search} />
    );
  }

  const searchHeader = (
    <>
      {header}
      <View style={styles.field}>
        <SearchField
          placeholder={placeholder ?? t('placeholder')}
          value={input.text}
          onChangeText={input.setText}
          onSubmitEditing={() => input.submitText(input.text)}
        />
      </View>
    </>
  );

  return (
    <Screen scroll={!hasResults} header={searchHeader}>
      {hasResults ? (
        <SearchResults
          isOnline={isOnline}
          query={input.query}
          search={search}
          descriptions={catalogue.data?.items}
          onSelect={selectCompany}
        />
      ) : (
        renderStatus()
      )}
      {queryClass === 'short' && (
        <>
          {children}
          <Suggestions
            excludedCreditCode={currentCreditCode}
            onSelect={selectCompany}
          />
        </>
      )}
    </Screen>
  );
}
