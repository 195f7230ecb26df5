import type { FoldedText } from '../../core/search/matching';
import { scanTexts } from '../../src/store/textScan';
import { ManualClock } from './manualClock';

const ids = Array.from({ length: 500 }, (_, i) => `q${i}`);

/** Every tenth question holds the word. q10 is damaged, and q20 was never downloaded. */
function scan({ readable = true } = {}) {
  const clock = new ManualClock();
  const inMemory = new Map<string, FoldedText>();
  const isOnDevice = (id: string) => id !== 'q20';
  let workedMs = 0;
  const texts = {
    isOnDevice,
    peek(id: string) {
      workedMs++;
      return inMemory.get(id);
    },
    async load(first: string, nextIds: readonly string[]) {
      const wanted = [first, ...nextIds];
      if (!readable) throw new Error('Storage cannot be read');
      for (const id of wanted.filter(id => isOnDevice(id) && id !== 'q10')) {
        const asked = id.endsWith('0') ? 'aorta' : 'mitrale';
        inMemory.set(id, { asked, commentary: '' });
      }
    },
  };
  const slices: { found: string[]; done: boolean; ms: number }[] = [];
  const onFailure = jest.fn();
  const cancel = scanTexts(
    texts,
    { schedule: clock.schedule, now: () => workedMs },
    { ids, terms: ['aorta'], sealed: new Set() },
    {
      onFailure,
      onFound(found, done) {
        slices.push({ found: [...found], done, ms: workedMs });
        workedMs = 0;
      },
    },
  );
  return { slices, onFailure, cancel, finish: () => clock.advance(0) };
}

test('finds every readable match, in order, in slices shorter than a frame', async () => {
  const { slices, finish } = scan();
  await finish();
  expect(slices.at(-1)).toMatchObject({
    done: true,
    found: ids.filter(id => id.endsWith('0') && !['q10', 'q20'].includes(id)),
  });
  expect(Math.max(...slices.map(({ ms }) => ms))).toBeLessThan(16);
});

test('a scan overtaken by the next letter says no more', async () => {
  const { slices, cancel, finish } = scan();
  cancel();
  await finish();
  expect(slices).toHaveLength(1);
});

test('a failed read is reported, and never passes for "nothing found"', async () => {
  const { slices, onFailure, finish } = scan({ readable: false });
  await finish();
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(slices.some(({ done }) => done)).toBe(false);
});
