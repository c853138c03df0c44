import type { BlockResult } from '../records';
import { isWorkStep } from '../workout';
import type { MainMeasure, PlanReview } from './plan-review';

/** One clause of the one-line verdict. The app words them. */
export type VerdictPart =
  | { kind: 'repeats' | 'sets' | 'steps'; done: number; planned: number }
  | { kind: 'measure'; measure: MainMeasure }
  | { kind: 'score'; result: BlockResult }
  | { kind: 'under' | 'swapped' | 'added'; count: number }
  | { kind: 'fade'; percent: number }
  | { kind: 'rpe'; actual: number; planned: number }
  | { kind: 'totalsOnly' };

const NOTABLE_FADE_PERCENT = 2;
const NOTABLE_RPE_GAP = 2;
const NOTABLE_MEASURE_GAP = 0.2;

function countPart({ steps, repeats, workDone, workPlanned }: PlanReview): VerdictPart {
  const isAllSets = steps.every(({ isWork, planned }) => !isWork || planned.step.kind === 'exercise');
  const kind = isAllSets ? 'sets' : repeats.length === workPlanned ? 'repeats' : 'steps';
  return { kind, done: workDone, planned: workPlanned };
}

/** What a coach would say of it in one line, the main fact first and only what stands out after it. */
export function verdictParts(review: PlanReview): VerdictPart[] {
  const { measure, workDone, workPlanned, fadePercent = 0, rpe, plannedRpe } = review;
  const parts: VerdictPart[] = [];
  const [result] = review.results;
  if (result) parts.push({ kind: 'score', result });

  const isCounted = workPlanned > 1 || measure.kind === 'sets';
  if (isCounted && (!result || workDone < workPlanned)) parts.push(countPart(review));
  const isMeasureOff = Math.abs(measure.actual - measure.planned) > NOTABLE_MEASURE_GAP * measure.planned;
  const isUnexplained = isMeasureOff && workDone === workPlanned && measure.kind !== 'sets';
  if (parts.length === 0 || isUnexplained) parts.push({ kind: 'measure', measure });

  const work = review.steps.filter(({ isWork }) => isWork);
  const hasFaded = fadePercent >= NOTABLE_FADE_PERCENT;
  const counts = {
    under: hasFaded
      ? 0
      : work.filter(({ isDone, outcome }) => outcome === 'under' && (isDone || !isCounted)).length,
    swapped: new Set(work.flatMap(({ swappedFor }) => swappedFor ?? [])).size,
    added: review.added.filter((actual) => actual.setNo !== undefined && isWorkStep(actual)).length,
  };
  for (const kind of ['under', 'swapped', 'added'] as const) {
    const repeatsTheMeasure = kind === 'under' && !isCounted && isMeasureOff;
    if (counts[kind] > 0 && !repeatsTheMeasure) parts.push({ kind, count: counts[kind] });
  }
  if (hasFaded) parts.push({ kind: 'fade', percent: Math.round(fadePercent) });
  if (rpe && plannedRpe && Math.abs(rpe - plannedRpe) >= NOTABLE_RPE_GAP) {
    parts.push({ kind: 'rpe', actual: rpe, planned: plannedRpe });
  }
  if (review.basis === 'totals') parts.push({ kind: 'totalsOnly' });
  return parts;
}
