import { readFile, stat } from 'node:fs/promises';
import { StaffError } from '../findings';
import { MEGABYTE } from '../limits';
import { codeOf, messageOf } from '../wording';

/** A file past the limit is refused unread. */
export async function readBytes(path: string, maxMb: number): Promise<Buffer> {
  const explain = (error: unknown): never => {
    throw new StaffError(
      codeOf(error) === 'ENOENT'
        ? `${path} is missing.`
        : `${path} cannot be read (${messageOf(error)}).`,
    );
  };
  const entry = await stat(path).catch(explain);
  if (!entry.isFile()) throw new StaffError(`${path} is not a file.`);
  if (entry.size === 0) throw new StaffError(`${path} is empty.`);
  if (entry.size > maxMb * MEGABYTE) {
    throw new StaffError(`${path} is larger than the limit of ${maxMb} MB.`);
  }
  return readFile(path).catch(explain);
}
