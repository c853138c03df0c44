import type { PlannedWorkout, Program, Workout } from '../records';
import { shiftDate, type LocalDate } from '../units';

export const MOST_REPEAT_WEEKS = 52;

export interface DatedWorkout {
  workout: Workout;
  date: LocalDate;
}

/** The workout as its planner wrote it. An adaptation belongs to its own day and is never copied. */
export const writtenWorkoutOf = (plan: PlannedWorkout): Workout =>
  plan.originalSnapshot ?? plan.templateSnapshot;

/** A coach's workout is the coach's to move or change, and a completed one is history. */
export const isChangeable = (plan: PlannedWorkout): boolean =>
  plan.assignedBy === undefined && plan.status !== 'completed';

export function movedTo(plan: PlannedWorkout, date: LocalDate): PlannedWorkout {
  const { originalSnapshot, adaptedReason, proposal, skipReason, ...kept } = plan;
  return { ...kept, templateSnapshot: writtenWorkoutOf(plan), date, status: 'planned' };
}

/** Copies on the same weekdays in each of the following weeks. */
export function weeklyCopies(plans: readonly PlannedWorkout[], weeks: number): DatedWorkout[] {
  return Array.from({ length: weeks }, (_, week) =>
    plans.map((plan) => ({ workout: writtenWorkoutOf(plan), date: shiftDate(plan.date, 7 * (week + 1)) })),
  ).flat();
}

export function programFrom(program: Pick<Program, 'days'>, start: LocalDate): DatedWorkout[] {
  return program.days.map(({ workout, dayOffset }) => ({ workout, date: shiftDate(start, dayOffset) }));
}

const weekOfDay = ({ dayOffset }: Program['days'][number]): number => Math.floor(dayOffset / 7);

export const programWeekCount = ({ days }: Pick<Program, 'days'>): number =>
  days.reduce((count, day) => Math.max(count, weekOfDay(day) + 1), 0);

/** Puts `copies` of one week in its place, moving the later weeks along: 0 removes it and 2 doubles it. */
export function withWeekCopies(days: Program['days'], week: number, copies: number): Program['days'] {
  return days.flatMap((day) => {
    if (weekOfDay(day) < week) return [day];
    if (weekOfDay(day) > week) return [{ ...day, dayOffset: day.dayOffset + 7 * (copies - 1) }];
    return Array.from({ length: copies }, (_, copy) => ({ ...day, dayOffset: day.dayOffset + 7 * copy }));
  });
}
