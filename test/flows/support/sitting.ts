import { expect, type Page } from '@playwright/test';
import { START_COUNTDOWN_SEC } from '../../../core/examFormat';
import { OPTION_LETTERS } from '../../../core/records/content';
import type { Phone } from './phone';

export const FULL = { title: 'Simulazione completa', password: 'corsia' };
export const SHORT = { title: 'Simulazione breve', password: 'breve' };
export const ONE_MINUTE = { title: 'Prova lampo', password: 'lampo' };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const option = (page: Page, index: number) =>
  page.getByRole('radio', {
    name: new RegExp(`^${OPTION_LETTERS[index]}\\. `),
  });

export const questionHeading = (page: Page, number: number) =>
  page.getByRole('heading', { name: `Domanda ${number} di` });

export const simulationRow = (page: Page, title: string) =>
  button(page, new RegExp(`^${title.replace(/[^\p{L}\d ]/gu, '.')}`));

export async function sendPassword(page: Page, password: string) {
  await page.getByLabel('Password della prova').fill(password);
  await button(page, 'Inizia').click();
}

/** From Home to the countdown, with the paper downloaded. */
export async function unlock(page: Page, { title, password }: typeof FULL) {
  await simulationRow(page, title).click();
  await sendPassword(page, password);
  await expect(page.getByText('la prova resta sul telefono')).toBeVisible();
}

/** From Home to the first question. */
export async function startExam(phone: Phone, paper: typeof FULL) {
  await unlock(phone.page, paper);
  await phone.moveClock(START_COUNTDOWN_SEC * 1000);
  await expect(questionHeading(phone.page, 1)).toBeVisible();
}

/** Answers from the open question on, and stays on the last. Null leaves one blank. */
export async function answerInTurn(page: Page, answers: (number | null)[]) {
  for (const [i, answer] of answers.entries()) {
    if (i > 0) await button(page, 'Successiva').click();
    if (answer !== null) await option(page, answer).click();
  }
}

export async function submitExam(page: Page) {
  await button(page, 'Riepilogo').click();
  await button(page, 'Consegna').click();
  await button(page, 'Consegna la prova').click();
  await expect(button(page, 'Rivedi le domande')).toBeVisible();
}
