import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInNavigation } from '../../navigation/routes';
import { Tile, TileRow } from '../Tile';

export const ReviewShortcuts = memo(function ReviewShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  return (
    <TileRow>
      <Tile
        icon={Search}
        label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <Tile
        icon={Star}
        label={t('review.favorites')}
        onPress={() => navigation.navigate('Favorites')}
      />
      <Tile
        icon={CircleAlert}
        label={t('review.needsAttention')}
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </TileRow>
  );
});
