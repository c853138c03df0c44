import { daysBetween, shiftDate, weekStartOf, type LocalDate } from '../../units';
import type { Brief } from '../brief';
import { sumOf } from '../numbers';
import { nextWeekday, type NamedDate } from './dates';

const PLAN_WORDS =
  /\b(?:plans?|programs?|programmes?|block|schedule|split(?! (?:squat|jerk))|ppl|push pull legs)\b/;
const RACE_WORDS =
  /\b(?:race|event|train(?:ing)? (?:me )?for|prep\w*|ready for|first|signed up|entered|sub ?\d+|break|under|pb|pr|faster|improve|goal|build up to|get me to|without stopping|\d+ ?km? in \d+(?::\d\d| min\w*))\b/;
const WISH_WORDS =
  /\b(?:want to|like to|help me|how (?:do|can|should) i|goal|trying to|need to|get|lose|build|start)\b/;
const WEEK_WORDS = /\b(?:week|weekly|weeks)\b/;
const LONG_TERM_WORDS =
  /\b(?:improve|increase|get faster|get(?:ting)? back (?:in)?to|havent (?:exercised|trained|worked out)|(?:do a|first) (?:pull|push|chin) ?up)\b/;
const ONE_WORKOUT_WORDS = /\b(?:workout|session|wod|sim|simulation|pace|brick|today|tonight|tomorrow)\b/;

const NOT_ONE_WORKOUT =
  /\b(?:start|starting|from) (?:today|tomorrow)|\bworkout (?:plan|program\w*|schedule)|\b(?:per|a|each) (?:session|workout)\b(?<=\d.*)/g;
const PLAN_AS_A_VERB = /^(?:please |can you )?(?:plan|schedule) (?:me )?(?:an?|my) /;
const STARTS_ON_A_DATE = /\b(?:start|starting|from|beginning) (?:on )?(?:the )?(?:\d|[a-z]{3,9} \d\d?\b)/;
const RACE_ON_A_WEEKDAY =
  /\b(?:this|next|(?:race|marathon|triathlon|hyrox) (?:is )?on) (?:mon|tue|wed|thu|fri|sat|sun)/;
/** A date this far off is a race, not the day of one workout. */
const FAR_DAYS = 14;

/** What a message says about time ahead. */
export interface Horizon {
  text: string;
  today: LocalDate;
  calendar: NamedDate | undefined;
  weeks: number | undefined;
}

export const namesOneWorkout = ({ text, weeks, calendar, today }: Horizon): boolean =>
  !weeks &&
  !(calendar && daysBetween(today, calendar.date) >= FAR_DAYS && !/\b(?:a|an|1) .*\bworkout\b/.test(text)) &&
  ONE_WORKOUT_WORDS.test(text.replace(NOT_ONE_WORKOUT, ''));

const namesPlan = ({ text, weeks }: Horizon): boolean =>
  weeks !== undefined || PLAN_WORDS.test(text.replace(PLAN_AS_A_VERB, ''));

/** Whether "10k" or "HYROX" is something to prepare for, rather than to do today. */
export function aimsAtRace(horizon: Horizon, hasDistance: boolean): boolean {
  const { text, calendar, today } = horizon;
  const isFarOff =
    calendar !== undefined && daysBetween(today, calendar.date) >= FAR_DAYS && !STARTS_ON_A_DATE.test(text);
  return (
    RACE_WORDS.test(text) ||
    /\bin \d+ (?:weeks|months)/.test(text) ||
    isFarOff ||
    (hasDistance && namesPlan(horizon))
  );
}

/** `rest` is the text left once amounts such as "4 days a week" have been read. */
export function scopeOf(horizon: Horizon, brief: Brief, rest: string): Brief['scope'] {
  const { text, weeks = 0 } = horizon;
  const isOneWorkout = namesOneWorkout(horizon);
  const isOneOfTheWeek =
    isOneWorkout &&
    !PLAN_WORDS.test(text) &&
    !brief.avoidSports &&
    /\b(?:a|an|1) .*\b(?:workout|session)\b/.test(text);
  const spansDays = (brief.weekdays?.length ?? 0) > 1 && !/\b(?:this|the) weekend\b/.test(text);
  const countsDays =
    Boolean(brief.daysPerWeek ?? brief.weeklyMinutes) || sumOf(Object.values(brief.daysBySport ?? {})) > 1;
  const isWish = Boolean(brief.aim ?? brief.fromScratch) && !brief.minutes && WISH_WORDS.test(text);

  if (brief.race || weeks > 1) return 'plan';
  if (weeks === 1 || (WEEK_WORDS.test(rest) && !isOneOfTheWeek)) return 'week';
  if (namesPlan(horizon) && !isOneWorkout) return 'plan';
  if (countsDays || spansDays) return 'week';
  if (isOneWorkout) return 'workout';
  return LONG_TERM_WORDS.test(text) || isWish ? 'plan' : undefined;
}

function relativeDate(text: string, today: LocalDate, nextWeek: LocalDate): LocalDate | undefined {
  if (/\bday after tomorrow\b/.test(text)) return shiftDate(today, 2);
  if (/\btomorrows?\b/.test(text)) return shiftDate(today, 1);
  if (/\bnext weeks?\b/.test(text)) return nextWeek;
  return /\b(?:today|tonight|now)\b/.test(text) ? today : undefined;
}

/** Tells the race's day from the first day, and a weekday to train on from the day of one workout. */
export function datesOf(
  { text, today, calendar, weeks }: Horizon,
  brief: Brief,
  weekStartsOn: number | undefined,
): Pick<Brief, 'date' | 'raceDate' | 'weekdays'> {
  const nextWeek = shiftDate(weekStartOf(today, weekStartsOn), 7);
  const relative = relativeDate(text, today, nextWeek);
  const [weekday] = brief.weekdays ?? [];
  const onWeekday =
    weekday === undefined ? undefined : nextWeekday(shiftDate(today, Number(/\bnext\b/.test(text))), weekday);

  if (brief.race && calendar && !STARTS_ON_A_DATE.test(text))
    return { raceDate: calendar.date, date: relative === today ? undefined : relative };
  if (brief.race && !weeks && !/\bstart/.test(text)) {
    if (onWeekday && RACE_ON_A_WEEKDAY.test(text)) return { raceDate: onWeekday, weekdays: undefined };
    if (relative === nextWeek) return { raceDate: shiftDate(nextWeek, 6) };
  }
  if (onWeekday && (brief.scope ?? 'workout') === 'workout') return { date: onWeekday, weekdays: undefined };
  return { date: calendar?.date ?? relative };
}
