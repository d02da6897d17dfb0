import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './Tag.styles';

export function Tag({ label, tone = 'neutral', icon: Icon, style }) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill }, style]}>
      {Icon && <Icon size={12} strokeWidth={2.25} color={text} />}
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
