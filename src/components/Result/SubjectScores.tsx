import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Breakdown } from '../../../core/analysis/breakdown';
import { levelOf } from '../../../core/analysis/standing';
import { byName } from '../../../core/analysis/weakest';
import {
  accuracyPercent,
  questionCountOf,
  scoreOf,
  scoreText,
} from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { percentText } from '../../utils/tallyText';
import { Card } from '../Card';
import { MeterRow } from '../MeterRow';
import { STANDING_LOOKS } from '../Progress/looks';
import { SectionTitle } from '../SectionTitle';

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
  return (
    <>
      <SectionTitle title={t('title')} />
      <Card>
        {subjects.map(({ subjectId, tally }) => {
          const name = subjectName(subjectId);
          const score = scoreText(scoreOf(tally));
          const total = questionCountOf(tally);
          const percent = accuracyPercent(tally);
          return (
            <MeterRow
              key={subjectId}
              title={name}
              caption={t('score', { score, total })}
              figure={percentText(tally)}
              value={percent / 100}
              tone={STANDING_LOOKS[levelOf(tally)].bar}
              aria-label={t('spoken', { name, score, total, percent })}
              onPress={() => onOpen(subjectId)}
            />
          );
        })}
      </Card>
    </>
  );
}
