import { enrol, unenrol } from '../../../server/staff/enrolment';
import { publishContent } from '../../../server/staff/publish';
import { connectHttpApi } from '../../../src/services/api/httpApi';
import { MemoryBackend } from '../../memoryApi';
import { startTestServer } from '../../support/testServer';
import { stoppedClock } from '../../support/time';
import { content } from './content';
import type { Backend } from './phones';

function inMemory(): Backend {
  const clock = {
    ...stoppedClock(Date.parse('2026-03-01T08:00:00Z')),
    schedule() {
      throw new Error('Only an injected fault needs a timer');
    },
  };
  const memory = new MemoryBackend({ clock, content: {} });
  return {
    connect: memory.connect,
    clock,
    mails: memory.mails,
    lastCode: email => memory.lastCode(email),
    publish: more => memory.publish(more),
    enrol: email => memory.enrol(email),
    unenrol: email => memory.unenrol(email),
  };
}

async function onPostgres(): Promise<Backend> {
  const server = await startTestServer();
  const { db, clock } = server;
  return {
    ...server,
    connect: connectHttpApi(server.url),
    publish: more =>
      publishContent(db, more, { imageFolder: __dirname, regrade: true }),
    enrol: email => enrol(db, [email]),
    unenrol: email => unenrol(db, [email], new Date(clock.now())),
  };
}

/** Runs the same tests on each backend. They share it, so each makes its own users. */
export function onBothBackends(defineTests: (backend: Backend) => void) {
  describe.each([
    ['in memory', inMemory],
    ['over HTTP on PostgreSQL', onPostgres],
  ])('%s', (_, start) => {
    const backend = {} as Backend;
    beforeAll(async () => {
      Object.assign(backend, await start());
      await backend.publish(content);
    });
    afterAll(() => backend.stop?.());
    defineTests(backend);
  });
}
