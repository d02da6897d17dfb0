import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { AppText } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { layOutBand, layOutLabels, MARKER_RADIUS } from '../bandLayout';
import { formatRatio } from '../formatting';
import { useChartWidth } from '../hooks/useChartWidth';
import { createStyles } from './QuartileBand.styles';

const CENTER_Y = 10;
const CHARACTER_WIDTH = 7.5;
const LABEL_HEIGHT = 15;
const MAX_FONT_SCALE = 1.4;

/** A dot, or an arrowhead that points off the scale for an outlier. */
function CompanyMarker({ x, overflow }) {
  const { colors } = useTheme();
  const paint = {
    fill: colors.actionFill,
    stroke: colors.backgroundCard,
    strokeWidth: 2,
  };
  if (overflow === 0) {
    return <Circle cx={x} cy={CENTER_Y} r={MARKER_RADIUS} {...paint} />;
  }
  const tipX = x + overflow * MARKER_RADIUS;
  const baseX = x - overflow * MARKER_RADIUS;
  return (
    <Polygon
      points={`${baseX},1 ${tipX},${CENTER_Y} ${baseX},${2 * CENTER_Y - 1}`}
      strokeLinejoin="round"
      {...paint}
    />
  );
}

function CenteredBar({ x, width, height, fill }) {
  const bounds = { x, y: CENTER_Y - height / 2, width, height };
  return <Rect {...bounds} rx={Math.min(4, width / 2)} fill={fill} />;
}

/** Draws the quartiles of `benchmark`, and a marker at `value` unless it is null. */
export function QuartileBand({ benchmark, value, format }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [width, onLayout] = useChartWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const { quartiles, marker } = layOutBand(benchmark, value, width);
  const [p25X, medianX, p75X] = quartiles;
  const labels = [benchmark.p25, benchmark.median, benchmark.p75].map(
    quartile => formatRatio(quartile, format),
  );
  const [p25, median, p75] = labels;
  const characterCount = Math.max(...labels.map(label => label.length)) + 0.5;
  const labelWidth = characterCount * CHARACTER_WIDTH * fontScale;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('ratios.quartiles', { p25, median, p75 })}
      style={styles.band}
      onLayout={onLayout}
    >
      <Svg width="100%" height={2 * CENTER_Y}>
        <CenteredBar
          x={0}
          width={width}
          height={8}
          fill={colors.backgroundInset}
        />
        <CenteredBar
          x={p25X}
          width={p75X - p25X}
          height={12}
          fill={colors.chartBand}
        />
        <CenteredBar
          x={medianX - 1}
          width={2}
          height={2 * CENTER_Y}
          fill={colors.chartMedian}
        />
        {marker && <CompanyMarker {...marker} />}
      </Svg>
      <View style={{ height: LABEL_HEIGHT * fontScale }}>
        {layOutLabels(quartiles, labelWidth, width).map((center, index) => (
          <AppText
            key={index}
            variant="micro"
            color="textSecondary"
            align="center"
            weight={index === 1 ? 'semibold' : 'regular'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.label,
              // Twice the estimated width, so that a wider font cannot wrap.
              { left: center - labelWidth, width: 2 * labelWidth },
            ]}
          >
            {labels[index]}
          </AppText>
        ))}
      </View>
    </View>
  );
}
