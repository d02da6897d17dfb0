import { saveScreenshot, scaleText } from './capture';
import { suspendRequests } from './requests';
import { approachScreen, openScreen, test } from './steps';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
// The largest text size of iOS below its accessibility sizes.
const LARGE_FONT_SCALE = 1.35;
const options = { tag: '@screenshots' };

/** Saves the open screen in both themes and at both widths. */
async function saveVariants(page, screenName, screen, prefix) {
  const height = screen.contentHeight ?? PHONE.height;
  await saveScreenshot(page, screenName, prefix);
  await page.setViewportSize({ ...PHONE, height });
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, screenName, `${prefix}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({
    ...SMALL_PHONE,
    height: screen.contentHeight ?? SMALL_PHONE.height,
  });
  await saveScreenshot(page, screenName, `${prefix}-320`);
  await page.setViewportSize(PHONE);
}

export function registerScreenshotTests(screenName, screen) {
  test('filled and offline', options, async ({ page, stepContext }) => {
    await openScreen(screen, await approachScreen(screen, stepContext));
    await saveVariants(page, screenName, screen, 'filled-en');
    await page.context().setOffline(true);
    await saveScreenshot(page, screenName, 'offline');
    await page.context().setOffline(false);
    await saveScreenshot(page, screenName, 'reconnected');
    await scaleText(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, screenName, 'large-text');
  });

  test.describe(() => {
    test.use({ locale: 'zh-CN' });
    test('Chinese', options, async ({ page, stepContext }) => {
      await openScreen(screen, await approachScreen(screen, stepContext));
      await saveVariants(page, screenName, screen, 'filled-zh');
    });
  });

  if (screen.empty) {
    test('empty', options, async ({ page, stepContext }) => {
      const emptyScreen = { ...screen, prepare: undefined, ...screen.empty };
      const context = await approachScreen(emptyScreen, stepContext);
      await openScreen(emptyScreen, context);
      await saveScreenshot(page, screenName, 'empty');
    });
  }

  if (screen.requestPath) {
    test('loading and error', options, async ({ page, stepContext }) => {
      const context = await approachScreen(screen, stepContext);
      const { firstRequest, failRequests } = await suspendRequests(
        page,
        screen.requestPath,
      );
      await Promise.all([firstRequest, screen.open(context)]);
      await saveScreenshot(page, screenName, 'loading');
      failRequests();
      await saveScreenshot(page, screenName, 'error');
      await page.context().setOffline(true);
      await saveScreenshot(page, screenName, 'offline-uncached');
    });
  }
}
