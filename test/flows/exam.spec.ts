import type { Page } from '@playwright/test';
import { sampleContent } from '../../dev/content';
import { expect, MINUTE, SECOND, test } from './support';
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
} from './support/sitting';
import { violationsOn } from './support/violations';

const timer = (page: Page) => page.getByRole('timer');

async function expectResultOverHome(page: Page) {
  await expect(button(page, 'Rivedi le domande')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Indietro').click();
  await expect(simulationRow(page, FULL.title)).toBeVisible();
  await expect(timer(page)).toHaveCount(0);
}

test('a simulation, from its password to a submit tapped twice', async ({
  page,
  phone,
  api,
}) => {
  await test.step('with no valid password the countdown resets', async () => {
    await simulationRow(page, FULL.title).click();
    await sendPassword(page, 'sbagliata');
    await expect(page.getByText('Password errata')).toBeVisible();
    await phone.moveClock(3 * MINUTE);
    await expect(page.getByText('è ripartito da 3:00')).toBeVisible();
  });

  await test.step('with the right one the exam opens after three minutes', async () => {
    await sendPassword(page, FULL.password);
    await expect(page.getByText('la prova resta sul telefono')).toBeVisible();
    expect(await violationsOn(page)).toEqual([]);
    await phone.moveClock(2 * MINUTE);
    await expect(timer(page)).toContainText(/^0:\d\d/);
    expect(await api.listAttemptChanges(0, 50)).toEqual([]);
    await phone.moveClock(MINUTE);
    await expect(timer(page)).toHaveText(/^3:(30:00|29:\d\d)$/);
  });

  await test.step('the timer is read in hours and minutes, and never announced', async () => {
    await expect(timer(page)).toHaveAccessibleName(
      'Tempo rimasto: 3 ore e 29 minuti',
    );
    const announced = page.locator('[aria-live], [role=alert], [role=status]');
    await expect(announced.filter({ hasText: /\d:\d\d/ })).toHaveCount(0);
  });

  await test.step('Summary tells each state, and jumps', async () => {
    await option(page, 0).tap();
    await page.getByRole('checkbox', { name: 'Segna da rivedere' }).tap();
    expect(await violationsOn(page)).toEqual([]);
    await answerInTurn(page, [null, 1, 2]);
    await button(page, 'Cancella risposta').click();
    await button(page, 'Riepilogo').dblclick();
    await expect(
      button(page, 'Domanda 1, con risposta, da rivedere'),
    ).toBeVisible();
    await expect(button(page, 'Domanda 3, in bianco, attuale')).toBeVisible();
    expect(await violationsOn(page)).toEqual([]);
    await button(page, 'Prossima da rivedere').click();
    await expect(option(page, 0)).toBeChecked();
  });

  await test.step('a double tap on a number answers nothing', async () => {
    await button(page, 'Riepilogo').click();
    await button(page, /^Domanda 32,/).dblclick();
    await expect(questionHeading(page, 32)).toBeVisible();
    await button(page, 'Riepilogo').click();
    await expect(button(page, 'Domanda 32, in bianco, attuale')).toBeVisible();
    await button(page, /^Domanda 1,/).click();
  });

  await test.step('leaving asks first, and another simulation offers Resume', async () => {
    await button(page, 'Esci dalla prova').click();
    await expect(page.getByText('Il tempo continua a scorrere')).toBeVisible();
    await button(page, 'Esci').click();
    await simulationRow(page, SHORT.title).click();
    await expect(
      page.getByText('Hai già una simulazione in corso'),
    ).toBeVisible();
    await button(page, 'Riprendi').click();
    await expect(questionHeading(page, 1)).toBeVisible();
  });

  await phone.moveClock(180 * MINUTE);
  await expect(page.getByText(/Mancano (30|29) minuti/)).toBeVisible();
  await button(page, 'Riepilogo').click();
  await button(page, 'Consegna').dblclick();
  await expect(page.getByRole('dialog')).toContainText(
    /138 in bianco.*1 da rivedere/,
  );
  await button(page, 'Consegna la prova').dblclick();
  await expectResultOverHome(page);
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([{ state: 'submitted' }]);
});

test('time runs out under Summary, the confirmation, the image viewer and a form', async ({
  page,
  phone,
  api,
}) => {
  await startExam(phone, ONE_MINUTE);
  await answerInTurn(page, [0, 1]);
  await button(page, 'Riepilogo').click();
  await expect(button(page, /^Domanda \d, con risposta/)).toHaveCount(2);
  await expect(button(page, /^Domanda \d, in bianco/)).toHaveCount(3);
  await phone.moveClock(60 * SECOND);
  await expect(page.getByText('Tempo scaduto')).toBeVisible();
  await expectResultOverHome(page);

  await startExam(phone, ONE_MINUTE);
  await button(page, 'Riepilogo').click();
  await button(page, 'Consegna').click();
  await phone.moveClock(60 * SECOND);
  await expectResultOverHome(page);

  await startExam(phone, SHORT);
  await button(page, 'Ingrandisci l’immagine 1 di 3').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await phone.moveClock(30 * MINUTE);
  await expectResultOverHome(page);

  await startExam(phone, SHORT);
  await button(page, 'Esci dalla prova').click();
  await button(page, 'Esci').click();
  await button(page, /^Fissa un obiettivo/).click();
  await page.getByLabel('Città').fill('Padova');
  await phone.moveClock(30 * MINUTE);
  await expect(page.getByText('Tempo scaduto', { exact: true })).toBeVisible();
  await button(page, 'Indietro').click();
  await expect(page.getByLabel('Città')).toHaveValue('Padova');

  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject(
      [60, 60, 1800, 1800].map(elapsedSec => ({
        state: 'expired_submitted',
        elapsedSec,
      })),
    );
});

test('an enrolment that has ended locks the simulation at its password', async ({
  school,
  user,
  phone,
}) => {
  await school.admit(user.email);
  const page = await phone.open();
  await simulationRow(page, 'Simulazione per gli iscritti').click();
  await school.unenrol(user.email);
  await sendPassword(page, 'reparto');
  await expect(
    page.getByRole('dialog', { name: 'Solo per gli iscritti' }),
  ).toBeVisible();
  await expect(timer(page)).toHaveCount(0);
});

test.describe('on a 320-point screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the longest question can be read and answered at 200% text', async ({
    school,
    phone,
  }) => {
    const stem = 'Na <5 & K ≥ 3 µg {{x}}\n'.padEnd(1500, 'anamnesi ');
    const questions = ['lunga-1', 'lunga-2', 'lunga-3'].map(id => ({
      ...sampleContent.questions[0],
      id,
      stem: `${stem} ${id}`,
      options: [...'VWXYZ'].map(first => first.padEnd(290, ' terapia')),
      images: [],
      free: true,
    }));
    const paper = {
      ...sampleContent.simulations[0],
      id: 'lunga',
      title: 'Prova lunga',
      questionIds: questions.map(({ id }) => id),
    };
    await school.publish({ questions, simulations: [paper] });
    const page = await phone.open();
    await startExam(phone, paper);
    // A browser has no text-size setting, so each text is doubled where it stands.
    await page.locator('[dir=auto]').evaluateAll(texts =>
      texts.forEach(text => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.fontSize = `calc(2 * ${fontSize})`;
        text.style.lineHeight = `calc(2 * ${lineHeight})`;
      }),
    );

    const shownStem = page.getByText('Na <5').filter({ visible: true });
    expect(await shownStem.innerText()).toBe(questions[0].stem);
    await option(page, 4).click();
    await expect(option(page, 4)).toBeChecked();
    const { x, width } = (await option(page, 4).boundingBox())!;
    expect(x + width).toBeLessThanOrEqual(320);
    for (const control of [
      timer(page),
      button(page, 'Precedente'),
      button(page, 'Successiva'),
    ]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
    await button(page, 'Successiva').click();
    await expect(questionHeading(page, 2)).toBeInViewport();
    await option(page, 4).click();
    await button(page, 'Cancella risposta').click();
    await button(page, 'Precedente').click();
    await expect(questionHeading(page, 1)).toBeInViewport();
  });
});
