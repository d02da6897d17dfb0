import Mail from 'lucide-react-native/icons/mail';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';

/** The input for the `emailTo` field of the form that owns `control`. */
export function EmailField({ control, ...inputProps }) {
  const { t } = useTranslation('reports');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'emailTo' });
  return (
    <TextField
      ref={ref}
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      icon={Mail}
      value={value}
      error={
        error &&
        t(value.trim() ? 'errors.invalid_request' : 'errors.email_required')
      }
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
