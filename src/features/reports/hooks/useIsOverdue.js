import { useEffect, useState } from 'react';

const OVERDUE_AFTER_MS = 30_000;

/** Returns true from 30 s after `queuedAt`, an ISO time. */
export function useIsOverdue(queuedAt) {
  const [overdueQueuedAt, setOverdueQueuedAt] = useState(null);

  useEffect(() => {
    // A device clock that is behind the server's must not extend the delay.
    const elapsedMs = Math.max(0, Date.now() - Date.parse(queuedAt));
    const timer = setTimeout(
      () => setOverdueQueuedAt(queuedAt),
      Math.max(0, OVERDUE_AFTER_MS - elapsedMs),
    );
    return () => clearTimeout(timer);
  }, [queuedAt]);

  return overdueQueuedAt === queuedAt;
}
