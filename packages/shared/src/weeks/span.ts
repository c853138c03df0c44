import type { PlannedWorkout, Session } from '../records';
import { datesFrom, shiftDate, type LocalDate } from '../units';
import { plannedSession } from './planned';
import { mergeAmounts, type Amounts } from './sums';
import type { TrainingLog } from './training-log';

export interface Entry {
  date: LocalDate;
  session: Session;
}

/** A plan, with the Session that doing it as written would give. One rule then measures plan and actual alike. */
export interface PlannedEntry extends Entry {
  plan: PlannedWorkout;
}

export type Belongs = (session: Session) => boolean;

export function entriesOn(dates: readonly LocalDate[], log: TrainingLog, belongs: Belongs): Entry[] {
  return dates.flatMap((date) =>
    log
      .sessionsOn(date)
      .filter(belongs)
      .map((session) => ({ date, session })),
  );
}

/** Which week, and the athlete's own date. */
export interface WeekDates {
  weekStart: LocalDate;
  today: LocalDate;
}

/** What one view holds of one week. */
export interface WeekSpan extends WeekDates {
  log: TrainingLog;
  dates: LocalDate[];
  /** The week's last day, or today in a week that has not ended. */
  asOf: LocalDate;
  done: Entry[];
  planned: PlannedEntry[];
  /** Up to four weeks before this one, leaving out any from before the log began or not yet over. */
  earlier: Entry[][];
}

const WEEKS_COMPARED = 4;

export function spanOf(log: TrainingLog, { weekStart, today }: WeekDates, belongs: Belongs): WeekSpan {
  const dates = datesFrom(weekStart, 7);
  const lastDay = shiftDate(weekStart, 6);
  const firstLogged = log.dates[0] ?? weekStart;
  return {
    log,
    weekStart,
    today,
    dates,
    asOf: lastDay < today ? lastDay : today,
    done: entriesOn(dates, log, belongs),
    planned: dates
      .flatMap((date) =>
        log.plansOn(date).map((plan) => ({ date, plan, session: plannedSession(plan, log.athlete) })),
      )
      .filter(({ session }) => belongs(session)),
    earlier: Array.from({ length: WEEKS_COMPARED }, (_, back) => shiftDate(weekStart, -7 * back - 1))
      .filter((weekEnd) => weekEnd >= firstLogged && weekEnd < today)
      .map((weekEnd) => entriesOn(datesFrom(shiftDate(weekEnd, -6), 7), log, belongs)),
  };
}

export const isStillPlanned = ({ plan }: PlannedEntry): boolean =>
  plan.status === 'planned' || plan.status === 'adapted';

/** Nothing where the Session does not say. */
export type AmountsOf<K extends string | number> = (
  session: Session,
  log: TrainingLog,
) => Amounts<K> | undefined;

export interface Day<K extends string | number> {
  date: LocalDate;
  done: Amounts<K>;
  planned: Amounts<K>;
  /** There was a Session, and it does not say how much. That is not a zero. */
  isUnmeasured: boolean;
}

export function daysOf<K extends string | number>(span: WeekSpan, amountsOf: AmountsOf<K>): Day<K>[] {
  return span.dates.map((date) => {
    const on = (entries: readonly Entry[]): (Amounts<K> | undefined)[] =>
      entries.filter((entry) => entry.date === date).map(({ session }) => amountsOf(session, span.log));
    const done = on(span.done);
    return {
      date,
      done: mergeAmounts(done),
      planned: mergeAmounts(on(span.planned)),
      isUnmeasured: done.length > 0 && done.every((amounts) => amounts === undefined),
    };
  });
}

export interface Tally<K> {
  kind: K;
  done: number;
  planned: number;
  /** The part of the plan that is neither done, skipped nor missed. */
  stillPlanned: number;
}

/** The week's amounts for each of `kinds`, in that order. */
export function talliesOf<K extends string | number>(
  span: WeekSpan,
  kinds: readonly K[],
  amountsOf: AmountsOf<K>,
): Tally<K>[] {
  const over = (entries: readonly Entry[]): Amounts<K> =>
    mergeAmounts(entries.map(({ session }) => amountsOf(session, span.log)));
  const [done, planned, open] = [
    over(span.done),
    over(span.planned),
    over(span.planned.filter(isStillPlanned)),
  ];
  return kinds.map((kind) => ({
    kind,
    done: done[kind] ?? 0,
    planned: planned[kind] ?? 0,
    stillPlanned: open[kind] ?? 0,
  }));
}

export const isUsed = ({ done, planned }: Tally<unknown>): boolean => done > 0 || planned > 0;
