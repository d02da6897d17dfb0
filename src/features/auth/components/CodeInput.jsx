import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';

import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './CodeInput.styles';

export const CODE_LENGTH = 6;

const isPartialCode = text => /^\d*$/.test(text) && text.length <= CODE_LENGTH;

/** One cell for each digit. `ref.clear()` empties them and focuses the first. */
export function CodeInput({ ref, value, isInvalid, onChange }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => ({ clear: () => inputRef.current.clear() }));

  // Paste and SMS autofill put the whole code into the focused cell.
  function distributeDigits(text, startIndex) {
    const digits = text.replace(/\D/g, '');
    inputRef.current.setValue(
      digits.length >= CODE_LENGTH
        ? digits.slice(-CODE_LENGTH)
        : (value.slice(0, startIndex) + digits).slice(0, CODE_LENGTH),
    );
  }

  function handleCellChange(text, index) {
    if (!/^\d?$/.test(text)) distributeDigits(text, index);
  }

  // The library discards text with spaces or punctuation, such as "482 913 ".
  function handleNativeChange({ nativeEvent: { text } }) {
    const code = text.replace(/\s/g, '').match(/\d{6}/)?.[0];
    if (code && /[^\da-z]/i.test(text)) inputRef.current.setValue(code);
  }

  return (
    <OtpTextInput
      ref={inputRef}
      autoFocus
      inputCount={CODE_LENGTH}
      maxLength={undefined}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      accessibilityLabel={t('verify.digit')}
      handleTextChange={text => isPartialCode(text) && onChange(text)}
      handleCellTextChange={handleCellChange}
      onChange={handleNativeChange}
      tintColor={isInvalid ? colors.riskHighGraphic : colors.textBrand}
      offTintColor={isInvalid ? colors.riskHighGraphic : colors.borderControl}
      containerStyle={styles.row}
      textInputStyle={styles.cell}
    />
  );
}
