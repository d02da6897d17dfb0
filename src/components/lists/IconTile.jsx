import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { createStyles } from './IconTile.styles';

export function IconTile({ icon: Icon, tone = 'neutral', size = 30, style }) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: fill },
        style,
      ]}
    >
      <Icon size={Math.round(size * 0.54)} color={text} />
    </View>
  );
}
