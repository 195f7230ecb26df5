import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OPTION_LETTERS } from '../../../core/records/content';
import { IconButton } from '../IconButton';

interface StrikeButtonProps {
  option: number;
  struck: boolean;
  onStrike: (option: number) => void;
}

export const StrikeButton = memo(function StrikeButton({
  option,
  struck,
  onStrike,
}: StrikeButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={struck}
      label={t('question.strike', { letter: OPTION_LETTERS[option] })}
      icon={struck ? Undo2 : Strikethrough}
      size={16}
      tone="quiet"
      onPress={() => onStrike(option)}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({ button: { flex: 1 } });
