import type { Step, Thresholds } from '../records';
import { stepEffort, zoneEffort, zoneOfStep, type Effort, type TimedStep } from '../workout';
import type { Actual, StepReview } from './plan-review';

/** Heart rate lags, so it says nothing of a shorter effort. */
const SHORTEST_HEART_RATE_SEC = 120;
const AMOUNT_SLACK = 0.1;
const DONE_SHARE = 0.8;
const LOAD_SLACK_KG = 0.5;
/** A target of one number is met this near to it. */
const POINT_SLACK = 0.025;
const FAR_TOO_EASY = 0.2;
/** Zones in the water come from CSS, which says nothing of other strokes, kick or drills. */
const PACED_BY_CSS = ['freestyle', 'swim-pull'];

type Outcome = StepReview['outcome'];

/** The share of the stated time, distance or calories that was done. */
function amountShare({ step, scored, workSec }: TimedStep, actual: Actual): number | undefined {
  // A cap can cut a timed step short by design.
  const statedSec = step.durationSec && scored ? Math.min(step.durationSec, workSec) : step.durationSec;
  if (statedSec && actual.durationSec !== undefined) return actual.durationSec / statedSec;
  if (step.distanceM && actual.distanceM !== undefined && (step.kind === 'interval' || actual.exerciseId))
    return actual.distanceM / step.distanceM;
  if (step.calories && actual.calories !== undefined) return actual.calories / step.calories;
  return undefined;
}

function heldOn(kind: Effort['kind'], actual: Actual): number | undefined {
  const { durationSec = 0, distanceM, estimated } = actual;
  if (kind === 'secPerM') return distanceM && durationSec && !estimated ? durationSec / distanceM : undefined;
  if (kind === 'watts') return actual.avgWatts;
  return kind === 'bpm' && durationSec >= SHORTEST_HEART_RATE_SEC ? actual.avgHr : undefined;
}

/** The step's own target, or its heart-rate range where only that was measured. */
function effortHeld(
  planned: TimedStep,
  actual: Actual,
  thresholds: Thresholds,
): Pick<StepReview, 'target' | 'held'> {
  const { step, sport } = planned;
  if (step.kind !== 'interval') return {};
  const isUnpaced =
    sport === 'swim' && !step.targets?.length && !PACED_BY_CSS.includes(step.exerciseId ?? 'freestyle');
  const target = isUnpaced ? undefined : stepEffort(step, sport, thresholds);
  const held = target && heldOn(target.kind, actual);
  const zone = zoneOfStep(step, thresholds);
  const bpm = heldOn('bpm', actual);
  if (held !== undefined || !bpm || !zone || !thresholds.maxHr) return { target, held };
  return { target: zoneEffort(zone, sport, { maxHr: thresholds.maxHr }), held: bpm };
}

function effortOutcome({ kind, low, high }: Effort, held: number): Outcome {
  // Half a percent, so that a time which reads as the edge of its range counts as inside it.
  const slack = low === high ? POINT_SLACK : 0.005;
  if (held < low * (1 - slack)) return kind === 'secPerM' ? 'over' : 'under';
  if (held > high * (1 + slack)) return kind === 'secPerM' ? 'under' : 'over';
  return 'met';
}

/** Two zones too low, or a fifth off a target that belongs to no zone of the athlete's. */
function isFarTooEasy(
  { step, sport }: TimedStep,
  target: Effort,
  held: number,
  thresholds: Thresholds,
): boolean {
  const zone = zoneOfStep(step, thresholds);
  if (zone && zone < 3) return false;
  const basis = target.kind === 'bpm' ? { maxHr: thresholds.maxHr } : thresholds;
  const easy = zone && zoneEffort(zone - 2, sport, basis);
  const zoned = easy?.kind === target.kind ? easy : undefined;
  if (target.kind === 'secPerM')
    return held > Math.max(target.high, zoned?.low ?? target.high * (1 + FAR_TOO_EASY));
  return held < Math.min(target.low, zoned?.high ?? target.low * (1 - FAR_TOO_EASY));
}

function setOutcome(step: Step, { reps, loadKg }: Actual, isSwapped: boolean): Outcome {
  const repsOver = reps === undefined || step.reps === undefined ? 0 : reps - step.reps;
  // Another exercise's load is not comparable.
  const kgOver = isSwapped || loadKg === undefined || step.loadKg === undefined ? 0 : loadKg - step.loadKg;
  if (repsOver < 0 || kgOver < -LOAD_SLACK_KG) return 'under';
  const repsAllowed = step.open ? Infinity : (step.repsMax ?? step.reps ?? 0) - (step.reps ?? 0);
  return repsOver > repsAllowed || kgOver > LOAD_SLACK_KG ? 'over' : 'met';
}

export function gradeStep(
  planned: TimedStep,
  actual: Actual | undefined,
  thresholds: Thresholds,
): Omit<StepReview, 'planned' | 'isWork'> {
  const { step } = planned;
  const { target, held } = effortHeld(planned, actual ?? {}, thresholds);
  if (!actual) return { outcome: 'skipped', isDone: false, target };

  const isSwapped = Boolean(step.exerciseId && actual.exerciseId && actual.exerciseId !== step.exerciseId);
  const share = amountShare(planned, actual) ?? 1;
  // In a scored block, more than the listed amount is the aim.
  const isOpen = step.open === true || planned.scored;
  const outcomes: Outcome[] = [
    share < 1 - AMOUNT_SLACK ? 'under' : share > 1 + 2 * AMOUNT_SLACK && !isOpen ? 'over' : 'met',
    setOutcome({ ...step, open: isOpen }, actual, isSwapped),
    target && held !== undefined ? effortOutcome(target, held) : 'met',
  ];
  const isEmptySet = Boolean(step.reps) && actual.reps === 0;
  // Against the clock nobody coasts: a slow split is a result.
  const wasCoasted =
    !planned.scored && target && held !== undefined && isFarTooEasy(planned, target, held, thresholds);
  return {
    actual,
    outcome: outcomes.includes('under') ? 'under' : outcomes.includes('over') ? 'over' : 'met',
    isDone: share >= DONE_SHARE && !isEmptySet && !wasCoasted,
    swappedFor: isSwapped ? actual.exerciseId : undefined,
    target,
    held,
  };
}
