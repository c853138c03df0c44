import type { Measurement } from '../records';
import { loadToKg, type LocalDate } from '../units';
import { markOf, type Mark, type MarkedSet } from './mark';

const MAX_REPS_FOR_ESTIMATE = 10;
const EPLEY_DIVISOR = 30;
const HANGING_LIFT = /^(?!bench-).*(chin-up|pull-up|muscle-up|dip)$/;

/**
 * Epley's estimate. Warm-ups, scored blocks and sets over 10 reps give none. Chin-ups and dips move the body as
 * well, so they give none without `bodyweightKg`.
 */
export function estimatedMaxKg(set: MarkedSet, bodyweightKg?: number): number | undefined {
  if (
    set.reps < 1 ||
    set.reps > MAX_REPS_FOR_ESTIMATE ||
    set.role === 'warmup' ||
    set.scored ||
    set.unidentified
  )
    return undefined;
  const bodyKg = HANGING_LIFT.test(set.exerciseId) ? bodyweightKg : 0;
  if (bodyKg === undefined || bodyKg + set.loadKg <= 0) return undefined;
  return (bodyKg + set.loadKg) * (set.reps === 1 ? 1 : 1 + set.reps / EPLEY_DIVISOR);
}

export function marksOfSet(set: MarkedSet, bodyweightKg?: number): Mark[] {
  if (set.reps < 1 || set.role === 'warmup' || set.unidentified) return [];
  const marks: Mark[] = [];
  const maxKg = estimatedMaxKg(set, bodyweightKg);
  if (maxKg !== undefined) marks.push(markOf('estimatedMax', set.exerciseId, maxKg, { set }));
  // A scored block's reps are a total, not one unbroken set.
  if (set.loadKg === 0 && set.scored) return marks;
  marks.push(markOf('heaviest', set.exerciseId, set.loadKg, { set }));
  if (set.loadKg === 0) marks.push(markOf('mostReps', set.exerciseId, set.reps, { set }));
  return marks;
}

const weighInsOf = new WeakMap<readonly Measurement[], Measurement[]>();

/** The last weight measured by that date, else the first one ever. */
export function bodyweightKgOn(date: LocalDate, measurements: readonly Measurement[]): number | undefined {
  let weighIns = weighInsOf.get(measurements);
  if (!weighIns) {
    weighIns = measurements
      .filter(({ type }) => type === 'weight')
      .sort((a, b) => (a.date < b.date ? -1 : 1));
    weighInsOf.set(measurements, weighIns);
  }
  let low = 0;
  for (let high = weighIns.length - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if ((weighIns[middle]?.date ?? date) <= date) low = middle;
    else high = middle - 1;
  }
  const weighIn = weighIns[low];
  return weighIn && loadToKg(weighIn.value, weighIn.unit === 'lb' ? 'lb' : 'kg');
}
