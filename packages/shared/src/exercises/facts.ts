import type { Exercise } from '../records';

/** What the rules need of an exercise. Its text and media are kept apart, since they load on demand. */
export type ExerciseFacts = Omit<Exercise, 'imageUrls' | 'videoUrl' | 'instructions' | 'formCues'>;
