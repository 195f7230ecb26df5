import { historyOf } from '../../core/analysis/history';
import type { FinishedAttempt } from '../../core/records/attempt';
import {
  attemptFromRow,
  sheetUpToAnswers,
  type AttemptRow,
  type Papers,
} from '../db/attemptRows';
import { preparedStatement, type Queries } from '../db/database';

type Row = Omit<AttemptRow, 'question_ids'> & { question_ids: string | null };

/** Ids hold no comma, and splitting them is far quicker than the driver's reading of an array. */
const selectAttempts = preparedStatement<[uid: string], Row>(
  'attempts of user',
  `select uid, id, revision, simulation_id, array_to_string(question_ids, ',') as question_ids, state, score, sheet
   from attempts where uid = $1`,
);

/** One at a time, so that many thousand ids are never held at once. */
function* historyIn(rows: Row[], papers: Papers): Iterable<FinishedAttempt> {
  const joinedIds = new Map(rows.map(row => [row.id, row.question_ids]));
  const attempts = rows.map(row =>
    attemptFromRow({ ...row, question_ids: [] }, papers, sheetUpToAnswers),
  );
  for (const attempt of historyOf(attempts)) {
    const ownIds = joinedIds.get(attempt.id)?.split(',');
    yield { ...attempt, questionIds: ownIds ?? attempt.questionIds };
  }
}

/** A user's finished attempts, oldest first, without their stamps, times and marks. */
export async function loadAnswerHistory(
  db: Queries,
  uid: string,
  papers: Papers,
): Promise<Iterable<FinishedAttempt>> {
  return historyIn(await selectAttempts(db, uid), papers);
}
