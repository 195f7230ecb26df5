import { z } from 'zod';
import type { History } from './history';

export const PERIODS = ['month', 'quarter', 'always'] as const;
export const KINDS = ['both', 'simulation', 'practice'] as const;

export const historyFilterSchema = z.object({
  period: z.enum(PERIODS),
  kind: z.enum(KINDS),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

export const WHOLE_HISTORY: HistoryFilter = { period: 'always', kind: 'both' };

const PERIOD_DAYS = { month: 30, quarter: 92 } as const;

export function isNarrowed({ period, kind }: HistoryFilter): boolean {
  return period !== WHOLE_HISTORY.period || kind !== WHOLE_HISTORY.kind;
}

/** A period is whole local days, today included. Null when it has no start. */
export function periodStart(
  period: HistoryFilter['period'],
  now: number,
): string | null {
  if (period === 'always') return null;
  const today = new Date(now);
  const day = today.getDate() + 1 - PERIOD_DAYS[period];
  return new Date(today.getFullYear(), today.getMonth(), day).toISOString();
}

export function narrowHistory(
  history: History,
  kind: HistoryFilter['kind'],
  since: string | null,
): History {
  return history.filter(
    attempt =>
      (kind === 'both' || attempt.kind === kind) &&
      (since === null || attempt.submittedAt >= since),
  );
}
