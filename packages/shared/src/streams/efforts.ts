import type { Sport } from '../records';
import { isEnduranceSport, type EnduranceSport } from '../workout';
import { hasPosition } from './geo';
import type { Sample } from './samples';

/** `topMPerSec` is beyond any world record, so a faster stretch is a GPS jump or a car. */
const EFFORTS: Record<EnduranceSport, { distancesM: readonly number[]; topMPerSec: number }> = {
  run: { distancesM: [400, 1000, 1609, 5000, 10_000, 21_097, 42_195], topMPerSec: 9.5 },
  bike: { distancesM: [10_000, 20_000, 40_000, 90_000, 180_000], topMPerSec: 25 },
  swim: { distancesM: [100, 200, 400, 1000, 1500, 1900, 3800], topMPerSec: 2.3 },
};

/** By the clock on the wall, so that stopping the watch between repeats sets no record. */
function fastestSec(samples: readonly Sample[], distanceM: number, floorSec: number): number {
  let bestSec = Infinity;
  let start = 0;
  for (const end of samples) {
    const startM = end.distanceM - distanceM;
    if (startM < 0) continue;
    while ((samples[start + 1]?.distanceM ?? Infinity) <= startM) start++;
    const before = samples[start] ?? end;
    const after = samples[start + 1] ?? end;
    const share = (startM - before.distanceM) / (after.distanceM - before.distanceM);
    const takenSec = end.point.t - (before.point.t + share * (after.point.t - before.point.t));
    if (takenSec >= floorSec && takenSec < bestSec) bestSec = takenSec;
  }
  return bestSec;
}

export function bestEffortsSec(samples: readonly Sample[], sport: Sport): Record<string, number> | undefined {
  if (!isEnduranceSport(sport)) return undefined;
  // In open water the watch is under the surface half the time, and its position jumps.
  if (sport === 'swim' && samples.some(({ point }) => hasPosition(point))) return undefined;
  const { distancesM, topMPerSec } = EFFORTS[sport];
  const efforts = distancesM
    .map((distanceM) => [distanceM, Math.round(fastestSec(samples, distanceM, distanceM / topMPerSec))])
    .filter(([, takenSec]) => takenSec !== Infinity);
  return efforts.length > 0 ? Object.fromEntries(efforts) : undefined;
}
