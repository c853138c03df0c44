import {
  keepBetter,
  marksOfSession,
  recordsAmong,
  type BestsContext,
  type DatedMark,
  type NewBest,
} from '../bests';
import { findExercise, type ExerciseFacts } from '../exercises';
import type { Athlete, Goal, Measurement, PlannedWorkout, Session } from '../records';
import { groupBy, sessionDate } from '../training';
import type { LocalDate } from '../units';

/** One athlete's records. Plans carry the status that `settlePlans` gives them. */
export interface TrainingRecords {
  athlete: Athlete;
  sessions: readonly Session[];
  /** Older Sessions are still to come, so nothing is yet known to be a record. */
  isPartial?: boolean;
  plans?: readonly PlannedWorkout[];
  goals?: readonly Goal[];
  measurements?: readonly Measurement[];
  /** The athlete's own exercises. */
  exercises?: readonly ExerciseFacts[];
}

interface Ledger {
  /** Every Session's mark for each key, oldest first. */
  marksByKey: ReadonlyMap<string, readonly DatedMark[]>;
  recordsBySessionId: ReadonlyMap<string, readonly NewBest[]>;
}

interface SessionIndex {
  /** Those with a Session, in order. */
  dates: readonly LocalDate[];
  bestsContext: BestsContext;
  sessionsOn(date: LocalDate): readonly Session[];
  /** Reads the whole history, once, when first asked. */
  ledger(): Ledger;
  /** Reads a few more Sessions into the ledger, so that a screen can spread the work. True once all are read. */
  readAhead(): boolean;
}

/** Records indexed by date, so that a week costs the same in any length of history. */
export interface TrainingLog extends Required<TrainingRecords>, SessionIndex {
  plansOn(date: LocalDate): readonly PlannedWorkout[];
  exerciseOf(id: string | undefined, session?: Session): ExerciseFacts | undefined;
}

const NONE: readonly never[] = [];
const EMPTY_LEDGER: Ledger = { marksByKey: new Map(), recordsBySessionId: new Map() };

const SESSIONS_PER_READ = 20;

function ledgerReader(
  inOrder: readonly Session[],
  context: BestsContext,
): Pick<SessionIndex, 'ledger' | 'readAhead'> {
  const marksByKey = new Map<string, DatedMark[]>();
  const recordsBySessionId = new Map<string, NewBest[]>();
  const bests = new Map<string, DatedMark>();
  let readCount = 0;

  function read(count: number): boolean {
    for (const session of inOrder.slice(readCount, readCount + count)) {
      const marks = marksOfSession(session, context);
      const records = recordsAmong(marks, bests);
      if (records.length > 0) recordsBySessionId.set(session.id, records);
      for (const mark of marks) {
        keepBetter(bests, mark);
        const earlier = marksByKey.get(mark.key);
        if (earlier) earlier.push(mark);
        else marksByKey.set(mark.key, [mark]);
      }
    }
    readCount += count;
    return readCount >= inOrder.length;
  }
  return {
    readAhead: () => read(SESSIONS_PER_READ),
    ledger() {
      read(Infinity);
      return { marksByKey, recordsBySessionId };
    },
  };
}

const indexes = new WeakMap<readonly Session[], SessionIndex>();

/** Kept for as long as the list is the same one, so that other plans or goals do not mean reading it again. */
function indexSessions(sessions: readonly Session[], bestsContext: BestsContext): SessionIndex {
  const held = indexes.get(sessions);
  const inputs = ['measurements', 'timeZone', 'division'] as const;
  if (held && inputs.every((input) => held.bestsContext[input] === bestsContext[input])) return held;

  const byDate = groupBy(sessions, (session) => sessionDate(session, bestsContext.timeZone));
  for (const day of byDate.values()) day.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const dates = [...byDate.keys()].sort();
  const sessionsOn = (date: LocalDate): readonly Session[] => byDate.get(date) ?? NONE;
  const index = { dates, bestsContext, sessionsOn, ...ledgerReader(dates.flatMap(sessionsOn), bestsContext) };
  indexes.set(sessions, index);
  return index;
}

const bestsContextOf = (
  { timeZone, division }: Athlete,
  measurements: readonly Measurement[],
): BestsContext => ({
  measurements,
  timeZone,
  division,
});

export function indexTraining(records: TrainingRecords): TrainingLog {
  const {
    athlete,
    sessions,
    isPartial = false,
    plans = NONE,
    goals = NONE,
    measurements = NONE,
    exercises = NONE,
  } = records;
  const plansByDate = groupBy(plans, (plan) => plan.date);
  return {
    ...indexSessions(sessions, bestsContextOf(athlete, measurements)),
    ...(isPartial && { ledger: () => EMPTY_LEDGER }),
    athlete,
    sessions,
    isPartial,
    plans,
    goals,
    measurements,
    exercises,
    plansOn: (date) => plansByDate.get(date) ?? NONE,
    exerciseOf: (id, session) =>
      findExercise(id, exercises) ?? findExercise(id, session?.performed?.exercises),
  };
}

export const recordsSetIn = (session: Session, log: TrainingLog): readonly NewBest[] =>
  log.ledger().recordsBySessionId.get(session.id) ?? NONE;

export const marksUnder = (key: string, log: TrainingLog): readonly DatedMark[] =>
  log.ledger().marksByKey.get(key) ?? NONE;
