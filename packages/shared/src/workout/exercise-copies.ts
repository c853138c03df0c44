import type { Exercise, Workout } from '../records';

/** The workout with a copy of each custom exercise that it names, and of no other, so that it stands alone. */
export function withExerciseCopies(workout: Workout, custom: readonly Exercise[]): Workout {
  const { exercises: carried = [], ...bare } = workout;
  const known = new Map([...carried, ...custom].map((exercise) => [exercise.id, exercise]));
  const ids = new Set(
    workout.blocks.flatMap(({ steps, setRest }) => [...steps, setRest].map((step) => step?.exerciseId)),
  );
  const exercises = [...ids].flatMap((id) => known.get(id ?? '') ?? []);
  return exercises.length > 0 ? { ...bare, exercises } : bare;
}
