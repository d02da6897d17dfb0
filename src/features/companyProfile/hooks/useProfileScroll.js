import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../../theme';

// The offset at which the company's name has left the viewport.
const COLLAPSE_OFFSET = 44;

/** Tracks the hero's collapse and carries out each `scrollRequest`. */
export function useProfileScroll(scrollRequest) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const offsetRef = useRef(0);
  const completedRequestRef = useRef(null);
  const [heroHeight, setHeroHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (
      !scrollRequest ||
      heroHeight === 0 ||
      completedRequestRef.current === scrollRequest
    ) {
      return undefined;
    }
    // The sticky tabs cover their own height, so only the hero is added.
    const scrollToContent = y =>
      scrollRef.current?.scrollTo({ y: heroHeight + y, animated });
    const frameId = requestAnimationFrame(() => {
      completedRequestRef.current = scrollRequest;
      if (scrollRequest.dimensionKey === null) {
        scrollToContent(0);
      } else {
        targetRef.current?.measureLayout(contentRef.current, (x, y) =>
          scrollToContent(y - spacing.sm),
        );
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [animated, heroHeight, scrollRequest]);

  function onScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
    setIsCollapsed(offsetRef.current > COLLAPSE_OFFSET);
  }

  /** Returns to the top of the tab without expanding a collapsed hero. */
  function resetContentOffset() {
    if (offsetRef.current > heroHeight) {
      scrollRef.current.scrollTo({ y: heroHeight, animated: false });
    }
  }

  return {
    scrollRef,
    contentRef,
    targetRef,
    heroHeight,
    isCollapsed,
    onScroll,
    onHeroLayout: ({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height),
    resetContentOffset,
  };
}
