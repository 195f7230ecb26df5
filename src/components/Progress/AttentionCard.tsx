import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { needingAttention } from '../../../core/practice/lists';
import { useSealedQuestionIds } from '../../hooks/queries/useAttempts';
import { useQuestionStats } from '../../hooks/queries/useQuestionStats';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function AttentionCard({
  onOpen,
}: {
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'progress.attention',
  });
  const { stats } = useQuestionStats();
  const sealed = useSealedQuestionIds();
  const count = useMemo(
    () => needingAttention(stats, sealed).length,
    [stats, sealed],
  );
  return (
    <Card onPress={onOpen}>
      {count > 0 ? (
        <ListRow
          chevron
          icon={CircleAlert}
          title={t('title', { count })}
          subtitle={t('text')}
        />
      ) : (
        <ListRow
          chevron
          icon={CircleCheck}
          iconTone="correct"
          title={t('none')}
        />
      )}
    </Card>
  );
}
