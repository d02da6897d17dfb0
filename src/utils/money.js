import { parseDecimal, UNKNOWN_VALUE } from './numbers';

const CURRENCIES = {
  CNY: { en: '¥', zh: '元' },
  USD: { en: 'US$', zh: '美元' },
  HKD: { en: 'HK$', zh: '港元' },
  EUR: { en: '€', zh: '欧元' },
  GBP: { en: '£', zh: '英镑' },
  JPY: { en: 'JP¥', zh: '日元' },
  KRW: { en: '₩', zh: '韩元' },
  SGD: { en: 'S$', zh: '新加坡元' },
  AUD: { en: 'A$', zh: '澳元' },
  CAD: { en: 'CA$', zh: '加元' },
  CHF: { en: 'CHF ', zh: '瑞士法郎' },
  TWD: { en: 'NT$', zh: '新台币' },
  MOP: { en: 'MOP$', zh: '澳门元' },
};

const SCALES = {
  en: [
    { exponent: 6, suffix: 'M', minimumDecimals: 1 },
    { exponent: 9, suffix: 'B', minimumDecimals: 1 },
    { exponent: 12, suffix: 'T', minimumDecimals: 1 },
  ],
  zh: [
    { exponent: 4, suffix: '万', minimumDecimals: 0 },
    { exponent: 8, suffix: '亿', minimumDecimals: 0 },
  ],
};

function formatDigits(magnitude, minimumDecimals) {
  return magnitude.toFormat(
    Math.max(minimumDecimals, magnitude.decimalPlaces()),
  );
}

function formatExactDigits(magnitude) {
  return formatDigits(magnitude, magnitude.isInteger() ? 0 : 2);
}

function formatCompactDigits(magnitude, language) {
  let digits = formatExactDigits(magnitude);
  // Comparing the rounded value promotes 999.999M to 1.0B.
  let rounded = magnitude;
  for (const { exponent, suffix, minimumDecimals } of SCALES[language]) {
    if (rounded.shiftedBy(-exponent).isLessThan(1)) break;
    const scaled = magnitude.shiftedBy(-exponent).decimalPlaces(2);
    digits = formatDigits(scaled, minimumDecimals) + suffix;
    rounded = scaled.shiftedBy(exponent);
  }
  return digits;
}

function formatAmount(amount, currency, language, formatMagnitude) {
  const value = parseDecimal(amount);
  if (value === null) {
    return UNKNOWN_VALUE;
  }
  const sign = value.isLessThan(0) ? '-' : '';
  const digits = formatMagnitude(value.abs(), language);
  const unit = CURRENCIES[currency]?.[language];
  if (!unit) {
    return [sign + digits, currency].filter(Boolean).join(' ');
  }
  return language === 'zh' ? sign + digits + unit : sign + unit + digits;
}

/**
 * Formats a decimal string compactly: '8,600万元' or '¥86.0M'. An unknown
 * `amount` gives a dash; a null `currency` gives no unit.
 */
export function formatMoney(amount, currency, language) {
  return formatAmount(amount, currency, language, formatCompactDigits);
}

/** Formats a decimal string without rounding: '2,380,000元' or '¥2,380,000'. */
export function formatExactMoney(amount, currency, language) {
  return formatAmount(amount, currency, language, formatExactDigits);
}
