import type { Exercise, Measure, Muscle, Pattern } from '../records';

/** What the rules need of an exercise. Its text and media are kept apart, since they load on demand. */
export type ExerciseFacts = Omit<Exercise, 'imageUrls' | 'videoUrl' | 'instructions' | 'formCues'>;

export const EQUIPMENT = [
  'bodyweight',
  'barbell',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'band',
  'bench',
  'pull-up-bar',
  'dip-bars',
  'rings',
  'box',
  'ball',
  'sandbag',
  'sled',
  'jump-rope',
  'rope',
  'ab-wheel',
  'erg',
  'bike',
  'pool',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const MODALITIES = ['weightlifting', 'gymnastics', 'engine'] as const;
export type Modality = (typeof MODALITIES)[number];

export interface BuiltInExercise extends ExerciseFacts {
  muscleGroups: Muscle[];
  secondaryMuscles: Muscle[];
  /** Everything that it takes, the main implement first. */
  equipment: Equipment[];
  pattern: Pattern;
  measure: Measure;
  modality: Modality;
  aliases: string[];
}
