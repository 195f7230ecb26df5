import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OPTION_LETTERS } from '../../../core/records/content';
import {
  CONTROL_HEIGHT,
  paletteStyles,
  radius,
  scaled,
  space,
  TOUCH_TARGET,
  type Tone,
} from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { OptionLetter } from './OptionLetter';
import { OptionText } from './OptionText';
import { StrikeButton } from './StrikeButton';

/** `correct` and `wrong` are the answer given; `key` is the right one, not given. */
export type OptionState =
  'open' | 'struck' | 'chosen' | 'correct' | 'wrong' | 'key';

interface Verdict {
  icon: LucideIcon;
  tone: Tone;
  note: 'yourAnswer' | 'rightAnswer' | 'yourRightAnswer';
  given: boolean;
}

const VERDICTS: Partial<Record<OptionState, Verdict>> = {
  chosen: { icon: Check, tone: 'text', note: 'yourAnswer', given: true },
  correct: {
    icon: Check,
    tone: 'correct',
    note: 'yourRightAnswer',
    given: true,
  },
  wrong: { icon: X, tone: 'wrong', note: 'yourAnswer', given: true },
  key: { icon: Check, tone: 'correct', note: 'rightAnswer', given: false },
};

const BORDER = 2;

interface OptionRowProps {
  option: number;
  text: string;
  state: OptionState;
  /** The answer can no longer change. */
  final: boolean;
  onAnswer?: (option: number) => void;
  onStrike?: (option: number) => void;
}

export const OptionRow = memo(function OptionRow({
  option,
  text,
  state,
  final,
  onAnswer,
  onStrike,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const letter = OPTION_LETTERS[option];
  const verdict = VERDICTS[state];
  const note = final && verdict ? t(`question.${verdict.note}`) : undefined;
  const chosen = state === 'chosen';
  const struck = state === 'struck';
  const strike = final || chosen ? undefined : onStrike;

  const content = (
    <>
      <OptionLetter
        option={option}
        chosen={chosen}
        tone={struck ? 'quiet' : 'text'}
      />
      <OptionText
        text={text}
        struck={struck}
        note={note}
        noteTone={note ? verdict?.tone : undefined}
      />
      {/* The tick is there before the tap, which then has only to show it. */}
      {(verdict || !final) && (
        <View style={[styles.margin, !verdict && styles.unseen]}>
          <Icon icon={verdict?.icon ?? Check} tone={verdict?.tone ?? 'text'} />
        </View>
      )}
    </>
  );

  if (!onAnswer) {
    return (
      <View accessible style={[styles.row, styles[state]]}>
        {content}
      </View>
    );
  }
  return (
    <View>
      <Tappable
        role="radio"
        aria-label={[letter, text, note].filter(Boolean).join('. ')}
        aria-checked={verdict?.given ?? false}
        disabled={final}
        onPress={() => onAnswer(option)}
        onLongPress={strike && (() => strike(option))}
        style={[styles.row, styles[state]]}
      >
        {content}
      </Tappable>
      {onStrike && (
        <View style={[styles.margin, !strike && styles.hidden]}>
          <StrikeButton option={option} struck={struck} onStrike={onStrike} />
        </View>
      )}
    </View>
  );
});

const useStyles = paletteStyles(palette => {
  const right = {
    borderColor: palette.correct,
    backgroundColor: palette.correctSoft,
  };
  return {
    row: {
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: scaled(10),
      paddingVertical: space.sm,
      paddingLeft: space.gap,
      paddingRight: TOUCH_TARGET - BORDER,
      borderWidth: BORDER,
      borderRadius: radius.control,
    },
    open: { borderColor: palette.divider, backgroundColor: palette.card },
    struck: { borderColor: palette.divider },
    chosen: { borderColor: palette.main, backgroundColor: palette.accentSoft },
    correct: right,
    key: right,
    wrong: { borderColor: palette.wrong, backgroundColor: palette.wrongSoft },
    unseen: { opacity: 0 },
    hidden: { display: 'none' },
    margin: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});
