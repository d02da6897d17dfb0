/** The theme's tone for each severity of a finding or an event. */
export const SEVERITY_TONES = {
  high: 'high',
  medium: 'medium',
  low: 'info',
  favorable: 'low',
};

/** Returns the `{dimension, record}` that each of `citations` names in `snapshot`. */
export function resolveCitations({ citedRecords }, citations) {
  return citations.map(citation => {
    const dimension = citedRecords.find(
      ({ key }) => key === citation.dimension,
    );
    const record = dimension.records.find(
      ({ itemId }) => itemId === citation.itemId,
    );
    return { dimension, record };
  });
}

export function hasSection({ sections }, group) {
  return sections.some(section => section.group === group);
}

/** Returns a change in one dimension with the fields of a finding. */
export function convertChangeToEvidence(change) {
  return {
    title: change.label,
    text: change.text,
    dimension: change.key,
    dimensionLabel: change.label,
    group: change.group,
    recordCount: change.addedCount + change.changedCount,
    citations: change.citations,
  };
}
