import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';
import { SkeletonList } from './SkeletonList';

/**
 * The loading, offline, not-found or error state of a `query` without data,
 * from `useCachedQuery` or RTK Query. `notFound` is `{title, message}` for a
 * 404, and `namespace` holds the texts of the feature's error codes.
 */
export function QueryFallback({
  query: { error, isLoading, isFetching, refetch },
  skeleton = <SkeletonList />,
  notFound,
  offlineTitle,
  offlineMessage,
  errorTitle,
  namespace,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (notFound && error?.status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        title={notFound.title}
        message={notFound.message}
        actionLabel={t('actions.back')}
        onAction={navigation.goBack}
      />
    );
  }
  if (!isOnline && !isLoading) {
    return <OfflineState title={offlineTitle} message={offlineMessage} />;
  }
  if (!error || isFetching) return skeleton;
  return (
    <ErrorState
      title={errorTitle}
      error={error}
      namespace={namespace}
      onRetry={refetch}
    />
  );
}
