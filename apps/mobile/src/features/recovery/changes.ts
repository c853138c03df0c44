import type { Athlete, Block, Workout } from '@multisport/shared/records';
import { blockName, describeBlock, describeStep, joinParts } from '@/features/workout-view';
import { recoveryText as t } from '@/i18n/en/recovery';

const SEPARATOR = joinParts('.', '.').slice(1, -1);

/** `subject`, then only the parts of a description that differ. Nothing where none does. */
function lineOf(subject: string | false, before: string, after: string): string[] {
  const [was, now] = [before.split(SEPARATOR), after.split(SEPARATOR)];
  const only = (parts: string[], others: string[]): string =>
    joinParts(...parts.filter((part) => !others.includes(part))) || t('none');
  return before === after
    ? []
    : [joinParts(subject, t('change', { before: only(was, now), after: only(now, was) }))];
}

/** Rounds in words, since `6 × → 4 ×` does not read. */
const blockText = (block: Block): string =>
  joinParts(
    t('rounds', { count: block.repeats }),
    t('sets', { count: block.sets ?? 1 }),
    describeBlock({ ...block, repeats: 1, sets: 1 }),
  );

/** A line for each block and step that an adaptation has changed. It never adds, removes or moves one. */
export function changesBetween(before: Workout, after: Workout, athlete: Athlete): string[] {
  const lines = before.blocks.flatMap((block, blockIndex) => {
    const now = after.blocks[blockIndex] ?? block;
    const stepLines = block.steps.flatMap((step, at) => {
      const [was, is] = [
        describeStep(step, before, athlete),
        describeStep(now.steps[at] ?? step, after, athlete),
      ];
      return lineOf(
        was.title === is.title && was.title,
        joinParts(was.title, was.detail),
        joinParts(is.title, is.detail),
      );
    });
    return [...lineOf(blockName(block, blockIndex), blockText(block), blockText(now)), ...stepLines];
  });
  return [...new Set(lines)];
}
