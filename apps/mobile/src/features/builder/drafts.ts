import type { Workout } from '@multisport/shared/records';
import { readDeviceValue, setDeviceValue, useAccountPhase } from '@/store';

export interface Draft {
  workout: Workout;
  /** As it was typed. It is dropped when the form changes the workout. */
  text?: string;
  isTextShown?: boolean;
}

/** Each thing that can be edited has a draft of its own, so that one never overwrites another. */
export type DraftKey =
  'new' | 'copy' | `lent:${string}` | `template:${string}` | `plan:${string}` | `program:${string}`;

export const readDraft = (key: DraftKey): Draft | undefined => readDeviceValue<Draft>(`builderDraft:${key}`);

/** The builder also tidies up as it closes, which an expired sign-in may have caused. */
export function keepWhileSignedIn(name: string, value: unknown): void {
  if (useAccountPhase.getState().name === 'signedIn') setDeviceValue(name, value);
}

export const keepDraft = (key: DraftKey, draft: Draft | undefined): void =>
  keepWhileSignedIn(`builderDraft:${key}`, draft);
