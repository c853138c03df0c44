import type { RoutePoint } from '../records';
import { hasPosition, RADIANS_PER_DEGREE } from './geo';

const MAX_POINTS = 400;

export interface Outline {
  /** North is up, and the longer side is 100. */
  points: [x: number, y: number][];
  width: number;
  height: number;
}

/** The shape of a route, for a small drawing. Nothing for a recording that went nowhere. */
export function outlineOf(recording: readonly RoutePoint[]): Outline | undefined {
  const located = recording.filter(hasPosition);
  const [start] = located;
  if (!start) return undefined;
  const stride = Math.ceil(located.length / MAX_POINTS);
  const kept = located.filter((_, index) => index % stride === 0 || index === located.length - 1);
  // Degrees east of the start, the short way across the date line, and as long as a degree north.
  const xs = kept.map(
    ({ lng }) => (((lng - start.lng + 540) % 360) - 180) * Math.cos(start.lat * RADIANS_PER_DEGREE),
  );
  const ys = kept.map(({ lat }) => -lat);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const scale = 100 / Math.max(width, height);
  if (scale === Infinity) return undefined;
  return {
    points: xs.map((x, index) => [(x - left) * scale, ((ys[index] ?? top) - top) * scale]),
    width: width * scale,
    height: height * scale,
  };
}
