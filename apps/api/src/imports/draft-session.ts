import {
  describeFault,
  LIMITS,
  sessionSchema,
  type Athlete,
  type Leg,
  type RoutePoint,
  type Session,
  type SessionMetrics,
  type Thresholds,
} from '@multisport/shared/records';
import { summarizeRecording, withoutUnknowns } from '@multisport/shared/streams';
import { sessionLoad } from '@multisport/shared/training';
import { localDateAt, roundTo } from '@multisport/shared/units';
import { thresholdsOf } from '@multisport/shared/workout';
import { NIL } from 'uuid';
import type { DeviceActivity, NamedSet } from './device-activity';

/** All of a Session that can be worked out without the database. */
export interface SessionDraft {
  session: Omit<Session, 'id' | 'athleteId' | 'setsLogged' | 'routeId'> &
    Pick<DeviceActivity, 'provider' | 'externalId'>;
  sets: NamedSet[];
  points: RoutePoint[];
}

/** Devices leave control bytes in their strings, and cutting a long one can halve an emoji. */
function tidyText(text: string | undefined, maxChars: number): string | undefined {
  const cut = text?.replace(/\r\n?/g, '\n').normalize().trim().slice(0, maxChars);
  return cut?.replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, '') || undefined;
}

const tidySet = (set: NamedSet): NamedSet =>
  withoutUnknowns({
    ...set,
    exerciseName: tidyText(set.exerciseName.replace(/\s+/g, ' '), LIMITS.nameChars) ?? '?',
  });

/** Devices write 0 for a strap that was not worn. */
const heartRate = (bpm: number | undefined): number | undefined =>
  bpm !== undefined && bpm >= 20 && bpm < 255 ? Math.round(bpm) : undefined;

const metres = (distanceM: number | undefined): number | undefined =>
  distanceM ? roundTo(distanceM, 2) : undefined;

function legsOf({ legs, points = [] }: DeviceActivity, thresholds: Thresholds): Leg[] | undefined {
  return legs?.map(({ startSec, ...leg }, index) => {
    const endSec = legs[index + 1]?.startSec ?? Infinity;
    const own = points.filter(({ t }) => t >= startSec && t < endSec);
    const sport = leg.sport === 'transition' ? 'triathlon' : leg.sport;
    const summary = summarizeRecording(own, { sport, thresholds });
    return withoutUnknowns({
      ...leg,
      durationSec: Math.round(leg.durationSec),
      distanceM: metres(leg.distanceM),
      avgHr: heartRate(leg.avgHr) ?? summary.avgHr,
      metrics: { ...summary.metrics, ...withoutUnknowns(leg.metrics ?? {}) },
    });
  });
}

/** Power, cadence and pace mean nothing across sports, so a race keeps them on its legs. */
const acrossLegs = ({ hrZoneSec, elevationGainM, hasPositions }: SessionMetrics): SessionMetrics =>
  withoutUnknowns({ hrZoneSec, elevationGainM, hasPositions });

/** The device's own totals stand; its streams fill in the rest. */
export function draftSession(activity: DeviceActivity, athlete: Athlete): SessionDraft {
  const { startMs, sets = [], points = [], ...facts } = activity;
  const thresholds = thresholdsOf(athlete, new Date(startMs).getUTCFullYear());
  const summary = summarizeRecording(points, { sport: activity.sport, thresholds });
  const durationSec = Math.max(
    1,
    Math.round(facts.durationSec || summary.movingSec || facts.elapsedSec || 0),
  );
  const metrics = {
    ...(activity.legs ? acrossLegs(summary.metrics) : summary.metrics),
    ...withoutUnknowns(facts.metrics ?? {}),
  };
  const session = {
    ...facts,
    source: 'device' as const,
    title: tidyText(facts.title, LIMITS.nameChars),
    notes: tidyText(facts.notes, LIMITS.noteChars),
    activityType: tidyText(facts.activityType, 80),
    deviceName: tidyText(facts.deviceName, 80),
    startAt: new Date(startMs).toISOString(),
    localDate: localDateAt(startMs, athlete.timeZone),
    durationSec,
    elapsedSec: Math.max(durationSec, Math.round(facts.elapsedSec ?? 0)),
    distanceM: metres(facts.distanceM || summary.distanceM),
    avgHr: heartRate(facts.avgHr) ?? summary.avgHr,
    maxHr: heartRate(facts.maxHr) ?? summary.maxHr,
    laps: facts.laps?.length
      ? facts.laps.map((lap) =>
          withoutUnknowns({ ...lap, avgHr: heartRate(lap.avgHr), maxHr: heartRate(lap.maxHr) }),
        )
      : undefined,
    legs: legsOf(activity, thresholds),
    metrics: Object.keys(metrics).length > 0 ? metrics : undefined,
    thresholds,
  };
  return {
    session: withoutUnknowns({ ...session, ...sessionLoad(session, athlete) }),
    sets: sets.map(tidySet),
    points,
  };
}

/** Why the draft could not be stored, such as a distance beyond any workout. */
export function faultOfDraft({ session, sets, points }: SessionDraft): string | undefined {
  if (points.length > LIMITS.routePoints) return 'points: There are too many.';
  const setsLogged = sets.map((set) => ({ restTakenSec: 0, ...set, exerciseId: NIL, setNo: 1 }));
  return describeFault(sessionSchema, { ...session, id: NIL, athleteId: NIL, setsLogged });
}
