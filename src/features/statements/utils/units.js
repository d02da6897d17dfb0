export const UNITS = [1, 1e3, 1e4, 1e6, 1e8];
export const CURRENCIES = [
  'CNY',
  'HKD',
  'USD',
  'EUR',
  'GBP',
  'JPY',
  'SGD',
  'TWD',
  'MOP',
];

export function describeCurrency(currency, t) {
  return t(`statements:currencies.${currency}`, { defaultValue: currency });
}

/** Names a unit as statements print it, such as '万元' or '10,000 CNY (万)'. */
export function describeUnit(unit, currency, t) {
  return t([`statements:units.${unit}`, 'statements:units.other'], {
    unit,
    currency:
      currency === 'CNY' ? t('statements:yuan') : describeCurrency(currency, t),
  });
}
