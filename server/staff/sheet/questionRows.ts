import { readTables } from '../files/readTables';
import { HEADER_SEARCH_ROWS, type Row, type Table } from '../files/table';
import { StaffError, type Findings, type Place } from '../findings';
import { quoted } from '../wording';
import { looksLikeHeader, readHeader, type Field } from './columns';

export const OPTION_FIELDS = ['a', 'b', 'c', 'd', 'e', 'f'] as const;
const QUESTION_FIELDS = ['stem', 'key', ...OPTION_FIELDS] as const;

export interface QuestionRow {
  place: Place;
  /** A field is absent if the sheet has no such column, and empty if the cell is. */
  cells: Partial<Record<Field, string>>;
  /** The cells that could not be read, and have been listed as problems. */
  unreadable: Field[];
}

function rowsBelow(
  headerRow: Row,
  table: Table,
  findings: Findings,
): QuestionRow[] {
  const titles = headerRow.cells;
  const { columns, missing, repeated } = readHeader(titles);
  for (const title of missing)
    findings.problem(headerRow.place, `the header has no column "${title}".`);
  for (const title of repeated)
    findings.problem(
      headerRow.place,
      `two columns could be "${title}". Rename the one that is not.`,
    );
  if (missing.length + repeated.length > 0) return [];

  const used = new Set(columns.values());
  const ignored = titles.filter((title, i) => title && !used.has(i));
  if (ignored.length > 0) {
    findings.note(`Columns left unread: ${ignored.map(quoted).join(', ')}.`);
  }

  for (const place of table.pictures) {
    // One above the header is a logo.
    if (place.position < headerRow.place.position) continue;
    findings.problem(
      place,
      'a picture is pasted here. Save it as a file, write its name under "Immagini", and take it out of the sheet.',
    );
  }

  return table.rows
    .slice(table.rows.indexOf(headerRow) + 1)
    .flatMap(({ place, cells, faults }) => {
      if (cells.length > 0 && cells.every((cell, i) => cell === titles[i]))
        return [];
      const row: QuestionRow = { place, cells: {}, unreadable: [] };
      for (const [field, column] of columns)
        row.cells[field] = cells[column] ?? '';
      if (
        !QUESTION_FIELDS.some(field => row.cells[field]) &&
        !holdsWholeQuestion(cells)
      ) {
        findings.note(`${place.label} holds no question, and was skipped.`);
        return [];
      }

      for (const { column, text } of faults) {
        for (const [field, position] of columns) {
          if (position !== column) continue;
          findings.problem(
            place,
            `the cell under "${titles[position]}" ${text}`,
          );
          row.unreadable.push(field);
        }
      }
      if (
        table.kind !== 'workbook' &&
        cells.slice(titles.length).some(Boolean)
      ) {
        findings.problem(
          place,
          'it has more cells than the header. A cell that holds the separator needs "quotation marks" around it.',
        );
      }
      return row;
    });
}

/** A line pasted in with another separator lands in one cell, and is no mere heading. */
function holdsWholeQuestion(cells: readonly string[]): boolean {
  return cells.some(
    cell => cell.split(/[;,\t]/).length >= QUESTION_FIELDS.length,
  );
}

/** A header two rows high, with "Risposte" merged over A to E, is whole only in its second. */
function findHeader({ rows }: Table): Row | undefined {
  const headers = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .filter(row => looksLikeHeader(row.cells));
  return (
    headers.find(row => readHeader(row.cells).missing.length === 0) ??
    headers[0]
  );
}

/** The questions of a CSV file, or of every sheet of a workbook that has a header. */
export async function readQuestionRows(
  path: string,
  findings: Findings,
): Promise<QuestionRow[]> {
  let hasHeader = false;
  const rows = (await readTables(path, looksLikeHeader)).flatMap(table => {
    const headerRow = findHeader(table);
    if (!headerRow) {
      findings.note(
        `The sheet ${quoted(table.name)} has no header, and was skipped.`,
      );
      return [];
    }
    hasHeader = true;
    if (table.kind === 'plain csv') {
      findings.note(
        'This file is a plain "CSV", in which Excel replaces signs such as ≥, β and ⁹. If the questions use any, save the original as .xlsx or "CSV UTF-8" and publish that.',
      );
    }
    return rowsBelow(headerRow, table, findings);
  });
  if (rows.length > 0) return rows;

  findings.stopOnProblems();
  throw new StaffError(
    hasHeader
      ? `${path} has no question below its header.`
      : `${path} has no header. One of its first rows must name the columns: Materia, Domanda, Risposta A to Risposta E, and Risposta corretta.`,
  );
}
