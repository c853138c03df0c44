import type { Workout } from '@multisport/shared/records';
import { router } from 'expo-router';
import { keepDraft } from './drafts';

/** Whoever waits for the workout that was lent to the builder. A restart forgets them. */
export const lender: { giveBack?: (edited: Workout | undefined) => void } = {};

/** Opens the builder on a workout and gives the edited one back, or `undefined` on Back. It stores nothing. */
export function editWorkout(workout: Workout): Promise<Workout | undefined> {
  lender.giveBack?.(undefined);
  keepDraft('lent', { workout });
  router.push({ pathname: '/builder', params: { draft: 'lent' } });
  return new Promise((resolve) => {
    lender.giveBack = (edited) => {
      lender.giveBack = undefined;
      keepDraft('lent', undefined);
      resolve(edited);
    };
  });
}

/** Opens the builder on a copy, which the user saves or schedules as their own. */
export function openBuilderOn({ id: _id, ownerId: _ownerId, ...workout }: Workout): void {
  keepDraft('copy', { workout });
  router.push({ pathname: '/builder', params: { draft: 'copy' } });
}
