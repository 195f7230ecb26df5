import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { blankAttempt } from '../../core/sitting/answerSheet';
import { sampleContent } from '../../dev/content';
import { expect, HOUR, test } from './support';
import { field, tab } from './support/account';
import { button, ONE_MINUTE, startExam } from './support/sitting';
import { violationsOn } from './support/violations';

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name });
const openProgress = (page: Page) => tab(page, 'Progressi').click();

const PAEDIATRICS = sampleContent.questions.filter(
  ({ subjectId, published }) => subjectId === 'pediatria' && published,
);

/** One letter a question: Correct, Wrong or Blank. */
function practiceOf(outcomes: string, hoursAgo: number) {
  const at = new Date(Date.now() - hoursAgo * HOUR).toISOString();
  const questions = PAEDIATRICS.slice(0, outcomes.length);
  return {
    ...blankAttempt({
      id: randomUUID(),
      uid: '',
      simulationId: null,
      questionIds: questions.map(({ id }) => id),
      startedAt: at,
      durationMin: null,
      filter: null,
      feedback: 'end',
      dataEpoch: 0,
    }),
    answers: questions.map(({ correctIndex }, i) =>
      outcomes[i] === 'B'
        ? null
        : (correctIndex + Number(outcomes[i] === 'W')) % 5,
    ),
    changedAt: undefined,
    spentMs: null,
    state: 'submitted' as const,
    submittedAt: at,
  };
}

test.describe('a fresh install', () => {
  test.use({ signedIn: false });

  test('a new account finds Progress empty, with no attempts, favorites or goals', async ({
    page,
    school,
  }) => {
    const login = {
      email: 'nuova@corsia.example',
      password: 'una-password-lunga',
    };
    await button(page, 'Crea un account').click();
    await expect(page.getByText('Nuovo account')).toBeVisible();
    await field(page, 'E-mail').fill(login.email);
    await field(page, 'Password').fill(login.password);
    await button(page, 'Crea un account').click();
    await openProgress(page);

    await expect(
      heading(page, 'I tuoi progressi partono da qui'),
    ).toBeVisible();
    const { api } = await school.login(login);
    expect(
      await Promise.all([
        api.listAttemptChanges(0, 1),
        api.listFavorites(),
        api.listGoals(),
      ]),
    ).toEqual([[], [], []]);
    await button(page, 'Inizia la tua prima simulazione').click();
    await expect(button(page, /^Prova lampo/)).toBeVisible();
  });
});

test('a paper that ran out unread has its Result offline, and can be deleted there', async ({
  phone,
}) => {
  await phone.open();
  await startExam(phone, ONE_MINUTE);
  await phone.setAirplaneMode(true);
  await phone.kill();
  await phone.moveClock(HOUR);
  const page = await phone.open();

  await expect(page.getByText('Tempo scaduto')).toBeVisible();
  await expect(
    page.getByText('0 su 1 · 1.00 punti persi').first(),
  ).toBeVisible();
  await expect(button(page, /^Esercitati · \d+ domand/)).toHaveCount(3);
  await button(page, 'Elimina questa prova').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Elimina/ })
    .click();
  await openProgress(page);
  await expect(heading(page, 'I tuoi progressi partono da qui')).toBeVisible();
});

test.describe('the sample student', () => {
  test.use({ account: 'student' });

  test('goes from a point to its Result and Review, and starts a set in one tap', async ({
    page,
  }) => {
    await openProgress(page);
    await expect(heading(page, 'Punti di forza')).toBeVisible();
    await expect(heading(page, 'Da migliorare')).toBeVisible();
    await expect(
      page.getByText('Obiettivo 100', { exact: true }),
    ).toBeVisible();
    expect(await violationsOn(page)).toEqual([]);

    await page.getByRole('img', { name: /^Grafico di 26 prove/ }).click();
    await expect(heading(page, 'Risultato')).toBeVisible();
    await button(page, 'Indietro').click();

    await button(page, 'Filtra per tipo di prova').click();
    await page.getByRole('radio', { name: 'Solo simulazioni' }).click();
    await button(page, /^Simulazione completa, /)
      .last()
      .click();
    await expect(heading(page, 'Da dove ripartire')).toBeVisible();
    await expect(button(page, /^Esercitati · \d+ domande/)).toHaveCount(3);
    await expect(page.getByText(/risposte da errate a corrette/)).toBeVisible();
    expect(await violationsOn(page)).toEqual([]);
    await button(page, /^Pediatria: punteggio/).click();
    await expect(heading(page, 'Revisione')).toBeVisible();
    await expect(button(page, /Pediatria/).first()).toBeVisible();
    await button(page, 'Indietro').click();

    // A set, and another from its Result: one Back returns to the paper's other sets.
    for (let sets = 0; sets < 2; sets++) {
      await button(page, /^Esercitati · /)
        .first()
        .click();
      await button(page, 'Esci dall’esercitazione').click();
      await button(page, 'Termina e vedi il risultato').click();
      await expect(button(page, /^Esercitati · /)).toHaveCount(1);
    }
    await button(page, 'Indietro').click();
    await expect(button(page, /^Esercitati · /)).toHaveCount(3);
    await button(page, 'Indietro').click();

    const offer = button(page, /^Esercitati · \d+ domande/);
    const size = (await offer.innerText()).match(/\d+/);
    await offer.click();
    await expect(heading(page, `Domanda 1 di ${size}`)).toBeVisible();
  });
});

test.describe('a student with practices only', () => {
  test.use({ account: 'enrolled' });

  test('the phone agrees with the server after late uploads and a deletion, and offline too', async ({
    phone,
    api,
  }) => {
    const [first, second, third, regretted] = [
      'WWWBBWCCCC',
      'CCWBCCCCCC',
      'CCCCCWWCCC',
      'WWWWWWWWWW',
    ].map((outcomes, i) => practiceOf(outcomes, 9 - i));
    await api.putAttempt(regretted);
    await api.putAttempt(third);
    await openProgress(await phone.open());
    await expect(button(phone.page, /^10 domande da ripassare/)).toBeVisible();

    await api.putAttempt(first);
    await api.putAttempt(second);
    await api.deleteAttempt(regretted.id);
    const stats = await api.listQuestionStats();
    const sum = (field: 'correct' | 'seen' | 'needsAttention') =>
      stats.reduce((total, stat) => total + Number(stat[field]), 0);
    expect([sum('correct'), sum('seen'), sum('needsAttention')]).toEqual([
      20, 30, 4,
    ]);

    for (const airplaneMode of [false, true]) {
      await phone.setAirplaneMode(airplaneMode);
      await openProgress(await phone.reopen());
      await expect(button(phone.page, /^4 domande da ripassare/)).toBeVisible();
      await expect(button(phone.page, 'Pediatria: 66%, 20 su 30')).toHaveCount(
        2,
      );
    }
    const { page } = phone;
    await expect(page.getByText('Sei al 66%.')).toBeVisible();
    await button(page, /^Pediatria: 66%/)
      .first()
      .click();
    await expect(heading(page, 'Argomenti, dal più debole')).toBeVisible();
    await expect(
      page.getByText('66%', { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
    expect(await violationsOn(page)).toEqual([]);
  });
});
