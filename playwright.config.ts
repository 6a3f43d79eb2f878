import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, actionTimeout: 20_000, screenshot: 'only-on-failure', launchOptions: chromiumOptions() },
});
