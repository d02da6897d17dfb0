import { View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './UnreadBadge.styles';

const MAX_DISPLAYED_COUNT = 99;

/** Overlaps its parent's top right corner. The parent's label states `count`. */
export function UnreadBadge({ count, style }) {
  const styles = useStyles(createStyles);
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="tag"
        weight="bold"
        color="badgeText"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
