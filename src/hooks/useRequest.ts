import { useCallback, useRef, useState } from 'react';
import { Refusal } from '../../core/refusal';
import { useRuntime } from './useRuntime';

export interface Failure {
  error: unknown;
  /** When the wait that the server asked for ends. */
  retryAt: number;
}

export interface RequestState {
  busy: boolean;
  failure: Failure | undefined;
  clearFailure(): void;
}

/** A call that the user waits for. Not a mutation: it also serves before sign-in, with no query client. */
export function useRequest(): RequestState & {
  run(call: () => Promise<unknown>): Promise<void>;
} {
  const { clock } = useRuntime().services;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  // The return key stays live while the button is busy.
  const underWay = useRef(false);

  return {
    busy,
    failure,
    clearFailure: useCallback(() => setFailure(undefined), []),
    async run(call) {
      if (underWay.current) return;
      underWay.current = true;
      setBusy(true);
      setFailure(undefined);
      try {
        await call();
      } catch (error) {
        const waitSec = (error instanceof Refusal && error.retryAfterSec) || 0;
        setFailure({ error, retryAt: clock.now() + waitSec * 1000 });
      }
      underWay.current = false;
      setBusy(false);
    },
  };
}
