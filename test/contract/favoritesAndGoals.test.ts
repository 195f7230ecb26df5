import { MINUTE } from '../support/time';
import { onBothBackends } from './support/backends';
import { shortPaper } from './support/content';
import { outcome } from './support/outcome';
import { newCandidate, type Phone } from './support/phones';

onBothBackends(backend => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await newCandidate(backend);
  });

  test('a star is kept once, and can be taken off and put back', async () => {
    const { api } = phone;
    const first = phone.newFavorite('free-2');
    backend.clock.advance(MINUTE);
    const second = phone.newFavorite('free-1');
    for (const favorite of [second, first, phone.newFavorite('free-2')]) {
      await api.putFavorite(favorite);
    }
    expect(await api.listFavorites()).toEqual([first, second]);

    await api.deleteFavorite('free-2');
    await api.deleteFavorite('free-2');
    expect(await api.listFavorites()).toEqual([second]);
    await api.putFavorite(first);
    expect(await api.listFavorites()).toEqual([first, second]);
  });

  test('a paper’s question can be starred before its attempt has arrived', async () => {
    await phone.unlock(shortPaper);
    await phone.api.putFavorite(phone.newFavorite('short-2'));

    expect(await phone.api.listFavorites()).toMatchObject([
      { questionId: 'short-2' },
    ]);
  });

  test('a goal is created, replaced by its id, and patched', async () => {
    const { api } = phone;
    const goal = phone.newGoal();
    expect(await api.putGoal({ ...goal, uid: 'someone-else' })).toEqual(goal);

    await api.putGoal({ ...goal, city: 'Forlì' });
    const patched = await api.patchGoal(goal.id, { targetScore: 140 });
    expect(patched).toEqual({ ...goal, city: 'Forlì', targetScore: 140 });
    expect(await api.listGoals()).toEqual([patched]);
  });

  test('a target out of range, or an unknown goal, changes nothing', async () => {
    const { api } = phone;
    const goal = await api.putGoal(phone.newGoal());

    for (const targetScore of [0, 140.25]) {
      expect(await outcome(api.putGoal({ ...goal, targetScore }))).toBe(
        'invalid_request',
      );
      expect(await outcome(api.patchGoal(goal.id, { targetScore }))).toBe(
        'invalid_request',
      );
    }
    expect(
      await outcome(api.patchGoal(phone.newGoal().id, { city: 'Bari' })),
    ).toBe('not_found');
    expect(await api.patchGoal(goal.id, {})).toEqual(goal);
  });
});
