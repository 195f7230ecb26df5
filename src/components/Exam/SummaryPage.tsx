import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nextPosition, sheetCounts } from '../../../core/sitting/overview';
import { useAccount } from '../../hooks/useAccount';
import { useSitting, type SittingTerms } from '../../hooks/useSitting';
import { scaled, space } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Chip } from '../Chip';
import { TopBar } from '../TopBar';
import { WrapRow } from '../WrapRow';
import { PaceHint } from './PaceHint';
import { SheetGrid } from './SheetGrid';
import { SheetLegend } from './SheetLegend';
import { SittingPage } from './SittingPage';
import { SittingScroll } from './SittingScroll';
import { SittingTimer } from './SittingTimer';
import { SubmitButton } from './SubmitButton';

const JUMPS = ['blank', 'marked'] as const;

interface SummaryProps {
  attempt: SittingTerms;
  onClose: () => void;
}

export const SummaryPage = memo(function SummaryPage({
  attempt,
  onClose,
}: SummaryProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  return (
    <SittingPage
      topBar={
        <TopBar
          variant="band"
          title={t('summary.title')}
          onBack={onClose}
          actions={
            <View style={styles.timer}>
              <SittingTimer compact attempt={attempt} />
            </View>
          }
        />
      }
      footer={
        <ButtonRow>
          <Button label={t('carryOn')} variant="outline" onPress={onClose} />
          <SubmitButton attempt={attempt} />
        </ButtonRow>
      }
    >
      <SittingScroll>
        <AnswerSheet attempt={attempt} onClose={onClose} />
      </SittingScroll>
    </SittingPage>
  );
});

function AnswerSheet({ attempt, onClose }: SummaryProps): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting.summary' });
  const { sittings } = useAccount();
  const { id } = attempt;
  const sheet = useSitting(id, sitting => ({
    answers: sitting.answers,
    marked: sitting.marked,
    position: sitting.position,
    blank: sheetCounts(sitting).blank,
  }));
  const open = useCallback(
    (position: number) => {
      // Closed first, so that the grid is not redrawn for the move.
      onClose();
      sittings.goTo(id, position);
    },
    [sittings, id, onClose],
  );

  if (!sheet) return null;
  return (
    <>
      <View style={styles.overview}>
        <SheetLegend attemptId={id} />
        <AppText variant="caption" tone="quiet">
          {t('place', { number: sheet.position + 1 })}{' '}
          {attempt.kind === 'simulation' && sheet.blank > 0 && (
            <PaceHint attempt={attempt} blank={sheet.blank} />
          )}
        </AppText>
      </View>
      <WrapRow>
        {JUMPS.map(wanted => {
          const position = nextPosition(sheet, wanted);
          return (
            position !== undefined && (
              <Chip
                key={wanted}
                label={t(`jump.${wanted}`)}
                onPress={() => open(position)}
              />
            )
          );
        })}
      </WrapRow>
      <SheetGrid attempt={sheet} onOpen={open} />
    </>
  );
}

const styles = StyleSheet.create({
  timer: { marginRight: scaled(10) },
  overview: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xs },
});
