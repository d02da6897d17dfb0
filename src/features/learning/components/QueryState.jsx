import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  Screen,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

function StateContent({ query, subject }) {
  const { t } = useTranslation('learning');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!query.error) return <SkeletonList />;
  if (query.error.status === 404 && subject !== 'list') {
    return (
      <EmptyState
        icon={SearchX}
        title={t(`${subject}.notFound`)}
        actionLabel={t('common:actions.close')}
        onAction={() => navigation.goBack()}
      />
    );
  }
  if (isOnline) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      icon={WifiOff}
      tone="medium"
      title={t('common:offline.title')}
      message={t(`${subject}.offline`)}
    />
  );
}

/** The state of a query without data. `subject` is 'list', 'article' or 'live'. */
export function QueryState({ header, ...contentProps }) {
  return (
    <Screen scroll header={header}>
      <StateContent {...contentProps} />
    </Screen>
  );
}
