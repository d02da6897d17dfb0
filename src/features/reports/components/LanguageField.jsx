import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components';

const LANGUAGE_ORDER = ['zh', 'en'];

/** The control for the `language` field of the form that owns `control`. */
export function LanguageField({ control }) {
  const { t } = useTranslation('reports');
  const { field } = useController({ control, name: 'language' });
  return (
    <SegmentedControl
      label={t('builder.language')}
      options={LANGUAGE_ORDER.map(value => ({
        value,
        label: t(`builder.languages.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
