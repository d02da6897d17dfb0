import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Notice, showToast } from '../../../components';
import { selectPushStatus } from '../../../store/slices/pushSlice';
import { useRequestPushPermission } from '../hooks/useRequestPushPermission';

/**
 * Shows when the permission is denied. With `expectsPushes`, as for a user who
 * has watches, it also shows when this device was never asked or cannot get pushes.
 */
export function PushPermissionBanner({
  expectsPushes = false,
  message,
  style,
}) {
  const { t } = useTranslation('notifications');
  const status = useSelector(selectPushStatus);
  const requestPermission = useRequestPushPermission();
  const isVisible =
    status === 'denied' || (expectsPushes && status !== 'granted');
  if (!isVisible) return null;

  async function openSettings() {
    try {
      await Linking.openSettings();
    } catch {
      showToast({ type: 'info', message: t('settingsFailed') });
    }
  }

  const onPress = { denied: openSettings, undetermined: requestPermission }[
    status
  ];
  return (
    <Notice
      tone="medium"
      icon={BellOff}
      title={t(`${status}.title`)}
      message={message ?? t('message')}
      action={
        onPress && (
          <Button
            variant="link"
            label={t(`${status}.action`)}
            onPress={onPress}
          />
        )
      }
      style={style}
    />
  );
}
