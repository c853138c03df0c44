export type { ExerciseGuide } from './guide';
export * from './media';
export * from './texts';
