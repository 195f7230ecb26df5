import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/queries/useProfile';
import type { SignedInNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

/** What enrolling opens, and what a free candidate has left to do. */
export function EnrolmentSteps(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { enrolled, emailConfirmed } = useProfile();
  if (enrolled) return null;
  return (
    <Card>
      <AppText header variant="subheading">
        {t('profile.steps.title')}
      </AppText>
      <AppText variant="small">{t('simulations.enrolledOnly.opens')}</AppText>
      <ListRow
        icon={School}
        title={t('profile.steps.office')}
        subtitle={t('profile.steps.officeDetail')}
      />
      {emailConfirmed ? (
        <ListRow
          icon={MailCheck}
          iconTone="correct"
          title={t('profile.steps.confirmed')}
          subtitle={t('profile.steps.confirmedDetail')}
        />
      ) : (
        <>
          <ListRow
            icon={Mail}
            title={t('profile.steps.unconfirmed')}
            subtitle={t('profile.steps.unconfirmedDetail')}
          />
          <Button
            compact
            variant="accent"
            label={t('simulations.enrolledOnly.confirm')}
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        </>
      )}
    </Card>
  );
}
