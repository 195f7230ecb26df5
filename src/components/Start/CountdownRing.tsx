import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import { START_COUNTDOWN_SEC } from '../../../core/examFormat';
import type { ExamStart } from '../../store/examStart';
import { scaled, usePalette } from '../../theme';
import { clockText, spokenMinutesText } from '../../utils/durationText';
import { AppText } from '../AppText';

const SIZE: number = scaled(170);
const STROKE: number = scaled(10);
const RADIUS: number = (SIZE - STROKE) / 2;
const LENGTH: number = 2 * Math.PI * RADIUS;
const CENTRE = { cx: SIZE / 2, cy: SIZE / 2 } as const;
const RING = {
  ...CENTRE,
  r: RADIUS,
  strokeWidth: STROKE,
  fill: 'none',
} as const;
/** The most that fits inside the ring. */
const MAX_TEXT_SCALE = 1.3;

export function CountdownRing({ start }: { start: ExamStart }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const leftSec = useStore(start.store, state => state.countdownSec);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('start.countdown', { time: spokenMinutesText(leftSec) })}
      style={styles.ring}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTheTop]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CENTRE} r={RADIUS - STROKE / 2} fill={palette.card} />
          <Circle {...RING} stroke={palette.main} strokeOpacity={0.12} />
          {leftSec > 0 && (
            <Circle
              {...RING}
              stroke={palette.main}
              strokeLinecap="round"
              strokeDasharray={[
                (LENGTH * leftSec) / START_COUNTDOWN_SEC,
                LENGTH,
              ]}
            />
          )}
        </Svg>
      </View>
      <View aria-hidden>
        <AppText
          variant="timerLarge"
          align="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {clockText(leftSec)}
        </AppText>
        <AppText
          variant="caption"
          tone="quiet"
          align="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t('start.toGo')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  fromTheTop: { transform: [{ rotate: '-90deg' }] },
});
