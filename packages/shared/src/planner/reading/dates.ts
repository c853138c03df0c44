import { dateField } from '../../records';
import { shiftDate, weekdayOf, type LocalDate } from '../../units';
import type { Unread } from './tidy';

/** Sunday first, as `weekdayOf` counts. */
export const WEEKDAY_WORDS = [
  'sun(?:days?)?',
  'mon(?:days?)?',
  'tue(?:s|sdays?)?',
  'wed(?:s|nesdays?)?',
  'thu(?:rs?|rsdays?)?',
  'fri(?:days?)?',
  'sat(?:urdays?)?',
];
export const ANY_WEEKDAY = WEEKDAY_WORDS.join('|');

export const weekdayNamed = (word: string): number =>
  WEEKDAY_WORDS.findIndex((pattern) => new RegExp(`^${pattern}$`).test(word));

/** Today, when it is that weekday. */
export const nextWeekday = (today: LocalDate, weekday: number): LocalDate =>
  shiftDate(today, (weekday - weekdayOf(today) + 7) % 7);

const MONTHS = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];
const MONTH = `(${MONTHS.join('|')})\\b\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?\\b';
const YEAR = '(?:,? (20\\d\\d))?';
const WEEKDAY_BEFORE = `(?:\\b(?:${ANY_WEEKDAY}),? (?:the )?)?`;

const monthNamed = (word = ''): number =>
  1 + MONTHS.findIndex((pattern) => new RegExp(`^${pattern}$`).test(word));

/** Without a year, the next time that the day comes round. */
function dateOf(today: LocalDate, month: number, day: number, year?: string): string {
  const inYear = (value: number): string =>
    `${value}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  if (year) return inYear(Number(year.padStart(4, '20')));
  const thisYear = Number(today.slice(0, 4));
  return inYear(inYear(thisYear) < today ? thisYear + 1 : thisYear);
}

/** "Away the week of 15 February" is not the day of the race. */
export const takeAbsence = (unread: Unread): string | undefined =>
  unread.take(
    new RegExp(`\\b((?:away|holiday|vacation|trip|travel+ing)\\b[^,.;]{0,30}\\b${MONTH}(?: ${DAY})?)`),
  )?.[0];

export interface NamedDate {
  date: string;
  isReal: boolean;
  /** Only the month was named. */
  isRough?: boolean;
}

/** `2027-04-18`, `18 April`, `April 18th 2027`, `18/4/2027` or `in April`. */
export function takeCalendarDate(
  unread: Unread,
  today: LocalDate,
  monthFirst: boolean,
): NamedDate | undefined {
  const named = (date: string): NamedDate => ({ date, isReal: dateField.safeParse(date).success });

  const iso = unread.take(/\b(\d{4})-(\d\d?)-(\d\d?)\b/);
  if (iso) return named(dateOf(today, Number(iso[1]), Number(iso[2]), iso[0]));

  const dayFirst = unread.take(new RegExp(`${WEEKDAY_BEFORE}\\b${DAY} (?:of )?${MONTH}${YEAR}`));
  if (dayFirst) return named(dateOf(today, monthNamed(dayFirst[1]), Number(dayFirst[0]), dayFirst[2]));

  const dayLast = unread.take(
    new RegExp(`${WEEKDAY_BEFORE}\\b${MONTH} (?:the )?${DAY}(?! ?(?:days?|times|weeks?|min))${YEAR}`),
  );
  if (dayLast) return named(dateOf(today, monthNamed(dayLast[0]), Number(dayLast[1]), dayLast[2]));

  const digits =
    unread.take(/\b(\d\d?)[/.](\d\d?)[/.](\d{4}|\d\d)\b/) ?? unread.take(/\b(?:on|by) (\d\d?)\/(\d\d?)\b/);
  if (digits) {
    const [first, second] = [Number(digits[0]), Number(digits[1])];
    const startsWithMonth = second > 12 || (monthFirst && first <= 12);
    return named(
      dateOf(today, startsWithMonth ? first : second, startsWithMonth ? second : first, digits[2]),
    );
  }

  const month = unread.take(new RegExp(`\\b(in|by|for|next|this|early|mid|late|end of) ${MONTH}${YEAR}`));
  if (!month) return undefined;
  const fromDay = month[0] === 'early' ? 1 : month[0] === 'late' || month[0] === 'end of' ? 22 : 12;
  return {
    date: nextWeekday(dateOf(today, monthNamed(month[1]), fromDay, month[2]), 0),
    isReal: true,
    isRough: true,
  };
}
