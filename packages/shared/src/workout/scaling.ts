import {
  LIMITS,
  type Athlete,
  type Block,
  type Step,
  type Target,
  type TargetMetric,
  type Workout,
} from '../records';
import { M_PER_MILE, poolLengthM, roundTo } from '../units';
import { isWorkStep, sportOfStep } from './sports';
import { typicalOn, zoneOfStep } from './zones';

/** One number that sets how much of the main work there is. */
export interface VolumeDial {
  blockIndex: number;
  /** Absent where the number is the block's. */
  stepIndex?: number;
  field: 'repeats' | 'sets' | 'capSec' | 'durationSec' | 'distanceM';
  value: number;
  /** The smallest change that reads well, and the least that it may be. */
  grain: number;
  max: number;
}

function distanceGrainM(step: Step, workout: Workout): number {
  if (sportOfStep(step, workout.sport) === 'swim') return workout.pool ? poolLengthM(workout.pool) : 25;
  const { distanceM = 0 } = step;
  return distanceM >= 5000 ? 500 : distanceM >= 400 ? 100 : 5;
}

const timeDial = (blockIndex: number, field: 'capSec' | 'durationSec', value: number): VolumeDial => ({
  blockIndex,
  field,
  value,
  grain: value >= 300 ? 60 : 5,
  max: LIMITS.durationSec,
});

/** The time or distance of each work step in a block. */
export function amountDials(workout: Workout, blockIndex: number): VolumeDial[] {
  return (workout.blocks[blockIndex]?.steps ?? []).flatMap((step, stepIndex): VolumeDial | [] => {
    if (!isWorkStep(step)) return [];
    if (step.durationSec) return { ...timeDial(blockIndex, 'durationSec', step.durationSec), stepIndex };
    if (!step.distanceM) return [];
    const grain = distanceGrainM(step, workout);
    return { blockIndex, stepIndex, field: 'distanceM', value: step.distanceM, grain, max: LIMITS.distanceM };
  });
}

function dialsOfBlock(block: Block, blockIndex: number, workout: Workout): VolumeDial[] {
  if (block.open || !block.steps.some(isWorkStep)) return [];
  if (block.score === 'roundsReps' && block.capSec) return [timeDial(blockIndex, 'capSec', block.capSec)];
  const count = { blockIndex, grain: 1, max: LIMITS.repeats };
  if (block.repeats > 1) {
    return [{ ...count, field: 'repeats', value: block.repeats, max: block.repScheme?.length ?? count.max }];
  }
  if (block.sets && block.sets > 1) return [{ ...count, field: 'sets', value: block.sets }];
  const bySets = block.steps.flatMap((step, stepIndex): VolumeDial | [] =>
    isWorkStep(step) && step.sets && step.sets > 1
      ? { ...count, stepIndex, field: 'sets', value: step.sets }
      : [],
  );
  return bySets.length > 0 ? bySets : amountDials(workout, blockIndex);
}

/** One dimension of each block's main work: repeats, else sets, else time or distance. */
export const volumeDials = (workout: Workout): VolumeDial[] =>
  workout.blocks.flatMap((block, index) => dialsOfBlock(block, index, workout));

type Wording = [perUnit: number, before: string, after: string];

const NUMBER_START = '^|[^\\d.,]';
const TIMES = '\\d\\s?[×x]\\s?';
const NO_UNIT = '\\s*$';
const COUNT_WORDINGS: Wording[] = [[1, '^|[^\\d.×x]', '\\s?[×x]\\s?\\d']];
const TIME_WORDINGS: Wording[] = [
  [60, NUMBER_START, '[\\s-]?min'],
  [60, TIMES, NO_UNIT],
];
const DISTANCE_WORDINGS: Wording[] = [
  [1000, NUMBER_START, '\\s?km?\\b'],
  [M_PER_MILE, NUMBER_START, '[\\s-]?mi(?:les?)?\\b'],
  [1, NUMBER_START, '\\s?m\\b'],
  [1, TIMES, NO_UNIT],
];

/** A title such as "6 × 800 m", "Sweet spot 2×20" or "45 min easy" follows the number that it states. */
function retitled(title: string, { field, value: was }: VolumeDial, value: number): string {
  const wordings =
    field === 'distanceM' ? DISTANCE_WORDINGS : field.endsWith('Sec') ? TIME_WORDINGS : COUNT_WORDINGS;
  for (const [perUnit, before, after] of wordings) {
    const stated = new RegExp(`(${before})${roundTo(was / perUnit, 3)}(?=${after})`);
    if (stated.test(title))
      return title
        .replace(stated, (_, lead: string) => lead + roundTo(value / perUnit, 1))
        .slice(0, LIMITS.nameChars);
  }
  return title;
}

/** A changed workout is no longer the benchmark that it was. */
export function withDial(workout: Workout, dial: VolumeDial, wanted: number): Workout {
  const value = roundTo(Math.min(dial.max, Math.max(Math.min(dial.grain, dial.value), wanted)), 3);
  if (value === dial.value) return workout;
  const turned = (block: Block): Block => {
    if (dial.stepIndex === undefined) {
      const scheme = dial.field === 'repeats' && block.repScheme;
      return { ...block, [dial.field]: value, ...(scheme && { repScheme: scheme.slice(0, value) }) };
    }
    const steps = block.steps.map((step, at) =>
      at === dial.stepIndex ? { ...step, [dial.field]: value } : step,
    );
    return { ...block, steps };
  };
  const { benchmarkId, estDurationSec, ...kept } = workout;
  return {
    ...kept,
    title: retitled(workout.title, dial, value),
    blocks: workout.blocks.map((block, at) => (at === dial.blockIndex ? turned(block) : block)),
  };
}

/**
 * Rounds half up, so 0.7 makes 5 into 4 and 3 into 2. Warm-ups, rests and kilograms stay. Gives the same
 * object when nothing changes, and otherwise one without `estDurationSec`.
 */
export const scaleVolume = (workout: Workout, factor: number): Workout =>
  volumeDials(workout).reduce(
    (scaled, dial) => withDial(scaled, dial, roundTo((dial.value * factor) / dial.grain, 0) * dial.grain),
    workout,
  );

/** Gives the same object when `change` gives back every work step as it was. */
export function mapWorkSteps(workout: Workout, change: (step: Step, block: Block) => Step): Workout {
  const blocks = workout.blocks.map((block) => {
    const steps = block.steps.map((step) => (isWorkStep(step) ? change(step, block) : step));
    return steps.some((step, at) => step !== block.steps[at]) ? { ...block, steps } : block;
  });
  const { estDurationSec, ...kept } = workout;
  return blocks.some((block, at) => block !== workout.blocks[at]) ? { ...kept, blocks } : workout;
}

const BASIS_OF_METRIC = {
  paceSecPerKm: 'pctThresholdPace',
  watts: 'pctFtp',
  pctFtp: 'pctFtp',
  pctMaxHr: 'pctMaxHr',
  cssOffsetSec: 'cssOffsetSec',
  rpe: 'rpe',
} as const;
const EASIEST: Partial<Record<TargetMetric, number>> = {
  paceSecPerKm: 3600,
  cssOffsetSec: 120,
  pctMaxHr: 30,
};

function targetMoved(target: Target, from: number, to: number): Target {
  if (!(target.metric in BASIS_OF_METRIC)) return target;
  const basis = BASIS_OF_METRIC[target.metric as keyof typeof BASIS_OF_METRIC];
  const [was, now] = [typicalOn(basis, from), typicalOn(basis, to)];
  const withinRange = now > was ? Math.min : Math.max;
  const move = (value: number): number =>
    withinRange(
      EASIEST[target.metric] ?? 1,
      Math.round(basis === 'cssOffsetSec' ? value + now - was : (value * now) / was),
    );
  return { ...target, low: move(target.low), ...(target.high !== undefined && { high: move(target.high) }) };
}

/** Lowers the main work's zones, such as by `zone => zone - 1`. They stop at 1, and targets drop with them. */
export function easeZones(workout: Workout, zoneAfter: (zone: number) => number, athlete: Athlete): Workout {
  return mapWorkSteps(workout, (step) => {
    const from = zoneOfStep(step, athlete);
    const zone = from && Math.max(1, zoneAfter(from));
    if (!from || !zone || zone >= from) return step;
    const targets = step.targets?.map((target) => targetMoved(target, from, zone));
    return { ...step, zone, ...(targets && { targets }) };
  });
}
