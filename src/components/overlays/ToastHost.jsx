import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n';
import { spacing, useStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { IconTile } from '../lists/IconTile';
import { AppText } from '../text/AppText';
import { createStyles } from './ToastHost.styles';

const BOTTOM_OFFSET = 84;

const TOAST_TYPES = {
  success: { icon: CircleCheck, tone: 'low', durationMs: 3000 },
  info: { icon: Info, tone: 'info', durationMs: 4000 },
  error: { icon: CircleAlert, tone: 'high', durationMs: 6000 },
};

function ToastCard({ type, text1, text2, hide, isVisible }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { icon, tone } = TOAST_TYPES[type];
  if (!text1) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {text2 ? (
          <AppText variant="bodySmall" color="textSecondary">
            {text2}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon={X}
        label={t('actions.close')}
        variant="plain"
        onPress={() => hide()}
      />
    </View>
  );
}

const renderToast = toastProps => <ToastCard {...toastProps} />;
const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(
        insets.bottom + BOTTOM_OFFSET,
        keyboardHeight + spacing.md,
      )}
    />
  );
}

/** Shows and announces a toast; `type` is 'success', 'info' or 'error'. */
export function showToast({ message, detail, type = 'success' }) {
  Toast.show({
    type,
    text1: message,
    text2: detail,
    visibilityTime: TOAST_TYPES[type].durationMs,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/**
 * Shows the user's text for the API `error`, from `namespace`, below an
 * optional `message` that names the failed action.
 */
export function showErrorToast({ message, error, namespace }) {
  const errorMessage = getErrorMessage(error, namespace);
  showToast({
    type: 'error',
    message: message ?? errorMessage,
    detail: message ? errorMessage : undefined,
  });
}
