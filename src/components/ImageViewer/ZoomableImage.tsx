import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useImageFile } from '../../hooks/queries/useImageFile';
import { brand, paletteStyles } from '../../theme';
import { MissingImage } from './MissingImage';
import type { Zoom } from './useZoom';
import { fitted, NO_SIZE, type Size } from './zoom';

interface ZoomableImageProps {
  url: string;
  label: string;
  zoom: Zoom;
}

export function ZoomableImage({
  url,
  label,
  zoom,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, failed, retry, fail } = useImageFile(url);
  const [stage, setStage] = useState<Size>(NO_SIZE);
  const [shape, setShape] = useState<number | null>(null);
  const picture = useMemo(
    () => (shape ? fitted(shape, stage) : stage),
    [shape, stage],
  );
  const { frame } = zoom;
  useEffect(() => frame.set({ stage, picture }), [frame, stage, picture]);

  if (failed) return <MissingImage onRetry={retry} />;
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setStage({ width: layout.width, height: layout.height })
        }
        style={styles.stage}
      >
        {uri ? (
          <Animated.View
            style={[
              styles.picture,
              picture,
              !!shape && styles.paper,
              zoom.style,
            ]}
          >
            <Image
              accessible
              source={uri}
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="memory"
              // Or zooming would enlarge a copy made for the screen's size.
              allowDownscaling={false}
              onLoad={({ source }) => setShape(source.width / source.height)}
              // The file stays: at full size a sound one can fail for lack of memory.
              onError={fail}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={brand.white}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles(palette => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  picture: { pointerEvents: 'none' },
  paper: { backgroundColor: palette.imageGround },
}));
