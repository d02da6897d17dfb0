import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { useHasLargeText, useStyles, useTheme } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './Notice.styles';

export function Notice({
  title,
  message,
  tone = 'info',
  icon: Icon = Info,
  action,
  style,
}) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().tones[tone];
  const hasLargeText = useHasLargeText();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon size={18} color={text} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" weight="semibold">
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText
            variant="bodySmall"
            color={title ? 'textSecondary' : 'textPrimary'}
          >
            {message}
          </AppText>
        ) : null}
        {hasLargeText && action}
      </View>
      {!hasLargeText && action}
    </View>
  );
}
