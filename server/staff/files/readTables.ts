import { StaffError } from '../findings';
import { readCsv, type Recogniser } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { Table } from './table';

export const TABLE_FILE = /\.(xlsx|xlsm|csv|tsv|txt)$/i;

export async function readTables(
  path: string,
  isKnownRow: Recogniser,
): Promise<Table[]> {
  if (!TABLE_FILE.test(path)) {
    throw new StaffError(
      `${path} is not a kind of file that can be read. Save it as an Excel workbook (.xlsx) or as "CSV UTF-8" (.csv).`,
    );
  }
  return /\.xls.$/i.test(path)
    ? readWorkbook(path)
    : [await readCsv(path, isKnownRow)];
}
