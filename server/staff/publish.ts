import { dirname } from 'node:path';
import type { Database } from '../db/database';
import { Findings } from './findings';
import { jsonDraft, readJson } from './publishing/jsonDraft';
import type { PublishReport, PublishSettings } from './publishing/publication';
import { publishDraft } from './publishing/publishDraft';

/** Publishes `{subjects, questions, simulations}`, or throws a `StaffError`. */
export async function publishContent(
  db: Database,
  content: unknown,
  settings: PublishSettings,
): Promise<PublishReport> {
  const draft = jsonDraft(content);
  return publishDraft(db, () => draft, new Findings(), settings);
}

export async function publishFile(
  db: Database,
  path: string,
  options: Partial<PublishSettings> = {},
): Promise<PublishReport> {
  return publishContent(db, await readJson(path), {
    imageFolder: dirname(path),
    ...options,
  });
}
