import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

const ANIMATED_ITEM_COUNT = 6;
const TRAVEL_DISTANCE = 12;

/**
 * Fades in the first six items, staggered by `index`. Reanimated skips the
 * animation when the system requests reduced motion.
 */
export function Entrance({ index = 0, style, children }) {
  const progress = useSharedValue(index < ANIMATED_ITEM_COUNT ? 0 : 1);
  useEffect(() => {
    progress.set(
      withDelay(
        Math.min(index, ANIMATED_ITEM_COUNT) * durations.stagger,
        withTiming(1, { duration: durations.entrance }),
      ),
    );
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * TRAVEL_DISTANCE }],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
