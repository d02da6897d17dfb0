import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { IconTile } from './IconTile';
import { createStyles } from './ListRow.styles';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  destructive = false,
  showChevron = Boolean(onPress) && !destructive,
  style,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress,
    accessibilityLabel: [title, subtitle, value].filter(Boolean).join(', '),
  };
  return (
    <Container
      style={[styles.row, containerProps.disabled && styles.disabled, style]}
      {...pressProps}
      {...containerProps}
    >
      {leading}
      {icon && <IconTile icon={icon} tone={destructive ? 'high' : tone} />}
      <View style={styles.titles}>
        <AppText variant="bodyStrong" tone={destructive ? 'high' : undefined}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value === undefined ? null : (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {showChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </Container>
  );
}
