import fc from 'fast-check';
import { MAX_IDS_PER_REQUEST } from '../../core/records/content';
import { idListsOf } from '../../src/services/api/idLists';
import { connectTo, json } from './loopback';

test('every id goes once, in lists that fit a URL and the server', () => {
  fc.assert(
    fc.property(
      fc.string({ maxLength: 190, size: 'max' }),
      fc.nat(1_000),
      (prefix, count) => {
        const ids = Array.from({ length: count }, (_, i) => prefix + i);
        const lists = idListsOf([...ids, ...ids]);

        expect(
          lists.flatMap(list => list.split(',').map(decodeURIComponent)),
        ).toEqual(ids);
        for (const list of lists) {
          expect(list.length).toBeLessThanOrEqual(3_800);
          expect(list.split(',').length).toBeLessThanOrEqual(
            MAX_IDS_PER_REQUEST,
          );
        }
      },
    ),
  );
});

test('a long list takes several requests, and an empty one none', async () => {
  const { api, seen } = await connectTo(() => json([]));
  await api.getQuestions([]);
  expect(seen).toEqual([]);

  await api.getQuestions(
    Array.from({ length: 500 }, (_, i) => `cardiologia-${i}`),
  );
  expect(seen.map(request => request.url.length < 4_000)).toEqual([
    true,
    true,
    true,
  ]);
});
