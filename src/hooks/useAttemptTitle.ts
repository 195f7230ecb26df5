import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../core/records/attempt';
import { useSimulations } from './queries/useSimulations';
import { useSubjects } from './queries/useSubjects';

type Titled = Pick<Attempt, 'simulationId' | 'filter'>;

/** Names an attempt: its simulation's title, or what the practice was about. */
export function useAttemptTitle(): (attempt: Titled) => string {
  const { t } = useTranslation('translation', { keyPrefix: 'review.attempt' });
  const { simulations } = useSimulations();
  const { subjects, topicName } = useSubjects();

  return useCallback(
    ({ simulationId, filter }) => {
      if (simulationId !== null) {
        const simulation = simulations.find(({ id }) => id === simulationId);
        return simulation?.title ?? t('simulation');
      }
      if (!filter) return t('all');

      const { source, subjectIds, topicIds } = filter;
      const [subject, ...others] = subjects.filter(({ id }) =>
        subjectIds.includes(id),
      );
      if (!subject) return t(source);
      if (others.length > 0) {
        return `${t(source)} · ${t('subjects', { count: others.length + 1 })}`;
      }
      const [topicId] = topicIds;
      const scope =
        topicId && topicIds.length === 1
          ? topicName(subject.id, topicId)
          : subject.name;
      return source === 'all' ? scope : `${t(source)} · ${scope}`;
    },
    [t, simulations, subjects, topicName],
  );
}
