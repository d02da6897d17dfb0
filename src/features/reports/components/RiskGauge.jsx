import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { UNKNOWN_VALUE } from '../../../utils';
import {
  getBandIndex,
  getLevelBasis,
  isComponentUnknown,
  MAX_SCORE,
  RISK_BANDS,
} from '../utils/riskBands';
import { createStyles } from './RiskGauge.styles';

const WIDTH = 156;
const HEIGHT = 90;
const CENTER = WIDTH / 2;
const RADIUS = 66;
// Score units removed at each inner end of a band, to fit its round cap.
const BAND_INSET = 3.4;

function getPoint(score) {
  const angle = Math.PI * (1 - score / MAX_SCORE);
  return {
    x: CENTER + RADIUS * Math.cos(angle),
    y: CENTER - RADIUS * Math.sin(angle),
  };
}

function getBandPath({ min, max }) {
  const start = getPoint(min === 0 ? min : min - 0.5 + BAND_INSET);
  const end = getPoint(max === MAX_SCORE ? max : max + 0.5 - BAND_INSET);
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/**
 * Marks `risk.score`. When the score does not decide the level, only the
 * level's band has colour, so a flagged or unchecked company is never on green.
 */
export function RiskGauge({ risk }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const basis = getLevelBasis(risk);
  const hasScore = !risk.components.every(isComponentUnknown);
  const marker = getPoint(risk.score);
  const inkColor = basis === 'incomplete' ? 'textSecondary' : 'textPrimary';
  const hasColor = index =>
    basis === 'matched' || index === getBandIndex(risk.level);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(hasScore ? 'gauge.label' : 'gauge.unknownLabel', {
        score: risk.score,
        level: t(`common:riskLevel.${risk.level}`),
      })}
      style={{ width: WIDTH }}
    >
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          {RISK_BANDS.map((band, index) => (
            <Path
              key={band.level}
              d={getBandPath(band)}
              fill="none"
              stroke={
                hasColor(index)
                  ? tones[band.level].graphic
                  : colors.disabledFill
              }
              strokeWidth={11}
              strokeLinecap="round"
            />
          ))}
          {hasScore && (
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={8}
              fill={colors.backgroundCard}
              stroke={colors[inkColor]}
              strokeWidth={3.5}
            />
          )}
        </Svg>
        <AppText
          variant="score"
          color={inkColor}
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.score}
        >
          {hasScore ? risk.score : UNKNOWN_VALUE}
        </AppText>
      </View>
      <View style={styles.scale}>
        <AppText
          variant="micro"
          color="textSecondary"
          align="center"
          style={styles.bound}
        >
          0
        </AppText>
        <AppText
          variant="micro"
          color="textSecondary"
          align="center"
          style={styles.caption}
        >
          {t('gauge.caption')}
        </AppText>
        <AppText
          variant="micro"
          color="textSecondary"
          align="center"
          style={styles.bound}
        >
          {MAX_SCORE}
        </AppText>
      </View>
    </View>
  );
}
