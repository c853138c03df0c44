import type { PlannedWorkout } from '../records';
import type { LocalDate } from '../units';

export interface Compliance {
  completed: number;
  due: number;
  /** Null while nothing is due. */
  percent: number | null;
}

/** Completed ÷ due so far, of settled plans. Today's workout is not due until it is done, skipped or the day ends. */
export function complianceOf(
  plans: readonly Pick<PlannedWorkout, 'date' | 'status'>[],
  today: LocalDate,
): Compliance {
  const completed = plans.filter(({ status }) => status === 'completed').length;
  const due = plans.filter(
    ({ date, status }) => date < today || status === 'completed' || (date === today && status === 'skipped'),
  ).length;
  return { completed, due, percent: due > 0 ? Math.round((100 * completed) / due) : null };
}
