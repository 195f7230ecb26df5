import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_LARGE_FONT_SCALE,
  paletteStyles,
  radius,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface MissingImageProps {
  /** As small as a thumbnail. */
  compact?: boolean;
  onRetry: () => void;
}

export function MissingImage({
  compact,
  onRetry,
}: MissingImageProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'question.image' });
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${t('missing')}. ${t('retry')}`}
      onPress={onRetry}
      style={[styles.placeholder, !compact && styles.roomy]}
    >
      <Icon icon={ImageOff} size={compact ? 20 : 32} tone="quiet" />
      {!compact && (
        <AppText variant="small" tone="quiet" align="center">
          {t('missing')}
        </AppText>
      )}
      <AppText variant="label" maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}>
        {t('retry')}
      </AppText>
    </Tappable>
  );
}

const useStyles = paletteStyles(palette => ({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
    borderColor: palette.edge,
    backgroundColor: palette.field,
  },
  roomy: { paddingVertical: space.xl, paddingHorizontal: space.md },
}));
