import { StaffError, type Place } from '../findings';
import { MAX_ROWS } from '../limits';
import { figure } from '../wording';

export interface Row {
  /** Numbered as the spreadsheet shows it. */
  place: Place;
  cells: string[];
  /** The cells that cannot be read as they were meant. */
  faults: { column: number; text: string }[];
}

/** A CSV file, or one sheet of a workbook, without its empty rows. */
export interface Table {
  name: string;
  /** Excel's plain "CSV" is not Unicode. */
  kind: 'workbook' | 'csv' | 'plain csv';
  rows: Row[];
  /** The rows on which a pasted picture starts, empty ones included. */
  pictures: Place[];
}

/** How far down a header is looked for, below any title. */
export const HEADER_SEARCH_ROWS = 50;

export function tidyCell(text: string): string {
  return text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\r\n?/g, '\n')
    .trim()
    .normalize('NFC');
}

export function checkRowCount(count: number): void {
  if (count <= MAX_ROWS) return;
  throw new StaffError(
    `The file is past the limit of ${figure(MAX_ROWS)} rows or records. Split it into smaller ones.`,
  );
}
