import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { Button, Notice, OfflineBanner } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../utils';

/** Says when `watchList` is not current, so that no tiles never reads as no alerts. */
export function AlertsStatus({ watchList, style }) {
  const { t } = useTranslation('home');
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const { cachedAt, data, error, isFetching, refetch } = watchList;

  if (!isOnline) {
    return (
      <OfflineBanner
        asOf={data?.items.length > 0 ? cachedAt : null}
        message={t('offline')}
        style={style}
      />
    );
  }
  if (isFetching || (!error && cachedAt === null)) return null;
  return (
    <Notice
      tone="medium"
      icon={CloudAlert}
      title={t('unread.failed')}
      message={cachedAt && t('unread.asOf', { time: formatDateTime(cachedAt) })}
      action={
        <Button
          variant="link"
          label={t('common:actions.retry')}
          onPress={() => refetch()}
        />
      }
      style={style}
    />
  );
}
