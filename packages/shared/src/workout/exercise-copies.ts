import { findExercise } from '../exercises';
import type { Exercise, Workout } from '../records';

/** The workout with a copy of each custom exercise that it names, and of no other, so that it stands alone. */
export function withExerciseCopies(workout: Workout, custom: readonly Exercise[]): Workout {
  const { exercises: carried = [], ...bare } = workout;
  const ids = new Set<string>();
  for (const { steps, setRest } of workout.blocks) {
    for (const step of [...steps, setRest]) {
      if (step?.exerciseId && !findExercise(step.exerciseId)) ids.add(step.exerciseId);
    }
  }
  if (ids.size === 0) return bare;
  const named = [...carried, ...custom].filter(({ id }) => ids.has(id));
  const known = new Map(named.map((exercise) => [exercise.id, exercise]));
  const exercises = [...ids].flatMap((id) => known.get(id) ?? []);
  return exercises.length > 0 ? { ...bare, exercises } : bare;
}
