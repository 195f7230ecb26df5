import { useCallback, useMemo } from 'react';
import type { ZodType } from 'zod';
import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** State that outlives a restart, for this account on this phone. Pass constants. */
export function useChoice<Value>(
  name: string,
  schema: ZodType<Value>,
  initial: Value,
): [Value, (value: Value) => void] {
  const { choices } = useAccount();
  const stored = useStore(choices.store, state => state[name]);
  return [
    useMemo(
      () => schema.safeParse(stored).data ?? initial,
      [schema, stored, initial],
    ),
    useCallback(value => choices.remember(name, value), [choices, name]),
  ];
}
