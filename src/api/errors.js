import { AxiosError } from 'axios';

export const NETWORK_ERROR = { status: null, code: 'network_error' };
const TIMEOUT_ERROR = { status: null, code: 'timeout' };
export const CANCELLED_ERROR = { status: null, code: 'cancelled' };

const GATEWAY_STATUSES = [502, 503, 504];

/** True if the API `error` can end without any change to the request. */
export function isTransientError(error) {
  return (
    error === NETWORK_ERROR ||
    error === TIMEOUT_ERROR ||
    GATEWAY_STATUSES.includes(error.status)
  );
}

/** Converts an axios error to `{status, code}`; no response has status null. */
export function toApiError({ code, response }) {
  if (response) {
    return {
      status: response.status,
      code: response.data?.code ?? 'http_error',
    };
  }
  if (code === AxiosError.ERR_CANCELED) return CANCELLED_ERROR;
  return code === AxiosError.ETIMEDOUT ? TIMEOUT_ERROR : NETWORK_ERROR;
}
