import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useStyles, useTheme } from '../../theme';
import { createStyles } from './Hero.styles';

const RING_RADII = [48, 88, 128, 168];

export function Hero({ rounded = false, style, children }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  // Covered screens stay mounted and must not keep the status bar light.
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.hero, rounded && styles.rounded, style]}
    >
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden style={styles.rings}>
        <Svg width={200} height={250}>
          {RING_RADII.map((radius, index) => (
            <Circle
              key={radius}
              cx={180}
              cy={72}
              r={radius}
              fill="none"
              stroke={colors.brandFill}
              strokeOpacity={0.2 - index * 0.04}
            />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}
