import type { Athlete, Workout } from '@multisport/shared/records';
import { blockName, describeBlock, describeStep, joinParts } from '@/features/workout-view';
import { recoveryText as t } from '@/i18n/en/recovery';

const SEPARATOR = joinParts('.', '.').slice(1, -1);

/** `subject`, then only the parts of a description that differ. Nothing where none does. */
function lineOf(subject: string | false, before: string, after: string, whenGone = t('none')): string[] {
  const [was, now] = [before.split(SEPARATOR), after.split(SEPARATOR)];
  const only = (parts: string[], others: string[]): string =>
    joinParts(...parts.filter((part) => !others.includes(part))) || whenGone;
  return before === after
    ? []
    : [joinParts(subject, t('change', { before: only(was, now), after: only(now, was) }))];
}

/** A line for each block and step that an adaptation has changed. It never adds, removes or moves one. */
export function changesBetween(before: Workout, after: Workout, athlete: Athlete): string[] {
  const lines = before.blocks.flatMap((block, blockIndex) => {
    const { steps, ...now } = after.blocks[blockIndex] ?? block;
    const stepLines = block.steps.flatMap((step, at) => {
      const [was, is] = [
        describeStep(step, before, athlete),
        describeStep(steps[at] ?? step, after, athlete),
      ];
      return lineOf(
        was.title === is.title && was.title,
        joinParts(was.title, was.detail),
        joinParts(is.title, is.detail),
      );
    });
    return [
      ...lineOf(
        blockName(block, blockIndex),
        describeBlock(block),
        describeBlock({ ...now, steps }),
        t('once'),
      ),
      ...stepLines,
    ];
  });
  return [...new Set(lines)];
}
