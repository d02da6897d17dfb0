import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { AppText, SwitchIndicator, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useReminderToggle } from '../../hooks/useReminderToggle';
import { createStyles } from './ReminderSwitch.styles';

export function ReminderSwitch({ session, disabled }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const toggleReminder = useReminderToggle();
  const Icon = session.hasReminder ? BellRing : Bell;
  return (
    <Touchable
      role="switch"
      accessibilityLabel={`${t('live.remind')}: ${session.title}`}
      aria-checked={session.hasReminder}
      disabled={disabled}
      onPress={() => toggleReminder(session.id, !session.hasReminder)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Icon size={18} color={colors.textSecondary} />
      <AppText style={styles.label}>{t('live.remind')}</AppText>
      <SwitchIndicator isOn={session.hasReminder} />
    </Touchable>
  );
}
