import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useStyles, useTheme } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './Logo.styles';

export function Logo({ size = 30, showName = true, onHero = false, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('appName')}
      style={[styles.row, style]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={colors.brandFill} />
        <G
          fill="none"
          stroke={colors.brandFillText}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M29 26h17a24 24 0 0 1 0 48H29zM64 67l13 13"
            strokeWidth={7.5}
          />
          <Path d="M40 50l7 7 11-13" strokeWidth={6} />
        </G>
      </Svg>
      {showName && (
        <AppText variant="title" color={onHero ? 'heroText' : 'textPrimary'}>
          {t('appName')}
        </AppText>
      )}
    </View>
  );
}
