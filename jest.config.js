const preset = require('jest-expo/jest-preset');

// The modules that call native APIs. Their tests run once for each platform.
const PLATFORM_DIRECTORIES = ['<rootDir>/src/media', '<rootDir>/src/services'];

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];

const commonConfig = {
  testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '<rootDir>/src/testing/setup.js',
    '<rootDir>/src/testing/failOnConsoleOutput.js',
  ],
  // Metro bundles these sources. In the prebuilt files, the worklets plugin misses the gesture callbacks.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': [transformer, babelOptions] },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@gorhom|@shopify|gifted-charts-core|immer|react-redux|@reduxjs|marked|github-slugger|standard-navigation))',
    ...preset.transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  // A file's first test also transforms the modules that load lazily.
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src'],
      testPathIgnorePatterns: PLATFORM_DIRECTORIES,
    },
    ...['ios', 'android'].map(platform => ({
      ...commonConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: PLATFORM_DIRECTORIES,
      // These presets omit the Babel preset, expecting a babel.config.js.
      transform: {
        [SOURCE_PATTERN]: [
          transformer,
          { ...babelOptions, caller: { ...babelOptions.caller, platform } },
        ],
      },
    })),
    {
      displayName: 'plugins',
      roots: ['<rootDir>/plugins'],
      transform: {},
    },
  ],
};
