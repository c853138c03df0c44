import type { Sport } from '../../records';
import { MINUTES_RANGE, type Brief, type Focus } from '../brief';
import { clamp, nearestFive } from '../numbers';
import { mentionsIn } from './mentions';
import type { Stated } from './read-brief';

/** The last thing that was written, for a follow-up to change. */
export interface Earlier {
  brief: Brief;
  /** The usual length of its workouts. */
  minutes: number;
  daysPerWeek: number;
  /** The sport of each workout in its fullest week. */
  sports: Sport[];
}

const SHORTER = /\b(?:shorter|shorten|quicker|too long|less time|cut it (?:down|short)|trim)\b/;
const LONGER = /\b(?:longer(?! (?:on|at) (?:the )?weekend)|lengthen|extend|too short|more time)\b/;
const EASIER =
  /\b(?:easier|lighter|gentler|too (?:hard|much|tough|intense|heavy|difficult)|less (?:intense|volume|intensity)|tone it down|dial it back|deload|taper week|get(?:ting)? back (?:in)?to|after a (?:long )?break|(?:not|nothing) (?:too |so )?hard|tired|exhausted|sore|fatigued|low energy)\b/;
const HARDER =
  /\b(?:harder|tougher|heavier|too (?:easy|light)|more (?:intense|challenging|volume|intensity)|push me|hard|tough|intense|brutal|challenging|killer)\b/;
const ANOTHER =
  /\b(?:another(?! day)|different|something else|try again|regenerate|mix it up|other exercises|alternative|dont like (?:it|that|this))\b/;
const FEWER_DAYS =
  /\b(?:(?:fewer|less) (?:days?|sessions|workouts)|(?:more|extra|another|add a) rest|too many days|(?:drop|remove) a day)\b/;
const MORE_DAYS = /\b(?:more (?:days?|sessions|workouts)|(?:add an?|another|extra) day)\b/;
const POINTS_BACK =
  /\b(?:it|that|them|instead|same|actually|swap|replace|switch|add|also|too|as well|what about|how about|remove|drop|move|change)\b/;
const ADDS = /\b(?:less|fewer|add|also|too|as well|include|plus|more|some)\b/;

export const asksForChange = (text: string): boolean =>
  [SHORTER, LONGER, EASIER, HARDER, ANOTHER, FEWER_DAYS, MORE_DAYS].some((pattern) => pattern.test(text));

export const pointsBack = (text: string): boolean => POINTS_BACK.test(text);

export const effortIn = (text: string): number => (EASIER.test(text) ? -1 : Number(HARDER.test(text)));

/** Whether a message changes the last reply, or asks for something new. */
export function isFollowUp(text: string, { brief }: Stated, earlier: Earlier): boolean {
  const wasWorkout = earlier.brief.scope === 'workout';
  if (brief.race && brief.race !== earlier.brief.race)
    return !wasWorkout && /\b(?:instead|make it|actually)\b/.test(text);
  if (/\b(?:make|turn) (?:it|that|this)\b/.test(text)) return true;
  if (brief.scope && (brief.scope === 'workout') !== wasWorkout)
    return POINTS_BACK.test(text) && brief.scope === 'workout' && !brief.sports && !brief.focus;
  if (/\b(?:this|next|my) week\b/.test(text) && earlier.brief.scope === 'plan') return false;
  if (POINTS_BACK.test(text) || (!wasWorkout && brief.currentWeeklyM)) return true;
  const namesSubject = brief.sports ?? brief.focus ?? brief.race ?? brief.aim;
  if (namesSubject) return !wasWorkout && ADDS.test(text) && !brief.scope;
  return !/\b(?:plan|give me an?|what should)\b/.test(text) || asksForChange(text);
}

const joined = <T>(a: T[] = [], b: T[] = []): T[] => [...new Set([...a, ...b])];

function revisedMinutes(text: string, stated: Stated, earlier: Earlier): number | undefined {
  const share = /\bhalf (?:as|the)\b/.test(text)
    ? 0.5
    : /\b(?:bit|little|slightly)\b/.test(text)
      ? 0.15
      : 0.25;
  const step = Math.max(5, nearestFive(earlier.minutes * share));
  const change =
    stated.minutesChange ?? (SHORTER.test(text) || share === 0.5 ? -step : LONGER.test(text) ? step : 0);
  if (change === 0) return undefined;
  return clamp(nearestFive(earlier.minutes + change), MINUTES_RANGE.min, MINUTES_RANGE.max);
}

/** "More lifting, less running" moves one day each. */
function leanedDays(text: string, { sports }: Earlier): Brief['daysBySport'] {
  const leans = mentionsIn(text).filter(({ sport, lean, refused }) => sport && lean !== 0 && !refused);
  if (leans.length === 0) return undefined;
  const daysOf = (sport: Sport): number =>
    sports.filter((other) => other === sport).length +
    (leans.find((mention) => mention.sport === sport)?.lean ?? 0);
  return Object.fromEntries(
    joined(
      sports,
      leans.flatMap(({ sport }) => sport ?? []),
    ).map((sport) => [sport, clamp(daysOf(sport), 1, 7)]),
  );
}

export function revise(text: string, stated: Stated, earlier: Earlier): Brief {
  const { brief: said } = stated;
  const was = earlier.brief;
  const next: Brief = { ...was, ...said };
  // "3 days a week" reads as a week by itself, but after a plan it changes the plan.
  if (was.scope === 'plan' && said.scope === 'week') next.scope = 'plan';
  if (was.scope === 'workout' && next.scope !== 'workout')
    Object.assign(next, { style: said.style, date: said.date });

  for (const list of [
    'avoidSports',
    'missingEquipment',
    'restDays',
    'avoid',
    'avoidFocus',
    'avoidStyles',
    'include',
  ] as const) {
    if (was[list] && said[list])
      Object.assign(next, {
        [list]: joined<unknown>(was[list], said[list]).slice(list === 'avoid' ? -20 : -8),
      });
  }
  if (ADDS.test(text) || (said.avoidSports && next.scope !== 'workout')) {
    if (said.sports && next.scope !== 'workout') next.sports = joined(was.sports, said.sports);
    if (said.focus) next.focus = joined<Focus>(was.focus ?? ['full'], said.focus).slice(-4);
    if (said.equipment && was.equipment) next.equipment = joined(was.equipment, said.equipment);
  }
  if (said.currentWeeklyM && next.scope !== 'workout') next.sports = joined(was.sports, said.sports);
  // The later wish wins.
  if (said.include)
    next.avoid = next.avoid?.filter(
      (stem) => said.avoid?.includes(stem) || !said.include?.some((id) => id.includes(stem)),
    );
  if (said.avoid) next.include = next.include?.filter((id) => !said.avoid?.some((stem) => id.includes(stem)));
  if (said.style) next.avoidStyles = next.avoidStyles?.filter((style) => style !== said.style);
  if (said.sports) next.avoidSports = next.avoidSports?.filter((sport) => !said.sports?.includes(sport));
  if (said.sports && next.scope === 'workout' && said.sports[0] !== was.sports?.[0]) {
    Object.assign(next, { focus: said.focus, distanceM: said.distanceM, repeats: said.repeats });
  }
  if (said.focus && !said.sports && next.scope === 'workout' && was.sports?.[0] !== 'functional')
    next.sports = undefined;
  if (said.weeks) next.raceDate = said.raceDate;
  if (said.daysPerWeek) Object.assign(next, { weekdays: said.weekdays, daysBySport: said.daysBySport });
  if (said.weekdays && !said.daysPerWeek) next.daysPerWeek = undefined;

  const minutes = said.minutes ?? revisedMinutes(text, stated, earlier);
  if (minutes)
    Object.assign(next, {
      minutes,
      distanceM: said.distanceM,
      repeats: said.repeats,
      weeklyMinutes: undefined,
    });
  else if (said.distanceM) next.minutes = undefined;

  const daysBySport = next.scope === 'workout' ? undefined : leanedDays(text, earlier);
  if (daysBySport)
    Object.assign(next, {
      daysBySport,
      sports: Object.keys(daysBySport),
      daysPerWeek: undefined,
      weekdays: undefined,
    });
  const dayChange = FEWER_DAYS.test(text) ? -1 : Number(MORE_DAYS.test(text));
  if (dayChange)
    Object.assign(next, {
      daysPerWeek: clamp(earlier.daysPerWeek + dayChange, 1, 7),
      daysBySport: undefined,
      weekdays: undefined,
    });
  else if (ANOTHER.test(text)) next.variant = ((was.variant ?? 0) + 1) % 1000;
  if (effortIn(text)) next.effort = clamp((was.effort ?? 0) + effortIn(text), -2, 2);
  return next;
}
