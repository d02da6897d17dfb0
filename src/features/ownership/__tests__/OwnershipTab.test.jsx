import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  COMPANY_PARTY,
  createCompanyParty,
  createRecord,
  CREDIT_CODE,
} from '../../../testing/companyFixtures';
import { CompanyProfileScreen } from '../../companyProfile/screens/CompanyProfileScreen';
import {
  createHolders,
  FOUNDER,
  HOLDERS,
  PARENT,
  renderWithOwnership,
} from './fixtures';

const renderTab = (ownership, summaries) =>
  renderWithOwnership(CompanyProfileScreen, ownership, {
    params: { tab: 'ownership' },
    summaries,
  });
const getController = () => within(screen.getByTestId('controller'));
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

test('a controller is shown as inferred, with its chain', async () => {
  const steps = [
    { party: FOUNDER, shareRatio: '80' },
    { party: PARENT, shareRatio: '70' },
    { party: COMPANY_PARTY, shareRatio: null },
  ];
  await renderTab({
    holders: [[PARENT, '70']],
    controller: {
      state: 'determined',
      party: FOUNDER,
      votingRatio: '70',
      totalShareRatio: '56',
      chains: [{ steps, shareRatio: '56' }],
    },
  });
  expect(screen.getByText('Inferred')).toBeOnTheScreen();
  expect(screen.getByTestId('controller')).toHaveTextContent(
    /沈知远80%宁波砚川新材料有限公司70%this company= 56%/,
  );
});

test('an owner who is the controller shows its chains on request', async () => {
  const steps = [
    { party: FOUNDER, shareRatio: '60' },
    { party: COMPANY_PARTY, shareRatio: null },
  ];
  const holding = {
    party: FOUNDER,
    totalShareRatio: '60',
    chains: [{ steps, shareRatio: '60' }],
  };
  await renderTab({
    holders: HOLDERS,
    controller: { ...holding, state: 'determined' },
    beneficialOwners: [{ ...holding, basis: 'ownership' }],
  });
  pressButton('Show the chain');
  expect(screen.getByTestId('beneficial-owners')).toHaveTextContent(
    /沈知远60%this company/,
  );
});

test('an undetermined controller names the largest holder', async () => {
  await renderTab({
    holders: [[PARENT, '28.69']],
    controller: { party: PARENT, totalShareRatio: '28.69' },
  });
  expect(getController().getByText('Not determined')).toBeOnTheScreen();
  expect(
    getController().getByText('Largest holder · Holds 28.69%'),
  ).toBeOnTheScreen();
});

test('a suspected controller has every qualification that applies', async () => {
  await renderTab({
    holders: HOLDERS,
    controller: {
      state: 'suspected',
      party: { ...FOUNDER, isMatchedByName: true },
      isIncomplete: true,
    },
  });
  expect(screen.getByTestId('controller')).toHaveTextContent(
    /Suspected.*Incomplete chain.*Matched by name/,
  );
});

test('unchecked shareholders read "Not checked"', async () => {
  await renderTab({ coverage: [] });
  expect(getController().getByText('Not checked')).toBeOnTheScreen();
  expect(screen.getByTestId('equity-card')).toHaveTextContent(/Not checked/);
});

test('stakes over 100% are listed without a chart', async () => {
  await renderTab({
    holders: createHolders('80', '70'),
    warnings: ['over_100_percent'],
  });
  expect(screen.getByTestId('equity-card')).toHaveTextContent(
    /no chart is drawn.*80%.*70%/,
  );
  expect(screen.queryByTestId('equity-donut')).toBeNull();
});

test('a risky investee has a label in the preview', async () => {
  const investee = createCompanyParty('禾砺智造', 'X', { riskLevel: 'high' });
  await renderTab({ investees: [[investee, '20']] });
  expect(
    within(screen.getByTestId('graph-preview')).getByText('High risk'),
  ).toBeOnTheScreen();
});

test.each([
  ['Legal rep., 沈知远', 'Person', FOUNDER.person],
  [/^Shareholder, 沈知远/, 'Person', FOUNDER.person],
  [/^Find connection/, 'FindConnection', { creditCode: CREDIT_CODE }],
  [
    'Expand',
    'OwnershipGraph',
    { creditCode: CREDIT_CODE, initialView: 'graph' },
  ],
])('the button %s opens %s', async (name, routeName, params) => {
  const { onNavigate } = await renderTab({ holders: HOLDERS });
  pressButton(name);
  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

test("a shareholder's record links to the person", async () => {
  const record = createRecord('1', { payload: { counterparty: FOUNDER.name } });
  const { onNavigate } = await renderTab(
    { holders: HOLDERS },
    { shareholders: { records: [record] } },
  );
  pressButton('Shareholders, 1');
  fireEvent.press(screen.getByRole('link', { name: /^View person/ }));
  expect(onNavigate).toHaveBeenCalledWith('Person', FOUNDER.person);
});
