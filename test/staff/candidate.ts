import { randomUUID } from 'node:crypto';
import { hashPaperPassword } from '../../core/paperPassword';
import type { TestServer } from '../support/testServer';

/** Someone who meets what staff published, through the running server. */
export async function registerCandidate(
  { app, clock }: TestServer,
  email: string,
) {
  const headers = { authorization: '' };
  async function call(
    method: 'GET' | 'POST' | 'PUT',
    url: string,
    payload?: object,
  ) {
    const reply = await app.inject({ method, url, payload, headers });
    if (reply.statusCode >= 300) throw new Error(`${url}: ${reply.body}`);
    return reply.json();
  }
  const { accessToken } = await call('POST', '/auth/register', {
    email,
    password: 'una password lunga',
  });
  headers.authorization = `Bearer ${accessToken}`;

  async function unlock(password = 'prova') {
    const passwordHash = hashPaperPassword('marzo', password);
    return (
      await call('POST', '/simulations/marzo/password-check', { passwordHash })
    ).ok;
  }

  async function submit(
    simulationId: string | null,
    answers: (number | null)[],
    elapsedSec: number,
  ) {
    const startedAt = new Date(clock.now()).toISOString();
    clock.advance(elapsedSec * 1000);
    return call('PUT', '/attempts', {
      id: randomUUID(),
      kind: simulationId ? 'simulation' : 'practice',
      simulationId,
      questionIds: answers.map((_, i) => `q${i + 1}`),
      answers,
      marked: answers.map(() => false),
      startedAt,
      submittedAt: new Date(clock.now()).toISOString(),
      elapsedSec,
      state: 'submitted',
      filter: null,
    });
  }

  return {
    call,
    unlock,
    practise: (answers: (number | null)[]) => submit(null, answers, 10),
    async sit(answers: (number | null)[], elapsedSec = 10) {
      await unlock();
      return submit('marzo', answers, elapsedSec);
    },
  };
}
