import { localDateAt, type LocalDate } from '../units';
import type { HealthDay } from './requests';

/** Time asleep, as one app wrote it. */
export interface SleepSpan {
  origin: string;
  startMs: number;
  endMs: number;
}

export interface SpotReading {
  origin: string;
  atMs: number;
  value: number;
}

/** What a phone's health store holds, in which several apps may have written the same night. */
export interface HealthSamples {
  asleep: SleepSpan[];
  hrv: SpotReading[];
  hrvMethod: HealthDay['hrvMethod'];
  restingHr: SpotReading[];
}

interface Sleep extends SleepSpan {
  asleepMs: number;
}

/** Awake for longer than this, the next sleep is a nap or another night. */
const LONGEST_WAKING_MS = 3 * 3_600_000;

/** Joins each app's spans into sleeps, counting overlaps once. */
function sleepsOf(spans: readonly SleepSpan[]): Sleep[] {
  const sleeps: Sleep[] = [];
  for (const span of [...spans].sort((a, b) => a.origin.localeCompare(b.origin) || a.startMs - b.startMs)) {
    const last = sleeps.at(-1);
    if (last?.origin !== span.origin || span.startMs - last.endMs > LONGEST_WAKING_MS) {
      sleeps.push({ ...span, asleepMs: span.endMs - span.startMs });
    } else if (span.endMs > last.endMs) {
      last.asleepMs += span.endMs - Math.max(span.startMs, last.endMs);
      last.endMs = span.endMs;
    }
  }
  return sleeps;
}

/** The mean of one app's readings, since apps measure differently. */
function meanOfOneApp(readings: readonly SpotReading[]): number | undefined {
  const [origin] = readings.map((reading) => reading.origin).sort();
  const own = readings.filter((reading) => reading.origin === origin);
  return own.length > 0 ? own.reduce((sum, { value }) => sum + value, 0) / own.length : undefined;
}

/** A night is the longest sleep that ends on a date. HRV is the mean during it, or else of that date. */
export function healthDaysOf(
  { asleep, hrv, hrvMethod, restingHr }: HealthSamples,
  timeZone?: string,
): HealthDay[] {
  const byLength = sleepsOf(asleep).sort((a, b) => a.asleepMs - b.asleepMs);
  const nights = new Map(byLength.map((sleep) => [localDateAt(sleep.endMs, timeZone), sleep]));
  const [hrvs, pulses] = [hrv, restingHr].map((readings) =>
    readings.map((reading) => ({ ...reading, date: localDateAt(reading.atMs, timeZone) })),
  ) as [(SpotReading & { date: LocalDate })[], (SpotReading & { date: LocalDate })[]];
  const dates = new Set([...nights.keys(), ...[...hrvs, ...pulses].map(({ date }) => date)]);

  return [...dates].sort().map((date) => {
    const night = nights.get(date);
    const duringNight = night ? hrvs.filter(({ atMs }) => atMs >= night.startMs && atMs <= night.endMs) : [];
    return {
      date,
      sleepMin: night && night.asleepMs / 60_000,
      hrvMs: meanOfOneApp(duringNight) ?? meanOfOneApp(hrvs.filter((reading) => reading.date === date)),
      hrvMethod,
      restingHr: meanOfOneApp(pulses.filter((reading) => reading.date === date)),
    };
  });
}
