import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n';
import { EmptyState } from './EmptyState';

/** Shows `message`, or else the text for the API `error` in `namespace`. */
export function ErrorState({
  error,
  namespace,
  title,
  message,
  onRetry,
  style,
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="high"
      title={title ?? t('errors.title')}
      message={message ?? getErrorMessage(error, namespace)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
      style={style}
    />
  );
}
