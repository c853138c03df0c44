import type { Exercise, Workout } from '../records';

/** The workout with a copy of each custom exercise that it names, and of no other, so that it stands alone. */
export function withExerciseCopies(workout: Workout, custom: readonly Exercise[]): Workout {
  const { exercises: carried = [], ...bare } = workout;
  const ids = new Set<string | undefined>();
  for (const { steps, setRest } of workout.blocks)
    for (const step of [...steps, setRest]) ids.add(step?.exerciseId);
  const isNamed = ({ id }: Exercise): boolean => ids.has(id);
  const named = new Map<string | undefined, Exercise>(
    [...carried.filter(isNamed), ...custom.filter(isNamed)].map((exercise) => [exercise.id, exercise]),
  );
  const exercises = [...ids].map((id) => named.get(id)).filter((exercise) => exercise !== undefined);
  return exercises.length > 0 ? { ...bare, exercises } : bare;
}
