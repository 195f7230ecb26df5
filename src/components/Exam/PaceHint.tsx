import { useTranslation } from 'react-i18next';
import { secondsLeft, secondsPerBlank } from '../../../core/sitting/overview';
import { useAccount } from '../../hooks/useAccount';
import type { SittingTerms } from '../../hooks/useSitting';
import { useStoreOnShow } from '../../hooks/useStoreOnShow';
import { durationText } from '../../utils/durationText';

/** Past this, the odd seconds no longer matter. */
const LEISURELY_SEC = 5 * 60;

interface PaceHintProps {
  attempt: SittingTerms;
  blank: number;
}

/** "45 s", "1 min 30 s", "12 min" */
function paceText(paceSec: number): string {
  const oddSec = paceSec > 60 && paceSec < LEISURELY_SEC ? paceSec % 60 : 0;
  return [paceSec, oddSec].filter(Boolean).map(durationText).join(' ');
}

/** A sentence for an AppText, which alone is redrawn as time passes. */
export function PaceHint({ attempt, blank }: PaceHintProps): string {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting.summary' });
  const paceSec = useStoreOnShow(useAccount().stopwatch.seconds, seconds =>
    secondsPerBlank(secondsLeft(attempt, seconds[attempt.id] ?? 0), blank),
  );
  return paceSec > 0 ? t('pace', { time: paceText(paceSec) }) : t('paceShort');
}
