import type { RoutePoint, Session } from '../records';
import { seriesOf, splitsOf } from '../streams';

export const STREAM_KINDS = ['pace', 'hr', 'watts', 'alt'] as const;
export type StreamKind = (typeof STREAM_KINDS)[number];

export interface StreamChart {
  kind: StreamKind;
  /** `x` is seconds since the start. `y` is metres per second, bpm, watts or metres. */
  points: { x: number; y: number }[];
}

const CHART_POINTS = 160;

/** A chart for each thing that the recording measured. */
export function streamCharts(points: readonly RoutePoint[]): StreamChart[] {
  const series = seriesOf(points, CHART_POINTS);
  return STREAM_KINDS.map((kind) => ({
    kind,
    points: series.flatMap((point) => {
      const y = point[kind === 'pace' ? 'speed' : kind];
      return y === undefined ? [] : { x: point.t, y };
    }),
  })).filter((chart) => chart.points.length > 1 && chart.points.some(({ y }) => y !== 0));
}

/** Seconds for the first kilometre of a run that follows a ride. */
export function firstKmOffBikeSec(
  { legs = [], durationSec, elapsedSec = durationSec }: Session,
  points: readonly RoutePoint[],
): number | undefined {
  const rideAt = legs.findIndex(({ sport }) => sport === 'bike');
  const runAt = legs.findIndex(({ sport }, at) => sport === 'run' && at > rideAt);
  if (rideAt < 0 || runAt < 0) return undefined;
  const startSec = legs.slice(0, runAt).reduce((sum, leg) => sum + leg.durationSec, 0);
  // Legs leave out pauses, so after a long one nothing says where in the recording the run begins.
  if (elapsedSec - legs.reduce((sum, leg) => sum + leg.durationSec, 0) > 30) return undefined;
  const [first] = splitsOf(
    points.filter(({ t }) => t >= startSec),
    1000,
  );
  return first?.distanceM === 1000 ? first.durationSec : undefined;
}
