import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../../theme';
import { getNeighborBounds } from '../graphLayout';

const MAXIMUM_SCALE = 2.5;
const MINIMUM_SCALE = 0.4;
// The graph opens no smaller than this, even if it then overflows.
const LEGIBLE_SCALE = 0.7;
const ZOOM_FACTOR = 1.4;
// The length of the graph that a pan leaves in the viewport.
const VISIBLE_MARGIN = 80;

/**
 * Pans and zooms a `layout`. When it or the viewport's width changes,
 * the node with `anchorId`, or else the root, moves into view with its neighbors.
 */
export function useGraphViewport(layout, anchorId) {
  const [size, setSize] = useState(null);
  const isPositionedRef = useRef(false);
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });
  const { width: graphWidth, height: graphHeight } = layout;
  const { width = 1, height = 1 } = size ?? {};
  const fitScale = Math.min(1, width / graphWidth, height / graphHeight);
  const minimumScale = Math.min(MINIMUM_SCALE, fitScale);

  function getZoomedTransform(factor, focalX, focalY) {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, minimumScale, MAXIMUM_SCALE);
    const ratio = scale / current.scale;
    return {
      x: focalX - (focalX - current.x) * ratio,
      y: focalY - (focalY - current.y) * ratio,
      scale,
    };
  }

  function getCenteredTransform(point, scale) {
    const getOffset = (length, graphLength, coordinate) =>
      graphLength * scale <= length + 1
        ? (length - graphLength * scale) / 2
        : length / 2 - coordinate * scale;
    return {
      x: getOffset(width, graphWidth, point.x),
      y: getOffset(height, graphHeight, point.y),
      scale,
    };
  }

  function animateTo(target) {
    transform.set(withTiming(target, { duration: durations.overlay }));
  }

  const centerAnchor = useEffectEvent(() => {
    const anchor =
      layout.nodes.find(({ id }) => id === anchorId) ?? layout.nodes[0];
    const bounds = getNeighborBounds(layout, anchor.id);
    const scale = Math.min(1, width / bounds.width, height / bounds.height);
    const target =
      scale >= LEGIBLE_SCALE
        ? getCenteredTransform(bounds, scale)
        : getCenteredTransform(anchor.frame, LEGIBLE_SCALE);
    if (isPositionedRef.current) animateTo(target);
    else transform.set(target);
    isPositionedRef.current = true;
  });
  const isMeasured = size !== null;
  useEffect(() => {
    if (isMeasured) centerAnchor();
  }, [isMeasured, layout, width]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set({
        x: clamp(
          x + changeX,
          VISIBLE_MARGIN - graphWidth * scale,
          width - VISIBLE_MARGIN,
        ),
        y: clamp(
          y + changeY,
          VISIBLE_MARGIN - graphHeight * scale,
          height - VISIBLE_MARGIN,
        ),
        scale,
      });
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getZoomedTransform(scaleChange, focalX, focalY));
  });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const zoomBy = factor =>
    animateTo(getZoomedTransform(factor, width / 2, height / 2));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    animatedStyle,
    onLayout: ({ nativeEvent }) => {
      if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
    },
    zoomIn: () => zoomBy(ZOOM_FACTOR),
    zoomOut: () => zoomBy(1 / ZOOM_FACTOR),
    fitGraph: () => animateTo(getCenteredTransform({ x: 0, y: 0 }, fitScale)),
  };
}
