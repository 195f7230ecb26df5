import { stringify } from 'csv-stringify/sync';
import { Duration } from 'luxon';
import { isFinished } from '../../core/records/attempt';
import {
  scoreOf,
  scoreText,
  tallyAttempt,
  type Tally,
} from '../../core/scoring';
import { attemptsOfSimulation } from '../db/attemptScan';
import type { Database, Queries } from '../db/database';
import { findSimulation } from './findSimulation';

interface Sitting extends Tally {
  score: number;
  elapsedSec: number;
  startedAt: number;
}

export interface Placing extends Sitting {
  rank: number;
  email: string;
}

/** A later sitting is made knowing the answers, so only each candidate's first is ranked. */
async function firstSittings(
  db: Queries,
  simulationId: string,
): Promise<Map<string, Sitting>> {
  const { questionIds } = await findSimulation(db, simulationId);
  const questions = await db
    .selectFrom('questions')
    .select(['id', 'correct_index as correctIndex'])
    .where('id', 'in', questionIds)
    .execute();
  const keys = new Map(questions.map(question => [question.id, question]));

  const sittings = new Map<string, Sitting>();
  for await (const attempts of attemptsOfSimulation(db, simulationId)) {
    for (const attempt of attempts.filter(isFinished)) {
      const startedAt = Date.parse(attempt.startedAt);
      if (startedAt >= (sittings.get(attempt.uid)?.startedAt ?? Infinity))
        continue;
      const tally = tallyAttempt(attempt, keys);
      sittings.set(attempt.uid, {
        ...tally,
        score: scoreOf(tally),
        elapsedSec: attempt.elapsedSec,
        startedAt,
      });
    }
  }
  return sittings;
}

/** Best first. Equal scores share a rank. */
export function ranking(
  db: Database,
  simulationId: string,
): Promise<Placing[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => {
      const sittings = await firstSittings(trx, simulationId);
      const candidates = await trx
        .selectFrom('users')
        .innerJoin('paper_unlocks', 'paper_unlocks.uid', 'users.uid')
        .select(['users.uid', 'email'])
        .where('simulation_id', '=', simulationId)
        .orderBy('email')
        .execute();
      const sorted = candidates
        .flatMap(({ uid, email }) => {
          const sitting = sittings.get(uid);
          return sitting ? { ...sitting, email } : [];
        })
        .sort((a, b) => b.score - a.score || a.elapsedSec - b.elapsedSec);

      let rank = 0;
      return sorted.map((sitting, i) => {
        if (sitting.score !== sorted[i - 1]?.score) rank = i + 1;
        return { ...sitting, rank };
      });
    });
}

/** As Italian Excel expects it: a byte-order mark, semicolons and decimal commas. */
export function rankingCsv(placings: readonly Placing[]): string {
  return stringify(
    placings.map(placing => ({
      ...placing,
      time: Duration.fromObject({ seconds: placing.elapsedSec }).toFormat(
        'hh:mm:ss',
      ),
    })),
    {
      columns: {
        rank: 'Rank',
        email: 'E-mail',
        score: 'Score',
        correct: 'Correct',
        wrong: 'Wrong',
        blank: 'Blank',
        time: 'Time',
      },
      header: true,
      bom: true,
      delimiter: ';',
      record_delimiter: 'windows',
      escape_formulas: true,
      cast: {
        number: (value, { column }) =>
          column === 'score'
            ? scoreText(value).replace('.', ',')
            : String(value),
      },
    },
  );
}
