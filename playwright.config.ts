import { defineConfig } from '@playwright/test';
import { register } from 'tsx/esm/api';
import { BROWSER_ARGS, browserPath } from './tools/browser';

// Playwright's own compiler cannot read Nest's parameter decorators, so tsx loads the server.
register();

export default defineConfig({
  build: { external: ['**/apps/api/**', '**/packages/shared/**'] },
  testDir: 'e2e',
  globalSetup: './e2e/support/build-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // With no graphics card, drawing through an emulated one only costs time.
    launchOptions: { executablePath: browserPath(), args: [...BROWSER_ARGS, '--disable-gpu-compositing'] },
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    // Each test has a fresh profile, and only the tests of offline launch need the whole app copied into it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
