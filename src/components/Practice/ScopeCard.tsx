import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { chosenTopics, withoutSubject } from '../../../core/practice/scope';
import { space } from '../../theme';
import { Card } from '../Card';
import { Chip, RemovableChip } from '../Chip';
import { ListRow } from '../ListRow';
import { WrapRow } from '../WrapRow';
import { ScopeSheet, type ScopeProps } from './ScopeSheet';

const MOST_CHIPS = 4;

/** The chosen subjects and topics, and the sheet that changes them. */
export function ScopeCard(props: ScopeProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  const {
    subjects,
    filter: { scope },
    onChange,
  } = props;
  const [isChoosing, setChoosing] = useState(false);
  const chips = subjects.flatMap(subject => {
    const topics = chosenTopics(scope, subject);
    if (topics === 'all') return { subject, label: subject.name };
    return topics.length > 0
      ? { subject, label: `${subject.name} · ${topics.length}` }
      : [];
  });
  return (
    <>
      <Card style={styles.card}>
        <ScopeOpener isWhole={scope.length === 0} setChoosing={setChoosing} />
        {chips.length > 0 && (
          <WrapRow style={styles.chips}>
            {chips.slice(0, MOST_CHIPS).map(({ subject, label }) => (
              <RemovableChip
                key={subject.id}
                label={label}
                onPress={() => onChange(withoutSubject(scope, subject))}
              />
            ))}
            {chips.length > MOST_CHIPS && (
              <Chip
                label={t('more', { count: chips.length - MOST_CHIPS })}
                onPress={() => setChoosing(true)}
              />
            )}
          </WrapRow>
        )}
      </Card>
      <ScopeSheet
        {...props}
        visible={isChoosing}
        title={t('title')}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

interface ScopeOpenerProps {
  isWhole: boolean;
  setChoosing: (isChoosing: boolean) => void;
}

const ScopeOpener = memo(function ScopeOpener({
  isWhole,
  setChoosing,
}: ScopeOpenerProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.scope' });
  return (
    <ListRow
      title={t('title')}
      subtitle={isWhole ? t('every') : undefined}
      onPress={() => setChoosing(true)}
    />
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.gap },
  chips: { paddingBottom: space.xs },
});
