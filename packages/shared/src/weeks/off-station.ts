import type { Lap, Session } from '../records';
import { unrollWorkout } from '../workout';

/** A longer breather than this and the legs are no longer loaded. */
const LONGEST_REST_SEC = 30;
const known = new WeakMap<Session, Lap[] | undefined>();

function runsAfterStations(session: Session): Lap[] | undefined {
  const { performed, setsLogged, laps = [] } = session;
  const isRun = (lap: Lap): boolean => (lap.sport ?? session.sport) === 'run';
  if (session.sport === 'run' && setsLogged.length === 0) return [];
  if (performed && laps.some((lap) => lap.stepKey)) {
    const doneKeys = new Set([...setsLogged, ...laps].map((bout) => bout.stepKey));
    const keys = new Set<string | undefined>();
    unrollWorkout(performed).forEach(({ key }, index, steps) => {
      const before = steps[index - 1];
      const isStation = before?.exercise && before.sport !== 'run' && doneKeys.has(before.key);
      if (isStation && (before.step.restSec ?? 0) <= LONGEST_REST_SEC) keys.add(key);
    });
    return laps.filter((lap) => isRun(lap) && keys.has(lap.stepKey));
  }
  if (laps.some((lap) => lap.exerciseId && !isRun(lap))) {
    const bouts = laps.filter((lap) => lap.role !== 'transition');
    return bouts.filter((lap, index) => {
      const before = bouts[index - 1];
      return isRun(lap) && before?.exerciseId !== undefined && !isRun(before);
    });
  }
  return setsLogged.length > 0 && !laps.some(isRun) ? [] : undefined;
}

/** The runs that began straight after a station. Nothing where the Session does not keep that order. */
export function offStationRuns(session: Session): Lap[] | undefined {
  if (!known.has(session)) known.set(session, runsAfterStations(session));
  return known.get(session);
}
