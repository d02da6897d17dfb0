import { TABS } from '../companies';

/**
 * Groups the `dimensions` that have an entry in `notifyPrefs` by tab. Returns
 * `[{tab, dimensions}]`, without empty groups.
 */
export function groupDimensions(dimensions, notifyPrefs) {
  return TABS.map(tab => ({
    tab,
    dimensions: dimensions.filter(
      dimension => dimension.tab === tab && dimension.key in notifyPrefs,
    ),
  })).filter(group => group.dimensions.length > 0);
}

/** Returns the `dimensions` whose label in any language contains `query`. */
export function filterDimensions(dimensions, query) {
  const text = query.trim().toLowerCase();
  return dimensions.filter(({ label }) =>
    Object.values(label).some(name => name.toLowerCase().includes(text)),
  );
}
