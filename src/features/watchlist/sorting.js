// Incomplete data may hide any risk, so it ranks above a checked low level.
const LEVEL_ORDER = ['high', 'medium', 'incomplete', 'low'];

const nameCollator = new Intl.Collator('zh-Hans');
const getLevelIndex = watch => LEVEL_ORDER.indexOf(watch.company.riskLevel);

const compareNames = (first, second) =>
  nameCollator.compare(first.company.name, second.company.name);
const compareRisks = (first, second) =>
  getLevelIndex(first) - getLevelIndex(second) ||
  second.company.riskScore - first.company.riskScore ||
  compareNames(first, second);
const compareUnreadCounts = (first, second) =>
  second.unread - first.unread || compareRisks(first, second);

const COMPARATORS = {
  risk: compareRisks,
  unread: compareUnreadCounts,
  name: compareNames,
};

export const SORT_KEYS = Object.keys(COMPARATORS);

export function sortWatches(watches, sortKey) {
  return [...watches].sort(COMPARATORS[sortKey]);
}
