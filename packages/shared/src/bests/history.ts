import type { BlockResult, Division, Measurement, Session } from '../records';
import { sessionDate } from '../training';
import type { LocalDate } from '../units';
import { enduranceMarks, isAtRaceLoad, stationEfforts } from './efforts';
import { bodyweightKgOn, marksOfSet } from './lifts';
import { beats, keepBetter, markOf, type Mark, type MarkedSet } from './mark';
import { markOfScore } from './scores';

export interface BestsContext {
  /** For the bodyweight that chin-ups and dips move. */
  measurements?: readonly Measurement[];
  timeZone?: string;
  /** A station's time counts only at this division's load. */
  division?: Division;
}

export interface DatedMark extends Mark {
  sessionId: string;
  date: LocalDate;
}

/** The best mark for each `markKey`. */
export type Bests = ReadonlyMap<string, Mark>;

/** A mark that beat an earlier one. A first attempt beats nothing, so it is no record. */
export interface NewBest {
  mark: Mark;
  previous: Mark;
}

const NO_MEASUREMENTS: readonly Measurement[] = [];
const known = new WeakMap<Session, { inputs: string; marks: DatedMark[] }>();

function stationMarks(session: Session, division: Division | undefined): Mark[] {
  return stationEfforts(session).flatMap((effort) => {
    const { station, raceShare, durationSec } = effort;
    const isRaceLike =
      Math.abs(raceShare - 1) < 0.01 && isAtRaceLoad(effort, division && station.loadKgBy?.[division]);
    return durationSec && isRaceLike ? [markOf('station', station.exerciseId, durationSec)] : [];
  });
}

/** A Session's best mark for each key. Remembered per Session object, since records are never changed in place. */
export function marksOfSession(session: Session, context: BestsContext = {}): readonly DatedMark[] {
  const date = sessionDate(session, context.timeZone);
  const bodyweightKg = bodyweightKgOn(date, context.measurements ?? NO_MEASUREMENTS);
  const inputs = `${date}${bodyweightKg}${context.division}`;
  const held = known.get(session);
  if (held?.inputs === inputs) return held.marks;

  const bests = new Map<string, Mark>();
  for (const set of session.setsLogged)
    for (const mark of marksOfSet(set, bodyweightKg)) keepBetter(bests, mark);
  for (const mark of enduranceMarks(session)) keepBetter(bests, mark);
  for (const mark of stationMarks(session, context.division)) keepBetter(bests, mark);
  const result = session.results?.[0];
  const score = session.benchmarkId && result && markOfScore(session.benchmarkId, result);
  if (score) keepBetter(bests, { ...score, title: session.performed?.title || session.title });

  const marks = Array.from(bests.values(), (mark) => Object.assign(mark, { sessionId: session.id, date }));
  known.set(session, { inputs, marks });
  return marks;
}

/** Build once, then ask `recordOfSet` or `recordOfScore` as often as needed. */
export function bestsOf(sessions: readonly Session[], context: BestsContext = {}): Map<string, DatedMark> {
  const bests = new Map<string, DatedMark>();
  for (const session of sessions)
    for (const mark of marksOfSession(session, context)) keepBetter(bests, mark);
  return bests;
}

/** At most one record for each exercise: the first of estimated max, heaviest and most reps. */
export function recordsAmong(marks: readonly Mark[], bests: Bests): NewBest[] {
  const records: NewBest[] = [];
  for (const mark of marks) {
    const previous = bests.get(mark.key);
    if (!previous || !beats(mark, previous)) continue;
    const rival = mark.set
      ? records.findIndex((held) => held.mark.set && held.mark.subject === mark.subject)
      : -1;
    if (rival < 0) records.push({ mark, previous });
    else if (mark.kind === 'estimatedMax') records[rival] = { mark, previous };
  }
  return records;
}

/** What a set just ticked beats, if anything. `earlierSets` are this workout's, so a repeat is not cheered twice. */
export function recordOfSet(
  set: MarkedSet,
  bests: Bests,
  { earlierSets = [], bodyweightKg }: { earlierSets?: readonly MarkedSet[]; bodyweightKg?: number } = {},
): NewBest | undefined {
  const today = new Map<string, Mark>();
  for (const earlier of earlierSets) {
    if (earlier.exerciseId !== set.exerciseId) continue;
    for (const mark of marksOfSet(earlier, bodyweightKg)) keepBetter(today, mark);
  }
  const fresh = marksOfSet(set, bodyweightKg).filter((mark) => {
    const earlier = today.get(mark.key);
    return !earlier || beats(mark, earlier);
  });
  return recordsAmong(fresh, bests)[0];
}

export function recordOfScore(benchmarkId: string, result: BlockResult, bests: Bests): NewBest | undefined {
  const mark = markOfScore(benchmarkId, result);
  return mark && recordsAmong([mark], bests)[0];
}

/** What a Session beat on its day. `history` may hold the Session itself and later ones. */
export function recordsOfSession(
  session: Session,
  history: readonly Session[],
  context: BestsContext = {},
): NewBest[] {
  const startMs = Date.parse(session.startAt);
  const earlier = history.filter(({ id, startAt }) => id !== session.id && Date.parse(startAt) < startMs);
  return recordsAmong(marksOfSession(session, context), bestsOf(earlier, context));
}
