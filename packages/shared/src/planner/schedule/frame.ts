import type { PlannedWorkout, Sport } from '../../records';
import { daysBetween, shiftDate, weekdayOf, weekStartOf, type LocalDate } from '../../units';
import { isEnduranceSport } from '../../workout';
import { PLAN_WEEKS_MAX } from '../brief';
import { clamp, sumOf } from '../numbers';
import type { Race } from '../races';
import type { Habits, Trainee } from '../trainee';
import { byLevel, type Setting } from '../workouts';
import { daysNeededBy } from './slots';

const USUAL_PLAN_WEEKS = 8;
/** With fewer days left in the week than this, a plan starts with the next one. */
const LEAST_FIRST_WEEK_DAYS = 5;

export interface Span {
  firstDay: LocalDate;
  /** On or before `firstDay`. */
  firstWeekStart: LocalDate;
  weeks: number;
  raceDay?: LocalDate;
}

export function spanOf({ brief, athlete, today }: Setting, race: Race | undefined): Span {
  if (brief.scope === 'week')
    return { firstDay: brief.date ?? today, firstWeekStart: brief.date ?? today, weeks: 1 };
  const weekOf = (date: LocalDate): LocalDate => weekStartOf(date, athlete.weekStartsOn);
  const nextWeek = shiftDate(weekOf(today), 7);
  const raceIsNear = brief.raceDate !== undefined && daysBetween(nextWeek, brief.raceDate) < 14;
  const startsNow = raceIsNear || daysBetween(today, nextWeek) >= LEAST_FIRST_WEEK_DAYS;
  const wanted = brief.date ?? (startsNow ? today : nextWeek);
  const firstDay = brief.raceDate && wanted > brief.raceDate ? today : wanted;
  const firstWeekStart = weekOf(firstDay);
  if (race && brief.raceDate) {
    return {
      firstDay,
      firstWeekStart,
      weeks: Math.min(PLAN_WEEKS_MAX + 1, 1 + daysBetween(firstWeekStart, weekOf(brief.raceDate)) / 7),
      raceDay: brief.raceDate,
    };
  }
  const weeks = brief.weeks ?? (race?.usualWeeks ?? USUAL_PLAN_WEEKS) + (brief.fromScratch ? 2 : 0);
  const lastDay = shiftDate(firstWeekStart, 7 * weeks - 1);
  // Races are held at the weekend.
  const raceDay = weekdayOf(lastDay) === 6 ? lastDay : shiftDate(lastDay, -weekdayOf(lastDay));
  return { firstDay, firstWeekStart, weeks, raceDay: race && (raceDay < firstDay ? lastDay : raceDay) };
}

const COVERS: Partial<Record<Sport, Sport[]>> = { triathlon: ['swim', 'bike', 'run'], hyrox: ['run'] };

/** The sports that were named, else the profile's, else the log's. The race's own comes first. */
export function sportsOf({ brief, athlete }: Setting, habits: Habits, race: Race | undefined): Sport[] {
  const liftsWeights =
    brief.aim === 'muscle' || brief.aim === 'strength' || Boolean(brief.focus ?? brief.include);
  const cardio = athlete.sports?.filter(isEnduranceSport) ?? [];
  const implied: Sport[] = liftsWeights
    ? ['gym']
    : brief.aim === 'endurance'
      ? cardio.length > 0
        ? cardio
        : ['run']
      : [];
  const named = [
    ...(race ? [race.sport] : []),
    ...(brief.sports ?? []),
    ...(brief.sports && brief.aim !== 'muscle' && brief.aim !== 'strength' ? [] : implied),
  ];

  const lists: Sport[][] = [
    named,
    athlete.sports ?? [],
    Object.keys(habits.bySport) as Sport[],
    ['functional', 'run'],
    ['gym', 'bike', 'swim', 'crossfit'],
  ];
  const allowed = lists
    .map((list) => [...new Set(list)].filter((sport) => !brief.avoidSports?.includes(sport)))
    .find((list) => list.length > 0) ?? ['functional'];
  return allowed.filter(
    (sport) => brief.daysBySport?.[sport] ?? !allowed.some((other) => COVERS[other]?.includes(sport)),
  );
}

export function daysPerWeekOf(
  sports: readonly Sport[],
  { brief, level }: Setting,
  habits: Habits,
  race: Race | undefined,
): number {
  const counted = sumOf(Object.values(brief.daysBySport ?? {}));
  // "5K, and lift twice a week" still needs three days for the race.
  const uncounted = sumOf(
    sports.map((sport) => (brief.daysBySport?.[sport] ? 0 : sport === race?.sport ? 3 : 1)),
  );
  const stated = brief.daysPerWeek ?? (counted ? counted + uncounted : brief.weekdays?.length);
  if (stated) return Math.min(7, stated);
  if (brief.weeklyMinutes)
    return clamp(
      Math.round(brief.weeklyMinutes / (brief.minutes ?? 65)),
      Math.min(2, Math.floor(brief.weeklyMinutes / 20)),
      6,
    );
  const byProfile = byLevel(brief.fromScratch ? 'beginner' : level, [3, 4, 5]);
  const usual = habits.daysPerWeek
    ? Math.round(habits.daysPerWeek)
    : byProfile + Number(daysNeededBy(sports) >= byProfile || sports.includes('triathlon'));
  const forRace = race ? (race.taperWeeks >= 3 ? 4 : 3) : 2;
  // Days freed by leaving a sport out are not all handed to the others.
  const inKeptSports = sumOf(sports.map((sport) => (habits.bySport[sport]?.timesPerWeek ?? 2) + 1));
  return clamp(Math.min(usual, brief.avoidSports ? Math.round(inKeptSports) : 7), forRace, 6);
}

export const plannedWithin = (
  { planned }: Trainee,
  { firstDay, firstWeekStart, weeks }: Span,
): PlannedWorkout[] =>
  planned.filter(
    ({ date, status }) =>
      status !== 'skipped' && date >= firstDay && date < shiftDate(firstWeekStart, 7 * weeks),
  );
