import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../../theme';

/** Returns `[width, onLayout]`. Until the first layout, `width` is that of a card's content. */
export function useChartWidth() {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return [
    measuredWidth || windowWidth - 2 * (spacing.lg + spacing.card),
    event => setMeasuredWidth(event.nativeEvent.layout.width),
  ];
}
