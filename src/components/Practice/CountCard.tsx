import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MAX_PRACTICE_QUESTIONS } from '../../../core/records/attempt';
import type { CountField } from '../../hooks/usePracticeChoices';
import {
  fonts,
  MAX_LARGE_FONT_SCALE,
  paletteStyles,
  scaled,
  space,
} from '../../theme';
import { BareInput } from '../BareInput';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { InlineMessage } from '../InlineMessage';
import { ListRow } from '../ListRow';

const LIMIT = { max: MAX_PRACTICE_QUESTIONS } as const;
const INPUT_WIDTH: number = scaled(52);

export function CountCard({ count }: { count: CountField }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'practice.count' });
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('label')}
        subtitle={t('range', LIMIT)}
        trailing={
          <View style={styles.stepper}>
            <IconButton
              icon={Minus}
              disc="soft"
              label={t('fewer')}
              disabled={count.value === 1}
              onPress={() => count.step(-1)}
            />
            <BareInput
              aria-label={t('label')}
              inputMode="numeric"
              enterKeyHint="done"
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
              value={count.text}
              onChangeText={count.type}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={[
                styles.input,
                {
                  width:
                    INPUT_WIDTH * Math.min(fontScale, MAX_LARGE_FONT_SCALE),
                },
                isFocused && styles.focused,
                count.invalid && styles.invalid,
              ]}
            />
            <IconButton
              icon={Plus}
              disc="soft"
              label={t('more')}
              disabled={count.value === MAX_PRACTICE_QUESTIONS}
              onPress={() => count.step(1)}
            />
          </View>
        }
      />
      {count.invalid && <InlineMessage text={t('invalid', LIMIT)} />}
      {count.limited && (
        <InlineMessage tone="caution" text={t('limited', LIMIT)} />
      )}
    </Card>
  );
}

const useStyles = paletteStyles(palette => ({
  card: { paddingVertical: space.gap },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: {
    borderBottomWidth: 2,
    borderColor: palette.divider,
    fontFamily: fonts.bold,
    fontSize: scaled(24),
    textAlign: 'center',
  },
  focused: { borderColor: palette.main },
  invalid: { borderColor: palette.wrong },
}));
