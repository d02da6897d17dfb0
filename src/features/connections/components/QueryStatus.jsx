import { useTranslation } from 'react-i18next';

import { OfflineBanner, QueryFallback } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Returns the response of an RTK Query result, unless a later request found nothing. */
export function getQueryData({ currentData, error }) {
  return error?.status === 404 ? undefined : currentData;
}

/**
 * The fallback of a `query` without data, or the banner above data that could
 * not be refreshed. `subject` is 'person' or 'connection'.
 */
export function QueryStatus({ query, subject }) {
  const { t } = useTranslation('connections');
  const isOnline = useIsOnline();
  if (getQueryData(query)) {
    const isStale = !isOnline || query.isError;
    return isStale && <OfflineBanner asOf={query.fulfilledTimeStamp} />;
  }
  return (
    <QueryFallback
      query={query}
      notFound={{
        title: t(`${subject}.notFound.title`),
        message: t(`${subject}.notFound.message`),
      }}
      offlineMessage={t(`${subject}.offline`)}
      errorTitle={t(`${subject}.failed`)}
    />
  );
}
