import { useEffect, useState } from 'react';
import { dayOf, startOfDay, type Day } from '../../core/search/days';
import { useRuntime } from './useRuntime';

/** Changes at midnight, under a screen left open on a night shift. */
export function useToday(): Day {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const midnight = startOfDay(dayOf(new Date(now)), 1).getTime();
    return clock.schedule(() => setNow(clock.now()), midnight - now);
  }, [clock, now]);
  return dayOf(new Date(now));
}
