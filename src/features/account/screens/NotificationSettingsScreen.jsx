import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  Notice,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRefresh } from '../../../hooks/useRefresh';
import { useCatalogue } from '../../companies';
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

  function renderContent() {
    if (!settings.data || !catalogue.data) {
      const query = settings.data ? catalogue : settings;
      return <QueryFallback query={{ ...query, refetch: refetchAll }} />;
    }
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
