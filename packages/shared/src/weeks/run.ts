import type { Lap, Session, Thresholds } from '../records';
import { datesFrom, shiftDate, type LocalDate } from '../units';
import { zoneOn, ZONES, type Zone } from '../workout';
import { hasDiscipline, metresOf, stintsOf, thresholdsFor, type Stint } from './disciplines';
import { baseOf, readGauge, type Gauge, type WeekBase } from './figure';
import { daysOf, entriesOn, isUsed, spanOf, talliesOf, type Day, type Tally, type WeekDates } from './span';
import { addTo, mergeAmounts, sumOf, totalOf, type Amounts } from './sums';
import type { TrainingLog } from './training-log';

/** 0 is distance whose zone nothing tells. */
export type RunZone = Zone | 0;

export interface RunWeek extends WeekBase {
  view: 'run';
  days: (Day<RunZone> & { isHard: boolean })[];
  zones: Tally<RunZone>[];
  /** The longest run of each of eight weeks, ending with this one. */
  longRuns: { weekStart: LocalDate; distanceM?: number }[];
  /** Runs that are put in one zone by their mean pace, heart rate or RPE. */
  runsZonedByMean: number;
  runsWithoutDistance: number;
}

const LONG_RUN_WEEKS = 8;
const HARD_DAY_SHARE = 0.15;
/** Heart rate lags, so it says nothing of a shorter effort. */
const HEART_RATE_SETTLES_SEC = 120;

function measuredZone(
  part: Pick<Lap, 'durationSec' | 'distanceM' | 'avgHr'>,
  thresholds: Thresholds,
): Zone | undefined {
  const { thresholdPaceSecPerKm, maxHr } = thresholds;
  if (thresholdPaceSecPerKm && part.distanceM && part.durationSec)
    return zoneOn('pctThresholdPace', (100_000 * part.durationSec) / part.distanceM / thresholdPaceSecPerKm);
  if (maxHr && part.avgHr && part.durationSec >= HEART_RATE_SETTLES_SEC)
    return zoneOn('pctMaxHr', (100 * part.avgHr) / maxHr);
  return undefined;
}

function stintByZone(stint: Stint, session: Session, thresholds: Thresholds): Amounts<RunZone> {
  const wholeZone = measuredZone(stint, thresholds) ?? (session.rpe ? zoneOn('rpe', session.rpe) : 0);
  const shares: Amounts<RunZone> = {};
  const recorded = stint.metrics?.zoneDistanceM;
  if (recorded) for (const zone of ZONES) addTo(shares, zone, recorded[zone - 1] ?? 0);
  else {
    const hasDistances = stint.laps.every((lap) => lap.distanceM);
    for (const lap of stint.laps) {
      const plannedZone = lap.zone as Zone | undefined;
      const zone =
        (lap.estimated && plannedZone) || (measuredZone(lap, thresholds) ?? plannedZone ?? wholeZone);
      addTo(shares, zone, (hasDistances ? lap.distanceM : lap.durationSec) ?? 0);
    }
  }
  // The shares are stretched to the stated distance, which a watch or the athlete may have corrected.
  const sharesTotal = totalOf(shares);
  if (sharesTotal === 0) return { [wholeZone]: stint.distanceM };
  const metres: Amounts<RunZone> = {};
  for (const zone of [0, ...ZONES] as const)
    addTo(metres, zone, ((shares[zone] ?? 0) * (stint.distanceM ?? 0)) / sharesTotal);
  return metres;
}

function metresByZone(session: Session, log: TrainingLog): Amounts<RunZone> | undefined {
  const stints = stintsOf(session, 'run').filter((stint) => stint.distanceM);
  if (stints.length === 0) return undefined;
  const thresholds = thresholdsFor(session, log);
  return mergeAmounts(stints.map((stint) => stintByZone(stint, session, thresholds)));
}

const metresIn =
  (zones: readonly Zone[]): Gauge['of'] =>
  (session, log) => {
    const metres = metresByZone(session, log);
    return metres && sumOf(zones, (zone) => metres[zone]);
  };

export const hasRunning = hasDiscipline('run');
export const RUN_DISTANCE: Gauge = { id: 'runDistance', of: metresOf('run') };
export const LONG_RUN: Gauge = { id: 'longRun', of: metresOf('run'), takesLargest: true };
const EASY_SHARE: Gauge = { id: 'easyShare', of: metresIn([1, 2]), per: metresIn(ZONES) };

export function runWeek(log: TrainingLog, week: WeekDates): RunWeek {
  const span = spanOf(log, week, hasRunning);
  const stints = span.done.flatMap(({ session }) => stintsOf(session, 'run'));
  return {
    ...baseOf(span, [RUN_DISTANCE, LONG_RUN, EASY_SHARE]),
    view: 'run',
    days: daysOf(span, metresByZone).map((day) => {
      const hardM = (day.done[4] ?? 0) + (day.done[5] ?? 0);
      return { ...day, isHard: hardM > 0 && hardM >= HARD_DAY_SHARE * totalOf(day.done) };
    }),
    zones: talliesOf<RunZone>(span, [...ZONES, 0], metresByZone).filter(isUsed),
    longRuns: Array.from({ length: LONG_RUN_WEEKS }, (_, index) => {
      const weekStart = shiftDate(week.weekStart, 7 * (index + 1 - LONG_RUN_WEEKS));
      return {
        weekStart,
        distanceM: readGauge(LONG_RUN, entriesOn(datesFrom(weekStart, 7), log, hasRunning), log),
      };
    }),
    runsZonedByMean: stints.filter(
      (stint) => stint.distanceM && !stint.metrics?.zoneDistanceM && stint.laps.length === 0,
    ).length,
    runsWithoutDistance: stints.filter((stint) => !stint.distanceM).length,
  };
}
