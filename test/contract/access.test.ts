import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import {
  content,
  freeBank,
  futurePaper,
  idsOf,
  paperOf,
  questionSet,
  reservedPaper,
  RIGHT,
  schoolBank,
  shortPaper,
  WRONG,
} from './support/content';
import { outcome } from './support/outcome';
import {
  guestOf,
  newCandidate,
  newEmail,
  newStudent,
  PASSWORD,
} from './support/phones';
import { finished, shifted } from './support/sittings';

const everyId = idsOf(content.questions);

onBothBackends(backend => {
  test('the list has published papers newest first, locked ones without their questions', async () => {
    const { api } = await newCandidate(backend);
    const listed = (await api.listSimulations()).slice(-3);
    const { passwordHash, ...shown } = shortPaper;

    expect(idsOf(listed)).toEqual(['reserved', 'full', 'short']);
    expect(listed[0]).toMatchObject({
      locked: true,
      questionIds: [],
      questionCount: 2,
    });
    expect(listed[2]).toEqual({ ...shown, locked: false, questionCount: 3 });
    expect(await api.listSubjects()).toEqual(content.subjects);
  });

  test('a paper appears once its date has passed', async () => {
    const phone = await newCandidate(backend);
    const publishedAt = new Date(backend.clock.now() + MINUTE).toISOString();
    const paper = paperOf('tomorrow', freeBank, { publishedAt });
    await backend.publish({ simulations: [paper] });
    expect(idsOf(await phone.api.listSimulations())).not.toContain(paper.id);
    expect(await outcome(phone.unlock(paper))).toBe('not_found');

    backend.clock.advance(MINUTE);
    expect(idsOf(await phone.api.listSimulations())[0]).toBe(paper.id);
  });

  test('the bank is the free questions for a candidate, and all published ones for a student', async () => {
    const candidate = await newCandidate(backend);
    const student = await newStudent(backend);
    const wholeBank = [...freeBank, ...schoolBank];

    expect(await candidate.api.getQuestions(everyId)).toMatchObject(freeBank);
    expect(await student.api.getQuestions(everyId)).toMatchObject(wholeBank);
    expect(idsOf(await student.api.listIndexChanges(0)).sort()).toEqual(
      idsOf(wholeBank),
    );
  });

  test('questions come once each, in the order asked, from a list of any length', async () => {
    const { api } = await newCandidate(backend);
    const unknown = idsOf(questionSet('ssm:2025.unknown', 700));
    const found = await api.getQuestions([
      'free-3',
      'free-1',
      ...unknown,
      'free-2',
      'free-3',
    ]);

    expect(idsOf(found)).toEqual(['free-3', 'free-1', 'free-2']);
  });

  test('no call takes a never-enrolled user to a reserved or unreleased question', async () => {
    const phone = await newCandidate(backend);
    const { api } = phone;

    for (const id of [
      'school-1',
      'reserved-1',
      'short-1',
      'future-1',
      'nowhere',
    ]) {
      const practice = shifted(phone.newPractice('free-1', id), -1e10);
      expect(await outcome(api.putAttempt(practice))).toBe('not_entitled');
      expect(await outcome(api.putFavorite(phone.newFavorite(id)))).toBe(
        'not_entitled',
      );
    }
    for (const [paper, code] of [
      [reservedPaper, 'not_entitled'],
      [shortPaper, 'paper_locked'],
      [futurePaper, 'not_found'],
    ] as const) {
      expect(await outcome(api.getPaper(paper.id))).toBe(code);
      expect(
        await outcome(api.putAttempt(finished(phone.newSitting(paper), []))),
      ).toBe(code);
    }
    expect(await outcome(phone.unlock(reservedPaper))).toBe('not_entitled');
    const practice = await api.putAttempt(phone.newPractice('free-1'));
    expect(
      await outcome(api.putAttempt({ ...practice, questionIds: ['school-1'] })),
    ).toBe('conflict');

    expect(idsOf(await api.getQuestions(everyId))).toEqual(idsOf(freeBank));
    expect(idsOf(await api.listIndexChanges(0)).sort()).toEqual(
      idsOf(freeBank),
    );
  });

  test('an unlocked paper cannot carry other questions in', async () => {
    const phone = await newCandidate(backend);
    await phone.unlock(shortPaper);
    const sitting = phone.newSitting(shortPaper);
    const altered = {
      ...sitting,
      questionIds: ['short-1', 'short-2', 'school-1'],
    };

    expect(await outcome(phone.api.putAttempt(altered))).toBe(
      'invalid_request',
    );
    await phone.api.putAttempt(sitting);
    expect(await outcome(phone.api.putAttempt(altered))).toBe('conflict');
    expect(await phone.api.getQuestions(['school-1'])).toEqual([]);
  });

  test('enrolment counts once the address is confirmed, and not on a client’s word', async () => {
    const email = newEmail();
    await backend.enrol(email);
    const phone = await newCandidate(backend, email.toUpperCase());
    expect(await outcome(phone.unlock(reservedPaper))).toBe('not_entitled');

    expect(await phone.api.confirmEmail(phone.lastCode())).toMatchObject({
      enrolled: true,
    });
    expect(await phone.unlock(reservedPaper)).toBe(true);

    const claim = { email: newEmail(), password: PASSWORD, enrolled: true };
    expect((await guestOf(backend).register(claim)).profile.enrolled).toBe(
      false,
    );
  });

  test('when enrolment ends, earlier work is taken and stays readable, and nothing new starts', async () => {
    const phone = await newStudent(backend);
    const { api } = phone;
    await phone.unlock(reservedPaper);
    const sitting = finished(phone.newSitting(reservedPaper), [RIGHT, WRONG]);
    const practice = finished(phone.newPractice('school-1'), [RIGHT]);
    backend.clock.advance(2 * MINUTE);
    await backend.unenrol(phone.email);
    backend.clock.advance(2 * MINUTE);

    expect(await api.getProfile()).toMatchObject({ enrolled: false });
    expect(await api.putAttempt(sitting)).toMatchObject({ score: 0.75 });
    expect(await api.putAttempt(practice)).toMatchObject({ score: 1 });
    expect(
      idsOf(await api.getQuestions(['reserved-1', 'school-1', 'school-2'])),
    ).toEqual(['reserved-1', 'school-1']);
    expect(await outcome(api.getPaper(reservedPaper.id))).toBe('not_entitled');
    for (const late of [
      phone.newSitting(reservedPaper),
      phone.newPractice('school-2'),
    ]) {
      expect(await outcome(api.putAttempt(late))).toBe('not_entitled');
    }
  });
});
