import {
  formatCount,
  formatDate,
  formatDateTime,
  formatExactMoney,
  formatMoney,
  formatPercent,
  formatRelativeDateTime,
  getTradeName,
  UNKNOWN_VALUE,
} from '..';

describe('formatMoney', () => {
  test.each([
    ['86000000.00', 'CNY', '¥86.0M', '8,600万元'],
    ['2380000', 'CNY', '¥2.38M', '238万元'],
    ['1250000000', 'CNY', '¥1.25B', '12.5亿元'],
    ['500000', 'CNY', '¥500,000', '50万元'],
    ['9999.5', 'CNY', '¥9,999.50', '9,999.50元'],
    ['99999999', 'CNY', '¥100.0M', '1亿元'],
    ['999999000', 'CNY', '¥1.0B', '10亿元'],
    ['0', 'CNY', '¥0', '0元'],
    ['-2500000', 'CNY', '-¥2.5M', '-250万元'],
    ['3500000', 'USD', 'US$3.5M', '350万美元'],
    ['3500000', 'JPY', 'JP¥3.5M', '350万日元'],
    ['3500000', 'DEM', '3.5M DEM', '350万 DEM'],
    ['3500000', null, '3.5M', '350万'],
  ])('formats %s %s as %s and %s', (amount, currency, english, chinese) => {
    expect(
      ['en', 'zh'].map(language => formatMoney(amount, currency, language)),
    ).toEqual([english, chinese]);
  });

  test.each([null, undefined, '', '-', 'N/A', 'NaN'])(
    'formats %p as unknown, not zero',
    amount => {
      expect(formatMoney(amount, 'CNY', 'en')).toBe(UNKNOWN_VALUE);
    },
  );
});

test('formatExactMoney keeps digits beyond double precision', () => {
  expect(formatExactMoney('12345678901234567.89', 'CNY', 'zh')).toBe(
    '12,345,678,901,234,567.89元',
  );
});

test.each([
  ['35.5000', '35.5%'],
  ['50.001', '50.001%'],
  ['0.00001', '<0.0001%'],
  [null, UNKNOWN_VALUE],
])('formatPercent formats %p as %s', (value, expected) => {
  expect(formatPercent(value)).toBe(expected);
});

test.each([
  [12345, '12,345'],
  [0, '0'],
  [undefined, UNKNOWN_VALUE],
])('formatCount formats %p as %s', (value, expected) => {
  expect(formatCount(value)).toBe(expected);
});

describe('dates', () => {
  const morning = new Date(2026, 0, 10, 9, 38);

  afterEach(() => jest.useRealTimers());

  test.each([
    ['2014-03-18', '2014-03-18'],
    [null, UNKNOWN_VALUE],
    ['not a date', UNKNOWN_VALUE],
  ])('formatDate formats %p as %s', (value, expected) => {
    expect(formatDate(value)).toBe(expected);
  });

  test.each([
    ['en', '10 Jan 2026, 09:38'],
    ['zh', '2026-01-10 09:38'],
  ])('formatDateTime in %s gives %s', (language, expected) => {
    expect(formatDateTime(morning.toISOString(), language)).toBe(expected);
  });

  test.each([
    [10, 'Today 09:38'],
    [11, 'Yesterday 09:38'],
    [12, '10 Jan 2026, 09:38'],
  ])('formatRelativeDateTime on day %i gives %s', (day, expected) => {
    jest.useFakeTimers({ now: new Date(2026, 0, day, 12) });
    expect(formatRelativeDateTime(morning.getTime(), 'en')).toBe(expected);
  });
});

test.each([
  ['杭州澜屿精密科技有限公司', '澜屿精密'],
  ['宁夏回族自治区青禾实业有限公司', '青禾实业'],
  ['四川省乐山市青禾食品有限责任公司', '青禾食品'],
  ['青禾（上海）贸易有限公司', '青禾贸易'],
  ['北京青禾市场管理有限公司', '青禾市场'],
  ['深圳市青禾股份有限公司北京分公司', '青禾'],
  ['Harbour Light Limited', 'HL'],
])('getTradeName of %s is %s', (name, expected) => {
  expect(getTradeName(name)).toBe(expected);
});
