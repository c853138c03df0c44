import type { Block, Session, SetLog, Step, Workout } from '../records';

/** The sets of one exercise in one Session. */
export interface ExerciseVisit {
  startMs: number;
  sets: SetLog[];
  performed: Workout | undefined;
}

/** By exercise id, newest first. */
export type VisitsByExercise = ReadonlyMap<string, readonly ExerciseVisit[]>;

/** Build it once and ask it many times. */
export function visitsByExercise(
  sessions: readonly Pick<Session, 'startAt' | 'setsLogged' | 'performed'>[],
): VisitsByExercise {
  const newestFirst = sessions
    .filter((session) => session.setsLogged.length > 0)
    .map((session) => ({ session, startMs: Date.parse(session.startAt) }))
    .sort((a, b) => b.startMs - a.startMs);
  const index = new Map<string, ExerciseVisit[]>();
  for (const { session, startMs } of newestFirst) {
    const inSession = new Map<string, SetLog[]>();
    for (const set of session.setsLogged) {
      const sets = inSession.get(set.exerciseId);
      if (sets) sets.push(set);
      else inSession.set(set.exerciseId, [set]);
    }
    for (const [exerciseId, sets] of inSession) {
      const visits = index.get(exerciseId) ?? [];
      visits.push({ startMs, sets, performed: session.performed });
      index.set(exerciseId, visits);
    }
  }
  return index;
}

/** Neither a warm-up, a drop nor part of a scored block. */
export const workSetsOf = (visit: ExerciseVisit): SetLog[] =>
  visit.sets.filter((set) => !set.scored && set.role === undefined);

/** What the plan asked of a logged set, where the Session kept it. */
export function plannedFor(set: SetLog, visit: ExerciseVisit): { block: Block; step: Step } | undefined {
  const [blockIndex, stepIndex] = set.stepKey?.split('.') ?? [];
  const block = visit.performed?.blocks[Number(blockIndex)];
  const step = block?.steps[Number(stepIndex)];
  return block && step && { block, step };
}

/** The latest sets in a role, so that a warm-up is never shown beside a work set. */
export function lastTimeSets(visits: readonly ExerciseVisit[], role?: Step['role']): SetLog[] {
  for (const visit of visits) {
    const sets = visit.sets.filter((set) => !set.scored && set.role === role);
    if (sets.length > 0) return sets;
  }
  return [];
}
