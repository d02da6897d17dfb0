import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../../api';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import {
  selectAccessToken,
  sessionExpired,
} from '../../../store/slices/sessionSlice';
import { startEventStream } from '../utils/eventStream';

/** The cache tag that each of the server's event topics invalidates. */
const TAGS_BY_TOPIC = {
  alerts: 'monitoring',
  referrals: 'referrals',
  reports: 'reports',
  statements: 'statements',
};

/** Refetches what the server reports as changed, while online in the foreground. */
export function useEventStream() {
  const dispatch = useDispatch();
  const { apiUrl, createWebSocket } = useServices();
  const accessToken = useSelector(selectAccessToken);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  // Outlives a connection, so that the next one detects the events it missed.
  const countersRef = useRef({});

  useEffect(() => {
    if (!accessToken || !isForeground || !isOnline) return undefined;

    function invalidateChangedTopics(counters) {
      const tags = Object.keys(TAGS_BY_TOPIC)
        .filter(topic => counters[topic] !== (countersRef.current[topic] ?? 0))
        .map(topic => TAGS_BY_TOPIC[topic]);
      countersRef.current = counters;
      if (tags.length > 0) dispatch(api.util.invalidateTags(tags));
    }

    return startEventStream({
      createSocket: () =>
        createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`),
      accessToken,
      onCounters: invalidateChangedTopics,
      onInvalidToken: () => dispatch(sessionExpired()),
    });
  }, [accessToken, apiUrl, createWebSocket, dispatch, isForeground, isOnline]);
}
