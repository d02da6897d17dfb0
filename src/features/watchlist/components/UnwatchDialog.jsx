import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWatchActions } from '../../monitoring';

/** `company` stays set while the dialog fades out. */
export function UnwatchDialog({ visible, company, onClose }) {
  const { t } = useTranslation('watchlist');
  const isOnline = useIsOnline();
  const { unwatchCompany, isPending } = useWatchActions();

  async function confirmUnwatch() {
    await unwatchCompany(company.creditCode);
    onClose();
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t('removal.title')}
      message={t(isOnline ? 'removal.message' : 'removal.offline', {
        name: company?.name,
      })}
      confirmLabel={t('monitoring:unwatch.action')}
      disabled={!isOnline}
      loading={isPending}
      onConfirm={confirmUnwatch}
      onCancel={onClose}
    />
  );
}
