import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { StaffError } from '../findings';
import { MAX_FILE_MB } from '../limits';
import { readBytes } from './readBytes';

/** The detector's name for each encoding that Excel and Notepad write, and the decoder's. */
const DECODERS = new Map([
  ['utf-8', 'utf8'],
  ['utf-8-sig', 'utf8'],
  ['utf-16', 'utf16'],
  ['utf-16-le', 'utf16le'],
  ['utf-16-be', 'utf16be'],
  ['cp1252', 'cp1252'],
]);

export interface TextFile {
  text: string;
  /** False for Excel's plain "CSV", which has no room for signs such as ≥. */
  isUnicode: boolean;
}

export async function readText(path: string): Promise<TextFile> {
  const bytes = await readBytes(path, MAX_FILE_MB);
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [...DECODERS.keys()],
    compatNames: false,
    maxBytes: bytes.length,
  });
  const decoder = DECODERS.get(encoding ?? '');
  if (!decoder) {
    throw new StaffError(
      `${path} does not hold text. Check that its name ends as it should, such as .xlsx for a workbook.`,
    );
  }
  return {
    text: iconv.decode(bytes, decoder),
    isUnicode: decoder !== 'cp1252',
  };
}
