import { BigNumber } from 'bignumber.js';

import { UNKNOWN_VALUE } from '../../utils';

const RATIO_FORMATS = {
  number: { exponent: 0, decimalCount: 2, suffix: '' },
  percent: { exponent: 2, decimalCount: 1, suffix: '%' },
  times: { exponent: 0, decimalCount: 2, suffix: '×' },
};

/** Formats the decimal string `value` as '2.00', '58.4%' or '2.60×'. */
export function formatRatio(value, format) {
  const { exponent, decimalCount, suffix } = RATIO_FORMATS[format];
  const scaled = new BigNumber(value).shiftedBy(exponent);
  return scaled.toFormat(decimalCount) + suffix;
}

/** Replaces each placeholder of `expression` with its operand's amount, or a dash. */
export function fillExpression({ expression, operands }, formatAmount) {
  return expression.replace(/\{(\w+)\}/g, (placeholder, key, offset) => {
    const { value } = operands.find(operand => operand.key === key);
    if (value === null) return UNKNOWN_VALUE;
    const followsOperator = /[^(]/.test(expression.slice(0, offset));
    const amount = formatAmount(value);
    return Number(value) < 0 && followsOperator ? `(${amount})` : amount;
  });
}
