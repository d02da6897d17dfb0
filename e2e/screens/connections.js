import {
  getText,
  openCompany,
  openTab,
  pressButton,
  pressCompany,
} from '../support/actions';
import {
  LONG_NAME_COMPANY,
  MOCKUP_COMPANY,
  REVOKED_COMPANY,
  UNCHECKED_COMPANY,
} from '../support/companies';
import { defineScreen } from './support/defineScreen';

/** Defines the page of the legal representative of `company`. */
function definePerson(screenName, company, fields) {
  defineScreen(screenName, {
    navigate: ({ page }) => openCompany(page, company),
    open: ({ page, t }) =>
      page
        .getByRole('button', { name: `${t('company.legalRep')}, ` })
        .first()
        .click(),
    getContent: ({ page, t }) => getText(page, t('connections:person.roles')),
    ...fields,
  });
}

definePerson('person', MOCKUP_COMPANY, { requestPath: /\/person$/ });
definePerson('person-long-name', LONG_NAME_COMPANY);

async function openOwnershipTab({ page, t }) {
  await openCompany(page, MOCKUP_COMPANY);
  await openTab(page, t('companies:tabs.ownership'));
}

const openPicker = ({ page, t }) =>
  pressButton(page, new RegExp(`^${t('ownership:findConnection.title')}, `));

/** Returns the steps that search for a connection from the mock-up company to `company`. */
const chooseCompany = company => ({
  navigate: async context => {
    await openOwnershipTab(context);
    await openPicker(context);
    await context.page
      .getByPlaceholder(context.t('connections:connection.placeholder'))
      .fill(company.creditCode);
  },
  open: ({ page }) => pressCompany(page, company),
});

defineScreen('find-connection-start', {
  navigate: openOwnershipTab,
  open: openPicker,
  getContent: ({ page, t }) =>
    getText(page, t('connections:connection.guide.title')),
});

defineScreen('find-connection', {
  ...chooseCompany(REVOKED_COMPANY),
  getContent: ({ page }) => page.getByTestId('connection-path'),
  requestPath: /\/connections\//,
  empty: {
    ...chooseCompany(UNCHECKED_COMPANY),
    getContent: ({ page, t }) =>
      getText(page, t('connections:connection.empty.message')),
  },
});
