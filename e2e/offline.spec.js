import {
  getText,
  openCompany,
  openTab,
  pressButton,
  searchCompanies,
  startApp,
} from './support/actions';
import { API_URL, APP_URL } from './support/addresses';
import { CLEAN_COMPANY } from './support/companies';
import { expect, test } from './support/fixtures';
import { waitUntilStored } from './support/storage';

const API_PATTERN = `${API_URL}/**`;
const OFFLINE_BANNER = /^Offline – data as of/;

/** One screen for each way of loading data, with content that needs the server. */
const SCREENS = {
  'a paged list': {
    open: page => openTab(page, 'Reports'),
    content: 'No reports yet',
  },
  'the alert feed': {
    open: page => openTab(page, 'Monitoring'),
    content: 'No companies watched',
  },
  'a learning track': {
    open: async page => {
      await openTab(page, 'Learning');
      await openTab(page, 'Newcomer track');
    },
    content: '0 of 10 completed',
  },
  'a search': {
    open: page => searchCompanies(page, CLEAN_COMPANY.creditCode),
    content: CLEAN_COMPANY.name,
  },
};

/** Takes the browser offline, but still serves the bundle, as a phone holds it. */
async function disconnectDevice(page) {
  await page.route(`${APP_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a page served by a route as public, and the API as local.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

const OUTAGES = {
  'the network': {
    start: disconnectDevice,
    end: page => page.context().setOffline(false),
  },
  'the server': {
    start: page => page.route(API_PATTERN, route => route.abort()),
    end: page => page.unroute(API_PATTERN),
  },
};

for (const [outageName, outage] of Object.entries(OUTAGES)) {
  test.describe(`after a start without ${outageName}`, () => {
    for (const [screenName, { open, content }] of Object.entries(SCREENS)) {
      test(`${screenName} loads by itself`, async ({ page, account }) => {
        await outage.start(page);
        await startApp(page, account);
        await open(page);
        await expect(getText(page, /offline/i).first()).toBeVisible();

        await outage.end(page);

        await expect(getText(page, content)).toBeVisible();
      });
    }

    test('a stored profile enables Generate by itself', async ({ app }) => {
      const generateButton = app.getByRole('button', { name: /^Generate/ });
      await openCompany(app, CLEAN_COMPANY);
      await waitUntilStored(app, [
        'getCompany',
        'listDimensions',
        'recent-companies',
      ]);
      await outage.start(app);
      await app.reload();
      await pressButton(app, new RegExp(CLEAN_COMPANY.name));
      await expect(getText(app, OFFLINE_BANNER).first()).toBeVisible();
      await expect(generateButton).toBeDisabled();

      await outage.end(app);

      await expect(generateButton).toBeEnabled();
    });
  });
}

test('a list loads by itself after the server has answered 503', async ({
  app,
}) => {
  await app.route(API_PATTERN, route =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  const healthCheck = app.waitForResponse(`${API_URL}/health/ready`);
  await openTab(app, 'Reports');
  await healthCheck;
  await expect(getText(app, /^Diligo is unavailable/)).toBeVisible();

  await app.unroute(API_PATTERN);

  await expect(getText(app, 'No reports yet')).toBeVisible();
});
