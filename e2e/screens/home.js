import { getText, openCompany, pressButton } from '../support/actions';
import { LONG_NAME_COMPANY, MOCKUP_COMPANY } from '../support/companies';
import { registerCompany, replaceRows } from '../support/registry';
import { defineScreen } from './support/defineScreen';

const FIRST_COMPANY_INDEX = 310;
const WATCH_COUNT = 3;

/** Watches companies and gives each a case with a new amount, and so an unread alert. */
async function createUnreadAlerts({ api, control }) {
  for (let index = 0; index < WATCH_COUNT; index += 1) {
    const company = await registerCompany(control, FIRST_COMPANY_INDEX + index);
    await api.post('/watches', { data: { companyCode: company.creditCode } });
    await replaceRows(control, company, 'litigation', [
      {
        case_number: '(2026)藏0102民初1号',
        role: '被告',
        amount: String(Date.now()),
      },
    ]);
  }
}

async function viewCompanies({ page, t }) {
  for (const company of [LONG_NAME_COMPANY, MOCKUP_COMPANY]) {
    await openCompany(page, company);
    await pressButton(page, t('actions.back'));
    await pressButton(page, t('actions.cancel'));
  }
}

defineScreen('home', {
  prepare: createUnreadAlerts,
  navigate: viewCompanies,
  open: ({ page }) => page.reload(),
  getContent: ({ page, t }) => getText(page, t('home:unread.title')),
  requestPath: /^\/watches$/,
  empty: {
    navigate: undefined,
    getContent: ({ page, t }) => getText(page, t('search:guide.title')),
  },
});
