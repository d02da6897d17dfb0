/** The score inputs in display order, with the tone of a non-zero count. */
const SCORE_INPUT_TONES = {
  dishonest_debtors: 'high',
  enforcements: 'high',
  serious_violations: 'high',
  abnormal_operations: 'medium',
  administrative_penalties: 'medium',
  litigation: 'medium',
};
const SCORE_INPUTS = Object.keys(SCORE_INPUT_TONES);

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

function getCounts(riskCounts) {
  const otherCount = Object.entries(riskCounts)
    .filter(([dimension]) => !SCORE_INPUTS.includes(dimension))
    .reduce((total, [, count]) => total + count, 0);
  return [
    ...SCORE_INPUTS.map(key => ({
      key,
      count: riskCounts[key],
      tone: SCORE_INPUT_TONES[key],
    })),
    { key: 'other', count: otherCount, tone: 'medium' },
  ].filter(({ count }) => count > 0);
}

function getTone(counts, isChecked, riskLevel) {
  if (counts.length > 0) {
    const isHigh =
      riskLevel === 'high' || counts.some(({ tone }) => tone === 'high');
    return isHigh ? 'high' : 'medium';
  }
  return isChecked && riskLevel === 'low' ? 'low' : 'neutral';
}

function getNoteKey(counts, uncheckedCount) {
  if (uncheckedCount === 0) {
    return counts.length === 0 ? 'risk.clean' : null;
  }
  if (counts.length > 0 || uncheckedCount < SCORE_INPUTS.length) {
    return 'risk.partlyChecked';
  }
  return 'common:notChecked';
}

/**
 * Summarizes a company's risk as `{tone, counts, noteKey}`. The tone is 'low'
 * only with full coverage, no risk records and a low level.
 */
export function summarizeRisk({ riskCounts, riskLevel, uncheckedDimensions }) {
  const counts = getCounts(mergePenalties(riskCounts));
  return {
    counts,
    tone: getTone(counts, uncheckedDimensions.length === 0, riskLevel),
    noteKey: getNoteKey(counts, uncheckedDimensions.length),
  };
}
