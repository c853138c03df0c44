import type { PlannedWorkout, PlanStatus } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Tag, type IconName } from '@/components/ui';
import { workoutText } from '@/i18n/en/workout-view';
import { useRecords } from '@/store';
import type { Tone } from '@/theme';

export const STATUS_MARKS: Record<PlanStatus, { icon: IconName; tone: Tone } | undefined> = {
  planned: undefined,
  adapted: { icon: 'tune-variant', tone: 'caution' },
  completed: { icon: 'check', tone: 'good' },
  skipped: { icon: 'debug-step-over', tone: 'softInk' },
  missed: { icon: 'close', tone: 'bad' },
};

export const statusName = (status: PlanStatus): string => workoutText(status);

export function PlanStatusTag({ status }: { status: PlanStatus }): ReactNode {
  const mark = STATUS_MARKS[status];
  return mark && <Tag label={statusName(status)} {...mark} />;
}

/** Who assigned a plan, or nothing for the athlete's own. */
export function useCoachLabel({ assignedBy }: Pick<PlannedWorkout, 'assignedBy'>): string | undefined {
  const name = useRecords('coachLink').find((link) => link.coachId === assignedBy)?.coachName;
  return assignedBy && (name ? workoutText('fromNamedCoach', { name }) : workoutText('fromCoach'));
}
