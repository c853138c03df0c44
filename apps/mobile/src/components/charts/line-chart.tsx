import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { onDemand, Row, Text } from '@/components/ui';
import { chartText } from '@/i18n/en/charts';
import { space, usePalette, type Tone } from '@/theme';
import { AxisText, GridLines, scrubbing, ValueAxis } from './frame';
import { Legend } from './legend';
import { ticksBetween, type Ticks } from './scale';

const LineMarks = onDemand(async () => (await import('./line-marks')).LineMarks);

const MOST_POINTS_READ_OUT = 12;
const MOST_DOTS = 40;

const styles = StyleSheet.create({
  chart: { gap: space.md },
  row: { flexDirection: 'row', paddingRight: space.xs },
  plot: { flex: 1 },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  dates: { marginTop: space.sm },
});

export interface ChartPoint {
  x: number;
  y: number;
}

export interface LineSeries {
  /** Left to right. Leave out what is unknown, rather than giving a zero. */
  points: readonly ChartPoint[];
  tone: Tone;
  /** Shown in a legend where there are several. */
  name?: string;
  hasArea?: boolean;
  isDashed?: boolean;
  /** By default a series has dots while it is short. */
  hasDots?: boolean;
}

export interface LineChartProps {
  /** What is charted. The text alternative starts with it. */
  label: string;
  series: readonly LineSeries[];
  formatX: (x: number) => string;
  /** A value without its unit. */
  formatY: (y: number) => string;
  unit?: string;
  ticks?: Ticks;
  /** Smaller is higher, as a pace is drawn. */
  isInverted?: boolean;
  isFromZero?: boolean;
  height?: number;
  /** Read out until the chart is touched, where its last point would say little. */
  summary?: string;
}

const amountText = (y: number, { formatY, unit = '' }: LineChartProps): string =>
  `${formatY(y)} ${unit}`.trim();

function describeSeries({ name, points }: LineSeries, props: LineChartProps): string {
  const read = (point: ChartPoint | undefined): string =>
    point ? chartText('reading', { x: props.formatX(point.x), y: amountText(point.y, props) }) : '';
  const values = points.map(({ y }) => y);
  const detail =
    points.length <= MOST_POINTS_READ_OUT
      ? points.map(read).join('; ')
      : chartText('longSeries', {
          first: read(points[0]),
          last: read(points.at(-1)),
          lowest: amountText(Math.min(...values), props),
          highest: amountText(Math.max(...values), props),
        });
  return name ? chartText('described', { label: name, detail }) : detail;
}

const nearestTo = (x: number, points: readonly ChartPoint[]): ChartPoint | undefined =>
  points.reduce<ChartPoint | undefined>(
    (best, point) => (best && Math.abs(best.x - x) < Math.abs(point.x - x) ? best : point),
    undefined,
  );

/** Lines on a true `x` axis. A touch reads out the nearest point. Give it a few hundred points at most. */
export function LineChart(props: LineChartProps): ReactNode {
  const { label, formatX, formatY, ticks, isInverted, isFromZero, height = 140 } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState<number>();
  const series = props.series.filter(({ points }) => points.length > 0);
  const all = series.flatMap(({ points }) => points);
  if (all.length === 0) return null;

  const [xs, ys] = [all.map(({ x }) => x), all.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const rising = ticksBetween(isFromZero ? 0 : Math.min(...ys), Math.max(...ys), ticks);
  const axis = isInverted ? rising : [...rising].reverse();
  const [top = 1, bottom = 0] = [axis[0], axis.at(-1)];
  const pxOfX = (x: number): number => (right > left ? (width * (x - left)) / (right - left) : width / 2);
  const cursorX = nearestTo(touchedX ?? right, all)?.x ?? right;
  const readings = series.flatMap(({ name, points }) => {
    const point = points.find(({ x }) => x === cursorX);
    return point ? [[name, amountText(point.y, props)].filter(Boolean).join(' ')] : [];
  });
  const xLabels = [
    ...new Set([left, ...(right - left >= 4 ? [(left + right) / 2] : []), right].map(formatX)),
  ];
  const detail = series.map((line) => describeSeries(line, props)).join('. ');

  return (
    <View role="img" accessible aria-label={chartText('described', { label, detail })} style={styles.chart}>
      <Text kind="captionStrong">
        {(touchedX === undefined && props.summary) ||
          chartText('reading', { x: formatX(cursorX), y: readings.join(' · ') })}
      </Text>
      <View style={styles.row}>
        <ValueAxis labels={axis.map(formatY)} height={height} />
        <View style={styles.plot}>
          <View
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            {...scrubbing((xPx) => setTouchedX(left + ((right - left) * xPx) / width))}
          >
            <GridLines count={axis.length} height={height} />
            {touchedX !== undefined && (
              <View style={[styles.cursor, { left: pxOfX(cursorX), backgroundColor: palette.faintInk }]} />
            )}
            {width > 0 &&
              series.map(({ points, tone, hasArea, isDashed, hasDots }, index) => (
                <LineMarks
                  key={index}
                  points={points.map(({ x, y }) => ({
                    x: pxOfX(x),
                    y: (height * (y - bottom)) / (top - bottom),
                  }))}
                  color={palette[tone]}
                  {...{ width, height, hasArea, isDashed }}
                  hasDots={(hasDots ?? points.length <= MOST_DOTS) || points.length === 1}
                />
              ))}
          </View>
          <Row spread style={styles.dates}>
            {xLabels.map((text) => (
              <AxisText key={text} grow={xLabels.length === 1} centred>
                {text}
              </AxisText>
            ))}
          </Row>
        </View>
      </View>
      {series.length > 1 && <Legend entries={series.map(({ name = '', tone }) => ({ label: name, tone }))} />}
    </View>
  );
}
