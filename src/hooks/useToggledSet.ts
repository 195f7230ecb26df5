import { useReducer } from 'react';

function toggled(set: ReadonlySet<string>, id: string): ReadonlySet<string> {
  const next = new Set(set);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Ids that each tap adds or takes away, such as the open groups of a list. */
export function useToggledSet(): [ReadonlySet<string>, (id: string) => void] {
  return useReducer(toggled, new Set<string>());
}
