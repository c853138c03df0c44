import type { Lap, Session } from '../records';

export const isTimedLap = (lap: Lap): boolean =>
  !lap.estimated && lap.durationSec > 0 && Boolean(lap.distanceM);

export const isUnmeasured = (lap: Lap): boolean => lap.distanceM === undefined && lap.role !== 'transition';

const metresOf = (laps: readonly Lap[]): number => laps.reduce((sum, lap) => sum + (lap.distanceM ?? 0), 0);

export function lapsSecPerM(laps: readonly Lap[]): number | undefined {
  const timed = laps.filter(isTimedLap);
  return timed.length > 0
    ? timed.reduce((sum, lap) => sum + lap.durationSec, 0) / metresOf(timed)
    : undefined;
}

/** Seconds per metre over the time spent moving. A swim's rests at the wall are left out where its laps tell them. */
export function sessionSecPerM(
  session: Pick<Session, 'sport' | 'laps' | 'durationSec' | 'distanceM'>,
): number | undefined {
  const { sport, laps = [], durationSec, distanceM } = session;
  if (!distanceM) return undefined;
  const isAllTimed = sport === 'swim' && metresOf(laps.filter(isTimedLap)) >= 0.95 * distanceM;
  // Without GPS a timed warm-up has no distance, and its minutes say nothing of the pace over the metres that are known.
  const isPartlyMeasured = laps.some(isUnmeasured) && Math.abs(metresOf(laps) - distanceM) < 1;
  return isAllTimed || isPartlyMeasured ? lapsSecPerM(laps) : durationSec / distanceM;
}
