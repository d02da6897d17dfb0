import { isAxiosError } from 'axios';

import { resolveLanguage } from '../i18n';
import {
  outageSuspected,
  selectIsOnline,
} from '../store/slices/connectivitySlice';
import { selectLanguagePreference } from '../store/slices/preferencesSlice';
import {
  selectAccessToken,
  sessionExpired,
} from '../store/slices/sessionSlice';
import { CANCELLED_ERROR, isTransientError, toApiError } from './errors';
import { getRouteTemplate } from './routeTemplates';

async function getResult(httpClient, config) {
  try {
    const { data } = await httpClient.request(config);
    return { data };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    return { error: toApiError(error) };
  }
}

/**
 * RTK Query's base query. Resolves to `{data}` or `{error: {status, code}}`.
 * `revokesToken` marks a request whose own effect can expire the session before
 * its response arrives; its success is then still reported.
 */
export async function sendRequest(
  { body, headers, ...request },
  { dispatch, getState, extra, signal },
  { revokesToken = false } = {},
) {
  const accessToken = selectAccessToken(getState());
  const result = await getResult(extra.httpClient, {
    ...request,
    data: body,
    signal,
    headers: {
      'Accept-Language': resolveLanguage(selectLanguagePreference(getState())),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });

  if (revokesToken && !result.error) return result;
  // A response to an earlier session must not reach the store or the disk.
  if (accessToken !== selectAccessToken(getState())) {
    return { error: CANCELLED_ERROR };
  }

  const { error } = result;
  if (error && error !== CANCELLED_ERROR && selectIsOnline(getState())) {
    extra.services.crashReporting.reportApiFailure({
      route: getRouteTemplate(request),
      status: error.status,
      code: error.code,
    });
  }
  if (error && isTransientError(error)) dispatch(outageSuspected());
  if (error?.status === 401 && accessToken) dispatch(sessionExpired());
  return result;
}
