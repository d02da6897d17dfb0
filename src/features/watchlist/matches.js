/** The groups of the review, with those that need a decision first. */
export const GROUP_TONES = {
  conflict: 'high',
  ambiguous: 'medium',
  not_found: 'neutral',
  matched: 'low',
  watched: 'info',
};

export function getGroup({ outcome, candidates }) {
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

/** Returns `{name}` by credit code. Only exact, unique matches start selected. */
export function getInitialSelection(entries) {
  return new Map(
    entries
      .filter(entry => getGroup(entry) === 'matched')
      .map(({ candidates: [{ company }] }) => [
        company.creditCode,
        { name: company.name },
      ]),
  );
}
