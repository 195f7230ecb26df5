import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { Workbook, type Worksheet } from 'exceljs';
import { sql } from 'kysely';
import { runStaffTool } from '../../server/staff/cli/runStaffTool';
import { loadStoredContent } from '../../server/staff/publishing/storedContent';
import { startTestServer, type TestServer } from '../support/testServer';

export type SheetRow = Record<string, unknown>;

export const row = (n: number, cells: SheetRow = {}): SheetRow => ({
  Codice: `q${n}`,
  Materia: 'Cardiologia',
  Domanda: `Qual è la risposta alla domanda ${n}?`,
  A: 'Aorta',
  B: 'Mitrale',
  C: 'Tricuspide',
  D: 'Polmonare',
  E: 'Coronaria',
  Corretta: 'B',
  ...cells,
});

export const rows = (count: number, cells: SheetRow = {}) =>
  Array.from({ length: count }, (_, i) => row(i + 1, cells));

export const csvText = (sheet: SheetRow[], delimiter = ';') =>
  stringify(sheet, { header: true, delimiter });

export async function staff(env: NodeJS.ProcessEnv, ...words: string[]) {
  let out = '';
  let err = '';
  const status = await runStaffTool(words, {
    env,
    writeOut: text => (out += text),
    writeErr: text => (err += text),
  });
  return { status, out, err };
}

/** A folder, the staff tool, and a running server whose content is emptied before each test. */
export function setUpDesk() {
  const folder = mkdtempSync(join(tmpdir(), 'corsia-staff-'));
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    await sql`
      delete from users; delete from simulations; delete from questions;
      delete from topics; delete from subjects; delete from images
    `.execute(server.db);
  });
  afterAll(async () => {
    await server.stop();
    rmSync(folder, { recursive: true });
  });

  const run = (words: string[]) =>
    staff({ DATABASE_URL: server.database.url }, ...words);
  const stored = () => loadStoredContent(server.db);
  function file(name: string, content: string | Uint8Array) {
    const path = join(folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    return path;
  }

  return {
    folder,
    file,
    stored,
    get server() {
      return server;
    },
    csv: (sheet: SheetRow[]) => file('domande.csv', csvText(sheet)),
    json: (content: unknown) => file('content.json', JSON.stringify(content)),
    async xlsx(sheet: SheetRow[], edit?: (sheet: Worksheet) => void) {
      const workbook = new Workbook();
      const worksheet = workbook.addWorksheet('Domande');
      worksheet.addRows([Object.keys(sheet[0]), ...sheet.map(Object.values)]);
      edit?.(worksheet);
      return file(
        'domande.xlsx',
        Buffer.from(await workbook.xlsx.writeBuffer()),
      );
    },
    /** Runs a command that must succeed, and gives its output. */
    async done(...words: string[]) {
      const { status, out, err } = await run(words);
      if (status !== 0) throw new Error(err);
      return out;
    },
    /** Runs a command that must fail and change no content, and gives its problems. */
    async refused(...words: string[]) {
      const before = await stored();
      const { status, out, err } = await run(words);
      expect({ status, out }).toEqual({ status: 1, out: '' });
      expect(await stored()).toEqual(before);
      return err;
    },
    async questions() {
      const { questions } = await stored();
      return [...questions.values()]
        .map(question => question.record)
        .sort((a, b) => a.id.localeCompare(b.id, 'en', { numeric: true }));
    },
  };
}

export const AS_SIMULATION = [
  '--simulation',
  'marzo',
  '--title',
  'Marzo',
  '--password',
  'prova',
  '--at',
  '2025-03-01',
];
