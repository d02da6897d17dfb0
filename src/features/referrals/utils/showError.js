import { showToast } from '../../../components';
import { getErrorMessage } from '../../../i18n';

export const showError = error =>
  showToast({ type: 'error', message: getErrorMessage(error, 'referrals') });
