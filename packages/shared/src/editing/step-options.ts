import {
  SCORE_KINDS,
  type Block,
  type ScoreKind,
  type Sport,
  type Step,
  type StepRole,
  type TargetMetric,
  type Workout,
} from '../records';
import { isEnduranceSport, sportOfStep } from '../workout';

export type AmountField = 'reps' | 'durationSec' | 'distanceM' | 'calories';
const AMOUNT_FIELDS: readonly AmountField[] = ['reps', 'durationSec', 'distanceM', 'calories'];

/** What the form offers for a step. Whatever the step already has is always among it. */
export interface StepOptions {
  sport: Sport;
  amounts: AmountField[];
  targets: TargetMetric[];
  roles: StepRole[];
  /** The sports that an interval of a mixed workout may be. */
  legs: Sport[];
  hasZone: boolean;
  hasLoad: boolean;
  hasDivisionLoads: boolean;
  hasSendOff: boolean;
  /** Sets, and a rest after each. */
  hasRest: boolean;
}

interface SportOptions {
  intervalTargets: TargetMetric[];
  /** Men's and women's loads, calories and minutes on the clock. */
  isWhiteboard: boolean;
}

const BY_FEEL: TargetMetric[] = ['pctMaxHr', 'rpe'];
const SPORT_OPTIONS: Record<Sport, SportOptions> = {
  gym: { intervalTargets: BY_FEEL, isWhiteboard: false },
  run: { intervalTargets: ['paceSecPerKm', 'pctMaxHr', 'watts', 'cadence', 'rpe'], isWhiteboard: false },
  bike: { intervalTargets: ['pctFtp', 'watts', 'pctMaxHr', 'cadence', 'rpe'], isWhiteboard: false },
  swim: { intervalTargets: ['cssOffsetSec', 'paceSecPerKm', 'rpe'], isWhiteboard: false },
  crossfit: { intervalTargets: BY_FEEL, isWhiteboard: true },
  hyrox: { intervalTargets: BY_FEEL, isWhiteboard: true },
  functional: { intervalTargets: BY_FEEL, isWhiteboard: true },
  triathlon: { intervalTargets: BY_FEEL, isWhiteboard: false },
};

const including = <Item>(usual: readonly Item[], present: readonly (Item | undefined)[]): Item[] => [
  ...new Set([...usual, ...present.filter((item) => item !== undefined)]),
];

export const amountsOf = (step: Step): AmountField[] =>
  AMOUNT_FIELDS.filter((field) => step[field] !== undefined);

export function stepOptions(step: Step, workout: Pick<Workout, 'sport'>): StepOptions {
  const sport = sportOfStep(step, workout.sport);
  const { isWhiteboard } = SPORT_OPTIONS[workout.sport];
  const isExercise = step.kind === 'exercise';
  const isInterval = step.kind === 'interval' && step.role !== 'transition';
  const usual = {
    exercise: {
      amounts: AMOUNT_FIELDS.filter((field) => isWhiteboard || field !== 'calories'),
      targets: step.distanceM && isWhiteboard ? ['paceSecPerKm', 'rpe'] : ['pct1rm', 'pctTm', 'rir', 'rpe'],
      roles: isWhiteboard ? ['warmup', 'cooldown'] : ['warmup', 'drop'],
    },
    interval: {
      amounts: isInterval ? ['distanceM', 'durationSec'] : ['durationSec'],
      targets: isInterval ? SPORT_OPTIONS[sport].intervalTargets : [],
      roles: isInterval ? ['warmup', 'recovery', 'cooldown'] : [],
    },
    rest: { amounts: ['durationSec'], targets: [], roles: [] },
  } satisfies Record<Step['kind'], Pick<StepOptions, 'amounts' | 'targets' | 'roles'>>;
  const { amounts, targets, roles } = usual[step.kind];
  return {
    sport,
    amounts: including<AmountField>(amounts, amountsOf(step)),
    targets: including<TargetMetric>(targets, step.targets?.map(({ metric }) => metric) ?? []),
    roles: including<StepRole>(roles, [step.role]),
    legs: including<Sport>(isInterval && !isEnduranceSport(workout.sport) ? ['swim', 'bike', 'run'] : [], [
      step.sport,
    ]),
    hasRest: isExercise || isInterval || (step.sets ?? step.restSec ?? step.everySec) !== undefined,
    hasZone: isInterval || step.zone !== undefined,
    hasLoad: isExercise || step.loadKg !== undefined,
    hasDivisionLoads: (isExercise && isWhiteboard) || step.loadKgBy !== undefined,
    hasSendOff: (step.kind !== 'rest' && (isWhiteboard || sport === 'swim')) || step.everySec !== undefined,
  };
}

export interface BlockOptions {
  scores: ScoreKind[];
  /** A cap, a round on the minute, a clock shared with the block before. */
  hasClock: boolean;
  hasRepScheme: boolean;
  hasSuperset: boolean;
}

export function blockOptions(block: Block, { sport }: Pick<Workout, 'sport'>): BlockOptions {
  const { isWhiteboard } = SPORT_OPTIONS[sport];
  const isLifting = isWhiteboard || sport === 'gym';
  return {
    scores: including<ScoreKind>(isWhiteboard ? SCORE_KINDS : [sport === 'gym' ? 'load' : 'time'], [
      block.score,
    ]),
    hasClock: isWhiteboard || (block.capSec ?? block.everySec) !== undefined,
    hasRepScheme: isLifting || block.repScheme !== undefined,
    hasSuperset: isLifting || block.alternate === true,
  };
}

/** Whether a block that is done once is of a kind that people go on to repeat. Lifts count their own sets. */
export const invitesRepeats = ({ steps, score, sets }: Block, { sport }: Pick<Workout, 'sport'>): boolean =>
  sport !== 'gym' &&
  score !== 'roundsReps' &&
  !sets &&
  steps.every((step) => !step.sets && step.role !== 'warmup' && step.role !== 'cooldown');
