import {
  createNeighborhood,
  createOwnership,
} from '../../../testing/companyFixtures';
import { buildEquityChart } from '../equity';
import { createHolders } from './fixtures';

const buildChart = (ratios, overrides) =>
  buildEquityChart(
    createOwnership({ holders: createHolders(...ratios), ...overrides }),
  );

test('small holders form one slice with their exact total', () => {
  const { slices } = buildChart(['40', '30', '20', '9.7', '0.1', '0.2']);
  expect(slices.slice(4)).toMatchObject([
    { kind: 'others', count: 2, shareRatio: '0.3' },
  ]);
});

test('the remainder below 100% is undisclosed', () => {
  expect(buildChart(['60', '15']).slices[2]).toMatchObject({
    kind: 'undisclosed',
    shareRatio: '25',
  });
});

test('a rounding difference makes no slice', () => {
  expect(buildChart(['33.33', '33.33', '33.33']).slices).toHaveLength(3);
});

test('the remainder of a truncated list counts the omitted holders', () => {
  const neighborhood = createNeighborhood({
    holders: createHolders('60'),
    holderCount: 300,
  });
  expect(buildChart([], { neighborhood }).slices[1]).toMatchObject({
    kind: 'unlisted',
    count: 299,
  });
});

test('a chart without a known stake is not drawable', () => {
  expect(buildChart([null, null]).isDrawable).toBe(false);
});

test.each([
  [['60', '40'], true],
  [['50', '50'], false],
  [['40', null], false],
  [['20', '10'], false],
])('stakes %j mark a largest holder: %s', (ratios, expected) => {
  expect(buildChart(ratios).slices[0].isLargest).toBe(expected);
});
