import fc from 'fast-check';
import { gapTo, nextGoal, targetText, typedGoalSchema } from '../../core/goals';
import { scoreText } from '../../core/scoring';
import { SPECIALIZATIONS } from '../../core/specializations';
import { suggestedCities } from '../../core/universityCities';

const anyTarget = fc
  .integer({ min: 1, max: 14_000 })
  .map(hundredths => hundredths / 100);
const anyAverage = fc
  .integer({ min: -35_000, max: 140_000 })
  .map(thousandths => thousandths / 1000);
const anyGoals = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    targetScore: fc.oneof(anyTarget, fc.constantFrom(60, 100)),
    createdAt: fc.constantFrom('2027-01-01T08:00:00Z', '2027-01-02T08:00:00Z'),
  }),
  { minLength: 1, maxLength: 5, selector: goal => goal.id },
);

const parseTarget = targetScore =>
  typedGoalSchema.safeParse({
    specialization: 'Pediatria',
    city: '',
    location: '',
    targetScore,
  }).data?.targetScore;

describe('the gap', () => {
  test('adds up with the average and the target as they show', () => {
    fc.assert(
      fc.property(anyTarget, anyAverage, (targetScore, average) => {
        const { met, points } = gapTo({ targetScore }, average);
        const shown = Number(scoreText(average));
        expect(scoreText(met ? shown - points : shown + points)).toBe(
          scoreText(targetScore),
        );
      }),
    );
  });

  test('never shows as 0.00 on an unmet goal', () => {
    const hair = fc.integer({ min: -200, max: 200 }).map(n => n / 10_000);
    fc.assert(
      fc.property(anyTarget, hair, (targetScore, offset) => {
        const { met, points } = gapTo({ targetScore }, targetScore + offset);
        expect(met || (offset < 0 && scoreText(points) !== '0.00')).toBe(true);
      }),
    );
  });

  test.each([
    [null, { met: false, points: 100 }],
    [-35, { met: false, points: 135 }],
    [99.996, { met: true, points: 0 }],
    [104.25, { met: true, points: 4.25 }],
  ])('from an average of %s to 100 is %j', (average, gap) => {
    expect(gapTo({ targetScore: 100 }, average)).toEqual(gap);
  });
});

test('the next goal is the lowest unmet one, or else the highest, in any order', () => {
  expect(nextGoal([], 80)).toBeUndefined();
  fc.assert(
    fc.property(anyGoals, fc.option(anyAverage), (goals, average) => {
      const targets = goals.map(goal => goal.targetScore);
      const unmet = targets.filter(
        target => target > Number(scoreText(average ?? 0)),
      );
      const next = nextGoal(goals, average);
      expect(next.targetScore).toBe(
        unmet.length > 0 ? Math.min(...unmet) : Math.max(...targets),
      );
      expect(nextGoal(goals.toReversed(), average)).toBe(next);
    }),
  );
});

describe('a typed target', () => {
  test('reads back as it shows, with a point or a comma', () => {
    fc.assert(
      fc.property(anyTarget, fc.constantFrom('.', ','), (target, separator) => {
        expect(
          parseTarget(` ${targetText(target).replace('.', separator)} `),
        ).toBe(target);
      }),
    );
  });

  test.each([
    '',
    ',',
    '0',
    '0,00',
    '-5',
    '140,01',
    '99,999',
    '1.000',
    '1,0,0',
    '1e2',
    '0x10',
    'cento',
  ])('"%s" is refused', text => {
    expect(parseTarget(text)).toBeUndefined();
  });
});

test('there are 51 different schools', () => {
  expect(new Set(SPECIALIZATIONS.map(({ name }) => name)).size).toBe(51);
});

test.each([
  ['', []],
  ['PAD', ['Padova']],
  ['forli', ['Forlì']],
  ["l'aq", ['L’Aquila']],
  ['aquila', ['L’Aquila']],
  ['reggio e', ['Reggio Emilia']],
  ['Padova ', []],
  ['Policlinico Gemelli', []],
])('"%s" suggests %j', (typed, cities) => {
  expect(suggestedCities(typed)).toEqual(cities);
});
