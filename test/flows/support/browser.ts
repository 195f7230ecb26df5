import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'it-IT',
  timezoneId: 'Europe/Rome',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH?.split(path.delimiter)
      .flatMap(folder => COMMANDS.map(command => path.join(folder, command)))
      .find(file => existsSync(file));
  if (!executablePath) {
    throw new Error(
      'The flows need Chromium or Chrome: put it on PATH, or name it in CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
