import { sql } from 'kysely';
import type { Question } from '../../core/records/content';
import type { Context } from '../context';
import { questionFromRow } from '../db/contentRows';

export const IMAGE_HASH = /^[0-9a-f]{64}$/;

/** Whole questions in the order asked, with absolute image URLs. The caller has checked access. */
export async function loadQuestions(
  { db, settings }: Context,
  ids: readonly string[],
): Promise<Question[]> {
  const rows = await db
    .selectFrom('questions')
    .select([
      'id',
      'subject_id',
      'topic_id',
      'stem',
      // The driver reads JSON far quicker than arrays.
      sql<string[]>`to_json(options)`.as('options'),
      'correct_index',
      'commentary',
      'images',
      'free',
      'published',
      'revision',
    ])
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids
    .flatMap(id => rowsById.get(id) ?? [])
    .map(row => ({
      ...questionFromRow(row),
      images: row.images.map(image =>
        IMAGE_HASH.test(image)
          ? `${settings.publicUrl}/images/${image}`
          : image,
      ),
    }));
}
