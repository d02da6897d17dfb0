import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './Chip.styles';
import { Touchable } from './Touchable';

/** A 34-point chip centred in a 44-point target: rows need no vertical gap. */
export function Chip({
  label,
  icon: Icon,
  selected,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={selected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && (
          <Icon
            size={14}
            color={selected ? colors.actionText : colors.textSecondary}
          />
        )}
        <AppText
          variant="label"
          color={selected ? 'actionText' : 'textPrimary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
