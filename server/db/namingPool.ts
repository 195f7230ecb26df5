import type { PostgresCursor, PostgresPool, PostgresQueryResult } from 'kysely';
import type { Pool } from 'pg';

/** Lends Kysely a pool that sends known statements under their names, which keeps them prepared. */
export function namingPool(
  pool: Pool,
  namesByText: ReadonlyMap<string, string>,
): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();

      function query<Row>(
        text: string,
        values: readonly unknown[],
      ): Promise<PostgresQueryResult<Row>>;
      function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
      function query(text: unknown, values: readonly unknown[] = []): unknown {
        if (typeof text !== 'string') throw new Error('Cursors are not set up');
        return client.query({
          name: namesByText.get(text),
          text,
          values: [...values],
        });
      }

      return { query, release: client.release };
    },
  };
}
