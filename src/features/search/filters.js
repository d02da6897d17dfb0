const FILTER_KEYS = [
  'province',
  'industry',
  'status',
  'capital',
  'foundedYear',
];

const STATUSES = ['active', 'revoked', 'cancelled', 'moved', 'unknown'];
const CAPITAL_BOUNDS = [1_000_000, 5_000_000, 10_000_000, 50_000_000];
const AGE_BOUNDS = [1, 3, 5, 10];

const createRange = (min, max) => ({ value: `${min}-${max}`, min, max });

export const STATUS_OPTIONS = STATUSES.map(value => ({ value }));

// Adjacent ranges share a bound, so no fractional amount falls between them.
export const CAPITAL_OPTIONS = [...CAPITAL_BOUNDS, undefined].map(
  (max, index) => createRange(CAPITAL_BOUNDS[index - 1], max),
);

/** Lists disjoint ranges of calendar years, newest first. */
export function listFoundedYearOptions(currentYear) {
  const firstYears = AGE_BOUNDS.map(age => currentYear - age);
  return [...firstYears, undefined].map((min, index) =>
    createRange(min, index === 0 ? undefined : firstYears[index - 1] - 1),
  );
}

/** `filters` maps a filter key to its selected option, or to undefined. */
export function listActiveKeys(filters) {
  return FILTER_KEYS.filter(key => filters[key]);
}

export function getFilterParameters(filters) {
  return {
    province: filters.province?.value,
    industry: filters.industry?.value,
    status: filters.status?.value,
    minCapital: filters.capital?.min,
    maxCapital: filters.capital?.max,
    minFoundedYear: filters.foundedYear?.min,
    maxFoundedYear: filters.foundedYear?.max,
  };
}
