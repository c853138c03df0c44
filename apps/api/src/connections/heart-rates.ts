import type { RawPoint } from '../imports/formats/points';

const LASTS_MS = 30_000;

const inOrder = (samples: readonly RawPoint[]): RawPoint[] => [...samples].sort((a, b) => a.atMs - b.atMs);

/** A phone keeps heart rate apart from the route. Each position takes the last reading before it, and indoors the readings stand alone. */
export function withHeartRates(
  positions: readonly RawPoint[],
  heartRates: readonly RawPoint[],
): readonly RawPoint[] {
  if (positions.length === 0) return heartRates;
  const readings = inOrder(heartRates);
  let at = -1;
  return inOrder(positions).map((position) => {
    while ((readings[at + 1]?.atMs ?? Infinity) <= position.atMs) at += 1;
    const reading = readings[at];
    return reading && position.atMs - reading.atMs <= LASTS_MS ? { ...position, hr: reading.hr } : position;
  });
}
