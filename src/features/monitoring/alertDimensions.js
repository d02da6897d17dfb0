import { TABS } from '../companies';

/**
 * Groups the `dimensions` that raise alerts, which are the keys of `notifyPrefs`,
 * by tab. Returns `[{tab, dimensions}]`, without empty groups.
 */
export function groupAlertDimensions(dimensions, notifyPrefs) {
  return TABS.map(tab => ({
    tab,
    dimensions: dimensions.filter(
      dimension => dimension.tab === tab && dimension.key in notifyPrefs,
    ),
  })).filter(group => group.dimensions.length > 0);
}
