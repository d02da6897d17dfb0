/** The groups of the review, with those that need a decision first. */
export const GROUP_TONES = {
  conflict: 'high',
  ambiguous: 'medium',
  not_found: 'neutral',
  matched: 'low',
  watched: 'info',
};

function getGroup({ outcome, candidates }) {
  return outcome === 'matched' && candidates[0].isWatched ? 'watched' : outcome;
}

/** Returns `{group, entries}` for each group that has entries. */
export function groupEntries(entries) {
  const keyedEntries = entries.map((entry, key) => ({ ...entry, key }));
  return Object.keys(GROUP_TONES)
    .map(group => ({
      group,
      entries: keyedEntries.filter(entry => getGroup(entry) === group),
    }))
    .filter(section => section.entries.length > 0);
}

/** Returns `{entryKey, company}` choices. Only exact, unique matches start selected. */
export function getInitialChoices(entries) {
  return entries.flatMap((entry, entryKey) =>
    getGroup(entry) === 'matched'
      ? [{ entryKey, company: entry.candidates[0].company }]
      : [],
  );
}
