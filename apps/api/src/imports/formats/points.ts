import { LIMITS, type RoutePoint } from '@multisport/shared/records';
import { roundTo } from '@multisport/shared/units';
import { ImportProblem } from '../import-problem';

/** A sample as read, at an instant. Any value may be missing or nonsense. */
export interface RawPoint extends Omit<RoutePoint, 't'> {
  atMs: number;
}

export function checkPointCount(count: number): void {
  if (count <= LIMITS.routePoints) return;
  const limit = LIMITS.routePoints.toLocaleString('en');
  throw new ImportProblem('too_large', `This file has too many points: the limit is ${limit}.`);
}

/** The range that each value can truly have, and the decimals worth storing. */
const SENSORS = [
  ['alt', -1000, 20_000, 1],
  ['hr', 20, 254, 0],
  ['speed', 0, 300, 2],
  ['distanceM', 0, 10_000_000, 2],
  ['watts', 0, 5000, 0],
  ['cadence', 0, 500, 0],
] as const;

/** In time order from `startMs`, without the values that no sensor can have read. */
export function routePoints(raw: readonly RawPoint[], startMs: number): RoutePoint[] {
  const points = raw.map((sample) => {
    const point: RoutePoint = { t: Math.max(0, (sample.atMs - startMs) / 1000) };
    const { lat = NaN, lng = NaN } = sample;
    // Some devices write 0, 0 until they have a fix.
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)) {
      point.lat = roundTo(lat, 6);
      point.lng = roundTo(lng, 6);
    }
    for (const [sensor, min, max, decimals] of SENSORS) {
      const value = sample[sensor];
      if (value !== undefined && value >= min && value <= max) point[sensor] = roundTo(value, decimals);
    }
    return point;
  });
  return points.sort((a, b) => a.t - b.t);
}

/** Running cadence is recorded for one leg, and spoken of in steps. */
export const cadenceFactor = (sport: string | undefined): number => (sport === 'run' ? 2 : 1);

export const sumOf = <T>(items: readonly T[], amountOf: (item: T) => number | undefined): number =>
  items.reduce((sum, item) => sum + (amountOf(item) ?? 0), 0);

/** The mean of the values that are known, weighted by time. */
export function meanByTime<T extends { durationSec?: number }>(
  items: readonly T[],
  valueOf: (item: T) => number | undefined,
): number | undefined {
  const known = items.filter(valueOf);
  const totalSec = sumOf(known, (item) => item.durationSec);
  return totalSec
    ? sumOf(known, (item) => (valueOf(item) ?? 0) * (item.durationSec ?? 0)) / totalSec
    : undefined;
}

export const highestOf = <T>(
  items: readonly T[],
  valueOf: (item: T) => number | undefined,
): number | undefined =>
  items.reduce((highest, item) => Math.max(highest, valueOf(item) ?? 0), 0) || undefined;
