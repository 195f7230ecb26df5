import { Workbook } from 'exceljs';
import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { StaffError } from '../findings';
import { MAX_FILE_MB, MAX_UNPACKED_WORKBOOK_MB, MEGABYTE } from '../limits';
import { readBytes } from './readBytes';

const WORKBOOK_PART = 'xl/workbook.xml';

function unpackedSize(bytes: Buffer): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** exceljs lists every cell of a range, so a filter or a drop-down on whole columns would take gigabytes. */
async function loadWithoutRanges(bytes: Buffer): Promise<Workbook> {
  const zip = await JSZip.loadAsync(bytes);
  const xml = await zip.file(WORKBOOK_PART)?.async('string');
  if (!xml) throw new Error(`No ${WORKBOOK_PART}`);
  zip.file(WORKBOOK_PART, xml.replace(/<definedNames>.*<\/definedNames>/s, ''));
  return new Workbook().xlsx.load(
    await zip.generateAsync({ type: 'arraybuffer', compression: 'DEFLATE' }),
    { ignoreNodes: ['dataValidations'] },
  );
}

export async function openWorkbook(path: string): Promise<Workbook> {
  try {
    const bytes = await readBytes(path, MAX_FILE_MB);
    if (unpackedSize(bytes) > MAX_UNPACKED_WORKBOOK_MB * MEGABYTE) {
      throw new StaffError(
        `${path} unpacks to more than the limit of ${MAX_UNPACKED_WORKBOOK_MB} MB. Split it into smaller ones.`,
      );
    }
    return await loadWithoutRanges(bytes);
  } catch (error) {
    if (error instanceof StaffError) throw error;
    throw new StaffError(
      `${path} cannot be opened: it is damaged, has a password, or is not a workbook. Open it in Excel and save it again as .xlsx.`,
    );
  }
}
