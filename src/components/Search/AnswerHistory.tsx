import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OPTION_LETTERS, type Question } from '../../../core/records/content';
import type { PastAnswer } from '../../../core/review/questionHistory';
import { outcomeOf } from '../../../core/scoring';
import { useAttemptTitle } from '../../hooks/useAttemptTitle';
import type { SignedInNavigation } from '../../navigation/routes';
import { dateTimeText } from '../../utils/dateText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { OutcomeBadge } from '../OutcomeBadge';

interface AnswerHistoryProps {
  question: Question;
  answers: readonly PastAnswer[];
  sealed: boolean;
}

export function AnswerHistory({
  question,
  answers,
  sealed,
}: AnswerHistoryProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search.detail' });
  const navigation = useNavigation<SignedInNavigation>();
  const titleOf = useAttemptTitle();
  return (
    <Card>
      {answers.length === 0 && (
        <AppText variant="small" tone="quiet">
          {t('neverSat')}
        </AppText>
      )}
      {answers.map(({ attempt, answer }, i) => {
        const when = dateTimeText(attempt.submittedAt);
        return (
          <Fragment key={attempt.id}>
            {i > 0 && <Divider />}
            <ListRow
              title={titleOf(attempt)}
              subtitle={
                answer === null || sealed
                  ? when
                  : `${when}\n${t('answered', { letter: OPTION_LETTERS[answer] })}`
              }
              chevron
              trailing={
                !sealed && (
                  <OutcomeBadge
                    outcome={outcomeOf(answer, question.correctIndex)}
                  />
                )
              }
              onPress={() =>
                navigation.push('Result', { attemptId: attempt.id })
              }
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
