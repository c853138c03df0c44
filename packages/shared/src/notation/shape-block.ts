import { LIMITS, type Block, type Step } from '../records';
import { Unreadable } from './problems';
import type { Head } from './read-head';

export const TABATA = { rounds: 8, workSec: 20, restSec: 10 };
export const DEATH_BY_MINUTES = 30;

export interface BlockParts {
  head: Head;
  steps: Step[];
  between?: Step;
  /** The steps were written a minute each: `swings / burpees`, `Odd:`, `Min 2:`. */
  takesTurns?: boolean;
}

type Shape = Omit<Block, 'name'>;

export const isUnmeasured = (step: Step): boolean =>
  (step.reps ?? step.distanceM ?? step.durationSec ?? step.calories) === undefined;

function asTabata(block: Shape, rounds: number): Shape {
  if (!block.steps.every(isUnmeasured)) return { ...block, repeats: rounds };
  const work = block.steps.map((step) => ({
    ...step,
    durationSec: TABATA.workSec,
    ...(step.kind === 'exercise' && { open: true }),
  }));
  const score = work.some(({ open }) => open) ? { score: 'lowestReps' as const } : {};
  return work.length === 1
    ? { ...score, ...block, repeats: rounds, steps: [...work, { kind: 'rest', durationSec: TABATA.restSec }] }
    : {
        ...score,
        ...block,
        repeats: 1,
        steps: work.map((step) => ({ ...step, sets: rounds, restSec: TABATA.restSec })),
      };
}

function inTurns(steps: Step[], everySec: number): Step[] {
  return steps.map(({ open, ...step }) =>
    step.kind === 'rest'
      ? { ...step, durationSec: step.durationSec ?? everySec }
      : { ...step, ...(open && { open }), everySec },
  );
}

function roundsIn(totalSec: number, roundSec: number): number {
  const rounds = totalSec / roundSec;
  if (Number.isInteger(rounds)) return rounds;
  const minutes = (count: number): number => (Math.max(1, count) * roundSec) / 60;
  throw new Unreadable(
    `${totalSec / 60} min is not a whole number of ${roundSec / 60} min rounds.`,
    `Use ${minutes(Math.floor(rounds))} or ${minutes(Math.floor(rounds) + 1)} min.`,
  );
}

/** The block that a head and its steps stand for. */
export function shapeBlock({ head, steps, between, takesTurns }: BlockParts): Shape {
  const { counts: written, totalSec, isTabata, isDeathBy, isExact, timed, ...fields } = head;
  const counts = [...written];
  let block: Shape = { ...fields, repeats: 1, steps };

  if (timed) block.steps = steps.map((step) => (isUnmeasured(step) ? { ...timed, ...step } : step));
  if (isDeathBy) {
    const repScheme = Array.from({ length: DEATH_BY_MINUTES }, (_, minute) => minute + 1);
    block = { repScheme, everySec: 60, open: true, score: 'roundsReps', ...block };
  }
  if (block.everySec && !isExact && steps.length > 1 && (takesTurns || block.alternate)) {
    const { everySec, alternate: _alternate, ...rest } = block;
    block = { ...rest, steps: inTurns(steps, everySec) };
    if (totalSec) counts.push(roundsIn(totalSec, everySec * steps.length));
  } else if (block.everySec && totalSec) {
    const rounds = roundsIn(totalSec, block.everySec);
    // `Every 2min for 10min (5 sets)` says the same thing twice.
    if (isExact || counts.length !== 1 || counts[0] !== rounds) counts.push(rounds);
  } else if (block.repScheme && !isExact && counts.at(-1) !== block.repScheme.length)
    counts.push(block.repScheme.length);

  if (counts.length > 2)
    throw new Unreadable(
      'These repeats are nested too deeply.',
      'Use at most sets of repeats: 3x(4x(…), …).',
    );
  if (!isExact && block.everySec && counts.length === 0)
    throw new Unreadable(
      'This does not say how long it goes on.',
      'Write it like “EMOM 12” or “every 2min x 5”.',
    );
  if (!isExact && block.score === 'roundsReps' && !block.capSec && counts.length === 0)
    throw new Unreadable('An AMRAP needs its length.', 'Write it like “AMRAP 12”.');
  if (counts.some((count) => count < 1 || count > LIMITS.repeats))
    throw new Unreadable(`Enter 1 to ${LIMITS.repeats} repeats.`, 'Split it into two blocks.');

  const [outer = 1, inner] = counts;
  if (inner !== undefined) block = { ...block, sets: outer, repeats: inner };
  else if (!between || isExact) block.repeats = outer;
  else if (written.length > 0 && !block.repScheme) block.sets = outer;
  else return { ...block, repeats: outer, steps: [...block.steps, between] };
  if (between) block.setRest = between;
  return isTabata
    ? asTabata(block, inner ?? (block.sets || counts.length === 0 ? TABATA.rounds : outer))
    : block;
}
