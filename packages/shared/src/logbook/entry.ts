import { scoreRank } from '../bests';
import { plainWords } from '../exercises';
import type {
  Athlete,
  BlockResult,
  Lap,
  Leg,
  PlannedWorkout,
  RoutePoint,
  Session,
  SetLog,
  Sport,
  Workout,
} from '../records';
import { legsOfLaps, sessionAsPlanned } from '../review';
import { summarizeRecording, withoutUnknowns } from '../streams';
import { sessionDate, sessionLoad } from '../training';
import { instantMsAt, poolLengthM, wallClockAt, type LocalDate } from '../units';
import { thresholdsOf } from '../workout';
import { unscoredResults } from './entry-parts';
import { impliedDurationSec, type Entry } from './entry-schema';

/** Far from both midnights, so a Session with no start time keeps its date in any view. */
const UNKNOWN_START = '12:00';

/** What a new entry starts from, before anything is typed. */
export function unwrittenSession(
  id: string,
  athlete: Athlete & { id: string },
  sport: Sport,
  date: LocalDate,
): Session {
  return {
    id,
    athleteId: athlete.id,
    sport,
    startAt: new Date(instantMsAt(date, UNKNOWN_START, athlete.timeZone)).toISOString(),
    localDate: date,
    startTimeUnknown: true,
    durationSec: 0,
    loadScore: 0,
    setsLogged: [],
    source: 'manual',
  };
}

/** What "Log as done" starts from: the plan as written, on its day or today if that is still ahead. */
export function sessionToConfirm(
  id: string,
  plan: PlannedWorkout,
  athlete: Athlete & { id: string },
  today: LocalDate,
): Session {
  const workout = plan.templateSnapshot;
  const {
    durationSec: _,
    setsLogged: _none,
    ...occasion
  } = unwrittenSession(id, athlete, workout.sport, plan.date < today ? plan.date : today);
  const results = unscoredResults(workout);
  const session = sessionAsPlanned(workout, athlete, { ...occasion, plannedWorkoutId: plan.id, results });
  // The plan's estimate is no finish time: left blank, the duration follows the score or the splits.
  const isOneClock = workout.blocks.every(({ score, joined }, at) => (at === 0 ? score === 'time' : joined));
  return isOneClock ? { ...session, durationSec: 0 } : session;
}

/** A score under the title of a known benchmark counts as an attempt at it. */
export function withBenchmark(session: Session, known: readonly Workout[]): Session {
  if (session.performed) return session;
  const titled = (title = ''): string => plainWords(title).join('');
  const benchmarkId = known.find(
    ({ title, benchmarkId: id, blocks }) =>
      id &&
      titled(title) === titled(session.title) &&
      blocks.some(({ score }) => score && score === session.results?.[0]?.score),
  )?.benchmarkId;
  return withoutUnknowns({ ...session, benchmarkId });
}

const startTimeOf = (session: Session, athlete: Athlete): string | null =>
  session.startTimeUnknown ? null : wallClockAt(Date.parse(session.startAt), athlete.timeZone).slice(11, 16);

export function entryOf(session: Session, athlete: Athlete): Entry {
  const { metrics = {}, elapsedSec = 0 } = session;
  return {
    sport: session.sport,
    title: session.title ?? '',
    date: sessionDate(session, athlete.timeZone),
    startTime: startTimeOf(session, athlete),
    durationSec: session.durationSec || null,
    elapsedSec: elapsedSec > session.durationSec ? elapsedSec : null,
    distanceM: session.distanceM ?? null,
    avgHr: session.avgHr ?? null,
    maxHr: session.maxHr ?? null,
    rpe: session.rpe ?? null,
    notes: session.notes ?? '',
    pool: session.pool ?? null,
    avgWatts: metrics.avgWatts || null,
    weightedWatts: metrics.weightedWatts || null,
    elevationGainM: metrics.elevationGainM ?? null,
    roxzoneSec: metrics.roxzoneSec ?? null,
    sets: session.setsLogged,
    laps: session.laps ?? [],
    legs: session.legs ?? [],
    results: session.results ?? [],
  };
}

const filled = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);
const metresOf = (parts: readonly { distanceM?: number }[]): number | undefined =>
  parts.reduce((sum, part) => sum + (part.distanceM ?? 0), 0) || undefined;

/** A row that was added and left blank is no set. A set of the plan is kept, since its amount may be open. */
function numberedSets(sets: readonly SetLog[]): SetLog[] {
  const counts = new Map<string, number>();
  return sets
    .filter(
      (set) => set.stepKey || set.reps || set.loadKg || set.durationSec || set.distanceM || set.calories,
    )
    .map((set) => {
      counts.set(set.exerciseId, (counts.get(set.exerciseId) ?? 0) + 1);
      return { ...set, setNo: counts.get(set.exerciseId) ?? 1 };
    });
}

/** A workout of one interval has no splits to enter: its lap is the whole Session. */
export const isOneLap = ({ laps, sets }: Pick<Entry, 'laps' | 'sets'>): boolean =>
  laps.length === 1 && laps[0]?.stepKey !== undefined && sets.length === 0;

function lapsOf(entry: Entry, before: Entry, durationSec: number): Lap[] {
  const fields = ['durationSec', 'distanceM', 'avgHr', 'avgWatts'] as const;
  if (!isOneLap(entry) || fields.every((name) => entry[name] === before[name]))
    return entry.laps.filter((lap) => lap.stepKey || lap.durationSec || lap.distanceM);
  const { distanceM, avgHr, avgWatts } = entry;
  const whole = {
    distanceM: distanceM ?? undefined,
    avgHr: avgHr ?? undefined,
    avgWatts: avgWatts ?? undefined,
  };
  return [withoutUnknowns({ ...entry.laps[0], ...whole, durationSec, estimated: undefined })];
}

/** Where the whole workout is one clock, its duration is its score. Other blank scores are left out. */
function scoresOf({ results }: Entry, base: Session, durationSec: number): BlockResult[] {
  const isTheScore = base.durationSec === 0 && base.performed !== undefined;
  return results
    .map((result) => (isTheScore ? { ...result, timeSec: result.timeSec ?? durationSec } : result))
    .filter((result) => scoreRank(result) !== undefined);
}

/** Legs follow the laps once those are edited, and keep what the sensors saw of them. */
function legsOf({ legs, sport }: Entry, before: Entry, laps: readonly Lap[]): Leg[] {
  const amountsOf = (list: readonly Lap[]): string =>
    list.map((lap) => `${lap.durationSec} ${lap.distanceM}`).join();
  if (laps.length === 0 || amountsOf(laps) === amountsOf(before.laps))
    return legs.filter((leg) => leg.durationSec || leg.distanceM);
  return legsOfLaps(laps, sport).map((leg, at) =>
    legs[at]?.sport === leg.sport ? { ...legs[at], ...leg } : leg,
  );
}

function startOf(entry: Entry, before: Entry, athlete: Athlete): Partial<Session> {
  if (entry.date === before.date && entry.startTime === before.startTime) return {};
  return {
    startAt: new Date(
      instantMsAt(entry.date, entry.startTime ?? UNKNOWN_START, athlete.timeZone),
    ).toISOString(),
    startTimeUnknown: entry.startTime === null || undefined,
    localDate: entry.date,
  };
}

const withLoad = (session: Session, athlete: Athlete): Session =>
  withoutUnknowns({ ...session, ...sessionLoad(session, athlete) });

/** `base` with a valid entry written over it. What the form does not show stays as it is. */
export function sessionFromEntry(entry: Entry, base: Session, athlete: Athlete): Session {
  const before = entryOf(base, athlete);
  const durationSec = entry.durationSec ?? impliedDurationSec(entry) ?? base.durationSec;
  const laps = lapsOf(entry, before, durationSec);
  const legs = legsOf(entry, before, laps);
  const isRace = entry.sport === 'triathlon';
  const distanceM = entry.distanceM ?? metresOf(isRace ? legs : laps);
  const pool = entry.sport === 'swim' || isRace ? (entry.pool ?? undefined) : undefined;
  const avgWatts = entry.avgWatts ?? undefined;
  const hasNewWork = entry.avgWatts !== before.avgWatts || durationSec !== base.durationSec;
  const metrics = withoutUnknowns({
    ...base.metrics,
    avgWatts,
    weightedWatts: entry.weightedWatts ?? undefined,
    workKj: hasNewWork ? avgWatts && Math.round((avgWatts * durationSec) / 1000) : base.metrics?.workKj,
    elevationGainM: entry.elevationGainM ?? undefined,
    roxzoneSec: entry.roxzoneSec ?? undefined,
    lengths: isRace ? base.metrics?.lengths : pool && distanceM && Math.round(distanceM / poolLengthM(pool)),
  });

  return withLoad(
    {
      ...base,
      ...startOf(entry, before, athlete),
      sport: entry.sport,
      title: entry.title.trim() || undefined,
      durationSec,
      elapsedSec: entry.elapsedSec ?? (base.elapsedSec === durationSec ? durationSec : undefined),
      distanceM,
      avgHr: entry.avgHr ?? undefined,
      maxHr: entry.maxHr ?? undefined,
      rpe: entry.rpe ?? undefined,
      notes: entry.notes.trim() || undefined,
      pool,
      setsLogged: numberedSets(entry.sets),
      laps: filled(laps),
      legs: isRace ? filled(legs) : undefined,
      results: filled(scoresOf(entry, base, durationSec)),
      metrics: Object.keys(metrics).length > 0 ? metrics : undefined,
      thresholds: base.thresholds ?? thresholdsOf(athlete, Number(entry.date.slice(0, 4))),
    },
    athlete,
  );
}

/** Rating a Session changes its load, and nothing that was measured. */
export const withRpe = (session: Session, rpe: number | undefined, athlete: Athlete): Session =>
  withLoad({ ...session, rpe }, athlete);

/** A device's Session takes only what a device cannot know. With `points`, a new sport's metrics are worked out again. */
export function correctedDeviceSession(
  { sport, title, rpe, notes }: Pick<Entry, 'sport' | 'title' | 'rpe' | 'notes'>,
  base: Session,
  athlete: Athlete,
  points: readonly RoutePoint[] = [],
): Session {
  const session = { ...base, sport, title: title.trim() || undefined, notes: notes.trim() || undefined };
  if (sport !== base.sport && base.metrics) {
    const { bestEffortSec, zoneDistanceM, powerZoneSec } = summarizeRecording(points, {
      sport,
      thresholds: base.thresholds ?? {},
    }).metrics;
    session.metrics = withoutUnknowns({ ...base.metrics, bestEffortSec, zoneDistanceM, powerZoneSec });
  }
  return withRpe(session, rpe ?? undefined, athlete);
}
