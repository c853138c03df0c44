import type { Staging } from '../figure/drawing';
import { cosDeg, cross, dot, sinDeg, type Vec } from '../figure/vector';
import type { Shape } from './shapes';

const MARGIN = 0.07;
/** A figure that lies or kneels is not blown up to fill the picture. */
const LEAST_SPAN_CM = 150;

export interface Camera {
  right: Vec;
  up: Vec;
  /** Points at the viewer. */
  toward: Vec;
  pixelsPerCm: number;
  /** Pixels across and down, and centimetres toward the viewer. */
  project: (point: Vec) => Vec;
  /** The height in the scene of what a pixel shows at that depth. */
  heightAt: (row: number, depthCm: number) => number;
  /** The middle of the scene's floor. */
  ground: Vec;
}

function rangeAlong(axis: Vec, points: readonly Vec[]): { middle: number; span: number } {
  let [low, high] = [Infinity, -Infinity];
  for (const point of points) {
    low = Math.min(low, dot(point, axis));
    high = Math.max(high, dot(point, axis));
  }
  return { middle: (low + high) / 2, span: high - low };
}

/** A camera without perspective that keeps all of `shapes` in a square of `size` pixels. */
export function frameCamera(
  { view = 25, above = 10, water }: Staging,
  shapes: readonly Shape[],
  size: number,
): Camera {
  const right: Vec = [cosDeg(view), 0, -sinDeg(view)];
  const toward: Vec = [sinDeg(view) * cosDeg(above), sinDeg(above), cosDeg(view) * cosDeg(above)];
  const up = cross(toward, right);
  const points = shapes.flatMap((shape) => shape.rings.flat());
  const shadows = water ? [] : points.map(([x, , z]): Vec => [x, 0, z]);
  const [across, upright] = [rangeAlong(right, points), rangeAlong(up, points.concat(shadows))];
  const spanCm = Math.max(across.span, upright.span, LEAST_SPAN_CM);
  const pixelsPerCm = (size * (1 - 2 * MARGIN)) / spanCm;
  const away = rangeAlong([sinDeg(view), 0, cosDeg(view)], points).middle;
  return {
    right,
    up,
    toward,
    pixelsPerCm,
    ground: [
      right[0] * across.middle + sinDeg(view) * away,
      0,
      right[2] * across.middle + cosDeg(view) * away,
    ],
    project: (point) => [
      size / 2 + (dot(point, right) - across.middle) * pixelsPerCm,
      size / 2 - (dot(point, up) - upright.middle) * pixelsPerCm,
      dot(point, toward),
    ],
    heightAt: (row, depthCm) =>
      (upright.middle + (size / 2 - row) / pixelsPerCm) * up[1] + depthCm * toward[1],
  };
}
