import { hash, verify } from '@node-rs/argon2';
import { unavailable } from '../http/errors';

/** A lecture hall signing in at once fits. More would wait past a phone's timeout. */
const MAX_QUEUED_HASHES = 600;
let queuedHashes = 0;

async function queued<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queuedHashes >= MAX_QUEUED_HASHES) throw unavailable();
  queuedHashes++;
  try {
    return await work();
  } finally {
    queuedHashes--;
  }
}

/** Argon2id with 19 MiB and two passes, the library's default. Keyboards differ in how they compose accents. */
export function hashPassword(password: string): Promise<string> {
  return queued(() => hash(password.normalize('NFC')));
}

/** Takes as long with no account as with one. */
export async function isRightPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return queued(() => verify(passwordHash, password.normalize('NFC')));
}
