import fc from 'fast-check';
import { steppedCount, typedCountSchema } from '../../core/practice/count';
import { drawAtRandom } from '../../core/practice/draw';
import {
  countBySource,
  countByTopic,
  matchesFilter,
  shortageOf,
  sourceSchema,
} from '../../core/practice/filter';
import {
  survivingScope,
  toggleSubject,
  toggleTopic,
} from '../../core/practice/scope';
import { scopeRowFinder } from '../../src/components/Practice/scopeRows';

// The same topic ids in every subject, as a published file may have them.
const subjects = ['Cuore', 'Rene', 'Cute'].map(name => ({
  id: name,
  name,
  topics: ['Obesità', 'Tumori', 'Urgenze'].map((topic, i) => ({
    id: `t${i}`,
    name: topic,
  })),
}));
const [heart, kidney] = subjects;

const anyTopicId = fc.constantFrom('t0', 't1', 't2');
const anyPool = fc
  .array(
    fc.record({
      subjectId: fc.constantFrom(...subjects.map(({ id }) => id)),
      topicId: anyTopicId,
      lastResult: fc.constantFrom(null, 'correct', 'wrong', 'blank'),
      starred: fc.boolean(),
    }),
    { size: 'medium' },
  )
  .map(pool => pool.map((entry, i) => ({ ...entry, id: `q${i}` })));
const anyTaps = fc.array(
  fc.tuple(fc.constantFrom(...subjects), fc.option(anyTopicId)),
);

const pastOf = entries => ({
  stats: new Map(
    entries.filter(entry => entry.lastResult).map(entry => [entry.id, entry]),
  ),
  favorites: new Set(
    entries.filter(entry => entry.starred).map(({ id }) => id),
  ),
});

test('after any taps, the questions matched and counted are the ticked ones', () => {
  fc.assert(
    fc.property(anyPool, anyTaps, (pool, taps) => {
      let scope = [];
      const ticked = new Set();
      for (const [subject, topicId] of taps) {
        scope = topicId
          ? toggleTopic(scope, subject, topicId)
          : toggleSubject(scope, subject);
        const boxes = (topicId ? [topicId] : ['t0', 't1', 't2']).map(
          id => subject.id + id,
        );
        const untick = boxes.every(box => ticked.has(box));
        boxes.forEach(box => (untick ? ticked.delete(box) : ticked.add(box)));
      }
      const all = pool.filter(
        entry =>
          ticked.size === 0 || ticked.has(entry.subjectId + entry.topicId),
      );
      const expected = {
        all,
        wrong_blank: all.filter(entry =>
          ['wrong', 'blank'].includes(entry.lastResult),
        ),
        favorites: all.filter(entry => entry.starred),
      };
      const past = pastOf(pool);
      const counts = countBySource(countByTopic(pool, past), scope);
      for (const source of sourceSchema.options) {
        expect(pool.filter(matchesFilter({ scope, source }, past))).toEqual(
          expected[source],
        );
        expect(counts[source]).toBe(expected[source].length);
      }
    }),
  );
});

test('a remembered scope loses what is gone, and a subject does not widen', () => {
  const remembered = [
    { subjectId: 'Fegato', topics: 'all' },
    { subjectId: 'Cuore', topics: ['t1', 't9'] },
    { subjectId: 'Rene', topics: ['t9'] },
  ];
  expect(survivingScope(remembered, subjects)).toEqual([
    { subjectId: 'Cuore', topics: ['t1'] },
  ]);
});

test('the picker lists open subjects’ topics, or those that a search finds', () => {
  const names = (query, open = []) =>
    scopeRowFinder(subjects)(query, new Set(open))
      .map(row => (row.topic ?? row.subject).name)
      .join(' ');
  expect(names(' ', ['Rene'])).toBe('Cuore Rene Obesità Tumori Urgenze Cute');
  expect(names('OBESITA ren')).toBe('Rene Obesità');
  expect(names('cuore')).toBe('Cuore Obesità Tumori Urgenze');
  expect(names('milza')).toBe('');
});

describe('why nothing matches', () => {
  const entry = (lastResult = null) => ({
    id: 'q0',
    subjectId: 'Cuore',
    topicId: 't0',
    lastResult,
  });
  const why = (
    source,
    subject,
    { pool = [], notOnDevice = [], sealed = [] },
  ) => {
    const past = pastOf([...pool, ...notOnDevice, ...sealed]);
    const byTopic = countByTopic(pool, past);
    return shortageOf(
      { source, scope: toggleSubject([], subject) },
      { byTopic, notOnDevice, sealed },
      past,
    );
  };

  test.each([
    ['all', 'all', heart, {}],
    ['scope', 'all', kidney, { pool: [entry()] }],
    ['favorites', 'favorites', kidney, { pool: [entry()] }],
    ['offline', 'all', heart, { notOnDevice: [entry()] }],
    ['favorites', 'favorites', heart, { notOnDevice: [entry()] }],
    ['sealed', 'all', heart, { sealed: [entry()] }],
    ['wrong_blank', 'wrong_blank', heart, { sealed: [entry()] }],
  ])('is %s, for the source %s', (reason, source, subject, supply) => {
    expect(why(source, subject, supply)).toBe(reason);
  });

  test.each(['correct', 'wrong'])(
    'does not tell that a sealed question was %s',
    result => {
      expect(why('wrong_blank', heart, { sealed: [entry(result)] })).toBe(
        'sealed',
      );
    },
  );
});

describe('the draw', () => {
  const rolls = fc.infiniteStream(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  );

  test('takes the lesser of requested and available, each once', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.nat()),
        fc.nat(15),
        rolls,
        (items, count, stream) => {
          const drawn = drawAtRandom(
            Object.freeze(items),
            count,
            () => stream.next().value,
          );
          expect(drawn).toHaveLength(Math.min(count, items.length));
          expect(new Set(drawn).size).toBe(drawn.length);
          expect(items).toEqual(expect.arrayContaining(drawn));
        },
      ),
    );
  });

  test('gives each order the same chance', () => {
    const orders = [0.1, 0.5, 0.9].flatMap(first =>
      [0.25, 0.75].map(second => {
        const values = [first, second];
        return drawAtRandom([...'abc'], 2, () => values.shift()).join('');
      }),
    );
    expect(orders.sort()).toEqual(['ab', 'ac', 'ba', 'bc', 'ca', 'cb']);
  });
});

describe('the count', () => {
  test.each(['0', '00', '-3', '2,5', '2.5', '1e2', 'abc', '', ' '])(
    '"%s" is refused',
    text => {
      expect(typedCountSchema.safeParse(text).success).toBe(false);
    },
  );

  test('is limited to 140, and says when it was', () => {
    fc.assert(
      fc.property(fc.bigInt({ min: 1n, max: 300n }), typed => {
        expect(typedCountSchema.parse(` 0${typed} `)).toEqual(
          typed > 140
            ? { value: 140, limited: true }
            : { value: Number(typed), limited: false },
        );
      }),
      { examples: [[140n], [141n], [10n ** 400n]] },
    );
  });

  test.each([
    [1, 1, 5],
    [5, 1, 10],
    [23, 20, 25],
    [140, 135, 140],
  ])('steps from %i down to %i and up to %i', (count, down, up) => {
    expect([steppedCount(count, -1), steppedCount(count, 1)]).toEqual([
      down,
      up,
    ]);
  });
});
