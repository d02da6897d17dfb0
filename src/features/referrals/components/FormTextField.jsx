import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import { useFormatters } from '../../../utils';
import { FIELD_RULES, MAX_AMOUNT } from '../utils/referralSchema';

/** `getHint` receives the current text. */
export function FormTextField({
  control,
  name,
  getHint,
  onChangeText,
  ...inputProps
}) {
  const { t } = useTranslation('referrals');
  const { formatCount, formatMoney } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText =
    error &&
    t(`validation.${error.message}`, {
      min: FIELD_RULES[name].minLength,
      max: formatCount(FIELD_RULES[name].maxLength),
      maxAmount: formatMoney(MAX_AMOUNT),
    });

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={ref}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      value={value}
      error={errorText}
      hint={getHint?.(value)}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
