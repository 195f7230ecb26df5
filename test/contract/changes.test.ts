import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import {
  idsOf,
  paperOf,
  questionSet,
  RIGHT,
  shortPaper,
  WRONG,
} from './support/content';
import { repeatedly } from './support/outcome';
import { newCandidate, type Phone } from './support/phones';
import { answered, finished, shifted } from './support/sittings';

const latestRevision = (records: { revision: number }[]) =>
  Math.max(...records.map(({ revision }) => revision));

onBothBackends(backend => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await newCandidate(backend);
  });
  const startPractice = () => phone.api.putAttempt(phone.newPractice('free-1'));
  const indexRevision = async () =>
    latestRevision(await phone.api.listIndexChanges(0));

  test('a history comes in pages, and a change between pages is not missed', async () => {
    const [a, b, c, d] = await repeatedly(4, startPractice);
    expect(await phone.api.listAttemptChanges(0, 2)).toEqual([a, b]);

    const ended = await phone.api.putAttempt(finished(a, [RIGHT]));
    await phone.api.deleteAttempt(c.id);
    expect(await phone.api.listAttemptChanges(b.revision, 2)).toEqual([
      d,
      ended,
    ]);
    const last = await phone.api.listAttemptChanges(ended.revision, 2);
    expect(last).toMatchObject([{ id: c.id, deleted: true }]);

    await phone.api.deleteAttempt(c.id);
    expect(await phone.attempts(latestRevision(last))).toEqual([]);
    expect(await phone.attempts(0)).toEqual([b, d, ended, ...last]);
  });

  test('the index gives what was added, edited or withdrawn, without text or hidden questions', async () => {
    const [kept, edited, withdrawn, added] = questionSet('fresh', 4);
    await backend.publish({ questions: [kept, edited, withdrawn] });
    const since = await indexRevision();
    await backend.publish({
      questions: [
        kept,
        { ...edited, commentary: 'Rivisto.' },
        { ...withdrawn, published: false },
        added,
        ...questionSet('paid', 1, { free: false }),
        ...questionSet('draft', 1, { published: false }),
      ],
    });

    const changes = await phone.api.listIndexChanges(since);
    const { stem, options, commentary, images, ...entry } = added;
    const revision = latestRevision(changes);
    expect(new Set(changes)).toEqual(
      new Set([
        { ...entry, revision },
        { ...entry, id: edited.id, revision },
        { id: withdrawn.id, deleted: true, revision },
      ]),
    );
    expect(await phone.api.getQuestions([edited.id])).toMatchObject([
      { commentary: 'Rivisto.', revision },
    ]);
    expect(await phone.api.listIndexChanges(revision)).toEqual([]);
  });

  test('a paper’s questions join the index once it has been sat', async () => {
    await phone.unlock(shortPaper);
    const sitting = await phone.api.putAttempt(phone.newSitting(shortPaper));
    expect(idsOf(await phone.api.listIndexChanges(0))).not.toContain('short-1');

    await phone.api.putAttempt(finished(sitting, []));
    expect(idsOf(await phone.api.listIndexChanges(0))).toContain('short-1');
  });

  test('work on a question withdrawn meanwhile is taken, and the question stays readable', async () => {
    const [question] = questionSet('retired', 1);
    await backend.publish({ questions: [question] });
    const practice = finished(phone.newPractice(question.id), [RIGHT]);
    await backend.publish({ questions: [{ ...question, published: false }] });
    expect(await phone.api.getQuestions([question.id])).toEqual([]);

    expect(await phone.api.putAttempt(practice)).toMatchObject({ score: 1 });
    expect(await phone.api.getQuestions([question.id])).toHaveLength(1);
  });

  test('a changed key rescores the attempts that hold it, and phones pick that up', async () => {
    const questions = questionSet('disputed', 2);
    const paper = paperOf('disputed', questions);
    await backend.publish({ questions, simulations: [paper] });
    await phone.unlock(paper);
    const sitting = finished(phone.newSitting(paper), [WRONG, RIGHT]);
    const practice = finished(phone.newPractice('disputed-1'), [RIGHT]);
    const unrelated = finished(phone.newPractice('free-1'), [RIGHT]);
    for (const attempt of [sitting, practice, unrelated]) {
      await phone.api.putAttempt(attempt);
    }
    const attemptsSeen = latestRevision(await phone.attempts());
    const indexSeen = await indexRevision();

    await backend.publish({
      questions: [{ ...questions[0], correctIndex: WRONG }],
    });
    const [first] = await phone.api.listAttemptChanges(attemptsSeen, 1);
    expect(new Set([first, ...(await phone.attempts(first.revision))])).toEqual(
      new Set([
        expect.objectContaining({ id: sitting.id, score: 2 }),
        expect.objectContaining({ id: practice.id, score: -0.25 }),
      ]),
    );
    expect(await phone.api.listIndexChanges(indexSeen)).toMatchObject([
      { id: 'disputed-1', correctIndex: WRONG },
    ]);
    expect(await phone.api.putAttempt(sitting)).toMatchObject({ score: 2 });
  });

  test('question stats replay finished attempts in the order sat, whatever order they came in', async () => {
    const [wrong, right, rightAgain] = [WRONG, RIGHT, RIGHT].map((answer, i) =>
      finished(shifted(phone.newPractice('free-1'), (i - 9) * MINUTE), [
        answer,
      ]),
    );
    const running = answered(phone.newPractice('free-1', 'free-2'), [WRONG]);
    for (const attempt of [rightAgain, running, right, wrong]) {
      await phone.api.putAttempt(attempt);
    }
    expect(await phone.api.listQuestionStats()).toEqual([
      {
        uid: phone.uid,
        questionId: 'free-1',
        seen: 3,
        correct: 2,
        wrong: 1,
        blank: 0,
        lastResult: 'correct',
        lastAt: rightAgain.submittedAt,
        needsAttention: false,
      },
    ]);

    await phone.api.deleteAttempt(rightAgain.id);
    expect(await phone.api.listQuestionStats()).toMatchObject([
      { seen: 2, lastAt: right.submittedAt, needsAttention: true },
    ]);
  });
});
