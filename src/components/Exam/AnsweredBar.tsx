import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attempt } from '../../../core/records/attempt';
import { sheetCounts } from '../../../core/sitting/overview';
import { MAX_LARGE_FONT_SCALE, space } from '../../theme';
import { AppText } from '../AppText';
import { Meter } from '../Meter';

interface AnsweredBarProps {
  attempt: Attempt;
  onBand?: boolean;
}

export function AnsweredBar({
  attempt,
  onBand,
}: AnsweredBarProps): ReactElement {
  const { t } = useTranslation();
  const { answered, total } = sheetCounts(attempt);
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
