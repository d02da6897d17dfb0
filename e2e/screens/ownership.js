import { getText, openCompany, openTab, pressButton } from '../support/actions';
import { MOCKUP_COMPANY } from '../support/companies';
import { registerLargeCompany } from '../support/largeCompany';
import { defineScreen } from './support/defineScreen';

const PARENT_NAME = '杭州澜屿控股集团有限公司';

async function openOwnershipTab({ page, t, data: company = MOCKUP_COMPANY }) {
  await openCompany(page, company);
  await openTab(page, t('companies:tabs.ownership'));
}

const pressExpand = ({ page, t }) =>
  pressButton(page, t('ownership:graph.expand'));

async function openGraph(context) {
  await openOwnershipTab(context);
  await pressExpand(context);
}

const GRAPH = {
  navigate: openOwnershipTab,
  open: pressExpand,
  getContent: ({ page }) => page.getByTestId('graph-canvas'),
};

defineScreen('ownership-graph', GRAPH);

defineScreen('ownership-graph-thousands', {
  ...GRAPH,
  prepare: ({ control }) => registerLargeCompany(control),
});

defineScreen('ownership-graph-expanded', {
  navigate: async context => {
    await openGraph(context);
    await pressButton(context.page, new RegExp(`^${PARENT_NAME}`));
  },
  open: ({ page, t }) =>
    pressButton(page, t('ownership:graph.toggles.holders')),
  getContent: ({ page }) => getText(page, '杭州知远投资管理有限公司'),
  requestPath: /\/neighborhood$/,
});

defineScreen('ownership-list', {
  navigate: openGraph,
  open: ({ page, t }) =>
    page.getByRole('radio', { name: t('ownership:graph.views.list') }).click(),
  getContent: ({ page }) => page.getByTestId('graph-list'),
});
