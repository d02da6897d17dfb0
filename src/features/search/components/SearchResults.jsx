import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Notice,
  OfflineBanner,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { useStyles } from '../../../theme';
import { isPersonMatch } from '../matchKinds';
import { SearchResultCard } from './SearchResultCard';
import { createStyles } from './SearchResults.styles';

function ResultsFooter({ search }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (search.isFetching) {
    return <SkeletonList count={1} />;
  }
  if (search.error && isOnline) {
    return (
      <Notice
        tone="high"
        message={getErrorMessage(search.error, 'search')}
        action={
          <Button
            variant="link"
            label={t('actions.retry')}
            onPress={search.retry}
          />
        }
      />
    );
  }
  return null;
}

function ResultsHeader({ search }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const count = search.items.length;
  const hasNamesakes =
    search.items.filter(({ match }) => isPersonMatch(match.kind)).length > 1;
  const isPartialCount = search.hasNextPage || search.isIncomplete;
  const areFiltersIgnored =
    search.isFiltered && search.items[0].match.kind === 'credit_code';

  return (
    <>
      {!isOnline && (
        <OfflineBanner
          asOf={search.fetchedAt}
          message={t('offline')}
          style={styles.banner}
        />
      )}
      <View style={styles.summary}>
        <AppText
          aria-live="polite"
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={1}
          style={styles.count}
        >
          <AppText variant="bodySmall" weight="semibold">
            {t(isPartialCount ? 'results.partialCount' : 'results.count', {
              count,
            })}
          </AppText>
          {t('results.match', {
            count: isPartialCount ? count + 1 : count,
            query: search.query,
          })}
        </AppText>
        {count > 1 && (
          <AppText variant="bodySmall" color="textSecondary">
            {t('results.order')}
          </AppText>
        )}
      </View>
      {search.isIncomplete && (
        <Notice
          tone="medium"
          message={t('incomplete.message')}
          style={styles.notice}
        />
      )}
      {areFiltersIgnored && (
        <Notice message={t('filters.ignored')} style={styles.notice} />
      )}
      {hasNamesakes && (
        <Notice message={t('results.namesakes')} style={styles.notice} />
      )}
    </>
  );
}

/** The results of a `search` from `useCompanySearch`, a page at a time. */
export function SearchResults({ search, onSelect }) {
  const styles = useStyles(createStyles);
  const { descriptions } = search;
  return (
    <FlashList
      key={search.key}
      testID="search-results"
      data={search.items}
      extraData={descriptions}
      keyExtractor={company => company.creditCode}
      renderItem={({ item }) => (
        <SearchResultCard
          company={item}
          descriptions={descriptions}
          onPress={onSelect}
        />
      )}
      ListHeaderComponent={<ResultsHeader search={search} />}
      ListFooterComponent={<ResultsFooter search={search} />}
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
