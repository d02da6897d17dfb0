import { getText, openTab, pressButton } from '../support/actions';
import {
  CLEAN_COMPANY,
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
} from '../support/companies';
import { rewriteResponses } from '../support/responses';
import { defineScreen } from './support/defineScreen';

const LIST_PATH = /^\/referrals$/;
const DETAIL_PATH = /^\/referrals\/\w+$/;
const PROJECT = {
  projectName: '装配式构件智能生产基地二期',
  companyName: LONG_NAME_COMPANY.name,
  industry: '装配式建筑',
  amountCny: '128000000',
  description:
    '新建两条预制构件生产线，期限三年，以销售回款还款，可提供厂房及土地抵押。',
  contactPhone: '13800138000',
};
// Only staff change a status, so these are rewritten responses.
const OUTCOMES = [
  { status: 'submitted' },
  { status: 'matched' },
  { status: 'closed_success', reward: '128000.00' },
  { status: 'closed_declined' },
];

const createReferral = (api, fields) =>
  api.post('/referrals', { data: { ...PROJECT, stage: 'growth', ...fields } });
const openProfile = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Profile'));
const pressReferrals = ({ page, t }) =>
  pressButton(page, t('account:links.Referrals'));
const pressReferral = ({ page }) =>
  pressButton(page, new RegExp(`^${PROJECT.projectName}`));
const pressSubmit = ({ page, t }) =>
  pressButton(page, t('referrals:form.submit'));
const getInput = ({ page, t }, name) =>
  page.getByRole('textbox', {
    name: t(`referrals:fields.${name}`),
    exact: true,
  });
const getDescription = ({ page }) => getText(page, PROJECT.description);

async function openReferrals(context) {
  await openProfile(context);
  await pressReferrals(context);
}

async function openForm(context) {
  await openReferrals(context);
  await pressButton(context.page, context.t('referrals:form.title'));
}

async function fillForm(context) {
  const { page, t } = context;
  for (const [name, text] of Object.entries(PROJECT)) {
    await getInput(context, name).fill(text);
  }
  await page.getByRole('radio', { name: t('referrals:stages.growth') }).click();
}

defineScreen('referral-form', {
  navigate: openForm,
  open: fillForm,
  getContent: context => getInput(context, 'projectName'),
  empty: { open: undefined },
  contentHeight: 1100,
});

defineScreen('referral-form-invalid', {
  navigate: openForm,
  open: pressSubmit,
  getContent: ({ page, t }) =>
    getText(page, t('referrals:validation.projectName')),
  contentHeight: 1100,
});

defineScreen('referral-form-submitted', {
  navigate: async context => {
    await openForm(context);
    await fillForm(context);
  },
  open: pressSubmit,
  getContent: ({ page, t }) => getText(page, t('referrals:statuses.submitted')),
  requestPath: LIST_PATH,
});

defineScreen('referral-company', {
  navigate: async context => {
    await openForm(context);
    await pressButton(context.page, context.t('referrals:form.searchCompany'));
  },
  open: ({ page }) => page.getByRole('searchbox').fill('衡岱'),
  getContent: ({ page }) => getText(page, LONG_NAME_COMPANY.name),
  requestPath: /^\/companies$/,
  empty: {
    open: undefined,
    getContent: ({ page }) => page.getByRole('searchbox'),
  },
});

defineScreen('referrals', {
  prepare: async ({ api, page }) => {
    await createReferral(api, {
      projectName: '研发中心装修',
      companyName: CLEAN_COMPANY.name,
      amountCny: '800000',
    });
    await createReferral(api, {
      projectName: 'Coating line',
      companyName: CLEAN_COMPANY.name,
      amountCny: '10000000000',
    });
    await createReferral(api, {
      projectName: '数控设备更新',
      companyName: MOCKUP_COMPANY.name,
      amountCny: '5000000',
    });
    await createReferral(api);
    await rewriteResponses(page, LIST_PATH, list => ({
      ...list,
      items: list.items.map((item, index) => ({ ...item, ...OUTCOMES[index] })),
    }));
  },
  navigate: openProfile,
  open: pressReferrals,
  getContent: ({ page }) => getText(page, PROJECT.projectName),
  requestPath: LIST_PATH,
  empty: {
    getContent: ({ page, t }) => getText(page, t('referrals:list.emptyTitle')),
  },
});

defineScreen('referral-detail', {
  prepare: ({ api }) =>
    createReferral(api, { companyCode: LONG_NAME_COMPANY.creditCode }),
  navigate: openReferrals,
  open: pressReferral,
  getContent: getDescription,
  requestPath: DETAIL_PATH,
  contentHeight: 1100,
});

defineScreen('referral-detail-rewarded', {
  prepare: async ({ api, page }) => {
    await createReferral(api);
    await rewriteResponses(page, DETAIL_PATH, referral => ({
      ...referral,
      ...OUTCOMES[2],
      timeline: ['submitted', 'reviewing', 'matched', 'closed_success'].map(
        status => ({ status, changedAt: referral.updatedAt }),
      ),
    }));
  },
  navigate: openReferrals,
  open: pressReferral,
  getContent: getDescription,
});

defineScreen('referral-edit', {
  prepare: ({ api }) => createReferral(api),
  navigate: async context => {
    await openReferrals(context);
    await pressReferral(context);
  },
  open: ({ page, t }) => pressButton(page, t('referrals:detail.edit')),
  getContent: ({ page, t }) => getText(page, t('referrals:form.save')),
  contentHeight: 1100,
});
