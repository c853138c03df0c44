import type { RoutePoint } from '../records';
import { roundTo } from '../units';
import { meanOf, peakOf, rounded, samplesOf, type Sample } from './samples';
import { withoutUnknowns } from './summary';

/** The sensor values of a stretch, under a Lap's field names. */
export interface StretchReadings {
  avgHr?: number;
  maxHr?: number;
  avgWatts?: number;
  avgCadence?: number;
}

export interface Split extends StretchReadings {
  /** The last split may be shorter than the rest. */
  distanceM: number;
  /** Without pauses. */
  durationSec: number;
  elevationChangeM?: number;
}

/** A remainder below this share of a split is the walk to the stop button. */
const MIN_LAST_SHARE = 0.02;
const MAX_SPLITS = 10_000;

const readingsOf = (samples: readonly Sample[]): StretchReadings =>
  withoutUnknowns({
    avgHr: rounded(meanOf(samples, 'hr')),
    maxHr: rounded(peakOf(samples, 'hr')),
    avgWatts: peakOf(samples, 'watts') && rounded(meanOf(samples, 'watts')),
    avgCadence: rounded(meanOf(samples, 'cadence')),
  });

/** What the sensors read over these points: one lap's, say. */
export const readingsOver = (points: readonly RoutePoint[]): StretchReadings => readingsOf(samplesOf(points));

function elevationChangeM(samples: readonly Sample[]): number | undefined {
  const levels = samples.flatMap(({ point }) => point.alt ?? []);
  return levels.length > 1 ? Math.round((levels.at(-1) ?? 0) - (levels[0] ?? 0)) : undefined;
}

/** Cuts a recording every `splitM` metres: 1000 for kilometres, `M_PER_MILE` for miles. */
export function splitsOf(points: readonly RoutePoint[], splitM: number): Split[] {
  const samples = samplesOf(points);
  const totalM = samples.at(-1)?.distanceM ?? 0;
  const splits: Split[] = [];
  let next = 0;
  let startSec = 0;
  while (totalM - splits.length * splitM > splitM * MIN_LAST_SHARE && splits.length < MAX_SPLITS) {
    const startM = splits.length * splitM;
    const endM = Math.min(totalM, startM + splitM);
    const first = next;
    while ((samples[next]?.distanceM ?? Infinity) < endM) next++;
    const before = samples[next - 1];
    const after = samples[next];
    if (!before || !after) break;
    const share = (endM - before.distanceM) / (after.distanceM - before.distanceM);
    const endSec = before.movingSec + share * before.heldSec;
    splits.push(
      withoutUnknowns({
        distanceM: roundTo(endM - startM, 3),
        durationSec: roundTo(endSec - startSec, 1),
        elevationChangeM: elevationChangeM(samples.slice(first, next + 1)),
        ...readingsOf(samples.slice(Math.min(first, next - 1), next)),
      }),
    );
    startSec = endSec;
  }
  return splits;
}
