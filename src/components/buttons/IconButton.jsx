import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { createStyles } from './IconButton.styles';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'textPrimary',
  hero: 'heroText',
  plain: 'textSecondary',
};

export function IconButton({
  icon: Icon,
  label,
  variant = 'outlined',
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon size={19} color={colors[ICON_COLORS[variant]]} />
      </View>
    </Touchable>
  );
}
