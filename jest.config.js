const preset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
  // A file's first test also transforms the modules that load lazily.
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@gorhom|@shopify|gifted-charts-core|immer|react-redux|@reduxjs|marked|github-slugger|standard-navigation))',
    ...preset.transformIgnorePatterns.slice(1),
  ],
};
