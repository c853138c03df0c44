import { BUILT_IN_EXERCISES } from './catalog';
import type { ExerciseFacts } from './facts';

const builtInById = new Map(BUILT_IN_EXERCISES.map((exercise) => [exercise.id, exercise]));

/** `custom` is the user's own exercises, or the copies that a workout carries. */
export function findExercise(
  id: string | undefined,
  custom: readonly ExerciseFacts[] = [],
): ExerciseFacts | undefined {
  if (id === undefined) return undefined;
  return builtInById.get(id) ?? custom.find((exercise) => exercise.id === id);
}
