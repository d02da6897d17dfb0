import { useState } from 'react';

import { findDimension, listTabDimensions, TABS } from '../../companies';

function listInitiallyExpandedKeys(dimensions, targetKey) {
  // The Ownership tab opens with its overview instead.
  const firstKeys = TABS.filter(tab => tab !== 'ownership')
    .map(tab => listTabDimensions(dimensions, tab)[0])
    .filter(dimension => dimension?.count > 0)
    .map(({ key }) => key);
  return targetKey ? [...firstKeys, targetKey] : firstKeys;
}

/**
 * Holds the selected tab and the expanded dimensions. `scrollRequest` is a new
 * `{dimensionKey}` object for each jump; a null key is the top of the tab.
 */
export function useProfileTabs(dimensions, initial) {
  const initialDimension = findDimension(dimensions, initial.dimension);
  const [tab, setTab] = useState(
    initialDimension?.tab ??
      (TABS.includes(initial.tab) ? initial.tab : TABS[0]),
  );
  const [expandedKeys, setExpandedKeys] = useState(() =>
    listInitiallyExpandedKeys(dimensions, initialDimension?.key),
  );
  const [scrollRequest, setScrollRequest] = useState(
    initialDimension ? { dimensionKey: initialDimension.key } : null,
  );

  function toggleDimension(key) {
    setExpandedKeys(keys =>
      keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key],
    );
  }

  function jumpToTab(targetTab) {
    setTab(targetTab);
    setScrollRequest({ dimensionKey: null });
  }

  function jumpToDimension(key) {
    const dimension = findDimension(dimensions, key);
    if (!dimension) return;
    setTab(dimension.tab);
    setExpandedKeys(keys => [...keys, key]);
    setScrollRequest({ dimensionKey: key });
  }

  return {
    tab,
    expandedKeys,
    scrollRequest,
    setTab,
    toggleDimension,
    jumpToTab,
    jumpToDimension,
  };
}
