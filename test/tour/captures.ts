import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

export const SCREENS_FOLDER = path.join(__dirname, '../../build/screens');

/** Points, with the status bar's and the home bar's. */
export const DEVICES = {
  320: { width: 320, height: 568, top: 20, bottom: 0 },
  390: { width: 390, height: 844, top: 47, bottom: 34 },
  tablet: { width: 820, height: 1180, top: 47, bottom: 34 },
};

export type Device = keyof typeof DEVICES;

/** Waits until pictures are decoded, and what is measured and then drawn has stopped changing. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    let quietFrames = 0;
    const watcher = new MutationObserver(() => (quietFrames = 0));
    watcher.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['style', 'class'],
    });
    while (quietFrames++ < 3) await new Promise(requestAnimationFrame);
    watcher.disconnect();
    const shown = [...document.images].filter(image => image.currentSrc);
    await Promise.allSettled(shown.map(image => image.decode()));
  });
}

export async function addSystemBars(page: Page, device: Device) {
  const { top, bottom } = DEVICES[device];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom },
  });
}

export async function capture(page: Page, device: Device, file: string) {
  const { width, height } = DEVICES[device];
  await page.setViewportSize({ width, height });
  await settle(page);
  await page.screenshot({ path: path.join(SCREENS_FOLDER, file) });
}

/** Or a stop that has been renamed or moved would show twice. */
export async function forgetCaptures(pattern: RegExp) {
  await mkdir(SCREENS_FOLDER, { recursive: true });
  for (const file of await readdir(SCREENS_FOLDER, { recursive: true })) {
    if (pattern.test(file)) await rm(path.join(SCREENS_FOLDER, file));
  }
}
