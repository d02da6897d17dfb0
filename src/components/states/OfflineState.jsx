import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** Replaces content that needs the network. */
export function OfflineState({ title, message }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="medium"
      title={title ?? t('offline.title')}
      message={message ?? t('offline.notSaved')}
    />
  );
}
