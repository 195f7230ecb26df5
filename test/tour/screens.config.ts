import { defineConfig } from '@playwright/test';
import { languageSchema } from '../../core/records/account';
import flows from '../../playwright.config';
import type { Device } from './captures';
import type { TourOptions } from './fixtures';

/** The app picks its sizes at launch: a small phone's differ, so it has a tour of its own. */
const LAUNCHES: Device[][] = [[390, 'tablet'], [320]];

export default defineConfig<TourOptions>({
  ...flows,
  testDir: '../flows',
  testMatch: 'tour.spec.ts',
  globalSetup: '../flows/support/prepareRun.ts',
  globalTeardown: './contactSheets.ts',
  metadata: { bundle: 'production' },
  timeout: 600_000,
  projects: languageSchema.options.flatMap(language =>
    LAUNCHES.map(devices => ({
      name: `${language}-${devices[0]}`,
      use: { tour: { language, devices, captured: true } },
    })),
  ),
});
