import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { standingOf } from '../../../core/analysis/standing';
import type { SubjectRecord } from '../../../core/analysis/subjectRecords';
import { trendOf, type Trend } from '../../../core/analysis/trend';
import { accuracyPercent } from '../../../core/scoring';
import { useSubjects } from '../../hooks/queries/useSubjects';
import {
  paletteStyles,
  radius,
  space,
  usePalette,
  type Tone,
} from '../../theme';
import {
  percentText,
  shareText,
  spokenAccuracyText,
  trendText,
} from '../../utils/tallyText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FigureLine } from '../FigureLine';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { AccuracyBars, BAR_THICKNESS } from './AccuracyBars';
import { STANDING_LOOKS, TREND_LOOKS } from './looks';
import { RULE_FIGURES } from './ruleFigures';

interface Row extends SubjectRecord {
  isJudged: boolean;
  tone: Tone;
  trend: Trend | null;
}

/** Best first, but a subject at 1 of 1 does not outrank those that can be judged. */
function rowsOf(subjects: readonly SubjectRecord[]): Row[] {
  return subjects
    .map(record => ({
      ...record,
      isJudged: standingOf(record.tally) !== 'unjudged',
      tone: STANDING_LOOKS[standingOf(record.tally)].bar,
      trend: trendOf(record),
    }))
    .reverse()
    .sort((a, b) => Number(b.isJudged) - Number(a.isJudged));
}

interface AccuracyChartProps {
  /** Least accurate first. */
  subjects: readonly SubjectRecord[];
  onOpen: (subjectId: string) => void;
}

export function AccuracyChart({
  subjects,
  onOpen,
}: AccuracyChartProps): ReactElement {
  const { t } = useTranslation();
  const { subjectName } = useSubjects();
  const styles = useStyles();
  const palette = usePalette();
  const rows = useMemo(() => rowsOf(subjects), [subjects]);
  const [width, setWidth] = useState(0);
  const [heights, setHeights] = useState<ReadonlyMap<string, number>>(
    new Map(),
  );
  const bars = rows.map(({ subjectId, tally, tone }) => ({
    percent: accuracyPercent(tally),
    color: palette[tone],
    rowHeight: heights.get(subjectId) ?? 0,
  }));

  return (
    <Card style={styles.card}>
      <AppText header variant="bodyStrong">
        {t('progress.accuracy.title')}
      </AppText>
      {rows.some(row => !row.isJudged) && (
        <AppText variant="caption" tone="quiet">
          {t('progress.accuracy.unjudged', RULE_FIGURES)}
        </AppText>
      )}
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {rows.map(({ subjectId, tally, isJudged, tone, trend }) => (
          <Tappable
            key={subjectId}
            aria-label={
              spokenAccuracyText(subjectName(subjectId), tally) +
              (trend ? `. ${trendText(trend)}` : '')
            }
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights(known => new Map(known).set(subjectId, layout.height))
            }
            onPress={() => onOpen(subjectId)}
            style={styles.row}
          >
            <FigureLine title={subjectName(subjectId)}>
              {trend && (
                <Icon
                  icon={TREND_LOOKS[trend.direction].icon}
                  size={16}
                  tone={tone}
                />
              )}
              <AppText variant={isJudged ? 'bodyStrong' : 'small'} tone={tone}>
                {isJudged ? percentText(tally) : shareText(tally)}
              </AppText>
            </FigureLine>
            <View style={styles.track} />
          </Tappable>
        ))}
        {width > 0 && bars.every(bar => bar.rowHeight > 0) && (
          <AccuracyBars bars={bars} length={width} />
        )}
      </View>
    </Card>
  );
}

const useStyles = paletteStyles(palette => ({
  card: { gap: 0 },
  row: { justifyContent: 'flex-end', gap: space.xs, paddingTop: space.gap },
  track: {
    height: BAR_THICKNESS,
    borderRadius: radius.pill,
    backgroundColor: palette.field,
  },
}));
