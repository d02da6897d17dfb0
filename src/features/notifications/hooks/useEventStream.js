import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../../api';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import {
  countersChanged,
  selectEventCounters,
} from '../../../store/slices/eventsSlice';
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

// The stored counters outlive a connection and a restart, so the first message
// refetches only the topics with events that the app has not seen.
const invalidateChangedTopics = counters => (dispatch, getState) => {
  const knownCounters = selectEventCounters(getState());
  const tags = Object.keys(TAGS_BY_TOPIC)
    .filter(topic => (counters[topic] ?? 0) !== (knownCounters[topic] ?? 0))
    .map(topic => TAGS_BY_TOPIC[topic]);
  if (tags.length === 0) return;
  dispatch(countersChanged(counters));
  dispatch(api.util.invalidateTags(tags));
};

/** Refetches what the server reports as changed, while online in the foreground. */
export function useEventStream() {
  const dispatch = useDispatch();
  const { apiUrl, createWebSocket } = useServices();
  const accessToken = useSelector(selectAccessToken);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!accessToken || !isForeground || !isOnline) return undefined;

    return startEventStream({
      createSocket: () =>
        createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`),
      accessToken,
      onCounters: counters => dispatch(invalidateChangedTopics(counters)),
      onInvalidToken: () => dispatch(sessionExpired()),
    });
  }, [accessToken, apiUrl, createWebSocket, dispatch, isForeground, isOnline]);
}
