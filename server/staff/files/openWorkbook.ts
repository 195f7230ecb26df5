import type { Workbook } from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { StaffError } from '../findings';
import { MAX_FILE_MB, MAX_UNPACKED_WORKBOOK_MB, MEGABYTE } from '../limits';
import { readBytes } from './readBytes';

// None of these holds a question. exceljs lists every cell of a range, which takes
// gigabytes for whole columns, and throws on notes and tables that Excel did not write.
const UNREAD_NODES = ['dataValidations', 'tableParts'];
const NAMES_AND_NOTES =
  /<definedNames>.*<\/definedNames>|<Relationship [^>]*\/comments"[^>]*\/>/gs;

function unpack(bytes: Buffer, path: string): Unzipped {
  let size = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      if (size <= MAX_UNPACKED_WORKBOOK_MB * MEGABYTE) return true;
      throw new StaffError(
        `${path} unpacks to more than the limit of ${MAX_UNPACKED_WORKBOOK_MB} MB. Split it into smaller ones.`,
      );
    },
  });
}

function packWithoutNamesAndNotes(parts: Unzipped): ArrayBuffer {
  for (const [name, part] of Object.entries(parts)) {
    if (name === 'xl/workbook.xml' || name.endsWith('.rels'))
      parts[name] = strToU8(strFromU8(part).replace(NAMES_AND_NOTES, ''));
  }
  return zipSync(parts, { level: 1 }).buffer;
}

export async function openWorkbook(path: string): Promise<Workbook> {
  const bytes = await readBytes(path, MAX_FILE_MB);
  // It takes as long to load as the rest of the tool, so only a workbook waits for it.
  const { default: excel } = await import('exceljs');
  try {
    return await new excel.Workbook().xlsx.load(
      packWithoutNamesAndNotes(unpack(bytes, path)),
      { ignoreNodes: UNREAD_NODES },
    );
  } catch (error) {
    if (error instanceof StaffError) throw error;
    throw new StaffError(
      `${path} cannot be opened: it is damaged, has a password, or is not a workbook. Open it in Excel and save it again as .xlsx.`,
    );
  }
}
