import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import type { SittingTerms } from '../../hooks/useSitting';
import type { SignedInNavigation } from '../../navigation/routes';
import { closeModals } from '../../store/modals';
import type { Showing } from '../../store/showing';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet, type SheetControls } from '../Sheet';
import { UnseenNote } from './UnseenNote';

interface LeaveGuardProps {
  attempt: SittingTerms;
  /** While it is open, Back only closes it. */
  summary: Showing;
}

/** Asks before a sitting is left, whether by its button, Android's Back or the iOS swipe. */
export const LeaveGuard = memo(function LeaveGuard({
  attempt,
  summary,
}: LeaveGuardProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const navigation = useNavigation<SignedInNavigation>();
  const { sittings } = useAccount();
  const { clock } = useRuntime().services;
  const [asking, setAsking] = useState(false);
  const isLeaving = useRef(false);

  usePreventRemove(true, ({ data: { action } }) => {
    // A reset comes from the end of an attempt, and not from the user.
    if (isLeaving.current || action.type === 'RESET')
      navigation.dispatch(action);
    else if (summary.store.getState().shown) summary.hide();
    else setAsking(true);
  });

  async function leave(afterwards?: () => void): Promise<void> {
    if (isLeaving.current) return;
    isLeaving.current = true;
    await closeModals(clock);
    if (!navigation.isFocused()) return;
    if (attempt.kind === 'practice') navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Simulations' });
    afterwards?.();
  }

  const sheet: SheetControls = {
    visible: asking,
    title: t(`${attempt.kind}.leaveTitle`),
    onClose: () => setAsking(false),
  };
  return attempt.kind === 'simulation' ? (
    <ConfirmSheet
      {...sheet}
      text={t('simulation.leaveText')}
      confirmLabel={t('simulation.leaveConfirm')}
      onConfirm={leave}
    />
  ) : (
    <Sheet {...sheet}>
      <AppText>{t('practice.leaveText')}</AppText>
      <UnseenNote attempt={attempt} />
      <View style={styles.choices}>
        <Button label={t('practice.leaveConfirm')} onPress={() => leave()} />
        <Button
          label={t('practice.submitConfirm')}
          variant="outline"
          onPress={() => asking && sittings.submit(attempt.id)}
        />
        <Button
          label={t('practice.discard')}
          variant="text"
          tone="wrong"
          onPress={() => leave(() => sittings.discard(attempt.id))}
        />
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  choices: { gap: space.sm, marginTop: space.gap },
});
