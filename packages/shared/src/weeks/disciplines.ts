import type { Lap, Session, SessionMetrics, Thresholds } from '../records';
import { sessionTotals, type SessionTotals } from '../review';
import { isEnduranceSport, maxHrOf, type EnduranceSport } from '../workout';
import { sumOf } from './sums';
import type { TrainingLog } from './training-log';

/** The running, riding or swimming in a Session: all of it, a leg of it, or some of its laps. */
export interface Stint {
  durationSec: number;
  distanceM?: number;
  avgHr?: number;
  metrics?: SessionMetrics;
  laps: readonly Lap[];
}

const knownDistances = new WeakMap<Session, SessionTotals['distanceM']>();

/** As History and the review count it. Nothing where the Session does not say. */
export const metresOf =
  (sport: EnduranceSport) =>
  (session: Session): number | undefined => {
    if (!knownDistances.has(session))
      knownDistances.set(session, sessionTotals({ ...session, setsLogged: [] }).distanceM);
    return knownDistances.get(session)?.[sport];
  };

export function stintsOf(session: Session, sport: EnduranceSport): Stint[] {
  const laps = session.laps?.filter((lap) => (lap.sport ?? session.sport) === sport) ?? [];
  if (session.legs?.length) {
    const legs = session.legs.filter((leg) => leg.sport === sport);
    // Laps cannot be told apart by leg where a sport comes twice, as in a duathlon.
    return legs.map((leg) => ({ ...leg, laps: legs.length === 1 ? laps : [] }));
  }
  const distanceM = metresOf(sport)(session);
  if (session.sport === sport) {
    const { durationSec, avgHr, metrics } = session;
    return [{ durationSec, distanceM, avgHr, metrics, laps }];
  }
  return laps.length > 0 || distanceM
    ? [{ durationSec: sumOf(laps, (lap) => lap.durationSec), distanceM, laps }]
    : [];
}

export const hasDiscipline =
  (sport: EnduranceSport) =>
  (session: Session): boolean =>
    session.sport === sport || (!isEnduranceSport(session.sport) && stintsOf(session, sport).length > 0);

export const secondsOf =
  (sport: EnduranceSport) =>
  (session: Session): number =>
    sumOf(stintsOf(session, sport), (stint) => stint.durationSec);

/** Those of the Session's day. Today's stand in only for one that was not set then. */
export function thresholdsFor(session: Session, { athlete }: TrainingLog): Thresholds {
  const then = session.thresholds;
  return {
    maxHr: then?.maxHr ?? maxHrOf(athlete, Number(session.startAt.slice(0, 4))),
    thresholdPaceSecPerKm: then?.thresholdPaceSecPerKm ?? athlete.thresholdPaceSecPerKm,
    ftpW: then?.ftpW ?? athlete.ftpW,
    cssSecPer100m: then?.cssSecPer100m ?? athlete.cssSecPer100m,
  };
}
