import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

const getRemainingSeconds = deadline =>
  Math.max(0, Math.ceil((deadline - Date.now()) / 1000));

/**
 * Returns the seconds until `deadline` (epoch milliseconds). It reads the clock
 * on each tick, because timers pause while the user is in the mail app.
 */
export function useCountdown(deadline) {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(deadline));

  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(getRemainingSeconds(deadline)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  return seconds;
}
