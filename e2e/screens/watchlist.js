import { getText, openTab, pressButton } from '../support/actions';
import {
  CLEAN_COMPANY,
  LARGE_COMPANY,
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
  TROUBLED_COMPANY,
  UNCHECKED_COMPANY,
} from '../support/companies';
import { watchCompanies } from '../support/portfolio';
import { defineScreen } from './support/defineScreen';

const WATCHED_COMPANIES = [
  CLEAN_COMPANY,
  LARGE_COMPANY,
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
  TROUBLED_COMPANY,
  UNCHECKED_COMPANY,
];
const PASTED_TEXT = [
  `1. ${LONG_NAME_COMPANY.name}`,
  `2. ${CLEAN_COMPANY.name}`,
  `3. ${TROUBLED_COMPANY.name} ${UNCHECKED_COMPANY.creditCode}`,
  '4. 杭州澜屿精密有限公司',
  `5. ${CLEAN_COMPANY.name}`,
].join('\n');
const LONG_PRESS_MS = 1000;

const watchAll = ({ api }) => watchCompanies(api, WATCHED_COMPANIES);
const openMonitoring = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Monitoring'));
const pressWatchList = ({ page, t }) =>
  pressButton(page, t('monitoring:header.watchList'));
const getCard = (page, { name }) => page.getByRole('button', { name }).last();
const findMatches = ({ page, t }) =>
  pressButton(page, t('watchlist:paste.submit'));

async function openWatchList(context) {
  await openMonitoring(context);
  await pressWatchList(context);
  await getText(context.page, context.t('watchlist:sort.risk')).waitFor();
}

async function openAddWatches(context) {
  await openMonitoring(context);
  await pressButton(context.page, context.t('monitoring:header.add'));
}

const getPasteInput = ({ page, t }) =>
  page.getByLabel(t('watchlist:paste.label'));

async function pasteList(context) {
  await openAddWatches(context);
  await getPasteInput(context).fill(PASTED_TEXT);
}

defineScreen('watch-list', {
  prepare: watchAll,
  navigate: openMonitoring,
  open: pressWatchList,
  getContent: ({ page }) => getText(page, TROUBLED_COMPANY.name),
  empty: {
    prepare: ({ api }) => watchCompanies(api, [CLEAN_COMPANY]),
    navigate: async context => {
      await openWatchList(context);
      await getCard(context.page, CLEAN_COMPANY).click({
        delay: LONG_PRESS_MS,
      });
    },
    open: ({ page, t }) =>
      pressButton(
        page.getByRole('alertdialog'),
        t('monitoring:unwatch.action'),
      ),
    getContent: ({ page, t }) =>
      getText(page, t('watchlist:list.emptyMessage')),
  },
});

defineScreen('watch-list-removal', {
  prepare: watchAll,
  navigate: openWatchList,
  open: ({ page }) =>
    getCard(page, LONG_NAME_COMPANY).click({ delay: LONG_PRESS_MS }),
  getContent: ({ page }) => page.getByRole('alertdialog'),
});

defineScreen('watch-list-export', {
  prepare: watchAll,
  navigate: async context => {
    await openWatchList(context);
    await pressButton(context.page, context.t('watchlist:export.action'));
  },
  open: ({ page, t }) => pressButton(page, t('watchlist:export.openFile')),
  getContent: ({ page, t }) =>
    page.getByRole('button', {
      name: t('watchlist:export.openFile'),
      disabled: false,
    }),
  requestPath: /^\/watches\/export$/,
});

defineScreen('add-watches', {
  navigate: openAddWatches,
  open: context => getPasteInput(context).fill(PASTED_TEXT),
  getContent: getPasteInput,
  empty: { open: undefined },
});

defineScreen('add-watches-search', {
  navigate: async context => {
    await openAddWatches(context);
    await context.page
      .getByRole('radio', { name: context.t('watchlist:add.single') })
      .click();
  },
  open: ({ page }) => page.getByRole('searchbox').fill('衡岱'),
  getContent: ({ page }) => getText(page, LONG_NAME_COMPANY.name),
  requestPath: /^\/companies$/,
  empty: {
    open: undefined,
    getContent: ({ page }) => page.getByRole('searchbox'),
  },
});

defineScreen('add-watches-review', {
  prepare: ({ api }) => watchCompanies(api, [CLEAN_COMPANY]),
  navigate: pasteList,
  open: findMatches,
  getContent: ({ page }) =>
    page.getByRole('checkbox', { name: MOCKUP_COMPANY.name }),
  requestPath: /^\/watches\/matches$/,
  contentHeight: 1300,
});

defineScreen('add-watches-result', {
  navigate: async context => {
    await pasteList(context);
    await findMatches(context);
  },
  open: ({ page, t }) =>
    pressButton(page, t('watchlist:review.submit', { total: 2 })),
  getContent: ({ page, t }) => getText(page, t('watchlist:result.unresolved')),
  requestPath: /^\/watches\/batch$/,
});
