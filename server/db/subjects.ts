import type { Subject } from '../../core/records/content';
import type { Queries } from './database';

/** With their topics, both in the order first published. */
export async function loadSubjects(db: Queries): Promise<Subject[]> {
  const subjects = await db
    .selectFrom('subjects')
    .select(['id', 'name'])
    .orderBy('position')
    .execute();
  const topics = await db
    .selectFrom('topics')
    .selectAll()
    .orderBy('position')
    .execute();
  return subjects.map(subject => ({
    ...subject,
    topics: topics
      .filter(topic => topic.subject_id === subject.id)
      .map(({ id, name }) => ({ id, name })),
  }));
}
