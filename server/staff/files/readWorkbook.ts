import type { Worksheet } from 'exceljs';
import type { Place } from '../findings';
import { readCell } from './cellText';
import { openWorkbook } from './openWorkbook';
import { checkRowCount, tidyCell, type Row, type Table } from './table';

const EXCEL_ROWS = 2 ** 20;

function rowsOf(sheet: Worksheet, placeOf: (number: number) => Place): Row[] {
  const rows: Row[] = [];
  sheet.eachRow((sheetRow, number) => {
    const texts: (string | undefined)[] = [];
    const faults: Row['faults'] = [];
    sheetRow.eachCell((cell, columnNumber) => {
      // A cell merged down applies to each row. One merged across is a single cell.
      if (cell.master.col !== cell.col) return;
      const column = columnNumber - 1;
      const reading = readCell(cell);
      if (typeof reading === 'string') texts[column] = tidyCell(reading);
      else faults.push({ column, text: reading.fault });
    });
    if (faults.length > 0 || texts.some(Boolean)) {
      rows.push({
        place: placeOf(number),
        cells: Array.from(texts, text => text ?? ''),
        faults,
      });
    }
  });
  return rows;
}

/** Every sheet that is on show and holds something. */
export async function readWorkbook(path: string): Promise<Table[]> {
  const { worksheets } = await openWorkbook(path);
  const sheets = worksheets.filter(
    sheet => !/hidden/i.test(sheet.state) && sheet.actualRowCount > 0,
  );
  checkRowCount(sheets.reduce((sum, sheet) => sum + sheet.actualRowCount, 0));
  return sheets.map((sheet, i) => {
    const label = sheets.length > 1 ? `Sheet "${sheet.name}", row` : 'Row';
    const placeOf = (number: number): Place => ({
      label: `${label} ${number}`,
      position: i * EXCEL_ROWS + number,
    });
    return {
      name: sheet.name,
      kind: 'workbook',
      rows: rowsOf(sheet, placeOf),
      pictures: sheet
        .getImages()
        .map(image => placeOf(image.range.tl.nativeRow + 1)),
    };
  });
}
