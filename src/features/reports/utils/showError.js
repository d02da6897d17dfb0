import { showToast } from '../../../components';
import { getErrorMessage } from '../../../i18n';

/** Shows a toast with `message` and the user's text for the API `error`. */
export function showError(message, error) {
  showToast({
    type: 'error',
    message,
    detail: getErrorMessage(error, 'reports'),
  });
}
