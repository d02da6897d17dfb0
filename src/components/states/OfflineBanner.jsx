import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils';
import { Notice } from './Notice';

/** `asOf` is the time at which the displayed data was fetched. */
export function OfflineBanner({ asOf, message, style }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const title = asOf
    ? t('offline.asOf', { time: formatDateTime(asOf) })
    : t('offline.title');
  return (
    <Notice
      tone="medium"
      icon={WifiOff}
      title={title}
      message={message}
      style={style}
    />
  );
}
