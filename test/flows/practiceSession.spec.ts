import { expect, HOUR, MINUTE, test } from './support';
import { button, option, questionHeading } from './support/sitting';

test.use({ account: 'student' });

test('a practice is discarded, or left, resumed and finished early', async ({
  page,
  phone,
  api,
}) => {
  const history = await api.listAttemptChanges(0, 50);
  const added = () => api.listAttemptChanges(history.at(-1)!.revision, 50);
  const offer = button(page, /^Esercitati · \d+ domande/).first();
  const timer = page.getByRole('timer');
  async function leaveBy(choice: string) {
    await button(page, 'Esci dall’esercitazione').click();
    await button(page, choice).click();
  }

  await page.getByRole('tab', { name: 'Progressi' }).click();
  await offer.click();
  await option(page, 0).click();
  await leaveBy('Scarta l’esercitazione');
  await expect(offer).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await offer.click();
  await expect(timer).toHaveText(/^0:\d\d$/);
  await option(page, 1).click();
  await expect(page.getByRole('radio', { name: /corretta$/ })).toBeVisible();
  await button(page, 'Successiva').click();
  await phone.moveClock(2 * MINUTE);
  await leaveBy('Esci e riprendi più tardi');
  await page.getByRole('tab', { name: 'Esercizi' }).click();
  await phone.moveClock(HOUR);
  await button(page, 'Riprendi').click();
  await expect(questionHeading(page, 2)).toBeVisible();
  await expect(timer).toHaveText(/^2:\d\d$/);

  await leaveBy('Termina e vedi il risultato');
  await expect(button(page, 'Rivedi le domande')).toBeVisible();
  await expect
    .poll(added)
    .toMatchObject([{ kind: 'practice', answers: [1, null] }]);
});
