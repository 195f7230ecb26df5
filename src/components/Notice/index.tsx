import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  paletteStyles,
  radius,
  readableColumn,
  scaled,
  space,
  usePalette,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MESSAGE_ICONS } from '../InlineMessage';
import { clearNotice, useNotice, type Notice } from '../../store/notice';

const SHORTEST_MS = 4000;
const READING_MS_PER_CHARACTER = 80;
/** Clears the tab bar, and a page's footer. */
const LIFT: number = scaled(100);

const RISING: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateY: space.md }] } },
  animationDuration: 180,
};

/** Mounted once, above the screens. */
export function NoticeHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useNotice(state => state.notice);

  useEffect(() => {
    if (!notice) {
      return;
    }
    const timer = setTimeout(
      clearNotice,
      Math.max(SHORTEST_MS, notice.text.length * READING_MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    notice && (
      <View style={[styles.host, { bottom: insets.bottom + LIFT }]}>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <NoticeBubble key={notice.text} {...notice} />
        </KeyboardStickyView>
      </View>
    )
  );
}

function NoticeBubble({ text, tone }: Notice): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone === 'neutral' ? 'main' : tone];
  const isStill = useReducedMotion();
  useAnnouncement(text);
  return (
    <Animated.View
      accessible
      role="alert"
      // A tap meant to dismiss it must not choose the answer beneath.
      onStartShouldSetResponder={() => true}
      onResponderRelease={clearNotice}
      style={[styles.bubble, { backgroundColor }, !isStill && RISING]}
    >
      <Icon icon={MESSAGE_ICONS[tone]} tone="onMain" />
      <AppText variant="label" tone="onMain" style={styles.text}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const useStyles = paletteStyles(palette => ({
  host: {
    ...readableColumn,
    position: 'absolute',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.md,
    borderRadius: radius.control,
    boxShadow: palette.floatingShadow,
  },
  text: { flex: 1 },
}));
