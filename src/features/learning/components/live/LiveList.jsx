import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import {
  EmptyState,
  OfflineBanner,
  QueryFallbackScreen,
  Screen,
  SectionTitle,
} from '../../../../components';
import { useCachedQuery } from '../../../../hooks/useCachedQuery';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useRefresh } from '../../../../hooks/useRefresh';
import { useStyles } from '../../../../theme';
import { PushPermissionBanner } from '../../../notifications';
import { learningApi } from '../../api/learningApi';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { createStyles } from './LiveList.styles';
import { LiveSessionCard } from './LiveSessionCard';

const POLLING_INTERVAL_MS = 30_000;

export function LiveList() {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const query = useCachedQuery(
    learningApi.endpoints.listLiveSessions,
    undefined,
    {
      pollingInterval: isOnline && isFocused ? POLLING_INTERVAL_MS : 0,
    },
  );
  const refreshProps = useRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);

  if (!query.data) return <QueryFallbackScreen query={query} />;

  const sessions = query.data.items;
  const notices = (
    <View>
      {query.cachedAt !== null && (
        <OfflineBanner
          asOf={query.cachedAt}
          message={!isOnline && t('live.offline')}
          style={styles.notice}
        />
      )}
      {sessions.some(item => item.hasReminder && item.acceptsReminders) && (
        <PushPermissionBanner
          expectsPushes
          message={t('live.pushBlocked')}
          style={styles.notice}
        />
      )}
    </View>
  );
  if (sessions.length === 0) {
    return (
      <Screen scroll refreshControl={<RefreshControl {...refreshProps} />}>
        {notices}
        <EmptyState
          icon={Radio}
          title={t('empty.live.title')}
          message={t('empty.live.message')}
        />
      </Screen>
    );
  }

  const renderSession = ({ item: session, index }) => (
    <View style={styles.item}>
      {session.state !== sessions[index - 1]?.state && (
        <SectionTitle title={t(`live.sections.${session.state}`)} />
      )}
      <LiveSessionCard
        session={session}
        onWatch={() =>
          navigation.navigate('LiveSession', { liveSessionId: session.id })
        }
      />
    </View>
  );

  return (
    <FlashList
      data={sessions}
      keyExtractor={session => session.id}
      renderItem={renderSession}
      ListHeaderComponent={notices}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}
