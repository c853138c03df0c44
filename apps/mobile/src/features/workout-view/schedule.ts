import type { Athlete, PlannedWorkout, Workout, WorkoutTemplate } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { workoutTotals } from '@multisport/shared/workout';
import { newId } from '@/platform/ids';
import { currentUser, saveRecord, saveRecords } from '@/store';

type PlanDraft = { workout: Workout; date: LocalDate } & Pick<PlannedWorkout, 'programId' | 'programTitle'>;

export const withEstimate = <W extends Workout>(
  workout: W,
  athlete: Athlete,
): W & { estDurationSec: number } => ({
  ...workout,
  estDurationSec: workoutTotals(workout, athlete).durationSec,
});

/** Puts workouts on the user's own calendar. To undo, remove the plans that come back. */
export function scheduleWorkouts(drafts: readonly PlanDraft[]): PlannedWorkout[] {
  const user = currentUser();
  const plans = drafts.map(({ workout, ...place }): PlannedWorkout => ({
    id: newId(),
    athleteId: user.id,
    status: 'planned',
    templateSnapshot: withEstimate(workout, user),
    ...place,
  }));
  saveRecords('plannedWorkout', plans);
  return plans;
}

export function saveAsNewTemplate(workout: Workout): WorkoutTemplate {
  const user = currentUser();
  const template = {
    ...withEstimate(workout, user),
    id: newId(),
    ownerId: user.id,
    source: workout.source ?? 'manual',
  };
  saveRecord('workoutTemplate', template);
  return template;
}
