import { historyFilterSchema } from '../../core/analysis/historyFilter';
import { countSchema } from '../../core/practice/count';
import { poolFilterSchema } from '../../core/practice/filter';
import { feedbackSchema } from '../../core/records/attempt';
import { savedFiltersSchema } from '../../core/search/savedFilters';
import { MemoryBackend } from '../memoryApi';
import { MINUTE } from '../support/time';
import { FakeStorage } from './fakeStorage';
import { ManualClock } from './manualClock';
import { PAPER_PASSWORD, Phone } from './phone';
// What release 1.0 left on a phone that died offline in mid-exam. Never edit it: migrate.
import release from './releases/1.0.json';
import { CANDIDATE } from './school';

/** Launches offline, five minutes after the old release last ran. */
async function updatedPhone() {
  const clock = new ManualClock();
  await clock.jump(Date.parse(release.killedAt) + 5 * MINUTE - clock.now());
  const content = { subjects: [], questions: [], simulations: [] };
  const phone = new Phone(new MemoryBackend({ clock, content }), clock);
  for (const [key, value] of Object.entries(release.secrets)) {
    phone.secrets.set(key, value);
  }
  for (const [name, entries] of Object.entries(release.storages)) {
    phone.storages.set(name, new FakeStorage());
    await phone.storages.get(name).setMany(entries);
  }
  release.folder.files.forEach(file => phone.folder.files.set(file.name, file));
  phone.network.offline = true;
  await phone.launch();
  return phone;
}

const running = (phone: Phone, kind: string) =>
  phone.account.attempts.store
    .getState()
    .running.find(attempt => attempt.kind === kind);

describe('the storage of release 1.0', () => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await updatedPhone();
  });

  test('is still signed in, in its language and appearance', () => {
    expect(phone.account.profile.store.getState().email).toBe(CANDIDATE);
    expect(phone.runtime.preferences.store.getState()).toMatchObject({
      language: 'en',
      appearance: 'dark',
    });
  });

  test('carries its exam on, to the right score', () => {
    const exam = running(phone, 'simulation');
    expect(exam).toMatchObject({
      answers: [0, 4, null],
      marked: [false, true, false],
      struck: [0, 0, 0b10],
      position: 2,
    });
    const { attempts, sittings, stopwatch } = phone.account;
    expect(stopwatch.seconds.getState()[exam.id]).toBe(15 * 60);
    sittings.answer(exam.id, 2, 0);
    sittings.submit(exam.id);
    expect(attempts.find(exam.id).score).toBe(1.75);
  });

  test('tries to send what was unsent', () => {
    expect(phone.outbox.unsent).toBe(2);
    expect(phone.network.writeQueue).toMatchObject([
      { name: 'putAttempt', args: [{ answers: [0, 4, null] }] },
      { name: 'deleteFavorite', args: ['q2'] },
    ]);
  });

  test('has its practice where it was left', () => {
    const practice = running(phone, 'practice');
    expect(practice).toMatchObject({
      answers: [2, null],
      position: 1,
      feedback: 'immediate',
      filter: { subjectIds: ['cardiologia'] },
    });
    expect(phone.account.stopwatch.seconds.getState()[practice.id]).toBe(40);
  });

  test('has its history, favorites and goals', () => {
    const { attempts, favorites, goals } = phone.account;
    expect(attempts.store.getState()).toMatchObject({
      history: [{ simulationId: 'first', answers: [0, 3, null], score: 0.75 }],
      cursor: 4,
    });
    expect([...favorites.store.getState().keys()]).toEqual(['q1']);
    expect([...goals.store.getState().values()]).toMatchObject([
      { specialization: 'Pediatria', city: 'Padova', targetScore: 100 },
    ]);
  });

  test('remembers the builder, the filter of Progress and a saved search', () => {
    const choices = phone.account.choices.store.getState();
    expect(countSchema.parse(choices.practiceCount)).toBe(35);
    expect(feedbackSchema.parse(choices.practiceFeedback)).toBe('end');
    expect(poolFilterSchema.parse(choices.practiceFilter)).toMatchObject({
      scope: [{ subjectId: 'cardiologia', topics: ['aritmie'] }],
      source: 'wrong_blank',
    });
    expect(historyFilterSchema.parse(choices.historyFilter)).toMatchObject({
      period: 'month',
      kind: 'simulation',
    });
    expect(savedFiltersSchema.parse(choices.savedFilters)).toMatchObject([
      {
        name: 'Errori di gennaio',
        filter: { text: 'aorta', result: 'wrong', to: '2027-01-31' },
      },
    ]);
  });

  test('has the lists, the index and the texts', async () => {
    const { queries, index, texts } = phone.account;
    const listOf = ({ queryKey }) => queries.client.getQueryData(queryKey);
    expect(listOf(queries.subjects)).toMatchObject([{ name: 'Cardiologia' }]);
    expect(listOf(queries.simulations)).toHaveLength(2);
    expect(index.store.getState().entries.size).toBe(8);
    expect(index.store.getState().cursor).toMatchObject({ revision: 1 });
    await texts.load([...index.store.getState().entries.keys()]);
    expect(texts.store.getState().peek('q1').stem).toBe('Domanda 1');
  });

  test('finds a word in its texts, which no page holds yet', async () => {
    const search = phone.openSearch(['q0', 'q1', 'q2']);
    expect(await search('DOMANDA 1')).toEqual(['q1']);
  });

  test('opens a downloaded paper by its password, with its images', async () => {
    const { papers } = phone.account;
    expect(papers.store.getState().gates.get('first').failures).toBe(1);
    expect(await papers.checkPassword('second', PAPER_PASSWORD)).toBe(
      'correct',
    );
    const paper = await papers.downloadPaper('second', PAPER_PASSWORD);
    expect(await papers.downloadImages(paper, () => {})).toEqual({
      saved: 3,
      total: 3,
    });
    expect(phone.folder).toMatchObject({
      name: release.folder.name,
      downloaded: [],
    });
  });
});
