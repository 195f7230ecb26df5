import fc from 'fast-check';
import { breakdownOf } from '../../core/analysis/breakdown';
import { historyOf } from '../../core/analysis/history';
import { narrowHistory, periodStart } from '../../core/analysis/historyFilter';
import { replayQuestionStats } from '../../core/analysis/questionStats';
import { accuracySeries, scoreSeries } from '../../core/analysis/series';
import { answersMissing, standingOf } from '../../core/analysis/standing';
import { paperSharesOf, studyNext } from '../../core/analysis/studyNext';
import {
  subjectRecordsOf,
  topicTalliesOf,
} from '../../core/analysis/subjectRecords';
import { trendOf } from '../../core/analysis/trend';
import { accuracyPercent } from '../../core/scoring';
import {
  anyCounts,
  index,
  nameOf,
  paper,
  practice,
  tally,
  type Counts,
} from './papers';

const adviceFor = history =>
  studyNext({
    history,
    index,
    subjects: subjectRecordsOf(history, index),
    shares: paperSharesOf(history, index),
    nameOf,
  });
const reasonsFor = (...history) =>
  adviceFor(history).map(({ subjectId, reason }) => `${subjectId} ${reason}`);

test.each<[Counts, string, number, number]>([
  [[9], 'unjudged', 100, 1],
  [[10], 'strong', 100, 0],
  [[4, 5, 30], 'unjudged', 10, 1],
  [[7, 3], 'strong', 70, 0],
  [[7, 3, 1], 'middle', 63, 0],
  [[87, 38], 'middle', 69, 0],
  [[5, 5], 'middle', 50, 0],
  [[100, 101], 'weak', 49, 0],
  [[20, 10], 'middle', 66, 0],
  [[29, 71], 'weak', 29, 0],
  [[58, 42], 'middle', 58, 0],
])('%j is %s at %i percent, and lacks %i answers', (counts, ...expected) => {
  const sat = tally(...counts);
  expect([standingOf(sat), accuracyPercent(sat), answersMissing(sat)]).toEqual(
    expected,
  );
});

test('a question counts each time it is sat, in its subject and its topic', () => {
  const [record] = subjectRecordsOf(
    [paper({ a: [1, 1] }, 0), practice({ a: [3, 0, 1] }, 1)],
    index,
  );
  expect(record.tally).toEqual(tally(4, 1, 1));
  expect(accuracySeries(record).map(({ value }) => value)).toEqual([50, 75]);
  expect(topicTalliesOf(record, index)).toEqual([
    { topicId: 'odd', tally: tally(1, 1, 1) },
    { topicId: 'even', tally: tally(3) },
  ]);
});

describe('study next', () => {
  test('ranks by points to gain, and practice adds nothing to a share', () => {
    const advice = adviceFor([
      paper({ a: [2, 8], b: [20, 20], c: [18, 2] }, 0),
      practice({ a: [20, 80] }, 1),
    ]);
    expect(advice.map(each => [each.subjectId, each.pointsToGain])).toEqual([
      ['b', 16],
      ['a', 10],
    ]);
  });

  test('shows the weakest of the last attempt until a subject can be judged', () => {
    const last = paper({ a: [3], b: [1, 2], c: [0, 3] }, 1);
    expect(adviceFor([paper({ a: [0, 4], b: [1] }, 0), last])).toMatchObject([
      { subjectId: 'c', reason: 'lastAttempt' },
      { subjectId: 'b', reason: 'lastAttempt', tally: tally(1, 2) },
      { subjectId: 'a', reason: 'looksWeak', tally: tally(3, 4) },
    ]);
  });

  test('after one real paper, the only judged subject does not hide weaker ones', () => {
    const first = paper({ a: [9, 5], b: [1, 8], c: [2, 4], d: [5] });
    expect(reasonsFor(first)).toEqual([
      'b lastAttempt',
      'c lastAttempt',
      'a lastAttempt',
    ]);
    expect(reasonsFor(first, practice({ b: [20] }, 1))).toEqual([
      'a belowStrong',
      'c looksWeak',
    ]);
  });

  test('practising one weak subject of a real paper does not hide the others', () => {
    const first = paper({ a: [9, 5], b: [0, 3], c: [2, 5], d: [5], e: [0, 1] });
    expect(reasonsFor(first, practice({ b: [0, 4] }, 1))).toEqual([
      'c looksWeak',
      'b looksWeak',
      'a belowStrong',
    ]);
  });

  test('with practices only, ranks by accuracy and promises no points', () => {
    expect(adviceFor([practice({ a: [30, 30], b: [2, 8] })])).toMatchObject([
      { subjectId: 'b', pointsToGain: 0 },
      { subjectId: 'a', pointsToGain: 0 },
    ]);
  });

  test('with nothing weak, turns to the unjudged, then to the least strong', () => {
    expect(reasonsFor(paper({ a: [8, 2], b: [3] }))).toEqual(['b unjudged']);
    expect(reasonsFor(paper({ a: [10], b: [7, 3] }))).toEqual([
      'b allStrong',
      'a allStrong',
    ]);
  });
});

describe('a trend', () => {
  const trendOver = (...sittings: Counts[]) =>
    trendOf(
      subjectRecordsOf(
        sittings.map((a, day) => paper({ a }, day)),
        index,
      )[0],
    )?.direction;

  test('needs a change larger than chance, and enough questions on both sides', () => {
    expect(trendOver([4, 6], [7, 3])).toBeUndefined();
    expect(trendOver([0, 9], [9])).toBeUndefined();
    expect(trendOver([20, 80])).toBeUndefined();
    expect(trendOver([20, 30], [35, 15])).toBe('up');
    expect(trendOver([9, 1], [9, 1], [4, 6], [3, 7])).toBe('down');
  });

  test('is shown to a steady candidate less than once in twenty times', () => {
    const odds = [1];
    for (let k = 1; k <= 20; k++) odds[k] = (odds[k - 1] * (21 - k)) / k;
    let falseAlarms = 0;
    odds.forEach((before, i) =>
      odds.forEach((after, j) => {
        if (trendOver([i, 20 - i], [j, 20 - j]))
          falseAlarms += (before * after) / 2 ** 40;
      }),
    );
    expect(falseAlarms).toBeGreaterThan(0);
    expect(falseAlarms).toBeLessThan(0.05);
  });
});

test('30 days are whole local days, and the kind narrows them further', () => {
  const at = (day: number, hour: number, minute = 0) =>
    new Date(2026, 9, day, hour, minute);
  const [before, within, exercise] = [
    paper({ a: [1] }, 0, { submittedAt: at(1, 23, 59).toISOString() }),
    paper({ a: [1] }, 1, { submittedAt: at(2, 0).toISOString() }),
    practice({ a: [1] }, 2),
  ];
  const history = [before, within, exercise];
  const since = periodStart('month', at(31, 12).getTime());
  expect(narrowHistory(history, 'both', since)).toEqual([within, exercise]);
  expect(narrowHistory(history, 'simulation', since)).toEqual([within]);
  expect(narrowHistory(history, 'practice', null)).toEqual([exercise]);
});

describe('over any history', () => {
  const anyAttempts = fc
    .array(fc.tuple(anyCounts, fc.nat(3), fc.boolean()), {
      minLength: 1,
      maxLength: 6,
    })
    .map(plans =>
      plans.map(([counts, day, isPractice], i) => ({
        ...(isPractice ? practice : paper)(counts, day),
        id: `attempt-${i}`,
      })),
    );

  function analysisOf(attempts) {
    const history = historyOf(attempts);
    return JSON.stringify({
      stats: [...replayQuestionStats(history, index)],
      scores: scoreSeries(history).map(({ value }) => value),
      advice: adviceFor(history),
      subjects: subjectRecordsOf(history, index).map(record => [
        record.subjectId,
        record.tally,
        trendOf(record),
        topicTalliesOf(record, index),
      ]),
    });
  }

  test('the order of upload changes nothing, and there is always advice', () => {
    fc.assert(
      fc.property(anyAttempts, fc.gen(), (attempts, draw) => {
        const shuffled = draw(fc.shuffledSubarray, attempts, {
          minLength: attempts.length,
        });
        expect(analysisOf(shuffled)).toBe(analysisOf(attempts));
        expect(adviceFor(historyOf(attempts))).not.toEqual([]);
      }),
    );
  });

  test('deleting an attempt leaves what never having made it would', () => {
    fc.assert(
      fc.property(anyAttempts, fc.nat(), (attempts, choice) => {
        analysisOf(attempts);
        const kept = attempts.toSpliced(choice % attempts.length, 1);
        // Copies share nothing that was worked out before.
        expect(analysisOf(kept)).toBe(analysisOf(structuredClone(kept)));
      }),
    );
  });
});

test('a new attempt or paper rescans no other, and a changed key rescans all', () => {
  const keys = new Map(index);
  const history = [paper({ a: [50] }, 0), paper({ a: [50] }, 1)];
  subjectRecordsOf(history, keys);
  const lookups = jest.spyOn(keys, 'get');
  subjectRecordsOf([...history, practice({ b: [3] }, 2)], keys);
  expect(lookups).toHaveBeenCalledTimes(3);

  const grown = new Map(index).set('new', { ...index.get('a0'), id: 'new' });
  const early = paper({ a: [1] }, 3, { questionIds: ['new'] });
  const before = breakdownOf(history[0], keys);
  expect(breakdownOf(history[0], grown)).toBe(before);
  expect(breakdownOf(early, keys).tally).toEqual(tally(0));
  expect(breakdownOf(early, grown).tally).toEqual(tally(1));

  const regraded = new Map(index).set('a0', {
    ...index.get('a0'),
    correctIndex: 4,
  });
  expect(subjectRecordsOf(history, regraded)[0].tally).toEqual(tally(98, 2));
});
