import { daysBetween, shiftDate, type LocalDate } from '@multisport/shared/units';
import { dateText } from '@/i18n';

const YEAR_DAYS = 366;
const EPOCH = '1970-01-01';

/** A date as an `x`, so that the axis is true to time. */
export const xOfDate = (date: LocalDate): number => daysBetween(EPOCH, date);
export const dateOfX = (x: number): LocalDate => shiftDate(EPOCH, Math.round(x));

/** A `formatX` for points in date order, which names the year once they span more than one. */
export function dateAxisFor(points: readonly { x: number }[]): (x: number) => string {
  const pattern = (points.at(-1)?.x ?? 0) - (points[0]?.x ?? 0) > YEAR_DAYS ? 'd MMM yyyy' : 'd MMM';
  return (x) => dateText(dateOfX(x), pattern);
}
