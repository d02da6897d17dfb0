import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  getText,
  openCompany,
  pressButton,
  pressCompany,
} from '../support/actions';
import {
  CLEAN_COMPANY,
  LARGE_COMPANY,
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
  TROUBLED_COMPANY,
} from '../support/companies';
import { rewriteResponses } from '../support/responses';
import {
  createAnalysedStatement,
  createStatement,
  SOUND_FIGURES,
  uploadStatement,
} from '../support/statements';
import { defineScreen } from './support/defineScreen';

const STATEMENT_PATH = /^\/statements\/[0-9a-f]{32}$/;
const BALANCE_SHEET = readFileSync(
  path.join(__dirname, '../fixtures/balanceSheet.csv'),
  'utf8',
);
const NO_STATEMENT = '姓名,部门\n沈知远,财务部\n';
const LARGE_CONTENT = {
  figures: SOUND_FIGURES,
  scale: 123_456_789.01,
  period: '2025FY',
};

const locateText =
  key =>
  ({ page, t }) =>
    getText(page, t(key));
const pressRow = (page, title) => pressButton(page, new RegExp(`^${title}, `));
const openList = ({ page, t }) =>
  pressButton(page, t('home:shortcuts.analyse'));
const openStatement = ({ page }) => pressCompany(page, LONG_NAME_COMPANY);

async function openReview(context) {
  await openList(context);
  await openStatement(context);
}

const prepareUpload =
  text =>
  ({ api }) =>
    uploadStatement(api, LONG_NAME_COMPANY, text);
const prepareTypedStatement = ({ api }) =>
  createStatement(api, LONG_NAME_COMPANY, LARGE_CONTENT);

defineScreen('statements', {
  prepare: async context => {
    const { api } = context;
    await uploadStatement(api, TROUBLED_COMPANY, NO_STATEMENT);
    await createAnalysedStatement(api, LARGE_COMPANY, {
      ...LARGE_CONTENT,
      period: '2025Q3',
    });
    await createAnalysedStatement(api, MOCKUP_COMPANY, LARGE_CONTENT);
    await prepareTypedStatement(context);
  },
  open: openList,
  getContent: ({ page }) => getText(page, MOCKUP_COMPANY.name),
  requestPath: /^\/statements$/,
  empty: { getContent: locateText('statements:list.emptyTitle') },
});

defineScreen('new-statement-company', {
  prepare: async ({ api }) => {
    for (const { creditCode } of [
      CLEAN_COMPANY,
      LONG_NAME_COMPANY,
      MOCKUP_COMPANY,
    ]) {
      await api.post('/watches', { data: { companyCode: creditCode } });
    }
  },
  navigate: openList,
  open: ({ page, t }) => pressButton(page, t('statements:new.title')),
  getContent: locateText('statements:new.watched'),
  empty: { getContent: locateText('statements:new.searchHint') },
});

const openSources = ({ page, t }) =>
  pressRow(page, t('home:shortcuts.analyse'));

defineScreen('new-statement-source', {
  navigate: ({ page }) => openCompany(page, LONG_NAME_COMPANY),
  open: openSources,
  getContent: locateText('statements:new.addFiles'),
});

async function chooseFiles(context) {
  const { page, t } = context;
  await openCompany(page, MOCKUP_COMPANY);
  await openSources(context);
  const fileChooser = page.waitForEvent('filechooser');
  await pressRow(page, t('statements:sources.file.title'));
  const names = [
    '资产负债表.csv',
    `${MOCKUP_COMPANY.name}2025年度合并利润表（经审计）.csv`,
  ];
  await (
    await fileChooser
  ).setFiles(
    names.map(name => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(BALANCE_SHEET),
    })),
  );
}

defineScreen('new-statement-files', {
  navigate: chooseFiles,
  getContent: locateText('statements:upload.files'),
});

defineScreen('statement-recognising', {
  prepare: ({ page }) =>
    rewriteResponses(page, STATEMENT_PATH, body => ({
      ...body,
      state: 'recognising',
      lineItems: [],
    })),
  navigate: chooseFiles,
  open: ({ page, t }) => pressButton(page, t('statements:upload.start')),
  getContent: locateText('statements:recognition.recognising'),
  requestPath: /^\/statements\/uploads$/,
});

const REVIEW = { navigate: openList, open: openStatement };

defineScreen('statement-refused', {
  ...REVIEW,
  prepare: prepareUpload(NO_STATEMENT),
  getContent: locateText('statements:recognition.failed'),
});

defineScreen('statement-review', {
  ...REVIEW,
  prepare: prepareUpload(BALANCE_SHEET),
  getContent: locateText('statements:review.checkThis'),
  requestPath: STATEMENT_PATH,
  contentHeight: 1600,
  empty: {
    prepare: ({ api }) =>
      createStatement(api, LONG_NAME_COMPANY, {
        figures: {},
        period: '2025FY',
      }),
    getContent: locateText('statements:blockers.empty'),
  },
});

defineScreen('statement-review-large-amounts', {
  ...REVIEW,
  prepare: prepareTypedStatement,
  getContent: locateText('statements:sections.balance_sheet'),
});

defineScreen('statement-review-unit-question', {
  ...REVIEW,
  prepare: prepareUpload(BALANCE_SHEET.replace('单位：元', '')),
  getContent: locateText('statements:unit.question'),
});

/** Defines the sheet that the settings cell titled `titleKey` opens. */
function defineSettingSheet(screenName, titleKey, contentKey) {
  defineScreen(screenName, {
    prepare: prepareTypedStatement,
    navigate: openReview,
    open: ({ page, t }) => pressRow(page, t(titleKey)),
    getContent: locateText(contentKey),
  });
}

defineSettingSheet(
  'statement-period-sheet',
  'statements:period.title',
  'statements:period.span',
);
defineSettingSheet(
  'statement-unit-sheet',
  'statements:unit.title',
  'statements:unit.sheetTitle',
);
defineSettingSheet(
  'statement-currency-sheet',
  'statements:currency.title',
  'statements:currency.hint',
);

defineScreen('statement-account-sheet', {
  prepare: prepareTypedStatement,
  navigate: openReview,
  open: ({ page, t }) => pressButton(page, t('statements:review.addItem')),
  getContent: ({ page, t }) =>
    page.getByRole('button', { name: t('actions.close'), exact: true }),
});
