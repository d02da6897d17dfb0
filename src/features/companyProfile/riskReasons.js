/** Lists the score components whose coverage is missing or stale. */
export function listCoverageGaps(risk) {
  return risk.components.filter(
    ({ coverageState }) => coverageState !== 'current',
  );
}

export function describeScore(risk, t) {
  const isPartial = listCoverageGaps(risk).length > 0;
  return t(isPartial ? 'risk.partialScore' : 'risk.score', {
    score: risk.score,
  });
}

/** Returns the main reason for `risk.level` in one line. */
export function describeRiskReason(risk, t, getLabel) {
  const [firstFlag, ...otherFlags] = risk.redFlags;
  if (firstFlag?.level === risk.level) {
    const text = getLabel(firstFlag.text);
    return otherFlags.length > 0
      ? t('risk.moreFlags', { text, count: otherFlags.length })
      : text;
  }
  if (risk.level === 'incomplete') {
    return t('risk.gapCount', {
      count: listCoverageGaps(risk).length,
      total: risk.components.length,
    });
  }
  return describeScore(risk, t);
}
