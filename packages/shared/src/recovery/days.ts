import type { Provider } from '../connections';
import type { Athlete, DailyMetric, SessionSummary } from '../records';
import { groupBy, sessionDate } from '../training';
import { datesFrom, shiftDate, type LocalDate } from '../units';

export const WEEK_DAYS = 7;
export const MONTH_DAYS = 28;
/** How far back Sessions are read, to tell a month of rest from a log that began last week. */
export const LOG_DAYS = 84;

/** `metrics` should cover `MONTH_DAYS` before today, and `sessions` `LOG_DAYS`. */
export interface RecoveryLog {
  athlete: Athlete;
  today: LocalDate;
  metrics: readonly DailyMetric[];
  sessions: readonly SessionSummary[];
}

export type Signal = 'hrvMs' | 'restingHr' | 'sleepMin';

export interface Reading extends Pick<DailyMetric, 'date' | 'source' | 'deviceName'> {
  value: number;
  /** Readings compare only within one series: one source, and for HRV one method. */
  series: string;
}

/** A wearable's own service comes before a hub that passes its values on, and an unknown source last. */
const PREFERRED: Provider[] = ['whoop', 'polar', 'intervals', 'apple-health', 'health-connect'];
const rankOf = (source: string): number => [...PREFERRED, source].indexOf(source);

/** Every source's readings on the `count` days that end with `last`: by date, the preferred source first. */
export function readingsOf(
  metrics: readonly DailyMetric[],
  signal: Signal,
  last: LocalDate,
  count: number,
): Reading[] {
  const first = shiftDate(last, 1 - count);
  const seen = new Set<string>();
  return metrics
    .flatMap(({ date, source, deviceName, hrvMethod = 'rmssd', [signal]: value }): Reading | [] => {
      // A sleep of 0 is a watch that was not worn.
      if (!value || date < first || date > last) return [];
      return {
        date,
        source,
        deviceName,
        value,
        series: signal === 'hrvMs' ? `${source}/${hrvMethod}` : source,
      };
    })
    .sort(
      (a, b) =>
        a.date.localeCompare(b.date) ||
        rankOf(a.source) - rankOf(b.source) ||
        a.series.localeCompare(b.series) ||
        a.value - b.value,
    )
    .filter(({ date, series }) => !seen.has(`${date}/${series}`) && seen.add(`${date}/${series}`));
}

export const valuesIn = (readings: readonly Reading[], series: string): number[] =>
  readings.filter((reading) => reading.series === series).map(({ value }) => value);

/** The load of each of the `count` days that end with `last`. */
export function dailyLoads(
  { sessions, athlete }: RecoveryLog,
  last: LocalDate,
  count: number,
): { date: LocalDate; load: number }[] {
  const byDate = groupBy(sessions, (session) => sessionDate(session, athlete.timeZone));
  return datesFrom(shiftDate(last, 1 - count), count).map((date) => ({
    date,
    load: (byDate.get(date) ?? []).reduce((sum, { loadScore }) => sum + loadScore, 0),
  }));
}
