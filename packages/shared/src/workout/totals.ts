import type { ExerciseFacts } from '../exercises';
import type { Athlete, Workout } from '../records';
import { poolLengthM, roundTo } from '../units';
import { sidesOf } from './estimate';
import { midpointOf, targetOf } from './resolve-load';
import { isEnduranceSport, isWorkStep, SPORT_TRAITS, type EnduranceSport } from './sports';
import { workoutTimeline, type TimedStep } from './timeline';
import { typicalOn, zoneOfStep } from './zones';

/** A count that would be zero is left out. */
export interface WorkoutTotals {
  durationSec: number;
  /** The time that does not depend on the athlete's speed. */
  fixedSec?: number;
  sets?: number;
  /** Gym only: sets that are neither warm-ups nor drops. */
  hardSets?: number;
  reps?: number;
  tonnageKg?: number;
  intervals?: number;
  calories?: number;
  lengths?: number;
  distanceM: Partial<Record<EnduranceSport | 'stations', number>>;
}

/** Bodyweight and assistance count nothing. */
export function tonnageOfSetKg(
  set: { reps?: number; loadKg?: number },
  exercise: ExerciseFacts | undefined,
): number {
  return (set.reps ?? 0) * sidesOf(exercise) * Math.max(0, set.loadKg ?? 0) * (exercise?.implements ?? 1);
}

export function totalsOfTimeline(
  steps: readonly TimedStep[],
  workout: Pick<Workout, 'sport' | 'pool'>,
): WorkoutTotals {
  const sums = {
    fixedSec: 0,
    sets: 0,
    hardSets: 0,
    reps: 0,
    tonnageKg: 0,
    intervals: 0,
    calories: 0,
    lengths: 0,
  };
  const distanceM: WorkoutTotals['distanceM'] = {};
  let durationSec = 0;

  for (const { step, sport, exercise, workSec, waitSec, fixedSec } of steps) {
    durationSec += workSec + waitSec;
    sums.fixedSec += fixedSec;
    if (step.kind === 'rest') continue;
    sums[step.kind === 'exercise' ? 'sets' : 'intervals']++;
    if (step.kind === 'exercise' && workout.sport === 'gym' && step.role === undefined) sums.hardSets++;
    sums.reps += (step.reps ?? 0) * sidesOf(exercise);
    sums.tonnageKg += tonnageOfSetKg(step, exercise);
    sums.calories += step.calories ?? 0;
    if (step.distanceM) {
      const lane = isEnduranceSport(sport) ? sport : 'stations';
      distanceM[lane] = roundTo((distanceM[lane] ?? 0) + step.distanceM * sidesOf(exercise), 3);
      if (lane === 'swim' && workout.pool) sums.lengths += step.distanceM / poolLengthM(workout.pool);
    }
  }

  const totals: WorkoutTotals = { durationSec: Math.round(durationSec), distanceM };
  for (const [name, sum] of Object.entries(sums) as [keyof typeof sums, number][]) {
    if (sum > 0) totals[name] = roundTo(sum, name === 'tonnageKg' ? 1 : 0);
  }
  return totals;
}

export function workoutTotals(template: Workout, athlete: Athlete = {}): WorkoutTotals {
  return totalsOfTimeline(workoutTimeline(template, athlete), template);
}

/** The RPE that a plan implies: the mean over its work, which is what an athlete rates afterwards. */
export function impliedRpe(steps: readonly TimedStep[], athlete: Athlete = {}): number | undefined {
  const work = steps.filter(({ step }) => isWorkStep(step));
  let weightedSum = 0;
  let totalSec = 0;
  for (const { step, sport, workSec } of work.length > 0
    ? work
    : steps.filter(({ step }) => step.kind !== 'rest')) {
    const stated = targetOf(step, 'rpe');
    const zone = zoneOfStep(step, athlete);
    weightedSum +=
      workSec * (stated ? midpointOf(stated) : zone ? typicalOn('rpe', zone) : SPORT_TRAITS[sport].usualRpe);
    totalSec += workSec;
  }
  return totalSec > 0 ? Math.round(weightedSum / totalSec) : undefined;
}

/** On the scale of a Session's load, so that doing the plan as written gives this number. */
export function plannedLoad(steps: readonly TimedStep[], athlete: Athlete = {}): number {
  const durationSec = steps.reduce((sum, step) => sum + step.workSec + step.waitSec, 0);
  return Math.round((durationSec / 60) * (impliedRpe(steps, athlete) ?? 0));
}
