import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const SOAK = '**/*.soak.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: true,
  // Sound is recorded in real time, so the tests must not starve each other.
  workers: '50%',
  reporter: 'list',
  projects: [
    { name: 'quick', testIgnore: SOAK },
    { name: 'soak', testMatch: SOAK },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
});
