import { findExercise } from '../../exercises';
import { overloadFor, plannedFor, workSetsOf } from '../../progression';
import type { LoadUnit, Step } from '../../records';
import {
  daysBetween,
  formatLoad,
  loadFromKg,
  loadToKg,
  loadUnitOf,
  localDateAt,
  PLATE_STEP,
} from '../../units';
import type { Recipe, Setting } from './recipe';

const EPLEY_DIVISOR = 30;
const STALE_DAYS = 28;
const LIGHT_SHARE = 0.9;
/** A plan never assumes more gain than this; the log decides the rest. */
const MOST_PLANNED_GAIN = 0.15;
/** Reps rise for this many building weeks, then the load does. */
const WAVE_WEEKS = 3;

export interface Prescription {
  step: Step;
  note?: string;
}

function roundedDownKg(loadKg: number, unit: LoadUnit): number {
  const load = loadFromKg(loadKg, unit);
  const stepSize = load < 8 * PLATE_STEP[unit] ? { kg: 1, lb: 2.5 }[unit] : PLATE_STEP[unit];
  return loadToKg(Math.max(1, Math.floor(load / stepSize + 0.01)) * stepSize, unit);
}

/** The load that leaves two reps in reserve. */
const loadForRepsKg = (maxKg: number, reps: number): number => maxKg / (1 + (reps + 2) / EPLEY_DIVISOR);

/** Starts a lift from the athlete's last visit to it, or from their max. */
export function fromTheLog(step: Step, setting: Setting): Prescription {
  const { athlete, visits, today, brief } = setting;
  const id = step.exerciseId ?? '';
  const history = visits.get(id) ?? [];
  const visit = history.find((candidate) => workSetsOf(candidate).length > 0);
  const top = visit && workSetsOf(visit).reduce((best, set) => (set.loadKg > best.loadKg ? set : best));
  const unit = top?.loadUnit ?? loadUnitOf(athlete.units);
  const name = findExercise(id)?.name;
  const loaded = (base: Step, loadKg: number): Step => (loadKg ? { ...base, loadKg, loadUnit: unit } : base);
  if (!step.reps) return { step };

  if (!visit || !top?.reps) {
    const maxKg = athlete.liftMaxes?.[id]?.oneRepMaxKg ?? athlete.liftMaxes?.[id]?.trainingMaxKg;
    if (!maxKg) return { step };
    const loadKg = roundedDownKg(loadForRepsKg(maxKg, step.repsMax ?? step.reps), unit);
    return {
      step: loaded(step, loadKg),
      note: `${name}: ${formatLoad(loadKg, unit)}, from your max of ${formatLoad(maxKg, unit)}.`,
    };
  }

  const lastTime = `${top.reps} × ${formatLoad(top.loadKg, unit)}`;
  const changesReps =
    brief.aim !== undefined && (top.reps < step.reps || top.reps > (step.repsMax ?? step.reps));
  if (top.loadKg > 0 && changesReps) {
    const maxKg = top.loadKg * (1 + (top.reps + 1) / EPLEY_DIVISOR);
    const loadKg = roundedDownKg(
      Math.min(loadForRepsKg(maxKg, step.repsMax ?? step.reps), top.loadKg * 1.1),
      unit,
    );
    return {
      step: loaded(step, loadKg),
      note: `${name}: ${formatLoad(loadKg, unit)} for these reps, from your last ${lastTime}.`,
    };
  }

  const asked = plannedFor(top, visit)?.step;
  const usual: Step =
    asked?.repsMax && top.reps <= asked.repsMax
      ? { ...step, reps: asked.reps, repsMax: asked.repsMax }
      : { ...step, reps: Math.min(30, Math.max(top.reps, asked?.reps ?? 0, 3)), repsMax: undefined };
  if (
    top.loadKg > 0 &&
    (top.reps < 3 || daysBetween(localDateAt(visit.startMs, athlete.timeZone), today) > STALE_DAYS)
  ) {
    const loadKg = roundedDownKg(top.loadKg * LIGHT_SHARE, unit);
    return {
      step: loaded(usual, loadKg),
      note: `${name}: ${formatLoad(loadKg, unit)}, 10% under your last ${lastTime}${top.reps < 3 ? '' : ', as it has been a while'}.`,
    };
  }

  const overload = setting.effort < 0 ? undefined : overloadFor(loaded(usual, top.loadKg), history, athlete);
  const earned = 'You hit every rep twice in a row.';
  if (overload?.kind === 'load') {
    const change =
      overload.loadKg > 0
        ? `up to ${formatLoad(overload.loadKg, unit)} from ${formatLoad(top.loadKg, unit)}`
        : `less help, ${formatLoad(-overload.loadKg, unit)}`;
    return { step: loaded(usual, overload.loadKg), note: `${name}: ${change}. ${earned}` };
  }
  if (overload?.kind === 'reps') {
    return {
      step: { ...usual, reps: overload.reps, repsMax: undefined },
      note: `${name}: up to ${overload.reps} reps. ${earned}`,
    };
  }
  return {
    step: loaded(usual, top.loadKg),
    note:
      top.loadKg > 0
        ? `${name}: stay at ${formatLoad(top.loadKg, unit)} until you hit every rep twice in a row.`
        : undefined,
  };
}

/** Double progression: a rep more each building week, then a step up in load and back to the first reps. */
export function progressed(step: Step, { stage, isLight }: Recipe, { effort }: Setting): Step {
  const next = { ...step };
  const wave = stage % WAVE_WEEKS;
  if (step.reps && step.repsMax && !isLight) {
    next.reps = Math.min(step.repsMax, step.reps + wave);
    if (next.reps === step.repsMax) delete next.repsMax;
  }
  if (step.durationSec && !isLight) next.durationSec = step.durationSec + 5 * wave;
  if (step.loadKg && step.loadKg > 0 && step.loadUnit) {
    const stepKg = loadToKg(PLATE_STEP[step.loadUnit], step.loadUnit);
    const raises = Math.min(
      Math.floor(stage / (step.repsMax ? WAVE_WEEKS : 2)),
      Math.floor((step.loadKg * MOST_PLANNED_GAIN) / stepKg),
    );
    const loadKg = loadToKg(loadFromKg(step.loadKg + raises * stepKg, step.loadUnit), step.loadUnit);
    next.loadKg =
      isLight || effort < 0 ? Math.min(loadKg, roundedDownKg(loadKg * LIGHT_SHARE, step.loadUnit)) : loadKg;
  }
  return next;
}

export function rampSet(work: Step): Step {
  const { exerciseId, loadKg, loadUnit } = work;
  const load =
    loadKg && loadKg > 0 && loadUnit
      ? { loadKg: roundedDownKg(loadKg * 0.55, loadUnit), loadUnit }
      : { note: 'About half your working load' };
  return { kind: 'exercise', exerciseId, role: 'warmup', reps: 8, restSec: 45, ...load };
}
