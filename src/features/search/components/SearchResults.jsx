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
import { getErrorMessage } from '../../../i18n';
import { useStyles } from '../../../theme';
import { isPersonMatch } from '../matchKinds';
import { SearchResultCard } from './SearchResultCard';
import { createStyles } from './SearchResults.styles';

function ResultsFooter({ search, isOnline }) {
  const { t } = useTranslation();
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

export function SearchResults({ query, search, isOnline, onSelect }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const count = search.items.length;
  const hasNamesakes =
    search.items.filter(({ match }) => isPersonMatch(match.kind)).length > 1;

  const header = (
    <>
      {!isOnline && (
        <OfflineBanner
          asOf={search.fetchedAt}
          message={t('offline.message')}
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
            {t(search.hasNextPage ? 'results.partialCount' : 'results.count', {
              count,
            })}
          </AppText>
          {t('results.match', { count, query })}
        </AppText>
        {count > 1 && (
          <AppText variant="bodySmall" color="textSecondary">
            {t('results.order')}
          </AppText>
        )}
      </View>
      {hasNamesakes && (
        <Notice message={t('results.namesakes')} style={styles.notice} />
      )}
    </>
  );

  return (
    <FlashList
      key={query}
      testID="search-results"
      data={search.items}
      keyExtractor={company => company.creditCode}
      renderItem={({ item }) => (
        <SearchResultCard company={item} onPress={onSelect} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <ResultsFooter search={search} isOnline={isOnline} />
      }
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
