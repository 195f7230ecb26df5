import fc from 'fast-check';
import {
  isWarningDue,
  nextPosition,
  secondsPerBlank,
} from '../../core/sitting/overview';

test('jumping on and on visits every blank, or every marked question, once', () => {
  const cells = fc.array(
    fc.record({ blank: fc.boolean(), marked: fc.boolean() }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(
      cells,
      fc.nat(),
      fc.constantFrom('blank', 'marked'),
      (sheet, from, wanted) => {
        const attempt = {
          answers: sheet.map(cell => (cell.blank ? null : 0)),
          marked: sheet.map(cell => cell.marked),
          position: from % sheet.length,
        };
        const matching = [...sheet.keys()].filter(i => sheet[i][wanted]);
        const visited = matching.map(
          () => (attempt.position = nextPosition(attempt, wanted)),
        );
        expect(visited.sort((a, b) => a - b)).toEqual(matching);
        expect(nextPosition(attempt, wanted) === undefined).toBe(
          matching.length === 0,
        );
      },
    ),
  );
});

test('the pace never promises more time than is left', () => {
  expect(secondsPerBlank(210 * 60, 140)).toBe(90);
  fc.assert(
    fc.property(
      fc.nat(12_600),
      fc.integer({ min: 1, max: 140 }),
      (leftSec, blank) => {
        expect(secondsPerBlank(leftSec, blank) * blank).toBeLessThanOrEqual(
          leftSec,
        );
      },
    ),
  );
});

test.each([
  [210, [30, 5]],
  [30, [5]],
  [1, []],
])('a paper of %i minutes warns with %j left', (minutes, expected) => {
  const warned = [];
  for (let left = minutes * 60; left > 0; left--) {
    if (isWarningDue(left, left - 1)) warned.push((left - 1) / 60);
  }
  expect(warned).toEqual(expected);
});

test('a warning missed in the background comes on return, unless time is up', () => {
  expect(isWarningDue(3600, 700)).toBe(true);
  expect(isWarningDue(3600, 0)).toBe(false);
});
