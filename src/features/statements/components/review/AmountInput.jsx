import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText, FieldError, InputBox } from '../../../../components';
import { useStyles } from '../../../../theme';
import { UNKNOWN_VALUE, useFormatters } from '../../../../utils';
import { convertAmountText, parseAmount } from '../../../../utils/amountText';
import { createStyles } from './AmountInput.styles';

// Each platform's keypad that has both a minus sign and a decimal point.
const KEYBOARD_TYPE = Platform.select({
  android: 'numeric',
  default: 'numbers-and-punctuation',
});
const MAX_TEXT_LENGTH = 40;

/**
 * Shows the resulting amount while focused, and rewrites it in `unit` on blur.
 * `layout` is from `getAmountLayout`.
 */
export function AmountInput({
  name,
  columnTitle,
  layout,
  text,
  unit,
  currency,
  autoFocus,
  onChangeText,
}) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const { formatExactMoney } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const { amount, error } = parseAmount(text, unit);
  // A valid amount passes through invalid prefixes, such as "1,2".
  const visibleError = isFocused ? undefined : error;
  const isStacked = layout === 'stacked';

  function handleBlur() {
    setIsFocused(false);
    const normalizedText = convertAmountText(text, unit);
    if (normalizedText !== text) onChangeText(normalizedText);
  }

  return (
    <View style={[styles.field, !isStacked && styles.column]}>
      {isStacked && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {columnTitle}
        </AppText>
      )}
      <InputBox
        accessibilityLabel={`${name}, ${columnTitle}`}
        value={text}
        placeholder={UNKNOWN_VALUE}
        invalid={Boolean(visibleError)}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.box}
        inputStyle={[styles.input, layout === 'compact' && styles.compactInput]}
      />
      <FieldError message={visibleError && t(`amountErrors.${visibleError}`)} />
      {isFocused && amount ? (
        <AppText variant="caption" color="textSecondary" align="right">
          {formatExactMoney(amount, currency)}
        </AppText>
      ) : null}
    </View>
  );
}
