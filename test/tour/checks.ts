import type { Page } from '@playwright/test';
import type { Language } from '../../core/records/account';
import { sampleContent } from '../../dev/content';
import en from '../../src/locales/en.json';
import it from '../../src/locales/it.json';

const stringsOf = (locale: object): string[] =>
  Object.values(locale).flatMap(value =>
    typeof value === 'string' ? value : stringsOf(value),
  );

/** Matches a whole line that is one of the locale's strings. "{{a}} e {{b}}" would match too much. */
function patternOf(locale: object) {
  const shapes = stringsOf(locale)
    .map(text => text.replace(/<\/?\w+>/g, '').split(/{{.+?}}/))
    .filter(parts => /\p{L}{4}/u.test(parts.join()))
    .map(parts =>
      parts.map(part => part.replace(/[.*+?()[\]|]/g, '\\$&')).join('.+'),
    );
  return new RegExp(`^(${shapes.join('|')})$`);
}

const PATTERNS = { it: patternOf(it), en: patternOf(en) };
const PUBLISHED = JSON.stringify(sampleContent);
const RAW = new RegExp(
  `\\b(${Object.keys(it).join('|')})\\.\\w|{{|</?(b|em)>|undefined|NaN`,
);

/** What is shown or spoken in the other language, or as a raw key, tag or placeholder. */
export async function strayLines(page: Page, language: Language) {
  const lines = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label], [placeholder]')].flatMap(
      element => [element.ariaLabel, element.getAttribute('placeholder')],
    ),
  ]);
  const isForeign = (line: string) =>
    PATTERNS[language === 'it' ? 'en' : 'it'].test(line) &&
    !PATTERNS[language].test(line) &&
    !PUBLISHED.includes(`:"${line}"`);
  return lines.filter(line => line && (RAW.test(line) || isForeign(line)));
}

/** The texts and controls that pass a side of the screen, or are cut short. */
export function sidewaysOverflow(page: Page) {
  return page.evaluate(() => {
    const inCarousel = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        inCarousel(element.parentElement));
    return [...document.querySelectorAll('[dir], [role], input')]
      .filter(element => {
        if (!element.checkVisibility({ visibilityProperty: true }))
          return false;
        const { left, right } = element.getBoundingClientRect();
        const isCut =
          element.matches('[dir]:not(input)') &&
          element.scrollWidth > element.clientWidth + 1;
        const isOutside = left < -1 || right > innerWidth + 1;
        return isCut || (isOutside && !inCarousel(element));
      })
      .map(element => element.ariaLabel ?? element.textContent);
  });
}
