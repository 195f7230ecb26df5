import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { attemptSchema } from '../../core/records/attempt';
import { isRefusal, Refusal } from '../../core/refusal';
import { backoffMs } from './backoff';
import type { Cancel, Clock } from './deviceServices';
import type { Shelf } from './shelf';

const MAX_IN_FLIGHT = 4;

const writeSchema = z.object({
  kind: z.enum(['attempt', 'favorite', 'goal', 'profile']),
  id: z.string(),
  removal: z.boolean(),
  /** For an attempt's removal, the copy that the user agreed to lose. */
  shown: attemptSchema.optional(),
});
/** Names a record that changed. Its content is read when it is sent. */
export type Write = z.infer<typeof writeSchema>;
export type WriteKind = Write['kind'];
export type Senders = Record<WriteKind, (write: Write) => Promise<void>>;

export interface OutboxStatus {
  unsent: number;
  /** A write is waiting after a failure. */
  delayed: boolean;
  /** That failure was the server's own, a 500 or a 503. */
  serverFailed: boolean;
  /** Writes that the server turned down. They are offered again at each wake. */
  refused: number;
}

export interface Outbox {
  status: StoreApi<OutboxStatus>;
  start(senders: Senders): void;
  enqueue(write: Write): void;
  cancel(kind: WriteKind, id: string): void;
  /** Sends everything now, whatever wait it was in. */
  wake(): void;
  /** Runs a fetch, and tells which records had a write waiting at any time during it. */
  fetchAround<Reply>(
    kind: WriteKind,
    fetch: () => Promise<Reply>,
  ): Promise<{ reply: Reply; changedHere: ReadonlyMap<string, Write> }>;
  stop(): void;
}

/** Each record has its own, so that one stuck write holds up no other. */
interface Lane {
  write: Write;
  phase: 'ready' | 'sending' | 'waiting' | 'refused';
  failures: number;
  lastFailure?: unknown;
  cancelWait?: Cancel;
}

const laneKey = (kind: WriteKind, id: string): string => `${kind}/${id}`;

/** A damaged entry's key still tells which record is unsent. */
function saveNamedBy(key: string): Write | undefined {
  const [kind, ...id] = key.split('/');
  return writeSchema.safeParse({ kind, id: id.join('/'), removal: false }).data;
}

function isFinalRefusal(error: unknown): boolean {
  return isRefusal(
    error,
    'invalid_request',
    'not_entitled',
    'paper_locked',
    'not_found',
    'conflict',
    'too_large',
  );
}

export async function openOutbox(shelf: Shelf, clock: Clock): Promise<Outbox> {
  const lanes = new Map<string, Lane>();
  const saved = await shelf.readAll('outbox', writeSchema);
  for (const key of await shelf.listIds('outbox')) {
    const write = saved.get(key) ?? saveNamedBy(key);
    if (write) lanes.set(key, { write, phase: 'ready', failures: 0 });
  }
  const watchers = new Set<(write: Write) => void>();
  const status = createStore<OutboxStatus>(currentStatus);
  let senders: Senders | undefined;
  let inFlight = 0;

  function currentStatus(): OutboxStatus {
    const all = [...lanes.values()];
    const delayed = all.filter(lane => lane.failures > 0);
    return {
      unsent: all.length,
      delayed: delayed.length > 0,
      serverFailed: delayed.some(lane =>
        isRefusal(lane.lastFailure, 'server_error', 'unavailable'),
      ),
      refused: all.filter(lane => lane.phase === 'refused').length,
    };
  }

  function pump(): void {
    for (const [key, lane] of lanes) {
      if (senders && lane.phase === 'ready' && inFlight < MAX_IN_FLIGHT) {
        void send(key, lane, senders[lane.write.kind]);
      }
    }
    status.setState(currentStatus());
  }

  async function send(
    key: string,
    lane: Lane,
    sender: Senders[WriteKind],
  ): Promise<void> {
    const { write } = lane;
    lane.phase = 'sending';
    inFlight++;
    try {
      await sender(write);
      lane.phase = 'ready';
      lane.failures = 0;
      if (lanes.get(key)?.write === write) drop(key);
    } catch (error) {
      if (isFinalRefusal(error)) {
        lane.phase = lane.write === write ? 'refused' : 'ready';
        lane.failures = 0;
      } else if (senders) {
        retryLater(lane, error);
      }
    }
    inFlight--;
    pump();
  }

  function retryLater(lane: Lane, error: unknown): void {
    const askedSec = error instanceof Refusal ? (error.retryAfterSec ?? 0) : 0;
    lane.phase = 'waiting';
    lane.failures++;
    lane.lastFailure = error;
    lane.cancelWait = clock.schedule(
      () => {
        lane.phase = 'ready';
        pump();
      },
      askedSec * 1000 + backoffMs(lane.failures),
    );
  }

  function drop(key: string): void {
    lanes.get(key)?.cancelWait?.();
    if (lanes.delete(key)) shelf.write('outbox', key, null);
  }

  return {
    status,
    start(given) {
      senders = given;
      pump();
    },
    enqueue(write) {
      const key = laneKey(write.kind, write.id);
      const lane = lanes.get(key) ?? { write, phase: 'ready', failures: 0 };
      lane.write = write;
      if (lane.phase === 'refused') lane.phase = 'ready';
      lanes.set(key, lane);
      shelf.write('outbox', key, write);
      watchers.forEach(watch => watch(write));
      status.setState(currentStatus());
      // The tap that made the change paints first.
      clock.schedule(pump, 0);
    },
    cancel(kind, id) {
      drop(laneKey(kind, id));
      status.setState(currentStatus());
    },
    wake() {
      for (const lane of lanes.values()) {
        lane.cancelWait?.();
        if (lane.phase !== 'sending') lane.phase = 'ready';
      }
      pump();
    },
    async fetchAround(kind, fetch) {
      const changedHere = new Map<string, Write>();
      const watch = (write: Write): void => {
        if (write.kind === kind) changedHere.set(write.id, write);
      };
      lanes.forEach(lane => watch(lane.write));
      watchers.add(watch);
      try {
        return { reply: await fetch(), changedHere };
      } finally {
        watchers.delete(watch);
      }
    },
    stop() {
      senders = undefined;
      lanes.forEach(lane => lane.cancelWait?.());
    },
  };
}
