import { termsOf } from '../../core/search/matching';
import { createTextSearch } from '../../src/store/textSearch';
import { openSchool } from './school';

const all = Array.from({ length: 200 }, (_, number) => `q${number}`);
const holding = (digits: string, ids = all) =>
  ids.filter(id => id.includes(digits));

async function openSearch() {
  const { phone, clock } = await openSchool({ bankSize: all.length });
  await phone.account.texts.load(all);
  await clock.advance(0);
  await phone.launch();
  const search = createTextSearch(phone.account, clock);
  let stop = () => {};
  const shown = () => {
    const { leading, listed } = search.store.getState();
    return [leading?.ids, listed?.ids];
  };
  return {
    phone,
    search,
    pause: () => clock.advance(1000).then(shown),
    type(text: string, ids = all) {
      stop();
      stop = search.run({ ids, terms: termsOf(text), sealed: new Set() });
      return clock.advance(0).then(shown);
    },
  };
}

test('the list follows the leading matches once typing pauses', async () => {
  const { type, pause } = await openSearch();
  expect(await type('1')).toEqual([holding('1'), undefined]);
  expect(await type('12')).toEqual([holding('12'), undefined]);
  expect(await pause()).toEqual([holding('12'), holding('12')]);
  expect(await type('2')).toEqual([holding('2'), holding('12')]);
  expect(await type('')).toEqual([undefined, undefined]);
  expect(await pause()).toEqual([undefined, undefined]);
});

test('it follows at once for a new facet, and when few matches are left', async () => {
  const { type } = await openSearch();
  const half = all.slice(100);
  await type('2');
  expect(await type('2', half)).toEqual([
    holding('2', half),
    holding('2', half),
  ]);
  expect(await type('123')).toEqual([['q123'], ['q123']]);
  expect(await type('1234')).toEqual([[], []]);
});

test.each(['', 'domanda'])(
  'unreadable storage fails a search for "%s"',
  async text => {
    const { phone, search, type } = await openSearch();
    phone.storage('content').unreadable = true;
    expect(await type(text)).toEqual([undefined, undefined]);
    expect(search.store.getState().failed).toBe(true);
  },
);
