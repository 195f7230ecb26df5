import type { BrowserContext, Page, Route } from '@playwright/test';
import type { SignIn } from '../../../core/records/account';
import type { PageFiles } from '../../../dev/host/page';
import { CLOCK_OFFSET_KEY, SECURE_PREFIX } from '../../../dev/web/storageKeys';
import { SIGN_IN_KEY } from '../../../src/services/savedSignIn';

/** Lines that tell of the flow's own conditions, and not of a fault in the app. */
const EXPECTED_LINES = [
  /^Failed to load resource: /,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** The storage of a phone on which somebody has signed in. */
export function storageWith(signIn: SignIn, origin: string) {
  const saved = {
    name: SECURE_PREFIX + SIGN_IN_KEY,
    value: JSON.stringify(signIn),
  };
  return { cookies: [], origins: [{ origin, localStorage: [saved] }] };
}

/** Makes a browser context into a phone with the app installed, and not yet open. */
export async function installApp(
  context: BrowserContext,
  origin: string,
  appFiles: PageFiles,
) {
  let page: Page | undefined;
  const complaints: string[] = [];

  context.on('weberror', error => complaints.push(String(error.error().stack)));
  context.on('console', line => {
    if (
      ['error', 'warning'].includes(line.type()) &&
      !EXPECTED_LINES.some(expected => expected.test(line.text()))
    ) {
      complaints.push(line.text());
    }
  });
  // A development bundle calls Metro for updates. It gets none.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});

  const isAppFile = (url: URL) =>
    url.origin === origin && appFiles.has(url.pathname);
  const fromDevice = (route: Route) =>
    route.fulfill(appFiles.get(new URL(route.request().url()).pathname));

  async function open() {
    page = await context.newPage();
    await page.goto(origin);
    await page.locator('#root > div').first().waitFor({ state: 'attached' });
    return page;
  }

  async function kill() {
    await page?.close();
    page = undefined;
  }

  return {
    context,
    /** The errors and warnings that the app has logged. */
    complaints,
    /** The running app. Each launch has a new page. */
    get page() {
      if (!page) throw new Error('The app is not open on this phone');
      return page;
    },
    open,
    kill,
    async reopen() {
      await kill();
      return open();
    },

    /** The app's own files still load, as an installed app's do. */
    async setAirplaneMode(on: boolean) {
      if (on) await context.route(isAppFile, fromDevice);
      await context.setOffline(on);
      if (!on) await context.unroute(isAppFile, fromDevice);
    },

    /** Ahead, time passes and timers fire. Back, only the date changes. The app may be closed. */
    async moveClock(ms: number) {
      const tab = page ?? (await context.newPage());
      if (tab !== page) await tab.goto(`${origin}/favicon.svg`);
      await tab.evaluate(
        ({ key, ms }) => {
          localStorage.setItem(
            key,
            String(Number(localStorage.getItem(key)) + ms),
          );
          dispatchEvent(new StorageEvent('storage', { key }));
        },
        { key: CLOCK_OFFSET_KEY, ms },
      );
      if (tab !== page) await tab.close();
    },

    /** Sends the app to the background, or brings it back. */
    async setForeground(active: boolean) {
      await this.page.evaluate(
        value => {
          Object.defineProperty(document, 'visibilityState', {
            value,
            configurable: true,
          });
          document.dispatchEvent(
            new Event('visibilitychange', { bubbles: true }),
          );
        },
        active ? 'visible' : 'hidden',
      );
    },
  };
}

export type Phone = Awaited<ReturnType<typeof installApp>>;
