import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubjectTally } from '../../../core/analysis/breakdown';
import { answersMissing, withStanding } from '../../../core/analysis/standing';
import { RULE_FIGURES } from './ruleFigures';
import { StandingGroup } from './StandingGroup';

interface StandingsProps {
  /** Least accurate first. */
  subjects: readonly SubjectTally[];
  onOpen: (subjectId: string) => void;
}

export function Standings({ subjects, onOpen }: StandingsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress.group' });
  const strong = withStanding(subjects, 'strong').reverse();
  const weak = withStanding(subjects, 'weak');
  const middle = withStanding(subjects, 'middle');
  const unjudged = withStanding(subjects, 'unjudged').sort(
    (a, b) => answersMissing(a.tally) - answersMissing(b.tally),
  );
  const awaiting = unjudged.length > 0 && (
    <StandingGroup
      standing="unjudged"
      subjects={unjudged}
      note={t('unjudged', RULE_FIGURES)}
      onOpen={onOpen}
    />
  );
  // Two empty groups are no way to open a first visit.
  const awaitingLeads = strong.length + weak.length === 0;

  return (
    <>
      {awaitingLeads && awaiting}
      <StandingGroup
        standing="strong"
        subjects={strong}
        note={strong.length === 0 ? t('noStrong', RULE_FIGURES) : undefined}
        onOpen={onOpen}
      />
      <StandingGroup
        standing="weak"
        subjects={weak}
        note={weak.length === 0 ? t('noWeak', RULE_FIGURES) : undefined}
        onOpen={onOpen}
      />
      {middle.length > 0 && (
        <StandingGroup standing="middle" subjects={middle} onOpen={onOpen} />
      )}
      {!awaitingLeads && awaiting}
    </>
  );
}
