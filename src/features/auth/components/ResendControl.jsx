import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useCountdown } from '../hooks/useCountdown';
import { createStyles } from './ResendControl.styles';

const formatDuration = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Counts down to `resendAt`, then shows the button with `buttonProps`. */
export function ResendControl({ resendAt, ...buttonProps }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const seconds = useCountdown(resendAt);

  if (seconds === 0) {
    return (
      <Button variant="link" label={t('verify.resend')} {...buttonProps} />
    );
  }
  return (
    <View style={styles.countdown}>
      <Clock size={14} color={colors.textSecondary} />
      <AppText variant="bodySmall" color="textSecondary" style={styles.time}>
        {t('verify.resendIn', { time: formatDuration(seconds) })}
      </AppText>
    </View>
  );
}
