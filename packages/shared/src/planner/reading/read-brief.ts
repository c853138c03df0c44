import type { Athlete, Sport } from '../../records';
import { daysBetween, shiftDate, weekStartOf, type LocalDate } from '../../units';
import { isEnduranceSport } from '../../workout';
import type { Brief } from '../brief';
import { RACES, type Race, type RaceId } from '../races';
import {
  takeDistanceM,
  takeGoalSec,
  takeRepeats,
  takeTimesAndDays,
  takeWeeklyDistanceM,
  takeWeeks,
} from './amounts';
import { ANY_WEEKDAY, nextWeekday, takeCalendarDate, weekdayNamed } from './dates';
import { mentionsIn, type Mention } from './mentions';
import { nearestRace, takeNamedRace } from './race-words';
import { Unread } from './tidy';

export interface Stated {
  brief: Brief;
  minutesChange?: number;
  /** Where the words left room and a choice was made. */
  notes: string[];
  /** Why it cannot be done as asked. */
  problem?: string;
}

const unique = <T>(items: (T | undefined)[]): T[] | undefined => {
  const list = [...new Set(items.filter((item) => item !== undefined))];
  return list.length > 0 ? list : undefined;
};

function equipmentOf(wanted: Mention[], refused: Mention[]): Brief['equipment'] {
  const named = unique(wanted.flatMap((mention) => (mention.isPlace ? [] : (mention.equipment ?? []))));
  const place = wanted.find(({ isPlace }) => isPlace)?.equipment;
  if (place?.length === 0) return [];
  return named ?? (refused.some(({ isAnyEquipment }) => isAnyEquipment) ? ['bodyweight'] : place);
}

/** "Monday run, Wednesday gym", or "run on Monday, gym on Wednesday". */
function sportDaysOf(wanted: Mention[]): Brief['sportDays'] {
  const parts = wanted.filter(({ sport, weekdays }) => sport ?? weekdays?.length === 1);
  const pairs = parts.flatMap((part, index) => {
    const { sport, weekdays: [weekday] = [] } = { ...part, ...parts[index + 1] };
    return index % 2 === 0 && sport && weekday !== undefined ? { weekday, sport } : [];
  });
  return pairs.length > 1 && pairs.length <= 7 && 2 * pairs.length === parts.length ? pairs : undefined;
}

function briefOfMentions(mentions: Mention[]): Brief {
  const wanted = mentions.filter(({ refused }) => !refused);
  const sportDays = sportDaysOf(wanted);
  const refused = mentions.filter((mention) => mention.refused);
  const styles = unique(wanted.map(({ style }) => style));
  return {
    sports: unique(wanted.map(({ sport }) => sport)),
    // "No gym" is about the place, and leaves bodyweight strength open.
    avoidSports: unique(refused.map(({ sport, isAnyEquipment }) => (isAnyEquipment ? undefined : sport))),
    equipment: equipmentOf(wanted, refused),
    missingEquipment: unique(refused.flatMap(({ equipment, isPlace }) => (isPlace ? [] : (equipment ?? [])))),
    focus: unique(wanted.map(({ focus }) => focus))?.slice(0, 4),
    avoidFocus: unique(refused.map(({ focus }) => focus))?.slice(0, 4),
    style: styles?.find((style) => style !== 'easy' && style !== 'intervals') ?? styles?.[0],
    effort: refused.some(({ style }) => style === 'intervals' || style === 'tempo') ? -1 : undefined,
    aim: wanted.find(({ aim }) => aim)?.aim,
    experience: wanted.find(({ experience }) => experience)?.experience,
    sportDays,
    weekdays: unique(wanted.flatMap(({ weekdays }) => weekdays ?? [])),
    restDays: unique(refused.flatMap(({ weekdays }) => weekdays ?? [])),
    include: unique(wanted.map(({ exerciseId }) => exerciseId))?.slice(0, 8),
    avoid: unique(refused.flatMap(({ movement }) => movement ?? []))?.slice(0, 20),
  };
}

const USUAL_SEC_PER_M = { run: 0.33, bike: 0.13, swim: 1.2 };
const USUAL_HYROX_SEC = 5400;

function usualFinishSec({ legsM }: Race): number {
  const legSec = (['swim', 'bike', 'run'] as const).map((leg) => (legsM[leg] ?? 0) * USUAL_SEC_PER_M[leg]);
  return legSec.reduce((sum, sec) => sum + sec) || USUAL_HYROX_SEC;
}

const PLAN_WORDS = /\b(?:plans?|programs?|programmes?|block|schedule|split|ppl|push pull legs)\b/;
const RACE_WORDS =
  /\b(?:race|event|train(?:ing)? (?:me )?for|prep\w*|ready for|first|signed up|entered|sub ?\d+|break|under|pb|pr|faster|improve|goal|build up to|get me to|without stopping|\d+ ?km? in \d+(?::\d\d| min\w*))\b/;
const WISH_WORDS =
  /\b(?:want to|like to|help me|how (?:do|can|should) i|goal|trying to|need to|get|lose|build|start)\b/;
const WEEK_WORDS = /\b(?:week|weekly|weeks)\b/;
const LONG_TERM_WORDS =
  /\b(?:improve|increase|get faster|get(?:ting)? back (?:in)?to|havent (?:exercised|trained|worked out)|(?:do a|first) (?:pull|push|chin) ?up)\b/;
const ONE_WORKOUT_WORDS = /\b(?:workout|session|wod|sim|simulation|pace|brick|today|tonight|tomorrow)\b/;

function raceOf(
  sports: Sport[] | undefined,
  distanceM: number | undefined,
  athlete: Athlete,
): RaceId | undefined {
  if (sports?.includes('hyrox')) return 'hyrox-full';
  if (sports?.includes('triathlon')) return athlete.experience === 'beginner' ? 'tri-sprint' : 'tri-olympic';
  if (!distanceM) return undefined;
  return nearestRace(sports?.find(isEnduranceSport) ?? (distanceM > 60_000 ? 'bike' : 'run'), distanceM);
}

/** Reads what a tidied message states. Nothing is filled in from the profile here. */
export function readBrief(text: string, athlete: Athlete, today: LocalDate): Stated {
  const unread = new Unread(text);
  const notes: string[] = [];
  const startsOnDate = /\b(?:start|starting|from|beginning) (?:on )?(?:the )?(?:\d|[a-z]{3,9} \d\d?\b)/.test(
    text,
  );
  const calendar = takeCalendarDate(unread, today, athlete.units === 'imperial');
  const repeatsWeekly = /\b(?:weeks?|weekly|plan|runs|rides|move|marathon|race)\b/.test(text);
  const longDay =
    repeatsWeekly &&
    unread.take(new RegExp(`\\blong (?:run|ride|day|session|1)s? (?:on|to) (${ANY_WEEKDAY})\\b`))?.[0];
  const startDay = unread.take(
    new RegExp(`\\b(?:start|starting|from|beginning) (?:on |next |this )?(${ANY_WEEKDAY})\\b`),
  )?.[0];
  const fromScratch =
    /\bc25k|\bcouch (?:to|2)|\bnever (?:run|ran)\b(?! an? )|\bfrom (?:scratch|zero|nothing)|\b(?:start|new to|get into) running|\brunwalk/.test(
      text,
    ) || Boolean(unread.take(/\bcant run (?:yet|at all|for long|far)/));
  const currentWeeklyM = takeWeeklyDistanceM(unread);
  const repeats = takeRepeats(unread);
  const namedRace = takeNamedRace(unread);
  const weeks = takeWeeks(unread);
  const distanceM = takeDistanceM(unread);

  const isOneWorkout =
    ONE_WORKOUT_WORDS.test(
      text.replace(
        /\b(?:start|starting|from) (?:today|tomorrow)|\bworkout (?:plan|program\w*|schedule)|\b(?:per|a|each) (?:session|workout)\b(?<=\d.*)/g,
        '',
      ),
    ) && !weeks;
  const isAhead =
    weeks !== undefined ||
    calendar !== undefined ||
    PLAN_WORDS.test(text.replace(/^(?:please |can you )?(?:plan|schedule) (?:me )?(?:an?|my) /, ''));
  const sportsNamed = briefOfMentions(mentionsIn(unread.text)).sports;
  const aimsAtRace =
    RACE_WORDS.test(text) ||
    /\bin \d+ (?:weeks|months)/.test(text) ||
    (isAhead && distanceM !== undefined && !(calendar && !weeks && daysBetween(today, calendar.date) < 14)) ||
    (calendar !== undefined && !startsOnDate && daysBetween(today, calendar.date) >= 14);
  const race = isOneWorkout
    ? undefined
    : (namedRace ?? (aimsAtRace ? raceOf(sportsNamed, distanceM, athlete) : undefined));
  const goalSec = race && takeGoalSec(unread, usualFinishSec(RACES[race]));
  if (race && !namedRace && race !== 'hyrox-full') {
    const { legsM, sport, name } = RACES[race] as Race;
    const raceM = isEnduranceSport(sport) ? legsM[sport] : undefined;
    if (!raceM || !distanceM || Math.abs(raceM / distanceM - 1) > 0.02)
      notes.push(`the race is planned as a ${name}`);
  }

  const { minutesChange, ...amounts } = takeTimesAndDays(unread);
  const brief: Brief = {
    ...briefOfMentions(mentionsIn(unread.text)),
    ...amounts,
    repeats,
    currentWeeklyM,
    race,
    goalSec,
  };
  const counted = Object.keys(amounts.daysBySport ?? {}) as Sport[];
  const raceSport = race ?? namedRace;
  brief.sports = unique([
    raceSport && RACES[raceSport].sport,
    ...counted,
    ...(brief.sports ?? []),
    fromScratch ? 'run' : undefined,
  ]);
  for (const { sport } of amounts.daysBySport ? [] : (brief.sportDays ?? [])) {
    brief.daysBySport = { ...brief.daysBySport, [sport]: (brief.daysBySport?.[sport] ?? 0) + 1 };
  }
  if (!race) brief.distanceM = distanceM;
  if (!race && namedRace) brief.style ??= 'tempo';
  if (fromScratch) brief.fromScratch = true;
  if (race && /\b(?:first|1st|never)\b/.test(text)) brief.firstTime = true;
  if (longDay) brief.longDay = weekdayNamed(longDay);
  if (/\blonger (?:on|at) (?:the )?weekends?/.test(text))
    Object.assign(brief, { longMinutes: 360, weekdays: undefined });
  if (brief.longMinutes && /\bweekdays\b/.test(text)) brief.weekdays = undefined;

  const spansDays = (brief.weekdays?.length ?? 0) > 1 && !/\b(?:this|the) weekend\b/.test(text);
  const countsDays =
    Boolean(amounts.daysPerWeek ?? amounts.weeklyMinutes) ||
    Object.values(amounts.daysBySport ?? {}).reduce((sum, count) => sum + count, 0) > 1;
  const namesWeek =
    WEEK_WORDS.test(unread.text) &&
    !(
      isOneWorkout &&
      !PLAN_WORDS.test(text) &&
      !brief.avoidSports &&
      /\b(?:a|an|1) .*\b(?:workout|session)\b/.test(text)
    );
  if (race || (weeks ?? 0) > 1) brief.scope = 'plan';
  else if (namesWeek || weeks === 1) brief.scope = 'week';
  else if (isAhead && !calendar && !isOneWorkout) brief.scope = 'plan';
  else if (countsDays || spansDays) brief.scope = 'week';
  else if (isOneWorkout) brief.scope = 'workout';
  else if (LONG_TERM_WORDS.test(text)) brief.scope = 'plan';
  else if ((brief.aim ?? brief.fromScratch) && !brief.minutes && WISH_WORDS.test(text)) brief.scope = 'plan';
  if (brief.scope === 'plan') brief.weeks = weeks;

  const nextWeekStart = shiftDate(weekStartOf(today, athlete.weekStartsOn), 7);
  const [onlyWeekday] = brief.weekdays ?? [];
  if (calendar && race && !startsOnDate) brief.raceDate = calendar.date;
  else if (calendar) brief.date = calendar.date;
  if (startDay) brief.date = nextWeekday(today, weekdayNamed(startDay));
  else if (/\bday after tomorrow\b/.test(text)) brief.date = shiftDate(today, 2);
  else if (/\btomorrows?\b/.test(text)) brief.date = shiftDate(today, 1);
  else if (/\bnext weeks?\b/.test(text) && race && !weeks && !/\bstart/.test(text))
    brief.raceDate = shiftDate(nextWeekStart, 6);
  else if (/\bnext weeks?\b/.test(text)) brief.date = nextWeekStart;
  else if (/\b(?:today|tonight|now)\b/.test(text) && !calendar) brief.date = today;
  if (onlyWeekday !== undefined && (brief.scope ?? 'workout') === 'workout') {
    brief.date = nextWeekday(shiftDate(today, Number(/\bnext\b/.test(text))), onlyWeekday);
    brief.weekdays = undefined;
  }
  if (calendar?.isRough && brief.raceDate)
    notes.push('the race is on a Sunday of that month, until you give me the date');

  let problem: string | undefined;
  if (calendar && !calendar.isReal)
    problem = `${calendar.date} is not a date on the calendar. Which day did you mean?`;
  else if (calendar && calendar.date < today)
    problem = `${calendar.date} has passed. Which day did you mean?`;
  else if (/\b(?:a|my|^) ?race (?:is )?(?:on|this|next|in)\b/.test(text) && !race)
    problem = 'Which race is it? Give me the distance and the day, such as "10K race on 14 June".';
  const stated = Object.fromEntries(Object.entries(brief).filter(([, value]) => value !== undefined));
  return { brief: stated, minutesChange, notes, problem };
}
