import { showToast } from '../../../components';
import { getErrorMessage } from '../../../i18n';

export function showError(message, error) {
  showToast({
    type: 'error',
    message,
    detail: getErrorMessage(error, 'statements'),
  });
}
