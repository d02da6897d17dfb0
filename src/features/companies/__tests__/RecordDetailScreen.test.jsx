import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen } from '../../../testing';
import {
  COMPANY_NAME,
  createCompanyRoutes,
  createDescription,
  createRecord,
  CREDIT_CODE,
  LINKED_CREDIT_CODE,
  PROFILE_ROUTE,
} from '../../../testing/companyFixtures';
import { RecordDetailScreen } from '../screens/RecordDetailScreen';

const PARAMS = {
  creditCode: CREDIT_CODE,
  dimension: 'litigation',
  itemId: '1',
};
const RECORD_ROUTE = `${PROFILE_ROUTE}/dimensions/litigation/1`;

function renderWithRecord(
  overrides,
  description = createDescription('litigation', 'Litigation'),
) {
  return renderScreen(RecordDetailScreen, {
    params: {
      ...PARAMS,
      companyName: COMPANY_NAME,
      description,
      record: createRecord('1', overrides),
    },
  });
}

it('loads a record with its source and date from its identifiers', async () => {
  await renderScreen(RecordDetailScreen, {
    params: PARAMS,
    routes: { ...createCompanyRoutes(), [RECORD_ROUTE]: createRecord('1') },
  });
  expect(await screen.findByText('¥2,380,000')).toBeOnTheScreen();
  expect(screen.getByText('Court feed')).toBeOnTheScreen();
  expect(screen.getByText('2026-12-30')).toBeOnTheScreen();
  expect(await screen.findByText(COMPANY_NAME)).toBeOnTheScreen();
});

it('shows a record from the params without requesting it', async () => {
  const { server } = await renderWithRecord();
  expect(screen.getByText('Case 1')).toBeOnTheScreen();
  expect(server.getRequests(RECORD_ROUTE)).toHaveLength(0);
});

describe('a record from the offline cache', () => {
  const BANNER_PATTERN = /^Offline – data as of /;

  async function reconnect(routes) {
    const { setOnline } = await renderScreen(RecordDetailScreen, {
      isOnline: false,
      routes,
      params: {
        ...PARAMS,
        companyName: COMPANY_NAME,
        description: createDescription('litigation', 'Litigation'),
        record: createRecord('1'),
        cachedAt: Date.parse('2026-12-30T08:00:00Z'),
      },
    });
    await screen.findByText(BANNER_PATTERN);
    await setOnline(true);
  }

  it('is replaced by the current record on reconnection', async () => {
    await reconnect({ [RECORD_ROUTE]: createRecord('1', { title: 'Appeal' }) });
    expect(await screen.findByText('Appeal')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_PATTERN)).toBeNull();
  });

  it('is reported as not found once the source has withdrawn it', async () => {
    await reconnect({});
    expect(await screen.findByText('Record not found')).toBeOnTheScreen();
  });
});

it('reports a missing record as not found', async () => {
  await renderScreen(RecordDetailScreen, {
    params: PARAMS,
    routes: createCompanyRoutes(),
  });
  expect(await screen.findByText('Record not found')).toBeOnTheScreen();
});

it('opens a party that is in the registry', async () => {
  const { onNavigate } = await renderWithRecord({
    links: { counterparty: LINKED_CREDIT_CODE },
  });
  fireEvent.press(screen.getByRole('link', { name: '宁波砚川新材料有限公司' }));
  expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
    creditCode: LINKED_CREDIT_CODE,
  });
});

describe('web links', () => {
  const renderWithUrl = url =>
    renderWithRecord(
      { payload: { url } },
      createDescription('litigation', 'Litigation', {
        fields: [{ key: 'url', type: 'text', label: { en: 'Link' } }],
      }),
    );

  it.each(['https://example.com/case?id=1', 'http://example.com/case'])(
    'opens %s',
    async url => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
      await renderWithUrl(url);
      fireEvent.press(screen.getByRole('link', { name: url }));
      expect(openUrl).toHaveBeenLastCalledWith(url);
    },
  );

  it.each([
    'javascript:void(0)',
    'tel:10000',
    'file:///case.pdf',
    'app://open?url=https://example.com',
  ])('shows %s as plain text', async url => {
    await renderWithUrl(url);
    expect(screen.getByText(url)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

it('does not link the company to itself', async () => {
  await renderWithRecord({ links: { counterparty: CREDIT_CODE } });
  expect(screen.queryByRole('link')).toBeNull();
});

it.each([
  ['resolved', 'Resolved', 'No longer published'],
  ['unpublished', 'No longer published', 'Resolved'],
])(
  'labels the removal reason %s as "%s"',
  async (removalReason, expectedLabel, otherLabel) => {
    await renderWithRecord({
      removedAt: '2026-11-02T04:00:00Z',
      removalReason,
    });
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText(otherLabel)).toBeNull();
  },
);

it.each([
  ['report_year', 'integer', 2025, '2025'],
  ['employee_count', 'integer', 2025, '2,025'],
  ['insured_count', 'integer', 0, '0'],
  ['share_ratio', 'percent', '35.50', '35.5%'],
  ['capital', 'money', { amount: '5000', currency: 'USD' }, 'US$5,000'],
  ['paid_in_capital', 'money', undefined, '—'],
])('formats %s by its type, %s', async (key, type, value, expectedText) => {
  const fields = [{ key, type, label: { en: 'Field' } }];
  await renderWithRecord(
    { payload: { [key]: value } },
    createDescription('litigation', 'Litigation', { fields }),
  );
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the person whom the record names', async () => {
  const person = { creditCode: CREDIT_CODE, name: '沈知远' };
  const description = createDescription('officers', 'Officers', {
    titleField: 'officer',
    fields: [
      { key: 'officer', type: 'party', label: { en: 'Name', zh: '姓名' } },
    ],
  });
  const record = createRecord('1', { payload: { officer: person.name } });
  const { onNavigate } = await renderScreen(RecordDetailScreen, {
    params: {
      ...PARAMS,
      companyName: COMPANY_NAME,
      description,
      record,
      person,
    },
  });
  fireEvent.press(screen.getByRole('link', { name: person.name }));
  expect(onNavigate).toHaveBeenCalledWith('Person', person);
});
