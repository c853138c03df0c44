import type { PlanPhase, Sport, Workout } from '../../records';
import { datesFrom, daysBetween, shiftDate, weekdayOf, type LocalDate } from '../../units';
import { impliedRpe, isEnduranceSport, workoutTimeline } from '../../workout';
import { RACES, type Race } from '../races';
import { habitsOf, sessionsBetween, type Habits, type Trainee } from '../trainee';
import { clamp } from '../numbers';
import { RUN_WALK_RUNGS, writeRaceDay, writeWorkout, type Setting, type Written } from '../workouts';
import { daysPerWeekOf, plannedWithin, spanOf, sportsOf, type Span } from './frame';
import { isBuilding, phasesOf } from './phases';
import { placeWorkouts } from './placing';
import { recipeFor, type Aiming } from './recipes';
import { slotsFor, type Slot } from './slots';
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

  const placed = placeWorkouts({ span, phases, slots, table, isOpen, hardDates }, setting);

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
    weeks.at(-1)?.days.push({
      ...writeRaceDay(race, aiming.racePaceSecPerKm, setting),
      date: span.raceDay,
      kind: 'race',
    });
  return { span, weeks, slots, sports, aiming, habits };
}
