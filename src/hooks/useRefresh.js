import { useState } from 'react';

/** Returns RefreshControl props that ignore background requests. */
export function useRefresh(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
