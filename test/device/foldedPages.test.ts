import { createTextFolding } from '../../src/store/textFolding';
import { MINUTE } from '../support/time';
import { openSchool, question } from './school';

const ids = Array.from({ length: 700 }, (_, number) => `q${number}`);

/** A phone with 650 texts: two full pages, and the start of a third. */
async function foldedPhone() {
  const school = await openSchool({ bankSize: ids.length });
  const { phone, clock } = school;
  const storage = phone.storage('content');
  async function fold() {
    const stop = createTextFolding(phone.account, clock).start();
    await clock.advance(MINUTE);
    stop();
  }
  await phone.account.texts.load(ids.slice(0, 650));
  await fold();
  return {
    ...school,
    storage,
    fold,
    pages: () =>
      [...storage.values.keys()].filter(key => key.startsWith('v1/folded/')),
    /** In a new launch. It also counts the questions' own records that were read. */
    async searchAnew(text: string) {
      await phone.launch();
      const getMany = jest.spyOn(storage, 'getMany').mockClear();
      const found = await phone.openSearch(ids)(text);
      const keys = getMany.mock.calls.flat(2);
      const records = keys.filter(key => key.startsWith('v1/question/'));
      return { found, records: records.length };
    },
  };
}

test('a search reads pages, and the records only of texts that came since', async () => {
  const { phone, clock, fold, pages, searchAnew } = await foldedPhone();
  expect(await searchAnew('DOMANDA')).toEqual({
    found: ids.slice(0, 650),
    records: 0,
  });
  await phone.account.texts.load(ids);
  await clock.advance(0);
  expect(await searchAnew('domanda')).toEqual({ found: ids, records: 50 });
  await fold();
  expect(await searchAnew('domanda')).toEqual({ found: ids, records: 0 });
  expect(pages()).toHaveLength(3);
});

test('a changed question is found by its new words only, in an open search too', async () => {
  const { phone, publish, fold, searchAnew } = await foldedPhone();
  const search = phone.openSearch(ids);
  expect(await search('123')).toEqual(['q123']);
  publish(question(123, { stem: 'Aorta' }));
  await phone.refresh();
  expect(await search('123')).toEqual([]);
  expect(await search('aorta')).toEqual(['q123']);

  for (const records of [1, 0]) {
    expect(await searchAnew('123')).toEqual({ found: [], records });
    expect(await searchAnew('aorta')).toEqual({ found: ['q123'], records });
    await fold();
  }
});

test('pages of outdated texts make way for new ones, however long those are', async () => {
  const { phone, publish, fold, storage, pages } = await foldedPhone();
  const changes = { stem: 'Aorta', commentary: 'x'.repeat(8_000) };
  publish(...ids.map((_, number) => question(number, changes)));
  await phone.refresh();
  await fold();
  expect(phone.account.saveFailed.getState().content).toBe(false);
  expect(
    pages().flatMap(key => JSON.parse(storage.values.get(key))),
  ).toHaveLength(650);
});

test.each(['folded', 'folded-label'])(
  'a damaged v1/%s hides no question, and is made again',
  async kind => {
    const { storage, fold, searchAnew } = await foldedPhone();
    storage.values.set(`v1/${kind}/1`, '[{"id":');
    const found = ids.slice(0, 650);
    expect(await searchAnew('domanda')).toMatchObject({ found });
    await fold();
    expect(await searchAnew('domanda')).toEqual({ found, records: 0 });
  },
);

test('folding writes nothing when nothing is new, nor once it is stopped', async () => {
  const { phone, clock, storage } = await foldedPhone();
  await phone.launch();
  storage.writtenKeys.splice(0);
  const written = () => storage.writtenKeys.filter(key => /folded/.test(key));
  const folding = createTextFolding(phone.account, clock);
  const stop = folding.start();
  await clock.advance(MINUTE);
  await phone.account.texts.load(ids);
  stop();
  await clock.advance(MINUTE);
  expect(written()).toEqual([]);
  folding.start();
  await clock.advance(MINUTE);
  expect(written()).not.toEqual([]);
});
