import { beats, marksOfSession, type DatedMark, type MarkKind } from '../bests';
import { MUSCLES, type Muscle, type Session, type SetLog } from '../records';
import { sessionTotals } from '../review';
import { baseOf, type Gauge, type WeekBase } from './figure';
import {
  daysOf,
  entriesOn,
  isUsed,
  spanOf,
  talliesOf,
  type Day,
  type Tally,
  type WeekDates,
  type WeekSpan,
} from './span';
import { addTo, largestOf, type Amounts } from './sums';
import { marksUnder, recordsSetIn, type TrainingLog } from './training-log';

export interface TopSet {
  mark: DatedMark;
  isRecord: boolean;
  /** The same kind of mark from the last time before this week. */
  previous?: DatedMark;
}

export interface GymWeek extends WeekBase {
  view: 'gym';
  days: Day<'sets'>[];
  muscles: Tally<Muscle>[];
  /** One for each lift, the heaviest first. A CrossFit day's strength sets count too. */
  topSets: TopSet[];
  sessionsWithoutSets: number;
}

const INDIRECT_SET = 0.5;
const TOP_SET_KINDS: readonly MarkKind[] = ['estimatedMax', 'mostReps', 'heaviest'];

export const isGym = (session: Session): boolean => session.sport === 'gym';
const isHardSet = (set: SetLog): boolean => set.role === undefined;

/** A week asks for each Session's figures several times, and the next week asks again for its mean. */
function remembered<T>(work: (session: Session, log: TrainingLog) => T): typeof work {
  const known = new WeakMap<Session, { exercises: TrainingLog['exercises']; result: T }>();
  return (session, log) => {
    const held = known.get(session);
    if (held?.exercises === log.exercises) return held.result;
    const result = work(session, log);
    known.set(session, { exercises: log.exercises, result });
    return result;
  };
}

const totalsOf = remembered((session, log) => sessionTotals(session, log.exercises));
const setTotal =
  (name: 'hardSets' | 'tonnageKg'): Gauge['of'] =>
  (session, log) =>
    session.setsLogged.length > 0 ? totalsOf(session, log)[name] : undefined;

export const HARD_SETS: Gauge = { id: 'hardSets', of: setTotal('hardSets') };
export const TONNAGE: Gauge = { id: 'tonnage', of: setTotal('tonnageKg') };
const LIFT_RECORDS: Gauge = {
  id: 'liftRecords',
  of: (session, log) =>
    log.isPartial ? undefined : recordsSetIn(session, log).filter(({ mark }) => mark.set).length,
  isUnplanned: true,
};

const setsByMuscle = remembered((session, log): Amounts<string> => {
  const sets: Amounts<string> = {};
  for (const set of session.setsLogged.filter(isHardSet)) {
    const exercise = log.exerciseOf(set.exerciseId, session);
    if (!exercise || exercise.pattern === 'mobility' || exercise.pattern === 'engine') continue;
    for (const muscle of exercise.muscleGroups) addTo(sets, muscle, 1);
    for (const muscle of exercise.secondaryMuscles ?? []) {
      if (!exercise.muscleGroups.includes(muscle)) addTo(sets, muscle, INDIRECT_SET);
    }
  }
  return sets;
});

function topSetsOf({ log, dates, weekStart }: WeekSpan): TopSet[] {
  const tops = new Map<string, DatedMark>();
  const recordLifts = new Set<string>();
  const precedence = (mark: DatedMark): number => TOP_SET_KINDS.indexOf(mark.kind);
  for (const { session } of entriesOn(dates, log, () => true)) {
    for (const { mark } of recordsSetIn(session, log)) recordLifts.add(mark.subject);
    for (const mark of marksOfSession(session, log.bestsContext)) {
      if (!mark.set || !(isGym(session) || (mark.kind === 'estimatedMax' && session.sport === 'crossfit')))
        continue;
      const held = tops.get(mark.subject);
      const isTop =
        !held || precedence(mark) < precedence(held) || (mark.kind === held.kind && beats(mark, held));
      if (isTop) tops.set(mark.subject, mark);
    }
  }
  return [...tops.values()]
    .sort((a, b) => precedence(a) - precedence(b) || b.value - a.value)
    .map((mark) => {
      // Oldest first, so only the end of a long history is read.
      const marks = marksUnder(mark.key, log);
      const last = marks.findLastIndex(({ date }) => date < weekStart);
      const first = marks.findLastIndex(({ date }, index) => index < last && date !== marks[last]?.date) + 1;
      const previous = largestOf(marks.slice(first, last + 1), ({ value }) => value);
      return { mark, isRecord: recordLifts.has(mark.subject), previous };
    });
}

export function gymWeek(log: TrainingLog, week: WeekDates): GymWeek {
  const span = spanOf(log, week, isGym);
  return {
    ...baseOf(span, [HARD_SETS, TONNAGE, LIFT_RECORDS]),
    view: 'gym',
    days: daysOf(span, (session) =>
      session.setsLogged.length > 0 ? { sets: HARD_SETS.of(session, log) } : undefined,
    ),
    muscles: talliesOf<Muscle>(span, MUSCLES, setsByMuscle)
      .filter(isUsed)
      .sort((a, b) => b.done + b.stillPlanned - (a.done + a.stillPlanned)),
    topSets: topSetsOf(span),
    sessionsWithoutSets: span.done.filter(({ session }) => session.setsLogged.length === 0).length,
  };
}
