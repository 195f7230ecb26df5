import fc from 'fast-check';
import {
  withAnswer,
  withMarkToggled,
  withStrikeToggled,
} from '../../core/sitting/answerSheet';
import { mergeAttempt } from '../../core/sitting/merge';
import { LastSaves } from '../../server/work/lastSaves';
import { copyOf } from '../../server/work/swapAttempt';
import { newSitting, PAPER, QUESTION_IDS } from './support';

const papers = new Map([[PAPER, { questionIds: QUESTION_IDS }]]);
const position = fc.nat(2);
const answering = fc.tuple(position, fc.option(fc.nat(4)), fc.nat(30));

function mergeUnread(stored, upload) {
  const lastSaves = new LastSaves();
  lastSaves.keep('sign-in', copyOf(stored));
  return lastSaves.merge('sign-in', upload, papers);
}

test('a merge without the stored sheet, if it is made at all, is the real one and a change', () => {
  const step = fc.record({
    phone: fc.nat(1),
    answers: fc.array(answering, { maxLength: 2 }),
    strikes: fc.boolean(),
    hearsReply: fc.boolean(),
    oddity: fc.constantFrom(
      {},
      { changedAt: undefined },
      { superseded: undefined },
      { struck: undefined },
      { position: undefined },
      { spentMs: undefined },
      { position: 2, elapsedSec: 99 },
      { startedAt: '2020-01-01T00:00:00Z', dataEpoch: 7, revision: 9 },
    ),
  });
  let merges = 0;
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 60 }), steps => {
      let stored = { ...newSitting(), dataEpoch: 1, revision: 3 };
      const phones = [stored, stored];
      for (const { phone, answers, strikes, hearsReply, oddity } of steps) {
        let copy = phones[phone];
        for (const answer of answers) copy = withAnswer(copy, ...answer);
        if (strikes) copy = withStrikeToggled(copy, 5, 0);
        const upload = { ...copy, ...oddity };
        const merged = mergeAttempt(stored, upload);
        const unread = mergeUnread(stored, upload);
        if (unread) {
          merges++;
          expect(unread.attempt).toEqual(merged);
          expect(merged).not.toEqual(stored);
        }
        stored = merged;
        phones[phone] = hearsReply ? merged : copy;
      }
    }),
  );
  expect(merges).toBeGreaterThan(0);
});

test('a phone that carries on from its last save never needs the stored sheet', () => {
  fc.assert(
    fc.property(
      fc.array(answering, { minLength: 1, maxLength: 12 }),
      answers => {
        let stored = newSitting();
        for (const answer of answers) {
          const upload = withMarkToggled(withAnswer(stored, ...answer), 0);
          expect(mergeUnread(stored, upload)?.attempt).toEqual(upload);
          stored = upload;
        }
      },
    ),
  );
});
