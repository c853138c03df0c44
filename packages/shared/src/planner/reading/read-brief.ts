import type { Athlete, Sport } from '../../records';
import type { LocalDate } from '../../units';
import { MINUTES_RANGE, type Brief } from '../brief';
import { RACES } from '../races';
import {
  takeDistanceM,
  takeGoalSec,
  takeLongestM,
  takePool,
  takeRepeats,
  takeTimesAndDays,
  takeWeeklyDistanceM,
  takeWeeks,
} from './amounts';
import { ANY_WEEKDAY, nextWeekday, takeAbsence, takeCalendarDate, weekdayNamed } from './dates';
import { aimsAtRace, datesOf, namesOneWorkout, scopeOf, type Horizon } from './horizon';
import { briefOfMentions, unique } from './mention-brief';
import { mentionsIn } from './mentions';
import { impliedRace, raceNote, takeNamedRace, usualFinishSec } from './race-words';
import { Unread } from './tidy';
import { unusedIn } from './unused';

export interface Stated {
  brief: Brief;
  minutesChange?: number;
  /** Where the words left room and a choice was made. */
  notes: string[];
  /** The user's words that changed nothing. */
  unused: string[];
  /** Why it cannot be done as asked. */
  problem?: string;
}

const LONG_DAY = new RegExp(`\\blong (?:run|ride|day|session|1)s? (?:on |to )?(${ANY_WEEKDAY})\\b`);
const RECURS = /\b(?:weeks?|weekly|plan|runs|rides|move|marathon|race)\b/;
const START_DAY = new RegExp(`\\b(?:start|starting|from|beginning) (?:on |next |this )?(${ANY_WEEKDAY})\\b`);
const NEW_RUNNER =
  /\bc25k|\bcouch (?:to|2)|\bnever (?:run|ran)\b(?! an? )|\bfrom (?:scratch|zero|nothing)|\b(?:start|new to|get into) running|\brunwalk/;
const WEEK_PER_LONGEST_RUN = 2.5;
/** In a week or a plan, more than this is the time for the whole week. */
const MOST_DAILY_MINUTES = 180;
const CANNOT_RUN_YET = /\bcant run (?:yet|at all|for long|far)/;

function problemWith({ text, calendar, today }: Horizon, brief: Brief): string | undefined {
  if (calendar && !calendar.isReal)
    return `${calendar.date} is not a date on the calendar. Which day did you mean?`;
  if (calendar && calendar.date < today) return `${calendar.date} has passed. Which day did you mean?`;
  const hasUnnamedRace = !brief.race && /\b(?:a|my|^) ?race (?:is )?(?:on|this|next|in)\b/.test(text);
  return hasUnnamedRace
    ? 'Which race is it? Give me the distance and the day, such as "10K race on 14 June".'
    : undefined;
}

function daysBySportOf({ sportDays }: Brief): Brief['daysBySport'] {
  return (
    sportDays &&
    Object.fromEntries(
      sportDays.map(({ sport }) => [sport, sportDays.filter((day) => day.sport === sport).length]),
    )
  );
}

/** Where the training days are listed, the day of the long workout is one more. */
function withLongDay(brief: Brief, day: string | undefined, text: string): Brief {
  const weekday = weekdayNamed(day ?? '');
  if (!day || !brief.weekdays || brief.weekdays.includes(weekday)) return brief;
  const sport = /\blong ride/.test(text) ? 'bike' : 'run';
  return {
    ...brief,
    weekdays: [...brief.weekdays, weekday],
    sportDays: brief.sportDays && [...brief.sportDays, { weekday, sport }],
  };
}

/** Reads what a tidied message states. Nothing is filled in from the profile here. */
export function readBrief(text: string, athlete: Athlete, today: LocalDate): Stated {
  // The order matters: each step uses up words that a later one would misread.
  const unread = new Unread(text);
  const absence = takeAbsence(unread);
  const pool = takePool(unread);
  const calendar = takeCalendarDate(unread, today, athlete.units === 'imperial');
  const longDay = RECURS.test(text) ? unread.take(LONG_DAY)?.[0] : undefined;
  const startDay = unread.take(START_DAY)?.[0];
  const fromScratch = unread.take(CANNOT_RUN_YET) !== undefined || NEW_RUNNER.test(text) || undefined;
  const weeklyM = takeWeeklyDistanceM(unread);
  const longestM = takeLongestM(unread);
  const currentWeeklyM = weeklyM ?? (longestM && Math.max(1000, Math.round(longestM * WEEK_PER_LONGEST_RUN)));
  const repeats = takeRepeats(unread);
  const namedRace = takeNamedRace(unread);
  const horizon: Horizon = { text, today, calendar, weeks: takeWeeks(unread) };
  const distanceM = takeDistanceM(unread);

  const implied = aimsAtRace(horizon, distanceM !== undefined)
    ? impliedRace(briefOfMentions(mentionsIn(unread.text)).sports, distanceM, athlete)
    : undefined;
  const race = namesOneWorkout(horizon) ? undefined : (namedRace ?? implied);
  const goalSec = race && takeGoalSec(unread, usualFinishSec(RACES[race]));
  const { minutesChange, ...amounts } = takeTimesAndDays(unread);
  const mentioned = withLongDay(briefOfMentions(mentionsIn(unread.text)), longDay, text);
  const sportRace = race ?? namedRace;

  const brief: Brief = {
    ...mentioned,
    ...amounts,
    sports: unique([
      sportRace && RACES[sportRace].sport,
      ...(Object.keys(amounts.daysBySport ?? {}) as Sport[]),
      ...(mentioned.sports ?? []),
      fromScratch && 'run',
    ]),
    daysBySport: amounts.daysBySport ?? daysBySportOf(mentioned),
    // "A run at marathon pace".
    style: mentioned.style ?? (namedRace && !race ? 'tempo' : undefined),
    distanceM: race ? undefined : distanceM,
    firstTime: (race && /\b(?:first|1st|never)\b/.test(text)) || undefined,
    longDay: longDay === undefined ? undefined : weekdayNamed(longDay),
    repeats,
    pool,
    currentWeeklyM,
    race,
    goalSec,
    fromScratch,
  };
  if (/\blonger (?:on|at) (?:the )?weekends?/.test(text)) brief.longMinutes = MINUTES_RANGE.max;
  if (brief.longMinutes && /\bweek(?:days|ends?)\b/.test(unread.text)) brief.weekdays = undefined;
  brief.scope = scopeOf(horizon, brief, unread.text);
  if (
    brief.scope &&
    brief.scope !== 'workout' &&
    (brief.minutes ?? 0) > MOST_DAILY_MINUTES &&
    !brief.weeklyMinutes
  )
    Object.assign(brief, { weeklyMinutes: brief.minutes, minutes: undefined });
  if (brief.scope === 'plan') brief.weeks = horizon.weeks;
  Object.assign(brief, datesOf(horizon, brief, athlete.weekStartsOn));
  if (startDay) brief.date = nextWeekday(today, weekdayNamed(startDay));

  return {
    brief: Object.fromEntries(Object.entries(brief).filter(([, value]) => value !== undefined)),
    minutesChange,
    unused: [...(absence ? [absence] : []), ...unusedIn(unread.text)],
    notes: [
      ...(longestM && !weeklyM
        ? [`your week of running is about ${WEEK_PER_LONGEST_RUN} times your longest run`]
        : []),
      ...(race && (!namedRace || (race === 'run-50k' && distanceM)) ? raceNote(race, distanceM) : []),
      ...(calendar?.isRough && brief.raceDate
        ? ['the race is on a Sunday of that month, until you give me the date']
        : []),
    ],
    problem: problemWith(horizon, brief),
  };
}
