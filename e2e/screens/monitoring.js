import { getText, openTab, pressButton } from '../support/actions';
import {
  createCase,
  PORTFOLIO,
  registerPortfolio,
  watchChangingPortfolio,
  watchCompanies,
} from '../support/portfolio';
import { registerCompany, replaceRows } from '../support/registry';
import { defineScreen } from './support/defineScreen';

const LARGE_ALERT_COUNT = 1200;

const openMonitoring = ({ page, t }) =>
  openTab(page, t('navigation:tabs.Monitoring'));
const getAlerts = ({ page }) => page.getByTestId('alert');
const pressFilter = ({ page, t }) =>
  pressButton(page, t('monitoring:filters.open'));

async function watchPortfolio({ api, control }) {
  await registerPortfolio(control);
  await watchCompanies(api, PORTFOLIO);
}

async function openFilterSheet(context) {
  await openMonitoring(context);
  await pressFilter(context);
}

defineScreen('monitoring', {
  prepare: watchChangingPortfolio,
  open: openMonitoring,
  getContent: getAlerts,
  requestPath: /^\/alerts$/,
  empty: {
    getContent: ({ page, t }) => getText(page, t('monitoring:empty.title')),
  },
  contentHeight: 1200,
});

defineScreen('monitoring-large', {
  prepare: async ({ api, control }) => {
    const company = await registerCompany(control, 510);
    const cases = Array.from({ length: LARGE_ALERT_COUNT }, (_, index) =>
      createCase(2025, '128000000', index + 1),
    );
    await replaceRows(control, company, 'litigation', []);
    await watchCompanies(api, [company]);
    await replaceRows(control, company, 'litigation', cases);
  },
  open: openMonitoring,
  getContent: getAlerts,
  empty: {
    prepare: watchPortfolio,
    getContent: ({ page, t }) => getText(page, t('monitoring:feed.emptyTitle')),
  },
});

defineScreen('monitoring-filter', {
  prepare: watchPortfolio,
  navigate: openMonitoring,
  open: pressFilter,
  getContent: ({ page }) => page.getByRole('checkbox'),
  empty: {
    prepare: watchPortfolio,
    open: ({ page, t }) =>
      pressButton(page, t('monitoring:filters.highSeverity')),
    getContent: ({ page, t }) => getText(page, t('monitoring:feed.noMatches')),
  },
});

defineScreen('monitoring-filter-dimensions', {
  prepare: watchPortfolio,
  navigate: openFilterSheet,
  open: ({ page, t }) =>
    pressButton(page, new RegExp(`^${t('monitoring:filters.dimension')}, `)),
  getContent: ({ page }) => page.getByRole('radio'),
  requestPath: /^\/me\/notification-settings$/,
});

defineScreen('monitoring-filter-companies', {
  prepare: watchPortfolio,
  navigate: openFilterSheet,
  open: ({ page, t }) =>
    pressButton(page, new RegExp(`^${t('monitoring:filters.company')}, `)),
  getContent: ({ page }) => page.getByRole('radio'),
});
