import { LIMITS, type Athlete, type Lap, type Session } from '../records';
import { withoutUnknowns } from '../streams';
import { sessionLoad } from '../training';
import { isLiftingLog } from './overlap';

function joinNotes(first: string | undefined, second: string | undefined): string | undefined {
  if (!first || !second || first.includes(second)) return first || second;
  const joined = `${first}\n\n${second}`;
  return joined.length <= LIMITS.noteChars ? joined : first;
}

const filled = <T>(list: T[] | undefined): T[] | undefined => (list?.length ? list : undefined);

/** The player's laps say which step each answers, which a watch's automatic kilometres cannot. */
function mergeLaps(measured: Session, written: Session): Lap[] | undefined {
  const played = written.laps?.some((lap) => lap.stepKey) ? written.laps : undefined;
  if (!played) return filled(measured.laps) ?? written.laps;
  if (measured.laps?.length === played.length)
    return measured.laps.map((lap, index) => ({ ...played[index], ...withoutUnknowns(lap) }));
  const laterSec = (Date.parse(written.startAt) - Date.parse(measured.startAt)) / 1000;
  return played.map((lap) =>
    lap.startSec === undefined ? lap : { ...lap, startSec: Math.max(0, lap.startSec + laterSec) },
  );
}

/** `measured` wins on what a sensor knows and `written` on what a person decides. Each fills the other's gaps. */
function combine(measured: Session, written: Session): Session {
  const linked = written.linkMode || written.plannedWorkoutId ? written : measured;
  return {
    ...written,
    ...withoutUnknowns(measured),
    elapsedSec: measured.elapsedSec,
    startTimeUnknown: measured.startTimeUnknown,
    metrics: (measured.metrics ?? written.metrics) && { ...written.metrics, ...measured.metrics },
    laps: mergeLaps(measured, written),
    title: written.title ?? measured.title,
    rpe: written.rpe ?? measured.rpe,
    notes: joinNotes(written.notes, measured.notes),
    setsLogged: filled(written.setsLogged) ?? measured.setsLogged,
    results: filled(written.results) ?? measured.results,
    performed: written.performed ?? measured.performed,
    thresholds: written.thresholds ?? measured.thresholds,
    plannedWorkoutId: linked.plannedWorkoutId,
    linkMode: linked.linkMode,
  };
}

const streamDetail = ({ routeId, metrics }: Session): number =>
  Number(routeId !== undefined) + Number(metrics?.hasPositions === true);

const withLoad = (session: Session, athlete: Athlete): Session =>
  withoutUnknowns({ ...session, ...sessionLoad(session, athlete) });

/**
 * The answer "Merge": the device's measurements with the athlete's sport, RPE, sets, notes and plan. It has the
 * device Session's id, so save it and remove `own`.
 */
export function mergeSessions(device: Session, own: Session, athlete: Athlete): Session {
  const routed = streamDetail(own) > streamDetail(device) ? own : device;
  return withLoad({ ...combine(device, own), sport: own.sport, routeId: routed.routeId }, athlete);
}

/** A copy that is shorter by more than this stopped early. */
const FRAGMENT_RATIO = 1.25;

/** Compared from the left: a race beats one of its legs, streams beat a summary, and the whole beats a fragment. */
const detailOf = (session: Session, other: Session): number[] => [
  session.legs?.length ?? 0,
  Number(!isLiftingLog(session.provider)),
  streamDetail(session),
  Number(session.durationSec > FRAGMENT_RATIO * other.durationSec),
  Number(session.metrics?.avgWatts !== undefined) + Number(session.avgHr !== undefined),
  session.laps?.length ?? 0,
];

export function isMoreDetailed(session: Session, than: Session): boolean {
  const other = detailOf(than, session);
  const leads = detailOf(session, than).map((detail, index) => detail - (other[index] ?? 0));
  return (leads.find((lead) => lead !== 0) ?? 0) > 0;
}

/** Two device copies as one, under `stored`'s id and with whatever the athlete has added to it. */
export function mergeDeviceCopies(stored: Session, copy: Session, athlete: Athlete): Session {
  const [fuller, lesser] = isMoreDetailed(copy, stored) ? [copy, stored] : [stored, copy];
  // One leg's distance and power say nothing about the whole race.
  const isLegOfRace = fuller.legs !== undefined && lesser.legs === undefined;
  const measured = isLegOfRace ? fuller : combine(fuller, lesser);
  const logged = isLiftingLog(copy.provider) && !isLiftingLog(stored.provider) ? copy : stored;
  const isUnnamed = stored.sport === 'functional' && copy.sport !== 'gym';
  return withLoad(
    {
      ...combine(measured, isLegOfRace ? { ...stored, metrics: undefined } : stored),
      id: stored.id,
      provider: stored.provider,
      externalId: stored.externalId,
      sport: isLegOfRace ? fuller.sport : isUnnamed ? copy.sport : stored.sport,
      notes: joinNotes(stored.notes, copy.notes),
      setsLogged: filled(logged.setsLogged) ?? filled(stored.setsLogged) ?? copy.setsLogged,
    },
    athlete,
  );
}
