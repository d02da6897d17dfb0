import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './FieldError.styles';

export function FieldError({ message, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.row, style]}
    >
      <CircleAlert size={14} color={colors.riskHighText} />
      <AppText variant="bodySmall" tone="high" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
