import type { PlanPhase, Sport, Workout } from '../../records';
import { datesFrom, daysBetween, shiftDate, weekdayOf, type LocalDate } from '../../units';
import { impliedRpe, isEnduranceSport, workoutTimeline } from '../../workout';
import { RACES, type Race } from '../races';
import { habitsOf, sessionsBetween, type Habits, type Trainee } from '../trainee';
import { clamp } from '../numbers';
import { RUN_WALK_RUNGS, writeRaceDay, writeWorkout, type Setting, type Written } from '../workouts';
import { daysPerWeekOf, plannedWithin, spanOf, sportsOf, type Span } from './frame';
import { layOutWeek, type Layout } from './layout';
import { isBuilding, phasesOf, type PlanWeek } from './phases';
import { recipeFor, type Aiming } from './recipes';
import { eased, isDemanding, slotsFor, type Slot } from './slots';
import { buildMinutes, startingMinutes } from './volume';

export interface PlanDay extends Written {
  date: LocalDate;
  kind: Slot['kind'] | 'race';
}

export interface Plan {
  span: Span;
  weeks: { start: LocalDate; phase: PlanPhase; days: PlanDay[] }[];
  slots: Slot[];
  /** The sports that were wanted, whether or not each got a day. */
  sports: Sport[];
  aiming: Aiming;
  habits: Habits;
}

interface Placed {
  date: LocalDate;
  slot: Slot;
  minutes: number;
  week: PlanWeek;
}

const HARD_RPE = 7;
const RIEGEL_EXPONENT = 1.06;
const BELIEVABLE_GAIN = 0.95;

/** From the threshold pace, which is about that of a one-hour race. */
export function predictedRunSec(distanceM: number, thresholdPaceSecPerKm: number): number {
  return 3600 * (distanceM / (3_600_000 / thresholdPaceSecPerKm)) ** RIEGEL_EXPONENT;
}

/** Where a new runner joins the run-walk ladder, or nothing for someone who can run throughout. */
export function firstRunWalkRung({ brief, level }: Setting, habits: Habits, race?: Race): number | undefined {
  if (brief.fromScratch) return 0;
  const raceIsLong = (race?.legsM.run ?? 0) > 10_000 || race?.sport === 'hyrox';
  const hasRun =
    (habits.bySport.run?.longestMin ?? 0) >= 35 ||
    brief.currentWeeklyM !== undefined ||
    brief.goalSec !== undefined;
  if (level !== 'beginner' || hasRun || raceIsLong) return undefined;
  return Math.max(
    0,
    (habits.bySport.run ? 4 : 2) + 2 * (brief.effort ?? 0) + (race?.legsM.run === 10_000 ? 2 : 0),
  );
}

function aimingOf(setting: Setting, habits: Habits, race: Race | undefined, stages: number): Aiming {
  const runWalkRung = firstRunWalkRung(setting, habits, race);
  const { goalSec } = setting.brief;
  const { thresholdPaceSecPerKm } = setting.athlete;
  const raceM = race?.sport === 'run' ? race.legsM.run : undefined;
  const isBelievable =
    raceM &&
    goalSec &&
    (!thresholdPaceSecPerKm || goalSec >= predictedRunSec(raceM, thresholdPaceSecPerKm) * BELIEVABLE_GAIN);
  return {
    race,
    racePaceSecPerKm: isBelievable ? Math.round((1000 * goalSec) / raceM) : undefined,
    runWalkRung,
    rungsPerStage: race ? clamp((RUN_WALK_RUNGS - 2 - (runWalkRung ?? 0)) / stages, 1, 1.25) : 1,
  };
}

const isHardWorkout = (workout: Workout, { athlete }: Setting): boolean =>
  (impliedRpe(workoutTimeline(workout, athlete), athlete) ?? 0) >= HARD_RPE;

/** A single week is planned around what is on the calendar and what was done yesterday. */
function weekSurroundings(
  trainee: Trainee,
  span: Span,
  setting: Setting,
): { taken: LocalDate[]; hardDates: LocalDate[] } {
  if (setting.brief.scope !== 'week') return { taken: [], hardDates: [] };
  const kept = plannedWithin(trainee, span).filter(
    ({ templateSnapshot }) => !setting.brief.avoidSports?.includes(templateSnapshot.sport),
  );
  const dayBefore = shiftDate(span.firstDay, -1);
  const wasHard = sessionsBetween(trainee, dayBefore, dayBefore).some(({ rpe = 0 }) => rpe >= HARD_RPE);
  const trainedToday = sessionsBetween(trainee, span.firstDay, span.firstDay).length > 0;
  return {
    taken: [...new Set([...kept.map(({ date }) => date), ...(trainedToday ? [span.firstDay] : [])])],
    hardDates: [
      ...kept
        .filter(({ templateSnapshot }) => isHardWorkout(templateSnapshot, setting))
        .map(({ date }) => date),
      ...(wasHard ? [dayBefore] : []),
    ],
  };
}

/** Race week is short and easy, with no lifting and nothing hard in the last three days. */
function beforeRace(placed: Placed, raceDay: LocalDate): Placed {
  const daysLeft = daysBetween(placed.date, raceDay);
  const { slot } = placed;
  if (slot.kind === 'strength' && daysLeft <= 5) {
    return {
      ...placed,
      minutes: Math.min(placed.minutes, 20),
      slot: { sport: 'functional', kind: 'mobility', focus: 'mobility', turn: 0 },
    };
  }
  if (daysLeft <= 3 || (daysLeft <= 7 && slot.kind === 'hard' && slot.turn > 0))
    return {
      ...placed,
      minutes: Math.min(placed.minutes, daysLeft <= 2 ? 45 : 70),
      slot: slot.kind === 'mobility' ? slot : { ...eased(slot), isBrick: false },
    };
  return slot.kind === 'long' && daysLeft <= 6
    ? { ...placed, minutes: Math.min(placed.minutes, 120), slot: eased(slot) }
    : placed;
}

/** Where the days on offer force two demanding workouts together, the hard one is made easy. */
function separateHardDays(all: Placed[], hardDates: LocalDate[]): void {
  const byDate = new Map(all.map((placed) => [placed.date, placed]));
  for (const placed of all) {
    const [before, after] = [shiftDate(placed.date, -1), shiftDate(placed.date, 1)];
    const [yesterday, tomorrow] = [byDate.get(before)?.slot, byDate.get(after)?.slot];
    const clashes =
      (yesterday && isDemanding(yesterday)) ||
      (tomorrow && tomorrow.kind === 'long' && isDemanding(tomorrow)) ||
      hardDates.includes(before) ||
      hardDates.includes(after);
    if (clashes && (placed.slot.kind === 'hard' || (isDemanding(placed.slot) && yesterday?.kind === 'long')))
      placed.slot = eased(placed.slot);
  }
}

/** A week or a plan of weeks. `setting.brief.scope` says which. */
export function writePlan(setting: Setting, trainee: Trainee): Plan {
  const { brief } = setting;
  const race: Race | undefined = brief.scope === 'plan' && brief.race ? RACES[brief.race] : undefined;
  const habits = habitsOf(trainee);
  const span = spanOf(setting, race);
  const sports = sportsOf(setting, habits, race);
  const raceIsEarly = span.raceDay !== undefined && daysBetween(span.firstWeekStart, span.raceDay) % 7 < 3;
  const phases = phasesOf(span.weeks, race ? race.taperWeeks + Number(raceIsEarly) : 0);
  const stages = phases.filter(isBuilding).length;
  const aiming = aimingOf(setting, habits, race, Math.max(1, stages - 1));
  const { taken, hardDates } = weekSurroundings(trainee, span, setting);

  const named =
    brief.weekdays?.length && brief.weekdays.length >= (brief.daysPerWeek ?? 0) ? brief.weekdays : undefined;
  const isOpen = (date: LocalDate): boolean =>
    date >= span.firstDay &&
    !brief.restDays?.includes(weekdayOf(date)) &&
    (named ? named.includes(weekdayOf(date)) || weekdayOf(date) === brief.longDay : !taken.includes(date));
  const statesDays = brief.daysPerWeek ?? brief.weekdays ?? brief.daysBySport;
  const wantedDays = daysPerWeekOf(sports, setting, habits, race);
  const openDays = datesFrom(shiftDate(span.firstWeekStart, brief.scope === 'week' ? 0 : 7), 7).filter(
    isOpen,
  ).length;
  const days = Math.min(openDays, statesDays ? wantedDays : Math.max(1, wantedDays - taken.length));
  const slots = slotsFor(sports, days, setting, habits, aiming.runWalkRung !== undefined);

  const table = buildMinutes(
    slots,
    startingMinutes(slots, setting, habits, race),
    stages,
    setting,
    habits,
    race,
  );

  const layouts = new Map<string, number[]>();
  const placed = phases.flatMap((week, weekIndex): Placed[] => {
    const { raceDay } = span;
    const isRaceWeek = week.phase === 'race' && raceDay !== undefined;
    const open = datesFrom(shiftDate(span.firstWeekStart, 7 * weekIndex), 7).filter(
      (date) => isOpen(date) && (!isRaceWeek || daysBetween(date, raceDay) > 1),
    );
    // The race takes the place of the week's longest workout.
    const wanted = isRaceWeek
      ? slots.filter(
          (slot) =>
            slot !== (slots.find(({ kind, sport }) => kind === 'long' && sport === 'run') ?? slots[0]),
        )
      : slots;
    const own = wanted.slice(0, open.length);
    const layout: Layout = {
      weekdays: open.map(weekdayOf),
      longDay: brief.longDay,
      sportDays: brief.sportDays,
      hardDays: (isRaceWeek ? [shiftDate(raceDay, -1), shiftDate(raceDay, -2)] : hardDates).map(weekdayOf),
      firstDay:
        brief.scope === 'week' && span.firstDay === setting.today ? weekdayOf(span.firstDay) : undefined,
    };
    const key = `${layout.weekdays.join()} ${isRaceWeek}`;
    const weekdays = layouts.get(key) ?? layOutWeek(own, layout);
    layouts.set(key, weekdays);
    const lifted: Slot[] = [];
    return open.flatMap((date) => {
      const slot = own[weekdays.indexOf(weekdayOf(date))];
      if (!slot) return [];
      // Strength workout A comes before B.
      const turn =
        slot.kind === 'strength' ? lifted.filter(({ focus }) => focus === slot.focus).length : slot.turn;
      lifted.push(slot);
      const entry = {
        date,
        slot: { ...slot, turn },
        week,
        minutes: table[week.stage]?.[slots.indexOf(slot)] ?? 0,
      };
      return raceDay ? beforeRace(entry, raceDay) : entry;
    });
  });
  separateHardDays(placed, hardDates);

  const weeks = phases.map((week, index) => ({
    start: shiftDate(span.firstWeekStart, 7 * index),
    phase: week.phase,
    days: placed
      .filter((entry) => entry.week === week)
      .map(({ date, slot, minutes }): PlanDay => {
        const recipe = recipeFor(slot, minutes, week, aiming, setting);
        recipe.hasSiblings = slots.filter(({ focus }) => focus === slot.focus).length > 1;
        const staysEasy = isEnduranceSport(slot.sport) && recipe.style === 'technique';
        return { ...writeWorkout(recipe, setting), date, kind: staysEasy ? 'easy' : slot.kind };
      }),
  }));
  if (race && span.raceDay)
    weeks
      .at(-1)
      ?.days.push({
        ...writeRaceDay(race, aiming.racePaceSecPerKm, setting),
        date: span.raceDay,
        kind: 'race',
      });
  return { span, weeks, slots, sports, aiming, habits };
}
