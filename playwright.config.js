import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: path.join(__dirname, 'e2e/support/buildBundle.js'),
  outputDir: path.join(__dirname, 'test-results'),
  reporter: 'list',
  // The tests share one server, whose clock and registry some of them change.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev.end_to_end',
      cwd: path.join(__dirname, 'server'),
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health/ready`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `npx expo start dev --offline --no-dev --port ${APP_PORT}`,
      cwd: __dirname,
      env: {
        CI: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: API_URL,
      },
      url: APP_URL,
      timeout: 180_000,
    },
  ],
});
