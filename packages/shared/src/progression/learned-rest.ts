import type { Block, Step } from '../records';
import { plannedFor, workSetsOf, type ExerciseVisit } from './history';

const SESSIONS_NEEDED = 3;
/** Habits change, so old Sessions stop counting. */
const SESSIONS_COUNTED = 12;

/** A work set whose rest is the athlete's to choose: no superset, circuit, send-off or score. */
export function isStraightSet(step: Step, block: Block): boolean {
  const exerciseCount = block.steps.filter(({ kind }) => kind !== 'rest').length;
  const takesTurns = exerciseCount > 1 && (block.alternate === true || block.repeats > 1);
  const isOnAClock = Boolean(step.everySec ?? block.everySec ?? block.score ?? block.joined);
  return step.kind === 'exercise' && step.role === undefined && !takesTurns && !isOnAClock;
}

/** A rest of 0 was not measured: the last set of a workout, or a set entered afterwards. */
function measuredRestsSec(visit: ExerciseVisit): number[] {
  return workSetsOf(visit)
    .filter((set) => {
      const planned = plannedFor(set, visit);
      return set.restTakenSec > 0 && (!planned || isStraightSet(planned.step, planned.block));
    })
    .map((set) => set.restTakenSec);
}

/** The athlete's median rest for an exercise, once three Sessions have measured it. */
export function learnedRestSec(visits: readonly ExerciseVisit[]): number | undefined {
  const bySession: number[][] = [];
  for (const visit of visits) {
    const rests = measuredRestsSec(visit);
    if (rests.length > 0 && bySession.push(rests) === SESSIONS_COUNTED) break;
  }
  if (bySession.length < SESSIONS_NEEDED) return undefined;
  const sorted = bySession.flat().sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}
