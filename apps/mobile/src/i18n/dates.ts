import type { LocalDate } from '@multisport/shared/units';
import { format } from 'date-fns/format';
import { TextCache } from './text-cache';

const made = new TextCache();

/** Noon on the device's clock, which no clock change moves to another day. */
export const deviceNoonOf = (date: LocalDate): Date => new Date(`${date}T12:00:00`);

/** `pattern` is date-fns's. */
export const dateText = (date: LocalDate, pattern = 'EEE d MMM'): string =>
  made.get(date + pattern, () => format(deviceNoonOf(date), pattern));

/** `4 – 10 Jan`, or `28 Dec – 3 Jan`. */
export function dateRangeText(from: LocalDate, to: LocalDate): string {
  return `${dateText(from, from.slice(0, 7) === to.slice(0, 7) ? 'd' : 'd MMM')} – ${dateText(to, 'd MMM')}`;
}
