import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { createStyles } from './ShutterBar.styles';

export function ShutterBar({ disabled, onCapture }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.lg }]}>
      <Touchable
        accessibilityLabel={t('camera.capture')}
        disabled={disabled}
        onPress={onCapture}
        style={styles.ring}
      >
        <View style={styles.shutter}>
          {disabled && <ActivityIndicator color={colors.heroStart} />}
        </View>
      </Touchable>
    </View>
  );
}
