import { useIsFocused, useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  EmptyState,
  OfflineBanner,
  Screen,
  SectionTitle,
} from '../../../../components';
import { useCachedQuery } from '../../../../hooks/useCachedQuery';
import { useRefresh } from '../../../companies';
import { PushPermissionBanner } from '../../../notifications';
import { learningApi } from '../../api/learningApi';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { QueryState } from '../QueryState';
import { LiveSessionCard } from './LiveSessionCard';

const POLLING_INTERVAL_MS = 30_000;

export function LiveList() {
  const { t } = useTranslation('learning');
  const navigation = useNavigation();
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  const query = useCachedQuery(
    learningApi.endpoints.listLiveSessions,
    undefined,
    { pollingInterval },
  );
  const refreshProps = useRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);

  if (!query.data) return <QueryState query={query} subject="list" />;

  const sessions = query.data.items;
  return (
    <Screen scroll refreshControl={<RefreshControl {...refreshProps} />}>
      {query.cachedAt !== null && (
        <OfflineBanner asOf={query.cachedAt} message={t('live.offline')} />
      )}
      {sessions.some(item => item.hasReminder && item.acceptsReminders) && (
        <PushPermissionBanner expectsPushes message={t('live.pushBlocked')} />
      )}
      {sessions.length === 0 && (
        <EmptyState
          icon={Radio}
          title={t('empty.live.title')}
          message={t('empty.live.message')}
        />
      )}
      {sessions.map((session, index) => (
        <Fragment key={session.id}>
          {session.state !== sessions[index - 1]?.state && (
            <SectionTitle title={t(`live.sections.${session.state}`)} />
          )}
          <LiveSessionCard
            session={session}
            onWatch={() =>
              navigation.navigate('LiveSession', { liveSessionId: session.id })
            }
          />
        </Fragment>
      ))}
    </Screen>
  );
}
