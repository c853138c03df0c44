import { LIMITS, type Lap, type Leg, type RoutePoint, type Route, type Session } from '../records';
import { legsOfLaps, legSportOf, workoutAsGiven } from '../review';
import { readingsOver, summarizeRecording, withoutUnknowns } from '../streams';
import { sessionLoad } from '../training';
import { localDateAt, poolLengthM, roundTo } from '../units';
import { isEnduranceSport, thresholdsOf } from '../workout';
import { instantOfClockMs } from './clock';
import { isRoxzone } from './edits';
import { lapsOf, setLogsOf } from './entries';
import { abandon, currentSlot, draftOf, endLeg, isOver } from './flow';
import { momentAt, playerAt } from './reducer';
import { resultOfClock, spanSec, withExtraReps } from './results';
import type { PlayerState, Progress } from './state';
import { pointsBetween } from './track';

export interface Finish {
  atMs: number;
  rpe?: number;
}

/** The progress with the step in hand stopped, and the time on the workout's clock at which it all ended. */
function endOf(state: PlayerState, atMs: number): { progress: Progress; endSec: number } {
  // Readings may have come in since the chosen end, and must not push it later.
  const ending = { ...state, lastEventMs: Math.min(state.lastEventMs, atMs) };
  const { progress } = playerAt(ending, atMs);
  if (isOver(progress)) return { progress, endSec: progress.phaseStartSec };
  const at = momentAt(ending, atMs);
  const draft = draftOf(progress);
  const face = draft.phase === 'work' ? currentSlot(draft)?.face : undefined;
  if (face === 'leg') endLeg(draft, at);
  else if (face && face !== 'swim') abandon(draft, at);
  return { progress: draft, endSec: at.sec };
}

/** The longest time that a Session can hold. */
const LONGEST_SEC = 31 * 86_400;
const recordable = (sec: number): number => Math.min(LONGEST_SEC, Math.max(1, Math.round(sec)));

const during = (points: readonly RoutePoint[], fromSec: number, toSec: number): RoutePoint[] =>
  points.filter(({ t }) => t >= fromSec && t < toSec);

/** Each leg with what the sensors saw of it. */
function legsOf(
  laps: readonly Lap[],
  points: readonly RoutePoint[],
  session: Pick<Session, 'sport' | 'thresholds'>,
): Leg[] {
  let first = 0;
  return legsOfLaps(laps, session.sport).map((leg) => {
    const fromSec = laps[first]?.startSec;
    while (laps[first] && legSportOf(laps[first] as Lap, session.sport) === leg.sport) first++;
    const own = fromSec === undefined ? [] : during(points, fromSec, laps[first]?.startSec ?? Infinity);
    if (leg.sport === 'transition' || own.length < 2) return withoutUnknowns(leg);
    const { avgHr, metrics } = summarizeRecording(own, {
      sport: leg.sport,
      thresholds: session.thresholds ?? {},
    });
    return withoutUnknowns({ ...leg, avgHr, metrics });
  });
}

/** The Session of a workout that ends at this instant, and its recording if any sensor made one. */
export function finishPlayer(state: PlayerState, { atMs, rpe }: Finish): { session: Session; route?: Route } {
  const { sessionId, routeId, workout, athlete, plannedWorkoutId } = state.start;
  const { progress, endSec } = endOf(state, atMs);
  const originSec = Math.min(progress.originSec, endSec);
  const startMs = instantOfClockMs(state, originSec);
  const elapsedSecAt = (clockSec: number): number => (instantOfClockMs(state, clockSec) - startMs) / 1000;
  const startOffsetSec = (startMs - state.start.atMs) / 1000;
  const points = pointsBetween(state.track, startOffsetSec, startOffsetSec + elapsedSecAt(endSec));

  const localDate = localDateAt(startMs, athlete.timeZone);
  const thresholds = thresholdsOf(athlete, Number(localDate.slice(0, 4)));
  const slots = withExtraReps(progress);
  const laps = lapsOf(slots, state.start).map(({ lap, span }): Lap => {
    if (!span) return lap;
    const startSec = Math.max(0, elapsedSecAt(span.startSec));
    return {
      ...lap,
      startSec: roundTo(startSec, 1),
      ...readingsOver(during(points, startSec, elapsedSecAt(span.endSec))),
    };
  });
  const metresIn = (counts: (sport: string) => boolean): number =>
    laps.reduce(
      (sum, lap) =>
        sum + (counts(lap.sport ?? workout.sport) && lap.role !== 'transition' ? (lap.distanceM ?? 0) : 0),
      0,
    );
  const recording =
    points.length > 1 ? summarizeRecording(points, { sport: workout.sport, thresholds }) : undefined;
  const roxzoneSec = slots
    .filter((slot) => slot.sport === 'hyrox' && isRoxzone(slot))
    .reduce((sum, slot) => sum + spanSec(slot), 0);
  const metrics = withoutUnknowns({
    ...recording?.metrics,
    lengths:
      (workout.pool && Math.round(metresIn((sport) => sport === 'swim') / poolLengthM(workout.pool))) ||
      undefined,
    roxzoneSec: Math.round(roxzoneSec) || undefined,
  });
  const results = Object.keys(progress.clocks).flatMap((clockId) => resultOfClock(progress, clockId) ?? []);
  const exercises = progress.customExercises.length > 0 ? progress.customExercises : undefined;

  const session = {
    id: sessionId,
    athleteId: athlete.id,
    sport: workout.sport,
    title: workout.title || undefined,
    startAt: new Date(startMs).toISOString(),
    localDate,
    durationSec: recordable(endSec - originSec),
    elapsedSec: recordable(elapsedSecAt(endSec)),
    distanceM: roundTo(metresIn(isEnduranceSport), 1) || undefined,
    avgHr: recording?.avgHr,
    maxHr: recording?.maxHr,
    rpe,
    setsLogged: setLogsOf(slots),
    laps: laps.length > 0 ? laps : undefined,
    legs:
      workout.sport === 'triathlon' ? legsOf(laps, points, { sport: workout.sport, thresholds }) : undefined,
    results: results.length > 0 ? results : undefined,
    metrics: Object.keys(metrics).length > 0 ? metrics : undefined,
    pool: workout.pool,
    benchmarkId: workout.benchmarkId,
    source: 'guided' as const,
    routeId: recording && routeId,
    plannedWorkoutId,
    linkMode: plannedWorkoutId ? ('explicit' as const) : undefined,
    performed:
      workout.blocks.length > 0
        ? withoutUnknowns({ ...workoutAsGiven(workout, athlete), exercises })
        : undefined,
    thresholds,
  };
  return {
    session: withoutUnknowns({ ...session, ...sessionLoad(session, athlete) }),
    route: recording && { id: routeId, sessionId, points: points.slice(0, LIMITS.routePoints) },
  };
}

/** Whether finishing now would save anything but a time. */
export function hasTrained(state: PlayerState, atMs: number): boolean {
  return endOf(state, atMs).progress.slots.some(({ outcome }) => outcome && outcome.status !== 'skipped');
}
