export { durations, radii, sizes, spacing } from './metrics';
export { ThemeProvider, useStyles, useTheme } from './ThemeProvider';
export { darkTheme, lightTheme } from './themes';
export { fontAssets, getMaxFontScale, getTextStyle } from './typography';
export { useHasLargeText } from './useHasLargeText';
