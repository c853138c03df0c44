import type { RoutePoint } from '../records';
import { metresBetween, withoutUnknowns } from '../streams';
import { roundTo } from '../units';
import { wasPausedBetween } from './clock';
import type { Fix, Sensor } from './events';
import type { PlayerState, Track } from './state';

const WORST_ACCURACY_M = 30;
/** Faster than any descent, so the fix has jumped. */
const FASTEST_M_PER_SEC = 45;
/** A phone that lies still wanders by about this much. */
const SMALLEST_STEP_M = 4;
const PACE_WINDOW_MS = 15_000;
const SLOWEST_M_PER_SEC = 0.5;
/** A reading this old is no longer live. */
const FRESH_MS = 8000;
/** While fixes arrive they carry the readings, which otherwise make points of their own. */
const FIX_GAP_MS = 3000;
const POINT_GAP_SEC = 0.9;

export const EMPTY_TRACK: Track = { distanceM: 0, recent: [], readings: {} };

export function liveReading({ readings }: Track, sensor: Sensor, nowMs: number): number | undefined {
  const reading = readings[sensor];
  return reading && nowMs - reading.atMs < FRESH_MS ? reading.value : undefined;
}

const readingsAt = (track: Track, atMs: number): Pick<RoutePoint, Sensor> => ({
  hr: liveReading(track, 'hr', atMs),
  watts: liveReading(track, 'watts', atMs),
});

export function hasLiveFix({ recent }: Track, nowMs: number): boolean {
  const last = recent.at(-1);
  return last !== undefined && nowMs - last.atMs < FRESH_MS;
}

/** Over the last seconds. Nothing while standing, or without a signal. */
export function liveSecPerM(track: Track, nowMs: number): number | undefined {
  const [first, last] = [track.recent[0], track.recent.at(-1)];
  if (!first || !last || first === last || !hasLiveFix(track, nowMs)) return undefined;
  const speed = (last.distanceM - first.distanceM) / ((last.atMs - first.atMs) / 1000);
  return speed < SLOWEST_M_PER_SEC ? undefined : 1 / speed;
}

const withPoint = (track: Track, point: RoutePoint): Track => ({
  ...track,
  trail: { point: withoutUnknowns(point), earlier: track.trail },
});

/** The same track comes back for a fix that is inaccurate, repeated, impossible or taken during a pause. */
export function withFix(state: PlayerState, fix: Fix & { atMs: number }): Track {
  const { track, start } = state;
  const { atMs, lat, lng, alt, accuracyM = 0 } = fix;
  const isNew = atMs > (track.recent.at(-1)?.atMs ?? start.atMs - 1);
  if (!isNew || accuracyM > WORST_ACCURACY_M || wasPausedBetween(state, atMs, atMs)) return track;

  const anchor = track.anchor && !wasPausedBetween(state, track.anchor.atMs, atMs) ? track.anchor : undefined;
  const stepM = anchor ? metresBetween(anchor, fix) : 0;
  if (anchor && stepM > (FASTEST_M_PER_SEC * (atMs - anchor.atMs)) / 1000) return track;
  const counts = !anchor || stepM >= SMALLEST_STEP_M;
  const distanceM = track.distanceM + (counts ? stepM : 0);
  const earlier = anchor ? track.recent.filter((sample) => atMs - sample.atMs <= PACE_WINDOW_MS) : [];
  // The live pace also counts a step that is still too short for the total, or it would flicker.
  const recent = [...earlier, { atMs, distanceM: track.distanceM + stepM }];
  return withPoint(
    { ...track, distanceM, anchor: counts ? fix : anchor, recent },
    {
      t: (atMs - start.atMs) / 1000,
      lat: roundTo(lat, 6),
      lng: roundTo(lng, 6),
      alt: alt === undefined ? undefined : roundTo(alt, 1),
      ...readingsAt(track, atMs),
      distanceM: roundTo(distanceM, 1),
    },
  );
}

export function withReading(state: PlayerState, sensor: Sensor, value: number, atMs: number): Track {
  const track = { ...state.track, readings: { ...state.track.readings, [sensor]: { atMs, value } } };
  const t = (atMs - state.start.atMs) / 1000;
  const isCarried =
    atMs - (track.recent.at(-1)?.atMs ?? -Infinity) < FIX_GAP_MS ||
    t - (track.trail?.point.t ?? -1) < POINT_GAP_SEC;
  if (isCarried || wasPausedBetween(state, atMs, atMs)) return track;
  return withPoint(track, { t, ...readingsAt(track, atMs) });
}

/** The recorded points between two times since the start, with time and distance counted from the first. */
export function pointsBetween(track: Track, fromSec: number, toSec: number): RoutePoint[] {
  const points: RoutePoint[] = [];
  for (let trail = track.trail; trail; trail = trail.earlier) {
    if (trail.point.t >= fromSec && trail.point.t <= toSec) points.push(trail.point);
  }
  points.reverse().sort((a, b) => a.t - b.t);
  const firstM = points.find(({ distanceM }) => distanceM !== undefined)?.distanceM ?? 0;
  return points.map((point) => ({
    ...point,
    t: roundTo(point.t - fromSec, 1),
    ...(point.distanceM !== undefined && { distanceM: roundTo(point.distanceM - firstM, 1) }),
  }));
}
