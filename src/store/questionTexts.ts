import { createStore, type StoreApi } from 'zustand/vanilla';
import { inBatches } from '../../core/inBatches';
import {
  MAX_IDS_PER_REQUEST,
  questionSchema,
  type Question,
} from '../../core/records/content';
import type { Keys } from '../../core/scoring';
import type { Api } from '../services/api/Api';
import { asCache } from '../services/asCache';
import type { Shelf } from '../services/shelf';
import type { QuestionIndexStore } from './questionIndex';

export interface QuestionTextsState {
  /** Finds a question already in memory. A new function after each change. */
  peek: (id: string) => Question | undefined;
  /** Tells whether a question's text is on this device. A new function after each change. */
  isOnDevice: (id: string) => boolean;
  /** How many stored texts have turned out to be damaged. */
  damaged: number;
}

/** The full text of the questions that this phone has needed. None is ever evicted. */
export interface QuestionTexts {
  store: StoreApi<QuestionTextsState>;
  /** Current keys, good even before the index has been read. */
  keys: Keys;
  /** Learns which texts are on the device, and gives their ids. */
  list(): Promise<ReadonlySet<string>>;
  /** Brings questions into memory from the device, and the rest from the server. */
  load(ids: readonly string[]): Promise<void>;
  /** Brings into memory those that are on the device. */
  loadFromDevice(ids: readonly string[]): Promise<void>;
  /** The same, but never rejects: it tells whether all of them were there. */
  findAllOnDevice(ids: readonly string[]): Promise<boolean>;
  /** Gives those that are on the device, without holding them in memory. */
  read(ids: readonly string[]): Promise<Question[]>;
  download(ids: readonly string[]): Promise<void>;
  keep(questions: readonly Question[]): Promise<void>;
}

export function createQuestionTexts(
  api: Api,
  shelf: Shelf,
  index: QuestionIndexStore,
): QuestionTexts {
  const inMemory = new Map<string, Question>();
  const onDevice = new Set<string>();
  const memoryView = (): Pick<QuestionTextsState, 'peek'> => ({
    peek: id => inMemory.get(id),
  });
  const deviceView = (): Pick<QuestionTextsState, 'isOnDevice'> => ({
    isOnDevice: id => onDevice.has(id),
  });
  const store = createStore<QuestionTextsState>(() => ({
    ...memoryView(),
    ...deviceView(),
    damaged: 0,
  }));
  let listing: Promise<ReadonlySet<string>> | undefined;

  const notInMemory = (ids: readonly string[]): string[] =>
    ids.filter(id => !inMemory.has(id));
  const readStored = (ids: readonly string[]): Promise<Map<string, Question>> =>
    shelf.read('question', ids, questionSchema);

  async function keep(questions: readonly Question[]): Promise<void> {
    await index.absorb(questions);
    for (const question of questions) {
      if (question.revision < (inMemory.get(question.id)?.revision ?? 0))
        continue;
      inMemory.set(question.id, question);
      onDevice.add(question.id);
      shelf.write('question', question.id, question);
    }
    store.setState({ ...memoryView(), ...deviceView() });
  }

  async function download(ids: readonly string[]): Promise<void> {
    for (const batch of inBatches(ids, MAX_IDS_PER_REQUEST)) {
      await keep(await api.getQuestions(batch));
    }
  }

  async function loadFromDevice(ids: readonly string[]): Promise<void> {
    const wanted = notInMemory(ids);
    for (const batch of inBatches(wanted, MAX_IDS_PER_REQUEST)) {
      for (const [id, question] of await readStored(batch)) {
        if (!inMemory.has(id)) inMemory.set(id, question);
      }
    }
    if (wanted.length > 0) store.setState(memoryView());
    const lost = notInMemory(wanted).filter(id => onDevice.delete(id)).length;
    if (lost > 0)
      store.setState(({ damaged }) => ({
        ...deviceView(),
        damaged: damaged + lost,
      }));
  }

  const findAllOnDevice = (ids: readonly string[]): Promise<boolean> =>
    loadFromDevice(ids).then(
      () => notInMemory(ids).length === 0,
      () => false,
    );

  return {
    store,
    keys: {
      get: id => index.store.getState().entries.get(id) ?? inMemory.get(id),
    },
    list: () =>
      (listing ??= asCache(shelf)
        .listIds('question')
        .then(ids => {
          ids.forEach(id => onDevice.add(id));
          store.setState(deviceView());
          return onDevice;
        })),
    async load(ids) {
      if (!(await findAllOnDevice(ids))) await download(notInMemory(ids));
    },
    loadFromDevice,
    findAllOnDevice,
    async read(ids) {
      const stored = await readStored(notInMemory(ids));
      return ids.flatMap(id => inMemory.get(id) ?? stored.get(id) ?? []);
    },
    download,
    keep,
  };
}
