import { randomUUID } from 'node:crypto';
import { hashPaperPassword } from '../../core/paperPassword';
import type { Api } from '../../src/services/api/Api';
import { expect, test } from './support';
import {
  button,
  FULL,
  sendPassword,
  simulationRow,
  submitExam,
  unlock,
} from './support/sitting';

/** As another phone would leave it: running, with these answers given. */
async function beginFullExam(api: Api, right: number, wrong: number) {
  const simulationId = 'completa-1';
  await api.checkPassword(
    simulationId,
    hashPaperPassword(simulationId, FULL.password),
  );
  const { questions } = await api.getPaper(simulationId);
  await api.putAttempt({
    id: randomUUID(),
    kind: 'simulation',
    simulationId,
    questionIds: questions.map(({ id }) => id),
    answers: questions.map(({ correctIndex }, i) => {
      if (i < right) return correctIndex;
      return i < right + wrong ? (correctIndex + 1) % 5 : null;
    }),
    marked: questions.map(() => false),
    startedAt: new Date().toISOString(),
    submittedAt: null,
    elapsedSec: 0,
    state: 'in_progress',
    filter: null,
  });
}

test('a locked simulation explains itself, and opens only after enrolment', async ({
  page,
  api,
  user,
  school,
}) => {
  const title = 'Simulazione per gli iscritti';
  await expect(page.getByText('Inizia la tua prima simulazione')).toBeVisible();
  await expect(simulationRow(page, title)).toContainText('Solo iscritti');

  await simulationRow(page, title).click();
  await expect(
    page.getByRole('heading', { name: 'Solo per gli iscritti' }),
  ).toBeVisible();
  await expect(page.getByText(user.email)).toBeVisible();
  await expect(page.getByLabel('Password della prova')).toHaveCount(0);
  expect(await api.listAttemptChanges(0, 50)).toEqual([]);

  const profileFetched = page.waitForResponse('**/profile');
  await button(page, 'Conferma l’e-mail').click();
  await profileFetched;
  await expect(page.getByLabel('Codice', { exact: true })).toBeAttached();
  await button(page, 'Indietro').click();

  await school.admit(user.email);
  await simulationRow(page, title).click();
  await expect(simulationRow(page, title)).not.toContainText('Solo iscritti');
  await simulationRow(page, title).click();
  await expect(page.getByLabel('Password della prova')).toBeVisible();
});

test('a paper is available offline only with every image', async ({
  page,
  phone,
}) => {
  const row = simulationRow(page, FULL.title);
  await phone.context.route(
    '**/images/**',
    route => route.fulfill({ status: 404 }),
    { times: 1 },
  );
  await row.click();
  await sendPassword(page, FULL.password);
  await expect(button(page, 'Riprova')).toBeVisible();
  await button(page, 'Indietro').click();
  await expect(row).not.toContainText('Disponibile offline');

  await unlock(page, FULL);
  await phone.setAirplaneMode(true);
  await phone.reopen();
  await expect(simulationRow(phone.page, FULL.title)).toContainText(
    'Disponibile offline',
  );
});

test('100 right and 21 wrong are 94.75 everywhere', async ({ phone, api }) => {
  await beginFullExam(api, 100, 21);
  const page = await phone.open();
  const row = simulationRow(page, FULL.title);
  const shown = (text: string | RegExp) =>
    page.getByText(text).filter({ visible: true }).first();
  await expect(row).toContainText('In corso');
  await button(page, 'Riprendi').click();
  await submitExam(page);
  await expect(shown('94.75')).toBeVisible();

  await button(page, 'Indietro').click();
  await expect(row).toContainText('Completata · 94.75');
  await expect(shown(/^La tua media94\.75$/)).toBeVisible();
  await expect(shown(/^Ultimo punteggio94\.75$/)).toBeVisible();

  await page.getByRole('tab', { name: 'Progressi' }).click();
  await expect(row).toBeHidden();
  await expect
    .poll(() => page.locator('body').ariaSnapshot())
    .toContain('94.75');
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([{ state: 'submitted', score: 94.75 }]);
});
