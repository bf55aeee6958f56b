import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/chromium';

const PORT = 8097;
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  outputDir: '../build/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '..',
    // Requesting the bundle builds it before the first test starts.
    url: `${BASE_URL}/dev/index.bundle?platform=web`,
    timeout: 600_000,
  },
});
