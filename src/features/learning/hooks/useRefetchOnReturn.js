import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useIsForeground } from '../../../hooks/useIsForeground';

/** Calls `refetch` when the screen becomes visible again. */
export function useRefetchOnReturn(refetch) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;
  const wasVisibleRef = useRef(true);

  useEffect(() => {
    if (isVisible && !wasVisibleRef.current) refetch();
    wasVisibleRef.current = isVisible;
  }, [isVisible, refetch]);
}
