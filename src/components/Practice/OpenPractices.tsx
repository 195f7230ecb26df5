import { memo, type ReactElement } from 'react';
import { useRunningIds } from '../../hooks/queries/useAttempts';
import { ResumeCard } from '../ResumeCard';

export const OpenPractices = memo(function OpenPractices(): ReactElement[] {
  return useRunningIds('practice').map(id => (
    <ResumeCard key={id} attemptId={id} />
  ));
});
