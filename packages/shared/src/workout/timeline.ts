import type { Athlete, Block, Workout } from '../records';
import { estimateWorkSec, sidesOf } from './estimate';
import { unrollWorkout, type UnrolledStep } from './unroll';

export interface TimedStep extends UnrolledStep {
  /** Estimated, and stretched or cut to fit a cap. */
  workSec: number;
  /** The step's rest, and any wait for the next send-off or minute. */
  waitSec: number;
  /** The part of the two that does not depend on the athlete's speed. */
  fixedSec: number;
}

const lengthSec = (steps: readonly TimedStep[]): number =>
  steps.reduce((sum, step) => sum + step.workSec + step.waitSec, 0);

/** Splits a list wherever `belongs` says that a step does not go with the one before. */
function runsOf(
  steps: readonly TimedStep[],
  belongs: (step: TimedStep, previous: TimedStep) => boolean,
): TimedStep[][] {
  const runs: TimedStep[][] = [];
  steps.forEach((step, index) => {
    const previous = steps[index - 1];
    if (previous && step.stepIndex >= 0 && previous.stepIndex >= 0 && belongs(step, previous))
      runs.at(-1)?.push(step);
    else runs.push([step]);
  });
  return runs.filter(([first]) => first?.stepIndex !== -1);
}

function scaleTo(steps: TimedStep[], totalSec: number): void {
  const currentSec = lengthSec(steps);
  for (const step of steps) {
    step.workSec = currentSec > 0 ? (step.workSec * totalSec) / currentSec : totalSec / steps.length;
    step.waitSec = currentSec > 0 ? (step.waitSec * totalSec) / currentSec : 0;
    step.fixedSec = Math.min(step.fixedSec, step.workSec + step.waitSec);
  }
}

function fixAll(steps: TimedStep[]): void {
  for (const step of steps) step.fixedSec = step.workSec + step.waitSec;
}

function fitRounds(steps: readonly TimedStep[], blocks: readonly Block[]): void {
  const sameRound = (a: TimedStep, b: TimedStep): boolean =>
    a.blockIndex === b.blockIndex && a.blockSet === b.blockSet && a.round === b.round;
  for (const round of runsOf(steps, sameRound)) {
    const last = round.at(-1);
    const everySec = last && blocks[last.blockIndex]?.everySec;
    if (!last || !everySec) continue;
    if (lengthSec(round) > everySec) scaleTo(round, everySec);
    else last.waitSec += everySec - lengthSec(round);
    fixAll(round);
  }
}

function fitCaps(steps: readonly TimedStep[], blocks: readonly Block[]): void {
  const sameClock = (step: TimedStep, previous: TimedStep): boolean =>
    step.blockIndex === previous.blockIndex
      ? step.blockSet === previous.blockSet
      : blocks[step.blockIndex]?.joined === true;
  for (const clock of runsOf(steps, sameClock)) {
    const onClock = blocks.slice(clock[0]?.blockIndex, (clock.at(-1)?.blockIndex ?? 0) + 1);
    const capSec = onClock.find((block) => block.capSec)?.capSec;
    if (!capSec) continue;
    const lastsItsCap = onClock.some(({ score }) => score !== undefined && score !== 'time');
    if (lastsItsCap || lengthSec(clock) > capSec) scaleTo(clock, capSec);
    if (lastsItsCap) fixAll(clock);
  }
}

/** The unrolled steps with the time that each is expected to take. Together they make the workout's duration. */
export function workoutTimeline(workout: Workout, athlete: Athlete = {}): TimedStep[] {
  const steps = unrollWorkout(workout, athlete).map((played, index, all): TimedStep => {
    const { everySec, durationSec = 0, restSec = 0 } = played.step;
    const workSec = Math.min(estimateWorkSec(played, athlete, all[index - 1]), everySec ?? Infinity);
    return Object.assign(played, {
      workSec,
      waitSec: (everySec ? everySec - workSec : 0) + restSec,
      fixedSec: (everySec ?? durationSec * sidesOf(played.exercise)) + restSec,
    });
  });
  if (workout.blocks.some(({ everySec }) => everySec)) fitRounds(steps, workout.blocks);
  if (workout.blocks.some(({ capSec }) => capSec)) fitCaps(steps, workout.blocks);
  return steps;
}
