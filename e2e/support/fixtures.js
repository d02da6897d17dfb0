import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './addresses';

export { expect };

export const test = baseTest.extend({
  /** An address that no other test uses. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  email: async ({}, provide) => provide(`${randomUUID()}@example.com`),

  /** A client of the dev server's control routes. */
  control: async ({ playwright }, provide) => {
    const client = await playwright.request.newContext({
      baseURL: API_URL,
      failOnStatusCode: true,
    });
    await provide(client);
    await client.dispose();
  },

  /** The access token and user of a new account. */
  account: async ({ control, email }, provide) => {
    const response = await control.post('/dev/tokens', {
      data: { identifier: email },
    });
    await provide(await response.json());
  },

  /** A client of the API, signed in to the account. */
  api: async ({ playwright, account }, provide) => {
    const client = await playwright.request.newContext({
      baseURL: API_URL,
      failOnStatusCode: true,
      extraHTTPHeaders: { Authorization: `Bearer ${account.accessToken}` },
    });
    await provide(client);
    await client.dispose();
  },

  /** The app at Home, signed in to the account. */
  app: async ({ page, account }, provide) => {
    await page.addInitScript(session => {
      if (!sessionStorage.getItem('isSeeded')) {
        localStorage.setItem('session', JSON.stringify(session));
        sessionStorage.setItem('isSeeded', 'true');
      }
    }, account);
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await provide(page);
  },
});
