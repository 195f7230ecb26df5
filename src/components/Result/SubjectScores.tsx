import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Breakdown } from '../../../core/analysis/breakdown';
import { levelOf } from '../../../core/analysis/standing';
import { byName } from '../../../core/analysis/weakest';
import {
  accuracyPercent,
  questionCountOf,
  scoreOf,
  scoreText,
  type Tally,
} from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { useDrawnInSteps } from '../../hooks/useDrawnInSteps';
import { percentText } from '../../utils/tallyText';
import { Card } from '../Card';
import { MeterRow } from '../MeterRow';
import { STANDING_LOOKS } from '../Progress/looks';
import { SectionTitle } from '../SectionTitle';

const ROWS_PER_STEP = 4;

interface SubjectScoresProps {
  breakdown: Breakdown;
  onOpen: (subjectId: string) => void;
}

export function SubjectScores({
  breakdown,
  onOpen,
}: SubjectScoresProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'result.subjects' });
  const { subjectName } = useSubjects();
  // The largest first: by accuracy, subjects of one question would lead the list.
  const subjects = [...breakdown.subjects.values()].sort(
    (a, b) =>
      questionCountOf(b.tally) - questionCountOf(a.tally) ||
      b.tally.correct - a.tally.correct ||
      byName(subjectName)(a, b),
  );
  const drawn = useDrawnInSteps(subjects, ROWS_PER_STEP);
  return (
    <>
      <SectionTitle title={t('title')} />
      <Card>
        {drawn.map(({ subjectId, tally }) => (
          <SubjectScore
            key={subjectId}
            subjectId={subjectId}
            name={subjectName(subjectId)}
            tally={tally}
            onOpen={onOpen}
          />
        ))}
      </Card>
    </>
  );
}

interface SubjectScoreProps {
  subjectId: string;
  name: string;
  tally: Tally;
  onOpen: (subjectId: string) => void;
}

const SubjectScore = memo(function SubjectScore({
  subjectId,
  name,
  tally,
  onOpen,
}: SubjectScoreProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'result.subjects' });
  const score = scoreText(scoreOf(tally));
  const total = questionCountOf(tally);
  const percent = accuracyPercent(tally);
  return (
    <MeterRow
      title={name}
      caption={t('score', { score, total })}
      figure={percentText(tally)}
      value={percent / 100}
      tone={STANDING_LOOKS[levelOf(tally)].bar}
      aria-label={t('spoken', { name, score, total, percent })}
      onPress={() => onOpen(subjectId)}
    />
  );
});
