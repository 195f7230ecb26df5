import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserProfile } from '../../core/records/account';
import type { Answer, Attempt } from '../../core/records/attempt';
import type { Simulation } from '../../core/records/content';
import type { Keys } from '../../core/scoring';
import {
  blankAttempt,
  endPractice,
  endSimulation,
  withAnswer,
  withMarkToggled,
  withScore,
  withStrikeToggled,
  withTimeSpent,
  type SittingPlan,
} from '../../core/sitting/answerSheet';
import { durationMsOf } from '../../core/sitting/timing';
import type { Cancel, DeviceServices } from '../services/deviceServices';
import type { AttemptsStore } from './attempts';
import type { PresenceState } from './presence';
import type { Attention, Stopwatch } from './stopwatch';

export type PracticePlan = Pick<
  SittingPlan,
  'questionIds' | 'filter' | 'feedback'
>;

/** What a candidate does in a running attempt. An ended attempt ignores every call. */
export interface Sittings {
  /** The latest simulation to run out on this phone since its launch. */
  expired: StoreApi<{ attemptId: string | null }>;
  /** Gives the simulation already running, if there is one. */
  startSimulation(simulation: Simulation): Attempt;
  startPractice(plan: PracticePlan): Attempt;
  /** Says what is on screen, until the returned function is called. */
  attend(attention: Attention): Cancel;
  answer(attemptId: string, position: number, answer: Answer): void;
  toggleMark(attemptId: string, position: number): void;
  toggleStrike(attemptId: string, position: number, option: number): void;
  goTo(attemptId: string, position: number): void;
  submit(attemptId: string): void;
  /** Drops a running practice, which the server has never seen. */
  discard(attemptId: string): void;
  stop(): void;
}

interface SittingsParts {
  services: Pick<DeviceServices, 'clock' | 'newId'>;
  presence: StoreApi<PresenceState>;
  profile: StoreApi<UserProfile>;
  attempts: AttemptsStore;
  stopwatch: Stopwatch;
  keys: Keys;
}

type Edit = (attempt: Attempt, elapsedMs: number) => Attempt;

export function startSittings({
  services,
  presence,
  profile,
  attempts,
  stopwatch,
  keys,
}: SittingsParts): Sittings {
  const { clock } = services;
  const expired = createStore<{ attemptId: string | null }>(() => ({
    attemptId: null,
  }));
  let onScreen: Attention | null = null;
  let cancelTick: Cancel | undefined;

  const running = (): readonly Attempt[] => attempts.store.getState().running;

  /** Reads an attempt's time, and ends it if that has run out. */
  function timeUsed(attempt: Attempt): number | undefined {
    const elapsedMs = stopwatch.read(attempt);
    if (elapsedMs < durationMsOf(attempt)) return elapsedMs;
    attempts.put(
      withScore(endSimulation(stopwatch.record(attempt), elapsedMs), keys),
    );
    expired.setState({ attemptId: attempt.id });
    return undefined;
  }

  function tick(): void {
    const untilNextSecond = running()
      .filter(
        attempt =>
          attempt.kind === 'simulation' || attempt.id === onScreen?.attemptId,
      )
      .flatMap(attempt => timeUsed(attempt) ?? [])
      .map(elapsedMs => 1000 - (elapsedMs % 1000));
    cancelTick?.();
    if (untilNextSecond.length > 0)
      cancelTick = clock.schedule(tick, Math.min(...untilNextSecond));
  }

  function edited(attemptId: string, edit: Edit): Attempt | undefined {
    const attempt = running().find(({ id }) => id === attemptId);
    const elapsedMs = attempt && timeUsed(attempt);
    return attempt && elapsedMs !== undefined
      ? edit(stopwatch.record(attempt), elapsedMs)
      : undefined;
  }

  function saveAndSend(attemptId: string, edit: Edit): void {
    const attempt = edited(attemptId, edit);
    if (attempt) attempts.put(attempt);
  }

  /** For what can wait and travel with the next answer. */
  function save(attemptId: string, edit: Edit): void {
    const attempt = edited(attemptId, edit);
    if (attempt) attempts.apply([[attemptId, attempt]]);
  }

  function turnTo(next: Attention | null): void {
    const watched = presence.getState().foreground ? next : null;
    if (onScreen) save(onScreen.attemptId, attempt => attempt);
    // Read before it is watched, so that the time away is not counted.
    running()
      .filter(({ id }) => id === next?.attemptId)
      .forEach(stopwatch.read);
    onScreen = next;
    stopwatch.setAttention(watched);
    tick();
  }

  function start(
    plan: PracticePlan & Pick<SittingPlan, 'simulationId' | 'durationMin'>,
  ): Attempt {
    const { uid, dataEpoch } = profile.getState();
    const startedAt = new Date(clock.now()).toISOString();
    const attempt = withTimeSpent(
      blankAttempt({
        ...plan,
        id: services.newId(),
        uid,
        dataEpoch,
        startedAt,
      }),
      0,
    );
    attempts.put(attempt);
    return attempt;
  }

  const idsOf = (list: readonly Attempt[]): string =>
    list.map(({ id }) => id).join();
  const stopWatching = [
    attempts.store.subscribe((state, before) => {
      if (idsOf(state.running) === idsOf(before.running)) return;
      stopwatch.keepOnly(state.running);
      state.running.forEach(stopwatch.read);
      cancelTick?.();
      cancelTick = clock.schedule(tick, 0);
    }),
    presence.subscribe(({ foreground }, before) => {
      if (foreground === before.foreground) return;
      turnTo(onScreen);
      // Another phone then resumes on the same question.
      if (onScreen && !foreground)
        saveAndSend(onScreen.attemptId, attempt => attempt);
    }),
  ];
  running().forEach(stopwatch.read);
  tick();

  return {
    expired,
    startSimulation({ id: simulationId, questionIds, durationMin }) {
      tick();
      return (
        running().find(attempt => attempt.kind === 'simulation') ??
        start({
          simulationId,
          questionIds,
          durationMin,
          filter: null,
          feedback: 'end',
        })
      );
    },
    startPractice(plan) {
      const untouched = running().filter(
        ({ kind, changedAt }) =>
          kind === 'practice' && changedAt.every(at => at === null),
      );
      attempts.apply(untouched.map(({ id }) => [id, null]));
      return start({ ...plan, simulationId: null, durationMin: null });
    },
    attend(attention) {
      turnTo(attention);
      return () => {
        if (onScreen === attention) turnTo(null);
      };
    },
    answer: (attemptId, position, answer) =>
      saveAndSend(attemptId, (attempt, elapsedMs) =>
        withAnswer(attempt, position, answer, elapsedMs),
      ),
    toggleMark: (attemptId, position) =>
      saveAndSend(attemptId, attempt => withMarkToggled(attempt, position)),
    toggleStrike: (attemptId, position, option) =>
      save(attemptId, attempt => withStrikeToggled(attempt, position, option)),
    goTo: (attemptId, position) =>
      save(attemptId, attempt =>
        position in attempt.questionIds
          ? withTimeSpent({ ...attempt, position }, 0)
          : attempt,
      ),
    submit: attemptId =>
      saveAndSend(attemptId, (attempt, elapsedMs) =>
        withScore(
          attempt.kind === 'practice'
            ? endPractice(attempt, clock.now())
            : endSimulation(attempt, elapsedMs),
          keys,
        ),
      ),
    discard(attemptId) {
      if (running().some(({ id }) => id === attemptId))
        attempts.apply([[attemptId, null]]);
    },
    stop() {
      turnTo(null);
      stopWatching.forEach(cancel => cancel());
      cancelTick?.();
    },
  };
}
