import { sql, type Expression, type SqlBool } from 'kysely';
import { inBatches } from '../../core/inBatches';
import type { Attempt } from '../../core/records/attempt';
import { changesOf } from '../../core/sitting/answerLog';
import { ATTEMPT_COLUMNS, attemptFromRow } from './attemptRows';
import type { Queries } from './database';

const BATCH_SIZE = 500;

/** Reads across all users in batches, so that memory stays flat. */
async function* scanAttempts(
  db: Queries,
  filter: Expression<SqlBool>,
): AsyncGenerator<Attempt[]> {
  const found = await db
    .selectFrom('attempts')
    .select(['uid', 'id'])
    .where(filter)
    .execute();
  const simulations = await db
    .selectFrom('simulations')
    .select(['id', 'question_ids as questionIds'])
    .execute();
  const papers = new Map(simulations.map(paper => [paper.id, paper]));

  for (const batch of inBatches(found, BATCH_SIZE)) {
    const rows = await db
      .selectFrom('attempts')
      .select(ATTEMPT_COLUMNS)
      .where(
        sql<SqlBool>`(uid, id) in (select * from unnest(
          ${batch.map(({ uid }) => uid)}::uuid[], ${batch.map(({ id }) => id)}::text[]))`,
      )
      .execute();
    yield rows.map(row => attemptFromRow(row, papers));
  }
}

export function attemptsOfSimulation(
  db: Queries,
  simulationId: string,
): AsyncGenerator<Attempt[]> {
  return scanAttempts(db, sql`simulation_id = ${simulationId}`);
}

export function attemptsHolding(
  db: Queries,
  questionIds: readonly string[],
): AsyncGenerator<Attempt[]> {
  // Unlike `&&`, `= any` hashes a long list.
  const holdsOne = sql`exists (
    select from unnest(question_ids) held where held = any(${questionIds}::text[]))`;
  return scanAttempts(
    db,
    sql`(${holdsOne} or simulation_id in (select id from simulations where ${holdsOne}))`,
  );
}

/** Those of the questions for which anyone has ever chosen an option. */
export async function answeredQuestionIds(
  db: Queries,
  questionIds: readonly string[],
): Promise<Set<string>> {
  const answered = new Set<string | undefined>();
  for await (const attempts of attemptsHolding(db, questionIds)) {
    for (const attempt of attempts) {
      for (const { position, answer } of changesOf(attempt)) {
        if (answer !== null) answered.add(attempt.questionIds[position]);
      }
    }
  }
  return new Set(questionIds.filter(id => answered.has(id)));
}
