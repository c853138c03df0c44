import type { RoutePoint } from '../records';
import { ZONE_SCALES, zoneOn, type Zone } from '../workout';
import { hasPosition, metresBetween, RADIANS_PER_DEGREE, type Position } from './geo';
import { readingOf, samplesOf, smoothSpeeds } from './samples';

export interface TrackPoint extends Position {
  /** On the replay's clock, which skips pauses. */
  atSec: number;
  /** Along the drawn line. */
  pathM: number;
  /** As the device counted it. */
  distanceM: number;
  /** Metres per second. */
  speed: number;
  hr: number | undefined;
}

/** At least two points. */
export type Track = readonly [TrackPoint, TrackPoint, ...TrackPoint[]];

const MAX_TRACK_POINTS = 5000;

/** The part of a recording that can be replayed on a map, if any. */
export function trackOf(points: readonly RoutePoint[]): Track | undefined {
  const samples = samplesOf(points);
  const speeds = smoothSpeeds(samples);
  const located = samples.flatMap(({ point, ...sample }, index) =>
    hasPosition(point) ? [{ ...sample, point, speed: speeds[index] ?? 0 }] : [],
  );
  const stride = Math.ceil(located.length / MAX_TRACK_POINTS);
  const track: TrackPoint[] = [];
  for (const [index, { point, movingSec, distanceM, speed }] of located.entries()) {
    if (index % stride !== 0 && index !== located.length - 1) continue;
    const last = track.at(-1);
    // Past the date line longitude counts on, or the line would be drawn around the world.
    const lng = point.lng + 360 * Math.round(((last?.lng ?? point.lng) - point.lng) / 360);
    const pathM = last ? last.pathM + metresBetween(last, point) : 0;
    track.push({
      lat: point.lat,
      lng,
      atSec: movingSec,
      pathM,
      distanceM,
      speed,
      hr: readingOf(point, 'hr'),
    });
  }
  const [first, second, ...rest] = track;
  return first && second && [first, second, ...rest];
}

/** The point at which `key` has this value, between its two neighbours. */
function pointAt(track: Track, key: 'atSec' | 'pathM', value: number): TrackPoint {
  let [low, high] = [0, track.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((track[middle]?.[key] ?? 0) <= value) low = middle;
    else high = middle;
  }
  const [from = track[0], to = track[1]] = [track[low], track[high]];
  const share = Math.min(1, Math.max(0, (value - from[key]) / (to[key] - from[key]) || 0));
  const between = (field: Exclude<keyof TrackPoint, 'hr'>): number =>
    from[field] + share * (to[field] - from[field]);
  const nearest = share < 0.5 ? from : to;
  return {
    ...nearest,
    lat: between('lat'),
    lng: between('lng'),
    pathM: between('pathM'),
    distanceM: between('distanceM'),
  };
}

/** Where the athlete was, and the way that they were heading over `steadyM` either side, in degrees from north. */
export function replayFrameAt(
  track: Track,
  atSec: number,
  steadyM: number,
): TrackPoint & { bearing: number } {
  const here = pointAt(track, 'atSec', atSec);
  const behind = pointAt(track, 'pathM', here.pathM - steadyM);
  const ahead = pointAt(track, 'pathM', here.pathM + steadyM);
  const east = (ahead.lng - behind.lng) * Math.cos(here.lat * RADIANS_PER_DEGREE);
  return { ...here, bearing: (Math.atan2(east, ahead.lat - behind.lat) / RADIANS_PER_DEGREE + 360) % 360 };
}

/** Sorts a track's points into five bands, the fifth being the hardest. */
export interface Banding {
  /** The four values between the bands: beats per minute, or metres per second. */
  edges: number[];
  bandOf(point: TrackPoint): Zone | undefined;
}

export const heartRateBanding = (maxHr: number): Banding => ({
  edges: ZONE_SCALES.pctMaxHr.edges.slice(1, 5).map((percent) => (maxHr * percent) / 100),
  bandOf: ({ hr }) => (hr === undefined ? undefined : zoneOn('pctMaxHr', (100 * hr) / maxHr)),
});

/** A steady effort is not spread over all five colours for the sake of its GPS noise. */
const MIN_SPEED_SPREAD = 0.2;

/** Even bands over this recording's own speeds, without its stops and sprints at either end. */
export function paceBanding(track: Track): Banding {
  const speeds = Float64Array.from(track, (point) => point.speed)
    .filter(Boolean)
    .sort();
  const [slow = 0, fast = 0] = [0.1, 0.9].map((share) => speeds[Math.floor(share * speeds.length)]);
  const middle = (slow + fast) / 2;
  const width = Math.max(fast - slow, middle * MIN_SPEED_SPREAD) / 5;
  const edges = [-1.5, -0.5, 0.5, 1.5].map((offset) => middle + offset * width);
  return { edges, bandOf: ({ speed }) => (1 + edges.filter((edge) => speed >= edge).length) as Zone };
}

/** The track as runs of one band. Each shares its last point with the next, so that the line has no gaps. */
export function bandedLines(
  track: Track,
  { bandOf }: Banding,
): { band: Zone | undefined; line: Position[] }[] {
  const lines: { band: Zone | undefined; line: Position[] }[] = [];
  let last = track[0];
  for (const point of track.slice(1)) {
    const current = lines.at(-1);
    if (current && current.band === bandOf(point)) current.line.push(point);
    else lines.push({ band: bandOf(point), line: [last, point] });
    last = point;
  }
  return lines;
}
