// Browser tests: the development entry in the Chromium named by CHROMIUM_PATH or found on PATH.
import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/support/chromium.js';
import { APP_PORT, PORT } from './test/browser/support/ports.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'node dev/run.js',
    // CI=1 turns off Metro's file watcher, so that an edit cannot reload the app during a test.
    env: { PORT: String(PORT), APP_PORT: String(APP_PORT), CI: '1' },
    wait: { stdout: /Open http/ },
    timeout: 300_000,
  },
});
