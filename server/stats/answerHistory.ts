import { historyOf, type History } from '../../core/analysis/history';
import {
  attemptFromRow,
  sheetUpToAnswers,
  type AttemptRow,
  type Papers,
} from '../db/attemptRows';
import { preparedStatement, type Queries } from '../db/database';

/** Ids hold no comma, and splitting them is far quicker than the driver's reading of an array. */
const selectAttempts = preparedStatement<
  [uid: string],
  Omit<AttemptRow, 'question_ids'> & { question_ids: string | null }
>(
  'attempts of user',
  `select uid, id, revision, simulation_id, array_to_string(question_ids, ',') as question_ids, state, score, sheet
   from attempts where uid = $1`,
);

/** A user's finished attempts, without their stamps, times and marks. */
export async function loadAnswerHistory(
  db: Queries,
  uid: string,
  papers: Papers,
): Promise<History> {
  const rows = await selectAttempts(db, uid);
  return historyOf(
    rows.map(row =>
      attemptFromRow(
        { ...row, question_ids: row.question_ids?.split(',') ?? null },
        papers,
        sheetUpToAnswers,
      ),
    ),
  );
}
