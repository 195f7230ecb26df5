import { dirname } from 'node:path';
import type { Database } from '../db/database';
import { Findings, StaffError } from './findings';
import { withDefaults } from './publishing/jsonDefaults';
import { jsonDraft, readJson, unreadNames } from './publishing/jsonDraft';
import type { PublishReport, PublishSettings } from './publishing/publication';
import { publishDraft } from './publishing/publishDraft';
import { readQuestionRows } from './sheet/questionRows';
import { sheetDraft } from './sheet/sheetDraft';
import type { SheetSettings } from './sheet/sheetSettings';
import { quoted } from './wording';

export type FileOptions = Partial<PublishSettings> & SheetSettings;

const PAPER_OPTIONS = [
  'title',
  'password',
  'minutes',
  'at',
  'instructions',
] as const;
const SHEET_OPTIONS = ['free', 'bank', 'simulation', ...PAPER_OPTIONS] as const;

/** Publishes `{subjects, questions, simulations}`, or throws a `StaffError`. */
export async function publishContent(
  db: Database,
  content: unknown,
  settings: PublishSettings,
): Promise<PublishReport> {
  const draft = jsonDraft(content);
  const findings = new Findings();
  const unread = unreadNames(content);
  if (unread.length > 0)
    findings.note(`Fields left unread: ${unread.map(quoted).join(', ')}.`);
  return publishDraft(
    db,
    stored => withDefaults(draft, stored),
    findings,
    settings,
  );
}

function refuseOptions(
  options: SheetSettings,
  names: readonly (keyof SheetSettings)[],
  reason: string,
): void {
  const given = names.filter(name => options[name] !== undefined);
  if (given.length > 0)
    throw new StaffError(given.map(name => `--${name} ${reason}`));
}

/** Publishes a JSON, CSV or XLSX file, or throws a `StaffError`. */
export async function publishFile(
  db: Database,
  path: string,
  options: FileOptions = {},
): Promise<PublishReport> {
  const settings = {
    ...options,
    imageFolder: options.imageFolder ?? dirname(path),
  };
  settings.progress?.(`Reading ${path}`);
  if (/\.json$/i.test(path)) {
    refuseOptions(
      options,
      SHEET_OPTIONS,
      'is for sheets. A JSON file says this in its records.',
    );
    return publishContent(db, await readJson(path), settings);
  }
  if (options.simulation === undefined) {
    refuseOptions(
      options,
      PAPER_OPTIONS,
      'needs --simulation, which gives the simulation its id.',
    );
  }
  const findings = new Findings();
  const rows = await readQuestionRows(path, findings);
  return publishDraft(
    db,
    stored => sheetDraft(rows, options, stored, findings),
    findings,
    settings,
  );
}
