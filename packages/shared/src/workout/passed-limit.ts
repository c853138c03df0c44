import { countUnrolledSteps, LIMITS, workoutSchema, type Block } from '../records';

/** The message that names the limit on a workout's size which these blocks pass, if they pass one. */
export function passedLimit(blocks: readonly Block[]): string | undefined {
  const isOver =
    blocks.length > LIMITS.blocks ||
    blocks.reduce((count, { steps }) => count + steps.length, 0) > LIMITS.authoredSteps ||
    countUnrolledSteps(blocks) > LIMITS.unrolledSteps;
  // The schema has the wording, and is too slow to run on every keystroke.
  return isOver ? workoutSchema.shape.blocks.safeParse(blocks).error?.issues[0]?.message : undefined;
}
