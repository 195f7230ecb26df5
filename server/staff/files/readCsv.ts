import { basename } from 'node:path';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { StaffError } from '../findings';
import { quoted } from '../wording';
import { readText } from './readText';
import {
  checkRowCount,
  HEADER_SEARCH_ROWS,
  tidyCell,
  type Row,
  type Table,
} from './table';

/** Tells a row that was split at the right separator. */
export type Recogniser = (cells: readonly string[]) => boolean;

const SEPARATORS = [';', ',', '\t', '|'];
/** Excel obeys this first line, and does not number it. */
const SEPARATOR_HINT = /^"?sep=."?\r?\n/i;
const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
};

/** The ? that Excel writes for ≥ or β, and what Italian accents become in its Mac and MS-DOS forms. */
const LOST_SIGN =
  /\?[-\p{Ll}\d/]|(?:^|[\s(])\? ?\d|[-(]\?|^\?|\s\? \p{Ll}|[ˆ˜]|\p{Ll}[ŠŽ]|\sŠ\s/u;

/** What an accent and the sign after it, as in È… or SÌ», happen to spell in UTF-8. */
const FUSED_SIGNS =
  /(?![ȘșȚțɑəɛɜɣ])[\u0311-\u033F\u0200-\u027F\u0480-\u0FFF\u8000-\uCFFF\p{Cn}]|[DLNRST]\u0305/u;

/** A file that names its encoding, or has one sound accent, was not saved as plain "CSV". */
function signOfLoss(encoding: string, text: string): RegExp | undefined {
  if (encoding === 'cp1252') return LOST_SIGN;
  return encoding === 'utf-8' && !/[À-ÿ]/.test(text) ? FUSED_SIGNS : undefined;
}

function lostSigns(cells: readonly string[], sign: RegExp): Row['faults'] {
  return cells.flatMap((cell, column) => {
    const text = cell.replace(/https?:\S+/g, '');
    const at = text.search(sign);
    if (at < 0) return [];
    return {
      column,
      text: `seems to have lost a sign when it was saved as plain "CSV", in ${quoted(text.slice(Math.max(0, at - 20)))}. Save the original as .xlsx or "CSV UTF-8".`,
    };
  });
}

function separatorOf(text: string, isKnownRow: Recogniser): string | undefined {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROWS);
  return SEPARATORS.find(delimiter =>
    lines.some(line =>
      parse(line, {
        ...LENIENT,
        delimiter,
        skip_records_with_error: true,
      }).some(cells => isKnownRow(cells.map(tidyCell))),
    ),
  );
}

export async function readCsv(
  path: string,
  isKnownRow: Recogniser,
): Promise<Table> {
  const file = await readText(path);
  const text = file.text.replace(SEPARATOR_HINT, '');
  const sign = signOfLoss(file.encoding, text);
  const rows: Row[] = [];
  let number = 0;

  function take(record: string[]): null {
    number++;
    const cells = record.map(tidyCell);
    if (cells.some(Boolean)) {
      const place = { label: `Row ${number}`, position: number };
      rows.push({
        place,
        cells,
        faults: sign ? lostSigns(cells, sign) : [],
      });
      checkRowCount(rows.length);
    }
    return null;
  }

  try {
    parse(text, {
      ...LENIENT,
      delimiter: separatorOf(text, isKnownRow) ?? SEPARATORS,
      on_record: take,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new StaffError(
      `Row ${number + 1}: a cell opens a quotation mark (") and does not close it, so the rest of the file cannot be read.`,
    );
  }
  return {
    name: basename(path),
    rows,
    pictures: [],
    kind: file.encoding === 'cp1252' ? 'plain csv' : 'csv',
  };
}
