import type { DatedWorkout } from '../calendar';
import type { Workout } from '../records';

const withSortedKeys = (_: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const contentOf = ({ sport, title, blocks, pool, note }: Workout): string =>
  JSON.stringify([sport, title, blocks, pool, note], withSortedKeys);

/** Whether the athlete is asked for the same thing. Ids and estimates do not count. */
export const isSameWorkout = (a: Workout, b: Workout): boolean => a === b || contentOf(a) === contentOf(b);

export const isSameDated = (a: DatedWorkout, b: DatedWorkout): boolean =>
  a.date === b.date && isSameWorkout(a.workout, b.workout);
