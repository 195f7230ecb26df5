import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FULL_PAPER_QUESTIONS } from '../../../core/examFormat';
import { changeFromPrevious } from '../../../core/analysis/series';
import type { Attempt } from '../../../core/records/attempt';
import { scoreText } from '../../../core/scoring';
import { useHistory } from '../../hooks/queries/useAttempts';
import { useBreakdown } from '../../hooks/queries/useBreakdown';
import { useAttemptTitle } from '../../hooks/useAttemptTitle';
import { space } from '../../theme';
import { durationText } from '../../utils/durationText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Deferred } from '../Deferred';
import { TREND_LOOKS } from '../Progress/looks';
import { SplitBar } from '../SplitBar';

function ChangeBadge({ attempt }: { attempt: Attempt }): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'result.change' });
  const change = changeFromPrevious(attempt, useHistory().history);
  if (!change) return null;
  if (change.points === 0) return <Badge label={t('none')} />;
  const isUp = change.points > 0;
  const areFullPapers = [attempt, change.previous].every(
    ({ questionIds }) => questionIds.length === FULL_PAPER_QUESTIONS,
  );
  return (
    <Badge
      {...TREND_LOOKS[isUp ? 'up' : 'down']}
      label={t(areFullPapers ? 'plain' : 'scaled', {
        points: (isUp ? '+' : '') + scoreText(change.points),
        total: FULL_PAPER_QUESTIONS,
      })}
    />
  );
}

function Outcomes({ attempt }: { attempt: Attempt }): ReactNode {
  const { breakdown } = useBreakdown(attempt);
  return breakdown && <SplitBar tally={breakdown.tally} />;
}

export function ScoreCard({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const titleOf = useAttemptTitle();
  const score = scoreText(attempt.score);
  const total = attempt.questionIds.length;
  return (
    <Card>
      <View style={styles.head}>
        <AppText variant="small" tone="quiet" align="center">
          {titleOf(attempt)} · {durationText(attempt.elapsedSec)}
        </AppText>
        <View
          accessible
          role="group"
          aria-label={t('result.spokenScore', { score, total })}
          style={styles.score}
        >
          <AppText variant="display">{score}</AppText>
          <AppText variant="subheading" tone="quiet">
            {` / ${total}`}
          </AppText>
        </View>
        <Deferred>
          <ChangeBadge attempt={attempt} />
        </Deferred>
      </View>
      <Deferred>
        <Outcomes attempt={attempt} />
      </Deferred>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.xs, paddingBottom: space.xs },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
});
