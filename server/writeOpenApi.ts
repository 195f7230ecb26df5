import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { buildServer } from './buildServer';
import { openDatabase } from './db/database';

/** The server is only asked for its routes, so it never connects or sends. */
async function writeOpenApi(): Promise<void> {
  const app = await buildServer({
    db: openDatabase(''),
    settings: { publicUrl: '', tokenSecret: randomUUID() },
    mailer: { send: async () => {} },
    now: Date.now,
  });
  await app.ready();
  await writeFile('docs/openapi.json', JSON.stringify(app.swagger()));
  await app.close();
}

void writeOpenApi();
