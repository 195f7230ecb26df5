import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { History } from '../../../core/analysis/history';
import { answersMissing } from '../../../core/analysis/standing';
import {
  paperSharesOf,
  studyNext,
  type Advice,
} from '../../../core/analysis/studyNext';
import { useSubjects } from '../../hooks/queries/useSubjects';
import type { Progress } from '../../hooks/useProgress';
import { useSuggestedSets } from '../../hooks/useSuggestedSets';
import { space } from '../../theme';
import { percentText, shareText } from '../../utils/tallyText';
import { AppText } from '../AppText';
import { HeroCard } from '../Card';
import { Divider } from '../Divider';
import { FigureLine } from '../FigureLine';
import { Icon } from '../Icon';
import { SuggestedSetButton } from '../SuggestedSetButton';
import { Tappable } from '../Tappable';
import { AdviceSentence } from './AdviceSentence';

function figureText(
  t: TFunction,
  { reason, tally, pointsToGain }: Advice,
  history: History,
): string {
  const share = shareText(tally);
  if (reason === 'lastAttempt')
    return history.length > 1 ? t('progress.next.lastTime', { share }) : share;
  if (answersMissing(tally) > 0) return share;
  if (pointsToGain === 0) return percentText(tally);
  const count = Math.round(pointsToGain);
  return count === 0
    ? t('progress.next.underAPoint')
    : t('progress.next.points', { count });
}

interface StudyNextProps {
  progress: Progress;
  onOpen: (subjectId: string) => void;
}

export function StudyNext({
  progress,
  onOpen,
}: StudyNextProps): ReactElement | null {
  const { t } = useTranslation();
  const { subjectName } = useSubjects();
  const suggestSet = useSuggestedSets();
  const { wholeHistory, history, index } = progress;
  // A subject's weight in the exam does not depend on the filter.
  const shares = useMemo(
    () => paperSharesOf(wholeHistory, index),
    [wholeHistory, index],
  );
  const [first, ...others] = useMemo(
    () => studyNext({ ...progress, shares, nameOf: subjectName }),
    [progress, shares, subjectName],
  );
  const subjectId = first?.subjectId;
  const plan = useMemo(
    () => (subjectId ? suggestSet({ subjectId }) : null),
    [suggestSet, subjectId],
  );
  if (!first) return null;

  return (
    <HeroCard>
      <View style={styles.lead}>
        <AppText header variant="caption" tone="quiet">
          {t('progress.next.title')}
        </AppText>
        <AppText variant="heading">{subjectName(first.subjectId)}</AppText>
        <AdviceSentence advice={first} history={history} />
      </View>
      <SuggestedSetButton
        look="hero"
        name={subjectName(first.subjectId)}
        plan={plan}
      />
      {others.length > 0 && (
        <View style={styles.others}>
          {others.map((advice, rank) => (
            <Fragment key={advice.subjectId}>
              {rank > 0 && <Divider />}
              <Tappable
                onPress={() => onOpen(advice.subjectId)}
                style={styles.row}
              >
                <FigureLine title={subjectName(advice.subjectId)}>
                  <AppText variant="bodyStrong" tone="accentText">
                    {figureText(t, advice, history)}
                  </AppText>
                  <Icon icon={ChevronRight} size={18} tone="accentText" />
                </FigureLine>
              </Tappable>
            </Fragment>
          ))}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.xs },
  others: { marginTop: -space.xs, marginBottom: -space.sm },
  row: { justifyContent: 'center', paddingVertical: space.sm },
});
