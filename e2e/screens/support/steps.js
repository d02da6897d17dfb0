import { startApp } from '../../support/actions';
import { expect, test as baseTest } from '../../support/fixtures';

export const test = baseTest.extend({
  /** The argument of every step of a screen definition, without `data`. */
  stepContext: async ({ page, t, api, control, account }, provide) => {
    await provide({ page, t, api, control, account });
    // A polling screen can leave a route handler running.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

/** Runs the steps before `screen.open`, and returns the later steps' argument. */
export async function approachScreen(screen, stepContext) {
  const { page, account } = stepContext;
  const context = { ...stepContext, data: await screen.prepare?.(stepContext) };
  if (screen.isSignedOut) {
    await page.goto('/');
  } else {
    await startApp(page, account);
  }
  await screen.navigate?.(context);
  return context;
}

export async function openScreen(screen, context) {
  await screen.open?.(context);
  await expect(screen.getContent(context).first()).toBeVisible();
}
