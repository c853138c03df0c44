import type { Workout } from '@multisport/shared/records';
import { router } from 'expo-router';
import { keepDraft } from './drafts';

/** Opens the builder on a copy, which the user saves or schedules as their own. */
export function openBuilderOn({ id: _id, ownerId: _ownerId, ...workout }: Workout): void {
  keepDraft('copy', { workout });
  router.push({ pathname: '/builder', params: { draft: 'copy' } });
}
