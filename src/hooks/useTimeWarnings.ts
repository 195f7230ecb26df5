import { useEffect } from 'react';
import { isWarningDue, secondsLeft } from '../../core/sitting/overview';
import { i18n } from '../i18n';
import { showNotice } from '../store/notice';
import { useAccount } from './useAccount';

/** Tells how long a running simulation has left as its end nears, on whichever screen. */
export function useTimeWarnings(): void {
  const { attempts, stopwatch } = useAccount();
  useEffect(
    () =>
      stopwatch.seconds.subscribe((now, before) => {
        for (const attempt of attempts.store.getState().running) {
          const leftSec = secondsLeft(attempt, now[attempt.id] ?? 0);
          const leftBeforeSec = secondsLeft(attempt, before[attempt.id] ?? 0);
          if (isWarningDue(leftBeforeSec, leftSec))
            showNotice(
              i18n.t('sitting.warning', { count: Math.ceil(leftSec / 60) }),
            );
        }
      }),
    [attempts, stopwatch],
  );
}
