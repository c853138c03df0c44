import type { Athlete, Lap, PlannedWorkout, Session, Workout } from '../records';
import { legsOfLaps, sessionAsPlanned } from '../review';
import { isEnduranceSport, secPerMetre, stepEffort, unrollWorkout, type UnrolledStep } from '../workout';

/** A timed step's likely distance, and a ride's power, which a plan implies without stating them. */
function impliedBy(played: UnrolledStep, lap: Lap, athlete: Athlete): Partial<Lap> {
  const { step, sport } = played;
  if (!isEnduranceSport(sport) || step.role === 'transition') return {};
  const effort = stepEffort({ ...step, zone: lap.zone ?? 2 }, sport, athlete);
  return {
    distanceM: lap.distanceM ?? Math.round(lap.durationSec / secPerMetre(played, athlete)),
    avgWatts: effort?.kind === 'watts' ? (effort.low + effort.high) / 2 : undefined,
    // A swim's planned pace is worth showing only when it rests on the athlete's own CSS.
    estimated: !(sport === 'swim' && athlete.cssSecPer100m) || undefined,
  };
}

/** The Session of a workout done as written, with the distances and power that its targets imply. */
export function impliedSession(
  workout: Workout,
  athlete: Athlete,
  occasion: Parameters<typeof sessionAsPlanned>[2],
): Session {
  const session = sessionAsPlanned(workout, athlete, occasion);
  if (!session.laps) return session;
  const steps = new Map(unrollWorkout(workout, athlete).map((played) => [played.key, played]));
  const laps = session.laps.map((lap) => {
    const played = steps.get(lap.stepKey ?? '');
    return { ...lap, ...(played && impliedBy(played, lap, athlete)) };
  });
  return { ...session, laps, distanceM: undefined, legs: session.legs && legsOfLaps(laps, session.sport) };
}

const known = new WeakMap<Workout, { athlete: Athlete; planKey: string; session: Session }>();

export function plannedSession(
  { id, athleteId, date, templateSnapshot }: PlannedWorkout,
  athlete: Athlete,
): Session {
  const held = known.get(templateSnapshot);
  if (held?.athlete === athlete && held.planKey === id + date) return held.session;
  const occasion = {
    id,
    athleteId,
    startAt: `${date}T12:00:00Z`,
    localDate: date,
    source: 'manual',
  } as const;
  const session = impliedSession(templateSnapshot, athlete, occasion);
  known.set(templateSnapshot, { athlete, planKey: id + date, session });
  return session;
}
