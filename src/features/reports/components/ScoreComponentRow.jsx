import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Tag } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { UNKNOWN_VALUE, useFormatters } from '../../../utils';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { isComponentUnknown } from '../utils/riskBands';
import { createStyles } from './ScoreComponentRow.styles';

const DIGIT_WIDTH = 9;
// The width of " × 10" in the formula column.
const WEIGHT_WIDTH = 26;
// With more digits, the label and the bar do not fit side by side.
const MAX_INLINE_DIGIT_COUNT = 3;

const COVERAGE_TAGS = {
  stale: { tone: 'medium', labelKey: 'breakdown.stale' },
  unchecked: { tone: 'neutral', labelKey: 'common:notChecked' },
};

/**
 * One input of the score. `scalePoints` fill the bar and set the width of the
 * number columns, so that all rows align.
 */
export function ScoreComponentRow({ component, label, tone, scalePoints }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { formatCount } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const digitCount = formatCount(scalePoints).length;
  const isStacked = useIsNarrow() || digitCount > MAX_INLINE_DIGIT_COUNT;

  const { recordCount, weight, points, coverageState } = component;
  const coverageTag = COVERAGE_TAGS[coverageState];
  const color = points > 0 ? 'textPrimary' : 'textSecondary';
  const numberWidth = digitCount * DIGIT_WIDTH;
  const formatNumber = number =>
    isComponentUnknown(component) ? UNKNOWN_VALUE : formatCount(number);
  const barStyle = {
    width: `${(100 * points) / scalePoints}%`,
    backgroundColor: tones[tone].graphic,
  };

  return (
    <View accessible style={styles.row}>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <AppText
          variant="bodySmall"
          color={color}
          style={!isStacked && styles.inlineLabel}
        >
          {label}
        </AppText>
        <View style={[styles.graphic, !isStacked && styles.inlineGraphic]}>
          {(!coverageTag || points > 0) && (
            <View style={styles.track}>
              <View style={[styles.bar, barStyle]} />
            </View>
          )}
          {coverageTag && (
            <Tag tone={coverageTag.tone} label={t(coverageTag.labelKey)} />
          )}
        </View>
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        style={[
          styles.number,
          { minWidth: (numberWidth + WEIGHT_WIDTH) * fontScale },
        ]}
      >
        {`${formatNumber(recordCount)} × ${weight}`}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={color}
        align="right"
        style={[styles.number, { minWidth: numberWidth * fontScale }]}
      >
        {formatNumber(points)}
      </AppText>
    </View>
  );
}
