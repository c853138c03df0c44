import type { Athlete, BlockResult, Lap, Leg, SetLog, Sport, Workout } from '../records';
import { HYROX_STATIONS } from '../workout';
import type { Entry } from './entry-schema';

export type EntryPart = 'distance' | 'pool' | 'power' | 'climb' | 'sets' | 'laps' | 'score' | 'race' | 'legs';

/** Typed by sport, so that a new one must be decided on here. */
const PARTS: Record<Sport, readonly EntryPart[]> = {
  gym: ['sets'],
  run: ['distance', 'climb', 'laps'],
  bike: ['distance', 'climb', 'power', 'laps'],
  swim: ['distance', 'pool', 'laps'],
  crossfit: ['score', 'sets'],
  hyrox: ['distance', 'race', 'sets'],
  functional: ['distance', 'score', 'sets'],
  triathlon: ['distance', 'legs'],
};

/** The sport's own parts of the form, and any other that holds something, so that nothing is saved unseen. */
export function entryParts(entry: Entry): Set<EntryPart> {
  const parts = new Set(PARTS[entry.sport]);
  if (entry.distanceM !== null) parts.add('distance');
  if (entry.avgWatts !== null || entry.weightedWatts !== null) parts.add('power');
  if (entry.elevationGainM !== null) parts.add('climb');
  if (entry.sets.length > 0) parts.add('sets');
  if (entry.results.length > 0) parts.add('score');
  // Legs follow from the laps where there are any.
  if (entry.laps.length > 0) parts.add('laps').delete('legs');
  return parts;
}

/** Whether the laps and sets pair up as a HYROX's runs and stations. */
export const isRaceShaped = ({ laps, sets }: { laps?: readonly Lap[]; sets: readonly SetLog[] }): boolean =>
  laps?.length === HYROX_STATIONS.length &&
  sets.length === HYROX_STATIONS.length &&
  sets.every((set, at) => set.exerciseId === HYROX_STATIONS[at]?.exerciseId);

/** Eight runs and eight stations at the athlete's loads, waiting for their times. */
export function untimedRace({ division }: Athlete): Pick<Entry, 'laps' | 'sets'> {
  return {
    laps: HYROX_STATIONS.map(() => ({ sport: 'run', distanceM: 1000, durationSec: 0, estimated: true })),
    sets: HYROX_STATIONS.map(({ exerciseId, distanceM, reps = 0, loadKgBy }) => ({
      exerciseId,
      setNo: 1,
      reps,
      distanceM,
      loadKg: (division && loadKgBy?.[division]) ?? 0,
      restTakenSec: 0,
      scored: true,
    })),
  };
}

export const UNTIMED_LEGS: readonly Leg[] = (
  ['swim', 'transition', 'bike', 'transition', 'run'] as const
).map((sport) => ({ sport, durationSec: 0 }));

/** A blank score for each scored block. */
export const unscoredResults = (workout: Workout): BlockResult[] =>
  workout.blocks.flatMap(({ score }, blockIndex) => (score ? { blockIndex, score, rx: true } : []));

/** The total follows the laps for as long as it was their sum. */
export function distanceAfterLaps({ laps, distanceM }: Entry, nextLaps: readonly Lap[]): number | null {
  const [beforeM = 0, afterM = 0] = [laps, nextLaps].map((list) =>
    list.reduce((sum, lap) => sum + (lap.distanceM || 0), 0),
  );
  return distanceM !== null && Math.abs(distanceM - beforeM) < 0.5 ? afterM || null : distanceM;
}
