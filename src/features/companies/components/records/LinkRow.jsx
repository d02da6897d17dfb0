import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { createStyles } from './LinkRow.styles';

export function LinkRow({
  label,
  variant = 'label',
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={label}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <AppText variant={variant} color="textLink" style={styles.label}>
        {label}
      </AppText>
      <ChevronRight size={16} color={colors.textLink} />
    </Touchable>
  );
}
