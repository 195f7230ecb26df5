import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { MAX_LARGE_FONT_SCALE, scaled } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { StarButton } from '../StarButton';

interface QuestionHeadingProps {
  attempt: SittingTerms;
  position: number;
  onMark: () => void;
}

export function QuestionHeading({
  attempt: { id, questionIds },
  position,
  onMark,
}: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const marked = useSitting(id, sitting => sitting.marked[position]);
  const number = position + 1;
  return (
    <View style={styles.row}>
      <AppText
        header
        aria-label={t('questionOf', { number, total: questionIds.length })}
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
      <StarButton questionId={questionIds[position] ?? ''} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The star lines up under the top bar's last icon.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -scaled(10) },
  title: { flex: 1 },
});
