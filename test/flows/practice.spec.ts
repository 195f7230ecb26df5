import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { AuthoredQuestion } from '../../core/records/content';
import { sampleContent } from '../../dev/content';
import type { Api } from '../../src/services/api/Api';
import { finishedAttempt } from '../core/sittings';
import { expect, HOUR, MINUTE, test } from './support';
import {
  button,
  ONE_MINUTE,
  option,
  questionHeading,
  startExam,
  submitExam,
} from './support/sitting';
import { violationsOn } from './support/violations';

const { questions, simulations } = sampleContent;
const freeBank = questions.filter(({ free, published }) => free && published);

const openBuilder = (page: Page) =>
  page.getByRole('tab', { name: 'Esercizi' }).click();
const radio = (page: Page, name: string) => page.getByRole('radio', { name });
const stars = (page: Page) => page.getByRole('checkbox', { name: 'Preferita' });
const countField = (page: Page) =>
  page.getByRole('textbox', { name: 'Quante domande' });
const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });

const star = (api: Api, { id }: AuthoredQuestion, day = 1) =>
  api.putFavorite({ questionId: id, addedAt: `2026-10-0${day}T09:00:00.000Z` });

const leaveBlank = (api: Api, set: AuthoredQuestion[], start: number) =>
  api.putAttempt({
    ...finishedAttempt(
      set.map(() => null),
      {
        id: randomUUID(),
        simulationId: null,
        questionIds: set.map(({ id }) => id),
        startedAt: new Date(start).toISOString(),
      },
    ),
    durationMin: null,
  });

/** Pages through the open practice, which must hold these questions and no other. */
async function expectPracticeOf(page: Page, set: AuthoredQuestion[]) {
  const met = [];
  for (let number = 1; number <= set.length; number++) {
    if (number > 1) await button(page, 'Successiva').click();
    await expect(questionHeading(page, number)).toHaveAccessibleName(
      `Domanda ${number} di ${set.length}`,
    );
    for (const { id, stem } of set) {
      if (await shown(page, stem).count()) met.push(id);
    }
  }
  expect(met.sort()).toEqual(set.map(({ id }) => id).sort());
}

test('the builder checks its count, remembers its choices and works offline', async ({
  phone,
}) => {
  let page = await phone.open();
  await openBuilder(page);
  await countField(page).fill('200');
  await expect(countField(page)).toHaveValue('140');
  await expect(page.getByRole('alert')).toHaveText([/al massimo 140 domande/]);
  await expect(button(page, 'Inizia con 140 domande')).toBeEnabled();
  for (const text of ['0', '-3', '2,5', 'abc', '']) {
    await countField(page).fill(text);
    await expect(page.getByRole('alert')).toHaveText([
      /numero intero da 1 a 140/,
    ]);
    await expect(button(page, 'Inizia l’esercitazione')).toBeDisabled();
  }
  await countField(page).fill('3');
  await button(page, 'Più domande').click();
  await radio(page, 'Alla fine').click();
  expect(await violationsOn(page)).toEqual([]);

  await button(page, /^Materie e argomenti/).click();
  await page.getByRole('checkbox', { name: 'Chirurgia Generale' }).click();
  await page.getByRole('searchbox').fill('ARITMÌE');
  await page.getByRole('checkbox', { name: 'Aritmie' }).click();
  expect(await violationsOn(page)).toEqual([]);
  await button(page, 'Fatto').click();
  const chosen = freeBank.filter(({ topicId }) =>
    /^chirurgia-generale|aritmie$/.test(topicId),
  );
  await expect(radio(page, 'Tutte')).toHaveAccessibleName(
    `Tutte ${chosen.length}`,
  );

  await button(page, 'Inizia con 5 domande').click();
  await option(page, 0).click();
  await expect(shown(page, 'Commento')).toHaveCount(0);
  await button(page, 'Esci dall’esercitazione').click();
  await button(page, 'Esci e riprendi più tardi').click();
  await expect(button(page, 'Riprendi')).toBeVisible();

  await phone.setAirplaneMode(true);
  page = await phone.reopen();
  await openBuilder(page);
  await expect(shown(page, 'Senza connessione ti eserciti')).toBeVisible();
  await expect(radio(page, 'Tutte')).toHaveAccessibleName('Tutte 5');
  await expect(countField(page)).toHaveValue('5');
  await expect(radio(page, 'Alla fine')).toBeChecked();
  await button(page, 'Togli Chirurgia Generale').click();
  await button(page, 'Togli Cardiologia e Cardiochirurgia · 1').click();
  await button(page, /^Materie e argomenti/).click();
  await page.getByRole('checkbox', { name: /^Ematologia/ }).click();
  await button(page, 'Fatto').click();
  await expect(shown(page, 'collegati per iniziare')).toBeVisible();
  await expect(button(page, 'Inizia l’esercitazione')).toBeDisabled();
  await button(page, 'Togli Ematologia').click();
  await button(page, 'Inizia con 5 domande').click();
  await button(page, 'Esci dall’esercitazione').click();
  await button(page, 'Scarta l’esercitazione').click();

  await button(page, 'Riprendi').click();
  await expect(option(page, 0)).toBeChecked();
  await button(page, 'Esci dall’esercitazione').click();
  await button(page, 'Termina e vedi il risultato').click();
  await expect(button(page, 'Rivedi le domande')).toBeVisible();
});

test('three questions starred in a paper outside the bank make a practice, once it is submitted', async ({
  page,
  phone,
}) => {
  const { questionIds } = simulations.find(({ id }) => id === 'lampo-1')!;
  const starred = questions.filter(
    ({ id, published }) => !published && questionIds.slice(0, 3).includes(id),
  );
  await startExam(phone, ONE_MINUTE);
  for (const number of [1, 2, 3]) {
    await expect(questionHeading(page, number)).toBeVisible();
    await stars(page).click();
    await button(page, 'Successiva').click();
  }
  await button(page, 'Esci dalla prova').click();
  await button(page, 'Esci').click();
  await openBuilder(page);
  await radio(page, 'Preferiti').click();
  await expect(shown(page, 'escluse fino alla consegna')).toBeVisible();
  await expect(button(page, 'Inizia l’esercitazione')).toBeDisabled();

  await page.getByRole('tab', { name: 'Simulazioni' }).click();
  await button(page, 'Riprendi').click();
  await submitExam(page);
  await button(page, 'Indietro').click();
  await openBuilder(page);
  await button(page, 'Inizia con 3 domande').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0\d$/);
  await phone.moveClock(MINUTE);
  await expect(page.getByRole('timer')).toHaveText(/^1:\d\d$/);
  await expectPracticeOf(page, starred);
});

test('a free candidate practises favorites, and meets no question for the enrolled', async ({
  api,
  phone,
}) => {
  const reserved = questions.find(({ free, published }) => published && !free)!;
  const favorites = freeBank.slice(0, 4);
  for (const [i, question] of favorites.entries())
    await star(api, question, 9 - i);
  await expect(star(api, reserved)).rejects.toMatchObject({ status: 403 });
  const page = await phone.open();

  await button(page, 'Preferiti').click();
  const rows = button(page, /Mai svolta/);
  const newestFirst = favorites.map(({ stem }) => stem.slice(0, 40));
  await expect(rows).toContainText(newestFirst);
  await stars(page).nth(1).uncheck();
  await stars(page).nth(1).check();
  await stars(page).nth(0).uncheck();
  await expect(rows).toContainText(newestFirst);
  await expect(button(page, 'Esercitati su queste · 3')).toBeVisible();
  expect(await violationsOn(page)).toEqual([]);
  await button(page, 'Indietro').click();
  await button(page, 'Preferiti').click();
  await expect(rows).toHaveCount(3);
  await button(page, 'Indietro').click();

  await openBuilder(page);
  await expect(radio(page, 'Tutte')).toHaveAccessibleName(
    `Tutte ${freeBank.length}`,
  );
  await button(page, 'Cerca').click();
  await expect(rows).toHaveCount(3);
  await page.getByRole('searchbox').fill(reserved.stem.slice(0, 150));
  await expect(rows).toHaveCount(0);
  await button(page, 'Indietro').click();

  await radio(page, 'Preferiti').click();
  await button(page, 'Inizia con 3 domande').click();
  await expectPracticeOf(page, favorites.slice(1));
});

test('yesterday’s mistakes are two taps from Home, even after a long session today', async ({
  api,
  phone,
}) => {
  const today = Date.parse('2026-11-11T12:00+01:00');
  const yesterdays = freeBank.slice(0, 2);
  await leaveBlank(api, freeBank.slice(1, 3), today - 48 * HOUR);
  await leaveBlank(api, yesterdays, today - 24 * HOUR);
  await leaveBlank(api, freeBank.slice(3, 143), today - HOUR);
  await phone.moveClock(today - Date.now());
  const page = await phone.open();

  await button(page, 'Ripassa errori').click();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(button(page, 'Ripassa · 140, Oggi')).toBeVisible();
  await expect(button(page, 'Ripassa · 2, Ieri')).toBeInViewport({ ratio: 1 });
  await button(page, 'Ripassa · 2, Ieri').click();
  await expectPracticeOf(page, yesterdays);
  await button(page, 'Esci dall’esercitazione').click();
  await button(page, 'Scarta l’esercitazione').click();

  await phone.moveClock(13 * HOUR);
  await expect(button(page, 'Ripassa · 2, 10 nov 2026')).toBeVisible();
  await button(page, /^Ieri/).click();
  await expect(stars(page).first()).toBeVisible();
  expect(await violationsOn(page)).toEqual([]);
  await button(page, 'Indietro').click();

  await page.getByRole('tab', { name: 'Revisione' }).click();
  await button(page, 'Da ripassare').click();
  const flagged = button(page, /in bianco 2 volte su 2/);
  await expect(flagged).toHaveAccessibleName(
    /Ultimi esiti In bianco In bianco$/,
  );
  await expect(button(page, 'Esercitati su questa')).toBeVisible();
  await flagged.click();
  await expect(shown(page, freeBank[1]!.commentary)).toBeVisible();
});
