import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nextPosition, sheetCounts } from '../../../core/sitting/overview';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { PaceHint } from '../../components/Exam/PaceHint';
import { SheetGrid } from '../../components/Exam/SheetGrid';
import { SheetLegend } from '../../components/Exam/SheetLegend';
import { SittingPage } from '../../components/Exam/SittingPage';
import { SittingTimer } from '../../components/Exam/SittingTimer';
import { SubmitButton } from '../../components/Exam/SubmitButton';
import { TopBar } from '../../components/TopBar';
import { WrapRow } from '../../components/WrapRow';
import { useAccount } from '../../hooks/useAccount';
import { useAttention } from '../../hooks/useAttention';
import { sittingTerms, useSitting } from '../../hooks/useSitting';
import type { SignedInScreenProps } from '../../navigation/routes';
import { scaled, space } from '../../theme';

const JUMPS = ['blank', 'marked'] as const;

export function SummaryScreen({
  route,
  navigation,
}: SignedInScreenProps<'Summary'>): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const { attemptId } = route.params;
  const { sittings } = useAccount();
  const attempt = useSitting(attemptId, sitting => ({
    ...sittingTerms(sitting),
    answers: sitting.answers,
    marked: sitting.marked,
    position: sitting.position,
    blank: sheetCounts(sitting).blank,
  }));
  useAttention({ attemptId, onQuestion: false });

  const carryOn = useCallback(() => {
    // A second tap must not go on to leave the sitting.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
  const open = useCallback(
    (position: number) => {
      sittings.goTo(attemptId, position);
      carryOn();
    },
    [sittings, attemptId, carryOn],
  );

  if (!attempt) return null;
  return (
    <SittingPage
      topBar={
        <TopBar
          variant="band"
          title={t('summary.title')}
          onBack={carryOn}
          actions={
            <View style={styles.timer}>
              <SittingTimer compact attempt={attempt} />
            </View>
          }
        />
      }
      footer={
        <ButtonRow>
          <Button label={t('carryOn')} variant="outline" onPress={carryOn} />
          <SubmitButton attempt={attempt} />
        </ButtonRow>
      }
    >
      <View style={styles.overview}>
        <SheetLegend attemptId={attemptId} />
        <AppText variant="caption" tone="quiet">
          {t('summary.place', { number: attempt.position + 1 })}{' '}
          {attempt.kind === 'simulation' && attempt.blank > 0 && (
            <PaceHint attempt={attempt} blank={attempt.blank} />
          )}
        </AppText>
      </View>
      <WrapRow>
        {JUMPS.map(wanted => {
          const position = nextPosition(attempt, wanted);
          return (
            position !== undefined && (
              <Chip
                key={wanted}
                label={t(`summary.jump.${wanted}`)}
                onPress={() => open(position)}
              />
            )
          );
        })}
      </WrapRow>
      <SheetGrid attempt={attempt} onOpen={open} />
    </SittingPage>
  );
}

const styles = StyleSheet.create({
  timer: { marginRight: scaled(10) },
  overview: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
});
