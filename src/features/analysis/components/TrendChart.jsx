import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { describePeriod } from '../../statements';
import { useChartWidth } from '../hooks/useChartWidth';
import { layOutBars } from '../trend';
import { createStyles } from './TrendChart.styles';

const CHART_HEIGHT = 112;
const BAR_WIDTH = 30;
const MINIMUM_COLUMN_WIDTH = 84;
const POSITIVE_CORNERS = { borderTopLeftRadius: 4, borderTopRightRadius: 4 };
const NEGATIVE_CORNERS = {
  borderBottomLeftRadius: 4,
  borderBottomRightRadius: 4,
};

/** One bar for each of `periods`, above its value. Columns that do not fit scroll. */
export function TrendChart({ periods, values, currentPeriod, formatValue }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useChartWidth();
  const columnWidth = Math.max(
    width / periods.length,
    MINIMUM_COLUMN_WIDTH * fontScale,
  );
  const chartWidth = columnWidth * periods.length;
  const { baseline, bars } = layOutBars(values, CHART_HEIGHT);

  function getBarColor(isNegative, index) {
    if (isNegative) return colors.riskHighGraphic;
    return periods[index] === currentPeriod
      ? colors.actionFill
      : colors.chartMedian;
  }

  const stackData = bars.map(({ offset, length, isNegative }, index) => ({
    stacks: [
      { value: offset, color: 'transparent' },
      {
        value: length,
        color: getBarColor(isNegative, index),
        ...(isNegative ? NEGATIVE_CORNERS : POSITIVE_CORNERS),
      },
    ],
  }));
  // gifted-charts can apply `initialSpacing` twice, so an empty bar indents the first column.
  const spacer = {
    stacks: [{ value: 0, color: 'transparent', barWidth: 1 }],
    spacing: (columnWidth - BAR_WIDTH) / 2 - 1,
  };

  function scrollToCurrentPeriod() {
    const columnEnd = (periods.indexOf(currentPeriod) + 1) * columnWidth;
    scrollRef.current?.scrollTo({
      x: Math.max(0, columnEnd - width),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={onLayout}
      onContentSizeChange={scrollToCurrentPeriod}
    >
      <View style={{ width: chartWidth }}>
        <View aria-hidden style={styles.chart}>
          <BarChart
            stackData={[spacer, ...stackData]}
            width={chartWidth}
            height={CHART_HEIGHT}
            maxValue={CHART_HEIGHT}
            barWidth={BAR_WIDTH}
            spacing={columnWidth - BAR_WIDTH}
            initialSpacing={0}
            endSpacing={0}
            disablePress
            disableScroll
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            showReferenceLine1
            referenceLine1Position={baseline}
            referenceLine1Config={{
              type: 'solid',
              color: colors.borderControl,
              thickness: 1,
              width: chartWidth,
            }}
          />
        </View>
        <View style={styles.columns}>
          {periods.map((period, index) => (
            <View accessible key={period} style={styles.column}>
              <AppText
                variant="caption"
                weight={period === currentPeriod ? 'bold' : 'medium'}
                align="center"
              >
                {formatValue(values[index])}
              </AppText>
              <AppText variant="micro" color="textSecondary" align="center">
                {describePeriod(period, t)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
