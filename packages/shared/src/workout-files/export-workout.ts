import type { Athlete, Sport, Workout } from '../records';
import type { ExportLoss } from './file-steps';
import { fitWorkout } from './fit-workout';
import { zwoWorkout } from './zwo-workout';

export type WorkoutFormat = 'fit' | 'zwo';

export const WORKOUT_FORMATS: Record<Sport, readonly WorkoutFormat[]> = {
  run: ['fit'],
  bike: ['fit', 'zwo'],
  swim: ['fit'],
  gym: [],
  crossfit: [],
  hyrox: [],
  functional: [],
  triathlon: [],
};

export interface WorkoutFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  losses: ExportLoss[];
}

/** Plain letters only: watches and trainers read files from the oldest of file systems. */
const fileStem = (title: string): string =>
  title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    ?.join('-')
    .slice(0, 40) ?? 'workout';

/** The workout with this athlete's targets, for a watch (`fit`) or a trainer app (`zwo`). */
export function exportWorkout(
  workout: Workout,
  format: WorkoutFormat,
  athlete: Athlete,
  nowMs: number,
): WorkoutFile {
  if (!WORKOUT_FORMATS[workout.sport].includes(format))
    throw new RangeError(`A ${workout.sport} workout cannot be exported as ${format}.`);
  const losses = new Set<ExportLoss>();
  const bytes =
    format === 'fit'
      ? fitWorkout(workout, athlete, nowMs, losses)
      : new TextEncoder().encode(zwoWorkout(workout, athlete, losses));
  return {
    name: `${fileStem(workout.title)}.${format}`,
    mimeType: format === 'fit' ? 'application/vnd.ant.fit' : 'application/octet-stream',
    bytes,
    losses: [...losses],
  };
}
