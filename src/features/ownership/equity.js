import { hasShareRatio, listRelations, sumShareRatios } from './relations';

const SERIES_COUNT = 5;
// Published stakes are rounded, so a smaller remainder is not a holding.
const ROUNDING_TOLERANCE = 0.05;

/** Returns the theme colour of the holder at `index` in the chart and the preview. */
export function getSeriesColorName(index) {
  return `chartSeries${index + 1}`;
}

function isLargestKnown({ isTopTen, warnings }, holders, remainder) {
  const [first, second] = holders;
  return (
    holders.length > 1 &&
    holders.every(hasShareRatio) &&
    !warnings.includes('over_100_percent') &&
    first.party.kind !== 'nominee' &&
    Number(first.shareRatio) > Number(second.shareRatio) &&
    (isTopTen || remainder.isLessThan(first.shareRatio))
  );
}

function getRemainderKind(isTopTen, unlistedCount) {
  if (unlistedCount > 0) return 'unlisted';
  return isTopTen ? 'outsideTopTen' : 'undisclosed';
}

/**
 * Returns the legend's `slices` and whether they can be drawn as a whole. A
 * slice has a `name`, or else a `kind` and a `count`.
 */
export function buildEquityChart(ownership) {
  const { relations, unlistedCount } = listRelations(
    ownership.neighborhood,
    'holders',
  );
  const holders = relations.filter(({ role }) => role === 'shareholder');
  const total = sumShareRatios(holders);
  const remainder = total.negated().plus(100);
  const isOverTotal = ownership.warnings.includes('over_100_percent');
  const namedCount =
    holders.length > SERIES_COUNT ? SERIES_COUNT - 1 : SERIES_COUNT;
  const slices = holders.slice(0, namedCount).map((holder, index) => ({
    key: holder.party.id,
    name: holder.party.name,
    shareRatio: holder.shareRatio,
    colorName: getSeriesColorName(index),
    isLargest: index === 0 && isLargestKnown(ownership, holders, remainder),
  }));
  const addSlice = (kind, count, shareRatio, colorName) =>
    slices.push({ key: kind, kind, count, shareRatio, colorName });

  const smallHolders = holders.slice(namedCount).filter(hasShareRatio);
  const unknownCount = holders.slice(namedCount).length - smallHolders.length;
  if (smallHolders.length > 0) {
    const shareRatio = sumShareRatios(smallHolders).toFixed();
    const colorName = getSeriesColorName(namedCount);
    addSlice('others', smallHolders.length, shareRatio, colorName);
  }
  if (unknownCount > 0) addSlice('unknownStakes', unknownCount, null, null);

  const isDrawable = !isOverTotal && total.isGreaterThan(0);
  if (isDrawable && remainder.isGreaterThan(ROUNDING_TOLERANCE)) {
    const kind = getRemainderKind(ownership.isTopTen, unlistedCount);
    addSlice(kind, unlistedCount, remainder.toFixed(), null);
  }
  return { slices, isDrawable };
}
