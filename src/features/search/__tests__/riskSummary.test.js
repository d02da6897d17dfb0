import { summarizeRisk } from '../riskSummary';

const SCORE_INPUTS = [
  'dishonest_debtors',
  'enforcements',
  'abnormal_operations',
  'administrative_penalties',
  'serious_violations',
  'litigation',
];

function summarizeCompany(fields, descriptions) {
  return summarizeRisk(
    {
      riskCounts: { litigation: 0 },
      riskLevel: 'low',
      uncheckedDimensions: [],
      ...fields,
    },
    descriptions,
  );
}

test('a checked company without records is green', () => {
  expect(summarizeCompany()).toEqual({
    tone: 'low',
    counts: [],
    noteKey: 'risk.clean',
  });
});

test('a branch without records is grey and points to its head office', () => {
  expect(summarizeCompany({ isBranch: true })).toMatchObject({
    tone: 'neutral',
    noteKey: 'common:company.branchNote',
  });
});

test('a company that no source covers is grey and not checked', () => {
  expect(
    summarizeCompany({
      riskLevel: 'incomplete',
      uncheckedDimensions: SCORE_INPUTS,
    }),
  ).toMatchObject({ tone: 'neutral', noteKey: 'common:notChecked' });
});

test('one unchecked dimension prevents green', () => {
  expect(
    summarizeCompany({
      riskLevel: 'incomplete',
      uncheckedDimensions: ['litigation'],
    }),
  ).toMatchObject({ tone: 'neutral', noteKey: 'risk.partlyChecked' });
});

test('a high level without records, as after revocation, is not green', () => {
  expect(summarizeCompany({ riskLevel: 'high' }).tone).toBe('neutral');
});

test('records outside the score inputs are totalled', () => {
  expect(
    summarizeCompany({ riskCounts: { tax_arrears: 2, equity_freezes: 1 } }),
  ).toMatchObject({ tone: 'medium', counts: [{ key: 'other', count: 3 }] });
});

test('counts keep the note about unchecked dimensions', () => {
  expect(
    summarizeCompany({
      riskCounts: { dishonest_debtors: 29 },
      riskLevel: 'high',
      uncheckedDimensions: ['litigation'],
    }),
  ).toMatchObject({
    tone: 'high',
    counts: [{ count: 29 }],
    noteKey: 'risk.partlyChecked',
  });
});

test.each([
  ['abnormal_operations', 'high'],
  ['abnormal_operations', 'medium'],
  ['terminated_enforcements', 'high'],
])('a count of %s takes the catalogue severity %s', (key, severity) => {
  const { counts } = summarizeCompany({ riskCounts: { [key]: 1 } }, [
    { key, tab: 'risk', severity },
  ]);
  expect(counts).toMatchObject([{ tone: severity }]);
});

test('environmental penalties count as penalties', () => {
  const riskCounts = {
    administrative_penalties: 1,
    environmental_penalties: 2,
  };
  expect(summarizeCompany({ riskCounts }).counts).toMatchObject([
    { key: 'administrative_penalties', count: 3 },
  ]);
});
