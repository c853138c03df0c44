import type { Block } from './workout';

/** Where `setRest` stands between sets, it replaces the recovery that would close each of them. */
export function dropsClosingRecovery(block: Block): boolean {
  const last = block.steps.at(-1);
  return (
    block.setRest !== undefined &&
    block.steps.length > 1 &&
    (last?.kind === 'rest' || last?.role === 'recovery')
  );
}

/** Counted without unrolling, so that a huge workout is refused at once. */
export function countUnrolledSteps(blocks: readonly Block[]): number {
  return blocks.reduce((count, block) => {
    const blockSets = block.sets ?? 1;
    const perRepeat = block.steps.reduce((sum, step) => sum + (step.sets ?? 1), 0);
    const perSet = perRepeat * block.repeats - Number(dropsClosingRecovery(block));
    return count + perSet * blockSets + (block.setRest ? blockSets - 1 : 0);
  }, 0);
}
