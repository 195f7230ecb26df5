import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isWithholding,
  statsNeedingAttention,
} from '../../../core/practice/lists';
import { usePracticePool } from '../../hooks/queries/usePracticePool';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function AttentionCard({
  onOpen,
}: {
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  // The pool stands still while Progress is hidden, as it is when an exam is submitted.
  const { stats, sealed: sealedEntries } = usePracticePool();
  const sealed = useMemo(
    () => new Set(sealedEntries.map(({ id }) => id)),
    [sealedEntries],
  );
  const count = useMemo(
    () => statsNeedingAttention(stats, sealed).length,
    [stats, sealed],
  );

  function row(): ReactElement {
    if (count > 0) {
      return (
        <ListRow
          chevron
          icon={CircleAlert}
          title={t('progress.attention.title', { count })}
          subtitle={t('progress.attention.text')}
        />
      );
    }
    return isWithholding(stats, sealed) ? (
      <ListRow chevron icon={Lock} title={t('practice.sealedTitle')} />
    ) : (
      <ListRow
        chevron
        icon={CircleCheck}
        iconTone="correct"
        title={t('progress.attention.none')}
      />
    );
  }

  return <Card onPress={onOpen}>{row()}</Card>;
}
