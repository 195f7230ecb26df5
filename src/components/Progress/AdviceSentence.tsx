import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import type { History } from '../../../core/analysis/history';
import { answersMissing, pointsLost } from '../../../core/analysis/standing';
import type { Advice } from '../../../core/analysis/studyNext';
import { accuracyPercent, scoreText } from '../../../core/scoring';
import { shareText } from '../../utils/tallyText';
import { AppText, Emphasis } from '../AppText';
import { RULE_FIGURES } from './ruleFigures';

/** Uno, otto, undici, ottanta…: Italian elides the article before these. */
const STARTS_WITH_VOWEL = /^(1|11|8\d?)$/;

function evidenceText(
  t: TFunction,
  { reason, tally }: Advice,
  history: History,
): string {
  const share = shareText(tally);
  if (history.length === 1) {
    return history.at(-1)?.kind === 'practice'
      ? t('progress.next.inPractice', { share })
      : t('progress.next.inSimulation', { share });
  }
  if (reason === 'lastAttempt') return t('progress.next.inLast', { share });
  const percent = accuracyPercent(tally);
  if (answersMissing(tally) > 0 || percent === 0) {
    return t('progress.next.soFar', { share });
  }
  return STARTS_WITH_VOWEL.test(String(percent))
    ? t('progress.next.levelElided', { percent })
    : t('progress.next.level', { percent });
}

type Stake =
  'gain' | 'smallGain' | 'unknownGain' | 'lost' | 'unjudged' | 'allStrong';

function stakeOf({ reason, pointsToGain }: Advice): Stake {
  if (reason === 'lastAttempt' || reason === 'looksWeak') return 'lost';
  if (reason !== 'belowStrong') return reason;
  if (pointsToGain === 0) return 'unknownGain';
  return Math.round(pointsToGain) === 0 ? 'smallGain' : 'gain';
}

interface AdviceSentenceProps {
  advice: Advice;
  history: History;
}

/** Where the candidate stands in a subject, and what is at stake. */
export function AdviceSentence({
  advice,
  history,
}: AdviceSentenceProps): ReactElement {
  const { t } = useTranslation();
  const { reason, tally, pointsToGain } = advice;
  return (
    <AppText>
      {evidenceText(t, advice, history)}{' '}
      <Trans
        t={t}
        i18nKey={`progress.next.${stakeOf(advice)}`}
        count={
          reason === 'unjudged'
            ? answersMissing(tally)
            : Math.round(pointsToGain)
        }
        values={{ ...RULE_FIGURES, points: scoreText(pointsLost(tally)) }}
        components={{ b: <Emphasis tone="accentText" /> }}
      />
    </AppText>
  );
}
