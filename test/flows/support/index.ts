import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { pageFiles, type PageFiles } from '../../../dev/host/page';
import { SAMPLE_STUDENT } from '../../../dev/samples/logins';
import type { Api } from '../../../src/services/api/Api';
import { installApp, storageWith, type Phone } from './phone';
import { BUNDLE_FILE } from './run';
import { startSchool, type School, type User } from './school';

export { expect };
export type { Phone };
export { HOUR, MINUTE, SECOND } from '../../support/time';

interface Options {
  /** A new free candidate, a new enrolled student, or the sample student with a history. */
  account: 'candidate' | 'enrolled' | 'student';
  /** Whether `phone` starts with the user signed in. */
  signedIn: boolean;
}

interface Fixtures {
  school: School;
  user: User;
  /** The server as the user sees it. */
  api: Api;
  /** Not yet open. Asking for `page` opens it. */
  phone: Phone;
  /** The same user's, signed in and not yet open. */
  secondPhone: Phone;
  /** Moves the clocks of the server and of `phone` ahead together. */
  passTime(ms: number): Promise<void>;
}

async function lend(phone: Phone, use: (phone: Phone) => Promise<void>) {
  await use(phone);
  expect.soft(phone.complaints, 'errors and warnings logged').toEqual([]);
}

export const test = base.extend<Options & Fixtures, { appFiles: PageFiles }>({
  account: ['candidate', { option: true }],
  signedIn: [true, { option: true }],

  appFiles: [
    // Playwright reads a fixture's needs from this pattern, which cannot be left out.
    async ({ browserName: _ }, use) => {
      const bundle = {
        contentType: 'text/javascript',
        body: readFileSync(BUNDLE_FILE),
      };
      await use(pageFiles('/app.js').set('/app.js', bundle));
    },
    { scope: 'worker' },
  ],

  async school({ appFiles }, use) {
    const school = await startSchool(
      process.env.CORSIA_FLOW_TEMPLATE!,
      appFiles,
    );
    await use(school);
    await school.stop();
  },

  async user({ school, account }, use) {
    if (account === 'student') return use(await school.login(SAMPLE_STUDENT));
    const user = await school.register('utente@corsia.example');
    if (account === 'enrolled') await school.admit(user.email);
    await use(user);
  },

  api: ({ user }, use) => use(user.api),

  async storageState({ school, user, signedIn }, use) {
    await use(
      signedIn
        ? storageWith((await school.login(user)).signIn, school.url)
        : undefined,
    );
  },

  async phone({ context, school, appFiles }, use) {
    await lend(await installApp(context, school.url, appFiles), use);
  },

  page: async ({ phone }, use) => use(await phone.open()),

  async secondPhone({ browser, school, user, appFiles }, use) {
    const { signIn } = await school.login(user);
    const context = await browser.newContext({
      storageState: storageWith(signIn, school.url),
    });
    await lend(await installApp(context, school.url, appFiles), use);
    await context.close();
  },

  passTime: ({ school, phone }, use) =>
    use(ms => {
      school.moveClock(ms);
      return phone.moveClock(ms);
    }),
});
