import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { referralSchema } from '../utils/referralSchema';

/** Names the invalid fields after a submission, because they can be scrolled out of view. */
export function useInvalidFieldsNote(control) {
  const { t } = useTranslation('referrals');
  const { errors, isSubmitted } = useFormState({ control });
  const labels = Object.keys(referralSchema.shape)
    .filter(name => errors[name])
    .map(name => t(`fields.${name}`));
  return isSubmitted && labels.length > 0
    ? t('form.invalidFields', { fields: labels.join(t('form.fieldSeparator')) })
    : undefined;
}
