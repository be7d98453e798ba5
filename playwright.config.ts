import { defineConfig, type Project } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PORT = 8081;
const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS: Record<string, Project['use']> = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 1024, height: 768 } },
};

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  globalSetup: './e2e/support/build-bundle.ts',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: { viewport: PHONE } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    env: { EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
