import { mkdir, rm } from 'node:fs/promises';
import type { FullConfig } from '@playwright/test';
import { seedDatabase } from '../../../dev/database/seed';
import { buildWebBundle } from '../../../dev/host/metro';
import { createTestDatabase } from '../../support/testDatabase';
import { BUNDLE_FILE, RUN_FOLDER } from './run';

/** Once a run: the bundle, and a seeded database for each flow to copy. */
export default async function prepareRun({ metadata }: FullConfig) {
  await mkdir(RUN_FOLDER, { recursive: true });
  const template = await createTestDatabase();
  process.env.CORSIA_FLOW_TEMPLATE = template.name;
  const cleanUp = async () => {
    await template.drop();
    await rm(BUNDLE_FILE, { force: true });
  };

  try {
    await Promise.all([
      buildWebBundle(BUNDLE_FILE, metadata.bundle ?? 'development'),
      seedDatabase(template.db),
    ]);
    // PostgreSQL copies a database only while nobody is connected to it.
    await template.db.destroy();
  } catch (error) {
    await cleanUp();
    throw error;
  }
  return cleanUp;
}
