import type { Leg, Session } from '../records';
import { HYROX_STATIONS, isEnduranceSport, isWorkStep, type HyroxStation } from '../workout';
import { markOf, type Mark } from './mark';

export const RUN_EFFORTS_M = [1000, 1609, 5000, 10_000, 21_097, 42_195] as const;
export const SWIM_EFFORTS_M = [100, 200, 400, 1500] as const;
export const POWER_WINDOWS_SEC = [5, 60, 300, 1200] as const;

/** A race measured by GPS comes out a little long, and a mile is stored as 1,609 m. */
const isAbout = (distanceM: number, standardM: number): boolean =>
  distanceM >= standardM * 0.999 && distanceM <= standardM * 1.03;

/** The parts of a Session that are each one sport: its legs, or else the whole of it. */
export const legsOf = (session: Session): readonly Leg[] => (session.legs?.length ? session.legs : [session]);

function timedMarks(sport: string, distanceM: number | undefined, durationSec: number): Mark[] {
  if (!distanceM || durationSec <= 0 || (sport !== 'run' && sport !== 'swim')) return [];
  const standards: readonly number[] = sport === 'run' ? RUN_EFFORTS_M : SWIM_EFFORTS_M;
  return standards
    .filter((standardM) => isAbout(distanceM, standardM))
    .map((standardM) =>
      markOf(`${sport}Effort`, standardM, durationSec * Math.min(1, standardM / distanceM)),
    );
}

/** Best times, best power and longest distances, from what a recording measured or from whole laps and Sessions. */
export function enduranceMarks(session: Session): Mark[] {
  const marks: Mark[] = [];
  for (const { sport, distanceM, durationSec, metrics } of legsOf(session)) {
    if (!isEnduranceSport(sport)) continue;
    if (distanceM) marks.push(markOf('longest', sport, distanceM));
    const measured = Object.entries(metrics?.bestEffortSec ?? {});
    for (const [metres, seconds] of measured) marks.push(...timedMarks(sport, Number(metres), seconds));
    // The duration of a workout with rests in it is not a time for its distance.
    const hasRests = session.laps?.some((lap) => lap.stepKey !== undefined) && session.laps.length > 1;
    const isGuess = session.laps?.some((lap) => lap.estimated && lap.durationSec === durationSec);
    if (measured.length === 0 && !hasRests && !isGuess)
      marks.push(...timedMarks(sport, distanceM, durationSec));
    if (sport !== 'bike') continue;
    for (const windowSec of POWER_WINDOWS_SEC) {
      const watts = metrics?.bestWatts?.[windowSec];
      if (watts) marks.push(markOf('power', windowSec, watts));
    }
  }
  for (const lap of session.laps ?? []) {
    const isOtherStroke = ![undefined, 'freestyle', 'running'].includes(lap.exerciseId);
    if (!isOtherStroke && !lap.estimated)
      marks.push(...timedMarks(lap.sport ?? session.sport, lap.distanceM, lap.durationSec));
  }
  return marks;
}

/** One bout at a HYROX station, whether it was logged as a set or as a lap. */
export interface StationEffort {
  station: HyroxStation;
  /** As a share of one race's volume. */
  raceShare: number;
  durationSec?: number;
  loadKg?: number;
  isWork: boolean;
}

interface StationAmounts {
  exerciseId?: string;
  distanceM?: number;
  reps?: number;
  calories?: number;
}

const STATION_BY_ID = new Map(HYROX_STATIONS.map((station) => [station.exerciseId, station]));
/** Gyms count these in reps or calories where the race counts metres. */
const METRES_PER_REP: Record<string, number> = { 'burpee-broad-jump': 1.6, 'sandbag-lunge': 1 };
const METRES_PER_CALORIE = 15;

export const stationOf = (exerciseId: string | undefined): HyroxStation | undefined =>
  STATION_BY_ID.get(exerciseId ?? '');

export function raceShareOf(
  station: HyroxStation,
  { distanceM, reps = 0, calories = 0 }: StationAmounts,
): number {
  if (station.reps) return reps / station.reps;
  const metres =
    distanceM || reps * (METRES_PER_REP[station.exerciseId] ?? 0) + calories * METRES_PER_CALORIE;
  return metres / (station.distanceM ?? 1);
}

export function stationEfforts(session: Session): StationEffort[] {
  const efforts: StationEffort[] = [];
  for (const bouts of [session.setsLogged, session.laps ?? []]) {
    for (const bout of bouts) {
      const station = stationOf(bout.exerciseId);
      if (!station) continue;
      efforts.push({
        station,
        raceShare: raceShareOf(station, bout),
        durationSec: 'estimated' in bout && bout.estimated ? undefined : bout.durationSec,
        loadKg: 'loadKg' in bout ? bout.loadKg : undefined,
        isWork: isWorkStep(bout),
      });
    }
  }
  return efforts;
}

/** Whether a bout was at least as heavy as the lightest load, or the stated division's, that is raced. */
export function isAtRaceLoad(
  { station, loadKg }: StationEffort,
  raceLoadKg = station.loadKgBy?.women,
): boolean {
  return raceLoadKg === undefined || loadKg === undefined || loadKg >= raceLoadKg * 0.97;
}
