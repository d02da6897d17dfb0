import { isCoreRatio } from './ratios';

const AMOUNT_METRICS = [
  'revenue',
  'netProfit',
  'operatingCashFlow',
  'totalAssets',
];

/** Lists the amounts and core ratios that have a value in some period. `ratio` is unset for an amount. */
export function listTrendSeries({ trend: { points }, ratios }) {
  return [
    ...AMOUNT_METRICS.map(key => ({
      key,
      values: points.map(point => point[key]),
    })),
    ...ratios.filter(isCoreRatio).map(ratio => ({
      key: ratio.key,
      ratio,
      values: points.map(point => point.ratios[ratio.key] ?? null),
    })),
  ].filter(({ values }) => values.some(value => value !== null));
}

/**
 * Scales `values` to floating bars in the range 0 to `height`. gifted-charts
 * misplaces reference lines when a value is negative, so it receives none: a
 * bar starts at `offset`, and zero is at `baseline`. A null value has no length.
 */
export function layOutBars(values, height) {
  const numbers = values.map(Number);
  const minimum = Math.min(0, ...numbers);
  const scale = height / (Math.max(0, ...numbers) - minimum || 1);
  return {
    baseline: Math.abs(minimum) * scale,
    bars: numbers.map(number => ({
      offset: (Math.min(number, 0) - minimum) * scale,
      length: Math.abs(number) * scale,
      isNegative: number < 0,
    })),
  };
}
