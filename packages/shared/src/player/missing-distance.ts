import type { Session } from '../records';
import { withoutUnknowns } from '../streams';
import { isUnmeasured } from '../training';
import { poolLengthM } from '../units';
import { isEnduranceSport } from '../workout';

/** A treadmill, a trainer or a pool: time was spent that nothing measured in metres. */
export function lacksDistance({ sport, laps = [], metrics }: Session): boolean {
  const isOneSport = laps.every((lap) => lap.sport === undefined && lap.exerciseId === undefined);
  return isEnduranceSport(sport) && isOneSport && !metrics?.hasPositions && laps.some(isUnmeasured);
}

/** With the whole distance as the athlete read it off a machine. A single lap is that whole. */
export function withWholeDistance(session: Session, distanceM: number): Session {
  const { laps, pool, metrics } = session;
  return withoutUnknowns({
    ...session,
    distanceM,
    laps: laps?.length === 1 ? laps.map((lap) => ({ ...lap, distanceM })) : laps,
    metrics: pool ? { ...metrics, lengths: Math.round(distanceM / poolLengthM(pool)) } : metrics,
  });
}
