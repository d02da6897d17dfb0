import { showToast } from '../../components';
import { getErrorMessage } from '../../i18n';

/** Shows a toast with the user's text for the API `error` below `message`. */
export function showFailure(message, error) {
  const detail = getErrorMessage(error, 'monitoring');
  showToast({ type: 'error', message, detail });
}
