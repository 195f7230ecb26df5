import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { StaffError } from '../findings';
import { MAX_FILE_MB } from '../limits';
import { readBytes } from './readBytes';

/** What Excel and Notepad write. "sig" says that the file names its own encoding. */
const ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'cp1252',
];

export async function readText(
  path: string,
): Promise<{ text: string; encoding: string }> {
  const bytes = await readBytes(path, MAX_FILE_MB);
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    compatNames: false,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw new StaffError(
      `${path} does not hold text. Check that its name ends as it should, such as .xlsx for a workbook.`,
    );
  }
  return { text: iconv.decode(bytes, encoding.replace('-sig', '')), encoding };
}
