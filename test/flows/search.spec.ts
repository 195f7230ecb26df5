import type { Page } from '@playwright/test';
import { sampleContent } from '../../dev/content';
import { expect, test } from './support';
import {
  OWN_PAPER,
  practiseOne,
  publishOwnPaper,
  sitOwnPaper,
} from './support/ownPaper';
import { button, startExam } from './support/sitting';

const rows = (page: Page) => button(page, /^Cardiologia e Cardiochirurgia · /);

async function openSearch(page: Page) {
  await page.getByRole('tab', { name: 'Revisione' }).click();
  await button(page, 'Cerca').click();
}

async function searchDay(page: Page, day: string) {
  await button(page, /^Periodo/).click();
  for (const end of [/^Dal giorno/, /^Al giorno/]) {
    await button(page, end).click();
    await page.getByRole('textbox', { name: 'Giorno' }).fill(day);
    await button(page, 'OK').click();
  }
  await button(page, 'Fatto').click();
}

test('search finds by day and by word, and keeps a named filter offline', async ({
  school,
  api,
  phone,
}) => {
  // A topic's id is unique only in its subject.
  const twin = { id: sampleContent.questions[0]!.topicId, name: 'Omonimo' };
  await school.publish({
    subjects: [{ id: 'zoonosi', name: 'Zoonosi', topics: [twin] }],
  });
  await publishOwnPaper(school, [
    { stem: 'Un uomo con obesità' },
    { commentary: 'È una dissezione dell’aorta.' },
    { stem: 'Obesità mai svolta' },
  ]);
  // The night on which Rome's clocks go back: this day has 25 hours.
  await practiseOne(api, 'q0', 0, new Date('2026-10-25T00:30+02:00'));
  await practiseOne(api, 'q1', 3, new Date('2026-10-25T23:30+01:00'));
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await phone.context.route(/\/questions\?/, route =>
    released.then(() => route.continue()),
  );
  let page = await phone.open();
  await openSearch(page);
  const missing = page.getByText('Manca ancora il testo di 2 domande');
  await expect(missing).toBeVisible();
  await page.getByRole('searchbox').fill('OBESITA');
  release();
  await expect(rows(page)).toHaveText([/Un uomo con obesità/]);
  await expect(missing).toBeHidden();
  await expect(rows(page)).not.toContainText(twin.name);
  await button(page, 'Argomento').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(twin.name);
  await page.getByRole('radio', { name: twin.name }).click();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Azzera la ricerca').click();

  for (const [day, count] of [
    [24, 0],
    [25, 2],
    [26, 0],
  ] as const) {
    await searchDay(page, `2026-10-${day}`);
    await expect(rows(page)).toHaveCount(count);
  }

  await button(page, 'Azzera la ricerca').click();
  await page.getByRole('searchbox').pressSequentially("dell'aorta");
  await button(page, 'Salva').click();
  await button(page, 'Salva la ricerca').click();
  await expect(page.getByText('Dai un nome alla ricerca.')).toBeVisible();
  await page.getByLabel('Nome della ricerca').fill('Aorta {{x}}');
  await button(page, 'Salva la ricerca').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await phone.setAirplaneMode(true);
  page = await phone.reopen();
  await openSearch(page);
  await button(page, 'Ricerche salvate').click();
  await button(page, /^Aorta \{\{x\}\}/).click();
  await expect(rows(page)).toHaveText([
    /Quesito 2CommentoÈ una dissezione dell’aorta/,
  ]);
  await rows(page).click();
  await expect(page.getByText('Errata l’ultima volta')).toBeVisible();
  await button(page, /25 ott 2026.*Hai risposto D Errata/).click();
  await expect(button(page, 'Rivedi le domande')).toBeVisible();
});

test('mid-exam, neither Search, Favorites nor Review gives a key away', async ({
  school,
  api,
  phone,
}) => {
  await publishOwnPaper(school, [{}]);
  await sitOwnPaper(api, [1]);
  const page = await phone.open();
  await startExam(phone, OWN_PAPER);
  await page.getByRole('checkbox', { name: 'Preferita' }).check();
  await button(page, 'Esci dalla prova').click();
  await button(page, 'Esci').click();

  const shown = (text: string | RegExp) =>
    page.getByText(text).filter({ visible: true });
  async function expectSealedAndLeave(screens: number) {
    await expect(
      shown('Questa domanda è nella simulazione in corso'),
    ).toBeVisible();
    for (let i = 0; i < screens; i++) {
      await expect(
        shown(
          /Risposta corretta|Spiegazione|Errata|Sbagliata|La tua risposta|Hai risposto/,
        ),
      ).toHaveCount(0);
      await button(page, 'Indietro').click();
    }
  }

  await openSearch(page);
  await page.getByRole('searchbox').fill('spiegazione');
  await button(page, 'Azzera la ricerca').click();
  await rows(page).click();
  await expectSealedAndLeave(2);

  await button(page, 'Preferiti').click();
  await rows(page).click();
  await expectSealedAndLeave(2);

  await button(page, /^Rivedi le domande/).click();
  await expectSealedAndLeave(1);

  await page.getByRole('tab', { name: 'Progressi' }).click();
  await button(page, 'Il ripasso riprende dopo la consegna').click();
  await expect(shown('non compaiono qui fino alla consegna')).toBeVisible();
  await expect(shown('Niente da ripassare')).toHaveCount(0);
});

test('no question shows twice while a word is being typed', async ({
  school,
  api,
  phone,
}) => {
  const stems = [...'12345678'].map(
    (n, i) => `${i < 3 ? 'Beta' : 'Zeta'} ${n}`,
  );
  await publishOwnPaper(
    school,
    stems.map(stem => ({ stem, options: [...'VWXYK'], commentary: '' })),
  );
  await sitOwnPaper(
    api,
    stems.map(() => 0),
  );
  const page = await phone.open();
  await openSearch(page);
  await expect(rows(page).nth(3)).toContainText(/[BZ]eta \d/);

  const repeats = await page.evaluateHandle(() => {
    const found: string[] = [];
    new MutationObserver(() => {
      const shown = [...document.querySelectorAll('[role=button]')]
        .filter(row => !row.closest('[aria-hidden=true]'))
        .flatMap(row => row.textContent.match(/[BZ]eta \d/) ?? []);
      found.push(...shown.filter((stem, i) => shown.indexOf(stem) < i));
    }).observe(document.body, { subtree: true, childList: true });
    return found;
  });
  await page.getByRole('searchbox').pressSequentially('zeta');
  await expect(page.getByText('5 domande', { exact: true })).toBeVisible();
  await expect(rows(page).nth(3)).toContainText('Zeta');
  expect(await repeats.jsonValue()).toEqual([]);
});
