import type { Exercise } from '../records';

export type ExerciseGuide = Pick<Exercise, 'instructions' | 'formCues'>;

/** By exercise id. */
export type GuideTexts = Record<string, readonly [instructions: string, ...formCues: string[]]>;
