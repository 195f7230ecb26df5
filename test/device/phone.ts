import { randomUUID } from 'node:crypto';
import { termsOf } from '../../core/search/matching';
import { createFoldedReader } from '../../src/store/foldedReader';
import { launchRuntime, type Runtime } from '../../src/store/runtime';
import { scanTexts } from '../../src/store/textScan';
import { Network, type MemoryBackend } from '../memoryApi';
import { FakeFolder, FakeStorage } from './fakeStorage';
import type { ManualClock } from './manualClock';

export const PAPER_PASSWORD = 'corsia';
export const ACCOUNT_PASSWORD = 'turno-di-notte';

/** The real stores and outbox on a fake device, without the screens. */
export class Phone {
  readonly network: Network;
  readonly storages = new Map<string, FakeStorage>();
  readonly folder = new FakeFolder();
  readonly secrets = new Map<string, string>();
  clockErrorMs = 0;
  runtime: Runtime;
  setForeground: (active: boolean) => void;
  private reportNetwork: (connected: boolean) => void;
  private process = { alive: false };

  constructor(
    private readonly backend: MemoryBackend,
    private readonly clock: ManualClock,
  ) {
    this.network = new Network(clock);
  }

  get account() {
    return this.runtime.session.store.getState().account;
  }

  get attempts() {
    const { running, history } = this.account.attempts.store.getState();
    return [...history, ...running];
  }

  get outbox() {
    return this.account.outbox.status.getState();
  }

  storage(name: 'records' | 'content') {
    return this.storages.get(
      `${name}-${this.account.profile.store.getState().uid}`,
    );
  }

  /** A killed launch's timers never fire, and its calls never return. */
  kill() {
    this.process.alive = false;
  }

  async launch() {
    this.kill();
    const process = (this.process = { alive: true });
    const mortal = service =>
      new Proxy(service, {
        get:
          (_, method) =>
          (...args) =>
            process.alive ? service[method](...args) : new Promise(() => {}),
      });
    this.runtime = await launchRuntime({
      appVersion: '1.0.0',
      newId: randomUUID,
      clock: {
        now: () => this.clock.now() + this.clockErrorMs,
        schedule: (task, ms) =>
          this.clock.schedule(() => process.alive && task(), ms),
      },
      connectApi: binding =>
        mortal(this.backend.connectOver(this.network)(binding)),
      secureStorage: mortal({
        get: async key => this.secrets.get(key) ?? null,
        set: async (key, value) => this.secrets.set(key, value),
        remove: async key => this.secrets.delete(key),
      }),
      openStorage: name => {
        if (!this.storages.has(name))
          this.storages.set(name, new FakeStorage());
        return mortal(this.storages.get(name));
      },
      openFolder: name => mortal(Object.assign(this.folder, { name })),
      watchNetwork: listener => {
        (this.reportNetwork = listener)(!this.network.offline);
        return () => {};
      },
      watchForeground: listener => {
        (this.setForeground = listener)(true);
        return () => {};
      },
      DayPicker: () => null,
    });
    await this.account?.sync.start();
    await this.clock.advance(0);
  }

  setOffline(offline: boolean) {
    this.network.offline = offline;
    this.reportNetwork(!offline);
  }

  async signIn(email: string, how: 'login' | 'register' = 'login') {
    const { presence, session } = this.runtime;
    await session.begin(
      await presence.guestApi[how]({ email, password: ACCOUNT_PASSWORD }),
    );
    await this.account.sync.start();
  }

  async refresh() {
    for (const pull of Object.values(this.account.sync.pull)) await pull();
  }

  async download(simulationId: string) {
    const { papers } = this.account;
    await papers.checkPassword(simulationId, PAPER_PASSWORD);
    return papers.downloadPaper(simulationId, PAPER_PASSWORD);
  }

  async startExam(simulationId = 'first') {
    const { simulation } = await this.download(simulationId);
    const { id } = this.account.sittings.startSimulation(simulation);
    this.account.sittings.attend({ attemptId: id, onQuestion: true });
    await this.clock.advance(0);
    return id;
  }

  /** Each call of the result gives what a finished scan of these questions finds. */
  openSearch(ids: string[]) {
    const { foldedPages, texts } = this.account;
    const reader = createFoldedReader(foldedPages, texts);
    return async (text: string) => {
      let found: readonly string[] | undefined;
      scanTexts(
        reader,
        this.clock,
        { ids, terms: termsOf(text), sealed: new Set() },
        { onFound: (soFar, done) => done && (found = soFar), onFailure() {} },
      );
      await this.clock.advance(0);
      return found;
    };
  }

  /** Gives these answers to the first questions. */
  async answer(attemptId: string, answers: (number | null)[]) {
    for (const [position, answer] of answers.entries()) {
      this.account.sittings.answer(attemptId, position, answer);
      await this.clock.advance(100);
    }
  }
}
