const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Metro does not tree-shake: these package roots add 3 MB to the bundle.
const restrictedPaths = [
  {
    name: 'lucide-react-native',
    message: 'Import one icon: lucide-react-native/icons/search.',
  },
  { name: 'date-fns', message: 'Import one function: date-fns/format.' },
  {
    name: 'date-fns/locale',
    message: 'Import one locale: date-fns/locale/zh-CN.',
  },
];

const devPattern = {
  regex: '^\\.{1,2}/(.*/)?dev(/|$)',
  message: 'Production code must not import from dev/.',
};

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    'test-results/',
    '**/.expo/',
    'src/api/generated/*.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  { rules: { 'no-restricted-imports': ['error', { paths: restrictedPaths }] } },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { paths: restrictedPaths, patterns: [devPattern] },
      ],
    },
  },
  {
    files: ['**/__tests__/**/*.{js,jsx}', 'src/testing/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.config.js', '{.ci,e2e,plugins,scripts}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
]);
