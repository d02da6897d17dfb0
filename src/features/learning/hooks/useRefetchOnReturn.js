import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useIsForeground } from '../../../hooks/useIsForeground';

const MINIMUM_ABSENCE_MS = 60_000;

/** Calls `refetch` when the screen becomes visible after a minute or more. */
export function useRefetchOnReturn(refetch) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;
  const hiddenAtRef = useRef(null);

  useEffect(() => {
    if (!isVisible) {
      hiddenAtRef.current ??= Date.now();
    } else if (hiddenAtRef.current !== null) {
      if (Date.now() - hiddenAtRef.current >= MINIMUM_ABSENCE_MS) refetch();
      hiddenAtRef.current = null;
    }
  }, [isVisible, refetch]);
}
