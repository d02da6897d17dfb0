import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: path.join(__dirname, '*.js'),
  testIgnore: '*.config.js',
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 30_000 },
  projects: [
    {
      name: 'screenshots',
      grep: /@screenshots/,
      use: { reducedMotion: 'reduce' },
    },
    { name: 'small-account', grep: /@small-account/ },
    // Last, because it advances the server's clock.
    { name: 'large-account', grep: /@large-account/ },
  ],
});
