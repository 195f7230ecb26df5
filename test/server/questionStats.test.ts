import fc from 'fast-check';
import { historyOf } from '../../core/analysis/history';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import {
  attemptFromRow,
  attemptToRow,
  sheetUpToAnswers,
} from '../../server/db/attemptRows';
import { questionStatsJson } from '../../server/stats/questionStatsJson';
import { newSitting } from './support';

const IDS = ['A.1', 'q1', 'q10', 'q2', 'x:y-z', 'z'.repeat(200)];
const withIds = value =>
  fc.uniqueArray(fc.tuple(fc.constantFrom(...IDS), value), {
    selector: ([id]) => id,
  });

const attempt = fc
  .tuple(withIds(fc.option(fc.nat(1))), fc.option(fc.nat(3)))
  .map(([sat, endedAt]) => ({
    ...newSitting(null),
    uid: 'anna',
    questionIds: sat.map(([id]) => id),
    answers: sat.map(([, answer]) => answer),
    filter: { subjectIds: ['answers'], topicIds: [], source: 'all' },
    state: endedAt === null ? 'in_progress' : 'submitted',
    submittedAt: endedAt === null ? null : new Date(endedAt).toISOString(),
  }));

test('the reply made from stored rows is the plain replay, by question id', () => {
  fc.assert(
    fc.property(
      fc.array(attempt),
      withIds(fc.record({ correctIndex: fc.nat(1) })),
      (attempts, keyList) => {
        const keys = new Map(keyList);
        const read = attempts.map(each =>
          attemptFromRow(attemptToRow(each), new Map(), sheetUpToAnswers),
        );
        const stats = replayQuestionStats(historyOf(attempts), keys);
        expect(
          JSON.parse(`${questionStatsJson(historyOf(read), keys)}`),
        ).toEqual(IDS.flatMap(id => stats.get(id) ?? []));
      },
    ),
  );
});
