import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { Pool, type QueryResultRow } from 'pg';
import { namingPool } from './namingPool';
import type { Tables } from './tables';
import { closeOverdueConnections } from './timeLimit';

const POOL_SIZE = 10;
const CONNECTION_WAIT_MS = 5_000;

const statementNames = new Map<string, string>();

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

export class Database extends Kysely<Tables> {
  readonly pool: Pool;

  constructor(pool: Pool) {
    super({
      dialect: new PostgresDialect({ pool: namingPool(pool, statementNames) }),
    });
    this.pool = pool;
  }

  /** Kysely ends the pool only if one of its own queries has used it. */
  override async destroy(): Promise<void> {
    await super.destroy();
    if (!this.pool.ending) await this.pool.end();
  }
}

/** Connects on first use. Close it with `destroy()`. A query or transaction fails once past the time limit. */
export function openDatabase(url: string, timeLimitMs?: number): Database {
  const pool = new Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    keepAlive: true,
    // PostgreSQL would otherwise go on waiting for a lock after its client had left.
    statement_timeout: timeLimitMs,
  });
  if (timeLimitMs) closeOverdueConnections(pool, timeLimitMs);
  // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new Database(pool);
}

/** A statement that each connection plans once, which Kysely's never are. For the hot path. */
export function preparedStatement<
  Values extends unknown[],
  Row extends QueryResultRow,
>(
  name: string,
  text: string,
): (db: Queries, ...values: Values) => Promise<Row[]> {
  statementNames.set(text, name);
  return async (db, ...values) => {
    const { rows } = await (db instanceof Database
      ? db.pool.query<Row, unknown[]>({ name, text, values })
      : db.executeQuery<Row>(CompiledQuery.raw(text, values)));
    return rows;
  };
}
