import { API_URL } from '../../support/addresses';
import { approachScreen, test } from './steps';

// Shorter than any polling interval, so that a poll is not counted as a repeat.
const SETTLE_TIME_MS = 800;

function recordRequests(page) {
  const requests = [];
  page.on('request', request => {
    const { origin, pathname, search } = new URL(request.url());
    if (origin === API_URL && request.method() !== 'OPTIONS') {
      requests.push(`${request.method()} ${pathname}${search}`);
    }
  });
  return requests;
}

/** Polls without the backoff of Playwright's waits, which would add up to 500 ms. */
async function waitUntilVisible(locator) {
  while (!(await locator.isVisible()));
}

/** Prints the time from `screen.open` to the first content, and the requests that it sends. */
export async function measureScreen(screenName, screen, stepContext) {
  const { page } = stepContext;
  const context = await approachScreen(screen, stepContext);
  await page.waitForTimeout(SETTLE_TIME_MS);
  const requests = recordRequests(page);
  const startTime = performance.now();
  await screen.open?.(context);
  await waitUntilVisible(screen.getContent(context).first());
  const milliseconds = Math.round(performance.now() - startTime);
  await page.waitForTimeout(SETTLE_TIME_MS);

  const repeats = requests.filter(
    (request, index) => requests.indexOf(request) < index,
  );
  console.log(
    `| ${screenName} | ${milliseconds} ms | ${requests.length} requests | repeated: ${repeats.join(', ') || 'none'} |`,
  );
}

export function registerTimingTest(screenName, screen) {
  test('first content', { tag: '@small-account' }, ({ stepContext }) =>
    measureScreen(screenName, screen, stepContext),
  );
}
