import { findExercise, nameWords } from '../exercises';
import type { Workout } from '../records';

const wordsByWorkout = new WeakMap<Workout, string[]>();

function wordsOf(workout: Workout): string[] {
  const names = (): (string | undefined)[] =>
    workout.blocks.flatMap((block) =>
      block.steps.map((step) => findExercise(step.exerciseId, workout.exercises)?.name),
    );
  const words =
    wordsByWorkout.get(workout) ??
    nameWords([workout.title, workout.sport, workout.note, ...names()].join(' '));
  wordsByWorkout.set(workout, words);
  return words;
}

/** Those in whose title, sport, note or exercises each word of the query begins a word. */
export function searchWorkouts<W extends Workout>(workouts: readonly W[], query: string): readonly W[] {
  const wanted = nameWords(query);
  if (wanted.length === 0) return workouts;
  return workouts.filter((workout) =>
    wanted.every((start) => wordsOf(workout).some((word) => word.startsWith(start))),
  );
}
