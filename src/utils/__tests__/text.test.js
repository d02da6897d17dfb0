import { attachMinusSigns } from '../text';

test.each([
  ['Net profit is -¥5.', 'Net profit is -\u2060¥5.'],
  ['-US$5', '-\u2060US$5'],
  ['a pre-loan report of 2026-01-05', 'a pre-loan report of 2026-01-05'],
])('attachMinusSigns converts "%s"', (text, expectedText) => {
  expect(attachMinusSigns(text)).toBe(expectedText);
});
