import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../api';
import { showToast } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import {
  buildGraph,
  getSectionKey,
  INITIAL_NODE_LIMIT,
  NODE_LIMIT_STEP,
} from '../graphModel';
import { getCenterParty } from '../relations';

const createExpansion = neighborhood => ({
  neighborhood,
  limit: INITIAL_NODE_LIMIT,
});

/** Holds the expanded sections of the graph around the center of `root`. */
export function useGraphExpansion(root) {
  const { t } = useTranslation('ownership');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [rootParty] = useState(() => getCenterParty(root));
  const [expansions, setExpansions] = useState({
    [getSectionKey(root.centerId, 'holders')]: createExpansion(root),
    [getSectionKey(root.centerId, 'investees')]: createExpansion(root),
  });
  const [pendingKeys, setPendingKeys] = useState([]);
  const graph = useMemo(
    () => buildGraph(rootParty, expansions),
    [rootParty, expansions],
  );

  function setExpansion(key, expansion) {
    setExpansions(current => ({ ...current, [key]: expansion }));
  }

  async function loadSection(key, creditCode) {
    setPendingKeys(keys => [...keys, key]);
    const { data, error } = await dispatch(
      api.endpoints.getNeighborhood.initiate(
        { creditCode },
        { subscribe: false },
      ),
    );
    setPendingKeys(keys => keys.filter(other => other !== key));
    if (data) {
      setExpansion(key, createExpansion(data));
    } else {
      showToast({
        type: 'error',
        message: t('graph.expandFailed'),
        detail: isOnline ? getErrorMessage(error) : t('graph.expandOffline'),
      });
    }
  }

  /** Returns the state and the toggle of one `section` of a company `party`. */
  function getSectionControl(party, section) {
    const key = getSectionKey(party.id, section);
    const isExpanded = Boolean(expansions[key]);
    function toggle() {
      if (isExpanded) setExpansion(key, undefined);
      else if (party.id === rootParty.id)
        setExpansion(key, createExpansion(root));
      else loadSection(key, party.creditCode);
    }
    const list = graph.sections.find(other => other.key === key);
    return {
      isExpanded,
      isEmpty: list?.relations.length === 0,
      isLoading: pendingKeys.includes(key),
      toggle,
    };
  }

  function showMore(key) {
    const expansion = expansions[key];
    setExpansion(key, {
      ...expansion,
      limit: expansion.limit + NODE_LIMIT_STEP,
    });
  }

  return { graph, getSectionControl, showMore };
}
