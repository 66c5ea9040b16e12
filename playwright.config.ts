import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'bench', testDir: 'test/bench' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 1280, height: 900 },
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
  webServer: { command: `npx sirv dev/dist --dev --quiet --host localhost --port ${port}`, port },
});
