import type { Pool, PoolClient } from 'pg';

/**
 * Closes a connection that is held too long, which fails its query. The
 * driver's `query_timeout` would leave it in the pool: a `begin` that ran late
 * would then swallow later saves, acknowledged and never committed.
 */
export function closeOverdueConnections(pool: Pool, limitMs: number): void {
  const timers = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool
    .on('acquire', client => {
      timers.set(
        client,
        setTimeout(() => void client.end(), limitMs),
      );
    })
    .on('release', (_error, client) => clearTimeout(timers.get(client)));
}
