import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/support/chromium.ts';

export default defineConfig({
  globalSetup: './test/support/template-database.ts',
  fullyParallel: true,
  // Each worker's server holds up to 12 of PostgreSQL's 100 connections.
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
});
