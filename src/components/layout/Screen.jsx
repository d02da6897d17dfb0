import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles } from '../../theme';
import { createStyles } from './Screen.styles';

// The space that stays visible below the focused field, for its error text.
const ERROR_CLEARANCE = 48;
// Without a footer, the form's button follows the field.
const BUTTON_CLEARANCE = 72;

/**
 * `header` and `footer` do not scroll and apply their own safe-area insets.
 * The footer moves up with the keyboard.
 */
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
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  // The keyboard covers the home indicator, and may cover the footer's inset for it.
  const footerOverlap = Math.max(insets.bottom - spacing.md, 0);
  const actionClearance = footer
    ? footerHeight - footerOverlap
    : BUTTON_CLEARANCE;

  return (
    <View style={[styles.screen, style]} {...viewProps}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={ERROR_CLEARANCE + actionClearance}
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
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: footerOverlap }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
