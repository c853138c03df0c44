import type { Athlete, Experience } from '../records';
import { HYROX_STATIONS, usualStationSec } from './hyrox';
import { midpointOf, targetOf } from './resolve-load';
import { isEnduranceSport } from './sports';
import type { UnrolledStep } from './unroll';
import { typicalOn, zoneOfStep } from './zones';

/** Stand-ins for thresholds that the athlete has not set. They feed estimates and are never shown as targets. */
const USUAL = {
  beginner: {
    runSecPerKm: 390,
    bikeKmh: 22,
    cssSec: 140,
    ergSecPer500m: 150,
    calorieSec: 6,
    scoredRepSec: 5,
    carrySecPerM: 0.85,
    t1Sec: 300,
    t2Sec: 180,
  },
  intermediate: {
    runSecPerKm: 300,
    bikeKmh: 27,
    cssSec: 110,
    ergSecPer500m: 130,
    calorieSec: 4.5,
    scoredRepSec: 3.5,
    carrySecPerM: 0.7,
    t1Sec: 180,
    t2Sec: 120,
  },
  advanced: {
    runSecPerKm: 240,
    bikeKmh: 32,
    cssSec: 85,
    ergSecPer500m: 112,
    calorieSec: 3.5,
    scoredRepSec: 2,
    carrySecPerM: 0.6,
    t1Sec: 90,
    t2Sec: 60,
  },
} satisfies Record<Experience, Record<string, number>>;

const BIKE_SPEED_BY_ZONE = [0.88, 1, 1.1, 1.18, 1.25];
const KICK_FACTOR = 1.4;
export const STRENGTH_REP_SEC = 3;
const OPEN_SET_REPS = 8;

const experienceOf = (athlete: Athlete): Experience => athlete.experience ?? 'intermediate';

export const sidesOf = (exercise: { perSide?: boolean } | undefined): number => (exercise?.perSide ? 2 : 1);

type Estimable = Pick<UnrolledStep, 'step' | 'sport' | 'exercise' | 'scored'>;

export function secPerMetre({ step, sport, exercise }: Estimable, athlete: Athlete): number {
  const usual = USUAL[experienceOf(athlete)];
  const pace = targetOf(step, 'paceSecPerKm');
  if (pace) return midpointOf(pace) / 1000;
  const zone = zoneOfStep(step, athlete) ?? 2;

  if (sport === 'run')
    return (
      ((athlete.thresholdPaceSecPerKm ?? usual.runSecPerKm) * typicalOn('pctThresholdPace', zone)) / 100_000
    );
  if (sport === 'bike') return 3.6 / (usual.bikeKmh * (BIKE_SPEED_BY_ZONE[zone - 1] ?? 1));
  if (sport === 'swim') {
    const offset = targetOf(step, 'cssOffsetSec');
    const secPer100m =
      (athlete.cssSecPer100m ?? usual.cssSec) +
      (offset ? midpointOf(offset) : typicalOn('cssOffsetSec', zone));
    return (secPer100m / 100) * (step.exerciseId === 'swim-kick' ? KICK_FACTOR : 1);
  }
  if (exercise?.pattern === 'engine') return usual.ergSecPer500m / 500;
  const station = HYROX_STATIONS.find(({ exerciseId }) => exerciseId === step.exerciseId);
  if (station?.distanceM && station.exerciseId !== 'farmers-carry') {
    return usualStationSec(station, experienceOf(athlete), athlete.division) / station.distanceM;
  }
  return usual.carrySecPerM;
}

/** How long the work of one step takes, without its rest or the wait for a send-off. */
export function estimateWorkSec(played: Estimable, athlete: Athlete, previous?: Estimable): number {
  const { step, exercise, scored } = played;
  const usual = USUAL[experienceOf(athlete)];
  const sides = sidesOf(exercise);
  if (step.durationSec) return step.durationSec * sides;
  if (step.distanceM) return step.distanceM * sides * secPerMetre(played, athlete);
  if (step.calories) return step.calories * usual.calorieSec;
  if (step.role === 'transition') return previous?.sport === 'swim' ? usual.t1Sec : usual.t2Sec;
  if (step.kind !== 'exercise' && !step.reps) return 0;
  return (step.reps || OPEN_SET_REPS) * sides * (scored ? usual.scoredRepSec : STRENGTH_REP_SEC);
}

/** How far the runs, rides and swims go, with the timed ones at their zone's pace and to the nearest 100 m. */
export function expectedDistanceM(steps: readonly Estimable[], athlete: Athlete): number {
  let statedM = 0;
  let guessedM = 0;
  for (const played of steps) {
    const { kind, distanceM, durationSec } = played.step;
    if (kind === 'rest' || !isEnduranceSport(played.sport)) continue;
    if (distanceM) statedM += distanceM * sidesOf(played.exercise);
    else if (kind === 'interval' && durationSec) guessedM += durationSec / secPerMetre(played, athlete);
  }
  return statedM + 100 * Math.round(guessedM / 100);
}
