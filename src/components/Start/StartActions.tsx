import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useRuntime';
import type { ExamStart } from '../../store/examStart';
import { clockText } from '../../utils/durationText';
import { Button } from '../Button';
import { InlineMessage } from '../InlineMessage';

interface StartActionsProps {
  start: ExamStart;
  simulationId: string;
}

/** What the candidate can do next, or why nothing can be done yet. */
export function StartActions({
  start,
  simulationId,
}: StartActionsProps): ReactElement {
  const { t } = useTranslation();
  const step = useStore(start.store, state => state.step.name);
  const waitSec = useStore(start.store, state => state.waitSec);
  const wasReset = useStore(start.store, state => state.wasReset);
  const isOnPhone = useStore(useAccount().papers.store, ({ papers }) =>
    papers.has(simulationId),
  );
  const isOutOfReach = !useIsOnline() && !isOnPhone;

  switch (step) {
    case 'password':
    case 'checking':
      return (
        <>
          {(isOutOfReach || wasReset) && (
            <InlineMessage
              tone="caution"
              text={t(isOutOfReach ? 'start.notOnPhone' : 'start.wasReset')}
            />
          )}
          <Button
            label={
              waitSec > 0
                ? t('start.retryIn', { time: clockText(waitSec) })
                : t('start.start')
            }
            busy={step === 'checking'}
            disabled={waitSec > 0 || isOutOfReach}
            onPress={start.sendPassword}
          />
        </>
      );
    case 'questionsFailed':
    case 'imagesFailed':
      return (
        <>
          <Button label={t('common.retry')} onPress={start.retryDownload} />
          {step === 'imagesFailed' && (
            <Button
              label={t('start.goWithoutImages')}
              variant="outline"
              onPress={start.goWithoutImages}
            />
          )}
        </>
      );
    default:
      return <StartsByItself start={start} />;
  }
}

/** Repeats the countdown, whose ring a small phone has by now scrolled away. */
function StartsByItself({ start }: { start: ExamStart }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'start' });
  const leftSec = useStore(start.store, state => state.countdownSec);
  return leftSec > 0 ? (
    <Button
      disabled
      label={t('byItselfIn', { time: clockText(leftSec) })}
      aria-label={t('byItself')}
    />
  ) : (
    <Button disabled label={t('afterDownload')} />
  );
}
