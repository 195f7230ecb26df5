import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attempt } from '../../../core/records/attempt';
import { FINAL_STRETCH_SEC, secondsLeft } from '../../../core/sitting/overview';
import { useElapsedSec } from '../../hooks/useElapsedSec';
import {
  MAX_LARGE_FONT_SCALE,
  paletteStyles,
  radius,
  scaled,
  space,
} from '../../theme';
import { clockText, spokenMinutesText } from '../../utils/durationText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface SittingTimerProps {
  attempt: Pick<Attempt, 'id' | 'kind' | 'durationMin'>;
  /** Without its icon, where it shares a bar with a title. */
  compact?: boolean;
}

/** Counts down in a simulation, and up in a practice. */
export function SittingTimer({
  attempt,
  compact,
}: SittingTimerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const elapsedSec = useElapsedSec(attempt.id);
  const leftSec = secondsLeft(attempt, elapsedSec);
  const shownSec = attempt.kind === 'simulation' ? leftSec : elapsedSec;
  const isEnding = leftSec <= FINAL_STRETCH_SEC;
  const time = spokenMinutesText(shownSec);
  return (
    <View
      accessible
      role="timer"
      aria-label={t(`sitting.${attempt.kind}.time`, { time })}
      style={[styles.pill, isEnding && styles.ending]}
    >
      {!compact && (
        <Icon icon={isEnding ? AlarmClock : Timer} size={17} tone="onMain" />
      )}
      <AppText
        aria-hidden
        variant="timer"
        tone="onMain"
        maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
      >
        {clockText(shownSec)}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scaled(6),
    paddingHorizontal: space.gap,
    paddingVertical: scaled(7),
    borderRadius: radius.pill,
    backgroundColor: palette.main,
  },
  ending: { backgroundColor: palette.wrong },
}));
