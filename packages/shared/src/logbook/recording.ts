import type { RoutePoint, Session, Sport } from '../records';
import { seriesOf, splitsOf } from '../streams';

const STREAM_KINDS = ['pace', 'hr', 'watts', 'alt'] as const;
export type StreamKind = (typeof STREAM_KINDS)[number];

export interface StreamChart {
  kind: StreamKind;
  /** `x` is seconds since the start. `y` is metres per second, bpm, watts or metres. */
  points: { x: number; y: number }[];
}

const CHART_POINTS = 160;

/** Slower than this share of the usual speed is a stop, whose pace would flatten the rest of the chart. */
const STOPPED_SHARE = 0.45;
/** An altimeter indoors wanders by this much. */
const FLAT_M = 3;

function chartOf(kind: StreamKind, series: readonly RoutePoint[], sport: Sport): StreamChart | undefined {
  const points = series.flatMap((point) => {
    const y = point[kind === 'pace' ? 'speed' : kind];
    return y === undefined ? [] : { x: point.t, y };
  });
  const ranked = points.map(({ y }) => y).sort((a, b) => a - b);
  const [lowest = 0, median = 0, highest = 0] = [ranked[0], ranked[ranked.length >> 1], ranked.at(-1)];
  if (points.length < 2 || (kind === 'alt' ? sport === 'swim' || highest - lowest < FLAT_M : highest === 0))
    return undefined;
  const isPace = kind === 'pace' && sport !== 'bike' && sport !== 'triathlon';
  return { kind, points: isPace ? points.filter(({ y }) => y >= STOPPED_SHARE * median) : points };
}

/** A chart for each thing that the recording measured. */
export function streamCharts(points: readonly RoutePoint[], sport: Sport): StreamChart[] {
  const series = seriesOf(points, CHART_POINTS);
  return STREAM_KINDS.flatMap((kind) => chartOf(kind, series, sport) ?? []);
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
