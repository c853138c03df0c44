import {
  LIMITS,
  type Athlete,
  type BlockResult,
  type Lap,
  type Leg,
  type SetLog,
  type Sport,
  type Workout,
} from '../records';
import { HYROX_STATIONS, unrollWorkout } from '../workout';
import type { Entry } from './entry-schema';

export type EntryPart =
  'distance' | 'pool' | 'power' | 'climb' | 'elapsed' | 'sets' | 'laps' | 'score' | 'race' | 'legs';

/** Typed by sport, so that a new one must be decided on here. */
const PARTS: Record<Sport, readonly EntryPart[]> = {
  gym: ['sets'],
  run: ['distance', 'climb', 'elapsed', 'laps'],
  bike: ['distance', 'climb', 'elapsed', 'power', 'laps'],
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
  if (entry.elapsedSec !== null) parts.add('elapsed');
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

/** A blank score for each scored block. Only a workout of exercises can be scaled. */
export const unscoredResults = (workout: Workout): BlockResult[] =>
  workout.blocks.flatMap(({ score }, blockIndex) =>
    score ? { blockIndex, score, rx: PARTS[workout.sport].includes('score') || undefined } : [],
  );

type Part = Pick<Lap, 'distanceM' | 'durationSec'>;

/** A total follows its parts for as long as it was their sum. */
function totalAfter(
  total: number | null,
  name: keyof Part,
  before: readonly Part[],
  after: readonly Part[],
): number | null {
  const sumOf = (parts: readonly Part[]): number => parts.reduce((sum, part) => sum + (part[name] || 0), 0);
  return Math.abs((total ?? 0) - sumOf(before)) < 0.5 ? sumOf(after) || null : total;
}

export const distanceAfterLaps = (entry: Entry, laps: readonly Lap[]): number | null =>
  totalAfter(entry.distanceM, 'distanceM', entry.laps, laps);

export const totalsAfterLegs = (entry: Entry, legs: readonly Leg[]): Pick<Entry, keyof Part> => ({
  distanceM: totalAfter(entry.distanceM, 'distanceM', entry.legs, legs),
  durationSec: totalAfter(entry.durationSec, 'durationSec', entry.legs, legs),
});

/** The plan lists one round of an AMRAP, so its sets become the totals that the score stands for. */
export function setsForRounds(sets: SetLog[], result: BlockResult, workout: Workout): SetLog[] {
  const { score, blockIndex, rounds, reps = 0 } = result;
  if (score !== 'roundsReps' || workout.blocks[blockIndex]?.repeats !== 1) return sets;
  if (!rounds || !Number.isInteger(rounds) || rounds < 0 || !Number.isInteger(reps)) return sets;
  const totals = new Map<string | undefined, Partial<SetLog>>();
  let extraReps = reps;
  for (const { key, step } of unrollWorkout(workout).filter((played) => played.blockIndex === blockIndex)) {
    const extra = Math.max(0, Math.min(extraReps, step.reps ?? 0));
    extraReps -= extra;
    totals.set(key, {
      reps: Math.min(LIMITS.reps, rounds * (step.reps ?? 0) + extra),
      distanceM: step.distanceM && rounds * step.distanceM,
      calories: step.calories && rounds * step.calories,
    });
  }
  return sets.map((set) => ({ ...set, ...totals.get(set.stepKey) }));
}

/** In the order first met, each set with its place in the whole list. */
export function setsByExercise(
  sets: readonly SetLog[],
): [exerciseId: string, { set: SetLog; index: number }[]][] {
  const groups = new Map<string, { set: SetLog; index: number }[]>();
  sets.forEach((set, index) => {
    const group = groups.get(set.exerciseId) ?? [];
    groups.set(set.exerciseId, group);
    group.push({ set, index });
  });
  return [...groups];
}
