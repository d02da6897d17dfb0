import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles } from '../../theme';
import { createStyles } from './Screen.styles';

const KEYBOARD_CLEARANCE = 72;

/** `header` and `footer` stay fixed and apply their own safe-area insets. */
export function Screen({
  header,
  footer,
  scroll = false,
  refreshControl,
  contentStyle,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.screen, style]} {...viewProps}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer}
    </View>
  );
}
