import type { Selectable, Transaction } from 'kysely';
import type { Exposure } from '../../core/access/questions';
import type { AuthoredSimulation, Question } from '../../core/records/content';
import type { Tables } from './tables';

export type QuestionRow = Omit<
  Selectable<Tables['questions']>,
  'option_order' | 'sheet_code'
>;
type ExposureColumn = 'first_in_bank_at' | 'ever_in_free_bank';
export type SimulationRow = Selectable<Tables['simulations']>;

/**
 * Starts any change of content. Other publishers wait for the transaction, and
 * running servers reload once it commits. Changed questions take the result.
 */
export async function raiseContentRevision(
  trx: Transaction<Tables>,
): Promise<number> {
  const { revision } = await trx
    .updateTable('content_state')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Its images are as stored: URLs and hashes. */
export function questionFromRow(
  row: Omit<QuestionRow, ExposureColumn>,
): Question {
  return {
    id: row.id,
    subjectId: row.subject_id,
    topicId: row.topic_id,
    stem: row.stem,
    options: row.options,
    correctIndex: row.correct_index,
    commentary: row.commentary,
    images: row.images,
    free: row.free,
    published: row.published,
    revision: row.revision,
  };
}

export function exposureFromRow(
  row: Pick<QuestionRow, ExposureColumn>,
): Exposure {
  return {
    firstInBankAt: row.first_in_bank_at?.getTime() ?? null,
    everInFreeBank: row.ever_in_free_bank,
  };
}

export function questionToRow(
  question: Question,
  { firstInBankAt, everInFreeBank }: Exposure,
): QuestionRow {
  return {
    id: question.id,
    subject_id: question.subjectId,
    topic_id: question.topicId,
    stem: question.stem,
    options: question.options,
    correct_index: question.correctIndex,
    commentary: question.commentary,
    images: question.images,
    free: question.free,
    published: question.published,
    first_in_bank_at: firstInBankAt === null ? null : new Date(firstInBankAt),
    ever_in_free_bank: everInFreeBank,
    revision: question.revision,
  };
}

export function simulationFromRow(row: SimulationRow): AuthoredSimulation {
  return {
    id: row.id,
    title: row.title,
    questionIds: row.question_ids,
    durationMin: row.duration_min,
    passwordHash: row.password_hash,
    instructions: row.instructions,
    free: row.free,
    publishedAt: row.published_at.toISOString(),
  };
}

export function simulationToRow(simulation: AuthoredSimulation): SimulationRow {
  return {
    id: simulation.id,
    title: simulation.title,
    question_ids: simulation.questionIds,
    duration_min: simulation.durationMin,
    password_hash: simulation.passwordHash,
    instructions: simulation.instructions,
    free: simulation.free,
    published_at: new Date(simulation.publishedAt),
  };
}
