import type { ExerciseFacts } from '@multisport/shared/exercises';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ExerciseList } from './exercise-list';

const openExercise = ({ id }: ExerciseFacts): void =>
  router.push({ pathname: '/exercise/[id]', params: { id } });

/** For a `Screen` with `scroll={false}`. */
export function ExerciseLibrary(): ReactNode {
  return <ExerciseList offersArchived onPress={openExercise} />;
}
