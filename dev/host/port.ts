import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupProblem } from './SetupProblem';

export const LOOPBACK = '127.0.0.1';

export async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken, perhaps by another "npm run dev" or "npm start".`
        : `Port ${port} cannot be used: ${error.message}.`,
      'Free it, or choose another:',
      `  PORT=${port === 8082 ? 8083 : 8082} npm run dev`,
    );
  });
  await once(probe.close(), 'close');
}
