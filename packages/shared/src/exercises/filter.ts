import type { ExerciseFacts, Modality } from './facts';

/** Choices within one kind widen the list; each further kind narrows it. */
export interface TagFilters {
  muscles?: readonly string[];
  sports?: readonly string[];
  equipment?: readonly string[];
}

const hasAny = (tags: readonly string[], wanted: readonly string[] = []): boolean =>
  wanted.length === 0 || wanted.some((tag) => tags.includes(tag));

export const hasFilters = ({ muscles, sports, equipment }: TagFilters): boolean =>
  [muscles, sports, equipment].some((tags) => tags?.length);

export function exercisesTagged<Item extends ExerciseFacts>(
  exercises: readonly Item[],
  filters: TagFilters,
): readonly Item[] {
  if (!hasFilters(filters)) return exercises;
  return exercises.filter(
    (exercise) =>
      hasAny(exercise.muscleGroups, filters.muscles) &&
      hasAny(exercise.sports, filters.sports) &&
      hasAny(exercise.equipment, filters.equipment),
  );
}

/** Whether someone who has `available` has all that the exercise takes. */
export function canDoWith(exercise: ExerciseFacts, available: readonly string[]): boolean {
  return exercise.equipment.every((item) => item === 'bodyweight' || available.includes(item));
}

/** A custom exercise states no modality, so it follows from its pattern and measure. */
export function modalityOf(exercise: ExerciseFacts & { modality?: Modality }): Modality {
  if (exercise.modality) return exercise.modality;
  if (exercise.pattern === 'engine' || exercise.measure === 'distance') return 'engine';
  return exercise.measure === 'reps' || exercise.measure === 'time' ? 'gymnastics' : 'weightlifting';
}
