/** The API's period suffixes, the commonest first. Each starts on 1 January. */
export const SPANS = [
  'FY',
  'H1',
  'Q1',
  'Q3',
  'M01',
  'M02',
  'M04',
  'M05',
  'M07',
  'M08',
  'M10',
  'M11',
];

export function splitPeriod(period) {
  return { year: Number(period.slice(0, 4)), span: period.slice(4) };
}

export const getLastFullYear = () => `${new Date().getFullYear() - 1}FY`;

export function describeSpan(span, t) {
  return t(`statements:spans.${span}`);
}

export function describePeriod(period, t) {
  if (period === null) return t('statements:period.unknown');
  const { year, span } = splitPeriod(period);
  return t('statements:period.value', { year, span: describeSpan(span, t) });
}
