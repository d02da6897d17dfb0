import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FieldError, SegmentedControl } from '../../../components';
import { useStyles } from '../../../theme';
import { STAGES } from '../utils/referralSchema';
import { createStyles } from './StageField.styles';

export function StageField({ control }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name: 'stage' });
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t('fields.stage')}
      </AppText>
      <SegmentedControl
        label={t('fields.stage')}
        options={STAGES.map(value => ({ value, label: t(`stages.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error && t('validation.stage')} />
    </View>
  );
}
