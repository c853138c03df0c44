import { SPORTS, type Sport } from '../records';
import { datesFrom, shiftDate, type LocalDate } from '../units';
import { bikeWeek, hasRiding, RIDE_TIME, STRESS } from './bike';
import { crossfitWeek, isCrossfit, RX_SHARE } from './crossfit';
import { LOAD, TIME, WORKOUTS, type Gauge } from './figure';
import { functionalWeek, isFunctional, WORK_TIME } from './functional';
import { gymWeek, HARD_SETS, isGym, TONNAGE } from './gym';
import { HYROX_RUN, hyroxWeek, isHyroxTraining, OFF_STATION } from './hyrox';
import { overviewWeek } from './overview';
import { hasRunning, LONG_RUN, RUN_DISTANCE, runWeek } from './run';
import type { Belongs, WeekDates } from './span';
import { hasSwimming, MAIN_SET_PACE, SWIM_DISTANCE, swimWeek } from './swim';
import type { TrainingLog } from './training-log';
import { BRICKS, isTriathlonTraining, TRIATHLON_TIME, triathlonWeek } from './triathlon';

export type View = Sport | 'all';

interface ViewRules {
  week(log: TrainingLog, dates: WeekDates): { view: View };
  belongs: Belongs;
  /** The figures that are charted over months. */
  trends: readonly [Gauge, ...Gauge[]];
}

/** Typed by sport, so that a new one must be decided on here. */
export const VIEWS = {
  all: { week: overviewWeek, belongs: () => true, trends: [TIME, LOAD, WORKOUTS] },
  gym: { week: gymWeek, belongs: isGym, trends: [HARD_SETS, TONNAGE] },
  run: { week: runWeek, belongs: hasRunning, trends: [RUN_DISTANCE, LONG_RUN] },
  bike: { week: bikeWeek, belongs: hasRiding, trends: [RIDE_TIME, STRESS] },
  swim: { week: swimWeek, belongs: hasSwimming, trends: [SWIM_DISTANCE, MAIN_SET_PACE] },
  crossfit: { week: crossfitWeek, belongs: isCrossfit, trends: [WORKOUTS, RX_SHARE] },
  hyrox: { week: hyroxWeek, belongs: isHyroxTraining, trends: [HYROX_RUN, OFF_STATION] },
  functional: { week: functionalWeek, belongs: isFunctional, trends: [WORKOUTS, WORK_TIME, LOAD] },
  triathlon: { week: triathlonWeek, belongs: isTriathlonTraining, trends: [TRIATHLON_TIME, BRICKS] },
} satisfies Record<View, ViewRules>;

export type Week = ReturnType<(typeof VIEWS)[View]['week']>;

export const weekOf = (view: View, log: TrainingLog, dates: WeekDates): Week => VIEWS[view].week(log, dates);

/** The athlete's own sports, then those trained in the last four weeks, then the rest. */
export function sportsInOrder(log: TrainingLog, today: LocalDate): Sport[] {
  const recent = datesFrom(shiftDate(today, -27), 28).flatMap((date) =>
    log.sessionsOn(date).map(({ sport }) => sport),
  );
  return [
    ...new Set([
      ...(log.athlete.sports ?? []),
      ...SPORTS.filter((sport) => recent.includes(sport)),
      ...SPORTS,
    ]),
  ];
}
