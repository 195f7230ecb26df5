import type { Locator, Page } from '@playwright/test';
import type { Language } from '../../core/records/account';
import { i18n } from '../../src/i18n';
import { expect, type Phone } from '../flows/support';

type Name = string | RegExp;

/** Walks through the app in either language. A name is a locale key, or else the words themselves. */
export function createGuide(
  phone: Phone,
  language: Language,
  inspect: (page: Page, stop: string) => Promise<void>,
) {
  const t: (key: string, values?: object) => string = i18n.getFixedT(language);
  const words = (name: Name) =>
    typeof name === 'string' && i18n.exists(name) ? t(name) : name;
  const control = (role: Parameters<Page['getByRole']>[0], name: Name) =>
    phone.page.getByRole(role, { name: words(name) }).first();
  const text = (name: Name) =>
    phone.page.getByText(words(name)).filter({ visible: true }).first();
  const sheet = () => phone.page.getByRole('dialog');

  /** The button with that very name, or else the first whose name holds it. */
  async function tap(name: Name) {
    const loose = control('button', name);
    const exact = phone.page.getByRole('button', {
      name: words(name),
      exact: true,
    });
    await loose.waitFor();
    await ((await exact.count()) > 0 ? exact.first() : loose).click();
  }

  async function answerSheet(name: Name) {
    await sheet()
      .getByRole('button', { name: words(name), exact: true })
      .click();
    await expect(sheet()).toHaveCount(0);
  }

  /** A stop of the tour, once `sign` shows that the screen is ready. */
  async function see(stop: string, sign: Name | Locator) {
    const isName = typeof sign === 'string' || sign instanceof RegExp;
    await expect(isName ? text(sign) : sign, stop).toBeVisible();
    await inspect(phone.page, stop);
  }

  return {
    phone,
    t,
    control,
    tap,
    see,
    answerSheet,
    back: () => tap('common.back'),
    openTab: (tab: string) => control('tab', `common.tabs.${tab}`).click(),
    type: (name: Name, value: string) =>
      control('textbox', name).or(control('searchbox', name)).fill(value),

    /** A stop further down the page. */
    async seeFrom(stop: string, name: Name) {
      await text(name).evaluate(element => {
        const scroller = element.closest('[tabindex="0"]:not([role])')!;
        const { top } = scroller.getBoundingClientRect();
        scroller.scrollTop += element.getBoundingClientRect().top - top - 32;
      });
      await see(stop, name);
    },

    /** Opens a sheet, stops there, and leaves it by the button `exit`. */
    async seeSheet(stop: string, opener: Name, exit: Name = 'common.close') {
      await tap(opener);
      await see(stop, sheet());
      await answerSheet(exit);
    },
  };
}

export type Guide = ReturnType<typeof createGuide>;
