import { registerScreenshotTests } from './screenshots';
import { test } from './steps';
import { registerTimingTest } from './timing';

/**
 * Declares how to reach a screen, for its screenshots and its timing.
 * Each step receives
 * `{ page, t, api, control, account, data }`, and runs in both languages.
 *
 * - `prepare` creates the screen's data before the app starts, and returns `data`.
 * - `navigate` goes from Home to the previous screen.
 * - `open` is the last action, which shows the screen and sends its request.
 * - `getContent` returns a locator that is visible once the screen is filled.
 *   It is the only required field.
 * - `requestPath` matches the API path whose delay and failure give the
 *   loading and error states.
 * - `empty` holds the fields that differ for the empty state, which has no
 *   `prepare` unless it is given here.
 * - `contentHeight` is the viewport's height for the dark and narrow
 *   screenshots of a screen that scrolls.
 * - `isSignedOut` starts the app at sign-in.
 */
export function defineScreen(screenName, screen) {
  test.describe(screenName, () => {
    registerScreenshotTests(screenName, screen);
    registerTimingTest(screenName, screen);
  });
}
