import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_500Medium_Italic } from '@expo-google-fonts/inter/500Medium_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The font map for expo-font's `useFonts`. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_500Medium_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
};

const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  italic: 'Inter_500Medium_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  italic: '600',
  semibold: '600',
  bold: '700',
};

const textVariants = {
  score: { fontSize: 40, lineHeight: 46, weight: 'bold' },
  display: { fontSize: 28, lineHeight: 34, weight: 'semibold' },
  headline: { fontSize: 22, lineHeight: 28, weight: 'semibold' },
  title: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  heading: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  subheading: { fontSize: 15, lineHeight: 20, weight: 'semibold' },
  bodyLarge: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  bodyStrong: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'medium' },
  bodySmall: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  tag: { fontSize: 11, lineHeight: 15, weight: 'semibold' },
  micro: { fontSize: 11, lineHeight: 15, weight: 'regular' },
};

const MAX_FONT_SCALE = 2;
const MAX_HEADLINE_FONT_SCALE = 1.5;

/** Returns the limit on the system's font scale, which reaches 3.6 on iOS. */
export function getMaxFontScale(variant) {
  return textVariants[variant].fontSize >= textVariants.headline.fontSize
    ? MAX_HEADLINE_FONT_SCALE
    : MAX_FONT_SCALE;
}

/**
 * Returns the text style of `variant`. Inter has no Han glyphs and fallback
 * glyphs ignore the weight of a font file, so `isChinese` selects the system
 * font with an explicit weight.
 */
export function getTextStyle(variant, { weight, isChinese = false } = {}) {
  const { weight: defaultWeight, ...size } = textVariants[variant];
  const weightName = weight ?? defaultWeight;
  return isChinese
    ? {
        ...size,
        fontFamily: 'System',
        fontWeight: SYSTEM_FONT_WEIGHTS[weightName],
      }
    : { ...size, fontFamily: fontFamilies[weightName], fontWeight: '400' };
}

/** Inter styles by variant, for inputs and third-party components. */
export const typography = Object.fromEntries(
  Object.keys(textVariants).map(variant => [variant, getTextStyle(variant)]),
);
