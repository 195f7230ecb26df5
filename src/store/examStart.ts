import { createStore, type StoreApi } from 'zustand/vanilla';
import { START_COUNTDOWN_SEC } from '../../core/examFormat';
import { gateWaitSec, OPEN_GATE } from '../../core/paperPassword';
import { isRefusal } from '../../core/refusal';
import { advanceReading, type ClockReading } from '../../core/sitting/timing';
import type { Cancel, Clock } from '../services/deviceServices';
import type { Account } from './account';
import type { ImageProgress, SavedPaper } from './papers';
import type { PresenceState } from './presence';

export type StartStep =
  | { name: 'password'; problem?: 'empty' | 'wrong' | 'unchecked' }
  | { name: 'checking' | 'questions' | 'questionsFailed' | 'notEntitled' }
  | {
      name: 'images' | 'imagesFailed' | 'ready';
      paper: SavedPaper;
      images: ImageProgress;
    }
  | { name: 'started'; attemptId: string };

export interface ExamStartState {
  step: StartStep;
  password: string;
  countdownSec: number;
  /** What is left of the wait after too many wrong passwords. */
  waitSec: number;
  /** The countdown ran out with no valid password, and began again. */
  wasReset: boolean;
}

/** The way into one simulation: its countdown, its password and its download. */
export interface ExamStart {
  store: StoreApi<ExamStartState>;
  /** Counts down until cancelled. A download under way then carries on, but starts no exam. */
  run(): Cancel;
  type(password: string): void;
  sendPassword(): Promise<void>;
  retryDownload(): void;
  goWithoutImages(): void;
}

interface ExamStartParts extends Pick<Account, 'papers' | 'sittings'> {
  clock: Clock;
  presence: StoreApi<PresenceState>;
}

export function createExamStart(
  simulationId: string,
  { papers, sittings, clock, presence }: ExamStartParts,
): ExamStart {
  const store = createStore<ExamStartState>(() => ({
    step: { name: 'password' },
    password: '',
    countdownSec: START_COUNTDOWN_SEC,
    waitSec: 0,
    wasReset: false,
  }));
  let countdown: ClockReading | null = null;
  let cancelTick: Cancel | undefined;
  let triedAtZero = false;

  function tick(): void {
    if (!countdown) return;
    countdown = advanceReading(countdown, clock.now());
    cancelTick?.();
    cancelTick = clock.schedule(tick, 1000 - (countdown.elapsedMs % 1000));
    const countdownSec = Math.max(
      0,
      START_COUNTDOWN_SEC - Math.floor(countdown.elapsedMs / 1000),
    );
    const gate = papers.store.getState().gates.get(simulationId) ?? OPEN_GATE;
    store.setState({ countdownSec, waitSec: gateWaitSec(gate, clock.now()) });
    // A phone locked during the countdown must lose no exam time.
    if (countdownSec === 0 && presence.getState().foreground) actAtZero();
  }

  function actAtZero(): void {
    const { step, password } = store.getState();
    if (step.name === 'ready') {
      const { id } = sittings.startSimulation(step.paper.simulation);
      return goTo({ name: 'started', attemptId: id });
    }
    if (step.name !== 'password') return;
    if (password.trim() && step.problem !== 'wrong' && !triedAtZero) {
      triedAtZero = true;
      return void sendPassword();
    }
    triedAtZero = false;
    countdown = { at: clock.now(), elapsedMs: 0 };
    store.setState({ wasReset: true });
    tick();
  }

  function goTo(step: StartStep): void {
    store.setState({ step });
    tick();
  }

  function fail(error: unknown, otherwise: StartStep): void {
    if (isRefusal(error, 'not_entitled')) goTo({ name: 'notEntitled' });
    else if (isRefusal(error, 'paper_locked'))
      goTo({ name: 'password', problem: 'unchecked' });
    else goTo(otherwise);
  }

  async function sendPassword(): Promise<void> {
    const { step, password } = store.getState();
    if (step.name !== 'password') return;
    if (!password.trim()) return goTo({ name: 'password', problem: 'empty' });
    goTo({ name: 'checking' });
    try {
      const verdict = await papers.checkPassword(simulationId, password);
      if (verdict === 'correct') void download();
      else
        goTo({
          name: 'password',
          problem: verdict === 'wrong' ? verdict : undefined,
        });
    } catch (error) {
      fail(error, { name: 'password', problem: 'unchecked' });
    }
  }

  async function download(): Promise<void> {
    goTo({ name: 'questions' });
    try {
      const { password } = store.getState();
      await downloadImages(await papers.downloadPaper(simulationId, password));
    } catch (error) {
      fail(error, { name: 'questionsFailed' });
    }
  }

  async function downloadImages(paper: SavedPaper): Promise<void> {
    const images = await papers.downloadImages(paper, progress =>
      goTo({ name: 'images', paper, images: progress }),
    );
    const name = images.saved < images.total ? 'imagesFailed' : 'ready';
    goTo({ name, paper, images });
  }

  function retryDownload(): void {
    const { step } = store.getState();
    if (step.name === 'questionsFailed') void download();
    if (step.name === 'imagesFailed') void downloadImages(step.paper);
  }

  return {
    store,
    sendPassword,
    retryDownload,
    run() {
      countdown = { at: clock.now(), elapsedMs: 0 };
      tick();
      const stopWatching = presence.subscribe((now, before) => {
        if (now.online && !before.online) retryDownload();
        tick();
      });
      return () => {
        countdown = null;
        cancelTick?.();
        stopWatching();
      };
    },
    type(password) {
      if (store.getState().step.name === 'password')
        store.setState({ password, step: { name: 'password' } });
    },
    goWithoutImages() {
      const { step } = store.getState();
      if (step.name === 'imagesFailed') goTo({ ...step, name: 'ready' });
    },
  };
}
