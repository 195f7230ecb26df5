import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImageFile } from '../../hooks/queries/useImageFile';
import { paletteStyles, radius, space } from '../../theme';
import { Icon } from '../Icon';
import { ImageViewer } from '../ImageViewer';
import { MissingImage } from '../ImageViewer/MissingImage';
import { Tappable } from '../Tappable';

export function QuestionImages({
  urls,
}: {
  urls: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState<number | null>(null);
  return (
    <View>
      <View style={styles.row}>
        {urls.map((url, position) => (
          <View key={`${position} ${url}`} style={styles.share}>
            <Thumbnail
              url={url}
              label={t('question.image.open', {
                number: position + 1,
                total: urls.length,
              })}
              alone={urls.length === 1}
              onPress={() => setOpened(position)}
            />
          </View>
        ))}
      </View>
      {opened !== null && (
        <ImageViewer
          urls={urls}
          first={opened}
          onClosed={() => setOpened(null)}
        />
      )}
    </View>
  );
}

interface ThumbnailProps {
  url: string;
  label: string;
  alone: boolean;
  onPress: () => void;
}

function Thumbnail({
  url,
  label,
  alone,
  onPress,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri, failed, retry, discard } = useImageFile(url);
  if (failed) return <MissingImage compact={!alone} onRetry={retry} />;
  return (
    <Tappable
      aria-label={label}
      aria-busy={!uri}
      onPress={onPress}
      style={[styles.frame, !uri && styles.waiting]}
    >
      {!!uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          onError={discard}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.lens}>
        <Icon icon={ZoomIn} size={alone ? 18 : 14} />
      </View>
    </Tappable>
  );
}

const useStyles = paletteStyles(palette => ({
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
  frame: {
    width: '100%',
    // One shape for all, so that the options stay put when the image arrives.
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.divider,
    backgroundColor: palette.imageGround,
  },
  waiting: { backgroundColor: palette.field },
  lens: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
