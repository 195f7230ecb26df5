import { LruMap } from 'toad-cache';
import type { AttemptRow } from '../db/attemptRows';

/** A national cohort, with some to spare. */
const MAX_PHONES_REMEMBERED = 25_000;
/** A full paper's sheet is about 2.5 KB. */
const MAX_SHEET_BYTES = 4_096;

/** The sheet's bytes are kept as text: a replaced buffer is freed much later. */
type KeptRow = Omit<AttemptRow, 'sheet'> & { sheet: string };

/**
 * The running simulation as each sign-in last saved it through this process.
 * Only a guess at what is stored: the write that builds on it checks it.
 */
export class LastSaves {
  private readonly rows: LruMap<KeptRow> = new LruMap(MAX_PHONES_REMEMBERED);

  get(sessionId: string, attemptId: string): AttemptRow | undefined {
    const row = this.rows.get(sessionId);
    return row?.id === attemptId
      ? { ...row, sheet: Buffer.from(row.sheet, 'latin1') }
      : undefined;
  }

  keep(sessionId: string, row: AttemptRow): void {
    const isWorthKeeping =
      row.state === 'in_progress' &&
      row.simulation_id !== null &&
      row.sheet.length <= MAX_SHEET_BYTES;
    if (isWorthKeeping) {
      const sheet = Buffer.from(row.sheet).toString('latin1');
      this.rows.set(sessionId, { ...row, sheet });
    } else {
      this.rows.delete(sessionId);
    }
  }
}
