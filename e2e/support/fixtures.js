import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { startApp } from './actions';
import { API_URL } from './addresses';
import { getLanguage, getTranslator } from './translations';

export { expect };

export const test = baseTest.extend({
  /** Translates a key of the app into the browser's language. */
  t: async ({ locale }, provide) => provide(getTranslator(locale)),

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
  account: async ({ control, email, locale }, provide) => {
    const response = await control.post('/dev/tokens', {
      data: { identifier: email, language: getLanguage(locale) },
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
    await startApp(page, account);
    await provide(page);
  },
});
