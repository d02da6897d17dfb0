import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './RecipientChip.styles';

const ICONS = { email: Mail, phone: Smartphone };

export function RecipientChip({ method, identifier, onPress }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const Icon = ICONS[method];

  return (
    <Touchable
      accessibilityLabel={`${identifier}, ${t('verify.change')}`}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon size={16} color={colors.textBrand} style={styles.fixed} />
      <AppText variant="bodyStrong" style={styles.identifier}>
        {identifier}
      </AppText>
      <View style={styles.divider} />
      <AppText variant="bodyStrong" color="textLink" style={styles.fixed}>
        {t('verify.change')}
      </AppText>
    </Touchable>
  );
}
