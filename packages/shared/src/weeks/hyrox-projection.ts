import { isAtRaceLoad, stationEfforts } from '../bests';
import type { Athlete } from '../records';
import { datesFrom, shiftDate, type LocalDate } from '../units';
import { HYROX_STATIONS, usualStationSec, type HyroxStation } from '../workout';
import { offStationRuns } from './off-station';
import { entriesOn } from './span';
import { largestOf, sumOf } from './sums';
import type { TrainingLog } from './training-log';

export interface StationForecast {
  station: HyroxStation;
  /** From the athlete's splits. Nothing where there are none. */
  ownSec?: number;
  /** The middle finisher's. */
  medianSec: number;
}

export interface HyroxProjection {
  /** Nothing until the running and half of the stations are timed. */
  finishSec?: number;
  /** Of the runs straight after a station. */
  runSecPerKm?: number;
  roxzoneSec: number;
  isRoxzoneMeasured: boolean;
  stations: StationForecast[];
  /** The slowest against the middle finisher, once two can be compared. */
  weakest?: StationForecast;
}

const WINDOW_DAYS = 84;
const RECENT_SPLITS = 3;
const RECENT_RUNS = 16;
const SHORTEST_RUN_M = 400;
const SMALLEST_SHARE = 0.45;
/** Twice the volume takes a little more than twice the time. */
const FATIGUE_EXPONENT = 1.1;
const USUAL_ROXZONE_SEC = 420;
const RUN_KM = 8;
export const STATIONS_NEEDED = 4;

export const raceLoadKgOf = (station: HyroxStation, { division }: Athlete): number | undefined =>
  division && station.loadKgBy?.[division];

export function hyroxProjection(log: TrainingLog, asOf: LocalDate): HyroxProjection {
  const { athlete } = log;
  const dates = datesFrom(shiftDate(asOf, 1 - WINDOW_DAYS), WINDOW_DAYS);
  const sessions = entriesOn(dates, log, ({ sport }) => sport === 'hyrox').map(({ session }) => session);
  const efforts = sessions.flatMap(stationEfforts);

  const stations = HYROX_STATIONS.map((station): StationForecast => {
    const splits = efforts
      .filter((effort) => effort.station === station && effort.isWork && effort.durationSec)
      .filter(
        (effort) =>
          effort.raceShare >= SMALLEST_SHARE && isAtRaceLoad(effort, raceLoadKgOf(station, athlete)),
      )
      .slice(-RECENT_SPLITS);
    const totalSec = sumOf(
      splits,
      ({ durationSec = 0, raceShare }) => durationSec / raceShare ** FATIGUE_EXPONENT,
    );
    return {
      station,
      ownSec: splits.length > 0 ? totalSec / splits.length : undefined,
      medianSec: usualStationSec(station, 'intermediate', athlete.division),
    };
  });
  const runs = sessions
    .flatMap((session) => offStationRuns(session) ?? [])
    .filter(
      ({ distanceM = 0, durationSec, estimated }) =>
        distanceM >= SHORTEST_RUN_M && durationSec > 0 && !estimated,
    )
    .slice(-RECENT_RUNS);
  const runSecPerKm =
    runs.length > 0
      ? (1000 * sumOf(runs, (lap) => lap.durationSec)) / sumOf(runs, (lap) => lap.distanceM)
      : undefined;
  const measuredRoxzoneSec = sessions
    .filter((session) => stationEfforts(session).length >= HYROX_STATIONS.length)
    .map((session) => session.metrics?.roxzoneSec)
    .filter(Boolean)
    .at(-1);
  const roxzoneSec = measuredRoxzoneSec ?? USUAL_ROXZONE_SEC;

  const timed = stations.filter(({ ownSec }) => ownSec !== undefined);
  const stationsSec = sumOf(
    stations,
    ({ station, ownSec }) =>
      ownSec ?? usualStationSec(station, athlete.experience ?? 'intermediate', athlete.division),
  );
  return {
    finishSec:
      runSecPerKm && timed.length >= STATIONS_NEEDED
        ? RUN_KM * runSecPerKm + stationsSec + roxzoneSec
        : undefined,
    runSecPerKm,
    roxzoneSec,
    isRoxzoneMeasured: measuredRoxzoneSec !== undefined,
    stations,
    weakest:
      timed.length > 1 ? largestOf(timed, ({ ownSec = 0, medianSec }) => ownSec / medianSec) : undefined,
  };
}
