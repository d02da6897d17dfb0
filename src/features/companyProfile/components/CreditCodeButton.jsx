import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { AppText, showToast, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './CreditCodeButton.styles';

export function CreditCodeButton({ creditCode }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  async function copyCreditCode() {
    const isCopied = await setStringAsync(creditCode).catch(() => false);
    showToast(
      isCopied
        ? { message: t('profile.copied'), type: 'success' }
        : { message: t('profile.copyFailed'), type: 'error' },
    );
  }

  return (
    <Touchable
      accessibilityLabel={t('profile.copyCreditCode', { creditCode })}
      onPress={copyCreditCode}
      style={styles.button}
    >
      <AppText variant="caption" color="heroTextSecondary" style={styles.code}>
        {creditCode}
      </AppText>
      <Copy size={14} color={colors.heroTextSecondary} />
    </Touchable>
  );
}
