import { useState } from 'react';

const COLLAPSED_COUNT = 4;

/**
 * Returns the first four `items`, or all once expanded. `toggleProps` are the
 * props of an ExpandButton, or null when all items fit.
 */
export function useCollapsedList(items) {
  const [isExpanded, onChange] = useState(false);
  const totalCount = items.length;
  return {
    visibleItems: isExpanded ? items : items.slice(0, COLLAPSED_COUNT),
    toggleProps:
      totalCount > COLLAPSED_COUNT
        ? { isExpanded, totalCount, onChange }
        : null,
  };
}
