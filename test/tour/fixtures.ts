import type { Page } from '@playwright/test';
import type { Language } from '../../core/records/account';
import { expect, test as flow } from '../flows/support';
import { violationsOn } from '../flows/support/violations';
import {
  addSystemBars,
  capture,
  DEVICES,
  forgetCaptures,
  settle,
  type Device,
} from './captures';
import { sidewaysOverflow, strayLines } from './checks';
import { createGuide, type Guide } from './guide';

export interface TourOptions {
  /** The app opens on the first device. Captured, each stop is seen on all, light and dark. */
  tour: { language: Language; devices: Device[]; captured: boolean };
}

export const test = flow.extend<TourOptions & { guide: Guide }>({
  // Italian is the fallback, so only English shows a string that was never translated.
  tour: [{ language: 'en', devices: [320], captured: false }, { option: true }],

  async viewport({ tour }, use) {
    const { width, height } = DEVICES[tour.devices[0]];
    await use({ width, height });
  },

  async user({ user, tour: { language } }, use) {
    await user.api.setLanguage(language);
    await use(user);
  },

  async guide(
    { phone, tour: { language, devices, captured } },
    use,
    { title },
  ) {
    const part = title.split(':')[0];
    const schemes: ('light' | 'dark')[] = ['light', 'dark'];
    const sizes = [...devices];
    let stops = 0;

    async function inspect(page: Page, stop: string) {
      const check = async (faults: Promise<unknown[]>, where = stop) =>
        expect.soft(await faults, where).toEqual([]);
      if (stops++ === 0) await addSystemBars(page, devices[0]);
      await settle(page);
      await check(strayLines(page, language));
      await check(sidewaysOverflow(page));
      if (!captured) return check(violationsOn(page));

      const file = `${part}.${String(stops).padStart(2, '0')}.${stop}.png`;
      // Each round starts where the last one ended, which saves a redraw.
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        for (const device of sizes) {
          const look = `${language}-${device}-${colorScheme}`;
          await capture(page, device, `${look}/${file}`);
        }
        sizes.reverse();
        await check(violationsOn(page), `${stop}, ${colorScheme}`);
      }
      schemes.reverse();
    }

    if (captured) {
      await forgetCaptures(
        new RegExp(`^${language}-(${devices.join('|')})-\\w+.${part}\\.`),
      );
    }
    await use(createGuide(phone, language, inspect));
  },
});
