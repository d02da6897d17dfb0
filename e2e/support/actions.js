import { expect } from '@playwright/test';

import { getTranslator } from './translations';

async function getPageTranslator(page) {
  return getTranslator(await page.evaluate(() => navigator.language));
}

/** Opens the app at Home with `account`'s session. A sign-out lasts through a reload. */
export async function startApp(page, account) {
  await page.addInitScript(session => {
    if (!sessionStorage.getItem('isSeeded')) {
      localStorage.setItem('session', JSON.stringify(session));
      sessionStorage.setItem('isSeeded', 'true');
    }
  }, account);
  await page.goto('/');
  await expect(page.getByRole('tab').first()).toBeVisible();
}

/** Locates visible text only: screens lower in a stack stay in the page. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true });
}

export async function pressButton(page, name) {
  await page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function searchCompanies(page, query) {
  const t = await getPageTranslator(page);
  await pressButton(page, t('search:placeholder'));
  await page.getByPlaceholder(t('search:placeholder')).fill(query);
}

/** Searches from Home until `company` is the only result. */
export async function findCompany(page, company) {
  const t = await getPageTranslator(page);
  await searchCompanies(page, company.creditCode);
  const resultCount = new RegExp(`^${t('search:results.count', { count: 1 })}`);
  await expect(getText(page, resultCount).first()).toBeVisible();
}

export async function pressCompany(page, company) {
  await page.getByRole('button').filter({ hasText: company.name }).click();
}

export async function openCompany(page, company) {
  const t = await getPageTranslator(page);
  await findCompany(page, company);
  await pressCompany(page, company);
  await expect(
    page.getByRole('tab', { name: t('companies:tabs.risk') }),
  ).toBeVisible();
}

/** Returns the items of a list response. */
export async function listItems(client, path, params) {
  const response = await client.get(path, { params });
  return (await response.json()).items;
}
