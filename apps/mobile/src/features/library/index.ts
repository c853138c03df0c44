import { onDemand } from '@/components/ui';

export { ExercisePicture } from './exercise-picture';
export { useExerciseGuide } from './use-guides';

export const ExerciseLibrary = onDemand(async () => (await import('./exercise-library')).ExerciseLibrary);
export const ExercisePicker = onDemand(async () => (await import('./exercise-picker')).ExercisePicker);
export const ExerciseScreen = onDemand(async () => (await import('./exercise-screen')).ExerciseScreen);
