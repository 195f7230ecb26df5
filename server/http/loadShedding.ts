import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { WaitingRoom } from './waitingRoom';

/** No more work starts once each database connection has its next query waiting. */
export function shedLoad(app: FastifyInstance, { pool }: Database): void {
  const room = new WaitingRoom(() => pool.waitingCount >= pool.options.max);
  app.server.on('connection', () => room.noteConnection());
  app.addHook('onRequest', (_request, _reply, done) => room.enter(done));
}
