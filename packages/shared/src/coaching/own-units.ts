import type { Athlete, Workout } from '../records';
import { M_PER_MILE } from '../units';
import { sportOfStep, type VolumeDial } from '../workout';

/** Shorter repeats are run in metres everywhere. */
const SHORTEST_IN_MILES_M = 3 * M_PER_MILE;

/** An athlete who counts in miles gets a long run or ride in half miles, not in 500 m. */
export function inOwnUnits(dial: VolumeDial, workout: Workout, { units }: Athlete): VolumeDial {
  const step = workout.blocks[dial.blockIndex]?.steps[dial.stepIndex ?? -1];
  const isLong = dial.field === 'distanceM' && dial.value >= SHORTEST_IN_MILES_M;
  const isOnLand = step !== undefined && sportOfStep(step, workout.sport) !== 'swim';
  return units === 'imperial' && isLong && isOnLand ? { ...dial, grain: M_PER_MILE / 2 } : dial;
}
