import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useRuntime';
import { useStartPractice } from '../../hooks/useStartPractice';
import type { PracticePlan } from '../../store/sittings';
import { scaled, TOUCH_TARGET } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SkeletonBlock } from '../Skeleton';

/** So that "8 domande" and "20 domande" line up in a list. */
const MIN_WIDTH: number = scaled(110);

interface SuggestedSetButtonProps {
  plan: PracticePlan | null;
  /** The subject or topic, for a screen reader. */
  name: string;
  look: 'row' | 'hero' | 'footer' | 'disc';
}

/** Says how many questions a suggested set has, and starts it in one tap. */
export function SuggestedSetButton({
  plan,
  name,
  look,
}: SuggestedSetButtonProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'progress.set' });
  const { startPractice, starting } = useStartPractice();
  const isOnline = useIsOnline();
  if (!plan) return <SkeletonBlock width={MIN_WIDTH} height={TOUCH_TARGET} />;

  const count = plan.questionIds.length;
  const size = t('size', { count });
  const offer = t(look === 'footer' ? 'wholeSubject' : 'practise', { size });
  const excuse = count === 0 ? t(isOnline ? 'none' : 'offline') : null;
  const spoken = `${excuse ?? offer}: ${name}`;
  const start = (): void => void startPractice(plan);

  return look === 'disc' ? (
    <IconButton
      icon={Play}
      disc="accent"
      label={spoken}
      disabled={count === 0 || starting}
      onPress={start}
    />
  ) : (
    <Button
      label={excuse ?? (look === 'row' ? size : offer)}
      aria-label={spoken}
      variant={look === 'footer' ? 'main' : 'accent'}
      icon={look === 'hero' ? Play : undefined}
      compact={look === 'row'}
      busy={starting}
      disabled={count === 0}
      onPress={start}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: MIN_WIDTH } });
