import { findExercise, type ExerciseFacts } from '../exercises';
import {
  countUnrolledSteps,
  dropsClosingRecovery,
  LIMITS,
  type Athlete,
  type Block,
  type Pool,
  type Sport,
  type Step,
  type Workout,
} from '../records';
import { poolLengthM, roundTo } from '../units';
import { athleteLoadKg } from './resolve-load';
import { withRxIn } from './rx-loads';
import { sportOfStep } from './sports';

/** One set or one interval, as it is played. */
export interface UnrolledStep {
  /** `block.step.occurrence`, unique in the workout. A SetLog or a Lap names it as `stepKey`. */
  key: string;
  blockIndex: number;
  /** -1 for the block's `setRest`. */
  stepIndex: number;
  /** Which of the block's `sets`, from 0. */
  blockSet: number;
  /** Which of the block's `repeats`, from 0. */
  round: number;
  /** Which of the step's own `sets`, from 0. */
  setIndex: number;
  /** The step with this round's reps, this athlete's load and a whole number of lengths. */
  step: Step;
  sport: Sport;
  exercise: ExerciseFacts | undefined;
  /** Inside a scored block, or one that is joined to it. */
  scored: boolean;
}

function snapToLengthsM(distanceM: number, pool: Pool): number {
  const lengthM = poolLengthM(pool);
  return roundTo(Math.max(1, Math.round(distanceM / lengthM)) * lengthM, 3);
}

/** A step as this athlete meets it. */
export function resolveStep(
  written: Step,
  workout: Pick<Workout, 'sport' | 'pool' | 'benchmarkId'>,
  athlete: Athlete,
): Step {
  // A benchmark belongs to no writer, so its loads keep no writer's unit.
  const step =
    written.loadKgBy && (workout.benchmarkId ?? !written.loadUnit)
      ? withRxIn(written, athlete.units)
      : written;
  const resolved = { ...step };
  const loadKg = athleteLoadKg(step, athlete);
  if (loadKg !== undefined) resolved.loadKg = loadKg;
  if (workout.pool && step.distanceM && sportOfStep(step, workout.sport) === 'swim') {
    resolved.distanceM = snapToLengthsM(step.distanceM, workout.pool);
  }
  return resolved;
}

const followsRepScheme = (step: Step): boolean =>
  step.kind === 'exercise' &&
  (step.reps ?? step.distanceM ?? step.durationSec ?? step.calories) === undefined;

/** The sets of one repeat in playing order, as pairs of step and set. */
function playingOrder(block: Block): [stepIndex: number, setIndex: number][] {
  const order: [number, number][] = [];
  block.steps.forEach(({ sets = 1 }, stepIndex) => {
    for (let setIndex = 0; setIndex < sets; setIndex++) order.push([stepIndex, setIndex]);
  });
  return block.alternate ? order.sort((a, b) => a[1] - b[1] || a[0] - b[0]) : order;
}

/** The one reading of a workout's structure: totals, charts, the player, reviews and exports all start here. */
export function unrollWorkout(workout: Workout, athlete: Athlete = {}): UnrolledStep[] {
  if (countUnrolledSteps(workout.blocks) > LIMITS.unrolledSteps) {
    throw new RangeError('With its repeats, a workout plays at most 5,000 steps.');
  }
  const unrolled: UnrolledStep[] = [];
  let scored = false;

  workout.blocks.forEach((block, blockIndex) => {
    scored = block.score !== undefined || (block.joined === true && scored);
    const describe = (step: Step): Pick<UnrolledStep, 'step' | 'sport' | 'exercise'> => ({
      step: resolveStep(step, workout, athlete),
      sport: sportOfStep(step, workout.sport),
      exercise: findExercise(step.exerciseId, workout.exercises),
    });
    const described = block.steps.map(describe);
    const order = playingOrder(block);
    const blockSets = block.sets ?? 1;

    for (let blockSet = 0; blockSet < blockSets; blockSet++) {
      for (let round = 0; round < block.repeats; round++) {
        const schemeReps = block.repScheme?.[round] ?? block.repScheme?.at(-1);
        for (const [stepIndex, setIndex] of order) {
          const facts = described[stepIndex];
          if (!facts) continue;
          const sets = facts.step.sets ?? 1;
          const isClosing =
            round === block.repeats - 1 && stepIndex === described.length - 1 && setIndex === sets - 1;
          if (isClosing && dropsClosingRecovery(block)) continue;
          const step =
            schemeReps !== undefined && followsRepScheme(facts.step)
              ? { ...facts.step, reps: schemeReps }
              : facts.step;
          const key = `${blockIndex}.${stepIndex}.${(blockSet * block.repeats + round) * sets + setIndex}`;
          const { sport, exercise } = facts;
          unrolled.push({
            step,
            sport,
            exercise,
            key,
            blockIndex,
            stepIndex,
            blockSet,
            round,
            setIndex,
            scored,
          });
        }
      }
      if (block.setRest && blockSet < blockSets - 1) {
        const place = { blockIndex, stepIndex: -1, blockSet, round: block.repeats - 1, setIndex: 0 };
        unrolled.push({ ...describe(block.setRest), ...place, key: `${blockIndex}.r.${blockSet}`, scored });
      }
    }
  });
  return unrolled;
}
