import { BigNumber } from 'bignumber.js';

export const UNKNOWN_VALUE = '—';

const DECIMAL_PATTERN = /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i;

/** Returns `value` as a BigNumber, or null when it is not a decimal. */
export function parseDecimal(value) {
  const text = String(value);
  return DECIMAL_PATTERN.test(text) ? new BigNumber(text) : null;
}

export function formatCount(value) {
  return parseDecimal(value)?.toFormat() ?? UNKNOWN_VALUE;
}

/**
 * Formats `value` in percentage points: '35.50' gives '35.5%'. Four decimals
 * keep a stake such as 50.001% distinct from the control threshold.
 */
export function formatPercent(value, maximumDecimals = 4) {
  const percent = parseDecimal(value);
  if (percent === null) {
    return UNKNOWN_VALUE;
  }
  const rounded = percent.decimalPlaces(maximumDecimals);
  if (rounded.isZero() && percent.isGreaterThan(0)) {
    return `<${new BigNumber(1).shiftedBy(-maximumDecimals).toFormat()}%`;
  }
  return `${rounded.toFormat()}%`;
}
