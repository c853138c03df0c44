import { LIMITS, type Athlete, type Block, type Step, type Target, type Workout } from '../records';
import { loadFromKg, loadToKg, loadUnitOf, PLATE_STEP, roundTo } from '../units';
import {
  amountDials,
  athleteLoadKg,
  isWorkStep,
  mapWorkSteps,
  volumeDials,
  withDial,
  type VolumeDial,
} from '../workout';
import { inOwnUnits } from './own-units';

const PERCENT_STEP = 2.5;
const MOST_PERCENT = 150;

type Direction = -1 | 1;

/** One number of a workout that a coach can step in place. */
export interface WorkoutStepper {
  /** The same for all the steppers of one block or step. */
  place: string;
  field: VolumeDial['field'] | 'load';
  /** Absent for a load. */
  value?: number;
  block: Block;
  /** Absent where the number is the block's. */
  step?: Step;
  /** The same workout where it can go no further. */
  stepped: (direction: Direction) => Workout;
}

export const percentTargetOf = (step: Step): Target | undefined =>
  step.targets?.find(({ metric }) => metric === 'pct1rm' || metric === 'pctTm');

/** By one plate. A percentage stays one, so that it still follows the athlete's max. */
export function withLoadStepped(step: Step, direction: Direction, athlete: Athlete): Step {
  const percent = percentTargetOf(step);
  if (percent) {
    const by = direction * PERCENT_STEP;
    const { low, high } = percent;
    if (low + by < 1 || Math.max(low, high ?? 0) + by > MOST_PERCENT) return step;
    const stepped = { ...percent, low: low + by, high: high && high + by };
    return { ...step, targets: step.targets?.map((target) => (target === percent ? stepped : target)) };
  }
  const wasKg = athleteLoadKg(step, athlete);
  if (!wasKg) return step;
  const unit = step.loadUnit ?? loadUnitOf(athlete.units);
  const loadKg = loadToKg(loadFromKg(wasKg, unit) + direction * PLATE_STEP[unit], unit);
  const isPossible = Math.sign(loadKg) === Math.sign(wasKg) && Math.abs(loadKg) <= LIMITS.loadKg;
  return isPossible ? { ...step, loadKg, loadUnit: unit, loadKgBy: undefined } : step;
}

/** A long run steps by more than a short repeat does: about a twentieth, in round numbers. */
function strideOf({ field, value, grain }: VolumeDial): number {
  if (field === 'durationSec' && value >= 1800) return 300;
  return field === 'repeats' || field === 'sets' ? 1 : Math.max(1, Math.floor(value / 20 / grain)) * grain;
}

export function steppersOf(workout: Workout, athlete: Athlete): WorkoutStepper[] {
  const main = volumeDials(workout);
  return workout.blocks.flatMap((block, blockIndex) => {
    const own = main.filter((dial) => dial.blockIndex === blockIndex);
    const isCounted = own.every(({ field }) => field === 'repeats' || field === 'sets');
    const dials = [...own, ...(isCounted ? amountDials(workout, blockIndex) : [])];
    const steppersAt = (stepIndex: number | undefined, step?: Step): WorkoutStepper[] =>
      dials
        .filter((dial) => dial.stepIndex === stepIndex)
        .map((dial) => ({
          place: [blockIndex, stepIndex].join(),
          field: dial.field,
          value: dial.value,
          block,
          step,
          stepped(direction) {
            const stride = strideOf(inOwnUnits(dial, workout, athlete));
            return withDial(workout, dial, (roundTo(dial.value / stride, 0) + direction) * stride);
          },
        }));
    const loadStepper = (step: Step, stepIndex: number): WorkoutStepper => ({
      place: [blockIndex, stepIndex].join(),
      field: 'load',
      block,
      step,
      stepped: (direction) =>
        mapWorkSteps(workout, (each) => (each === step ? withLoadStepped(step, direction, athlete) : each)),
    });
    return [
      ...steppersAt(undefined),
      ...block.steps.flatMap((step, stepIndex) => {
        const hasLoad = isWorkStep(step) && (percentTargetOf(step) ?? athleteLoadKg(step, athlete));
        return [...steppersAt(stepIndex, step), ...(hasLoad ? [loadStepper(step, stepIndex)] : [])];
      }),
    ];
  });
}

/** The steps that differ between two versions of a workout, as they are in each. */
export function changedSteps(before: Workout, after: Workout): [Step, Step][] {
  const [was = [], now = []] = [before, after].map(({ blocks }) => blocks.flatMap(({ steps }) => steps));
  return now.flatMap((step, at): [Step, Step][] =>
    was[at] && JSON.stringify(step) !== JSON.stringify(was[at]) ? [[was[at], step]] : [],
  );
}
