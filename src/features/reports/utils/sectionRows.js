import { listTabDimensions } from '../../companies';

/** Lists the dimensions of `group` in the profile's order, with `targetKey` first. */
export function listSectionDimensions(snapshot, group, targetKey) {
  const dimensions = snapshot.sections
    .flatMap(section => section.dimensions)
    .map(dimension => ({
      ...dimension,
      count: dimension.totalCount,
    }));
  return listTabDimensions(dimensions, group).sort(
    (first, second) => (second.key === targetKey) - (first.key === targetKey),
  );
}

/** Flattens `dimensions` into the 'header', 'record' and 'footer' rows of one list. */
export function createSectionRows(dimensions, expandedKeys) {
  return dimensions.flatMap(dimension => {
    const isExpanded = expandedKeys.includes(dimension.key);
    const header = {
      type: 'header',
      key: dimension.key,
      dimension,
      isExpanded,
    };
    if (!isExpanded) return [header];
    return [
      header,
      ...dimension.records.map(record => ({
        type: 'record',
        key: `${dimension.key}/${record.itemId}`,
        dimension,
        record,
      })),
      { type: 'footer', key: `${dimension.key}/footer`, dimension },
    ];
  });
}
