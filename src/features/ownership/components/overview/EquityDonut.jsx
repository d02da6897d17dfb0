import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { AppText } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { createStyles, INNER_RADIUS, RADIUS } from './EquityDonut.styles';

export function EquityDonut({ slices, capital }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const data = slices
    .map(({ colorName, shareRatio }) => ({
      value: Number(shareRatio),
      color: colors[colorName ?? 'disabledFill'],
    }))
    .filter(({ value }) => value > 0);
  return (
    <View testID="equity-donut" style={styles.donut}>
      <View aria-hidden style={styles.chart}>
        <PieChart
          donut
          data={data}
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.backgroundCard}
          strokeColor={colors.backgroundCard}
          strokeWidth={data.length > 1 ? 2 : 0}
        />
      </View>
      {capital && (
        <View accessible style={styles.center}>
          <AppText
            variant="bodyStrong"
            align="center"
            maxFontSizeMultiplier={1.1}
          >
            {formatMoney(capital.amount, capital.currency)}
          </AppText>
          <AppText
            variant="micro"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
          >
            {t('equity.capital')}
          </AppText>
        </View>
      )}
    </View>
  );
}
