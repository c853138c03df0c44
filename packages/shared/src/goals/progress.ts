import { lowerIsBetter } from '../bests';
import type { Goal } from '../records';
import { datesFrom, shiftDate, weekStartOf, type LocalDate } from '../units';
import {
  entriesOn,
  largestOf,
  marksUnder,
  RACES,
  readGauge,
  sumOf,
  VIEWS,
  type RaceId,
  type TrainingLog,
  type View,
} from '../weeks';
import { passesSportFilter } from '../workout';
import { measurementReadings, type Reading } from './measurements';
import { readGoalMetric, type WeeklyFigure } from './metric';

export interface GoalProgress {
  status: Goal['status'];
  /** Where the athlete stands. Nothing until the log or a measurement says. */
  current?: number;
  /** How much of the way is done, from 0 to 1. */
  share?: number;
  metOn?: LocalDate;
}

type Standing = Omit<GoalProgress, 'status'>;

/** A target typed in pounds or miles is stored a hair off the value that meets it. */
const TOLERANCE = 0.01;
/** A race's course, measured by a watch, is never this much short. */
const SHORTEST_FINISH = 0.95;
const VIEW_OF_FIGURE: Record<WeeklyFigure, View> = {
  workouts: 'all',
  runDistance: 'run',
  rideTime: 'bike',
  swimDistance: 'swim',
  hardSets: 'gym',
};

const clampShare = (share: number): number => Math.min(1, Math.max(0, share));
const isInTime = ({ startDate = '', dueDate }: Goal, date: LocalDate): boolean =>
  date >= startDate && date <= dueDate;

function firstReaching(goal: Goal, readings: readonly Reading[], direction: number): LocalDate | undefined {
  return readings.find(
    ({ date, value }) => isInTime(goal, date) && (value - goal.target) * direction > -TOLERANCE,
  )?.date;
}

function markStanding(goal: Goal, readings: readonly Reading[], direction: number): Standing {
  const bestWhere = (counts: (date: LocalDate) => boolean): number | undefined =>
    largestOf(readings, ({ date, value }) => (counts(date) ? value * direction : undefined))?.value;
  const current =
    bestWhere((date) => isInTime(goal, date)) ??
    readings.filter(({ date }) => date <= goal.dueDate).at(-1)?.value;
  return {
    current,
    share: current && clampShare((current / goal.target) ** direction),
    metOn: firstReaching(goal, readings, direction),
  };
}

/** Whether to go up or down follows from where the athlete stood when the goal was set. */
function measurementStanding(goal: Goal, all: readonly Reading[]): Standing {
  const readings = all.filter(({ date }) => date <= goal.dueDate);
  const start = readings.filter(({ date }) => date <= (goal.startDate ?? '')).at(-1) ?? readings[0];
  const current = readings.at(-1)?.value;
  if (!start || current === undefined) return {};
  const wayToGo = goal.target - start.value;
  return {
    current,
    share: wayToGo === 0 ? 1 : clampShare((current - start.value) / wayToGo),
    metOn: firstReaching(goal, readings, wayToGo < 0 ? -1 : 1),
  };
}

function weeklyReadings(figure: WeeklyFigure, goal: Goal, log: TrainingLog, today: LocalDate): Reading[] {
  const { belongs, trends } = VIEWS[VIEW_OF_FIGURE[figure]];
  const gauge = trends.find(({ id }) => id === figure) ?? trends[0];
  const from = goal.startDate ?? today;
  const readings: Reading[] = [];
  const firstLogged = log.dates[0] ?? today;
  let weekStart = weekStartOf(from > firstLogged ? from : firstLogged, log.athlete.weekStartsOn);
  for (; weekStart <= today && weekStart <= goal.dueDate; weekStart = shiftDate(weekStart, 7)) {
    const entries = entriesOn(
      datesFrom(weekStart, 7).filter((date) => date <= goal.dueDate),
      log,
      belongs,
    );
    const value = readGauge(gauge, entries, log);
    const lastDate = entries.at(-1)?.date ?? weekStart;
    if (value !== undefined) readings.push({ date: lastDate > from ? lastDate : from, value });
  }
  return readings;
}

function raceStanding(raceId: RaceId, goal: Goal, log: TrainingLog): Standing {
  const race = RACES[raceId];
  const shortestM = 'distanceM' in race ? race.distanceM * SHORTEST_FINISH : 0;
  const thatDay = log.sessionsOn(goal.dueDate).filter(({ sport }) => passesSportFilter(sport, race.sport));
  const whole = largestOf(thatDay, (session) =>
    session.sport === race.sport && (session.distanceM ?? shortestM) >= shortestM
      ? session.durationSec
      : undefined,
  );
  // A triathlon may have been recorded as three Sessions.
  const isInLegs = race.sport === 'triathlon' && new Set(thatDay.map(({ sport }) => sport)).size >= 3;
  const legsSec = isInLegs ? sumOf(thatDay, (session) => session.durationSec) : undefined;
  const current = whole ? (whole.results?.[0]?.timeSec ?? whole.durationSec) : legsSec;
  const isMet = current !== undefined && (goal.target <= 0 || current <= goal.target);
  return { current, metOn: isMet ? goal.dueDate : undefined };
}

function standingOf(goal: Goal, log: TrainingLog, today: LocalDate): Standing {
  const metric = readGoalMetric(goal.metric);
  switch (metric.kind) {
    case 'race':
      return raceStanding(metric.raceId, goal, log);
    case 'mark':
      return markStanding(goal, marksUnder(goal.metric, log), lowerIsBetter(metric.mark) ? -1 : 1);
    case 'weekly':
      return markStanding(goal, weeklyReadings(metric.figure, goal, log, today), 1);
    case 'measurement':
      return measurementStanding(goal, measurementReadings(log.measurements, metric.type));
    case 'own':
      return {};
  }
}

/** Follows from the log, so deleting the Session that met a goal opens it again. */
export function goalProgress(goal: Goal, log: TrainingLog, today: LocalDate): GoalProgress {
  const standing = standingOf(goal, log, today);
  const isMarkedMet = goal.status === 'met' && readGoalMetric(goal.metric).kind === 'own';
  if (standing.metOn || isMarkedMet) return { ...standing, share: 1, status: 'met' };
  return { ...standing, status: goal.dueDate < today ? 'expired' : 'active' };
}
