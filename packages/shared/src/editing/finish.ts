import { findExercise } from '../exercises';
import type { Athlete, Block, Step, Workout } from '../records';
import { formatDistance, formatDuration } from '../units';
import { isWorkStep, resolveStep, sportOfStep, workoutTotals } from '../workout';

/** What fits on one line of a phone's header. */
const MAX_LISTED_CHARS = 18;

function intervalTitle(step: Step, block: Block, workout: Workout, { units }: Athlete): string {
  const times = block.repeats * (block.sets ?? 1) * (step.sets ?? 1);
  const context = { units, sport: sportOfStep(step, workout.sport), pool: workout.pool };
  const amount = step.distanceM
    ? formatDistance(step.distanceM, context)
    : formatDuration(step.durationSec ?? 0);
  return times > 1 ? `${times} × ${amount}` : amount;
}

/** A name from the main work, for a workout that was given none: `6 × 800 m`, `Back squat +2`, `Bike, run`. */
export function titleFromContent(workout: Workout, athlete: Athlete): string | undefined {
  const work = workout.blocks.flatMap((block) =>
    block.steps.filter(isWorkStep).map((step) => ({ step, block })),
  );
  const names = new Set(
    work.flatMap(
      ({ step }) =>
        (step.kind === 'exercise' && findExercise(step.exerciseId, workout.exercises)?.name) || [],
    ),
  );
  const [first, second] = names;
  const listed = second && `${first}, ${second}`.length <= MAX_LISTED_CHARS ? [first, second] : [first];
  const more = names.size - listed.length;
  if (first) return listed.join(', ').slice(0, 100) + (more > 0 ? ` +${more}` : '');
  const measured = work.filter(({ step }) => step.distanceM ?? step.durationSec);
  const main =
    measured.find(({ step, block }) => block.repeats > 1 || (block.sets ?? step.sets)) ?? measured[0];
  const isOneSport = new Set(measured.map(({ step }) => step.sport)).size === 1;
  if (!main) return undefined;
  if (isOneSport)
    return intervalTitle(resolveStep(main.step, workout, athlete), main.block, workout, athlete);
  const legs = [...new Set(measured.map(({ step }) => sportOfStep(step, workout.sport)))].join(', ');
  return legs.charAt(0).toUpperCase() + legs.slice(1);
}

/** What a score measures. Loads are left out, since a result says whether it was scaled. */
function scoredWork({ blocks }: Workout): string {
  const scored = blocks.filter(({ score, joined }) => score ?? joined);
  return JSON.stringify(
    scored.map(({ score, capSec, repeats, sets = 1, repScheme, steps }) => [
      [score, score === 'time' || capSec, repeats, sets, repScheme],
      steps.map((step) => [
        step.exerciseId,
        step.sets ?? 1,
        step.reps,
        step.distanceM,
        step.durationSec,
        step.calories,
      ]),
    ]),
  );
}

/** Fran with fewer reps is another workout, and must not set a record for Fran. */
export function withoutChangedBenchmark(edited: Workout, original: Workout): Workout {
  const { benchmarkId, ...unmarked } = edited;
  return benchmarkId === original.benchmarkId && scoredWork(edited) !== scoredWork(original)
    ? unmarked
    : edited;
}

/** The workout as it is saved: without empty blocks, and with its estimate. */
export function finishedWorkout(workout: Workout, athlete: Athlete): Workout & { estDurationSec: number } {
  const filled = { ...workout, blocks: workout.blocks.filter(({ steps }) => steps.length > 0) };
  return { ...filled, estDurationSec: workoutTotals(filled, athlete).durationSec };
}
