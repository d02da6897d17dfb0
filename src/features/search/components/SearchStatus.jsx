import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  OfflineState,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { MAX_QUERY_LENGTH } from '../query';
import { NoResults } from './NoResults';
import { createStyles } from './SearchStatus.styles';

/**
 * The state of a `search` without results. `children` are the content until the
 * query is long enough.
 */
export function SearchStatus({ search, onClearFilters, children }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { queryClass, error, isFetching, items } = search;

  function renderMessage() {
    if (!isOnline) return <OfflineState message={t('offline')} />;
    if (queryClass === 'long') {
      return (
        <EmptyState
          icon={TextCursorInput}
          title={t('tooLong.title')}
          message={t('tooLong.message', { length: MAX_QUERY_LENGTH })}
        />
      );
    }
    if (error) {
      return (
        <ErrorState
          title={t('failed')}
          error={error}
          namespace="search"
          onRetry={search.retry}
        />
      );
    }
    return <NoResults search={search} onClearFilters={onClearFilters} />;
  }

  if (queryClass === 'short') {
    return (
      <>
        {!isOnline && <OfflineBanner message={t('offline')} />}
        {children}
      </>
    );
  }
  const isPending = isFetching || !(items || error);
  if (isOnline && queryClass === 'valid' && isPending) {
    return <SkeletonList count={5} />;
  }
  return <View style={styles.message}>{renderMessage()}</View>;
}
