import type { Page } from '@playwright/test';
import { expect, HOUR, test, type Phone } from './support';
import { expectAlert, field, signIn, tab } from './support/account';
import {
  button,
  option,
  SHORT,
  simulationRow,
  startExam,
} from './support/sitting';

/** All that the app has stored on the phone, as one text. */
async function storedOn(phone: Phone) {
  const state = await phone.context.storageState({ indexedDB: true });
  // An emptied storage keeps its name.
  return JSON.stringify(state).replace(/"name":"(records|content)-[^"]+"/g, '');
}

async function leaveExam(page: Page) {
  await button(page, 'Esci dalla prova').click();
  await button(page, 'Esci').click();
}

test('confirming an enrolled address, long after registering, unlocks its simulations at once', async ({
  page,
  user,
  school,
  passTime,
}) => {
  const row = simulationRow(page, 'Simulazione per gli iscritti');
  await expect(row).toContainText('Solo iscritti');
  await school.enrol(user.email);
  await passTime(48 * HOUR);

  await tab(page, 'Profilo').click();
  await expect(page.getByText('Account gratuito')).toBeVisible();
  await button(page, 'Conferma l’e-mail').click();
  await expect(page.getByText('registrazione è scaduto')).toBeVisible();
  await button(page, 'Invia un nuovo codice').click();
  await expect(button(page, /^Nuovo codice tra/)).toBeDisabled();
  await button(page, 'Indietro').click();
  await button(page, 'Conferma l’e-mail').click();
  await expect(page.getByText('Scrivi il codice inviato a')).toBeVisible();
  const code = await school.mailbox.nextCode(user.email);
  await field(page, 'Codice').fill(code === '000000' ? '111111' : '000000');
  await expectAlert(page, 'Codice errato');
  await page.keyboard.type(code);
  await expect(page.getByText('Iscrizione attiva')).toBeVisible();
  await tab(page, 'Simulazioni').click();
  await expect(row).not.toContainText('Solo iscritti');

  await school.unenrol(user.email);
  await tab(page, 'Profilo').click();
  await expect(page.getByText('Ora tocca alla scuola')).toBeVisible();
});

test('language and appearance apply at once, offline too, and outlive a restart', async ({
  phone,
  api,
}) => {
  const radio = (name: string) => phone.page.getByRole('radio', { name });
  const title = () => phone.page.getByRole('heading', { name: 'Profile' });
  await tab(await phone.open(), 'Profilo').click();
  await phone.setAirplaneMode(true);
  await radio('English').click();
  await radio('Dark').click();
  await expect(title()).toHaveCSS('color', 'rgb(255, 255, 255)');

  await phone.setAirplaneMode(false);
  await expect.poll(() => api.getProfile()).toMatchObject({ language: 'en' });
  await tab(await phone.reopen(), 'Profile').click();
  await expect(title()).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('unsent work waits for its own account, and the next user sees none of it', async ({
  page,
  phone,
  user,
  api,
  school,
}) => {
  const classmate = await school.register('bruno@corsia.example');
  await phone.context.route('**/attempts', route => route.abort());
  await startExam(phone, SHORT);
  await option(page, 2).click();
  await leaveExam(page);
  await tab(page, 'Profilo').click();
  await button(page, 'Esci').click();
  await expectAlert(page, 'simulazione in corso');
  await expectAlert(page, 'non sono ancora state inviate');
  await button(page, 'Esci dall’account').click();
  await expect(field(page, 'E-mail')).toHaveValue('');
  await phone.context.unroute('**/attempts');

  await signIn(page, classmate);
  await expect(page.getByText('Inizia la tua prima simulazione')).toBeVisible();
  await expect(simulationRow(page, SHORT.title)).not.toContainText(
    /In corso|offline/,
  );
  await tab(page, 'Profilo').click();
  await expect(page.getByText(classmate.email)).toBeVisible();
  await button(page, 'Esci').click();
  await expect(page.getByRole('dialog')).not.toContainText(/inviate|in corso/);
  await button(page, 'Esci dall’account').click();
  expect(await classmate.api.listAttemptChanges(0, 50)).toEqual([]);
  expect(await api.listAttemptChanges(0, 50)).toEqual([]);

  await signIn(page, user);
  await expect(option(page, 2)).toBeChecked();
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([{ answers: expect.arrayContaining([2]) }]);
});

test('a sign-in that expires mid-exam asks only for the password, and loses no answer', async ({
  page,
  phone,
  user,
  school,
}) => {
  await startExam(phone, SHORT);
  await phone.setAirplaneMode(true);
  await option(page, 3).click();
  await school.db.deleteFrom('sessions').execute();
  await phone.setAirplaneMode(false);

  await expectAlert(page, 'L’accesso è scaduto');
  await expect(field(page, 'E-mail')).toHaveValue(user.email);
  await field(page, 'Password').fill(user.password);
  await field(page, 'Password').press('Enter');
  await expect(option(page, 3)).toBeChecked();
  const { api } = await school.login(user);
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([{ answers: expect.arrayContaining([3]) }]);
});

test.describe('with a history', () => {
  test.use({ account: 'student' });

  test('deleting the data, and then the account, clears the server and the phone', async ({
    page,
    phone,
    user,
    api,
    school,
  }) => {
    const records = async () => [
      ...(await api.listAttemptChanges(0, 50)),
      ...(await api.listGoals()),
    ];
    const ids = (await records()).map(({ id }) => id);
    const idsOnPhone = async () => {
      const stored = await storedOn(phone);
      return ids.filter(id => stored.includes(id));
    };
    expect(ids).not.toEqual([]);
    await expect.poll(idsOnPhone).toEqual(ids);

    await tab(page, 'Profilo').click();
    await button(page, 'Elimina i miei dati').click();
    await phone.setAirplaneMode(true);
    await button(page, 'Elimina i dati').click();
    await expect(page.getByRole('dialog')).toContainText('Riprova');
    await phone.setAirplaneMode(false);
    await button(page, 'Elimina i dati').click();
    await tab(page, 'Simulazioni').click();
    await expect(
      page.getByRole('heading', { name: 'Inizia la tua prima simulazione' }),
    ).toBeVisible();
    await expect.poll(idsOnPhone).toEqual([]);
    expect(await storedOn(phone)).not.toContain('addedAt');
    expect(await api.listQuestionStats()).toEqual([]);
    expect(await api.listFavorites()).toEqual([]);
    expect(await api.listGoals()).toEqual([]);

    await tab(page, 'Profilo').click();
    await button(page, 'Elimina l’account').click();
    await field(page, 'Password').fill('sbagliata');
    await button(page, 'Elimina per sempre').click();
    await expect(page.getByRole('dialog')).toContainText('Password errata');
    await field(page, 'Password').fill(user.password);
    await button(page, 'Elimina per sempre').click();

    await expect(page.getByText('account è stato eliminato')).toBeVisible();
    await expect(field(page, 'E-mail')).toHaveValue('');
    const left = await storedOn(phone);
    for (const trace of [user.email, user.signIn.profile.uid, SHORT.title]) {
      expect(left).not.toContain(trace);
    }
    await expect(school.login(user)).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  });
});
