import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Button } from '../buttons/Button';
import { AppText } from '../text/AppText';
import { createStyles } from './EmptyState.styles';

export function EmptyState({
  icon: Icon,
  tone = 'brand',
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.container, style]}>
      {Icon && (
        <View style={[styles.ring, { borderColor: fill }]}>
          <View style={[styles.circle, { backgroundColor: fill }]}>
            <Icon size={30} strokeWidth={1.75} color={text} />
          </View>
        </View>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {onAction && (
        <Button
          compact
          label={actionLabel}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </View>
  );
}
