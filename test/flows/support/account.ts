import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../../../core/records/account';
import { button } from './sitting';

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name });

export async function signIn(page: Page, { email, password }: Credentials) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Accedi').click();
}

export const expectAlert = (page: Page, text: string) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
