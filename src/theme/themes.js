import { darkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { typography } from './typography';

function createTones(colors) {
  const createTone = (text, fill, graphic) => ({ text, fill, graphic });
  return {
    neutral: createTone(
      colors.textSecondary,
      colors.backgroundInset,
      colors.borderControl,
    ),
    brand: createTone(colors.textBrand, colors.brandSubtle, colors.brandFill),
    info: createTone(colors.infoText, colors.infoFill, colors.chartSeries1),
    low: createTone(
      colors.riskLowText,
      colors.riskLowFill,
      colors.riskLowGraphic,
    ),
    medium: createTone(
      colors.riskMediumText,
      colors.riskMediumFill,
      colors.riskMediumGraphic,
    ),
    high: createTone(
      colors.riskHighText,
      colors.riskHighFill,
      colors.riskHighGraphic,
    ),
  };
}

function createTheme(colors, isDark) {
  const tones = createTones(colors);
  return { isDark, colors, tones, spacing, radii, sizes, typography };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
