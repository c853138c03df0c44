import type { Athlete, PlanChange, PlannedWorkout } from '@multisport/shared/records';
import { writtenWorkoutOf } from '@multisport/shared/calendar';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachedText as t } from '@/i18n/en/coached';
import { differenceOf, differenceText } from '../workout-wording';

/** `New`, `Removed`, or `Moved from Tue 12 Jan · 6 × 800 m → 4 × 800 m`. */
export function changeText(
  { kind, before }: PlanChange,
  plan: PlannedWorkout | null | undefined,
  athlete: Athlete,
): string {
  if (kind !== 'changed') return t(kind);
  if (!before || !plan) return '';
  const difference = differenceOf(before.workout, writtenWorkoutOf(plan), athlete);
  return joinParts(
    before.date !== plan.date && t('movedFrom', { day: dateText(before.date) }),
    difference && differenceText(difference),
  );
}
