import { expect } from '@playwright/test';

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
  await pressButton(page, 'Company, credit code or person');
  await page.getByPlaceholder('Company, credit code or person').fill(query);
}

export async function openCompany(page, company) {
  await searchCompanies(page, company.creditCode);
  await expect(getText(page, /^1 company/).first()).toBeVisible();
  await pressButton(page, new RegExp(company.name));
  await expect(page.getByRole('tab', { name: 'Risk' })).toBeVisible();
}

/** Returns the items of a list response. */
export async function listItems(client, path, params) {
  const response = await client.get(path, { params });
  return (await response.json()).items;
}
