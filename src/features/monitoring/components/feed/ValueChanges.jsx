import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { createStyles } from './ValueChanges.styles';

export function ValueChanges({ changes }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  return (
    <View style={styles.changes}>
      {changes.map(({ label, before, after }) => (
        <View key={label.en}>
          <AppText variant="micro" color="textSecondary">
            {getLabel(label)}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {before ? getLabel(before) : t('alert.blankValue')}
            {' → '}
            <AppText variant="bodySmall" weight="semibold">
              {getLabel(after)}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}
