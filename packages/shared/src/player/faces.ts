import type { Block, Step, Workout } from '../records';
import { isEnduranceSport, type UnrolledStep } from '../workout';
import type { Face } from './state';

/** An open exercise with a time is "as many as possible in that time"; an open interval ends on a tap. */
export const isTimed = (step: Step): boolean =>
  step.durationSec !== undefined && (step.kind === 'exercise' || !step.open);

const isPaced = ({ step, blockIndex }: UnrolledStep, workout: Workout): boolean =>
  isTimed(step) || Boolean(step.everySec ?? workout.blocks[blockIndex]?.everySec);

function faceOfStep(played: UnrolledStep, workout: Workout): Face {
  const { step, sport, blockIndex } = played;
  if (sport === 'swim') return 'swim';
  if (step.kind === 'interval') return 'interval';
  return (step.everySec ?? workout.blocks[blockIndex]?.everySec) ? 'paced' : 'sets';
}

/** The face that all the work on one clock shares, where the clock and not the single step decides it. */
function faceOfClock(
  work: readonly UnrolledStep[],
  { score, capSec }: Pick<Block, 'score' | 'capSec'>,
  workout: Workout,
): Face | undefined {
  const isRaceSport = workout.sport === 'hyrox' || workout.sport === 'triathlon';
  const hasTransition = work.some(({ step }) => step.role === 'transition');
  if (isRaceSport && work.length > 1 && (score === 'time' || hasTransition)) return 'race';
  if (work.every(({ step, sport }) => step.kind === 'interval' && isEnduranceSport(sport))) {
    if (isEnduranceSport(workout.sport) || score !== 'roundsReps') return undefined;
  }
  if (score === 'load') return undefined;
  if (work.every((played) => isPaced(played, workout))) {
    const isCircuit = workout.sport !== 'gym' && work.some(({ step }) => step.kind === 'exercise');
    const repeatsUntilCap = score === 'roundsReps' && capSec && work.every(({ step }) => isTimed(step));
    if (!repeatsUntilCap) return score || isCircuit ? 'paced' : undefined;
  }
  if (score === 'roundsReps' || (score === 'reps' && capSec)) return 'amrap';
  return score === 'time' || (capSec && !score) ? 'forTime' : undefined;
}

/** The face of each of the work steps on one clock. */
export function facesOnClock(
  work: readonly UnrolledStep[],
  clock: Pick<Block, 'score' | 'capSec'>,
  workout: Workout,
): Face[] {
  const shared = faceOfClock(work, clock, workout);
  return work.map((played) => shared ?? faceOfStep(played, workout));
}

/** These run against one clock, which starts after a lead-in. */
export const hasLeadIn = (face: Face): boolean => face !== 'sets' && face !== 'interval' && face !== 'leg';
