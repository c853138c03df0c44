import type { RoutePoint } from '../records';
import { hasPosition, metresBetween, type Position } from './geo';

/** A point with what follows from its neighbours. */
export interface Sample {
  point: RoutePoint;
  /** Since the first point. */
  distanceM: number;
  /** Since the first point, without pauses. */
  movingSec: number;
  /** How long its sensor values stand: until the next point, or one second before a pause and at the end. */
  heldSec: number;
}

const MIN_PAUSE_SEC = 30;
/** Some devices sample once a minute or once a pool length, so a pause is also long against their rhythm. */
const PAUSE_INTERVALS = 5;
/** A gap that was crossed faster than this was a tunnel, not a pause. */
const STANDING_M_PER_SEC = 0.3;
const SPEED_WINDOW_SEC = 8;

function pauseGapSec(points: readonly RoutePoint[]): number {
  const gaps = Float64Array.from(points, (point, index) => point.t - (points[index - 1] ?? point).t).sort();
  return Math.max(MIN_PAUSE_SEC, PAUSE_INTERVALS * (gaps[gaps.length >> 1] ?? 0));
}

/** Metres from the point before, by the device's own count where it keeps one, else by position, else by speed. */
function stepLengthsM(points: readonly RoutePoint[], pauseSec: number): number[] {
  if (points.some((point) => point.distanceM)) {
    let reachedM = points.find((point) => point.distanceM !== undefined)?.distanceM ?? 0;
    return points.map(({ distanceM = 0 }) => {
      const stepM = Math.max(0, distanceM - reachedM);
      reachedM += stepM;
      return stepM;
    });
  }
  if (points.some(hasPosition)) {
    let last: Position | undefined;
    return points.map((point) => {
      if (!hasPosition(point)) return 0;
      const stepM = metresBetween(last ?? point, point);
      last = point;
      return stepM;
    });
  }
  return points.map((point, index) => {
    const gapSec = point.t - (points[index - 1] ?? point).t;
    return gapSec > pauseSec ? 0 : (point.speed ?? 0) * gapSec;
  });
}

/** `points` are in time order. */
export function samplesOf(points: readonly RoutePoint[]): Sample[] {
  const pauseSec = pauseGapSec(points);
  const stepsM = stepLengthsM(points, pauseSec);
  let previous: Sample | undefined;
  return points.map((point, index) => {
    const sample: Sample = { point, distanceM: 0, movingSec: 0, heldSec: 1 };
    if (previous) {
      const stepM = stepsM[index] ?? 0;
      const gapSec = Math.max(0, point.t - previous.point.t);
      const isPause = gapSec > pauseSec && stepM < gapSec * STANDING_M_PER_SEC;
      if (!isPause) previous.heldSec = gapSec;
      sample.distanceM = previous.distanceM + stepM;
      sample.movingSec = previous.movingSec + previous.heldSec;
    }
    previous = sample;
    return sample;
  });
}

/** Metres per second around each sample, since one GPS step alone is mostly noise. */
export function smoothSpeeds(samples: readonly Sample[]): number[] {
  let from = 0;
  let to = 0;
  return samples.map((sample, index) => {
    const offsetSec = (other: number): number => (samples[other]?.movingSec ?? Infinity) - sample.movingSec;
    while (offsetSec(from) < -SPEED_WINDOW_SEC) from++;
    while (offsetSec(to + 1) <= SPEED_WINDOW_SEC) to++;
    const first = samples[Math.min(from, Math.max(0, index - 1))] ?? sample;
    const last = samples[Math.max(to, index + 1)] ?? sample;
    const spanSec = last.movingSec - first.movingSec;
    return spanSec > 0 ? (last.distanceM - first.distanceM) / spanSec : 0;
  });
}

type Sensor = 'hr' | 'watts' | 'cadence' | 'alt';

/** Zero is a real power or altitude. A zero heart rate is a lost strap, and a zero cadence is coasting. */
export function readingOf(point: RoutePoint, sensor: Sensor): number | undefined {
  const value = point[sensor];
  if (sensor === 'hr') return value !== undefined && value >= 20 ? value : undefined;
  return sensor === 'cadence' && value === 0 ? undefined : value;
}

/** Weighted by time, so that uneven sampling does not tilt it. */
export function meanOf(samples: readonly Sample[], sensor: Sensor): number | undefined {
  let sum = 0;
  let totalSec = 0;
  for (const { point, heldSec } of samples) {
    const value = readingOf(point, sensor);
    if (value === undefined) continue;
    sum += value * heldSec;
    totalSec += heldSec;
  }
  return totalSec > 0 ? sum / totalSec : undefined;
}

export function peakOf(samples: readonly Sample[], sensor: Sensor): number | undefined {
  const peak = samples.reduce((max, { point }) => Math.max(max, readingOf(point, sensor) ?? 0), 0);
  return peak > 0 ? peak : undefined;
}

export const rounded = (value: number | undefined): number | undefined =>
  value === undefined ? undefined : Math.round(value);
