import { sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../../core/refusal';
import { IMAGE_HASH } from '../content/questionText';
import { SharedLoads } from '../content/sharedLoads';
import type { Routes } from '../context';
import type { Tables } from '../db/tables';
import { DONE, doneSchema } from '../http/json';
import { answers } from '../http/openApi';

const MAX_CACHED_IMAGES = 100;

export const openRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Succeeds while the database answers',
        security: [],
        response: answers(doneSchema),
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return DONE;
    },
  );

  const images = new SharedLoads<Tables['images']>(MAX_CACHED_IMAGES);
  app.get(
    '/images/:hash',
    {
      compress: false,
      schema: {
        summary: 'A stored image, under the SHA-256 of its bytes',
        security: [],
        params: z.object({ hash: z.string().regex(IMAGE_HASH) }),
      },
    },
    async ({ params: { hash } }, reply) => {
      const image = await images.get(hash, () =>
        db
          .selectFrom('images')
          .selectAll()
          .where('hash', '=', hash)
          .executeTakeFirstOrThrow(
            () => new Refusal('not_found', 'There is no such image'),
          ),
      );
      return reply
        .type(image.content_type)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(image.bytes);
    },
  );
};
