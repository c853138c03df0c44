import type { Sport } from '../../records';
import { METRES_PER, parseDuration } from '../../units';
import type { Brief } from '../brief';
import type { Unread } from './tidy';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const RANGE_START = String.raw`(?:\d+ ?(?:-|to|or) ?)?`;
const LENGTH = String.raw`(${NUMBER}) ?(kilomet(?:er|re)s?|kms?|k|miles?|mi|met(?:er|re)s?|m|yards?|yds?)\b`;
const HOURS = String.raw`${NUMBER} ?(?:hours?|hrs?|h)(?![a-z])`;
const MINUTES = String.raw`${NUMBER} ?(?:minutes?|mins?|mn)\b`;
/** Nobody asks for a workout of 45 metres, so a small number of `m` is minutes. */
const TIME = String.raw`${HOURS}(?: ?(?:and )?(?:${MINUTES}|\d\d?m\b|\d\d\b(?! ?(?:days?|times|x|k|weeks?)\b)))?|${MINUTES}|(?:\d\d|1[0-8]\d)m\b`;
const A_WEEK = String.raw`(?: ?(?:a|per|each|every|this|\/) ?week\b| weekly\b|(?<=x) week\b)`;
const pattern = (source: string): RegExp => new RegExp(source);

function metresOf(amount = '', unit = ''): number {
  const name = unit.startsWith('k') ? 'km' : unit.startsWith('mi') ? 'mi' : unit.startsWith('y') ? 'yd' : 'm';
  return Number(amount) * METRES_PER[name];
}

const minutesOf = (time = ''): number =>
  Math.round((parseDuration(time.replace(/ ?and /, ' ').replace(/mn$/, 'min')) ?? 0) / 60);

const COUNTED_SPORTS: readonly [Sport, string][] = [
  ['run', 'runs?|running'],
  ['bike', 'rides?|bikes?|cycling|cycle'],
  ['swim', 'swims?|swimming'],
  ['gym', 'gym|lifts?|lifting|strength|weights'],
  ['crossfit', 'crossfit|wods?'],
  ['hyrox', 'hyrox'],
  ['functional', 'functional|circuits?'],
];

/** "3 runs and 2 gym sessions", or "run 3 times and lift twice". */
function takeDaysBySport(unread: Unread): Brief['daysBySport'] {
  const counts: NonNullable<Brief['daysBySport']> = {};
  const countFirst = (words: string): RegExp =>
    pattern(
      String.raw`(?<![\d:.])\b([1-7])(?: ?x| days?(?: of)?)? (?:${words})\b(?: (?:sessions?|days?|workouts?))?${A_WEEK}?`,
    );
  const countLast = (words: string): RegExp =>
    pattern(String.raw`\b(?:${words}) ([1-7]) ?(?:times|x(?! ?\d)|days?)(?![a-z])${A_WEEK}?`);
  const found = (form: typeof countFirst): number =>
    COUNTED_SPORTS.filter(([, words]) => form(words).test(unread.text)).length;
  // In "running and lifting 5 days a week" the five days are for both.
  const isShared = COUNTED_SPORTS.some(([, words]) =>
    pattern(`\\b(?:${words}) ?(?:and|,|/) ?[a-z]+ [1-7] ?(?:times|x|days?)`).test(unread.text),
  );
  if (isShared && found(countFirst) === 0) return undefined;
  const form = found(countLast) >= found(countFirst) ? countLast : countFirst;
  for (const [sport, words] of COUNTED_SPORTS) {
    const count = unread.take(form(words))?.[0];
    if (count) counts[sport] = Number(count);
  }
  return Object.keys(counts).length > 0 ? counts : undefined;
}

/** The finish time of "sub 2", "under 50 minutes" or "in 3:30", which is hours or minutes as the race suggests. */
export function takeGoalSec(unread: Unread, usualSec: number): number | undefined {
  const clock = String.raw`\d+:\d\d(?::\d\d)?`;
  const [time] =
    unread.take(
      pattern(
        String.raw`\b(?:sub|under|break|breaking|below|goal(?: time)?(?: of| is)?|target(?: of| is)?) ?(${clock}|${TIME}|\d+\b(?! ?(?:weeks?|months?|days?)))`,
      ),
    ) ??
    unread.take(pattern(`\\b(${clock})\\b`)) ??
    unread.take(pattern(`(?:\\bfinish|\\bit|;) +in (${TIME})`)) ??
    [];
  const readSec = time === undefined ? undefined : parseDuration(time);
  if (!readSec) return undefined;
  return [readSec, readSec * 60].find((sec) => sec > usualSec / 2.5 && sec < usualSec * 2.5);
}

export interface Amounts extends Pick<
  Brief,
  | 'minutes'
  | 'longMinutes'
  | 'weeklyMinutes'
  | 'distanceM'
  | 'repeats'
  | 'daysPerWeek'
  | 'daysBySport'
  | 'currentWeeklyM'
> {
  /** "10 minutes shorter". */
  minutesChange?: number;
}

export function takeWeeks(unread: Unread): number | undefined {
  const [count, unit = ''] =
    unread.take(
      pattern(
        String.raw`\b${RANGE_START}(${NUMBER}) ?(weeks?|wks?|months?|years?(?! old))\b(?! (?:ago|off))`,
      ),
    ) ??
    unread.take(/\b(\d{2,3}) (days?)\b(?! (?:a|per) week| ago)/) ??
    [];
  if (!count) return undefined;
  const weeksPer = { m: 4.35, y: 52, d: 1 / 7 }[unit.charAt(0)] ?? 1;
  return Math.round(Number(count) * weeksPer);
}

export function takeWeeklyDistanceM(unread: Unread): number | undefined {
  const weekly =
    unread.take(pattern(`\\b${RANGE_START}${LENGTH}${A_WEEK}`)) ??
    unread.take(/\b(\d+) ?(m)pw\b/)?.with(1, 'mi');
  return weekly && metresOf(weekly[0], weekly[1]);
}

export function takeDistanceM(unread: Unread): number | undefined {
  const length =
    unread.take(pattern(`\\b(?!(?:\\d\\d|1[0-8]\\d)m\\b)${LENGTH}`)) ??
    unread.take(/\b(a) (mile)\b/)?.with(0, '1');
  return length && metresOf(length[0], length[1]);
}

/** "My longest run is 10 miles", "I can run 5k". */
export function takeLongestM(unread: Unread): number | undefined {
  const length = unread.take(
    pattern(
      `\\b(?:longest(?: run)?(?: so far| lately)?(?: is| was| has been)?|can (?:already |currently |only )?(?:run|jog)) (?:about |around |up to )?${LENGTH}`,
    ),
  );
  return length && metresOf(length[0], length[1]);
}

export function takePool(unread: Unread): Brief['pool'] {
  const [length, unit] = unread.take(/\b(2[05]|33|50) ?(m|met(?:er|re)s?|y|yds?|yards?)(?= pool)/) ?? [];
  return unit ? { length: Number(length), unit: unit.startsWith('y') ? 'yd' : 'm' } : undefined;
}

export function takeRepeats(unread: Unread): Brief['repeats'] {
  const repeats = takeWork(unread);
  const recovery =
    repeats &&
    unread.take(
      pattern(
        String.raw`\b(${MINUTES}|\d+ ?(?:seconds?|secs?|s)|\d:\d\d) (?:of )?(?:(?:jog|walk|easy) )?(?:rests?|recover(?:y|ies)|jogs?|off|between)\b`,
      ),
    )?.[0];
  return recovery ? { ...repeats, recoverySec: parseDuration(recovery) } : repeats;
}

function takeWork(unread: Unread): Brief['repeats'] {
  const byDistance =
    unread.take(pattern(String.raw`\b(\d+) ?x ?${LENGTH}`)) ??
    unread.take(/\b(\d+) ?x ?(50|[1-9]00|1[026]00)s?\b/);
  if (byDistance) return { count: Number(byDistance[0]), distanceM: metresOf(byDistance[1], byDistance[2]) };
  const byTime = unread.take(
    pattern(String.raw`\b(\d+) ?x ?(${MINUTES}|\d+ ?(?:seconds?|secs?|s)\b)(?!${A_WEEK})`),
  );
  const inMinutes =
    /\b(?:ftp|threshold|tempo|sweet ?spot|bike|ride)\b/.test(unread.text) &&
    unread.take(/\b(\d) ?x ?(\d\d?)\b/);
  if (inMinutes) return { count: Number(inMinutes[0]), durationSec: 60 * Number(inMinutes[1]) };
  const onOff = unread.take(/\b(15|20|30|40)\/(?:15|20|30|40)s?\b/);
  if (onOff) return { count: 12, durationSec: Number(onOff[0]) };
  return byTime && { count: Number(byTime[0]), durationSec: parseDuration(byTime[1] ?? '') };
}

export function takeTimesAndDays(unread: Unread): Amounts {
  const weekly = unread.take(pattern(`\\b${RANGE_START}(${HOURS}|\\d{3} ?min\\w*)${A_WEEK}`));
  const long =
    unread.take(
      pattern(`\\b(${TIME}) (?:on|at|for) (?:the |a |my )?(?:weekends?|long (?:run|ride|day|1)s?)\\b`),
    ) ??
    unread.take(
      pattern(
        `\\b(?:weekends?|long (?:runs|rides)|long (?:run|ride)(?= (?:can|up|max))) (?:can be |of |i have )?(?:up to |max )?(${TIME})`,
      ),
    );
  const cut =
    unread.take(pattern(`\\b(${TIME}) (?:shorter|less)`)) ??
    unread.take(pattern(`\\b(?:cut|shorten)(?: it)?(?: by)? (${TIME})`));
  const added =
    unread.take(pattern(`\\b(${TIME}) (?:longer|more)`)) ??
    unread.take(pattern(`\\b(?:add|extend it by) (${TIME})`));
  const time = unread.take(pattern(`\\b${RANGE_START}(${TIME})(?: (?:a|per|each) (?:day|session|workout))?`));
  // "On 1:45" is a send-off and "at 5:00" a pace.
  const clock = unread.take(/(?<!(?:\bon|\bat|@) ?)\b([0-5]):([0-5]\d)\b(?! ?(?:am|pm|\/|per|pace))/);
  const daysBySport = takeDaysBySport(unread);
  const days =
    unread.take(
      pattern(String.raw`\b${RANGE_START}(\d+) ?(?:x|times|days?|d|sessions?|workouts?)?${A_WEEK}`),
    ) ??
    unread.take(
      pattern(
        String.raw`(?<!in )\b${RANGE_START}(\d+) (?:training )?(?:days?|sessions|workouts|times)\b(?! (?:ago|off))`,
      ),
    );
  const change = cut ? -minutesOf(cut[0]) : added && minutesOf(added[0]);
  return {
    weeklyMinutes: weekly && minutesOf(weekly[0]),
    longMinutes: long && minutesOf(long[0]),
    minutesChange: change,
    minutes: time ? minutesOf(time[0]) : clock && Number(clock[0]) * 60 + Number(clock[1]),
    daysBySport,
    daysPerWeek: days && Number(days[0]),
  };
}
