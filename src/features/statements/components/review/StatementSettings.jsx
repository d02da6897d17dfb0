import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { describePeriod } from '../../utils/periods';
import { describeCurrency, describeUnit } from '../../utils/units';
import { createStyles } from './StatementSettings.styles';

export function StatementSettings({ draft, onOpen }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const settings = [
    {
      name: 'period',
      value: describePeriod(draft.period, t),
      isMissing: draft.period === null,
    },
    {
      name: 'unit',
      value: draft.isUnitConfirmed
        ? describeUnit(draft.unit, draft.currency, t)
        : t('period.unknown'),
      isMissing: !draft.isUnitConfirmed,
    },
    { name: 'currency', value: describeCurrency(draft.currency, t) },
  ];
  return (
    <Card padded={false} style={styles.strip}>
      {settings.map(({ name, value, isMissing }) => (
        <Touchable
          key={name}
          accessibilityLabel={`${t(`${name}.title`)}, ${value}`}
          onPress={() => onOpen(name)}
          style={[styles.setting, isMissing && styles.missing]}
        >
          <View style={styles.title}>
            <AppText variant="caption" color="textSecondary">
              {t(`${name}.title`)}
            </AppText>
            <ChevronDown size={14} color={colors.textSecondary} />
          </View>
          <AppText variant="bodyStrong" tone={isMissing ? 'medium' : undefined}>
            {value}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}
