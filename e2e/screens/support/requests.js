import { API_URL } from '../../support/addresses';

/**
 * Leaves the API requests whose path matches `pattern` unanswered.
 * `firstRequest` resolves when one is pending, and `failRequests()` answers
 * the pending and all later ones with status 500.
 */
export async function suspendRequests(page, pattern) {
  const isMatch = url => url.origin === API_URL && pattern.test(url.pathname);
  let resume;
  const resumed = new Promise(resolve => {
    resume = resolve;
  });
  await page.route(isMatch, async route => {
    await resumed;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', detail: 'Simulated failure' },
    });
  });
  return {
    firstRequest: page.waitForRequest(request =>
      isMatch(new URL(request.url())),
    ),
    failRequests: resume,
  };
}
