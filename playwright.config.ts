import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const BASE_URL = 'http://127.0.0.1:8090';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  // A production bundle of the dev entry.
  webServer: {
    command: 'npm run preview',
    url: BASE_URL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
    { name: 'benchmark', testDir: 'bench', testMatch: '*.spec.ts' },
  ],
});
