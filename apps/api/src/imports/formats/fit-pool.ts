import type { Lap, Pool } from '@multisport/shared/records';
import { M_PER_YARD, roundTo } from '@multisport/shared/units';
import type { FitMessage } from './fit-messages';
import type { RawPoint } from './points';

/** FIT stores every pool in metres, and says apart from that which unit the swimmer chose. */
export function poolOf({ pool_length: lengthM, pool_length_unit }: FitMessage<'session'>): Pool | undefined {
  if (!lengthM || lengthM < 5 || lengthM > 180) return undefined;
  if (pool_length_unit === 'statute') return { length: roundTo(lengthM / M_PER_YARD, 1), unit: 'yd' };
  return { length: roundTo(lengthM, 2), unit: 'm' };
}

/** FIT's names for these are also their ids in the catalog. */
const STROKES = ['freestyle', 'backstroke', 'breaststroke', 'butterfly'];

/** A lap's one stroke, or where the swimmer changed stroke within it, the lengths of each. */
export function strokesOf(
  lap: FitMessage<'lap'>,
  lengths: readonly FitMessage<'length'>[] = [],
): Pick<Lap, 'exerciseId' | 'strokeLengths'> {
  const exerciseId = STROKES.find((stroke) => stroke === lap.swim_stroke);
  const { first_length_index: first, num_lengths: count = 0 } = lap;
  if (exerciseId || first === undefined) return { exerciseId };
  const strokeLengths: Record<string, number> = {};
  for (const { length_type, swim_stroke } of lengths.slice(first, first + count)) {
    const stroke = [...STROKES, 'drill'].find((name) => name === swim_stroke);
    if (stroke && length_type === 'active') strokeLengths[stroke] = (strokeLengths[stroke] ?? 0) + 1;
  }
  return Object.keys(strokeLengths).length > 0 ? { strokeLengths } : {};
}

/**
 * A watch learns its distance only at the wall, and older ones record nothing else. This spreads each length
 * over the time that it took, so that a pool swim has a pace like any other recording.
 */
export function spreadLengths(
  points: readonly RawPoint[],
  lengths: readonly FitMessage<'length'>[],
  poolM: number,
): RawPoint[] {
  const walls = lengths
    .filter((length) => length.length_type === 'active')
    .flatMap(({ start_time, total_timer_time = 0 }, index) => {
      const atMs = start_time?.getTime() ?? 0;
      return [
        { atMs, distanceM: index * poolM },
        { atMs: atMs + 1000 * total_timer_time, distanceM: (index + 1) * poolM },
      ];
    });
  // Start times are whole seconds, so a length can seem to begin before the last one ended.
  walls.forEach((wall, index) => (wall.atMs = Math.max(wall.atMs, walls[index - 1]?.atMs ?? 0)));
  if (walls.length === 0) return [...points];
  if (points.length < walls.length) return walls;

  let next = 0;
  return points.map((point) => {
    while ((walls[next]?.atMs ?? Infinity) <= point.atMs) next++;
    const [left, ahead] = [walls[next - 1], walls[next]];
    if (!left || !ahead) return { ...point, distanceM: left?.distanceM ?? 0 };
    const share = (point.atMs - left.atMs) / (ahead.atMs - left.atMs);
    return { ...point, distanceM: left.distanceM + share * (ahead.distanceM - left.distanceM) };
  });
}
