import { findDimension, getDimensionTone } from '../companies';

/** The score inputs in display order. */
const SCORE_INPUTS = [
  'dishonest_debtors',
  'enforcements',
  'serious_violations',
  'abnormal_operations',
  'administrative_penalties',
  'litigation',
];

// Stands in for a description until the catalogue has loaded.
const DEFAULT_DESCRIPTION = { tab: 'risk' };

/** Counts environmental penalties as penalties, like the score and the badge. */
function mergePenalties({
  administrative_penalties: administrativeCount = 0,
  environmental_penalties: environmentalCount = 0,
  ...otherCounts
}) {
  return {
    ...otherCounts,
    administrative_penalties: administrativeCount + environmentalCount,
  };
}

const hasHighTone = counts => counts.some(({ tone }) => tone === 'high');

function getCounts(riskCounts, descriptions) {
  const describeCount = key => ({
    key,
    count: riskCounts[key],
    tone: getDimensionTone(
      findDimension(descriptions, key) ?? DEFAULT_DESCRIPTION,
      riskCounts[key],
    ),
  });
  const otherCounts = Object.keys(riskCounts)
    .filter(key => !SCORE_INPUTS.includes(key))
    .map(describeCount);
  return [
    ...SCORE_INPUTS.map(describeCount),
    {
      key: 'other',
      count: otherCounts.reduce((total, { count }) => total + count, 0),
      tone: hasHighTone(otherCounts) ? 'high' : 'medium',
    },
  ].filter(({ count }) => count > 0);
}

function getTone(counts, isChecked, riskLevel) {
  if (counts.length > 0) {
    const isHigh = riskLevel === 'high' || hasHighTone(counts);
    return isHigh ? 'high' : 'medium';
  }
  return isChecked && riskLevel === 'low' ? 'low' : 'neutral';
}

function getNoteKey(counts, uncheckedCount, isBranch) {
  if (uncheckedCount === 0) {
    if (isBranch) return 'common:company.branchNote';
    return counts.length === 0 ? 'risk.clean' : null;
  }
  if (counts.length > 0 || uncheckedCount < SCORE_INPUTS.length) {
    return 'risk.partlyChecked';
  }
  return 'common:notChecked';
}

/**
 * Summarizes a company's risk as `{tone, counts, noteKey}`. The tone is 'low'
 * only with full coverage, no risk records and a low level, and never for a
 * branch, whose head office bears the liability. `descriptions` is the catalogue, which decides each count's tone.
 */
export function summarizeRisk(
  { riskCounts, riskLevel, uncheckedDimensions, isBranch },
  descriptions,
) {
  const counts = getCounts(mergePenalties(riskCounts), descriptions);
  const isChecked = uncheckedDimensions.length === 0 && !isBranch;
  return {
    counts,
    tone: getTone(counts, isChecked, riskLevel),
    noteKey: getNoteKey(counts, uncheckedDimensions.length, isBranch),
  };
}
