import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'bench', testMatch: '*.spec.ts' },
  ],
});
