import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  neverOpenedCount,
  wasInterrupted,
} from '../../../core/analysis/technique';
import type { Attempt } from '../../../core/records/attempt';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { DeleteAttemptSheet } from '../DeleteAttemptSheet';
import { ListRow } from '../ListRow';

interface TimeRanOutProps {
  attempt: Attempt;
  onDeleted: () => void;
}

export function TimeRanOut({
  attempt,
  onDeleted,
}: TimeRanOutProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'result.expired' });
  // The attempt is held as it was when the question was asked.
  const [deletion, setDeletion] = useState({ attempt, visible: false });
  return (
    <Card>
      <ListRow
        icon={TimerOff}
        iconTone="caution"
        title={t('title')}
        subtitle={t('text')}
      />
      {wasInterrupted(attempt) && (
        <>
          <AppText variant="small">
            {t('interrupted', {
              unopened: neverOpenedCount(attempt),
              total: attempt.questionIds.length,
            })}
          </AppText>
          <Button
            compact
            variant="outline"
            icon={Trash}
            label={t('delete')}
            onPress={() => setDeletion({ attempt, visible: true })}
          />
          <DeleteAttemptSheet
            {...deletion}
            onClose={() => setDeletion({ ...deletion, visible: false })}
            onDeleted={onDeleted}
          />
        </>
      )}
    </Card>
  );
}
