import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../../core/records/content';
import type { ReviewedQuestion } from '../../../core/review/reviewedQuestions';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { OutcomeBadge } from '../OutcomeBadge';
import { QuestionView } from '../QuestionView';
import { StarButton } from '../StarButton';
import { TopicLine } from '../TopicLine';
import { WrapRow } from '../WrapRow';

interface ReviewedCardProps {
  reviewed: ReviewedQuestion;
  /** Undefined while its text is not on this phone. */
  question: Question | undefined;
}

export const ReviewedCard = memo(function ReviewedCard({
  reviewed: { questionId, number, answer, outcome },
  question,
}: ReviewedCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="article">
      <View style={styles.heading}>
        <WrapRow justify="space-between" style={styles.title}>
          <AppText header variant="subheading">
            {t('review.question', { number })}
          </AppText>
          <OutcomeBadge outcome={outcome} withPoints />
        </WrapRow>
        <StarButton questionId={questionId} />
      </View>
      {question ? (
        <>
          <QuestionView question={question} answer={answer} />
          <TopicLine question={question} />
        </>
      ) : (
        <AppText variant="small" tone="quiet">
          {t('question.notOnDevice')}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.sm,
    marginRight: -space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
});
