import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../api';
import { showErrorToast } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  buildGraph,
  getSectionKey,
  INITIAL_NODE_LIMIT,
  NODE_LIMIT_STEP,
} from '../graphModel';
import { getCenterParty } from '../relations';

/** Holds the expanded sections of the graph around the center of `root`. */
export function useGraphExpansion(root) {
  const { t } = useTranslation('ownership');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  // The node limit of each expanded section, by section key.
  const [limits, setLimits] = useState({
    [getSectionKey(root.centerId, 'holders')]: INITIAL_NODE_LIMIT,
    [getSectionKey(root.centerId, 'investees')]: INITIAL_NODE_LIMIT,
  });
  const [loadedNeighborhoods, setLoadedNeighborhoods] = useState({});
  const [pendingKeys, setPendingKeys] = useState([]);
  // `root` stays outside the state, so a refetched profile updates the graph.
  const neighborhoods = useMemo(
    () => ({ ...loadedNeighborhoods, [root.centerId]: root }),
    [loadedNeighborhoods, root],
  );
  const graph = useMemo(
    () => buildGraph(getCenterParty(root), neighborhoods, limits),
    [root, neighborhoods, limits],
  );

  function setLimit(key, limit) {
    setLimits(current => ({ ...current, [key]: limit }));
  }

  async function loadSection(key, { id, creditCode }) {
    setPendingKeys(keys => [...keys, key]);
    const { data, error } = await dispatch(
      api.endpoints.getNeighborhood.initiate(
        { creditCode },
        { subscribe: false },
      ),
    );
    setPendingKeys(keys => keys.filter(other => other !== key));
    if (data) {
      setLoadedNeighborhoods(current => ({ ...current, [id]: data }));
      setLimit(key, INITIAL_NODE_LIMIT);
    } else {
      showErrorToast({ message: t('graph.expandFailed'), error });
    }
  }

  /** Returns the state and the toggle of one `section` of a company `party`. */
  function getSectionControl(party, section) {
    const key = getSectionKey(party.id, section);
    const isExpanded = Boolean(limits[key]);
    const isLoaded = party.id in neighborhoods;
    const list = graph.sections.find(other => other.key === key);
    return {
      isExpanded,
      isEmpty: list?.relations.length === 0,
      isLoading: pendingKeys.includes(key),
      isDisabled: !isLoaded && !isOnline,
      toggle: () =>
        isLoaded
          ? setLimit(key, isExpanded ? undefined : INITIAL_NODE_LIMIT)
          : loadSection(key, party),
    };
  }

  return {
    graph,
    getSectionControl,
    showMore: key => setLimit(key, limits[key] + NODE_LIMIT_STEP),
  };
}
