import { clearInterval, setInterval } from 'node:timers';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { loggable } from '../http/errors';

const HOUR_MS = 3_600_000;

export async function sweepLapsed(db: Queries, now: number): Promise<void> {
  const time = new Date(now);
  await db.deleteFrom('try_counts').where('resets_at', '<=', time).execute();
  for (const table of ['sessions', 'orphaned_tokens'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', time).execute();
}

export function sweepHourly(app: FastifyInstance, { db, now }: Context): void {
  const timer = setInterval(() => {
    sweepLapsed(db, now()).catch((error: Error) =>
      app.log.warn(loggable(error), 'Lapsed rows were not swept'),
    );
  }, HOUR_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
