import { AxiosError } from 'axios';

class ErrorResponse {
  constructor(status, code) {
    Object.assign(this, { status, data: { code, detail: code } });
  }
}

/** Builds a route result with an error status and the API's error body. */
export const createErrorResponse = (status, code) =>
  new ErrorResponse(status, code);

/** A route handler that fails as a request does after its timeout. */
export function simulateTimeout() {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

/**
 * Creates an axios adapter that answers from `routes`. A key is
 * `'GET /reports/1'`; a value is a response body, `createErrorResponse(...)`,
 * or a function from `{params, body, headers}` to either. Other routes are 404.
 */
export function createFakeServer(routes = {}) {
  const requests = [];
  const server = {
    routes: { ...routes },
    isReachable: true,
    requests,
    getRequests: route => requests.filter(request => request.route === route),
    adapter: handleRequest,
  };

  async function handleRequest(config) {
    if (!server.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    requests.push(request);

    const handler =
      request.route in server.routes
        ? server.routes[request.route]
        : createErrorResponse(404, 'not_found');
    const result =
      typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof ErrorResponse) {
      throw new AxiosError('Request failed', undefined, config, null, result);
    }
    return { status: 200, data: result ?? null, headers: {}, config };
  }

  return server;
}
