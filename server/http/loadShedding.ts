import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { MAX_WAITING, WaitingRoom } from './waitingRoom';

/** No more work starts once each database connection has its next query waiting. */
export function shedLoad(app: FastifyInstance, { pool }: Database): void {
  const room = new WaitingRoom(() => pool.waitingCount >= pool.options.max);
  app.server.on('connection', () => room.noteConnection());
  app.addHook('onRequest', ({ url }, _reply, done) => {
    // Images come a dozen to a phone, and from memory: serving one costs no more than refusing it.
    if (url.startsWith('/images/') && pool.waitingCount < MAX_WAITING) done();
    else room.enter(done);
  });
}
