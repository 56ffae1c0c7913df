import { defineConfig } from '@playwright/test';

import { chromiumPath } from './scripts/chromium';
import { APP_URL } from './scripts/launch';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: { executablePath: chromiumPath() }, actionTimeout: 30_000 },
  projects: ['rules', 'e2e', 'screenshots'].map((name) => ({ name, testDir: `tests/${name}` })),
  webServer: {
    command: 'node scripts/run.js scripts/start --throwaway',
    url: APP_URL,
    reuseExistingServer: Boolean(process.env.REUSE_SERVER),
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
