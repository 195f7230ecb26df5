import { openDatabase, type Database } from '../../db/database';
import { migrate } from '../../db/migrate';
import { StaffError } from '../findings';
import { codeOf, messageOf } from '../wording';
import type { Terminal } from './terminal';

const BAD_LOGIN = 'Check the user name and the password in DATABASE_URL.';
/** By PostgreSQL's error code. */
const REMEDIES: Record<string, string> = {
  '28000': BAD_LOGIN,
  '28P01': BAD_LOGIN,
  '3D000': "Check the database's name, at the end of DATABASE_URL.",
  '42501': 'Put the same user in DATABASE_URL as the server has.',
};
const UNREACHABLE =
  'Check your connection, that the database server is running, and its address in DATABASE_URL.';

/** Connects, brings the tables up to date, and disconnects after the work. */
export async function withDatabase<Result>(
  { env }: Terminal,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const url = env.DATABASE_URL;
  if (!url || !/^postgres(ql)?:\/\//.test(url)) {
    throw new StaffError(
      `The setting DATABASE_URL is ${url ? 'not valid' : 'missing'}. It is the address of Corsia's database, such as postgresql://name:password@db.example.it/corsia. Ask whoever runs the server for it, and see docs/publishing.md.`,
    );
  }
  const db = openDatabase(url);
  try {
    await migrate(db).catch((error: unknown) => {
      throw new StaffError(
        `The database cannot be used (${messageOf(error)}). ${REMEDIES[codeOf(error)] ?? UNREACHABLE}`,
      );
    });
    return await work(db);
  } finally {
    await db.destroy();
  }
}
