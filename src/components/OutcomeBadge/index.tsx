import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../../../core/records/attempt';
import { emptyTally, scoreOf } from '../../../core/scoring';
import type { Tint } from '../../theme';
import { Badge } from '../Badge';

export const OUTCOME_LOOKS: Record<Outcome, { icon: LucideIcon; tone: Tint }> =
  {
    correct: { icon: Check, tone: 'correct' },
    wrong: { icon: X, tone: 'wrong' },
    blank: { icon: Minus, tone: 'neutral' },
  };

interface OutcomeBadgeProps {
  /** `sealed` stands for any outcome of a question in the running simulation. */
  outcome: Outcome | 'sealed';
  withPoints?: boolean;
}

export function OutcomeBadge({
  outcome,
  withPoints,
}: OutcomeBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (outcome === 'sealed')
    return <Badge icon={Lock} label={t('question.sealedBadge')} />;
  const name = t(`question.outcome.${outcome}`);
  const points = scoreOf({ ...emptyTally(), [outcome]: 1 });
  return (
    <Badge
      {...OUTCOME_LOOKS[outcome]}
      label={withPoints ? `${name} · ${points > 0 ? '+' : ''}${points}` : name}
    />
  );
}
