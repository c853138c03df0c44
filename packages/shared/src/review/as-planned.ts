import type { Athlete, Lap, Leg, Session, SetLog, Sport, Workout } from '../records';
import { sessionDate, sessionLoad } from '../training';
import {
  isEnduranceSport,
  resolveStep,
  thresholdsOf,
  totalsOfTimeline,
  workoutTimeline,
  zoneOfStep,
  type TimedStep,
} from '../workout';

/** The workout with this athlete's loads written in, so that a later max never rewrites what was asked. */
export function workoutAsGiven(workout: Workout, athlete: Athlete): Workout {
  return {
    ...workout,
    blocks: workout.blocks.map((block) => ({
      ...block,
      steps: block.steps.map((step) => resolveStep(step, workout, athlete)),
    })),
  };
}

function setsAsPlanned(steps: readonly TimedStep[]): SetLog[] {
  const setsSoFar = new Map<string, number>();
  return steps.flatMap(({ step, key, scored }) => {
    const { kind, exerciseId, reps = 0, loadKg = 0, role, durationSec, distanceM, calories, loadUnit } = step;
    if (kind !== 'exercise' || !exerciseId) return [];
    const setNo = (setsSoFar.get(exerciseId) ?? 0) + 1;
    setsSoFar.set(exerciseId, setNo);
    const amounts = { reps, loadKg, loadUnit, durationSec, distanceM, calories };
    // Nobody timed the rest, and 0 keeps it out of the athlete's usual rest.
    return {
      exerciseId,
      setNo,
      stepKey: key,
      role,
      ...amounts,
      restTakenSec: 0,
      scored: scored || undefined,
    };
  });
}

function lapsAsPlanned(steps: readonly TimedStep[], workoutSport: Sport, athlete: Athlete): Lap[] {
  return steps
    .filter(({ step }) => step.kind === 'interval')
    .map(({ step, key, sport, workSec }) => ({
      stepKey: key,
      durationSec: Math.round(workSec),
      estimated: step.durationSec === undefined || undefined,
      distanceM: step.distanceM,
      calories: step.calories,
      sport: sport === workoutSport ? undefined : sport,
      role: step.role,
      exerciseId: step.exerciseId,
      zone: zoneOfStep(step, athlete),
    }));
}

export const legSportOf = ({ role, sport }: Lap, sessionSport: Sport): Leg['sport'] =>
  role === 'transition' ? role : (sport ?? sessionSport);

/** Neighbouring laps of one sport make a leg. */
export function legsOfLaps(laps: readonly Lap[], sessionSport: Sport): Leg[] {
  const legs: Leg[] = [];
  for (const lap of laps) {
    const { durationSec, distanceM } = lap;
    const legSport = legSportOf(lap, sessionSport);
    const last = legs.at(-1);
    if (last?.sport !== legSport) legs.push({ sport: legSport, durationSec, distanceM });
    else {
      last.durationSec += durationSec;
      if (distanceM) last.distanceM = (last.distanceM ?? 0) + distanceM;
    }
  }
  return legs;
}

type Occasion = Pick<Session, 'id' | 'athleteId' | 'startAt' | 'source'> & Partial<Session>;

/** The Session of a workout that was done exactly as written. Whatever `occasion` states wins. */
export function sessionAsPlanned(workout: Workout, athlete: Athlete, occasion: Occasion): Session {
  const steps = workoutTimeline(workout, athlete);
  const totals = totalsOfTimeline(steps, workout);
  const laps = lapsAsPlanned(steps, workout.sport, athlete);
  const distanceM = Object.entries(totals.distanceM)
    .filter(([lane]) => isEnduranceSport(lane))
    .reduce((sum, [, metres]) => sum + metres, 0);
  const localDate = sessionDate(occasion, athlete.timeZone);
  const session = {
    sport: workout.sport,
    title: workout.title || undefined,
    localDate,
    durationSec: Math.max(1, totals.durationSec),
    distanceM: distanceM || undefined,
    setsLogged: setsAsPlanned(steps),
    laps: laps.length > 0 ? laps : undefined,
    legs: workout.sport === 'triathlon' ? legsOfLaps(laps, workout.sport) : undefined,
    metrics: totals.lengths ? { lengths: totals.lengths } : undefined,
    pool: workout.pool,
    benchmarkId: workout.benchmarkId,
    linkMode: occasion.plannedWorkoutId ? ('explicit' as const) : undefined,
    performed: workoutAsGiven(workout, athlete),
    thresholds: thresholdsOf(athlete, Number(localDate.slice(0, 4))),
    ...occasion,
  };
  return { ...session, ...sessionLoad(session, athlete) };
}
