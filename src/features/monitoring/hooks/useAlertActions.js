import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
} from '../../../api';
import { showErrorToast } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function useAlertActions() {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [markAlertRead] = useMarkAlertReadMutation();
  const [markAllAlertsRead, { isLoading }] = useMarkAllAlertsReadMutation();

  /** Opens the alert's record. Offline, the alert stays unread. */
  async function openAlert({ id, companyCode, read, target }) {
    navigation.navigate('CompanyProfile', {
      creditCode: companyCode,
      ...target,
    });
    if (read || !isOnline) return;
    const { error } = await markAlertRead({ alertId: id });
    if (error) showErrorToast({ message: t('markReadFailed'), error });
  }

  /** Marks the alerts that match `filter`, up to `newestAlertId`, as read. */
  async function markAllRead(filter, newestAlertId) {
    const { error } = await markAllAlertsRead({
      markAllReadRequest: { ...filter, newestAlertId },
    });
    if (error) showErrorToast({ message: t('markReadFailed'), error });
  }

  return { openAlert, markAllRead, isMarkingAll: isLoading };
}
