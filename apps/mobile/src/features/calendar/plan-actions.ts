import { isChangeable, movedTo, type DatedWorkout } from '@multisport/shared/calendar';
import type { PlannedWorkout } from '@multisport/shared/records';
import { settlePlans } from '@multisport/shared/training';
import { localDateAt, type LocalDate } from '@multisport/shared/units';
import { showUndo } from '@/components/ui';
import { scheduleWorkouts, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { calendarText as t } from '@/i18n/en/calendar';
import { currentUser, readAllPlans, readWholeHistory, removeRecords, saveRecord, saveRecords } from '@/store';

export function movePlan(plan: PlannedWorkout, date: LocalDate): void {
  if (date === plan.date) return;
  saveRecord('plannedWorkout', movedTo(plan, date));
  showUndo(t('moved', { day: dateText(date) }), () => saveRecord('plannedWorkout', plan));
}

export function addToCalendar(
  drafts: readonly (DatedWorkout & Pick<PlannedWorkout, 'programId' | 'programTitle'>)[],
): void {
  const ids = scheduleWorkouts(drafts).map((plan) => plan.id);
  const [only] = drafts;
  const text =
    only && drafts.length === 1
      ? t('scheduled', { title: workoutTitle(only.workout), day: dateText(only.date) })
      : t('added', { count: drafts.length });
  showUndo(text, () => removeRecords('plannedWorkout', ids));
}

export function removePlans(plans: readonly PlannedWorkout[]): void {
  removeRecords(
    'plannedWorkout',
    plans.map((plan) => plan.id),
  );
  showUndo(t('removed', { count: plans.length }), () => saveRecords('plannedWorkout', plans));
}

export async function removeScheduledProgram(programId: string): Promise<void> {
  const user = currentUser();
  const plans = settlePlans(
    await readAllPlans(),
    await readWholeHistory(),
    localDateAt(Date.now(), user.timeZone),
    user,
  );
  removePlans(plans.filter((plan) => plan.programId === programId && isChangeable(plan)));
}

export const unskipPlan = ({ skipReason, ...plan }: PlannedWorkout): void =>
  saveRecord('plannedWorkout', { ...plan, status: 'planned' });

export function skipPlan(plan: PlannedWorkout, reason = ''): void {
  saveRecord('plannedWorkout', { ...plan, status: 'skipped', skipReason: reason.trim() || undefined });
  showUndo(t('skipped'), () => unskipPlan(plan));
}
