import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './RatioDefinition.styles';

export function RatioDefinition({ ratio, currency }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { formatExactMoney, getLabel } = useFormatters();
  return (
    <View style={styles.definition}>
      <AppText variant="label">{getLabel(ratio.formula)}</AppText>
      {ratio.operands.map(({ key, label, value }) => (
        <View key={key} style={styles.operand}>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {getLabel(label)}
          </AppText>
          <AppText variant="caption" weight="medium">
            {value === null
              ? t('ratios.missingOperand')
              : formatExactMoney(value, currency)}
          </AppText>
        </View>
      ))}
      <AppText variant="micro" color="textSecondary">
        {t(ratio.isHigherBetter ? 'ratios.higherBetter' : 'ratios.lowerBetter')}
      </AppText>
    </View>
  );
}
