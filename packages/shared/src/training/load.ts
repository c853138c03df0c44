import type { Athlete, Session } from '../records';
import { impliedRpe, maxHrOf, workoutTimeline, zoneOn } from '../workout';

const UNKNOWN_RPE = 5;
/** Zone factors of 2 to 10 put heart-rate load on the same scale as RPE. */
const FACTOR_PER_ZONE = 2;

type LoadInputs = Pick<Session, 'startAt' | 'durationSec' | 'rpe' | 'avgHr' | 'thresholds' | 'performed'>;

/** Minutes × RPE, else heart-rate TRIMP, else an estimate from the plan. Spread the result into the Session. */
export function sessionLoad(
  session: LoadInputs,
  athlete: Athlete,
): Pick<Session, 'loadScore' | 'loadEstimated'> {
  const minutes = session.durationSec / 60;
  if (session.rpe) return { loadScore: Math.round(minutes * session.rpe), loadEstimated: undefined };
  if (session.avgHr) {
    const maxHr = session.thresholds?.maxHr ?? maxHrOf(athlete, Number(session.startAt.slice(0, 4)));
    const share = Math.min(1, session.avgHr / maxHr);
    return {
      loadScore: Math.round(minutes * share * FACTOR_PER_ZONE * zoneOn('pctMaxHr', 100 * share)),
      loadEstimated: undefined,
    };
  }
  const plannedRpe = session.performed && impliedRpe(workoutTimeline(session.performed, athlete), athlete);
  return { loadScore: Math.round(minutes * (plannedRpe ?? UNKNOWN_RPE)), loadEstimated: true };
}
