import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  ErrorState,
  Notice,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCatalogue, useRefresh } from '../../companies';
import { PushPermissionBanner } from '../../notifications';
import { NotificationGroups } from '../components/NotificationGroups';
import { useNotificationSettings } from '../hooks/useNotificationSettings';

export function NotificationSettingsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const settings = useNotificationSettings();
  const refetchAll = () =>
    Promise.all([settings.refetch(), catalogue.refetch()]);
  const refreshProps = useRefresh(refetchAll);
  const error = settings.error ?? catalogue.error;

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetchAll} />;
    if (!settings.data || !catalogue.data) return <SkeletonList count={5} />;
    return (
      <>
        {settings.cachedAt !== null && (
          <OfflineBanner
            asOf={settings.cachedAt}
            message={!isOnline && t('notifications.offline')}
          />
        )}
        <PushPermissionBanner expectsPushes />
        <Notice message={t('notifications.explanation')} />
        <NotificationGroups
          dimensions={catalogue.data.items}
          notifyPrefs={settings.notifyPrefs}
          disabled={!isOnline}
          onChange={settings.setEnabled}
        />
      </>
    );
  }

  return (
    <Screen
      scroll
      refreshControl={<RefreshControl {...refreshProps} />}
      header={
        <ScreenHeader
          title={t('notifications.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
