import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** The state for an API `error` without cached data. `subject` is 'company' or 'record'. */
export function LoadFailure({ error, subject, onRetry }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (error.status === 404) {
    return (
      <EmptyState
        icon={SearchX}
        title={t(`notFound.${subject}.title`)}
        message={t(`notFound.${subject}.message`)}
        actionLabel={t('common:actions.back')}
        onAction={navigation.goBack}
      />
    );
  }
  return (
    <ErrorState
      error={error}
      title={t('unavailable')}
      message={isOnline ? undefined : t('notCached')}
      onRetry={onRetry}
    />
  );
}
