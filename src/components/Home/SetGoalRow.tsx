import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInNavigation } from '../../navigation/routes';
import { ListRow } from '../ListRow';

export function SetGoalRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  return (
    <ListRow
      icon={Target}
      title={t('goals.set')}
      subtitle={t('goals.empty.title')}
      onPress={() => navigation.navigate('GoalEditor', {})}
    />
  );
}
