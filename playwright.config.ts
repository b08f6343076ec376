import { defineConfig } from '@playwright/test';

import { API_PORT, APP_URL, CHROMIUM_PATH, WEB_SERVERS } from './e2e/support/environment';
import { PHONE_CONTEXT_OPTIONS } from './e2e/support/phone';

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  // The tests share one database, and the seeded staff account's order board.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: WEB_SERVERS,
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: APP_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM_PATH,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--no-pings',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.ts' },
  ],
});
