import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 8000;

/** Creates the axios client. `httpAdapter` replaces the default transport. */
export function createHttpClient({ apiUrl, httpAdapter }) {
  return create({
    baseURL: apiUrl,
    // The bearer token is never sent to another origin.
    allowAbsoluteUrls: false,
    adapter: httpAdapter,
    // The native HTTP clients' disk caches would outlive a sign-out.
    headers: { 'Cache-Control': 'no-store' },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // FastAPI reads an array from repeated keys: `group=a&group=b`.
    paramsSerializer: { indexes: null },
  });
}
