import { getAmountLayout } from '../utils/amountLayout';

test.each([
  ['2,000,000', 390, 1, 'regular'],
  ['203,703,701,866.50', 390, 1, 'compact'],
  ['203,703,701,866.50', 320, 1, 'stacked'],
  ['2,000,000.50', 390, 2, 'stacked'],
])(
  '%s at width %i and font scale %i is %s',
  (text, width, fontScale, expectedLayout) => {
    expect(getAmountLayout(['', text], { width, fontScale })).toBe(
      expectedLayout,
    );
  },
);
