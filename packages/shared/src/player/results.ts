import type { BlockResult } from '../records';
import { withoutUnknowns } from '../streams';
import { roundTo } from '../units';
import { sidesOf } from '../workout';
import type { Progress, Slot } from './state';

export const isDone = (slot: Slot): boolean => slot.outcome?.status === 'done';

export const spanSec = ({ outcome }: Slot): number => (outcome ? outcome.endSec - outcome.startSec : 0);

export const lapDistanceM = (slot: Slot): number | undefined =>
  slot.outcome?.distanceM ?? (isDone(slot) ? slot.step.distanceM : undefined);

/** As a whiteboard counts: a calorie is a rep, and a run or a hold is one. */
function repsWorth({ step, exercise }: Slot): number {
  const isCounted = step.reps !== undefined || step.open;
  return step.calories ?? (isCounted ? (step.reps ?? 0) * sidesOf(exercise) : 1);
}

const sumReps = (slots: readonly Slot[]): number => slots.reduce((sum, slot) => sum + repsWorth(slot), 0);

export const slotsOnClock = ({ slots }: Progress, clockId: string): Slot[] =>
  slots.filter((slot) => slot.clockId === clockId);

/** The rounds of a clock in order. The lead of a joined block, such as a buy-in, is not among an AMRAP's. */
export function roundsOnClock(progress: Progress, clockId: string): Slot[][] {
  const rounds: Slot[][] = [];
  for (const slot of slotsOnClock(progress, clockId)) {
    if (slot.face === 'amrap' && !slot.endless) continue;
    const round = rounds.at(-1);
    if (round?.[0]?.roundId === slot.roundId) round.push(slot);
    else rounds.push([slot]);
  }
  return rounds;
}

/** The time of each finished round, rests included, as far as the rounds were tapped. */
export function roundSplitsSec(progress: Progress, clockId: string): number[] {
  const tapped = roundsOnClock(progress, clockId).filter((round) => round.every(isDone));
  return tapped.flatMap((round) => {
    const sec = (round.at(-1)?.outcome?.endSec ?? 0) - (round[0]?.outcome?.startSec ?? 0);
    return sec > 0 && !round.some(({ outcome }) => outcome?.inferred) ? roundTo(sec, 1) : [];
  });
}

/** The round in which a clock was cut, from its first unfinished step. */
function unfinishedRound(progress: Progress, clockId: string): Slot[] {
  const slots = slotsOnClock(progress, clockId);
  const left = slots.slice(slots.map(isDone).lastIndexOf(true) + 1);
  return left.filter((slot) => slot.roundId === left[0]?.roundId);
}

const takesAnyReps = ({ step }: Slot): boolean => step.open === true && step.reps === undefined;

/** The most extra reps there can be before they make another round. */
export function extraRepsLimit(progress: Progress, clockId: string): number {
  const round = unfinishedRound(progress, clockId);
  return round.some(takesAnyReps) ? Infinity : Math.max(0, sumReps(round) - 1);
}

/** The slots, with each cut clock's extra reps given to its unfinished round in order. */
export function withExtraReps(progress: Progress): Slot[] {
  const finished = new Map<string, Slot>();
  for (const [clockId, { extraReps = 0, endSec = 0 }] of Object.entries(progress.clocks)) {
    let left = extraReps;
    for (const slot of left > 0 ? unfinishedRound(progress, clockId) : []) {
      const reps = takesAnyReps(slot) ? left : Math.min(left, repsWorth(slot));
      if (reps === 0) break;
      left -= reps;
      const { step } = slot;
      const amount = step.calories
        ? { calories: reps }
        : (step.reps !== undefined || step.open) && { reps: Math.ceil(reps / sidesOf(slot.exercise)) };
      const outcome = { status: 'done', startSec: endSec, endSec, untimed: true } as const;
      finished.set(slot.id, { ...slot, step: { ...step, ...amount }, outcome });
    }
  }
  return progress.slots.map((slot) => finished.get(slot.id) ?? slot);
}

function scoreOf(progress: Progress, clockId: string): Partial<BlockResult> | undefined {
  const { score, startSec = 0, endSec, cut, extraReps = 0 } = progress.clocks[clockId] ?? {};
  const slots = slotsOnClock(progress, clockId);
  const done = slots.filter(isDone);
  const rounds = roundsOnClock(progress, clockId).filter((round) => round.some(isDone));
  // A round of max reps that nobody counted is unknown, not zero.
  const repsByRound = rounds
    .filter((round) => !round.every(takesAnyReps))
    .map((round) => sumReps(round.filter(isDone)));
  switch (score) {
    case 'time': {
      if (slots[0]?.face === 'swim') {
        const isTimed = slots.every((slot) => isDone(slot) && !slot.outcome?.untimed);
        return isTimed
          ? {
              timeSec: roundTo(
                done.reduce((sum, slot) => sum + spanSec(slot), 0),
                1,
              ),
            }
          : undefined;
      }
      const timeSec = roundTo((endSec ?? done.at(-1)?.outcome?.endSec ?? startSec) - startSec, 1);
      return cut || endSec === undefined
        ? { timeSec, capped: true, reps: sumReps(done) + extraReps }
        : { timeSec };
    }
    case 'roundsReps':
      return { rounds: rounds.filter((round) => round.every(isDone)).length, reps: extraReps };
    case 'reps':
      return repsByRound.length > 0 || extraReps
        ? { reps: sumReps(done) + extraReps, repsByRound }
        : undefined;
    case 'lowestReps':
      return repsByRound.length > 0 ? { reps: Math.min(...repsByRound), repsByRound } : undefined;
    case 'load':
      return done.length > 0 ? { loadKg: Math.max(...done.map(({ step }) => step.loadKg ?? 0)) } : undefined;
    case undefined:
      return undefined;
  }
}

/** The score of a clock that has started, as it stands. Leaving out a step makes it scaled. */
export function resultOfClock(progress: Progress, clockId: string): BlockResult | undefined {
  const clock = progress.clocks[clockId];
  const score = clock?.startSec !== undefined && scoreOf(progress, clockId);
  if (!clock?.score || !score) return undefined;
  const slots = slotsOnClock(progress, clockId);
  const reached = clock.cut ? slots.slice(0, slots.map(isDone).lastIndexOf(true) + 1) : slots;
  const leftOut = reached.some((slot) => slot.outcome && !isDone(slot));
  const isByRound = slots[0]?.face === 'amrap' || slots[0]?.face === 'forTime';
  const splitsSec = isByRound ? roundSplitsSec(progress, clockId) : [];
  return withoutUnknowns({
    blockIndex: clock.blockIndex,
    score: clock.score,
    ...score,
    roundSplitsSec: splitsSec.length > 1 ? splitsSec : undefined,
    // A swim or a run has nothing to scale.
    rx: clock.rx ?? (leftOut ? false : slots.some(({ step }) => step.kind === 'exercise') || undefined),
    note: clock.note || undefined,
  });
}
