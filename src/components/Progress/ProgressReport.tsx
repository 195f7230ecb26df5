import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Progress } from '../../hooks/useProgress';
import type { SignedInNavigation } from '../../navigation/routes';
import { Deferred } from '../Deferred';
import { AccuracyChart } from './AccuracyChart';
import { AttentionCard } from './AttentionCard';
import { OnceShown } from './OnceShown';
import { ScoreOverTime } from './ScoreOverTime';
import { Standings } from './Standings';
import { StudyNext } from './StudyNext';

export const ProgressReport = memo(function ProgressReport({
  progress,
}: {
  progress: Progress;
}): ReactElement {
  const navigation = useNavigation<SignedInNavigation>();
  const openSubject = (subjectId: string): void =>
    navigation.navigate('Subject', { subjectId });
  return (
    <>
      <StudyNext progress={progress} onOpen={openSubject} />
      <AttentionCard onOpen={() => navigation.navigate('NeedsAttention')} />
      <Deferred>
        <Standings subjects={progress.subjects} onOpen={openSubject} />
        <OnceShown>
          <Deferred>
            <ScoreOverTime progress={progress} />
            <Deferred>
              <AccuracyChart
                subjects={progress.subjects}
                onOpen={openSubject}
              />
            </Deferred>
          </Deferred>
        </OnceShown>
      </Deferred>
    </>
  );
});
