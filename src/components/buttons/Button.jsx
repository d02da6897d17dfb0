import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './Button.styles';
import { ButtonIconContext } from './ButtonIconContext';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'actionText',
  secondary: 'textPrimary',
  danger: 'badgeText',
  link: 'textLink',
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  disabled = false,
  loading = false,
  compact = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const hasRoomForIcon = useContext(ButtonIconContext);
  const isLink = variant === 'link';
  const isSmall = compact || isLink;
  const labelColor = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        isSmall && styles.compact,
        styles[variant],
        disabled && !isLink && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator size="small" color={colors[labelColor]} />}
      {!loading && hasRoomForIcon && Icon && (
        <Icon size={isSmall ? 16 : 18} color={colors[labelColor]} />
      )}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'subheading'}
        weight={isLink ? 'medium' : undefined}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
