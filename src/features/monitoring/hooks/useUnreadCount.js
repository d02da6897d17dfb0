import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';

/** Returns the number of unread alerts, or undefined while it is unknown. */
export function useUnreadCount() {
  return useCachedQuery(api.endpoints.getUnreadCount).data?.unread;
}
