import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

/** Provides the theme for `mode`: 'light', 'dark' or 'system'. */
export function ThemeProvider({ mode = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

const styleSheetCaches = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

function getStyleSheet(theme, createStyles) {
  const cache = styleSheetCaches.get(theme);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return cache.get(createStyles);
}

/** Returns the style sheet of `createStyles(theme)`, built once per theme. */
export function useStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}
