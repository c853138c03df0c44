import {
  keepBetter,
  marksOfSession,
  recordsAmong,
  type BestsContext,
  type DatedMark,
  type PersonalRecord,
} from '../bests';
import { findExercise, type ExerciseFacts } from '../exercises';
import type { Athlete, Goal, Measurement, PlannedWorkout, Session } from '../records';
import { groupByDate, sessionDate } from '../training';
import type { LocalDate } from '../units';

/** One athlete's records. Plans carry the status that `settlePlans` gives them. */
export interface TrainingRecords {
  athlete: Athlete;
  sessions: readonly Session[];
  plans?: readonly PlannedWorkout[];
  goals?: readonly Goal[];
  measurements?: readonly Measurement[];
  /** The athlete's own exercises. */
  exercises?: readonly ExerciseFacts[];
}

interface Ledger {
  /** Every Session's mark for each key, oldest first. */
  marksByKey: ReadonlyMap<string, readonly DatedMark[]>;
  recordsBySessionId: ReadonlyMap<string, readonly PersonalRecord[]>;
}

/** Records indexed by date, so that a week costs the same in any length of history. */
export interface TrainingLog extends Required<TrainingRecords> {
  /** Those with a Session, in order. */
  dates: readonly LocalDate[];
  bestsContext: BestsContext;
  sessionsOn(date: LocalDate): readonly Session[];
  plansOn(date: LocalDate): readonly PlannedWorkout[];
  exerciseOf(id: string | undefined, session?: Session): ExerciseFacts | undefined;
  /** Reads the whole history, once, when first asked. */
  ledger(): Ledger;
}

const NONE: readonly never[] = [];

function ledgerOf(log: TrainingLog): Ledger {
  const marksByKey = new Map<string, DatedMark[]>();
  const recordsBySessionId = new Map<string, PersonalRecord[]>();
  const bests = new Map<string, DatedMark>();
  for (const date of log.dates) {
    for (const session of log.sessionsOn(date)) {
      const marks = marksOfSession(session, log.bestsContext);
      const records = recordsAmong(marks, bests);
      if (records.length > 0) recordsBySessionId.set(session.id, records);
      for (const mark of marks) {
        keepBetter(bests, mark);
        const earlier = marksByKey.get(mark.key);
        if (earlier) earlier.push(mark);
        else marksByKey.set(mark.key, [mark]);
      }
    }
  }
  return { marksByKey, recordsBySessionId };
}

export function indexTraining(records: TrainingRecords): TrainingLog {
  const { athlete, sessions, plans = NONE, goals = NONE, measurements = NONE, exercises = NONE } = records;
  const sessionsByDate = groupByDate(sessions, (session) => sessionDate(session, athlete.timeZone));
  for (const day of sessionsByDate.values())
    day.sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const plansByDate = groupByDate(plans, (plan) => plan.date);
  let ledger: Ledger | undefined;

  const log: TrainingLog = {
    athlete,
    sessions,
    plans,
    goals,
    measurements,
    exercises,
    dates: [...sessionsByDate.keys()].sort(),
    bestsContext: { measurements, timeZone: athlete.timeZone, division: athlete.division },
    sessionsOn: (date) => sessionsByDate.get(date) ?? NONE,
    plansOn: (date) => plansByDate.get(date) ?? NONE,
    exerciseOf: (id, session) =>
      findExercise(id, exercises) ?? findExercise(id, session?.performed?.exercises),
    ledger: () => (ledger ??= ledgerOf(log)),
  };
  return log;
}

export const recordsSetIn = (session: Session, log: TrainingLog): readonly PersonalRecord[] =>
  log.ledger().recordsBySessionId.get(session.id) ?? NONE;

export const marksUnder = (key: string, log: TrainingLog): readonly DatedMark[] =>
  log.ledger().marksByKey.get(key) ?? NONE;
