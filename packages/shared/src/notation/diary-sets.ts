import type { ExerciseFacts } from '../exercises';
import type { Step } from '../records';
import { loadFromKg, loadToKg, loadUnitOf } from '../units';
import type { StepDraft } from './draft';
import type { ReadingContext } from './lexicon';
import { Unreadable } from './problems';

/** Among loads, a greater number before the `x` is one more load. */
const MOST_SETS_AMONG_LOADS = 10;
/** A smaller number is in doubt only near the loads: the 10 of `10x12, 12.5x10`, not the 3 of `100x5, 3x8`. */
const LEAST_LOAD_SHARE = 1 / 4;
const MOST_LIFTED_REPS = 50;

const namesNothing = ({ step, sportWord }: StepDraft): boolean => !step.exerciseId && !sportWord;

/** One lift's sets in a training diary share a manner and a unit: `45x10, 135lb x 5, 5` is three sets in pounds. */
export function asDiarySets(drafts: readonly StepDraft[], { athlete }: ReadingContext): readonly StepDraft[] {
  const lifts: StepDraft[][] = [];
  for (const draft of drafts) {
    const lift = lifts.at(-1);
    if (lift && namesNothing(draft)) lift.push(draft);
    else lifts.push([draft]);
  }
  return lifts.flatMap((lift) => {
    if (!lift.some(({ flags }) => flags.loadByReps)) return lift;
    const loadUnit = lift.find(({ step }) => step.loadUnit)?.step.loadUnit;
    const ownUnit = loadUnitOf(athlete.units);
    const loadOf = (amount: number): Partial<Step> => ({
      loadKg: loadToKg(amount, loadUnit ?? ownUnit),
      ...(loadUnit && { loadUnit }),
    });
    const lightest = loadFromKg(
      Math.min(...lift.map(({ step }) => step.loadKg ?? Infinity)),
      loadUnit ?? ownUnit,
    );
    let load: Partial<Step> | undefined;
    return lift.map((draft) => {
      const {
        step: { sets, ...once },
        flags,
        count,
        percent,
        text,
      } = draft;
      if (flags.loadByReps) {
        const { loadKg = 0 } = once;
        load = flags.bareLoad
          ? loadOf(loadFromKg(loadKg, ownUnit))
          : { loadKg, ...(once.loadUnit && { loadUnit: once.loadUnit }) };
        return { ...draft, step: { ...draft.step, ...load } };
      }
      if (
        !count ||
        (once.loadKg ?? percent) !== undefined ||
        /\b(?:sets|bwx?|body ?weight)(?![a-z])/i.test(text)
      )
        return draft;
      if (sets !== undefined && sets <= MOST_SETS_AMONG_LOADS)
        return sets < lightest * LEAST_LOAD_SHARE
          ? draft
          : { ...draft, flags: { ...flags, amongLoads: true as const } };
      if (sets !== undefined) load = loadOf(sets);
      return { ...draft, step: { ...once, ...load } };
    });
  });
}

/** `Push-ups 100x5` is no load, `Bench 5x135` is no 135 reps, and `Dumbbell press 60s x 10` no ten minutes. */
export function refuseLoadOrReps(
  { reps = 0, loadKg, loadKgBy, targets }: Step,
  { text, flags }: StepDraft,
  exercise: ExerciseFacts | undefined,
): void {
  if (!exercise) return;
  const isUnloaded = (loadKg ?? loadKgBy ?? targets) === undefined;
  const isTooMany =
    exercise.equipment[0] === 'barbell' &&
    isUnloaded &&
    reps > MOST_LIFTED_REPS &&
    /x ?\d+(?!\d| ?reps)/i.test(text);
  const mayBePair =
    exercise.implements === 2 && exercise.measure === 'loadReps' && isUnloaded && /\d'?s ?x ?\d/i.test(text);
  if (isTooMany || mayBePair || (flags.bareLoad && exercise.measure?.startsWith('load') === false))
    throw new Unreadable(
      `“${text}” could state a load, or reps or seconds.`,
      'Add kg or lb to a load, or else write it like “3x60 reps” or “8x30s rest 15s”.',
    );
}
