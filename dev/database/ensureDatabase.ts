import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SetupProblem } from '../host/SetupProblem';
import { siblingDatabaseUrl } from './localServer';
import { remedyFor, type DatabaseTarget } from './remedies';

const NO_SUCH_DATABASE = '3D000';
const CONNECTION_WAIT_MS = 5_000;

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database at `url` unless it is there. */
export async function ensureDatabase(url: string): Promise<DatabaseTarget> {
  const target: DatabaseTarget = new Client(url);
  await runOnce(url, 'select 1')
    .catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE))
        throw error;
      return runOnce(
        siblingDatabaseUrl(url, 'postgres'),
        `create database ${escapeIdentifier(target.database ?? '')} template template0 encoding 'UTF8'`,
      );
    })
    .catch((error: Error) => {
      throw new SetupProblem(
        ...remedyFor(error, target),
        'Or try Corsia without PostgreSQL:',
        '  CORSIA_API=memory npm run dev',
      );
    });
  return target;
}
