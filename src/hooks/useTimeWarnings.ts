import { useEffect } from 'react';
import type { Attempt } from '../../core/records/attempt';
import { isWarningDue, secondsLeft } from '../../core/sitting/overview';
import { i18n } from '../i18n';
import { whenNoModalShows } from '../store/modals';
import { showNotice } from '../store/notice';
import { useAccount } from './useAccount';

/** Tells how long a running simulation has left as its end nears, on whichever screen. */
export function useTimeWarnings(): void {
  const { attempts, stopwatch } = useAccount();
  useEffect(() => {
    const leftSec = (
      attempt: Attempt,
      used = stopwatch.seconds.getState(),
    ): number => secondsLeft(attempt, used[attempt.id] ?? 0);

    async function warn(attempt: Attempt): Promise<void> {
      // A sheet or the image viewer would hide the notice.
      await whenNoModalShows();
      if (attempts.find(attempt.id)?.state !== 'in_progress') return;
      const count = Math.ceil(leftSec(attempt) / 60);
      showNotice(i18n.t('sitting.warning', { count }));
    }

    return stopwatch.seconds.subscribe((_, before) =>
      attempts.store
        .getState()
        .running.filter(each =>
          isWarningDue(leftSec(each, before), leftSec(each)),
        )
        .forEach(warn),
    );
  }, [attempts, stopwatch]);
}
