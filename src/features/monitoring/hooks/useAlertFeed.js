import { useCachedPages } from '../../../hooks/useCachedPages';
import { alertsApi } from '../api/alertsApi';

/** Returns the cached pages of the alerts that match `filter`. */
export function useAlertFeed(filter) {
  const feed = useCachedPages(alertsApi.endpoints.listAlertPages, {
    argument: filter,
  });
  // A stored copy has pages, but no query state.
  return { ...feed, hasNextPage: Boolean(feed.pages.at(-1)?.nextCursor) };
}
