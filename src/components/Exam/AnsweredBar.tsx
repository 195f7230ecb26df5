import { memo, useDeferredValue, type ReactElement } from 'react';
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
  const counts = useSitting(attemptId, attempt => {
    const { answered, total } = sheetCounts(attempt);
    return { answered, total };
  });
  // The tick on the option is drawn first.
  const shown = useDeferredValue(counts);
  return shown ? <CountedBar {...shown} onBand={onBand} /> : null;
}

interface CountedBarProps {
  answered: number;
  total: number;
  onBand?: boolean;
}

const CountedBar = memo(function CountedBar({
  answered,
  total,
  onBand,
}: CountedBarProps): ReactElement {
  const { t } = useTranslation();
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
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  bar: { flex: 1 },
});
