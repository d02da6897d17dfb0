import { getLevelBasis } from '../utils/riskBands';

test.each([
  [29, 'low', 'matched'],
  [30, 'medium', 'matched'],
  [60, 'high', 'matched'],
  [59, 'high', 'raised'],
  [0, 'medium', 'raised'],
  [30, 'low', 'lowered'],
  [0, 'incomplete', 'incomplete'],
])('score %i with level %s has the basis %s', (score, level, expectedBasis) => {
  expect(getLevelBasis({ score, level })).toBe(expectedBasis);
});
