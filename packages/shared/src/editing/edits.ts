import { type Block, type Pool, type Sport, type Step, type Units, type Workout } from '../records';
import { METRES_PER } from '../units';
import { isEnduranceSport, resolveStep, sportOfStep } from '../workout';

/** A step's place. `SET_REST` as `step` is the block's step between sets. */
export interface StepPlace {
  block: number;
  step: number;
}
export const SET_REST = -1;

/** Merges, and takes out each field that the change leaves undefined. */
export function patched<Value extends object>(value: Value, change: Partial<Value>): Value {
  return Object.fromEntries(
    Object.entries({ ...value, ...change }).filter(([, field]) => field !== undefined),
  ) as Value;
}

function spliced<Item>(list: readonly Item[], index: number, removed: number, ...added: Item[]): Item[] {
  return [...list.slice(0, index), ...added, ...list.slice(index + removed)];
}

const withBlocks = (workout: Workout, blocks: Block[]): Workout => ({ ...workout, blocks });

export function editBlock(workout: Workout, index: number, edit: (block: Block) => Block): Workout {
  return withBlocks(
    workout,
    workout.blocks.map((block, at) => (at === index ? edit(block) : block)),
  );
}

const isWholly = (block: Block | undefined, role: Step['role']): boolean =>
  block !== undefined && block.steps.length > 0 && block.steps.every((step) => step.role === role);

/** A warm-up goes first, and the rest before a closing cool-down. */
export function addBlocks(workout: Workout, added: readonly Block[]): Workout {
  const { blocks } = workout;
  const staysLast = isWholly(blocks.at(-1), 'cooldown') && !isWholly(added[0], 'cooldown');
  const opens = isWholly(added[0], 'warmup') && added[0]?.steps[0]?.kind === 'interval';
  return withBlocks(workout, spliced(blocks, opens ? 0 : blocks.length - Number(staysLast), 0, ...added));
}

export const removeBlock = (workout: Workout, index: number): Workout =>
  withBlocks(workout, spliced(workout.blocks, index, 1));

export const duplicateBlock = (workout: Workout, index: number): Workout =>
  withBlocks(workout, spliced(workout.blocks, index, 0, ...workout.blocks.slice(index, index + 1)));

export function moveBlock(workout: Workout, from: number, to: number): Workout {
  const moved = workout.blocks.slice(from, from + 1);
  return withBlocks(workout, spliced(spliced(workout.blocks, from, 1), Math.max(0, to), 0, ...moved));
}

export function stepAt({ blocks }: Workout, { block, step }: StepPlace): Step | undefined {
  return step === SET_REST ? blocks[block]?.setRest : blocks[block]?.steps[step];
}

function spliceSteps(workout: Workout, place: StepPlace, removed: number, ...added: Step[]): Workout {
  return editBlock(workout, place.block, (block) =>
    place.step === SET_REST
      ? patched(block, { setRest: added[0] })
      : { ...block, steps: spliced(block.steps, place.step, removed, ...added) },
  );
}

export const insertSteps = (workout: Workout, place: StepPlace, steps: readonly Step[]): Workout =>
  spliceSteps(workout, place, 0, ...steps);

export const replaceStep = (workout: Workout, place: StepPlace, step: Step): Workout =>
  spliceSteps(workout, place, 1, step);

export const removeStep = (workout: Workout, place: StepPlace): Workout => spliceSteps(workout, place, 1);

export function duplicateStep(workout: Workout, place: StepPlace): Workout {
  const step = stepAt(workout, place);
  return step ? insertSteps(workout, place, [step]) : workout;
}

/** `to` is the place that the step has afterwards, in the same block or another. */
export function moveStep(workout: Workout, from: StepPlace, to: StepPlace): Workout {
  const step = stepAt(workout, from);
  return step && workout.blocks[to.block] ? insertSteps(removeStep(workout, from), to, [step]) : workout;
}

/** One place up or down, which at a block's edge is in the next block. */
export function placeBeside(
  { blocks }: Workout,
  { block, step }: StepPlace,
  direction: 1 | -1,
): StepPlace | undefined {
  if (step === SET_REST) return undefined;
  if (blocks[block]?.steps[step + direction]) return { block, step: step + direction };
  const next = blocks[block + direction];
  return next && { block: block + direction, step: direction === 1 ? 0 : next.steps.length };
}

/** Under a rep scheme the rounds are its length, so more rounds repeat its last number. */
export function withRepeats(block: Block, repeats: number): Block {
  const { repScheme } = block;
  const last = repScheme?.at(-1);
  if (!repScheme || last === undefined) return { ...block, repeats };
  return {
    ...block,
    repeats,
    repScheme: Array.from({ length: repeats }, (_, round) => repScheme[round] ?? last),
  };
}

const usualPool = (units: Units | undefined): Pool => ({
  length: 25,
  unit: units === 'imperial' ? 'yd' : 'm',
});

const withEachStep = (blocks: readonly Block[], change: (step: Step) => Step): Block[] =>
  blocks.map((block) =>
    patched(block, { steps: block.steps.map(change), setRest: block.setRest && change(block.setRest) }),
  );

/** Intervals become the new endurance sport's own, and stay what they were in a mixed one. */
export function changeSport(workout: Workout, sport: Sport, units?: Units): Workout {
  if (sport === workout.sport) return workout;
  const keepsOwnSport = isEnduranceSport(workout.sport) && !isEnduranceSport(sport);
  const carried = (step: Step): Step => {
    if (step.sport === sport) return patched(step, { sport: undefined });
    return keepsOwnSport && step.kind === 'interval' && !step.sport
      ? { ...step, sport: workout.sport }
      : step;
  };
  return patched(workout, {
    sport,
    benchmarkId: undefined,
    pool: sport === 'swim' ? (workout.pool ?? usualPool(units)) : undefined,
    blocks: withEachStep(workout.blocks, carried),
  });
}

const USUAL_REPS = 10;

/** A scheme takes over the rounds and the exercises' reps, and gives them back when it is taken off. */
export function withRepScheme(block: Block, repScheme: number[] | undefined): Block {
  const counted = (step: Step): Step => {
    const isByReps =
      step.kind === 'exercise' && (step.durationSec ?? step.distanceM ?? step.calories) === undefined;
    if (!isByReps || step.open || Boolean(repScheme) === Boolean(block.repScheme)) return step;
    return patched(
      step,
      repScheme ? { reps: undefined, repsMax: undefined } : { reps: step.reps ?? USUAL_REPS },
    );
  };
  return patched(block, {
    repScheme,
    repeats: repScheme?.length ?? block.repeats,
    steps: block.steps.map(counted),
  });
}

export const blankWorkout = (sport: Sport, units?: Units): Workout =>
  patched<Workout>(
    { sport, title: '', blocks: [] },
    { pool: sport === 'swim' ? usualPool(units) : undefined },
  );

/** Swimmers write the same set for a pool of either unit, so 100 m becomes 100 yd. */
export function changePool(workout: Workout, pool: Pool | undefined): Workout {
  const [from, to] = [workout.pool?.unit ?? 'm', pool?.unit ?? 'm'];
  const renumbered = (step: Step): Step => {
    const swumM = resolveStep(step, workout, {}).distanceM;
    if (from === to || !swumM || sportOfStep(step, workout.sport) !== 'swim') return step;
    return { ...step, distanceM: Math.round((swumM / METRES_PER[from]) * METRES_PER[to]) };
  };
  return patched(workout, { pool, blocks: withEachStep(workout.blocks, renumbered) });
}
