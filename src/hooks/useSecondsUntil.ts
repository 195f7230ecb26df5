import { useEffect, useReducer } from 'react';
import { useRuntime } from './useRuntime';

/** Redraws its component every second until then, so call it from the smallest one. */
export function useSecondsUntil(time: number): number {
  const { clock } = useRuntime().services;
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const leftMs = Math.max(0, time - clock.now());
  useEffect(() =>
    leftMs > 0 ? clock.schedule(redraw, leftMs % 1000 || 1000) : undefined,
  );
  return Math.ceil(leftMs / 1000);
}
