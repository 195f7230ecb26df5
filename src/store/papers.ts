import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  gateAfterTry,
  gateWaitSec,
  gateWithWait,
  hashPaperPassword,
  OPEN_GATE,
  passwordGateSchema,
  type PasswordGate,
} from '../../core/paperPassword';
import { simulationSchema } from '../../core/records/content';
import { isOutage, Refusal } from '../../core/refusal';
import type { Api } from '../services/api/Api';
import type { Clock } from '../services/deviceServices';
import type { ImageCache } from '../services/imageCache';
import type { Shelf } from '../services/shelf';
import type { ProfileStore } from './profile';
import type { QuestionTexts } from './questionTexts';

const savedPaperSchema = z.object({
  simulation: simulationSchema,
  /** Lets the same password open the paper offline. */
  passwordHash: z.string(),
  imageUrls: z.array(z.string()),
  savedAt: z.number(),
});
export type SavedPaper = z.infer<typeof savedPaperSchema>;

export type PasswordVerdict = 'correct' | 'wrong' | 'wait';

export interface ImageProgress {
  saved: number;
  total: number;
}

export interface PapersState {
  papers: ReadonlyMap<string, SavedPaper>;
  gates: ReadonlyMap<string, PasswordGate>;
}

/** Unlocks simulations' papers and keeps them on the device. */
export interface PapersStore {
  store: StoreApi<PapersState>;
  load(): Promise<void>;
  /** Rejects if the user is not entitled, or if neither server nor device can tell. */
  checkPassword(
    simulationId: string,
    password: string,
  ): Promise<PasswordVerdict>;
  /** Gets an unlocked paper's questions; in an outage, from the device. */
  downloadPaper(simulationId: string, password: string): Promise<SavedPaper>;
  /** Gets the images not yet on the device. Never rejects: `saved` says how many are there. */
  downloadImages(
    paper: SavedPaper,
    onProgress: (progress: ImageProgress) => void,
  ): Promise<ImageProgress>;
}

interface PapersParts {
  api: Api;
  clock: Clock;
  shelf: Shelf;
  texts: QuestionTexts;
  images: ImageCache;
  profile: ProfileStore;
  isOnline(): boolean;
}

export function createPapers({
  api,
  clock,
  shelf,
  texts,
  images,
  profile,
  isOnline,
}: PapersParts): PapersStore {
  const store = createStore<PapersState>(() => ({
    papers: new Map(),
    gates: new Map(),
  }));
  let loading: Promise<void> | undefined;

  async function readSaved(): Promise<void> {
    store.setState({
      papers: await shelf.readAll('paper', savedPaperSchema),
      gates: await shelf.readAll('gate', passwordGateSchema),
    });
  }
  const load = (): Promise<void> => (loading ??= readSaved());

  const gateOf = (simulationId: string): PasswordGate =>
    store.getState().gates.get(simulationId) ?? OPEN_GATE;

  function setGate(simulationId: string, gate: PasswordGate): void {
    shelf.write('gate', simulationId, gate);
    store.setState(({ gates }) => ({
      gates: new Map(gates).set(simulationId, gate),
    }));
  }

  /** Asks the server, unless it is away and the paper is whole on the device. */
  async function serverOrDevice<Result>(
    simulationId: string,
    fromServer: () => Promise<Result>,
    fromDevice: (paper: SavedPaper) => Result,
  ): Promise<Result> {
    await load();
    const saved = store.getState().papers.get(simulationId);
    if (!saved || !(await texts.findAllOnDevice(saved.simulation.questionIds)))
      return fromServer();
    if (!isOnline()) return fromDevice(saved);
    return fromServer().catch((error: unknown) => {
      if (isOutage(error)) return fromDevice(saved);
      throw error;
    });
  }

  async function fetchPaper(
    simulationId: string,
    password: string,
  ): Promise<SavedPaper> {
    const [{ simulation, questions }] = await Promise.all([
      api.getPaper(simulationId),
      // An exam begun without knowing of a "Delete my data" would be dropped.
      profile.pull(),
    ]);
    await texts.keep(questions);
    const paper: SavedPaper = {
      simulation,
      passwordHash: hashPaperPassword(simulationId, password),
      imageUrls: [...new Set(questions.flatMap(question => question.images))],
      savedAt: clock.now(),
    };
    shelf.write('paper', simulationId, paper);
    store.setState(({ papers }) => ({
      papers: new Map(papers).set(simulationId, paper),
    }));
    return paper;
  }

  return {
    store,
    load,
    async checkPassword(simulationId, password) {
      await load();
      if (gateWaitSec(gateOf(simulationId), clock.now()) > 0) return 'wait';
      const hash = hashPaperPassword(simulationId, password);
      try {
        const correct = await serverOrDevice(
          simulationId,
          () => api.checkPassword(simulationId, hash),
          paper => paper.passwordHash === hash,
        );
        setGate(
          simulationId,
          gateAfterTry(gateOf(simulationId), correct, clock.now()),
        );
        return correct ? 'correct' : 'wrong';
      } catch (error) {
        if (!(error instanceof Refusal && error.code === 'too_many_tries'))
          throw error;
        setGate(simulationId, gateWithWait(clock.now(), error.retryAfterSec));
        return 'wait';
      }
    },
    downloadPaper: (simulationId, password) =>
      serverOrDevice(
        simulationId,
        () => fetchPaper(simulationId, password),
        paper => paper,
      ),
    async downloadImages({ imageUrls }, onProgress) {
      const progress: ImageProgress = { saved: 0, total: imageUrls.length };
      onProgress({ ...progress });
      await Promise.allSettled(
        imageUrls.map(async url => {
          await images.fetch(url);
          progress.saved++;
          onProgress({ ...progress });
        }),
      );
      return progress;
    },
  };
}
