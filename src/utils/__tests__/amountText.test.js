import { formatAmountText, parseAmount } from '../amountText';

test.each([
  ['1,250.50', 1, '1250.5'],
  ['1 250 000', 1, '1250000'],
  ['１，２５０．５', 1, '1250.5'],
  ['12。5', 1, '12.5'],
  ['−300', 1, '-300'],
  ['（300）', 1, '-300'],
  ['.5', 1, '0.5'],
  ['0', 1, '0'],
  ['86万', 1, '860000'],
  ['-1.2亿元', 1, '-120000000'],
  ['3千万', 1, '30000000'],
  ['86', 1e4, '860000'],
  ['86万', 1e4, '860000'],
  ['86元', 1e4, '86'],
  ['9,007,199,254,740,993.01', 1, '9007199254740993.01'],
  ['  ', 1, null],
])('%s in unit %d is %s', (text, unit, amount) => {
  expect(parseAmount(text, unit)).toEqual({ amount });
});

test.each([
  ['1,5', 'ambiguous'],
  ['0,500', 'ambiguous'],
  ['1.234,56', 'ambiguous'],
  ['1.234.567', 'ambiguous'],
  ['12 34', 'ambiguous'],
  ['(-300)', 'invalid'],
  ['(300', 'invalid'],
  ['1万5', 'invalid'],
  ['1e5', 'invalid'],
  ['-', 'invalid'],
  ['1.234', 'tooPrecise'],
  ['100000000亿', 'tooLarge'],
])('%s is rejected as %s', (text, error) => {
  expect(parseAmount(text, 1)).toEqual({ error });
});

test('formatting in a large unit loses no digit', () => {
  const text = formatAmountText('-123456789.01', 1e8);
  expect(parseAmount(text, 1e8)).toEqual({ amount: '-123456789.01' });
});
