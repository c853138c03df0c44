import { beats, type DatedMark, type MarkKind, type NewBest } from '../bests';
import { SPORTS, type Sport, type Thresholds } from '../records';
import { shiftDate, weekStartOf, type LocalDate } from '../units';
import { readGauge, type FigureId, type Gauge } from './figure';
import { RACES } from './races';
import { entriesOn, type Entry } from './span';
import { recordsSetIn, type TrainingLog } from './training-log';
import { VIEWS, type View } from './views';

export const RANGES = ['twelveWeeks', 'year', 'allTime'] as const;
export type Range = (typeof RANGES)[number];

interface SportAmount {
  sport: Sport;
  value: number;
}

export interface VolumeTrend {
  id: FigureId;
  step: 'week' | 'month' | 'year';
  /** Oldest first, each from its `start` to the next one's. */
  periods: { start: LocalDate; value?: number; bySport?: SportAmount[] }[];
}

/** All time is by month while that makes no more bars than this. */
const MOST_MONTHS = 24;

const monthNumberOf = (date: LocalDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
const monthStart = (month: number): LocalDate =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
const countUp = <T>(count: number, itemAt: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => itemAt(index));

function periodsOf(
  range: Range,
  log: TrainingLog,
  today: LocalDate,
): { step: VolumeTrend['step']; starts: LocalDate[] } {
  if (range === 'twelveWeeks') {
    const thisWeek = weekStartOf(today, log.athlete.weekStartsOn);
    return { step: 'week', starts: countUp(12, (index) => shiftDate(thisWeek, 7 * (index - 11))) };
  }
  const thisMonth = monthNumberOf(today);
  const firstMonth =
    range === 'year' ? thisMonth - 11 : Math.min(thisMonth, monthNumberOf(log.dates[0] ?? today));
  if (thisMonth - firstMonth < MOST_MONTHS)
    return {
      step: 'month',
      starts: countUp(thisMonth - firstMonth + 1, (index) => monthStart(firstMonth + index)),
    };
  const firstYear = Math.floor(firstMonth / 12);
  return {
    step: 'year',
    starts: countUp(Math.floor(thisMonth / 12) - firstYear + 1, (index) => `${firstYear + index}-01-01`),
  };
}

export const rangeStartOf = (range: Range, log: TrainingLog, today: LocalDate): LocalDate =>
  periodsOf(range, log, today).starts[0] ?? today;

const amountsBySport = (gauge: Gauge, entries: readonly Entry[], log: TrainingLog): SportAmount[] =>
  SPORTS.flatMap((sport) => {
    const value = readGauge(
      gauge,
      entries.filter(({ session }) => session.sport === sport),
      log,
    );
    return value ? { sport, value } : [];
  });

/** In the view of all sports, each period is also split by sport. */
export function volumeTrend(
  view: View,
  gauge: Gauge,
  range: Range,
  log: TrainingLog,
  today: LocalDate,
): VolumeTrend {
  const { step, starts } = periodsOf(range, log, today);
  const periods = starts.map((start, index) => {
    const end = starts[index + 1] ?? shiftDate(today, 1);
    // Before the log began nothing is known, which is not the same as no training.
    if (end <= (log.dates[0] ?? end)) return { start };
    const dates = log.dates.filter((date) => date >= start && date < end);
    const entries = entriesOn(dates, log, VIEWS[view].belongs);
    const bySport = view === 'all' ? amountsBySport(gauge, entries, log) : undefined;
    return { start, value: readGauge(gauge, entries, log), bySport };
  });
  return { id: gauge.id, step, periods };
}

export interface MarkSeries {
  key: string;
  /** Of all time. */
  best: DatedMark;
  /** Each day's best within the range, oldest first. */
  marks: DatedMark[];
  bestInRange?: DatedMark;
}

const bestOf = (marks: readonly DatedMark[]): DatedMark | undefined =>
  marks.reduce<DatedMark | undefined>((best, mark) => (!best || beats(mark, best) ? mark : best), undefined);

const LIFT_KINDS: readonly MarkKind[] = ['estimatedMax', 'mostReps', 'heaviest'];
const KIND_ORDER: readonly MarkKind[] = [
  'score',
  'station',
  'swimEffort',
  'power',
  'runEffort',
  'longest',
  ...LIFT_KINDS,
];

function viewsOfMark(mark: DatedMark, log: TrainingLog): readonly View[] {
  switch (mark.kind) {
    case 'runEffort':
      return ['run', 'triathlon'];
    case 'swimEffort':
      return ['swim', 'triathlon'];
    case 'power':
      return ['bike', 'triathlon'];
    case 'longest':
      return [mark.subject as View, 'triathlon'];
    case 'station':
      return ['hyrox'];
    case 'score':
      if (mark.subject in RACES) return [RACES[mark.subject as keyof typeof RACES].sport];
      return log.sessionsOn(mark.date).flatMap(({ id, sport }) => (id === mark.sessionId ? sport : []));
    default:
      return [
        'gym',
        ...(log.exerciseOf(mark.subject)?.sports ?? []).filter(
          (sport) => sport === 'crossfit' || sport === 'functional',
        ),
      ];
  }
}

/** A view's records, with one series for each lift: its estimated max, else its reps, else its load. */
export function markSeriesOf(view: View, since: LocalDate, log: TrainingLog): MarkSeries[] {
  const { marksByKey } = log.ledger();
  const series: MarkSeries[] = [];
  for (const [key, all] of marksByKey) {
    const [first] = all;
    if (!first || (view !== 'all' && !viewsOfMark(first, log).includes(view))) continue;
    const preferred = LIFT_KINDS.find((kind) => marksByKey.has(`${kind}:${first.subject}`));
    if (first.set && first.kind !== preferred) continue;
    const byDate = new Map<LocalDate, DatedMark>();
    for (const mark of all) {
      const held = byDate.get(mark.date);
      if (mark.date >= since && (!held || beats(mark, held))) byDate.set(mark.date, mark);
    }
    const marks = [...byDate.values()];
    series.push({ key, best: bestOf(all) ?? first, marks, bestInRange: bestOf(marks) });
  }
  return series.sort(
    ({ best: a, marks: aMarks }, { best: b, marks: bMarks }) =>
      KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
      Number(a.subject) - Number(b.subject) ||
      (a.kind === 'estimatedMax' ? b.value - a.value : bMarks.length - aMarks.length),
  );
}

export type ThresholdName = Exclude<keyof Thresholds, 'maxHr'>;

export const THRESHOLDS_OF_VIEW: Partial<Record<View, readonly ThresholdName[]>> = {
  run: ['thresholdPaceSecPerKm'],
  bike: ['ftpW'],
  swim: ['cssSecPer100m'],
  triathlon: ['cssSecPer100m', 'ftpW', 'thresholdPaceSecPerKm'],
};

/** A threshold as each Session kept it: where it stood first, each change, and today's. */
export function thresholdTrend(
  name: ThresholdName,
  since: LocalDate,
  log: TrainingLog,
  today: LocalDate,
): { date: LocalDate; value: number }[] {
  const points: { date: LocalDate; value: number }[] = [];
  for (const date of log.dates.filter((logged) => logged >= since && logged < today)) {
    const value = log.sessionsOn(date).find((session) => session.thresholds?.[name])?.thresholds?.[name];
    if (value && value !== points.at(-1)?.value) points.push({ date, value });
  }
  const current = log.athlete[name];
  return current ? [...points, { date: today, value: current }] : points;
}

const LATEST_RECORDS = 12;

/** Of all sports, newest first. */
export function latestRecords(since: LocalDate, log: TrainingLog): (Entry & NewBest)[] {
  const records: (Entry & NewBest)[] = [];
  for (const date of log.dates.filter((logged) => logged >= since).reverse()) {
    if (records.length >= LATEST_RECORDS) break;
    for (const session of log.sessionsOn(date)) {
      records.push(...recordsSetIn(session, log).map((record) => ({ ...record, date, session })));
    }
  }
  return records.slice(0, LATEST_RECORDS);
}
