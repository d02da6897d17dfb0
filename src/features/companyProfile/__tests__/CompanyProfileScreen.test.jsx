import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { RefreshControl } from 'react-native';

import { renderScreen } from '../../../testing';
import {
  COMPANY_NAME,
  createCompanyRoutes,
  createDescription,
  createProfile,
  createRecord,
  createRisk,
  createScoreComponent,
  CREDIT_CODE,
  CURRENT_COVERAGE,
  DESCRIPTIONS,
  LINKED_CREDIT_CODE,
  PROFILE_ROUTE,
} from '../../../testing/companyFixtures';
import { CompanyProfileScreen } from '../screens/CompanyProfileScreen';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const RISK_TAB = { tab: 'risk' };
const LITIGATION = {
  count: 14,
  records: ['1', '2', '3'].map(itemId => createRecord(itemId)),
};
const DISHONEST_DEBTORS = { records: [createRecord('9')] };
const TROUBLED = {
  summaries: { litigation: LITIGATION, dishonest_debtors: DISHONEST_DEBTORS },
};

async function renderProfile(overrides, params, descriptions) {
  const result = await renderScreen(CompanyProfileScreen, {
    params: { creditCode: CREDIT_CODE, ...params },
    routes: createCompanyRoutes(createProfile(overrides), descriptions),
  });
  await screen.findByText(COMPANY_NAME);
  return result;
}

const getDimension = key => within(screen.getByTestId(`dimension-${key}`));
const withPenalties = summary => ({
  summaries: { administrative_penalties: summary },
});

describe('header', () => {
  it('shows the badge counts and six tabs', async () => {
    await renderProfile(TROUBLED);
    expect(screen.getByLabelText('Litigation, 14')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dishonest, 1')).toBeOnTheScreen();
    expect(screen.getAllByRole('tab')).toHaveLength(6);
  });

  it('labels the badge of an uncovered dimension as not checked', async () => {
    await renderProfile(withPenalties({ coverage: [] }));
    expect(
      screen.getByTestId('badge-administrative_penalties'),
    ).toHaveTextContent(/Not checked/);
  });

  it("expands a badge's dimension on its tab", async () => {
    await renderProfile(TROUBLED);
    fireEvent.press(screen.getByLabelText('Litigation, 14'));
    expect(screen.getByRole('tab', { name: 'Risk' })).toBeSelected();
    expect(screen.getByLabelText('Litigation cases, 14')).toBeExpanded();
  });

  it('counts environmental penalties in the penalties badge', async () => {
    const components = [
      createScoreComponent('administrative_penalties', { recordCount: 1 }),
    ];
    await renderProfile({
      risk: createRisk({ components }),
      summaries: {
        environmental_penalties: { records: [createRecord('5')] },
        dishonest_debtors: DISHONEST_DEBTORS,
      },
    });
    fireEvent.press(screen.getByLabelText('Penalties, 1'));
    expect(screen.getByLabelText('Environmental penalties, 1')).toBeExpanded();
  });

  it("shows the source's wording of a status with a warning", async () => {
    await renderProfile({ statusText: '停业', hasStatusWarning: true });
    expect(screen.getByText('停业')).toBeOnTheScreen();
  });

  it('copies the credit code', async () => {
    await renderProfile();
    fireEvent.press(screen.getByLabelText(`Copy credit code ${CREDIT_CODE}`));
    expect(await screen.findByText('Credit code copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(CREDIT_CODE);
  });

  it('shows the red flag that raised the level', async () => {
    const redFlags = [
      {
        dimension: 'dishonest_debtors',
        level: 'high',
        text: { en: '1 current listing' },
      },
    ];
    await renderProfile({ risk: createRisk({ level: 'high', redFlags }) });
    expect(screen.getByText('High risk')).toBeOnTheScreen();
    expect(screen.getByText('1 current listing')).toBeOnTheScreen();
  });

  it('lists every red flag when the level is pressed', async () => {
    const redFlags = [
      { dimension: 'dishonest_debtors', level: 'high', text: { en: 'Listed' } },
      {
        dimension: 'abnormal_operations',
        level: 'medium',
        text: { en: 'Unreachable' },
      },
    ];
    await renderProfile({ risk: createRisk({ level: 'high', redFlags }) });
    fireEvent.press(screen.getByText('High risk'));
    expect(screen.getByText('Unreachable')).toBeOnTheScreen();
  });

  it("shows the head office's level beside a branch's own", async () => {
    const headOffice = {
      name: '砚川新材料',
      creditCode: LINKED_CREDIT_CODE,
      riskLevel: 'high',
    };
    await renderProfile({ isBranch: true, headOffice });
    expect(screen.getByText('Head office: High risk')).toBeOnTheScreen();
  });

  it("does not call a branch's manager its legal representative", async () => {
    await renderProfile({ isBranch: true });
    expect(screen.getByText('In charge')).toBeOnTheScreen();
    expect(screen.queryByText('Legal rep.')).toBeNull();
  });

  it('names the unchecked and stale inputs of an incomplete level', async () => {
    const components = [
      createScoreComponent('administrative_penalties', {
        coverageState: 'unchecked',
      }),
      createScoreComponent('litigation', { coverageState: 'stale' }),
    ];
    await renderProfile({
      risk: createRisk({ level: 'incomplete', components }),
    });
    fireEvent.press(screen.getByText('Incomplete data'));
    expect(
      screen.getByText(
        'Not checked: Administrative penalties Out of date: Litigation cases',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the compact header after scrolling', async () => {
    await renderProfile();
    fireEvent.scroll(screen.getByTestId('profile-scroll'), {
      nativeEvent: { contentOffset: { y: 200 } },
    });
    expect(screen.getByText(`Active · ${CREDIT_CODE}`)).toBeOnTheScreen();
  });
});

describe('dimensions', () => {
  it('shows 0 and "No records found" for zero penalties', async () => {
    await renderProfile();
    fireEvent.press(screen.getByRole('tab', { name: 'Risk' }));
    const penalties = getDimension('administrative_penalties');
    expect(penalties.getByText('0')).toBeOnTheScreen();
    expect(penalties.getByText('No records found')).toBeOnTheScreen();
    expect(penalties.queryByText('Not checked')).toBeNull();
  });

  it.each([
    ['Not checked', []],
    ['Out of date', [{ ...CURRENT_COVERAGE[0], isStale: true }]],
  ])('adds "%s" to a collapsed zero', async (text, coverage) => {
    await renderProfile(withPenalties({ coverage }), RISK_TAB);
    const penalties = getDimension('administrative_penalties');
    expect(penalties.getByRole('button')).toBeCollapsed();
    expect(penalties.getByText(text)).toBeOnTheScreen();
  });

  it('lists dimensions with records first, most severe first', async () => {
    await renderProfile(TROUBLED, RISK_TAB);
    const testIds = screen
      .getAllByTestId(/^dimension-/)
      .map(row => row.props.testID);
    expect(testIds.slice(0, 3)).toEqual([
      'dimension-dishonest_debtors',
      'dimension-litigation',
      'dimension-administrative_penalties',
    ]);
  });

  it('hides the records of a collapsed dimension', async () => {
    await renderProfile(TROUBLED, RISK_TAB);
    expect(screen.getByText('Case 9')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Dishonest-debtor listings, 1'));
    expect(screen.queryByText('Case 9')).toBeNull();
  });

  it('opens at the dimension in the route params', async () => {
    await renderProfile(TROUBLED, { dimension: 'litigation' });
    expect(getDimension('litigation').getByText('Case 1')).toBeOnTheScreen();
  });

  it('renders a dimension known only from the catalogue', async () => {
    const summaries = { vessels: { records: [createRecord('7')] } };
    await renderProfile({ summaries }, RISK_TAB, [
      ...DESCRIPTIONS,
      createDescription('vessels', 'Vessels'),
    ]);
    expect(getDimension('vessels').getByText('¥2,380,000')).toBeOnTheScreen();
  });

  it('shows new records after a pull to refresh', async () => {
    const { server } = await renderProfile();
    server.routes[PROFILE_ROUTE] = createProfile(TROUBLED);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByLabelText('Litigation, 14')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens the full list from "View all"', async () => {
    const { onNavigate } = await renderProfile(TROUBLED, {
      dimension: 'litigation',
    });
    fireEvent.press(screen.getByText('View all 14'));
    expect(onNavigate).toHaveBeenCalledWith('DimensionRecords', {
      creditCode: CREDIT_CODE,
      dimension: 'litigation',
    });
  });

  it('passes the pressed record to its detail', async () => {
    const { onNavigate } = await renderProfile(TROUBLED, RISK_TAB);
    fireEvent.press(screen.getByText('Case 9'));
    expect(onNavigate).toHaveBeenCalledWith(
      'RecordDetail',
      expect.objectContaining({
        dimension: 'dishonest_debtors',
        record: createRecord('9'),
      }),
    );
  });

  it('opens a shareholder that is in the registry', async () => {
    const records = [
      createRecord('4', { links: { counterparty: LINKED_CREDIT_CODE } }),
    ];
    const { onNavigate } = await renderProfile(
      { summaries: { shareholders: { records } } },
      { tab: 'ownership' },
    );
    fireEvent.press(screen.getByText('Shareholders'));
    fireEvent.press(screen.getByText('View company'));
    expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
      creditCode: LINKED_CREDIT_CODE,
    });
  });

  it("opens a branch's head office, shown with its level", async () => {
    const headOffice = {
      name: '砚川新材料',
      creditCode: LINKED_CREDIT_CODE,
      riskLevel: 'high',
    };
    const { onNavigate } = await renderProfile({ isBranch: true, headOffice });
    fireEvent.press(screen.getByLabelText('砚川新材料, High risk'));
    expect(onNavigate).toHaveBeenCalledWith('CompanyProfile', {
      creditCode: LINKED_CREDIT_CODE,
    });
  });

  it('opens the Report Builder', async () => {
    const { onNavigate } = await renderProfile();
    fireEvent.press(screen.getByRole('button', { name: 'Generate Report' }));
    expect(onNavigate).toHaveBeenCalledWith('ReportBuilder', {
      creditCode: CREDIT_CODE,
    });
  });
});
