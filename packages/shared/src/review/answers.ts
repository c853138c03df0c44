import { findExercise } from '../exercises';
import type { Lap, Session, SetLog, Workout } from '../records';
import { unrollWorkout, type TimedStep } from '../workout';
import { alignLaps } from './align-laps';
import { alignLegsBySport } from './align-legs';
import type { Actual } from './plan-review';

/** What the Session holds for each step, by the step's key, and what it holds besides. */
export interface Answers {
  byStepKey: Map<string, Actual>;
  added: Actual[];
  /** Metres covered in the rest that follows a step. */
  restM: number;
}

/** A Session's keys name the steps of the workout that it played, which may not be the one it is held against. */
function trustedKeys(steps: readonly TimedStep[], workout: Workout, session: Session): Set<string> {
  const { performed = workout } = session;
  if (performed === workout) return new Set(steps.map(({ key }) => key));
  const played = new Map(unrollWorkout(performed).map(({ key, step }) => [key, step]));
  const isSame = ({ key, step }: TimedStep): boolean => {
    const other = played.get(key);
    return other?.kind === step.kind && other.exerciseId === step.exerciseId && other.role === step.role;
  };
  return new Set(steps.filter(isSame).map(({ key }) => key));
}

/** Files each entry under its own key, and gives back those that have none. */
function fileByKey<T extends SetLog | Lap>(entries: readonly T[], keys: Set<string>, answers: Answers): T[] {
  return entries.filter((entry) => {
    const { stepKey } = entry;
    if (!stepKey || !keys.has(stepKey) || answers.byStepKey.has(stepKey)) return true;
    answers.byStepKey.set(stepKey, entry);
    return false;
  });
}

/** Sets that were typed or imported take their exercise's steps in order, or those of a like exercise left out. */
function fileByExercise(sets: readonly SetLog[], steps: readonly TimedStep[], answers: Answers): void {
  const open = steps.filter(({ step, key }) => step.kind === 'exercise' && !answers.byStepKey.has(key));
  const plannedIds = new Set(steps.map(({ step }) => step.exerciseId));
  const loggedIds = new Set([...sets, ...answers.byStepKey.values()].map(({ exerciseId }) => exerciseId));
  const marksWarmups = sets.some(({ role }) => role === 'warmup');
  const spare = (exerciseId: string): boolean =>
    sets.filter((set) => set.exerciseId === exerciseId).length >
    open.filter(({ step }) => step.exerciseId === exerciseId && step.role !== 'warmup').length;
  const hasWarmups = new Map([...loggedIds].map((id) => [id, id !== undefined && spare(id)]));

  for (const set of sets) {
    const muscle = plannedIds.has(set.exerciseId) ? undefined : findExercise(set.exerciseId)?.muscleGroups[0];
    const at = open.findIndex(({ step, exercise }) => {
      const isWarmup = step.role === 'warmup';
      const fitsRole = marksWarmups
        ? isWarmup === (set.role === 'warmup')
        : !isWarmup || hasWarmups.get(set.exerciseId);
      const standsIn = muscle && !loggedIds.has(step.exerciseId) && exercise?.muscleGroups[0] === muscle;
      return fitsRole && (step.exerciseId === set.exerciseId || standsIn);
    });
    const [taken] = at < 0 ? [] : open.splice(at, 1);
    if (taken) answers.byStepKey.set(taken.key, set);
    // Further rounds of a scored block are the point of it, not extra work.
    else if (!set.scored) answers.added.push(set);
  }
}

function fileUnkeyedLaps(steps: readonly TimedStep[], session: Session, answers: Answers): void {
  const [only, second] = steps.filter(({ step }) => step.kind !== 'rest');
  if (only?.step.kind === 'interval' && !second) {
    const { durationSec, distanceM, avgHr, metrics } = session;
    answers.byStepKey.set(only.key, { durationSec, distanceM, avgHr, avgWatts: metrics?.avgWatts });
    return;
  }
  const legs = (session.legs ?? []).map(({ sport, metrics, ...leg }): Lap => ({
    ...leg,
    avgWatts: metrics?.avgWatts,
    sport: sport === 'transition' ? undefined : sport,
  }));
  const isLegByLeg = steps.length <= 2 * legs.length;
  const alignment =
    alignLegsBySport(steps, legs) ??
    (isLegByLeg ? alignLaps(steps, legs) : undefined) ??
    alignLaps(steps, session.laps ?? []);
  for (const [key, lap] of alignment?.byStepKey ?? []) {
    if (!answers.byStepKey.has(key)) answers.byStepKey.set(key, lap);
  }
  answers.added.push(...(alignment?.extra ?? []));
  answers.restM = alignment?.restM ?? 0;
}

/** A score with nothing logged beneath it vouches for its block, as far as the cap let the athlete get. */
function fileScores(steps: readonly TimedStep[], workout: Workout, session: Session, answers: Answers): void {
  for (const { blockIndex, capped, reps = 0 } of session.results ?? []) {
    let lastIndex = blockIndex;
    while (workout.blocks[lastIndex + 1]?.joined) lastIndex++;
    const scored = steps.filter((step) => step.blockIndex >= blockIndex && step.blockIndex <= lastIndex);
    if (scored.some(({ key }) => answers.byStepKey.has(key))) continue;
    let repsLeft = capped ? reps : Infinity;
    for (const { key, step } of scored) {
      repsLeft -= step.reps ?? 0;
      if (repsLeft >= 0) answers.byStepKey.set(key, {});
    }
  }
}

export function answerSteps(steps: readonly TimedStep[], workout: Workout, session: Session): Answers {
  const answers: Answers = { byStepKey: new Map(), added: [], restM: 0 };
  const keys = trustedKeys(steps, workout, session);
  const laps = session.laps ?? [];
  const looseLaps = fileByKey(laps, keys, answers);
  fileByExercise(fileByKey(session.setsLogged, keys, answers), steps, answers);

  const isPlayedHere = session.source === 'guided' && session.performed === workout;
  if (looseLaps.length < laps.length) {
    const hasOpenRounds = workout.blocks.some(({ score }) => score === 'roundsReps');
    answers.added.push(...looseLaps.filter((lap) => !(hasOpenRounds && lap.stepKey)));
  } else if (steps.some(({ step }) => step.kind === 'interval') && (laps.length > 0 || !isPlayedHere)) {
    fileUnkeyedLaps(steps, session, answers);
  }
  fileScores(steps, workout, session, answers);
  return answers;
}
