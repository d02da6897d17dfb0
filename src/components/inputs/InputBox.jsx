import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { getMaxFontScale, useStyles, useTheme } from '../../theme';
import { createStyles } from './InputBox.styles';

/** An outlined input without a label. */
export function InputBox({
  icon: Icon,
  trailing,
  invalid = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.box,
        inputProps.editable === false && styles.readOnly,
        isFocused && styles.focused,
        invalid && styles.invalid,
        isFocused && invalid && styles.invalidFocused,
        style,
      ]}
    >
      {Icon && (
        <Icon
          size={18}
          color={isFocused ? colors.textPrimary : colors.textSecondary}
        />
      )}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.textBrand}
        selectionColor={colors.brandFill}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
