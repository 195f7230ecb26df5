import type { Exposure } from '../../../core/access/questions';
import type {
  AuthoredQuestion,
  AuthoredSimulation,
  Subject,
} from '../../../core/records/content';
import {
  exposureFromRow,
  questionFromRow,
  simulationFromRow,
} from '../../db/contentRows';
import type { Queries } from '../../db/database';
import { loadSubjects } from '../../db/subjects';

export interface StoredQuestion {
  record: AuthoredQuestion;
  exposure: Exposure;
  optionOrder: number[] | null;
  /** Its code, if it was given one only after it had its id. */
  sheetCode: string | null;
}

export interface StoredContent {
  subjects: ReadonlyMap<string, Subject>;
  questions: ReadonlyMap<string, StoredQuestion>;
  idsBySheetCode: ReadonlyMap<string, string>;
  simulations: ReadonlyMap<string, AuthoredSimulation>;
  /** The simulations whose paper someone has unlocked. */
  releasedIds: ReadonlySet<string>;
}

export async function loadStoredContent(db: Queries): Promise<StoredContent> {
  const subjects = await loadSubjects(db);
  const questions = await db.selectFrom('questions').selectAll().execute();
  const simulations = await db.selectFrom('simulations').selectAll().execute();
  const unlocks = await db
    .selectFrom('paper_unlocks')
    .select('simulation_id')
    .distinct()
    .execute();

  return {
    subjects: new Map(subjects.map(subject => [subject.id, subject])),
    questions: new Map(
      questions.map(row => {
        const { revision, ...record } = questionFromRow(row);
        const exposure = exposureFromRow(row);
        return [
          row.id,
          {
            record,
            exposure,
            optionOrder: row.option_order,
            sheetCode: row.sheet_code,
          },
        ];
      }),
    ),
    idsBySheetCode: new Map(
      questions.flatMap(({ sheet_code, id }) =>
        sheet_code ? [[sheet_code, id]] : [],
      ),
    ),
    simulations: new Map(
      simulations.map(row => [row.id, simulationFromRow(row)]),
    ),
    releasedIds: new Set(unlocks.map(unlock => unlock.simulation_id)),
  };
}
