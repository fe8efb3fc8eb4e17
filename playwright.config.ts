import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/automation/findChromium';

const previewPort = process.env.PREVIEW_PORT ?? '8090';

export default defineConfig({
  timeout: 60_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --port ${previewPort}`,
    port: Number(previewPort),
    // With PREVIEW_PORT set, the tests can run against `npm run dev` instead of an export.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: 'captureScreenshots.ts' },
  ],
});
