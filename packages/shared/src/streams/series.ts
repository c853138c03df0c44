import type { RoutePoint } from '../records';
import { hasPosition } from './geo';
import { meanOf, samplesOf, smoothSpeeds } from './samples';

/** A RoutePoint whose sensor values are the means of the stretch that it opens. */
export interface SeriesPoint extends RoutePoint {
  distanceM: number;
}

/** Slower than this is standing, whose pace would be a spike off any chart. */
const MOVING_M_PER_SEC = 0.3;

/**
 * At most `maxCount` points, evenly spread over the time spent moving. `speed` is smoothed, and absent while
 * standing.
 */
export function seriesOf(points: readonly RoutePoint[], maxCount: number): SeriesPoint[] {
  const samples = samplesOf(points);
  const speeds = smoothSpeeds(samples);
  const totalSec = samples.at(-1)?.movingSec ?? 0;
  const bucketOf = (index: number): number =>
    Math.floor(((samples[index]?.movingSec ?? Infinity) / (totalSec || 1)) * (maxCount - 1));
  const series: SeriesPoint[] = [];
  let from = 0;
  for (const [index, sample] of samples.entries()) {
    if (bucketOf(index + 1) === bucketOf(index)) continue;
    const stretch = samples.slice(from, index + 1);
    const { point, distanceM } = stretch[0] ?? sample;
    const located = stretch.find((each) => hasPosition(each.point))?.point;
    const speed = speeds.slice(from, index + 1).reduce((sum, each) => sum + each, 0) / stretch.length;
    series.push({
      t: point.t,
      distanceM,
      lat: located?.lat,
      lng: located?.lng,
      speed: speed >= MOVING_M_PER_SEC ? speed : undefined,
      alt: meanOf(stretch, 'alt'),
      hr: meanOf(stretch, 'hr'),
      watts: meanOf(stretch, 'watts'),
      cadence: meanOf(stretch, 'cadence'),
    });
    from = index + 1;
  }
  return series;
}
