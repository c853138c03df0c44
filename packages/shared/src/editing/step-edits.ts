import {
  blockSchema,
  stepSchema,
  type Athlete,
  type Block,
  type Step,
  type Target,
  type TargetMetric,
  type Workout,
} from '../records';
import { passedLimit, sportOfStep, typicalOn, zoneOfStep } from '../workout';
import { editBlock, patched, replaceStep, type StepPlace } from './edits';
import { poolDistanceM } from './new-steps';
import { amountsOf, type AmountField } from './step-options';

/** Counts the step in another measure, starting from a usual amount of it. */
export function measuredBy(step: Step, field: AmountField, workout: Pick<Workout, 'sport' | 'pool'>): Step {
  const sport = sportOfStep(step, workout.sport);
  const isExercise = step.kind === 'exercise';
  const usual = {
    reps: 10,
    calories: 12,
    durationSec: isExercise ? 30 : 300,
    distanceM:
      sport === 'swim' ? poolDistanceM(100, workout) : isExercise ? 50 : sport === 'bike' ? 10_000 : 1000,
  };
  const cleared = {
    reps: undefined,
    repsMax: undefined,
    durationSec: undefined,
    distanceM: undefined,
    calories: undefined,
  };
  return patched(step, { ...cleared, [field]: step[field] ?? usual[field] });
}

/** Where a new target starts: the middle of the step's zone, in this athlete's numbers where they are known. */
function usualTarget(
  metric: TargetMetric,
  step: Step,
  workout: Pick<Workout, 'sport'>,
  athlete: Athlete,
): Target {
  const zone = step.zone ?? 3;
  const sport = sportOfStep(step, workout.sport);
  const swimSecPerKm = ((athlete.cssSecPer100m ?? 110) + typicalOn('cssOffsetSec', zone)) * 10;
  const runSecPerKm = ((athlete.thresholdPaceSecPerKm ?? 300) * typicalOn('pctThresholdPace', zone)) / 100;
  const usual: Record<TargetMetric, number> = {
    paceSecPerKm: sport === 'swim' ? swimSecPerKm : step.kind === 'exercise' ? 250 : runSecPerKm,
    cssOffsetSec: typicalOn('cssOffsetSec', zone),
    pctFtp: typicalOn('pctFtp', zone),
    watts: ((athlete.ftpW ?? 200) * typicalOn('pctFtp', zone)) / 100,
    pctMaxHr: typicalOn('pctMaxHr', zone),
    cadence: sport === 'run' ? 175 : 90,
    pct1rm: 75,
    pctTm: 75,
    rpe: step.zone ? typicalOn('rpe', zone) : 8,
    rir: 2,
  };
  return { metric, low: Math.round(usual[metric]) };
}

export function withTargetToggled(
  step: Step,
  metric: TargetMetric,
  workout: Pick<Workout, 'sport'>,
  athlete: Athlete,
): Step {
  const { targets = [] } = step;
  const others = targets.filter((target) => target.metric !== metric);
  const next =
    others.length < targets.length ? others : [...targets, usualTarget(metric, step, workout, athlete)];
  return patched(step, { targets: next.length > 0 ? next : undefined });
}

/** The zone follows the targets where they tell it. */
export function withTargets(step: Step, targets: Target[], athlete: Athlete): Step {
  const aimed = patched(step, { targets: targets.length > 0 ? targets : undefined, zone: undefined });
  const isRead = targets.every(({ low, high = 0 }) => Number.isFinite(low + high));
  return patched(aimed, { zone: (isRead && zoneOfStep(aimed, athlete)) || step.zone });
}

/** A step's own limits, and those of the workout that it stands in. */
export function stepSchemaAt(workout: Workout, place: StepPlace): typeof stepSchema {
  const hasScheme = workout.blocks[place.block]?.repScheme !== undefined;
  return stepSchema.superRefine((step, context) => {
    const refuse = (field: keyof Step, message: string | undefined | false): void => {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    };
    const needsAmount =
      amountsOf(step).length === 0 && !step.open && !(hasScheme && step.kind === 'exercise');
    for (const field of ['reps', 'durationSec', 'distanceM', 'calories'] as const)
      refuse(field, needsAmount && 'Enter an amount.');
    refuse('distanceM', step.distanceM === 0 && 'Enter a distance above 0.');
    refuse(
      'repsMax',
      (step.repsMax ?? Infinity) < (step.reps ?? 0) && 'Enter at least the lower number of reps.',
    );
    if (context.issues.length === 0) refuse('sets', passedLimit(replaceStep(workout, place, step).blocks));
  });
}

export function blockSchemaAt(workout: Workout, index: number): typeof blockSchema {
  return blockSchema.superRefine((block: Block, context) => {
    const message = context.issues.length === 0 && passedLimit(editBlock(workout, index, () => block).blocks);
    if (message)
      for (const field of ['repeats', 'sets']) context.addIssue({ code: 'custom', path: [field], message });
  });
}
