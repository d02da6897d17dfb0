import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components';
import { useRequestPushPermission } from '../../notifications';
import { learningApi } from '../api/learningApi';

/** Returns `(liveSessionId, enabled)`, which saves a reminder and asks for the push permission. */
export function useReminderToggle() {
  const { t } = useTranslation('learning');
  const [updateReminder] = learningApi.useUpdateLiveReminderMutation();
  const requestPushPermission = useRequestPushPermission();

  return async (liveSessionId, enabled) => {
    const { error } = await updateReminder({
      liveSessionId,
      reminderUpdate: { enabled },
    });
    if (error) {
      showErrorToast({
        message: t('live.reminderFailed'),
        error,
        namespace: 'learning',
      });
    } else if (enabled) {
      await requestPushPermission();
    }
  };
}
