import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInNavigation } from '../../navigation/routes';
import { Tile, TileRow } from '../Tile';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'home.shortcuts' });
  const navigation = useNavigation<SignedInNavigation>();
  return (
    <TileRow>
      <Tile
        icon={Zap}
        label={t('practice')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
      <Tile
        icon={RotateCcw}
        label={t('mistakes')}
        onPress={() => navigation.navigate('Mistakes')}
      />
      <Tile
        icon={Star}
        label={t('favorites')}
        onPress={() => navigation.navigate('Favorites')}
      />
    </TileRow>
  );
}
