import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './test/flows/support/browser';
import { RUN_FOLDER } from './test/flows/support/run';

export default defineConfig({
  testDir: 'test/flows',
  testMatch: '*.spec.ts',
  outputDir: path.join(RUN_FOLDER, 'results'),
  globalSetup: './test/flows/support/prepareRun.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
