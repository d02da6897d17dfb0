import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatCount } from '../../../utils';
import { listBadges } from '../badges';
import { COVERAGE_LABEL_KEYS, getDimensionTone } from '../../companies';
import { createStyles } from './RiskBadges.styles';

// Below this width, at the default font scale, the badges use two columns.
const FOUR_COLUMN_MINIMUM_WIDTH = 360;

function RiskBadge({ dimension, count, targetKey, isWide, onPress }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const label = t(`badges.${dimension.key}`);
  const tone = count > 0 ? getDimensionTone(dimension, count) : undefined;
  const coverageKey = COVERAGE_LABEL_KEYS[dimension.coverageState];
  const coverageText = coverageKey && t(coverageKey);
  const color = coverageText ? 'heroTextSecondary' : 'heroText';

  return (
    <Touchable
      testID={`badge-${dimension.key}`}
      accessibilityLabel={[label, String(count), coverageText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(targetKey)}
      style={[
        styles.badge,
        isWide && styles.wide,
        tone
          ? { borderColor: tones[tone].graphic }
          : coverageText
            ? styles.unchecked
            : styles.checked,
      ]}
    >
      {tone && (
        <LinearGradient
          colors={[tones[tone].fill, colors.backgroundCard]}
          end={{ x: 0.5, y: 1.6 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AppText variant="title" weight="bold" tone={tone} color={color}>
        {formatCount(count)}
      </AppText>
      <View style={styles.labels}>
        <AppText variant="caption" weight="medium" tone={tone} color={color}>
          {label}
        </AppText>
        {coverageText && (
          <AppText variant="micro" tone={tone} color={color}>
            {coverageText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function RiskBadges({ profile, dimensions, onPress }) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale < FOUR_COLUMN_MINIMUM_WIDTH;
  return (
    <View style={styles.badges}>
      {listBadges(profile, dimensions).map(badge => (
        <RiskBadge
          key={badge.dimension.key}
          {...badge}
          isWide={isWide}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
