import { SPORTS, type Session, type Sport } from '../records';
import { datesFrom, shiftDate, type LocalDate } from '../units';
import { baseOf, LOAD, TIME, WORKOUTS, type WeekBase } from './figure';
import {
  daysOf,
  isUsed,
  spanOf,
  talliesOf,
  type AmountsOf,
  type Day,
  type Tally,
  type WeekDates,
} from './span';
import { sumOf } from './sums';
import type { TrainingLog } from './training-log';

/** Mean daily load over the days that end on `date`. A mean is missing until the log is that long. */
export interface LoadBalance {
  date: LocalDate;
  over7Days?: number;
  over28Days?: number;
}

export interface OverviewWeek extends WeekBase {
  view: 'all';
  time: { days: Day<Sport>[]; sports: Tally<Sport>[] };
  load: { days: Day<Sport>[]; sports: Tally<Sport>[] };
  /** Up to six weeks of days, oldest first. */
  balance: LoadBalance[];
  estimatedLoads: number;
}

const BALANCE_DAYS = 42;
const LONG_DAYS = 28;
const SHORT_DAYS = 7;

function balanceUpTo(lastDate: LocalDate, log: TrainingLog): LoadBalance[] {
  const dayCount = BALANCE_DAYS + LONG_DAYS;
  const dates = datesFrom(shiftDate(lastDate, 1 - dayCount), dayCount).filter(
    (date) => date >= (log.dates[0] ?? '9'),
  );
  const loads = dates.map((date) => sumOf(log.sessionsOn(date), (session) => session.loadScore));
  const meanOver = (days: number, index: number): number | undefined =>
    index + 1 < days ? undefined : sumOf(loads.slice(index + 1 - days, index + 1), (load) => load) / days;
  return dates
    .map((date, index) => ({
      date,
      over7Days: meanOver(SHORT_DAYS, index),
      over28Days: meanOver(LONG_DAYS, index),
    }))
    .filter(({ over7Days }) => over7Days !== undefined)
    .slice(-BALANCE_DAYS);
}

/** Each Session counts once, under its own sport, whatever other weeks its steps reach. */
export function overviewWeek(log: TrainingLog, week: WeekDates): OverviewWeek {
  const span = spanOf(log, week, () => true);
  // Legs that were recorded apart fill the outline of the triathlon that they completed.
  const legIds = new Set(span.planned.flatMap(({ plan }) => plan.legSessionIds ?? []));
  const sportOf = ({ id, sport }: Session): Sport => (legIds.has(id) ? 'triathlon' : sport);
  const bySport = (amountsOf: AmountsOf<Sport>): OverviewWeek['time'] => ({
    days: daysOf(span, amountsOf),
    sports: talliesOf(span, SPORTS, amountsOf).filter(isUsed),
  });
  return {
    ...baseOf(span, [TIME, LOAD, WORKOUTS]),
    view: 'all',
    time: bySport((session) => ({ [sportOf(session)]: session.durationSec })),
    load: bySport((session) => ({ [sportOf(session)]: session.loadScore })),
    balance: balanceUpTo(span.asOf, log),
    estimatedLoads: span.done.filter(({ session }) => session.loadEstimated).length,
  };
}
