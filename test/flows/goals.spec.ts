import type { Attempt } from '../../core/records/attempt';
import { expect, test } from './support';
import { button } from './support/sitting';

test('a goal made offline shows its gap on Home, reaches the server, and can be deleted', async ({
  phone,
  api,
}) => {
  let page = await phone.open();
  await button(page, /^Fissa un obiettivo/).click();
  await phone.setAirplaneMode(true);

  await page.getByLabel('Punteggio obiettivo').fill('141');
  await button(page, 'Salva l’obiettivo').click();
  await expect(page.getByText('Scegli una specializzazione')).toBeVisible();
  await expect(page.getByText('non oltre 140')).toBeVisible();

  await button(page, /^Specializzazione/).click();
  await page.getByLabel('Cerca', { exact: true }).fill('cardiologia');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Città').fill('pad');
  await button(page, 'Padova').click();
  await page.getByLabel('Sede preferita').fill('<em>Policlinico</em> {{x}}');
  await page.getByLabel('Punteggio obiettivo').fill('100');
  await button(page, 'Indietro').click();
  await button(page, 'Continua a modificare').click();
  await button(page, 'Salva l’obiettivo').click();

  const card = () =>
    button(page, /^Obiettivo · Malattie dell’apparato cardiovascolare, Padova/);
  await expect(card()).toContainText('Ti mancano 100.00 punti');
  expect(await api.listGoals()).toEqual([]);

  await phone.kill();
  await phone.setAirplaneMode(false);
  page = await phone.open();
  await expect
    .poll(() => api.listGoals())
    .toMatchObject([
      {
        specialization: 'Malattie dell’apparato cardiovascolare',
        city: 'Padova',
        targetScore: 100,
      },
    ]);

  await card().click();
  await page.getByText('Padova · <em>Policlinico</em> {{x}}').click();
  await button(page, 'Elimina l’obiettivo').click();
  await button(page, 'Elimina').click();
  await expect(button(page, 'Fissa un obiettivo')).toBeVisible();
  await button(page, 'Indietro').click();
  await expect(page.getByText('Inizia la tua prima simulazione')).toBeVisible();
  await expect(card()).toHaveCount(0);
  await expect.poll(() => api.listGoals()).toEqual([]);
});

test.describe('with a history', () => {
  test.use({ account: 'student' });

  test('the gap is from the last five simulations, and follows an edited target', async ({
    page,
    api,
  }) => {
    const lastFive = ((await api.listAttemptChanges(0, 50)) as Attempt[])
      .filter(({ kind }) => kind === 'simulation')
      .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
      .slice(-5);
    const average =
      (140 * lastFive.reduce((sum, { score }) => sum + score, 0)) /
      lastFive.flatMap(({ questionIds }) => questionIds).length;
    const shown = average.toFixed(2);
    const card = button(page, /^Obiettivo · /);
    await expect(card).toContainText(
      `Ti mancano ${(100 - Number(shown)).toFixed(2)} punti`,
    );

    await card.click();
    await button(page, /Ti mancano/).click();
    await page.getByLabel('Punteggio obiettivo').fill(shown.replace('.', ','));
    await button(page, 'Salva l’obiettivo').click();
    await expect(button(page, 'Aggiungi un obiettivo')).toBeVisible();
    await button(page, 'Indietro').click();
    await expect(card).toContainText('Obiettivo raggiunto');
    await expect
      .poll(() => api.listGoals())
      .toMatchObject([{ targetScore: Number(shown) }]);
  });
});
