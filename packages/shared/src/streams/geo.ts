import type { RoutePoint } from '../records';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const hasPosition = (point: RoutePoint): point is RoutePoint & Position =>
  point.lat !== undefined && point.lng !== undefined;

/** Great-circle distance, ignoring elevation. */
export function metresBetween(from: Position, to: Position): number {
  const halfChordSquared =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}
