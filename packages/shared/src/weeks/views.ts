import { SPORTS, type Sport } from '../records';
import { shiftDate, type LocalDate } from '../units';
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

const RECENT_DAYS = 84;

/** "All", the athlete's own sports, those trained or planned lately, and then the rest. */
export function viewsFor(log: TrainingLog, today: LocalDate): View[] {
  const since = shiftDate(today, -RECENT_DAYS);
  const trained = log.dates
    .filter((date) => date >= since)
    .flatMap((date) => log.sessionsOn(date).map(({ sport }) => sport));
  const planned = log.plans.filter(({ date }) => date >= since).map((plan) => plan.templateSnapshot.sport);
  const recent = new Set([...trained, ...planned]);
  return [
    'all',
    ...new Set([...(log.athlete.sports ?? []), ...SPORTS.filter((sport) => recent.has(sport)), ...SPORTS]),
  ];
}
