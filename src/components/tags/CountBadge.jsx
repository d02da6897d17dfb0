import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { formatCount } from '../../utils';
import { AppText } from '../text/AppText';
import { createStyles } from './CountBadge.styles';

/** `tone` is a theme tone, or 'alert' for the solid unread badge. */
export function CountBadge({ count, tone = 'neutral', style }) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const { fill, text } =
    tone === 'alert'
      ? { fill: colors.badgeFill, text: colors.badgeText }
      : tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      <AppText variant="tag" style={{ color: text }}>
        {formatCount(count)}
      </AppText>
    </View>
  );
}
