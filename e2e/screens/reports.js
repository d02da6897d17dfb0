import {
  getText,
  openCompany,
  openTab,
  pressButton,
  pressCompany,
} from '../support/actions';
import {
  CLEAN_COMPANY,
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
  TROUBLED_COMPANY,
  UNCHECKED_COMPANY,
} from '../support/companies';
import { registerLargeCompany } from '../support/largeCompany';
import {
  createReport,
  exhaustReportQuota,
  setMailFailure,
} from '../support/reports';
import { rewriteResponses } from '../support/responses';
import { createAnalysedStatement, SOUND_FIGURES } from '../support/statements';
import { defineScreen } from './support/defineScreen';

const REPORT_PATH = /^\/reports\/[0-9a-f]{32}$/;
const EMAIL_TO = 'credit.review@example.com';

const openList = ({ page, t }) => openTab(page, t('navigation:tabs.Reports'));
const openFirstReport = ({ page, data: company }) =>
  page.getByRole('button').filter({ hasText: company.name }).first().click();
const locateText =
  key =>
  ({ page, t }) =>
    getText(page, t(key));

async function openDetail(context) {
  await openList(context);
  await openFirstReport(context);
}

/** Returns a `prepare` step that creates a report on `company`. */
const prepareReport =
  company =>
  async ({ api }) => {
    await createReport(api, company, { emailTo: EMAIL_TO });
    return company;
  };

async function createFinancialReport(api, company) {
  const statement = await createAnalysedStatement(api, company, {
    figures: SOUND_FIGURES,
    scale: 123_456_789.01,
    period: '2025FY',
  });
  await createReport(api, company, {
    kind: 'financial',
    statementId: statement.id,
    emailTo: EMAIL_TO,
  });
}

async function createUnsentReport({ api, control, account }, company) {
  await setMailFailure(control, account.user.email, true);
  await createReport(api, company);
}

defineScreen('reports', {
  prepare: async context => {
    const { api } = context;
    await createReport(api, UNCHECKED_COMPANY);
    await createReport(api, LONG_NAME_COMPANY);
    await createFinancialReport(api, MOCKUP_COMPANY);
    await createReport(api, TROUBLED_COMPANY);
    await createUnsentReport(context, MOCKUP_COMPANY);
  },
  open: openList,
  getContent: ({ page }) => getText(page, TROUBLED_COMPANY.name),
  requestPath: /^\/reports$/,
  empty: { getContent: locateText('reports:list.emptyTitle') },
});

const openBuilder = ({ page, t }) =>
  pressButton(page, t('companies:profile.generateReport'));

defineScreen('report-builder', {
  navigate: ({ page }) => openCompany(page, LONG_NAME_COMPANY),
  open: openBuilder,
  getContent: ({ page, t }) =>
    getText(page, t('reports:builder.quota', { remaining: 20, limit: 20 })),
  contentHeight: 1000,
});

defineScreen('report-builder-limit', {
  prepare: ({ api }) => exhaustReportQuota(api, UNCHECKED_COMPANY),
  navigate: ({ page }) => openCompany(page, CLEAN_COMPANY),
  open: openBuilder,
  getContent: locateText('errors.daily_limit_reached'),
});

defineScreen('report-builder-financial', {
  prepare: ({ api }) =>
    createAnalysedStatement(api, MOCKUP_COMPANY, {
      figures: SOUND_FIGURES,
      scale: 100_000,
      period: '2025FY',
    }),
  navigate: async ({ page, t }) => {
    await pressButton(page, t('home:shortcuts.analyse'));
    await pressCompany(page, MOCKUP_COMPANY);
  },
  open: ({ page, t }) => pressButton(page, t('analysis:generateReport')),
  getContent: locateText('reports:financial.contents'),
});

const UNFINISHED_FIELDS = {
  mailState: 'pending',
  snapshot: null,
  fileUrl: null,
};

defineScreen('report-progress', {
  prepare: ({ page }) =>
    rewriteResponses(page, REPORT_PATH, body => ({
      ...body,
      ...UNFINISHED_FIELDS,
      state: 'generating',
    })),
  navigate: async context => {
    await openCompany(context.page, MOCKUP_COMPANY);
    await openBuilder(context);
  },
  open: ({ page, t }) => pressButton(page, t('reports:builder.submit')),
  getContent: locateText('reports:progress.leaveNote'),
  requestPath: /^\/reports$/,
});

/** Defines Report Detail for a report whose response has `fields`. */
function defineUnfinishedReport(screenName, fields, contentKey) {
  defineScreen(screenName, {
    prepare: async context => {
      await rewriteResponses(context.page, REPORT_PATH, body => ({
        ...body,
        ...UNFINISHED_FIELDS,
        ...fields,
      }));
      return prepareReport(LONG_NAME_COMPANY)(context);
    },
    navigate: openList,
    open: openFirstReport,
    getContent: locateText(contentKey),
  });
}

defineUnfinishedReport(
  'report-overdue',
  { state: 'queued', queuedAt: new Date(0).toISOString() },
  'reports:progress.overdue',
);
defineUnfinishedReport(
  'report-failed',
  { state: 'failed' },
  'reports:progress.failed',
);

const DETAIL = {
  navigate: openList,
  open: openFirstReport,
  getContent: locateText('reports:breakdown.title'),
};

defineScreen('report-detail', {
  ...DETAIL,
  prepare: prepareReport(MOCKUP_COMPANY),
  requestPath: REPORT_PATH,
  contentHeight: 4200,
});

defineScreen('report-detail-unchecked', {
  ...DETAIL,
  prepare: prepareReport(UNCHECKED_COMPANY),
  contentHeight: 1600,
});

defineScreen('report-detail-not-sent', {
  ...DETAIL,
  prepare: async context => {
    await createUnsentReport(context, LONG_NAME_COMPANY);
    return LONG_NAME_COMPANY;
  },
});

defineScreen('report-detail-thousands', {
  ...DETAIL,
  prepare: async ({ api, control }) => {
    const company = await registerLargeCompany(control);
    // The second report has a comparison with the first.
    await createReport(api, company);
    await createReport(api, company, { emailTo: EMAIL_TO });
    return company;
  },
  contentHeight: 3000,
});

defineScreen('report-detail-financial', {
  ...DETAIL,
  prepare: async ({ api }) => {
    await createFinancialReport(api, MOCKUP_COMPANY);
    return MOCKUP_COMPANY;
  },
  getContent: locateText('reports:summary.title'),
  contentHeight: 3200,
});

defineScreen('report-deletion', {
  prepare: prepareReport(LONG_NAME_COMPANY),
  navigate: openDetail,
  open: ({ page, t }) => pressButton(page, t('reports:deletion.action')),
  getContent: locateText('reports:deletion.title'),
});

defineScreen('report-evidence', {
  prepare: prepareReport(TROUBLED_COMPANY),
  navigate: openDetail,
  open: ({ page, t }) =>
    page
      .getByRole('button', { name: `, ${t('reports:severity.high')}, ` })
      .first()
      .click(),
  getContent: locateText('reports:evidence.title'),
  contentHeight: 1200,
});

defineScreen('report-section', {
  prepare: prepareReport(TROUBLED_COMPANY),
  navigate: openDetail,
  open: ({ page, t }) =>
    pressButton(page, new RegExp(`^${t('companies:tabs.risk')}, `)),
  getContent: ({ page }) => page.getByTestId('report-section'),
});

defineScreen('report-resend', {
  prepare: prepareReport(LONG_NAME_COMPANY),
  navigate: openDetail,
  open: ({ page, t }) => pressButton(page, t('reports:resend.action')),
  getContent: locateText('reports:resend.hint'),
});
