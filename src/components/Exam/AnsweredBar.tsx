import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sheetCounts } from '../../../core/sitting/overview';
import { useSitting } from '../../hooks/useSitting';
import { MAX_LARGE_FONT_SCALE, space } from '../../theme';
import { AppText } from '../AppText';
import { Meter } from '../Meter';

interface AnsweredBarProps {
  attemptId: string;
  onBand?: boolean;
}

export function AnsweredBar({
  attemptId,
  onBand,
}: AnsweredBarProps): ReactElement | null {
  const { t } = useTranslation();
  const counts = useSitting(attemptId, attempt => {
    const { answered, total } = sheetCounts(attempt);
    return { answered, total };
  });
  if (!counts) return null;
  const { answered, total } = counts;
  return (
    <View style={styles.row}>
      <Meter
        value={answered / total}
        track={onBand ? 'page' : 'field'}
        label={t('sitting.progress', { count: answered, total })}
        style={styles.bar}
      />
      <AppText
        aria-hidden
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
      >
        {`${answered}/${total}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  bar: { flex: 1 },
});
