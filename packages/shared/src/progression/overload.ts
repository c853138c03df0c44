import type { Athlete, LoadUnit, SetLog, Step } from '../records';
import { loadFromKg, loadToKg, loadUnitOf, PLATE_STEP } from '../units';
import { athleteLoadKg, targetOf } from '../workout';
import { plannedFor, workSetsOf, type ExerciseVisit } from './history';

type MaxName = 'trainingMaxKg' | 'oneRepMaxKg';

export type Overload =
  /** A negative load is assistance, so a step up is less help. */
  | { kind: 'load'; loadKg: number; unit: LoadUnit }
  | { kind: 'reps'; reps: number }
  | { kind: 'max'; name: MaxName; maxKg: number; unit: LoadUnit };

/** Pound values are stored to the gram, so equal loads can differ by that much. */
const SAME_LOAD_KG = 0.01;

const stepUpKg = (loadKg: number, unit: LoadUnit): number =>
  loadToKg(loadFromKg(loadKg, unit) + PLATE_STEP[unit], unit);

const topReps = (step: Step): number | undefined => step.repsMax ?? step.reps;

/** The sets that the day's own plan asked for, else today's. */
function hasEverySet(visit: ExerciseVisit, step: Step): boolean {
  const sets = workSetsOf(visit);
  const planned = sets[0] && plannedFor(sets[0], visit);
  const wanted = planned ? (planned.step.sets ?? 1) * planned.block.repeats : (step.sets ?? 1);
  return sets.length >= wanted;
}

/** The max that the step's percentage is taken of, where the athlete has one. */
function maxBehind(step: Step, athlete: Athlete): { name: MaxName; maxKg: number } | undefined {
  const maxes = athlete.liftMaxes?.[step.exerciseId ?? ''] ?? {};
  const names: MaxName[] = targetOf(step, 'pctTm')
    ? ['trainingMaxKg', 'oneRepMaxKg']
    : targetOf(step, 'pct1rm')
      ? ['oneRepMaxKg', 'trainingMaxKg']
      : [];
  for (const name of names) {
    const maxKg = maxes[name];
    if (maxKg) return { name, maxKg };
  }
  return undefined;
}

/** Loads are judged on today's max, so that a raised max has to be earned again. */
function metPercentPlan(visit: ExerciseVisit, step: Step, athlete: Athlete): boolean {
  return workSetsOf(visit).every((set) => {
    const planned = plannedFor(set, visit)?.step ?? step;
    const wantedKg = athleteLoadKg(planned, athlete) ?? 0;
    return set.reps >= (topReps(planned) ?? 1) && set.loadKg >= wantedKg - SAME_LOAD_KG;
  });
}

/** The next step up, when the last two Sessions hit the top of the rep range in every work set at one load. */
export function overloadFor(
  step: Step,
  visits: readonly ExerciseVisit[],
  athlete: Athlete,
): Overload | undefined {
  const targetReps = topReps(step);
  if (step.kind !== 'exercise' || step.role !== undefined || !targetReps) return undefined;
  const lastTwo: ExerciseVisit[] = [];
  for (const visit of visits) {
    if (workSetsOf(visit).length > 0 && lastTwo.push(visit) === 2) break;
  }
  if (lastTwo.length < 2 || !lastTwo.every((visit) => hasEverySet(visit, step))) return undefined;

  const sets = lastTwo.flatMap(workSetsOf);
  const latest = sets[0] as SetLog;
  const unit = step.loadUnit ?? latest.loadUnit ?? loadUnitOf(athlete.units);
  const max = maxBehind(step, athlete);
  if (max) {
    const isEarned = lastTwo.every((visit) => metPercentPlan(visit, step, athlete));
    return isEarned ? { kind: 'max', name: max.name, maxKg: stepUpKg(max.maxKg, unit), unit } : undefined;
  }

  const isHit = (set: SetLog): boolean =>
    set.reps >= targetReps && Math.abs(set.loadKg - latest.loadKg) < SAME_LOAD_KG;
  if (!sets.every(isHit)) return undefined;
  const plannedKg = athleteLoadKg(step, athlete);
  if (latest.loadKg === 0) {
    return plannedKg ? undefined : { kind: 'reps', reps: Math.min(...sets.map((set) => set.reps)) + 1 };
  }
  const raisedKg = stepUpKg(latest.loadKg, unit);
  const loadKg = latest.loadKg < 0 ? Math.min(0, raisedKg) : raisedKg;
  const isPlannedAlready = plannedKg !== undefined && plannedKg > loadKg - SAME_LOAD_KG;
  return isPlannedAlready ? undefined : { kind: 'load', loadKg, unit };
}

/** A step with the suggestion taken. A raised max changes the athlete instead: see `withRaisedMax`. */
export function withOverload(step: Step, overload: Overload): Step {
  if (overload.kind === 'load') return { ...step, loadKg: overload.loadKg, loadUnit: overload.unit };
  if (overload.kind === 'reps') return { ...step, reps: overload.reps, repsMax: undefined };
  return step;
}

export function withRaisedMax(
  liftMaxes: Athlete['liftMaxes'],
  exerciseId: string,
  { name, maxKg }: Extract<Overload, { kind: 'max' }>,
): NonNullable<Athlete['liftMaxes']> {
  return { ...liftMaxes, [exerciseId]: { ...liftMaxes?.[exerciseId], [name]: maxKg } };
}
