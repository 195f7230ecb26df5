import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStar } from '../../hooks/queries/useFavorites';
import { IconButton } from '../IconButton';

interface StarButtonProps {
  questionId: string;
  style?: StyleProp<ViewStyle>;
}

export const StarButton = memo(function StarButton({
  questionId,
  style,
}: StarButtonProps): ReactElement {
  const { t } = useTranslation();
  const { starred, toggle } = useStar(questionId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={starred}
      label={t('question.star')}
      icon={Star}
      filled={starred}
      onPress={toggle}
      style={style}
    />
  );
});
