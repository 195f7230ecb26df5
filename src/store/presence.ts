import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api, Reached } from '../services/api/Api';
import { backoffMs } from '../services/backoff';
import type { Cancel, DeviceServices } from '../services/deviceServices';

/** Keeps the probe to one every 16 seconds at its slowest. */
const MAX_PROBE_BACKOFF_STEPS = 4;
/** Longer than the outbox waits between two tries of one write. */
const RELAPSE_MS = 90_000;

export interface PresenceState {
  /** Our server answers. */
  online: boolean;
  /** It does not, but the phone is connected: a gateway answers in its place. */
  serverDown: boolean;
  foreground: boolean;
}

export interface Presence {
  store: StoreApi<PresenceState>;
  /** For the calls made before sign-in. */
  guestApi: Api;
  reportReachability(reached: Reached): void;
  /** Resolves at the next request that gets no reply. Offline, it probes at once. */
  whenUnreachable(): Promise<void>;
  watch(): Cancel;
}

export function createPresence(services: DeviceServices): Presence {
  const { clock, connectApi } = services;
  const store = createStore<PresenceState>(() => ({
    online: true,
    serverDown: false,
    foreground: true,
  }));
  const probeApi = connectApi({ tokens: null, onReachability: settle });
  let failedProbes = 0;
  let recoveredAt = -Infinity;
  let cancelProbe: Cancel | undefined;
  let watching = false;
  const awaitingFailure: (() => void)[] = [];

  function stopProbing(): void {
    cancelProbe?.();
    cancelProbe = undefined;
  }

  function probe(): void {
    stopProbing();
    // The outcome comes back through `settle`.
    if (store.getState().foreground) probeApi.checkHealth().catch(() => {});
  }

  function probeIfOffline(): void {
    if (!store.getState().online) probe();
  }

  function tellOfFailure(): void {
    awaitingFailure.splice(0).forEach(resolve => resolve());
  }

  function settle(reached: Reached): void {
    const online = reached === 'server';
    const serverDown = reached === 'gateway';
    if (online) {
      recoveredAt = clock.now();
      failedProbes = 0;
      stopProbing();
    } else if (watching && !cancelProbe) {
      failedProbes = Math.min(failedProbes + 1, MAX_PROBE_BACKOFF_STEPS);
      cancelProbe = clock.schedule(probe, backoffMs(failedProbes));
    }
    const before = store.getState();
    if (online !== before.online || serverDown !== before.serverDown)
      store.setState({ online, serverDown });
    if (!online) tellOfFailure();
  }

  function reportReachability(reached: Reached): void {
    const { online } = store.getState();
    if (online && reached === 'server') return;
    if (!online || Math.abs(clock.now() - recoveredAt) > RELAPSE_MS)
      return settle(reached);
    // A proxy may block this one route. Each recovery retries everything, so
    // going offline again would loop: the probe decides instead.
    tellOfFailure();
    cancelProbe ??= clock.schedule(probe, 0);
  }

  return {
    store,
    guestApi: connectApi({ tokens: null, onReachability: reportReachability }),
    reportReachability,
    whenUnreachable: () =>
      new Promise(resolve => {
        awaitingFailure.push(resolve);
        probeIfOffline();
      }),
    watch() {
      watching = true;
      const stopNetwork = services.watchNetwork(connected =>
        connected ? probeIfOffline() : settle('nobody'),
      );
      const stopForeground = services.watchForeground(foreground => {
        store.setState({ foreground });
        probeIfOffline();
      });
      return () => {
        watching = false;
        stopNetwork();
        stopForeground();
        stopProbing();
      };
    },
  };
}
