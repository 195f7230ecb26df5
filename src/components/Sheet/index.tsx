import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  MAX_LARGE_FONT_SCALE,
  paletteStyles,
  radius,
  readableColumn,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { Dismissible } from '../Dismissible';
import { FootFade } from '../FootFade';
import { IconButton } from '../IconButton';
import { TapShield } from '../TapShield';

const SLIDE_MS = 220;
/** The library takes 0 for "no timing given". */
const AT_ONCE_MS = 1;

export interface SheetControls {
  visible: boolean;
  title: string;
  /** Called by the close button, a tap outside and Android's Back. */
  onClose: () => void;
  /** Called once it has slid away. iOS can open another sheet only then. */
  onClosed?: () => void;
}

interface SheetProps extends SheetControls {
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Off for content with a list of its own: the sheet then takes its full height. */
  scroll?: boolean;
  children: ReactNode;
}

/** Until it is first opened, it costs its screen nothing. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [wasOpened, setOpened] = useState(props.visible);
  if (props.visible && !wasOpened) setOpened(true);
  return wasOpened ? <SlidingSheet {...props} /> : null;
}

function SlidingSheet({
  visible,
  title,
  onClose,
  onClosed,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const window = useWindowDimensions();
  const slideMs = useReducedMotion() ? AT_ONCE_MS : SLIDE_MS;
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackButtonPress={onClose}
      onModalHide={onClosed}
      animationInTiming={slideMs}
      animationOutTiming={slideMs}
      backdropTransitionInTiming={slideMs}
      // The library's fade out starts with a blink on phones, so the scrim goes at once.
      backdropTransitionOutTiming={AT_ONCE_MS}
      backdropOpacity={1}
      customBackdrop={<View style={styles.scrim} />}
      deviceWidth={window.width}
      // Android's window may leave out the system bars, which the scrim must cover.
      deviceHeight={Math.max(window.height, frame.height)}
      style={styles.modal}
    >
      <Dismissible onDismiss={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + space.gap }]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            !scroll && styles.fill,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText
              header
              variant="heading"
              maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.listContent]}>{children}</View>
          )}
          {!!footer && (
            <View style={[styles.content, styles.footer]}>
              <FootFade above ground="card" />
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      <TapShield upAtFirst held={!visible} />
    </Modal>
  );
}

const useStyles = paletteStyles(palette => ({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  panel: {
    ...readableColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.gap,
  },
  content: {
    gap: space.gap,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  listContent: { flex: 1, paddingBottom: 0 },
  footer: { gap: space.sm, paddingTop: space.sm },
}));
