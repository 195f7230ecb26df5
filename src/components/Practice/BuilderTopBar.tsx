import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInNavigation } from '../../navigation/routes';
import { IconButton } from '../IconButton';
import { TopBar } from '../TopBar';

export const BuilderTopBar = memo(function BuilderTopBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  return (
    <TopBar
      variant="large"
      title={t('practice.title')}
      actions={
        <IconButton
          icon={Search}
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    />
  );
});
