import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_LARGE_FONT_SCALE, scaled } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { StarButton } from '../StarButton';

interface QuestionHeadingProps {
  questionId: string;
  number: number;
  total: number;
  marked: boolean;
  onMark: () => void;
}

export const QuestionHeading = memo(function QuestionHeading({
  questionId,
  number,
  total,
  marked,
  onMark,
}: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const place = t('questionOf', { number, total });
  // A screen reader's focus stays on Next while the question changes.
  useAnnouncement(place);
  return (
    <View style={styles.row}>
      <AppText
        header
        aria-label={place}
        variant="subheading"
        maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
        style={styles.title}
      >
        {t('question', { number })}
      </AppText>
      <IconButton
        role="checkbox"
        aria-checked={marked}
        icon={Flag}
        filled={marked}
        label={t('mark')}
        onPress={onMark}
      />
      <StarButton questionId={questionId} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The star lines up under the top bar's last icon.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -scaled(10) },
  title: { flex: 1 },
});
