// Times the screens whose content grows with the account.
import { getText, openTab, pressButton } from '../support/actions';
import { CLEAN_COMPANY } from '../support/companies';
import { createCase, watchCompanies } from '../support/portfolio';
import { registerCompany, replaceRows } from '../support/registry';
import { exhaustReportQuota } from '../support/reports';
import { createStatement, SOUND_FIGURES } from '../support/statements';
import { test } from './support/steps';
import { measureScreen } from './support/timing';

const FIRST_COMPANY_INDEX = 900;
const WATCH_COUNT = 100;
const ALERTS_PER_WATCH = 50;
const DAY_COUNT = 5;
const REFERRALS_PER_DAY = 10;
const STATEMENT_COUNT = 100;
const SECONDS_PER_DAY = 86_400;
const REFERRAL = {
  projectName: '冷链仓储二期',
  companyName: CLEAN_COMPANY.name,
  industry: '冷链物流',
  amountCny: '5000000',
  stage: 'growth',
  description: '在港区旁新建第二座冷库，期限三年，以仓储收入还款。',
  contactPhone: '13800138000',
};

const openMonitoring = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Monitoring'));
const openProfile = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Profile'));
const getCompanyName = ({ page }) => getText(page, CLEAN_COMPANY.name);

const SCREENS = {
  home: {
    open: ({ page }) => page.reload(),
    getContent: ({ page, t }) => getText(page, t('home:unread.title')),
  },
  monitoring: {
    open: openMonitoring,
    getContent: ({ page }) => page.getByTestId('alert'),
  },
  'watch-list': {
    navigate: openMonitoring,
    open: ({ page, t }) => pressButton(page, t('monitoring:header.watchList')),
    getContent: ({ page, t }) => getText(page, t('watchlist:sort.risk')),
  },
  reports: {
    open: ({ page, t }) => openTab(page, t('navigation:tabs.Reports')),
    getContent: getCompanyName,
  },
  statements: {
    navigate: openProfile,
    open: ({ page, t }) => pressButton(page, t('account:links.Statements')),
    getContent: getCompanyName,
  },
  referrals: {
    navigate: openProfile,
    open: ({ page, t }) => pressButton(page, t('account:links.Referrals')),
    getContent: ({ page }) => getText(page, REFERRAL.projectName),
  },
};

async function createAlerts({ api, control }) {
  const cases = Array.from({ length: ALERTS_PER_WATCH }, (_, index) =>
    createCase(2025, '100000', index + 1),
  );
  for (let index = 0; index < WATCH_COUNT; index += 1) {
    const company = await registerCompany(control, FIRST_COMPANY_INDEX + index);
    await watchCompanies(api, [company]);
    await replaceRows(control, company, 'litigation', cases);
  }
}

async function createReportsAndReferrals({ api, control }) {
  for (let day = 0; day < DAY_COUNT; day += 1) {
    await control.post('/dev/clock/advance', {
      data: { seconds: SECONDS_PER_DAY },
    });
    await exhaustReportQuota(api, CLEAN_COMPANY);
    for (let index = 0; index < REFERRALS_PER_DAY; index += 1) {
      await api.post('/referrals', { data: REFERRAL });
    }
  }
}

async function createStatements({ api }) {
  for (let index = 0; index < STATEMENT_COUNT; index += 1) {
    await createStatement(api, CLEAN_COMPANY, {
      figures: SOUND_FIGURES,
      scale: 1000,
      period: '2025FY',
    });
  }
}

test.describe('large account', { tag: '@large-account' }, () => {
  test.describe.configure({ mode: 'serial', timeout: 600_000 });
  test.use({ email: 'large-account@example.com' });

  test('create its data', async ({ stepContext }) => {
    await createReportsAndReferrals(stepContext);
    await createAlerts(stepContext);
    await createStatements(stepContext);
  });

  for (const [screenName, screen] of Object.entries(SCREENS)) {
    test(screenName, ({ stepContext }) =>
      measureScreen(`${screenName}, large account`, screen, stepContext),
    );
  }
});
