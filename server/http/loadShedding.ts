import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { unavailable } from './errors';

export const MAX_QUEUED_QUERIES = 1_000;

/** Past capacity, requests pile up waiting for a connection. Newcomers are then turned away unread. */
export function shedLoad(app: FastifyInstance, { pool }: Database): void {
  app.addHook('onRequest', (_request, _reply, done) =>
    done(pool.waitingCount < MAX_QUEUED_QUERIES ? undefined : unavailable()),
  );
}
