import fc from 'fast-check';
import { admitAttempt, type Admission } from '../../core/access/admission';
import {
  exposureAfter,
  indexChanges,
  type Exposure,
} from '../../core/access/questions';
import { MINUTE } from '../support/time';
import { newSitting, PAPER, QUESTION_IDS } from './support';

const NOW = Date.parse('2027-03-01T09:00:00Z');
const YEAR = 365 * 24 * 60 * MINUTE;
const clockError = fc.integer({ min: -YEAR, max: YEAR });
const iso = (time: number) => new Date(time).toISOString();

const paper = {
  id: PAPER,
  title: 'Prova',
  questionIds: QUESTION_IDS,
  durationMin: 60,
  passwordHash: '',
  instructions: '',
  free: false,
  publishedAt: iso(0),
};
const outsider: Admission = {
  account: {
    uid: 'anna',
    enrolled: false,
    enrolmentEndedAt: null,
    dataEpoch: 0,
    dataErasedAt: null,
  },
  holdings: { attempts: [], favoriteIds: [], unlockedPapers: [] },
  questions: new Map(),
  simulations: new Map([[PAPER, paper]]),
  now: NOW,
};
const student = (enrolmentEndedAt: number | null): Admission => ({
  ...outsider,
  account: {
    ...outsider.account,
    enrolled: !enrolmentEndedAt,
    enrolmentEndedAt,
  },
  holdings: { ...outsider.holdings, unlockedPapers: [paper] },
});

test('an outsider can name, or hear of, just the questions that were once in the free bank', () => {
  const edits = fc.array(
    fc.record({ free: fc.boolean(), published: fc.boolean() }),
    { minLength: 1, maxLength: 4 },
  );
  fc.assert(
    fc.property(edits, clockError, (history, error) => {
      let exposure: Exposure | undefined;
      for (const flags of history) exposure = exposureAfter(exposure, flags, 0);
      const question = {
        id: 'q0',
        subjectId: 'cardio',
        topicId: 'ecg',
        correctIndex: 0,
        revision: 2,
        ...history.at(-1)!,
        ...exposure!,
      };
      const wasFree = history.some(({ free, published }) => free && published);

      const practise = () =>
        admitAttempt(
          {
            ...newSitting(null),
            questionIds: ['q0'],
            startedAt: iso(NOW + error),
          },
          { ...outsider, questions: new Map([['q0', question]]) },
          [],
        );
      if (wasFree) expect(practise().questionIds).toEqual(['q0']);
      else expect(practise).toThrow('not open to you');
      expect(
        indexChanges([question], outsider.account, outsider.holdings, 1),
      ).toHaveLength(wasFree ? 1 : 0);
    }),
  );
});

test('whatever the phone’s clock, an exam begun before enrolment ended is taken', () => {
  fc.assert(
    fc.property(clockError, error => {
      const upload = {
        ...newSitting(),
        startedAt: iso(NOW - 30 * MINUTE + error),
        elapsedSec: 30 * 60,
      };
      expect(admitAttempt(upload, student(NOW - 10 * MINUTE), []).id).toBe(
        upload.id,
      );
    }),
  );
});

test('whatever two phones’ clocks, an exam whose time is up blocks no other', () => {
  fc.assert(
    fc.property(clockError, clockError, (firstError, secondError) => {
      const receivedAt = NOW - 60 * MINUTE;
      const first = {
        startedAt: iso(receivedAt + firstError),
        durationMin: 60,
        receivedAt,
      };
      const second = { ...newSitting(), startedAt: iso(NOW + secondError) };
      expect(admitAttempt(second, student(null), [first]).state).toBe(
        'in_progress',
      );
    }),
  );
});
