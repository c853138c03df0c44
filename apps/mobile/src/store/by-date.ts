import type { PlannedWorkout, Session } from '@multisport/shared/records';
import { groupBy, sessionDate } from '@multisport/shared/training';
import { datesFrom, daysBetween, type LocalDate } from '@multisport/shared/units';
import { listOf } from './hooks';

type Days<T> = ReadonlyMap<LocalDate, readonly T[]>;

const between = <T>(days: Days<T>, from: LocalDate, to: LocalDate): T[] =>
  datesFrom(from, daysBetween(from, to) + 1).flatMap((date) => days.get(date) ?? []);

// Each index lasts while its collection is unchanged, so stepping through weeks does not read years of records again.
const planIndexes = new WeakMap<object, Days<PlannedWorkout>>();
const sessionIndexes = new WeakMap<
  object,
  { timeZone: string | undefined; days: Days<Session>; byPlanId: ReadonlyMap<string, readonly Session[]> }
>();

export function plansBetween(
  plans: ReadonlyMap<string, PlannedWorkout>,
  from: LocalDate,
  to: LocalDate,
): PlannedWorkout[] {
  const days = planIndexes.get(plans) ?? groupBy(listOf(plans), (plan) => plan.date);
  planIndexes.set(plans, days);
  return between(days, from, to);
}

/** The Sessions on these dates, and those on any date that were started from one of `plans`. In no order. */
export function sessionsBetween(
  sessions: ReadonlyMap<string, Session>,
  timeZone: string | undefined,
  [from, to]: [LocalDate, LocalDate],
  plans: readonly PlannedWorkout[] = [],
): Session[] {
  let index = sessionIndexes.get(sessions);
  if (!index || index.timeZone !== timeZone) {
    index = {
      timeZone,
      days: groupBy(listOf(sessions), (session) => sessionDate(session, timeZone)),
      byPlanId: groupBy(listOf(sessions), (session) => session.plannedWorkoutId ?? ''),
    };
    sessionIndexes.set(sessions, index);
  }
  const { days, byPlanId } = index;
  return [...new Set([...between(days, from, to), ...plans.flatMap(({ id }) => byPlanId.get(id) ?? [])])];
}
