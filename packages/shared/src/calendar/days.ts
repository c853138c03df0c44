import type { Athlete, PlannedWorkout, SessionSummary, Sport } from '../records';
import { groupBy, sessionDate, sessionIdsOf } from '../training';
import { datesFrom, daysBetween, shiftDate, weekStartOf, type LocalDate } from '../units';
import { passesSportFilter } from '../workout';

/** A plan, a Session, or a plan with the Sessions that completed it that day. */
export interface DayEntry {
  id: string;
  sport: Sport;
  plan?: PlannedWorkout;
  sessions: SessionSummary[];
}

export interface AgendaDay {
  date: LocalDate;
  entries: DayEntry[];
}

interface AgendaInput {
  /** Settled, so that each names its Session. */
  plans: readonly PlannedWorkout[];
  sessions: readonly SessionSummary[];
  athlete: Athlete;
  sport?: Sport;
}

/** Plan and actual together. A Session done on another day than its plan stands on the day that it was done. */
export function agendaDays(
  first: LocalDate,
  dayCount: number,
  { plans, sessions, athlete, sport }: AgendaInput,
): AgendaDay[] {
  const plansByDate = groupBy(plans, (plan) => plan.date);
  const sessionsByDate = groupBy(sessions, (session) => sessionDate(session, athlete.timeZone));

  return datesFrom(first, dayCount).map((date) => {
    const done = [...(sessionsByDate.get(date) ?? [])].sort(
      (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt),
    );
    const planned = (plansByDate.get(date) ?? []).map((plan): DayEntry => ({
      id: plan.id,
      sport: plan.templateSnapshot.sport,
      plan,
      sessions: done.filter((session) => sessionIdsOf(plan).includes(session.id)),
    }));
    const unplanned = done
      .filter((session) => !planned.some((entry) => entry.sessions.includes(session)))
      .map((session): DayEntry => ({ id: session.id, sport: session.sport, sessions: [session] }));
    return {
      date,
      entries: [...planned, ...unplanned].filter((entry) => passesSportFilter(entry.sport, sport)),
    };
  });
}

/** The first of the month that lies `months` from the date's. */
export function shiftMonth(date: LocalDate, months: number): LocalDate {
  return new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months))
    .toISOString()
    .slice(0, 10);
}

/** The whole weeks that cover the date's week or month. */
export function spanAround(
  date: LocalDate,
  span: 'week' | 'month',
  weekStartsOn?: number,
): { first: LocalDate; last: LocalDate; dayCount: number } {
  const first = weekStartOf(span === 'week' ? date : shiftMonth(date, 0), weekStartsOn);
  const last = shiftDate(
    span === 'week' ? first : weekStartOf(shiftDate(shiftMonth(date, 1), -1), weekStartsOn),
    6,
  );
  return { first, last, dayCount: daysBetween(first, last) + 1 };
}
