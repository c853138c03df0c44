import { newExerciseStep } from '@multisport/shared/editing';
import type { ExerciseFacts } from '@multisport/shared/exercises';
import { lastTimeSets, visitsByExercise } from '@multisport/shared/progression';
import { LIMITS, type Exercise } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { ExercisePicker } from '@/features/library';
import { playerText as t } from '@/i18n/en/player';
import { useReplicaState, useWholeHistory } from '@/store';
import { act, useStart } from '../engine/store';
import { closeOverlay } from '../overlay';

/** Read when it is picked, since the picker may have made it a moment ago. */
const ownExercise = (id: string): Exercise | undefined => useReplicaState.getState().records.exercise.get(id);

export function AddExercise(): ReactNode {
  const { workout } = useStart();
  const history = useWholeHistory();
  const add = (exercises: readonly ExerciseFacts[]): void => {
    const visits = visitsByExercise(history ?? []);
    for (const exercise of exercises) {
      const usual = newExerciseStep(exercise, workout);
      const last = lastTimeSets(visits.get(exercise.id) ?? []);
      const asLastTime = last[0] && {
        sets: Math.min(last.length, LIMITS.repeats),
        reps: usual.reps && last[0].reps,
      };
      act({ type: 'addStep', step: { ...usual, ...asLastTime }, custom: ownExercise(exercise.id) });
    }
  };
  return (
    <ExercisePicker
      multiple
      sport={workout.sport}
      title={t('addExercise')}
      onPick={add}
      onClose={closeOverlay}
    />
  );
}

export function SwapExercise({ cardId }: { cardId: string }): ReactNode {
  const { sport } = useStart().workout;
  const swap = ([exercise]: readonly ExerciseFacts[]): void => {
    if (exercise) act({ type: 'swap', cardId, exerciseId: exercise.id, custom: ownExercise(exercise.id) });
  };
  return <ExercisePicker sport={sport} title={t('swapExercise')} onPick={swap} onClose={closeOverlay} />;
}
