export const TABS = [
  'basic',
  'risk',
  'ownership',
  'operations',
  'intellectual_property',
  'history',
];

/** Translation keys by coverage state. Current coverage has no label. */
export const COVERAGE_LABEL_KEYS = {
  truncated: 'companies:coverage.truncated',
  partial: 'companies:coverage.partial',
  stale: 'companies:coverage.stale',
  unchecked: 'common:notChecked',
};

export const UNKNOWN_DIMENSION_ERROR = { status: 404, code: 'not_found' };

const SEVERITY_ORDER = ['high', 'medium', 'low', 'info'];
const GROUP_ORDER = ['populated', 'checked', 'unchecked'];
const UNCHECKED_SUMMARY = { count: 0, coverage: [], records: [] };

/** Returns 'unchecked', 'stale' or 'current' for a dimension's `coverage`. */
function getCoverageState(coverage) {
  if (coverage.length === 0) return 'unchecked';
  return coverage.every(({ isStale }) => isStale) ? 'stale' : 'current';
}

/** Returns the coverage state, or 'truncated' or 'partial' for an incomplete list. */
export function getListState({ count, coverageState, isTruncated }) {
  if (isTruncated) return 'truncated';
  return coverageState === 'unchecked' && count > 0 ? 'partial' : coverageState;
}

/** Returns the translation key that describes a dimension without records. */
export function getEmptyLabelKey({ isUndetermined }) {
  return isUndetermined ? 'companies:records.undetermined' : 'common:noRecords';
}

/** Returns the theme tone of a dimension that has `count` records. */
export function getDimensionTone({ tab, severity }, count) {
  if (count === 0) return 'neutral';
  if (tab !== 'risk') return 'info';
  return severity === 'high' ? 'high' : 'medium';
}

/**
 * Joins the catalogue's `descriptions` with the profile's `summaries`. A
 * dimension without a summary is unchecked.
 */
export function joinDimensions(descriptions, summaries) {
  const summariesByKey = new Map(
    summaries.map(summary => [summary.key, summary]),
  );
  return descriptions.map(description => {
    const summary = summariesByKey.get(description.key) ?? UNCHECKED_SUMMARY;
    const coverageState = getCoverageState(summary.coverage);
    return { ...description, ...summary, coverageState };
  });
}

export function findDimension(dimensions, key) {
  return dimensions?.find(dimension => dimension.key === key);
}

/** Returns 'populated', or else whether a source has checked the dimension. */
export function getDimensionGroup({
  count,
  coverageState,
  isTruncated,
  isUndetermined,
}) {
  if (count > 0 || isTruncated || isUndetermined) return 'populated';
  return coverageState === 'unchecked' ? 'unchecked' : 'checked';
}

function compareDimensions(first, second) {
  const getGroupIndex = dimension =>
    GROUP_ORDER.indexOf(getDimensionGroup(dimension));
  const getSeverityIndex = ({ count, severity }) =>
    count > 0 ? SEVERITY_ORDER.indexOf(severity) : 0;
  return (
    getGroupIndex(first) - getGroupIndex(second) ||
    getSeverityIndex(first) - getSeverityIndex(second)
  );
}

/** Lists the dimensions of `tab`: those with records first, by severity. */
export function listTabDimensions(dimensions, tab) {
  return dimensions
    .filter(dimension => dimension.tab === tab)
    .sort(compareDimensions);
}
