import { findExercise, type ExerciseFacts } from '../exercises';
import type { Lap, Session, SessionSummary, Sport } from '../records';
import { roundTo } from '../units';
import { isEnduranceSport, sidesOf, tonnageOfSetKg, type WorkoutTotals } from '../workout';

type DistanceByLane = WorkoutTotals['distanceM'];
type Lane = keyof DistanceByLane;
type Countable = SessionSummary & Partial<Session>;

/** Counted as a workout's totals are, so that plan and actual compare. */
export interface SessionTotals {
  sets: number;
  /** Gym only: sets that are neither warm-ups nor drops. */
  hardSets: number;
  reps: number;
  tonnageKg: number;
  calories: number;
  distanceM: DistanceByLane;
}

/** A HYROX distance with nothing else said of it was run. A hike or a paddle belongs to no lane. */
function laneOf(sport: Sport, exerciseId?: string): Lane | undefined {
  if (isEnduranceSport(sport)) return sport;
  if (exerciseId) return 'stations';
  return sport === 'hyrox' ? 'run' : undefined;
}

function distanceByLane(session: Countable, exercises: readonly ExerciseFacts[]): DistanceByLane {
  const lanes: DistanceByLane = {};
  const add = (lane: Lane | undefined, metres: number | undefined): void => {
    if (lane && metres) lanes[lane] = roundTo((lanes[lane] ?? 0) + metres, 3);
  };
  const legs = session.legs?.filter((leg) => leg.distanceM) ?? [];
  const parts: Pick<Lap, 'sport' | 'exerciseId' | 'distanceM'>[] =
    legs.length > 0
      ? legs.flatMap(({ sport, distanceM }) => (sport === 'transition' ? [] : { sport, distanceM }))
      : (session.laps ?? []).filter((lap) => lap.role !== 'transition');
  for (const part of parts) add(laneOf(part.sport ?? session.sport, part.exerciseId), part.distanceM);

  // The Session's own figure is the one that people correct, and it covers what lies between laps.
  const ownLane = laneOf(session.sport);
  const isOneSport = Object.keys(lanes).every((lane) => lane === ownLane);
  const trustsOwnFigure = isOneSport && (ownLane === session.sport || !(ownLane && lanes[ownLane]));
  if (ownLane && session.distanceM && trustsOwnFigure) lanes[ownLane] = session.distanceM;

  for (const { exerciseId, distanceM } of session.setsLogged ?? []) {
    if (distanceM) add('stations', distanceM * sidesOf(findExercise(exerciseId, exercises)));
  }
  return lanes;
}

/** Of a summary it gives the distances alone, since a summary holds no sets. */
export function sessionTotals(session: Countable, custom: readonly ExerciseFacts[] = []): SessionTotals {
  const copies = session.performed?.exercises;
  const exercises = copies ? [...custom, ...copies] : custom;
  const totals = { sets: 0, hardSets: 0, reps: 0, tonnageKg: 0, calories: 0 };
  for (const set of session.setsLogged ?? []) {
    const exercise = findExercise(set.exerciseId, exercises);
    totals.sets++;
    if (session.sport === 'gym' && set.role === undefined) totals.hardSets++;
    totals.reps += set.reps * sidesOf(exercise);
    totals.tonnageKg += tonnageOfSetKg(set, exercise);
    totals.calories += set.calories ?? 0;
  }
  return {
    ...totals,
    tonnageKg: roundTo(totals.tonnageKg, 2),
    distanceM: distanceByLane(session, exercises),
  };
}
