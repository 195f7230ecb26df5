import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks/queries/useProfile';
import { usePull } from '../../hooks/queries/usePull';
import { useAccount } from '../../hooks/useAccount';
import type { SignedInNavigation } from '../../navigation/routes';
import { showNotice } from '../../store/notice';
import { paletteStyles, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { Sheet, type SheetControls } from '../Sheet';

export function EnrolledOnlySheet({
  visible,
  onClose,
}: Pick<SheetControls, 'visible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'simulations.enrolledOnly',
  });
  const styles = useStyles();
  const navigation = useNavigation<SignedInNavigation>();
  const { email, emailConfirmed } = useProfile();
  const { profile } = useAccount();
  const { refetch } = usePull('profile');

  // The school may have enrolled this address since the phone last asked.
  useEffect(() => {
    if (visible) void refetch();
  }, [visible, refetch]);
  useEffect(
    () =>
      profile.store.subscribe((now, before) => {
        if (!visible || !now.enrolled || before.enrolled) return;
        onClose();
        showNotice(t('enrolled'), 'correct');
      }),
    [profile, visible, onClose, t],
  );

  function confirmEmail(): void {
    onClose();
    navigation.navigate('ConfirmEmail');
  }

  return (
    <Sheet
      visible={visible}
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          {!emailConfirmed && (
            <Button label={t('confirm')} onPress={confirmEmail} />
          )}
          <Button
            label={t('dismiss')}
            variant={emailConfirmed ? 'main' : 'outline'}
            onPress={onClose}
          />
        </>
      }
    >
      <Illustration name="lock" width={140} />
      <AppText>{t('opens')}</AppText>
      <View style={styles.how}>
        <AppText variant="small">{t('how')}</AppText>
        <AppText selectable variant="bodyStrong">
          {email}
        </AppText>
        {!emailConfirmed && (
          <AppText variant="small">{t('unconfirmed')}</AppText>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = paletteStyles(palette => ({
  how: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.accentSoft,
  },
}));
