import type { ExerciseFacts } from '../exercises';
import type { Sport, Step, Target, TargetMetric } from '../records';
import type { ReadingContext } from './lexicon';
import { Unreadable } from './problems';

export type Range = Pick<Target, 'low' | 'high'>;

/** What one clause says, before the lines around it have given it its defaults. */
export interface StepDraft {
  text: string;
  /** The fields that were stated outright. */
  step: Partial<Step>;
  notes: string[];
  /** The words that no phrase knew, which should name an exercise. */
  words: string[];
  exercise?: ExerciseFacts;
  /** `run`, `bike` or `swim` as a plain word. */
  sportWord?: Sport;
  /** A number without a unit. */
  count?: Range;
  /** Several amounts, a step each: `10-8-6`, `50-100-150m`. */
  ladder?: Partial<Step>[] | number[];
  /** The 5 of `5x100kg`. */
  timesLoad?: number;
  percent?: Range;
  /** The 3:30 of `800m in 3:30`. */
  finishSec?: number;
  /** The 85 of `@85`, which on a lift is its load. */
  bareNumber?: number;
  /** The 20 of a rider's `2x20 SST`. */
  bareMinutes?: number;
  /** The 10 of `rest 10`. */
  bareRest?: number;
  /** The seconds of `@3:30`, with neither a unit nor the word `pace`. */
  bareClock?: Range;
  /** From a word such as `tempo` or `jog`. What is stated outright wins. */
  implied: Pick<Step, 'zone' | 'role'>;
  flags: Partial<
    Record<
      | 'easy'
      | 'rest'
      | 'between'
      | 'betweenRounds'
      | 'betweenSets'
      | 'noZone'
      | 'work'
      | 'raceLoad'
      | 'assisted'
      | 'mayBeRpe'
      | 'loadByReps'
      | 'bareLoad'
      | 'amongLoads'
      | 'wayBack'
      | 'calories',
      true
    >
  >;
}

export interface StepReading {
  draft: StepDraft;
  context: ReadingContext;
}

export const emptyDraft = (text: string): StepDraft => ({
  text,
  step: {},
  notes: [],
  words: [],
  implied: {},
  flags: {},
});

export const statedTwice = (draft: StepDraft): Unreadable =>
  new Unreadable(`“${draft.text}” states the same thing twice.`, 'Put a comma between two steps.');

export function state<Field extends keyof Step>(draft: StepDraft, field: Field, value: Step[Field]): void {
  if (draft.step[field] !== undefined && draft.step[field] !== value) throw statedTwice(draft);
  draft.step[field] = value;
}

export const rangeOf = (low: string, high: string, read: (text: string) => number = Number): Range =>
  high ? { low: read(low), high: read(high) } : { low: read(low) };

export function addTarget(draft: StepDraft, metric: TargetMetric, range: Range): void {
  (draft.step.targets ??= []).push({ metric, ...range });
}

export const hasLength = ({ step }: StepDraft): boolean =>
  (step.durationSec ?? step.distanceM ?? step.calories) !== undefined;

export const hasAmount = (draft: StepDraft): boolean =>
  hasLength(draft) || (draft.step.reps ?? draft.step.repsMax ?? draft.count ?? draft.ladder) !== undefined;

export const isRecovery = ({ step, implied, flags }: StepDraft): boolean =>
  (step.role ?? implied.role) === 'recovery' || flags.rest === true;

/** `rpe 8` or `100kg` after a comma goes on describing the step before it. */
export const onlyDescribes = (draft: StepDraft): boolean =>
  !hasAmount(draft) &&
  !draft.flags.rest &&
  !draft.flags.wayBack &&
  draft.step.role !== 'transition' &&
  (draft.step.exerciseId ?? draft.sportWord ?? draft.step.kind ?? draft.timesLoad ?? draft.step.open) ===
    undefined;

export const isSwimming = ({ draft, context }: StepReading): boolean =>
  (draft.sportWord ?? context.sport) === 'swim';
