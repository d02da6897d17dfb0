import cases from '../../../../server/tests/statements/analysis/ratio_cases.json';
import { fillExpression, formatRatio } from '../formatting';
import { checkBalance, computeRatio } from '../ratios';

test.each(cases.ratios)('ratio: $name', ({ ratio, expected, ...statement }) => {
  expect(computeRatio(ratio, statement)).toEqual(expected);
});

test.each(cases.balanceChecks)(
  'balance check: $name',
  ({ items, expected }) => {
    expect(checkBalance(items)).toEqual(expected);
  },
);

test.each([
  ['2', 'number', '2.00'],
  ['1.005', 'number', '1.01'],
  ['0.58399702', 'percent', '58.4%'],
  ['-0.2', 'percent', '-20.0%'],
  ['1234.5', 'times', '1,234.50×'],
])('formats %s as the %s %s', (value, format, expected) => {
  expect(formatRatio(value, format)).toBe(expected);
});

test.each([
  [['5', '2'], '(5 − 2) ÷ 5'],
  [['-5', '-2'], '(-5 − (-2)) ÷ (-5)'],
  [['5', null], '(5 − —) ÷ 5'],
])('fills the operands %j into an expression', ([revenue, cost], expected) => {
  const ratio = {
    expression: '({revenue} − {cost}) ÷ {revenue}',
    operands: [
      { key: 'revenue', value: revenue },
      { key: 'cost', value: cost },
    ],
  };
  expect(fillExpression(ratio, String)).toBe(expected);
});
