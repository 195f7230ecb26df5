import { useNavigation } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FinishedAttempt } from '../../../core/records/attempt';
import { attemptScoreText } from '../../../core/scoring';
import type { SignedInNavigation } from '../../navigation/routes';
import { space } from '../../theme';
import { dateTimeText } from '../../utils/dateText';
import { durationText } from '../../utils/durationText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

const NO_BREAK_SPACE = '\u00a0';

interface AttemptCardProps {
  attempt: FinishedAttempt;
  title: string;
  onDelete: (attempt: FinishedAttempt) => void;
}

export const AttemptCard = memo(function AttemptCard({
  attempt,
  title,
  onDelete,
}: AttemptCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const params = { attemptId: attempt.id };
  const isSimulation = attempt.kind === 'simulation';
  const when = dateTimeText(attempt.submittedAt);
  const lasted =
    attempt.state === 'expired_submitted'
      ? t('review.expired')
      : durationText(attempt.elapsedSec);
  const named = (action: string): string => `${action}: ${title}, ${when}`;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={isSimulation ? ClipboardList : Dumbbell}
        iconTone={isSimulation ? 'accent' : 'soft'}
        title={title}
        subtitle={`${when} · ${lasted.replaceAll(' ', NO_BREAK_SPACE)}`}
        trailing={
          <Badge
            label={attemptScoreText(attempt)}
            tone={isSimulation ? 'main' : 'neutral'}
          />
        }
        onPress={() => navigation.navigate('Result', params)}
        style={styles.summary}
      />
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={BookOpenCheck}
          label={t('review.openQuestions')}
          aria-label={named(t('review.openQuestions'))}
          onPress={() => navigation.navigate('AttemptReview', params)}
          style={styles.open}
        />
        <IconButton
          icon={Trash2}
          size={18}
          tone="quiet"
          label={named(t('review.delete.open'))}
          onPress={() => onDelete(attempt)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: 0 },
  summary: { paddingVertical: space.gap },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: -space.gap,
  },
  open: { flexShrink: 1 },
});
