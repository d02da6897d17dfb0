import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  CompanyTile,
  ListGroup,
  ListRow,
  Screen,
  SearchField,
  SectionTitle,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useRecentCompanies } from '../../companies';
import { useCompanySearch } from '../hooks/useCompanySearch';
import { useSearchInput } from '../hooks/useSearchInput';
import { createStyles } from './CompanyPicker.styles';
import { SearchResults } from './SearchResults';
import { SearchStatus } from './SearchStatus';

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
  const input = useSearchInput();
  const search = useCompanySearch(input);

  function selectCompany({ creditCode, name }) {
    Keyboard.dismiss();
    onSelect({ creditCode, name });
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
    <Screen scroll={!search.hasResults} header={searchHeader}>
      {search.hasResults ? (
        <SearchResults search={search} onSelect={selectCompany} />
      ) : (
        <SearchStatus search={search}>
          {children}
          <Suggestions
            excludedCreditCode={currentCreditCode}
            onSelect={selectCompany}
          />
        </SearchStatus>
      )}
    </Screen>
  );
}
