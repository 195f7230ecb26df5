import { FlashList } from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { thinned, type SeriesPoint } from '../../../core/analysis/series';
import type { Attempt } from '../../../core/records/attempt';
import { useAttemptTitle } from '../../hooks/useAttemptTitle';
import { space } from '../../theme';
import { dateText } from '../../utils/dateText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { axisFor, plotFor } from './layout';
import { Legend } from './Legend';
import { CHART_HEIGHT, Line, type Reference } from './Line';
import { PointTargets } from './PointTargets';

/** About one for every two points of a phone's width. The list has them all. */
const MAX_DRAWN_POINTS = 120;

interface TimeChartProps<Point> {
  title: string;
  /** One for each attempt, oldest first. */
  points: readonly Point[];
  /** The highest value there can be. */
  ceiling: number;
  unit?: string;
  reference?: Reference;
  /** With two of this kind or more, the line joins only them, and the others are dots. */
  joins?: Attempt['kind'];
  valueText: (point: Point) => string;
  onOpen: (attemptId: string) => void;
  children?: ReactNode;
}

/** A card with a line over time, and the same values as a list. Each leads to its attempt. */
export function TimeChart<Point extends SeriesPoint>({
  title,
  points,
  ceiling,
  unit = '',
  reference,
  joins,
  valueText,
  onOpen,
  children,
}: TimeChartProps<Point>): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'progress.chart' });
  const titleOf = useAttemptTitle();
  const [width, setWidth] = useState(0);
  const [isListOpen, setListOpen] = useState(false);
  const drawn = useMemo(() => thinned(points, MAX_DRAWN_POINTS), [points]);
  const newestFirst = useMemo(() => [...points].reverse(), [points]);
  const [first] = points;
  const [last] = newestFirst;
  if (!first || !last) return null;

  const values = [...drawn, reference ?? first].map(({ value }) => value);
  const plot = plotFor(axisFor(values, ceiling), drawn.length, width);
  const factsText = (point: Point): string =>
    `${dateText(point.attempt.submittedAt)}: ${valueText(point)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <AppText header variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={List}
          size={20}
          label={t('list', { title })}
          onPress={() => setListOpen(true)}
          style={styles.listButton}
        />
      </View>
      <View
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <Line
              points={drawn}
              plot={plot}
              unit={unit}
              reference={reference}
              joins={joins}
            />
            <PointTargets
              points={drawn}
              plot={plot}
              summary={t('summary', {
                total: points.length,
                first: factsText(first),
                last: factsText(last),
              })}
              spokenText={point =>
                `${titleOf(point.attempt)}, ${factsText(point)}`
              }
              onOpen={onOpen}
            />
          </>
        )}
      </View>
      <Legend
        reference={reference}
        hasBothKinds={
          plot.isDotted &&
          drawn.some(({ attempt }) => attempt.kind !== first.attempt.kind)
        }
      />
      {children}
      <Sheet
        visible={isListOpen}
        title={title}
        scroll={false}
        onClose={() => setListOpen(false)}
      >
        <FlashList
          data={newestFirst}
          keyExtractor={point => point.attempt.id}
          renderItem={({ item: point }) => (
            <ListRow
              title={titleOf(point.attempt)}
              subtitle={factsText(point)}
              onPress={() => {
                setListOpen(false);
                onOpen(point.attempt.id);
              }}
              style={styles.listRow}
            />
          )}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  listButton: { margin: -space.gap },
  chart: { height: CHART_HEIGHT },
  listRow: { paddingVertical: space.sm },
});
