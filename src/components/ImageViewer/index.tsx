import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  brand,
  MAX_LARGE_FONT_SCALE,
  PaletteContext,
  palettes,
  radius,
  readableColumn,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { Dismissible } from '../Dismissible';
import { IconButton } from '../IconButton';
import { TopBar } from '../TopBar';
import { useZoom } from './useZoom';
import { MAX_SCALE } from './zoom';
import { ZoomableImage } from './ZoomableImage';

const FADE_MS = 150;

interface ImageViewerProps {
  urls: readonly string[];
  first: number;
  /** Called once it has faded away, and can be unmounted. */
  onClosed: () => void;
}

/** A question's images on black, in either appearance. It opens by being mounted. */
export function ImageViewer({
  urls,
  first,
  onClosed,
}: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const zoom = useZoom();
  const [visible, setVisible] = useState(true);
  const [position, setPosition] = useState(first);
  const url = urls[position];
  const title = t('question.image.title', {
    number: position + 1,
    total: urls.length,
  });
  const close = (): void => setVisible(false);

  const turnButton = (step: -1 | 1): ReactElement | false =>
    urls.length > 1 && (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={t(step < 0 ? 'question.image.previous' : 'question.image.next')}
        disc="neutral"
        disabled={urls[position + step] === undefined}
        onPress={() => {
          zoom.reset();
          setPosition(position + step);
        }}
      />
    );

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      onBackButtonPress={close}
      onModalHide={onClosed}
      style={styles.modal}
    >
      <Dismissible onDismiss={close} />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <StatusBar barStyle="light-content" />
        <PaletteContext value={palettes.dark}>
          <View
            onAccessibilityEscape={close}
            style={[
              styles.viewer,
              {
                paddingTop: insets.top,
                paddingBottom: insets.bottom,
                paddingHorizontal: Math.max(insets.left, insets.right),
              },
            ]}
          >
            <TopBar
              title={title}
              leading={
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  onPress={close}
                />
              }
            />
            {!!url && (
              <ZoomableImage key={url} url={url} label={title} zoom={zoom} />
            )}
            <View style={styles.controls}>
              {turnButton(-1)}
              <View style={styles.zoom}>
                <IconButton
                  icon={ZoomOut}
                  label={t('question.image.zoomOut')}
                  disabled={zoom.scale <= 1}
                  onPress={() => zoom.step(-1)}
                />
                <AppText
                  variant="timer"
                  maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
                >
                  {`${Math.round(zoom.scale * 100)}%`}
                </AppText>
                <IconButton
                  icon={ZoomIn}
                  label={t('question.image.zoomIn')}
                  disabled={zoom.scale >= MAX_SCALE}
                  onPress={() => zoom.step(1)}
                />
              </View>
              {turnButton(1)}
            </View>
          </View>
        </PaletteContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  viewer: { flex: 1, backgroundColor: brand.black },
  controls: {
    ...readableColumn,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: space.md,
  },
  zoom: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.field,
  },
});
