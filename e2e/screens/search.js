import { getText, pressButton, searchCompanies } from '../support/actions';
import { LONG_NAME_COMPANY, MOCKUP_COMPANY } from '../support/companies';
import { defineScreen } from './support/defineScreen';

const openSearch = ({ page, t }) => pressButton(page, t('search:placeholder'));
const locateResults = ({ page }) => page.getByTestId('search-results');
const enterQuery =
  query =>
  ({ page }) =>
    page.getByRole('searchbox').fill(query);

async function openFilters({ page, t }) {
  await pressButton(page, t('search:filters.title'));
}

defineScreen('search-start', {
  navigate: async context => {
    await openSearch(context);
    const searchBox = context.page.getByRole('searchbox');
    for (const query of [
      '澜屿',
      LONG_NAME_COMPANY.name,
      '沈知远',
      MOCKUP_COMPANY.creditCode,
    ]) {
      await searchBox.fill(query);
      await locateResults(context).waitFor();
      await searchBox.press('Enter');
    }
  },
  open: enterQuery(''),
  getContent: ({ page, t }) => getText(page, t('search:recent.title')),
  empty: {
    navigate: openSearch,
    getContent: ({ page, t }) => getText(page, t('search:methods.title')),
  },
});

defineScreen('search-results', {
  navigate: openSearch,
  open: enterQuery('澜屿'),
  getContent: locateResults,
  requestPath: /^\/companies$/,
  empty: {
    open: enterQuery('乌有乡'),
    getContent: ({ page, t }) => getText(page, t('search:empty.message')),
  },
});

defineScreen('search-results-large', {
  navigate: openSearch,
  open: enterQuery('北京衡岱'),
  getContent: locateResults,
});

defineScreen('search-results-person', {
  navigate: openSearch,
  open: enterQuery('沈知远'),
  getContent: locateResults,
});

defineScreen('search-filters', {
  navigate: async context => {
    const { page } = context;
    await searchCompanies(page, '澜屿');
    await openFilters(context);
  },
  open: ({ page, t }) =>
    page.getByRole('radio', { name: t('companyStatus.active') }).click(),
  getContent: ({ page, t }) => getText(page, t('search:filters.done')),
});

defineScreen('search-filter-industry', {
  navigate: openSearch,
  open: ({ page, t }) => pressButton(page, t('search:filters.industry.title')),
  getContent: ({ page, t }) =>
    page.getByRole('radiogroup', { name: t('search:filters.industry.title') }),
  requestPath: /filters$/,
});
