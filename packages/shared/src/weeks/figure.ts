import type { Session } from '../records';
import { sessionDate } from '../training';
import type { LocalDate } from '../units';
import type { Entry, PlannedEntry, WeekSpan } from './span';
import { sumOf } from './sums';
import type { TrainingLog } from './training-log';

export type FigureId =
  | 'time'
  | 'load'
  | 'workouts'
  | 'hardSets'
  | 'tonnage'
  | 'liftRecords'
  | 'runDistance'
  | 'longRun'
  | 'easyShare'
  | 'rideTime'
  | 'stress'
  | 'workKj'
  | 'swimDistance'
  | 'swims'
  | 'mainSetPace'
  | 'rxShare'
  | 'wodRecords'
  | 'offStation'
  | 'weeksToRace'
  | 'workTime'
  | 'triathlonTime'
  | 'swimShare'
  | 'bikeShare'
  | 'runShare'
  | 'bricks';

/** Nothing where the Session does not say, which is not the same as zero. */
type AmountOf = (session: Session, log: TrainingLog) => number | undefined;

/** How a figure follows from Sessions: a sum, a largest value, or one sum `per` another. */
export interface Gauge {
  id: FigureId;
  of: AmountOf;
  per?: AmountOf;
  takesLargest?: boolean;
  /** No plan states it, as with records. */
  isUnplanned?: boolean;
}

export interface Figure {
  id: FigureId;
  /** Nothing when it cannot be known. */
  value?: number;
  planned?: number;
  /** The mean of the four weeks before. */
  usual?: number;
  /** The Sessions behind it, each with its own value if it has one. */
  parts: (Entry & { value?: number })[];
}

export function readGauge(gauge: Gauge, entries: readonly Entry[], log: TrainingLog): number | undefined {
  const known = entries.flatMap(({ session }) => {
    const amount = gauge.of(session, log);
    return amount === undefined ? [] : [{ amount, per: gauge.per?.(session, log) }];
  });
  if (known.length === 0) return entries.length > 0 || gauge.per || gauge.takesLargest ? undefined : 0;
  if (gauge.takesLargest) return known.reduce((largest, { amount }) => Math.max(largest, amount), 0);
  const total = sumOf(known, ({ amount }) => amount);
  if (!gauge.per) return total;
  const whole = sumOf(known, ({ per }) => per);
  return whole > 0 ? total / whole : undefined;
}

export function figureOf(gauge: Gauge, { log, done, planned, earlier }: WeekSpan): Figure {
  const before = earlier.map((week) => readGauge(gauge, week, log)).filter((value) => value !== undefined);
  const isPlanned = planned.length > 0 && !gauge.isUnplanned;
  return {
    id: gauge.id,
    value: readGauge(gauge, done, log),
    planned: (isPlanned && readGauge(gauge, planned, log)) || undefined,
    usual: before.length > 0 ? sumOf(before, (value) => value) / before.length : undefined,
    parts: done.map((entry) => ({ ...entry, value: readGauge(gauge, [entry], log) })),
  };
}

/** What every week has. A headline is one figure, or several that are read together, as a split is. */
export interface WeekBase {
  dates: LocalDate[];
  today: LocalDate;
  headlines: Figure[][];
  done: Entry[];
  planned: PlannedEntry[];
}

export function baseOf(span: WeekSpan, gauges: readonly (Gauge | Gauge[])[]): WeekBase {
  const { dates, today, done, planned } = span;
  const headlines = gauges.map((headline) => [headline].flat().map((gauge) => figureOf(gauge, span)));
  return { dates, today, done, planned, headlines };
}

/** Legs that were recorded apart are the one workout that they completed, which its first leg counts. */
const isLaterLeg = (session: Session, log: TrainingLog): boolean =>
  log
    .plansOn(sessionDate(session, log.athlete.timeZone))
    .some(({ legSessionIds = [] }) => legSessionIds.indexOf(session.id) > 0);

export const WORKOUTS: Gauge = { id: 'workouts', of: (session, log) => (isLaterLeg(session, log) ? 0 : 1) };
export const TIME: Gauge = { id: 'time', of: (session) => session.durationSec };
export const LOAD: Gauge = { id: 'load', of: (session) => session.loadScore };
