import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { AccountActions } from '../../components/Profile/AccountActions';
import { EnrolmentSteps } from '../../components/Profile/EnrolmentSteps';
import { IdentityCard } from '../../components/Profile/IdentityCard';
import { PreferencesCard } from '../../components/Profile/PreferencesCard';
import { SectionTitle } from '../../components/SectionTitle';
import { TopBar } from '../../components/TopBar';
import { useProfileRefresh } from '../../hooks/queries/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRuntime } from '../../hooks/useRuntime';
import type { SignedInNavigation } from '../../navigation/routes';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { appVersion } = useRuntime().services;
  const pull = usePullToRefresh(useProfileRefresh());
  return (
    <Page
      {...pull}
      topBar={<TopBar variant="large" title={t('common.tabs.profile')} />}
    >
      <IdentityCard />
      <EnrolmentSteps />
      <Card>
        <ListRow
          icon={Target}
          title={t('goals.title')}
          onPress={() => navigation.navigate('Goals')}
        />
        <Divider />
        <ListRow
          icon={Star}
          title={t('profile.favorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
      </Card>
      <SectionTitle title={t('profile.preferences.title')} />
      <PreferencesCard />
      <SectionTitle title={t('profile.account')} />
      <AccountActions />
      <AppText variant="caption" tone="quiet" align="center">
        {t('profile.version', { version: appVersion })}
      </AppText>
    </Page>
  );
}
