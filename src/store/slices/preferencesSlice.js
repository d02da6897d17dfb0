import { createSlice } from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];
export const LANGUAGE_PREFERENCES = ['system', 'zh', 'en'];

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system', language: 'system' },
  reducers: {
    themeSelected: (state, { payload: theme }) => ({ ...state, theme }),
    languageSelected: (state, { payload: language }) => ({
      ...state,
      language,
    }),
  },
  selectors: {
    selectThemePreference: preferences => preferences.theme,
    selectLanguagePreference: preferences => preferences.language,
  },
});

export const { themeSelected, languageSelected } = preferencesSlice.actions;
export const { selectThemePreference, selectLanguagePreference } =
  preferencesSlice.selectors;
