import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const EXPORT_PORT = Number(process.env.E2E_PORT ?? 8123);
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;
/** Set E2E_BASE_URL to test an app that is already being served, and skip the export. */
const runningAppUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? EXPORT_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testIgnore: ['**/screenshots/**', '**/benchmark/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      // Hermes has no JIT.
      use: { launchOptions: { executablePath: findChromium(), args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npm run export:preview && tsx e2e/support/serveExport.ts dev/dist ${EXPORT_PORT}`,
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
