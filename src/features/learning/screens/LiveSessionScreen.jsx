import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  IconButton,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radii } from '../../../theme';
import { useFormatters } from '../../../utils';
import { learningApi } from '../api/learningApi';
import { StreamView } from '../components/live/StreamView';

const POLLING_INTERVAL_MS = 10_000;
const PLAYER_HEIGHT = 200;

/** Opens the stream or replay, and polls until the session has one. */
export function LiveSessionScreen({ navigation, route }) {
  const { t } = useTranslation('learning');
  const { formatRelativeDateTime } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [loadCount, setLoadCount] = useState(0);
  const { getLiveSession } = learningApi.endpoints;
  const argument = { liveSessionId: route.params.liveSessionId };
  const { currentData: session } = getLiveSession.useQueryState(argument);
  const query = getLiveSession.useQuery(argument, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isOnline && !session?.watchUrl ? POLLING_INTERVAL_MS : 0,
  });

  const isOutdated = !isOnline || query.isError;
  if (!session || (isOutdated && !session.watchUrl)) {
    const header = (
      <ScreenHeader title={t('tracks.live')} onBack={navigation.goBack} />
    );
    return (
      <QueryFallbackScreen
        header={header}
        query={query}
        skeleton={<Skeleton height={PLAYER_HEIGHT} radius={radii.card} />}
        notFound={{ title: t('live.notFound') }}
        offlineMessage={t('live.offline')}
      />
    );
  }

  function reloadStream() {
    query.refetch();
    setLoadCount(count => count + 1);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={session.title}
          subtitle={
            isOnline
              ? t('live.speaker', { name: session.speaker })
              : t('stream.offline')
          }
          onBack={navigation.goBack}
          right={
            session.watchUrl && (
              <IconButton
                icon={RotateCw}
                label={t('stream.reload')}
                disabled={!isOnline}
                onPress={reloadStream}
              />
            )
          }
        />
      }
      contentStyle={{ paddingBottom: bottom }}
    >
      {session.watchUrl ? (
        <StreamView
          key={`${loadCount} ${session.watchUrl}`}
          url={session.watchUrl}
          onRetry={reloadStream}
        />
      ) : (
        <EmptyState
          icon={Radio}
          title={
            session.acceptsReminders
              ? t('live.startsAt', {
                  time: formatRelativeDateTime(session.startsAt),
                })
              : t(`live.unavailable.${session.state}`)
          }
          message={t('live.opensAutomatically')}
        />
      )}
    </Screen>
  );
}
