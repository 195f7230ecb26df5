import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '../../../core/analysis/standing';
import {
  topicTalliesOf,
  type SubjectRecord,
} from '../../../core/analysis/subjectRecords';
import type { QuestionIndex } from '../../../core/records/content';
import { accuracyPercent } from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import type { SuggestSet } from '../../hooks/useSuggestedSets';
import { space } from '../../theme';
import {
  percentText,
  shareText,
  spokenAccuracyText,
} from '../../utils/tallyText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MeterRow } from '../MeterRow';
import { STANDING_LOOKS } from '../Progress/looks';
import { SectionTitle } from '../SectionTitle';
import { SuggestedSetButton } from '../SuggestedSetButton';

interface TopicsProps {
  record: SubjectRecord;
  index: QuestionIndex;
  suggestSet: SuggestSet;
}

/** From the weakest up, then those never met that have questions to offer. */
export function Topics({
  record,
  index,
  suggestSet,
}: TopicsProps): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'progress.subject',
  });
  const { subjects, topicName } = useSubjects();
  const topics = useMemo(() => {
    const { subjectId } = record;
    const tallies = new Map(
      topicTalliesOf(record, index).map(({ topicId, tally }) => [
        topicId,
        tally,
      ]),
    );
    const syllabus = subjects.find(({ id }) => id === subjectId)?.topics ?? [];
    return [...new Set([...tallies.keys(), ...syllabus.map(({ id }) => id)])]
      .map(topicId => ({
        topicId,
        name: topicName(subjectId, topicId),
        tally: tallies.get(topicId),
        plan: suggestSet({ subjectId, topicId }),
      }))
      .filter(({ tally, plan }) => tally || plan?.questionIds.length);
  }, [record, index, subjects, topicName, suggestSet]);

  return (
    <>
      <SectionTitle title={t('topics')} />
      <Card>
        {topics.map(({ topicId, name, tally, plan }) => (
          <View key={topicId} style={styles.row}>
            {tally ? (
              <MeterRow
                title={name}
                figure={percentText(tally)}
                value={accuracyPercent(tally) / 100}
                tone={STANDING_LOOKS[levelOf(tally)].bar}
                caption={shareText(tally)}
                aria-label={spokenAccuracyText(name, tally)}
                style={styles.topic}
              />
            ) : (
              <View accessible style={styles.topic}>
                <AppText>{name}</AppText>
                <AppText variant="caption" tone="quiet">
                  {t('neverSat')}
                </AppText>
              </View>
            )}
            <SuggestedSetButton look="disc" name={name} plan={plan} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  topic: { flex: 1 },
});
