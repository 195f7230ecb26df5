import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuestionStat } from '../../../core/records/attempt';
import type { Question } from '../../../core/records/content';
import { useIsSealed } from '../../hooks/queries/useAttempts';
import type { SignedInNavigation } from '../../navigation/routes';
import { space } from '../../theme';
import { dateText } from '../../utils/dateText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { OutcomeBadge } from '../OutcomeBadge';
import { StarButton } from '../StarButton';
import { TopicLine } from '../TopicLine';
import { WrapRow } from '../WrapRow';
import { MatchedText } from './MatchedText';

interface QuestionRowProps {
  questionId: string;
  /** Undefined while its text is not on this phone. */
  question: Question | undefined;
  stat: QuestionStat | undefined;
  /** One more line about its results. */
  note?: string;
  /** Under the note, and withheld with it while the question is sealed. */
  children?: ReactNode;
}

/** A question in a list, which opens its detail. */
export const QuestionRow = memo(function QuestionRow({
  questionId,
  question,
  stat,
  note,
  children,
}: QuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const sealed = useIsSealed(questionId);
  return (
    <View>
      <Card
        onPress={() => navigation.navigate('QuestionDetail', { questionId })}
        style={styles.card}
      >
        {question ? (
          <>
            <TopicLine question={question} style={styles.besideStar} />
            <MatchedText question={question} sealed={sealed} />
          </>
        ) : (
          <AppText variant="small" tone="quiet" style={styles.besideStar}>
            {t('question.notOnDevice')}
          </AppText>
        )}
        <LastResult stat={stat} sealed={sealed} />
        {!!note && !sealed && (
          <AppText variant="captionStrong" tone="caution">
            {note}
          </AppText>
        )}
        {!sealed && children}
      </Card>
      <StarButton questionId={questionId} style={styles.star} />
    </View>
  );
});

const LastResult = memo(function LastResult({
  stat,
  sealed,
}: {
  stat: QuestionStat | undefined;
  sealed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (sealed) return <OutcomeBadge outcome="sealed" />;
  if (!stat) return <Badge label={t('question.neverSat')} />;
  return (
    <WrapRow>
      <OutcomeBadge outcome={stat.lastResult} />
      <AppText variant="caption" tone="quiet">
        {dateText(stat.lastAt)}
      </AppText>
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  besideStar: { marginRight: space.xl },
  star: { position: 'absolute', top: 2, right: space.xs },
});
