import { bodyweightKgOn, markKey, POWER_WINDOWS_SEC } from '../bests';
import type { Session } from '../records';
import { powerStressOf } from '../training';
import { zoneOn, ZONES, type Zone } from '../workout';
import { hasDiscipline, secondsOf, stintsOf, thresholdsFor, type Stint } from './disciplines';
import { baseOf, type Gauge, type WeekBase } from './figure';
import { daysOf, spanOf, talliesOf, type Day, type Tally, type WeekDates, type WeekSpan } from './span';
import { addTo, knownSumOf, largestOf, mergeAmounts, sumOf, totalOf, type Amounts } from './sums';
import { marksUnder, type TrainingLog } from './training-log';

export interface PowerBest {
  windowSec: number;
  /** This week's. */
  watts?: number;
  wattsPerKg?: number;
  /** The best from before this week. */
  earlierWatts?: number;
}

export interface BikeWeek extends WeekBase {
  view: 'bike';
  /** Zone 0 is time without a reading. */
  days: Day<Zone | 0>[];
  /** What the zones are measured by. Heart rate stands in for a week without power. */
  zoneBasis?: 'power' | 'heartRate';
  zones: Tally<Zone>[];
  powerBests: PowerBest[];
  ridesWithoutPower: number;
  /** There is power, but no FTP to measure it against. */
  lacksFtp: boolean;
}

const poweredLaps = (stint: Stint): Stint['laps'] => stint.laps.filter((lap) => lap.avgWatts !== undefined);

function weightedWattsOf(stint: Stint): number | undefined {
  const laps = poweredLaps(stint);
  const lapsSec = sumOf(laps, (lap) => lap.durationSec);
  const fromLaps =
    lapsSec > 0
      ? (sumOf(laps, (lap) => (lap.avgWatts ?? 0) ** 4 * lap.durationSec) / lapsSec) ** 0.25
      : undefined;
  return stint.metrics?.weightedWatts ?? fromLaps ?? stint.metrics?.avgWatts;
}

function workKjOf(stint: Stint): number | undefined {
  const { workKj, avgWatts } = stint.metrics ?? {};
  if (workKj !== undefined) return workKj;
  if (avgWatts !== undefined) return (avgWatts * stint.durationSec) / 1000;
  return knownSumOf(poweredLaps(stint), (lap) => ((lap.avgWatts ?? 0) * lap.durationSec) / 1000);
}

export const hasRiding = hasDiscipline('bike');
export const RIDE_TIME: Gauge = { id: 'rideTime', of: secondsOf('bike') };
export const STRESS: Gauge = {
  id: 'stress',
  of: (session, log) => {
    const thresholds = thresholdsFor(session, log);
    return knownSumOf(stintsOf(session, 'bike'), (stint) => {
      const metrics = { weightedWatts: weightedWattsOf(stint) };
      return powerStressOf({ durationSec: stint.durationSec, metrics, thresholds })?.stress;
    });
  },
};
const WORK_KJ: Gauge = { id: 'workKj', of: (session) => knownSumOf(stintsOf(session, 'bike'), workKjOf) };

function secondsByZone(session: Session, log: TrainingLog, basis: BikeWeek['zoneBasis']): Amounts<Zone> {
  const { ftpW } = thresholdsFor(session, log);
  const seconds: Amounts<Zone> = {};
  for (const stint of stintsOf(session, 'bike')) {
    const recorded = basis === 'power' ? stint.metrics?.powerZoneSec : stint.metrics?.hrZoneSec;
    if (recorded) for (const zone of ZONES) addTo(seconds, zone, recorded[zone - 1] ?? 0);
    else if (basis === 'power' && ftpW) {
      for (const lap of poweredLaps(stint))
        addTo(seconds, zoneOn('pctFtp', (100 * (lap.avgWatts ?? 0)) / ftpW), lap.durationSec);
    }
  }
  return seconds;
}

function powerBestsOf({ log, dates, weekStart, asOf }: WeekSpan): PowerBest[] {
  const bodyweightKg = bodyweightKgOn(asOf, log.measurements);
  return POWER_WINDOWS_SEC.map((windowSec) => {
    const marks = marksUnder(markKey('power', windowSec), log);
    const watts = largestOf(marks, ({ date, value }) => (dates.includes(date) ? value : undefined))?.value;
    const earlierWatts = largestOf(marks, ({ date, value }) => (date < weekStart ? value : undefined))?.value;
    return { windowSec, watts, earlierWatts, wattsPerKg: watts && bodyweightKg && watts / bodyweightKg };
  });
}

export function bikeWeek(log: TrainingLog, week: WeekDates): BikeWeek {
  const span = spanOf(log, week, hasRiding);
  const rides = span.done.map(({ session }) => session);
  const zoneBasis = (['power', 'heartRate'] as const).find((basis) =>
    rides.some((ride) => totalOf(secondsByZone(ride, log, basis)) > 0),
  );
  const zonesOf = (session: Session): Amounts<Zone> => secondsByZone(session, log, zoneBasis ?? 'power');
  const powered = rides.filter((ride) => WORK_KJ.of(ride, log) !== undefined);
  return {
    ...baseOf(span, [RIDE_TIME, STRESS, WORK_KJ]),
    view: 'bike',
    days: daysOf(span, (session) => {
      const [seconds, rideSec] = [zonesOf(session), secondsOf('bike')(session)];
      const zonedSec = totalOf(seconds);
      if (zonedSec === 0) return { 0: rideSec };
      // A sensor's seconds differ a little from the timer's, and the day's bar is the timer's.
      return mergeAmounts<Zone | 0>(
        ZONES.map((zone) => ({ [zone]: ((seconds[zone] ?? 0) * rideSec) / zonedSec })),
      );
    }),
    zoneBasis,
    zones: talliesOf(span, ZONES, zonesOf),
    powerBests: powerBestsOf(span),
    ridesWithoutPower: rides.length - powered.length,
    lacksFtp: powered.some((ride) => !thresholdsFor(ride, log).ftpW),
  };
}
