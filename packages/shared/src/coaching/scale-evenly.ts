import type { Athlete, Workout } from '../records';
import { roundTo } from '../units';
import { amountDials, isEnduranceSport, volumeDials, withDial, type VolumeDial } from '../workout';
import { inOwnUnits } from './own-units';

/** How far whole repeats may stray from the share that was asked for. */
const TOLERANCE = 0.1;

const isCount = ({ field }: VolumeDial): boolean => field === 'repeats' || field === 'sets';
const scaledValue = ({ value, grain }: VolumeDial, factor: number): number =>
  roundTo((value * factor) / grain, 0) * grain;

/**
 * Scales a workout as a whole. Rounding each lift alone would halve every pair of sets, so what one lift's
 * rounding takes too much, the next gives back. Too few repeats to divide, as in 2 × 20 min, change their length.
 */
export function scaleEvenly(workout: Workout, factor: number, athlete: Athlete): Workout {
  const own = (dial: VolumeDial): VolumeDial => inOwnUnits(dial, workout, athlete);
  const dials = volumeDials(workout).map(own);
  const counts = dials.filter(isCount);
  const values = new Map(dials.map((dial) => [dial, scaledValue(dial, factor)]));
  let [written, given] = [0, 0];
  for (const dial of counts) {
    written += dial.value;
    const value = Math.max(1, roundTo(written * factor, 0) - given);
    values.set(dial, value);
    given += value;
  }

  const isCoarse = given === written || roundTo(Math.abs(given / written - factor), 2) > TOLERANCE;
  const lengths = workout.blocks.flatMap((_, blockIndex) => amountDials(workout, blockIndex).map(own));
  if (written > 0 && isCoarse && isEnduranceSport(workout.sport) && lengths.length > 0)
    return lengths.reduce((scaled, dial) => withDial(scaled, dial, scaledValue(dial, factor)), workout);
  return [...values].reduce((scaled, [dial, value]) => withDial(scaled, dial, value), workout);
}
