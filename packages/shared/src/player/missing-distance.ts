import type { Lap, Session } from '../records';
import { legSportOf } from '../review';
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

const lapsByLeg = ({ sport, laps = [] }: Session): Lap[][] =>
  laps.reduce<Lap[][]>((legs, lap, index) => {
    const before = laps[index - 1];
    if (before && legSportOf(before, sport) === legSportOf(lap, sport)) legs.at(-1)?.push(lap);
    else legs.push([lap]);
    return legs;
  }, []);

/** The indexes of a triathlon's legs in which time was spent that nothing measured in metres. */
export function legsLackingDistance(session: Session): number[] {
  const laps = lapsByLeg(session);
  return (session.legs ?? []).flatMap(({ sport }, index) =>
    isEnduranceSport(sport) && laps[index]?.some(isUnmeasured) ? index : [],
  );
}

/** With these legs' whole distances, by index. A leg's single lap is that whole. */
export function withLegDistances(session: Session, distancesM: Partial<Record<number, number>>): Session {
  const legs = session.legs?.map((leg, index) =>
    withoutUnknowns({ ...leg, distanceM: distancesM[index] || leg.distanceM }),
  );
  const laps = lapsByLeg(session).flatMap((own, index) => {
    const distanceM = distancesM[index];
    return own.length === 1 && distanceM ? own.map((lap) => ({ ...lap, distanceM })) : own;
  });
  const travelled = legs?.filter(({ sport }) => isEnduranceSport(sport)) ?? [];
  const distanceM = travelled.reduce((sum, leg) => sum + (leg.distanceM ?? 0), 0) || undefined;
  return withoutUnknowns({ ...session, legs, laps, distanceM });
}
