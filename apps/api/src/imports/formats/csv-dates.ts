import { IMPORT_QUESTIONS, type DayMonthOrder } from '@multisport/shared/records';
import { ImportProblem } from '../import-problem';

/** A date and time as written, which has no zone unless it says so. */
export interface WrittenTime {
  date: string;
  /** `HH:mm:ss`, absent where only the date was kept. */
  time?: string;
  /** `Z` or `+01:00`. */
  zone?: string;
}

/** Hevy writes month names in the phone's language. */
const MONTH_LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'sv', 'da', 'nb', 'pl', 'tr', 'ru'];
const MONTHS = new Map(
  MONTH_LANGUAGES.flatMap((language) =>
    (['short', 'long'] as const).flatMap((style) => {
      const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: style, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, month): [string, number] => {
        const name = format.formatToParts(Date.UTC(2001, month)).find((part) => part.type === 'month');
        return [name?.value.toLowerCase().replace('.', '') ?? '', month + 1];
      });
    }),
  ),
);

const CLOCK =
  /(?<![\d:+])(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.? ?m\.?)?\s*(z|utc|gmt|[+-]\d\d:?\d\d)?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
/** A spreadsheet's own count of days since 1899-12-30. */
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

const pad = (value: number | string = 0): string => String(value).padStart(2, '0');

function split(written: string): { day: string; time?: string; zone?: string } {
  const text = written.normalize('NFKC').toLowerCase().trim();
  if (SERIAL.test(text)) {
    const atSec = Math.round((Number(text.replace(',', '.')) - SERIAL_OF_1970) * 86_400);
    const [day = '', time] = new Date(atSec * 1000).toISOString().slice(0, 19).split('T');
    return { day, time: /[.,]/.test(text) ? time : undefined };
  }
  const clock = CLOCK.exec(text);
  const day = text.slice(0, clock?.index).replace(COMPACT, '$1-$2-$3');
  if (!clock) return { day };
  const [, hour, minute, second, half, zone] = clock;
  const hour24 = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour;
  return { day, time: `${pad(hour24)}:${minute}:${pad(second)}`, zone: zone?.replace(/^[a-z]+$/, 'Z') };
}

const numbersIn = (day: string): number[] => day.match(/\d+/g)?.map(Number) ?? [];
/** The last such word, since a weekday may come first, and Spanish writes Tuesday as "mar". */
const monthNamedIn = (day: string): number | undefined =>
  day
    .match(/\p{L}+/gu)
    ?.map((word) => MONTHS.get(word))
    .findLast(Boolean);

/** One date with a 13th day settles a whole column. Where none does, the athlete is asked. */
function orderOf(days: readonly string[], answer: DayMonthOrder | undefined): DayMonthOrder {
  const unsettled = days
    .filter((day) => !monthNamedIn(day))
    .map((day) => ({ day, numbers: numbersIn(day) }))
    .filter(({ numbers }) => numbers.length === 3 && (numbers[0] ?? 0) <= 31 && numbers[0] !== numbers[1]);
  if (unsettled.some(({ numbers: [first = 0] }) => first > 12)) return 'dayFirst';
  if (unsettled.some(({ numbers: [, second = 0] }) => second > 12)) return 'monthFirst';
  // Only countries that put the day first write dates with dots.
  const ambiguous = unsettled.find(({ day }) => !/\d\. ?\d+\./.test(day));
  if (!ambiguous || answer) return (ambiguous && answer) ?? 'dayFirst';
  throw new ImportProblem(
    IMPORT_QUESTIONS.dateOrder,
    `The date ${ambiguous.day.replace(/[\s,]+$/, '')} is ambiguous: say whether the day or the month comes first.`,
  );
}

function dateOf(day: string, order: DayMonthOrder): string | undefined {
  const numbers = numbersIn(day);
  const named = monthNamedIn(day);
  if (numbers.length !== (named ? 2 : 3)) return undefined;
  const isYearFirst = (numbers[0] ?? 0) > 31;
  const year = (isYearFirst ? numbers.shift() : numbers.pop()) ?? 0;
  if (named) numbers.unshift(named);
  else if (!isYearFirst && order === 'dayFirst') numbers.reverse();
  const date = `${year < 100 ? 2000 + year : year}-${pad(numbers[0])}-${pad(numbers[1])}`;
  const atMs = Date.parse(`${date}T00:00:00Z`);
  return atMs >= 0 && new Date(atMs).toISOString().startsWith(date) ? date : undefined;
}

/** Reads a column of dates together, in any spelling that an app or a spreadsheet gives them. */
export function readTimes(
  column: Iterable<string>,
  answer: DayMonthOrder | undefined,
): Map<string, WrittenTime | undefined> {
  const parts = [...new Set(column)].map((written) => ({ written, ...split(written) }));
  const order = orderOf(
    parts.map(({ day }) => day),
    answer,
  );
  return new Map(
    parts.map(({ written, day, time, zone }) => {
      const date = dateOf(day, order);
      const isSound = date && !Number.isNaN(Date.parse(`${date}T${time ?? '00:00'}${zone ?? 'Z'}`));
      return [written, isSound ? { date, time, zone } : undefined];
    }),
  );
}
