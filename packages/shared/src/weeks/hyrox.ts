import { stationEfforts, stationOf } from '../bests';
import type { Session } from '../records';
import { daysBetween, type LocalDate } from '../units';
import { HYROX_STATIONS, type HyroxStation } from '../workout';
import { metresOf } from './disciplines';
import { baseOf, type Gauge, type WeekBase } from './figure';
import { hyroxProjection, raceLoadKgOf, type HyroxProjection } from './hyrox-projection';
import { offStationRuns } from './off-station';
import { nextRace, type NextRace } from './races';
import { hasRunning, RUN_DISTANCE } from './run';
import { daysOf, spanOf, talliesOf, type Day, type WeekDates, type WeekSpan } from './span';
import { addTo, largestOf, sumOf, type Amounts } from './sums';
import type { TrainingLog } from './training-log';

export interface StationTile {
  station: HyroxStation;
  /** Volume as a multiple of one race's. */
  done: number;
  planned: number;
  /** The week's heaviest, and that as a share of the athlete's division's race load. */
  loadKg?: number;
  raceLoadShare?: number;
  /** Nothing if it is not in the last 365 days of training. */
  daysSinceTrained?: number;
  lastTrainedOn?: LocalDate;
}

export interface HyroxWeek extends WeekBase {
  view: 'hyrox';
  /** Metres run. */
  days: Day<'fresh' | 'offStation'>[];
  tiles: StationTile[];
  projection: HyroxProjection;
  race?: NextRace;
  sessionsWithoutSplits: number;
}

const LOOK_BACK_DAYS = 365;

/** Runs count, and so does a station's work in any other sport. */
export const isHyroxTraining = (session: Session): boolean =>
  session.sport === 'hyrox' ||
  hasRunning(session) ||
  session.setsLogged.some((set) => stationOf(set.exerciseId)) ||
  (session.laps ?? []).some((lap) => stationOf(lap.exerciseId));

const hasNoSplits = ({ sport, setsLogged, laps }: Session): boolean =>
  sport === 'hyrox' && setsLogged.length === 0 && !laps?.some((lap) => lap.exerciseId ?? lap.sport);

function runMetres(session: Session): number | undefined {
  return hasRunning(session) || hasNoSplits(session) ? metresOf('run')(session) : 0;
}

export const HYROX_RUN: Gauge = { ...RUN_DISTANCE, of: runMetres };
export const OFF_STATION: Gauge = {
  id: 'offStation',
  of: (session) => {
    if (session.sport === 'triathlon') return 0;
    const runs = offStationRuns(session);
    return runs && sumOf(runs, (lap) => lap.distanceM);
  },
};

function racesByStation(session: Session): Amounts<string> {
  const shares: Amounts<string> = {};
  for (const { station, raceShare } of stationEfforts(session)) addTo(shares, station.exerciseId, raceShare);
  return shares;
}

function lastDayAtEachStation(log: TrainingLog, asOf: LocalDate): Map<HyroxStation, LocalDate> {
  const lastDays = new Map<HyroxStation, LocalDate>();
  const pastDates = log.dates.filter((date) => date <= asOf).slice(-LOOK_BACK_DAYS);
  for (const date of pastDates.reverse()) {
    if (lastDays.size === HYROX_STATIONS.length) break;
    for (const { station } of log.sessionsOn(date).flatMap(stationEfforts)) {
      if (!lastDays.has(station)) lastDays.set(station, date);
    }
  }
  return lastDays;
}

function tilesOf(span: WeekSpan): StationTile[] {
  const ids = HYROX_STATIONS.map(({ exerciseId }) => exerciseId);
  const tallies = talliesOf(span, ids, racesByStation);
  const efforts = span.done.flatMap(({ session }) => stationEfforts(session));
  const lastDays = lastDayAtEachStation(span.log, span.asOf);
  return HYROX_STATIONS.map((station, index) => {
    const loadKg = largestOf(
      efforts,
      (effort) => (effort.station === station && effort.loadKg) || undefined,
    )?.loadKg;
    const raceLoadKg = raceLoadKgOf(station, span.log.athlete);
    const lastTrainedOn = lastDays.get(station);
    return {
      station,
      done: tallies[index]?.done ?? 0,
      planned: tallies[index]?.planned ?? 0,
      loadKg,
      raceLoadShare: loadKg && raceLoadKg && loadKg / raceLoadKg,
      lastTrainedOn,
      daysSinceTrained: lastTrainedOn === undefined ? undefined : daysBetween(lastTrainedOn, span.asOf),
    };
  });
}

export function hyroxWeek(log: TrainingLog, week: WeekDates): HyroxWeek {
  const span = spanOf(log, week, isHyroxTraining);
  const base = baseOf(span, [HYROX_RUN, OFF_STATION]);
  const race = nextRace(log.goals, span.dates.includes(week.today) ? week.today : week.weekStart, 'hyrox');
  return {
    ...base,
    headlines: [...base.headlines, [{ id: 'weeksToRace', value: race?.weeksLeft, parts: [] }]],
    view: 'hyrox',
    days: daysOf(span, (session) => {
      const [metres, offStation = 0] = [runMetres(session), OFF_STATION.of(session, log)];
      return metres === undefined ? undefined : { fresh: metres - offStation, offStation };
    }),
    tiles: tilesOf(span),
    projection: hyroxProjection(log, span.asOf),
    race,
    sessionsWithoutSplits: span.done.filter(({ session }) => hasNoSplits(session)).length,
  };
}
