/** A calendar date as `YYYY-MM-DD`. It is never an instant, so no clock change can move it. */
export type LocalDate = string;

const DAY_MS = 86_400_000;
const utcMidnightMs = (date: LocalDate): number => Date.parse(`${date}T00:00:00Z`);

export const shiftDate = (date: LocalDate, days: number): LocalDate =>
  new Date(utcMidnightMs(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  Math.round((utcMidnightMs(to) - utcMidnightMs(from)) / DAY_MS);

export const datesFrom = (first: LocalDate, count: number): LocalDate[] =>
  Array.from({ length: count }, (_, offset) => shiftDate(first, offset));

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate): number => new Date(utcMidnightMs(date)).getUTCDay();

export const weekStartOf = (date: LocalDate, weekStartsOn = 1): LocalDate =>
  shiftDate(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** The wall clock in a zone, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClockAt(instantMs: number, timeZone = 'UTC'): string {
  let clock = wallClocks.get(timeZone);
  if (!clock) {
    const digits = '2-digit';
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      second: digits,
    });
    wallClocks.set(timeZone, clock);
  }
  const [month, day, year, hour, minute, second] = clock.format(instantMs).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}:${second}`;
}

export const localDateAt = (instantMs: number, timeZone?: string): LocalDate =>
  wallClockAt(instantMs, timeZone).slice(0, 10);

/** When a zone's clocks read `time` (`HH:mm` or `HH:mm:ss`) on a date. A time that a clock change skips moves forward. */
export function instantMsAt(date: LocalDate, time: string, timeZone?: string): number {
  const asUtcMs = Date.parse(`${date}T${time}Z`);
  const offsetMsAt = (instantMs: number): number =>
    Date.parse(`${wallClockAt(instantMs, timeZone)}Z`) - instantMs;
  // The first guess can lie across a clock change, so the offset is read again there.
  const guessMs = asUtcMs - offsetMsAt(asUtcMs - offsetMsAt(asUtcMs));
  return Math.max(guessMs, asUtcMs - offsetMsAt(guessMs));
}
