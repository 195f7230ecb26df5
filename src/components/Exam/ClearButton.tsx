import Eraser from 'lucide-react-native/icons/eraser';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { space } from '../../theme';
import { Button } from '../Button';

type Clear = (answer: null) => void;

interface ClearButtonProps {
  attempt: SittingTerms;
  position: number;
  onAnswer: Clear;
}

export function ClearButton({
  attempt,
  position,
  onAnswer,
}: ClearButtonProps): ReactElement {
  const isBlank = useSitting(
    attempt.id,
    ({ answers }) => answers[position] === null,
  );
  // The tick on the option is drawn first.
  return <EraserButton disabled={useDeferredValue(isBlank)} clear={onAnswer} />;
}

const EraserButton = memo(function EraserButton({
  disabled,
  clear,
}: {
  disabled?: boolean;
  clear: Clear;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('sitting.clear')}
      variant="text"
      icon={Eraser}
      disabled={disabled}
      onPress={() => clear(null)}
      style={styles.clear}
    />
  );
});

const styles = StyleSheet.create({
  clear: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: space.md },
});
