import {
  findCompany,
  getText,
  openCompany,
  openTab,
  pressButton,
  pressCompany,
} from '../support/actions';
import {
  BRANCH_COMPANY,
  CLEAN_COMPANY,
  LARGE_COMPANY,
  LISTED_COMPANY,
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
  REVOKED_COMPANY,
  TROUBLED_COMPANY,
  UNCHECKED_COMPANY,
} from '../support/companies';
import { registerLargeCompany } from '../support/largeCompany';
import { defineScreen } from './support/defineScreen';

const locateDimensions = ({ page }) => page.getByTestId(/^dimension-/);
const prepareLargeCompany = ({ control }) => registerLargeCompany(control);

/** Defines the profile of the company that `prepare` returns, at `tab`. */
function defineProfileTab(screenName, prepare, tab, contentHeight) {
  defineScreen(screenName, {
    prepare,
    navigate: ({ page, data: company }) => openCompany(page, company),
    open: ({ page, t }) => openTab(page, t(`companies:tabs.${tab}`)),
    getContent: locateDimensions,
    contentHeight,
  });
}

defineScreen('company-basic', {
  navigate: ({ page }) => findCompany(page, MOCKUP_COMPANY),
  open: ({ page }) => pressCompany(page, MOCKUP_COMPANY),
  getContent: locateDimensions,
  requestPath: /^\/companies\/\w{18}$/,
  contentHeight: 1600,
});

defineProfileTab('company-risk', () => MOCKUP_COMPANY, 'risk', 1600);
defineProfileTab('company-ownership', () => MOCKUP_COMPANY, 'ownership', 2000);
defineProfileTab(
  'company-operations',
  () => MOCKUP_COMPANY,
  'operations',
  1500,
);
defineProfileTab(
  'company-intellectual-property',
  () => MOCKUP_COMPANY,
  'intellectual_property',
  1500,
);
defineProfileTab('company-history', () => MOCKUP_COMPANY, 'history', 1500);
defineProfileTab('company-clean', () => CLEAN_COMPANY, 'risk');
defineProfileTab('company-unchecked', () => UNCHECKED_COMPANY, 'risk');
defineProfileTab(
  'company-unchecked-ownership',
  () => UNCHECKED_COMPANY,
  'ownership',
  1300,
);
defineProfileTab('company-revoked', () => REVOKED_COMPANY, 'risk');
defineProfileTab('company-branch', () => BRANCH_COMPANY, 'basic');
defineProfileTab('company-listed', () => LISTED_COMPANY, 'ownership', 1800);
defineProfileTab(
  'company-long-name',
  () => LONG_NAME_COMPANY,
  'ownership',
  1800,
);
defineProfileTab('company-thousands', prepareLargeCompany, 'ownership', 1800);

defineScreen('company-red-flags', {
  navigate: ({ page }) => openCompany(page, TROUBLED_COMPANY),
  open: ({ page, t }) =>
    pressButton(page, new RegExp(`^${t('riskLevel.high')}`)),
  getContent: ({ page }) => page.getByTestId('dimension-dishonest_debtors'),
});

async function openLitigationPreview(page, company) {
  await openCompany(page, company);
  await page.getByTestId('badge-litigation').click();
}

const getLitigation = page => page.getByTestId('dimension-litigation');

defineScreen('dimension-records', {
  navigate: ({ page }) => openLitigationPreview(page, LARGE_COMPANY),
  open: ({ page }) => getLitigation(page).getByRole('link').last().click(),
  getContent: ({ page }) => page.getByTestId('record-list'),
  requestPath: /\/dimensions\/litigation$/,
});

defineScreen('record-detail', {
  navigate: ({ page }) => openLitigationPreview(page, MOCKUP_COMPANY),
  open: ({ page }) => getLitigation(page).getByRole('button').nth(1).click(),
  getContent: ({ page, t }) => getText(page, t('companies:record.asOf')),
});
