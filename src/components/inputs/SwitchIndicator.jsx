import { Switch, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { createStyles } from './SwitchIndicator.styles';

/** Draws the state of a parent that has the role "switch" and handles the press. */
export function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.container}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.borderControl, true: colors.actionFill }}
        ios_backgroundColor={colors.borderControl}
        thumbColor={colors.heroText}
        activeThumbColor={colors.heroText}
      />
    </View>
  );
}
