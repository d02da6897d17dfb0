import { API_URL } from './addresses';

/** Passes the API's GET responses whose path matches `pattern` through `rewriteBody`. */
export function rewriteResponses(page, pattern, rewriteBody) {
  return page.route(
    url => url.origin === API_URL && pattern.test(url.pathname),
    async route => {
      if (route.request().method() !== 'GET') return route.fallback();
      const response = await route.fetch();
      return route.fulfill({
        response,
        json: rewriteBody(await response.json()),
      });
    },
  );
}

/** Runs `performAction`, and waits for the response to its request with `method` and a URL matching `pattern`. */
export function waitForResponseTo(page, method, pattern, performAction) {
  return Promise.all([
    page.waitForResponse(
      response =>
        response.request().method() === method && pattern.test(response.url()),
    ),
    performAction(),
  ]);
}
