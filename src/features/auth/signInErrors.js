import { NETWORK_ERROR } from '../../api/errors';
import { getErrorMessage } from '../../i18n';

/** Returns the user's text for `error`, or undefined without an error. */
export function getSignInErrorMessage(error) {
  if (!error) return undefined;
  return getErrorMessage(error.status === null ? NETWORK_ERROR : error, 'auth');
}
