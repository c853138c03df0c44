import type { Lap, RoutePoint } from '@multisport/shared/records';
import { roundTo } from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { Recording } from '../device-activity';
import { highestOf, meanByTime, sumOf } from './points';

const LEG_GAP_MS = 30 * 60_000;

const endMsOf = (part: Recording): number => part.startMs + 1000 * (part.elapsedSec ?? part.durationSec ?? 0);
const isRaceLeg = ({ sport }: Recording): boolean => sport === 'transition' || isEnduranceSport(sport ?? '');

function isOneWorkout(parts: readonly Recording[]): boolean {
  const sports = new Set(parts.map((part) => part.sport));
  const followsOn = parts.every(
    (part, index) => part.startMs - endMsOf(parts[index - 1] ?? part) < LEG_GAP_MS,
  );
  return sports.size > 1 && followsOn && (sports.has('transition') || parts.every(isRaceLeg));
}

function pointsFrom(parts: readonly Recording[], startMs: number): RoutePoint[] {
  let coveredM = 0;
  return parts.flatMap(({ points = [], ...part }) => {
    // Some watches count distance through the race, and others start again with each leg.
    const offsetM = coveredM - (points.find((point) => point.distanceM !== undefined)?.distanceM ?? 0);
    return points.map((point) => {
      const moved = { ...point, t: point.t + (part.startMs - startMs) / 1000 };
      if (point.distanceM !== undefined) {
        coveredM = Math.max(coveredM, roundTo(point.distanceM + offsetM, 2));
        moved.distanceM = coveredM;
      }
      return moved;
    });
  });
}

function lapsFrom({ laps = [], sport }: Recording, offsetSec: number): Lap[] {
  return laps.map((lap) => ({
    ...lap,
    startSec: (lap.startSec ?? 0) + offsetSec,
    ...(sport === 'transition' ? { role: sport } : { sport }),
  }));
}

/** A race or a brick becomes one recording with legs. A ride and the lifting after it stay two. */
export function joinLegs(unordered: readonly Recording[]): Recording[] {
  const parts = [...unordered].sort((a, b) => a.startMs - b.startMs);
  const [first] = parts;
  if (!first || !isOneWorkout(parts)) return parts;
  const offsetSec = (part: Recording): number => (part.startMs - first.startMs) / 1000;
  return [
    {
      sport: parts.every(isRaceLeg) ? 'triathlon' : 'functional',
      activityType: 'multisport',
      title: first.title,
      startMs: first.startMs,
      durationSec: sumOf(parts, (part) => part.durationSec),
      elapsedSec: (endMsOf(parts.at(-1) ?? first) - first.startMs) / 1000,
      distanceM: sumOf(parts, (part) => part.distanceM),
      avgHr: meanByTime(parts, (part) => part.avgHr),
      maxHr: highestOf(parts, (part) => part.maxHr),
      metrics: {
        calories: sumOf(parts, (part) => part.metrics?.calories) || undefined,
        elevationGainM: sumOf(parts, (part) => part.metrics?.elevationGainM) || undefined,
      },
      legs: parts.map((part) => ({
        sport: part.sport ?? 'functional',
        startSec: offsetSec(part),
        durationSec: part.durationSec ?? 0,
        distanceM: part.distanceM,
        avgHr: part.avgHr,
        metrics: part.metrics,
      })),
      laps: parts.flatMap((part) => lapsFrom(part, offsetSec(part))),
      sets: parts.flatMap((part) => part.sets ?? []),
      points: pointsFrom(parts, first.startMs),
    },
  ];
}
