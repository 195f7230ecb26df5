import { expect, HOUR, MINUTE, test } from './support';
import {
  answerInTurn,
  button,
  FULL,
  ONE_MINUTE,
  option,
  questionHeading,
  sendPassword,
  SHORT,
  simulationRow,
  startExam,
  submitExam,
  unlock,
} from './support/sitting';

const WAITING = 'I risultati saranno salvati quando sarai online';

test('answers given in airplane mode outlive a kill, and reach the server', async ({
  phone,
  api,
}) => {
  const answers = [0, 1, 2, 3, 4];
  let page = await phone.open();
  await startExam(phone, SHORT);
  const placeOnline = await option(page, 0).boundingBox();
  await phone.setAirplaneMode(true);
  await expect(page.getByRole('status')).toContainText('Sei offline');
  expect(await option(page, 0).boundingBox()).toEqual(placeOnline);
  await answerInTurn(page, answers);
  await expect(page.getByRole('status')).toContainText(WAITING);

  await phone.kill();
  await phone.setAirplaneMode(false);
  page = await phone.open();
  await expect(questionHeading(page, 5)).toBeVisible();
  await expect(option(page, 4)).toBeChecked();
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([
      { state: 'in_progress', answers: [...answers, ...Array(15).fill(null)] },
    ]);

  await phone.kill();
  await phone.moveClock(HOUR);
  page = await phone.open();
  await expect(page.getByText('Tempo scaduto')).toBeVisible();
});

test('a downloaded simulation is sat from a cold offline start to its result', async ({
  phone,
  api,
}) => {
  let page = await phone.open();
  await phone.context.route(
    '**/images/**',
    route => route.fulfill({ contentType: 'text/html', body: 'Wi-Fi ospiti' }),
    { times: 1 },
  );
  await simulationRow(page, SHORT.title).click();
  await sendPassword(page, SHORT.password);
  await expect(button(page, 'Inizia comunque')).toBeVisible();
  await button(page, 'Riprova').click();
  await expect(page.getByText('la prova resta sul telefono')).toBeVisible();
  await button(page, 'Indietro').click();
  await expect(simulationRow(page, SHORT.title)).toContainText(
    'Disponibile offline',
  );

  await phone.setAirplaneMode(true);
  page = await phone.reopen();
  await simulationRow(page, FULL.title).click();
  await expect(page.getByText('non è ancora sul telefono')).toBeVisible();
  await expect(button(page, 'Inizia')).toBeDisabled();
  await button(page, 'Indietro').click();

  await startExam(phone, SHORT);
  const images = button(page, /^Ingrandisci l’immagine/).locator('img');
  await expect
    .poll(() =>
      images.evaluateAll((all: HTMLImageElement[]) =>
        all.map(image => image.naturalWidth > 0),
      ),
    )
    .toEqual([true, true, true]);
  await answerInTurn(page, [0, 1]);
  await submitExam(page);
  await expect(page.getByText('Da dove ripartire')).toBeVisible();
  await expect(page.getByRole('status')).toContainText(WAITING);

  await phone.setAirplaneMode(false);
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([{ state: 'submitted' }]);
});

test('an exam follows what another phone does to it', async ({
  page,
  phone,
  secondPhone,
  api,
}) => {
  const stored = () => api.listAttemptChanges(0, 50);
  await startExam(phone, FULL);
  await answerInTurn(page, [0, 3]);
  await expect.poll(stored).toMatchObject([{ position: 1 }]);

  const other = await secondPhone.open();
  await button(other, 'Riprendi').click();
  await expect(option(other, 3)).toBeChecked();
  await submitExam(other);
  await expect.poll(stored).toMatchObject([{ state: 'submitted' }]);

  await button(page, 'Esci dalla prova').click();
  await phone.setForeground(false);
  await phone.moveClock(MINUTE);
  await phone.setForeground(true);
  await expect(button(page, 'Rivedi le domande')).toBeVisible();
  await button(page, 'Indietro').click();

  await startExam(phone, SHORT);
  await expect.poll(stored).toHaveLength(2);
  await api.deleteAttempt((await stored())[1].id);
  await option(page, 0).click();
  await expect(page.getByText('eliminata da un altro telefono')).toBeVisible();
  await expect(simulationRow(page, SHORT.title)).toBeVisible();

  await test.step('the other phone’s exam runs out without ending this one', async () => {
    await unlock(page, SHORT);
    await button(other, 'Indietro').click();
    await startExam(secondPhone, ONE_MINUTE);
    await expect.poll(stored).toHaveLength(3);
    await secondPhone.kill();
    await phone.moveClock(3 * MINUTE);
    await expect(questionHeading(page, 1)).toBeVisible();
    await phone.setForeground(false);
    await phone.setForeground(true);
    await expect
      .poll(stored)
      .toContainEqual(expect.objectContaining({ state: 'expired_submitted' }));
    await answerInTurn(page, [0, 1]);
    await expect(questionHeading(page, 2)).toBeVisible();
  });
});
