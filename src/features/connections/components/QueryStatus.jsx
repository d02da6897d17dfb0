import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/**
 * Renders the loading, offline or error state of `query`, an RTK Query result,
 * or else `children(data)`. `subject` is 'person' or 'connection'.
 */
export function QueryStatus({ query, subject, children }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query;

  if (error?.status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        title={t(`${subject}.notFound.title`)}
        message={t(`${subject}.notFound.message`)}
        actionLabel={t('common:actions.back')}
        onAction={navigation.goBack}
      />
    );
  }
  if (currentData) {
    return (
      <>
        {(!isOnline || error) && <OfflineBanner asOf={fulfilledTimeStamp} />}
        {children(currentData)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="medium"
        title={t('search:offline.title')}
        message={t(`${subject}.offline`)}
      />
    );
  }
  if (error && !isFetching) {
    return (
      <ErrorState
        title={t(`${subject}.failed`)}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return <SkeletonList count={3} />;
}
