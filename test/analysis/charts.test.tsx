import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { Path } from 'react-native-svg';
import { scoreSeries, thinned } from '../../core/analysis/series';
import { subjectRecordsOf } from '../../core/analysis/subjectRecords';
import { scoreText } from '../../core/scoring';
import { AccuracyChart } from '../../src/components/Progress/AccuracyChart';
import { TimeChart } from '../../src/components/TimeChart';
import {
  AXIS_WIDTH,
  axisFor,
  PLOT_HEIGHT,
  PLOT_TOP,
} from '../../src/components/TimeChart/layout';
import { index, paper, type Counts } from './papers';

jest.mock('../../src/hooks/useAttemptTitle', () => ({
  useAttemptTitle: () => attempt => attempt.id,
}));
jest.mock('../../src/hooks/queries/useSubjects', () => ({
  useSubjects: () => ({ subjectName: id => `Materia ${id}` }),
}));

const WIDTH = 300;

beforeEach(() => jest.useFakeTimers());

function layOut() {
  for (const view of screen.root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  )) {
    fireEvent(view, 'layout', {
      nativeEvent: { layout: { width: WIDTH, height: 50 } },
    });
  }
}

/** Draws a score chart, and reads back the corners of its line. */
function drawScores(sittings: Counts[]) {
  const onOpen = jest.fn();
  render(
    <TimeChart
      title="Punteggio"
      points={scoreSeries(sittings.map((a, day) => paper({ a }, day)))}
      ceiling={140}
      valueText={({ value }) => scoreText(value)}
      onOpen={onOpen}
    />,
  );
  layOut();
  const line = screen
    .UNSAFE_getByType(LineChart)
    .findAllByType(Path)
    .find(path => path.props.fill === 'none');
  const corners = [
    ...new Set<string>(line.props.d.match(/[^ML\s]+ [^ML\s]+/g)),
  ].map(pair => pair.split(' ').map(Number));
  return { onOpen, corners };
}

test.each<[string, Counts]>([
  ['0.00', [0, 0, 140]],
  ['-35.00', [0, 140]],
  ['140.00', [140]],
])(
  'a lone score of %s is drawn inside the axes, and opens its attempt',
  (score, counts) => {
    const { onOpen, corners } = drawScores([counts]);
    const [[x, y]] = corners;
    expect(x).toBe((WIDTH - AXIS_WIDTH) / 2);
    expect(y).toBeGreaterThanOrEqual(PLOT_TOP);
    expect(y).toBeLessThanOrEqual(PLOT_TOP + PLOT_HEIGHT);

    fireEvent.press(
      screen.getByRole('button', { name: new RegExp(`: ${score}$`) }),
    );
    expect(onOpen).toHaveBeenCalledWith('day-0');
  },
);

test('300 scores fit the card, keep their extremes, and a tap opens the nearest', () => {
  const sittings = Array.from({ length: 300 }, (_, day): Counts => [
    5 + (day % 3),
    5,
  ]);
  sittings[117] = [0, 10];
  const { onOpen, corners } = drawScores(sittings);
  expect(
    corners.every(([x, y]) => x > 0 && x < WIDTH - AXIS_WIDTH && y >= PLOT_TOP),
  ).toBe(true);

  const [x, y] = corners.reduce((a, b) => (b[1] > a[1] ? b : a));
  expect(y).toBe(PLOT_TOP + PLOT_HEIGHT);
  fireEvent(
    screen.getByLabelText(/^Grafico di 300 prove/),
    'responderRelease',
    {
      nativeEvent: { locationX: AXIS_WIDTH + x + 9, locationY: y - 9 },
    },
  );
  expect(onOpen).toHaveBeenCalledWith('day-117');
});

test('any series is thinned to the limit, under an axis that holds it', () => {
  const anyScore = fc
    .integer({ min: -140, max: 560 })
    .map(quarters => quarters / 4);
  fc.assert(
    fc.property(
      fc.array(anyScore, { minLength: 1, maxLength: 40, size: 'max' }),
      values => {
        const kept = thinned(
          values.map(value => ({ value })),
          10,
        ).map(({ value }) => value);
        const outline = series => [
          series[0],
          series.at(-1),
          Math.min(...series),
          Math.max(...series),
        ];
        expect(kept.length).toBeLessThanOrEqual(10);
        expect(outline(kept)).toEqual(outline(values));

        const { min, max, ticks } = axisFor(kept, 140);
        expect(values.every(value => value >= min && value <= max)).toBe(true);
        expect(max).toBeLessThanOrEqual(140);
        expect([3, 4, 5, 6]).toContain(ticks.length);
      },
    ),
  );
});

test('the bars and the screen reader give the same accuracies, judged subjects first', () => {
  const history = [paper({ a: [29, 71], b: [58, 42], c: [1], d: [0, 10] })];
  const onOpen = jest.fn();
  render(
    <AccuracyChart
      subjects={subjectRecordsOf(history, index)}
      onOpen={onOpen}
    />,
  );
  layOut();

  const rows = screen.getAllByRole('button');
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Materia b: 58%, 58 su 100',
    'Materia a: 29%, 29 su 100',
    'Materia d: 0%, 0 su 10',
    'Materia c: 100%, 1 su 1',
  ]);
  expect(
    screen.UNSAFE_getByType(BarChart).props.data.map(bar => bar.value),
  ).toEqual([58, 29, 0, 100]);
  fireEvent.press(rows[1]);
  expect(onOpen).toHaveBeenCalledWith('a');
});
