import { BigNumber } from 'bignumber.js';

const MULTIPLIERS = {
  千: 1e3,
  万: 1e4,
  萬: 1e4,
  百万: 1e6,
  千万: 1e7,
  亿: 1e8,
  億: 1e8,
};
const MAX_DECIMAL_PLACES = 2;
const MAX_MAGNITUDE = new BigNumber('1e16');

const AMOUNT_PATTERN = new RegExp(
  `^([\\d,. ]*\\d)\\.? ?(${Object.keys(MULTIPLIERS).join('|')})?(元)?$`,
);
// One separator, used in groups of three. "1,5" and "1.234,56" do not match.
const DIGITS_PATTERN = /^(\d*|[1-9]\d{0,2}([, ])\d{3}(\2\d{3})*)(\.\d+)?$/;

function normalizeText(text) {
  return text
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replaceAll('。', '.')
    .trim();
}

/**
 * Parses `text`, typed in a table whose figures are multiples of `unit`. A
 * suffix such as 万 or 元 replaces `unit`. Returns `{amount}`, a decimal string
 * in whole currency units or null for blank text, or `{error}`.
 */
export function parseAmount(text, unit) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { amount: null };

  const negativeMatch = /^(?:-(.*)|\((.*)\))$/.exec(normalizedText);
  const unsignedText = negativeMatch
    ? (negativeMatch[1] ?? negativeMatch[2]).trim()
    : normalizedText.replace(/^\+/, '');
  const match = AMOUNT_PATTERN.exec(unsignedText);
  if (!match) return { error: 'invalid' };

  const [, digits, suffix, currencyWord] = match;
  if (!DIGITS_PATTERN.test(digits)) return { error: 'ambiguous' };

  const magnitude = new BigNumber(digits.replace(/[, ]/g, '')).times(
    MULTIPLIERS[suffix] ?? (currencyWord ? 1 : unit),
  );
  if (magnitude.isGreaterThanOrEqualTo(MAX_MAGNITUDE))
    return { error: 'tooLarge' };
  if (magnitude.decimalPlaces() > MAX_DECIMAL_PLACES)
    return { error: 'tooPrecise' };
  return {
    amount: (negativeMatch ? magnitude.negated() : magnitude).toFixed(),
  };
}

/** The inverse of `parseAmount`, without rounding. */
export function formatAmountText(amount, unit) {
  if (amount === null) return '';
  const figure = new BigNumber(amount).dividedBy(unit);
  const decimalPlaces = figure.decimalPlaces();
  return figure.toFormat(decimalPlaces === 1 ? 2 : decimalPlaces);
}

/** Rewrites `text` in plain digits of `targetUnit`. Invalid text is unchanged. */
export function convertAmountText(text, unit, targetUnit = unit) {
  const { amount, error } = parseAmount(text, unit);
  return error ? text : formatAmountText(amount, targetUnit);
}
