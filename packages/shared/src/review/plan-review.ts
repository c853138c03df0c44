import type { BlockResult, Lap, SetLog, Thresholds, Workout } from '../records';
import type { Effort, TimedStep } from '../workout';

/** What was recorded of one set or one interval. */
export type Actual = Partial<SetLog> & Partial<Lap>;

export interface StepReview {
  planned: TimedStep;
  /** Counts among the work steps: no warm-up, recovery or easy filler between hard repeats. */
  isWork: boolean;
  /** Empty where the step is known to be done and nothing measured it alone. Absent when skipped. */
  actual?: Actual;
  /** `under` is shorter, lighter or easier than planned, `over` the opposite. */
  outcome: 'met' | 'under' | 'over' | 'skipped';
  /** False when skipped, cut well short, or done far too easily to be the step that was planned. */
  isDone: boolean;
  /** The exercise that was done instead. */
  swappedFor?: string;
  /** The range to hold, in the athlete's numbers of that day. */
  target?: Effort;
  /** What was held, in the target's terms. */
  held?: number;
}

export type Adherence = 'onPlan' | 'partial' | 'over';

export interface MainMeasure {
  kind: 'sets' | 'distance' | 'time';
  /** A count, metres or seconds. */
  planned: number;
  actual: number;
}

export interface PlanReview {
  workout: Workout;
  /** Those of the Session's day. */
  thresholds: Thresholds;
  /** With `totals` nothing could be tied to a step: `steps` is empty, and the reader must be told. */
  basis: 'steps' | 'totals';
  adherence: Adherence;
  measure: MainMeasure;
  /** Every set and interval in playing order. Rests are left out. */
  steps: StepReview[];
  /** Sets and laps that answer no step. */
  added: Actual[];
  workPlanned: number;
  workDone: number;
  /** The largest series of like work intervals, where there are two or more. */
  repeats: StepReview[];
  /** How much slower or weaker the second half of the repeats or rounds was. Negative is a strong finish. */
  fadePercent?: number;
  /** Of the swims that left on a send-off and were timed, how many were in before the next. */
  sendOffs?: { made: number; timed: number };
  results: BlockResult[];
  rpe?: number;
  plannedRpe?: number;
}
