import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { OWN_PAPER, publishOwnPaper, sitOwnPaper } from './support/ownPaper';
import { button, option, startExam } from './support/sitting';

const IMAGES = [1, 2, 3].map(number => `images/ecg-${number}.png`);
const STEM =
  'PCR <5 & Hb ≥12,\n\n50 µg di {{x}}: <b>quale</b> $t(common.back)?';

const thumbnails = (page: Page) => button(page, /^Ingrandisci l’immagine/);

const decodedImages = (page: Page) =>
  thumbnails(page)
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) =>
        images.filter(image => image.naturalWidth > 0).length,
    );

async function spreadFingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (const reach of [20, 40, 60, 80, 100, 120, 140]) {
    await session.send('Input.dispatchTouchEvent', {
      type: reach === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-reach, reach].map((x, id) => ({ id, x: 195 + x, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a question shows as published, with three images that each zoom', async ({
  school,
  phone,
}) => {
  await publishOwnPaper(school, [{ stem: STEM, images: IMAGES }]);
  const page = await phone.open();
  await startExam(phone, OWN_PAPER);
  expect(await page.getByText('PCR <5').innerText()).toBe(STEM);
  await expect.poll(() => decodedImages(page)).toBe(3);

  const waysToZoom = [
    () => button(page, 'Ingrandisci').click(),
    () => page.mouse.dblclick(195, 420),
    () => spreadFingers(page),
  ];
  const picture = (number: number) =>
    page.getByRole('img', { name: `Immagine ${number} di 3` });
  const boxOf = async (number: number) =>
    (await picture(number).boundingBox())!;
  for (const [i, zoomIn] of waysToZoom.entries()) {
    if (i > 0) await button(page, 'Chiudi').click();
    await thumbnails(page).nth(i).click();
    await expect
      .poll(async () => (await boxOf(i + 1)).height)
      .toBeLessThan(390);
    await zoomIn();
    await expect
      .poll(async () => (await boxOf(i + 1)).width)
      .toBeGreaterThan(600);
  }

  await page.mouse.move(20, 420);
  await page.mouse.down();
  const { x } = await boxOf(3);
  await page.mouse.move(300, 420, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => (await boxOf(3)).x).toBeGreaterThan(x + 50);

  await button(page, 'Immagine precedente').click();
  await expect.poll(async () => (await boxOf(2)).width).toBe(390);
  await button(page, 'Chiudi').click();

  const strike = (letter: string) =>
    page.getByRole('checkbox', { name: `Escludi la risposta ${letter}` });
  await strike('A').check();
  await option(page, 1).hover();
  await page.mouse.down();
  await expect(strike('B')).toBeChecked();
  await page.mouse.up();
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(5);
});

test('an image that is missing, empty or no image offers Retry, and once fixed shows offline', async ({
  school,
  api,
  phone,
}) => {
  await publishOwnPaper(school, [{ images: IMAGES }]);
  await sitOwnPaper(api, [0]);
  const faults = [
    { status: 404 },
    { body: '' },
    { body: '<html>Accedi al Wi-Fi</html>' },
  ];
  const [question] = await api.getQuestions(['q0']);
  for (const [i, url] of question!.images.entries()) {
    await phone.context.route(url, route => route.fulfill(faults[i]));
  }
  async function openReview() {
    const page = await phone.reopen();
    await page.getByRole('tab', { name: 'Revisione' }).click();
    await button(page, /^Rivedi le domande/).click();
    return page;
  }

  const page = await openReview();
  const retry = button(page, 'Immagine non disponibile. Riprova');
  await expect(retry).toHaveCount(3);
  for (const [i, url] of question!.images.entries()) {
    await phone.context.unroute(url);
    await retry.first().click();
    await expect.poll(() => decodedImages(page)).toBe(i + 1);
  }

  await phone.setAirplaneMode(true);
  const offline = await openReview();
  await expect.poll(() => decodedImages(offline)).toBe(3);
});
