import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  api,
  useCreateWatchMutation,
  useDeleteWatchMutation,
} from '../../../api';
import { showErrorToast, showToast } from '../../../components';
import { useRequestPushPermission } from '../../notifications';

/** Each action shows its outcome in a toast and resolves to true on success. */
export function useWatchActions() {
  const { t } = useTranslation('monitoring');
  const dispatch = useDispatch();
  const requestPushPermission = useRequestPushPermission();
  const [createWatch, creation] = useCreateWatchMutation();
  const [deleteWatch, deletion] = useDeleteWatchMutation();

  // The list shows the confirmed change before its refetch completes.
  function replaceCachedWatch(creditCode, watches) {
    dispatch(
      api.util.updateQueryData('listWatches', undefined, list => {
        list.items = [
          ...watches,
          ...list.items.filter(watch => watch.companyCode !== creditCode),
        ];
      }),
    );
  }

  async function watchCompany(creditCode) {
    const { data: watch, error } = await createWatch({
      watchRequest: { companyCode: creditCode },
    });
    if (error) {
      showErrorToast({
        message: t('watch.failed'),
        error,
        namespace: 'monitoring',
      });
      return false;
    }
    replaceCachedWatch(creditCode, [watch]);
    showToast({ type: 'success', message: t('watch.done') });
    requestPushPermission();
    return true;
  }

  async function unwatchCompany(creditCode) {
    const { error } = await deleteWatch({ creditCode });
    if (error) {
      showErrorToast({ message: t('unwatch.failed'), error });
      return false;
    }
    replaceCachedWatch(creditCode, []);
    showToast({
      type: 'info',
      message: t('unwatch.done'),
      detail: t('unwatch.detail'),
    });
    return true;
  }

  return {
    watchCompany,
    unwatchCompany,
    isPending: creation.isLoading || deletion.isLoading,
  };
}
