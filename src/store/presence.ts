import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../services/api/Api';
import { backoffMs } from '../services/backoff';
import type { Cancel, DeviceServices } from '../services/deviceServices';

/** Keeps the probe to one every 16 seconds at its slowest. */
const MAX_PROBE_BACKOFF_STEPS = 4;

export interface PresenceState {
  /** Our server answered the latest request. */
  online: boolean;
  foreground: boolean;
}

export interface Presence {
  store: StoreApi<PresenceState>;
  /** For the calls made before sign-in. */
  guestApi: Api;
  reportReachability(reached: boolean): void;
  /** Resolves at the next request that gets no reply. Offline, it probes at once. */
  whenUnreachable(): Promise<void>;
  watch(): Cancel;
}

export function createPresence(services: DeviceServices): Presence {
  const store = createStore<PresenceState>(() => ({
    online: true,
    foreground: true,
  }));
  const guestApi = services.connectApi({
    tokens: null,
    onReachability: reportReachability,
  });
  let failedProbes = 0;
  let cancelProbe: Cancel | undefined;
  let watching = false;
  const awaitingFailure: (() => void)[] = [];

  function stopProbing(): void {
    cancelProbe?.();
    cancelProbe = undefined;
  }

  function probe(): void {
    stopProbing();
    const { online, foreground } = store.getState();
    // The outcome comes back through `reportReachability`.
    if (foreground && !online) guestApi.checkHealth().catch(() => {});
  }

  function reportReachability(online: boolean): void {
    if (online !== store.getState().online) store.setState({ online });
    if (!online) awaitingFailure.splice(0).forEach(resolve => resolve());
    if (online) {
      failedProbes = 0;
      stopProbing();
    } else if (watching && !cancelProbe) {
      failedProbes = Math.min(failedProbes + 1, MAX_PROBE_BACKOFF_STEPS);
      cancelProbe = services.clock.schedule(probe, backoffMs(failedProbes));
    }
  }

  return {
    store,
    guestApi,
    reportReachability,
    whenUnreachable: () =>
      new Promise(resolve => {
        awaitingFailure.push(resolve);
        probe();
      }),
    watch() {
      watching = true;
      const stopNetwork = services.watchNetwork(connected =>
        connected ? probe() : reportReachability(false),
      );
      const stopForeground = services.watchForeground(foreground => {
        store.setState({ foreground });
        probe();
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
