import { getText, openCompany, pressButton } from '../support/actions';
import { MOCKUP_COMPANY } from '../support/companies';
import { findChromium } from '../support/findChromium';
import { defineScreen } from './support/defineScreen';
import { test } from './support/steps';

// Launch options apply to a whole file. Chromium's fake camera shows a test pattern.
test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
});

async function openSources({ page, t }) {
  await openCompany(page, MOCKUP_COMPANY);
  await pressButton(page, new RegExp(`^${t('home:shortcuts.analyse')}, `));
}

const openCamera = ({ page, t }) =>
  pressButton(page, new RegExp(`^${t('statements:sources.camera.title')}, `));

defineScreen('statement-camera', {
  navigate: openSources,
  open: openCamera,
  getContent: ({ page, t }) =>
    getText(page, t('statements:camera.framingHint')),
});

defineScreen('statement-camera-photo', {
  navigate: async context => {
    await openSources(context);
    await openCamera(context);
    await context.page.waitForFunction(
      () =>
        document.querySelector('video')?.readyState ===
        HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
  },
  open: ({ page, t }) => pressButton(page, t('statements:camera.capture')),
  getContent: ({ page, t }) => getText(page, t('statements:camera.usePhoto')),
});
