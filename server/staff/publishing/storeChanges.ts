import { sql, type Insertable } from 'kysely';
import { exposureAfter } from '../../../core/access/questions';
import type { AuthoredQuestion } from '../../../core/records/content';
import { questionToRow, simulationToRow } from '../../db/contentRows';
import type { Tables } from '../../db/tables';
import { inReportedBatches } from './batches';
import type { Change, Changes } from './changes';
import type { Publication } from './publication';

const ROWS_AT_ONCE = 500;

type ContentTable = 'subjects' | 'topics' | 'questions' | 'simulations';

async function upsert(
  { trx, settings }: Publication,
  table: ContentTable,
  rows: readonly Insertable<Tables[ContentTable]>[],
): Promise<void> {
  const newValues = Object.fromEntries(
    Object.keys(rows[0] ?? {}).map(column => [
      column,
      sql.ref(`excluded.${column}`),
    ]),
  );
  for (const batch of inReportedBatches(
    rows,
    ROWS_AT_ONCE,
    `Saving ${table}`,
    settings.progress,
  )) {
    await trx
      .insertInto(table)
      .values(batch)
      .onConflict(conflict =>
        conflict.constraint(`${table}_pkey`).doUpdateSet(newValues),
      )
      .execute();
  }
}

function questionRow(
  { stored, revision }: Publication,
  { after, optionOrder, newCode }: Change<AuthoredQuestion>,
): Insertable<Tables['questions']> {
  const before = stored.questions.get(after.id);
  return {
    ...questionToRow(
      { ...after, revision },
      exposureAfter(before?.exposure, after, Date.now()),
    ),
    option_order: optionOrder ?? before?.optionOrder ?? null,
    sheet_code: newCode ?? before?.sheetCode ?? null,
  };
}

export async function storeChanges(
  publication: Publication,
  { subjects, questions, simulations }: Changes,
): Promise<void> {
  await upsert(
    publication,
    'subjects',
    subjects.map(({ after: { id, name } }) => ({ id, name })),
  );
  await upsert(
    publication,
    'topics',
    subjects.flatMap(({ after }) =>
      after.topics.map(topic => ({ subject_id: after.id, ...topic })),
    ),
  );
  await upsert(
    publication,
    'questions',
    questions.map(change => questionRow(publication, change)),
  );
  await upsert(
    publication,
    'simulations',
    simulations.map(({ after }) => simulationToRow(after)),
  );
}
