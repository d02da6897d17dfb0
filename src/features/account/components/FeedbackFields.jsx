import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips, TextField } from '../../../components';
import { useStyles } from '../../../theme';
import { countCharacters, formatCount } from '../../../utils';
import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from '../feedbackSchema';
import { createStyles } from './FeedbackFields.styles';
import { ScreenshotField } from './ScreenshotField';

export function FeedbackFields({ control, disabled }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);
  const { field: category } = useController({ control, name: 'category' });
  const { field: screenshot } = useController({ control, name: 'screenshot' });
  const {
    field: { ref: inputRef, ...text },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const lengths = {
    length: formatCount(countCharacters(text.value)),
    maxLength: formatCount(MAX_FEEDBACK_LENGTH),
  };

  return (
    <>
      <ChoiceChips
        label={t('feedback.category')}
        values={FEEDBACK_CATEGORIES}
        selectedValue={category.value}
        describeValue={value => t(`feedback.categories.${value}`)}
        onSelect={category.onChange}
      />
      <TextField
        ref={inputRef}
        multiline
        editable={!disabled}
        label={t('feedback.text.label')}
        placeholder={t(`feedback.placeholders.${category.value}`)}
        hint={t('feedback.text.length', lengths)}
        error={error && t(`feedback.text.${error.message}`, lengths)}
        value={text.value}
        onChangeText={text.onChange}
        inputStyle={styles.input}
      />
      <ScreenshotField
        value={screenshot.value}
        disabled={disabled}
        onChange={screenshot.onChange}
      />
    </>
  );
}
