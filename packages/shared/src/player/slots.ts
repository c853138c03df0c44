import { isStraightSet } from '../progression';
import type { Athlete, Block, Workout } from '../records';
import { workoutTimeline, type TimedStep } from '../workout';
import { facesOnClock, hasLeadIn, isTimed } from './faces';
import type { BlockClock, Face, Slot } from './state';

export interface PlannedSlots {
  slots: Slot[];
  clocks: Record<string, BlockClock>;
  /** Rest that stands before the first slot. */
  openingRestSec: number;
}

const isRest = ({ step }: TimedStep): boolean => step.kind === 'rest';
const restLengthSec = ({ step }: TimedStep): number =>
  (step.open ? Infinity : (step.everySec ?? step.durationSec ?? 0)) + (step.restSec ?? 0);

/** Splits the timeline wherever a new clock starts. The step between a block's sets has one of its own. */
function byClock(timeline: readonly TimedStep[], blocks: readonly Block[]): TimedStep[][] {
  const runs: TimedStep[][] = [];
  timeline.forEach((played, index) => {
    const previous = timeline[index - 1];
    const runsOn =
      previous &&
      previous.stepIndex >= 0 &&
      played.stepIndex >= 0 &&
      (played.blockIndex === previous.blockIndex
        ? played.blockSet === previous.blockSet
        : blocks[played.blockIndex]?.joined);
    if (runsOn) runs.at(-1)?.push(played);
    else runs.push([played]);
  });
  return runs;
}

function clockOf(run: readonly TimedStep[], blocks: readonly Block[]): BlockClock {
  const blockIndex = run[0]?.blockIndex ?? 0;
  const onClock = run[0]?.stepIndex === -1 ? [] : blocks.slice(blockIndex, (run.at(-1)?.blockIndex ?? 0) + 1);
  return {
    blockIndex,
    score: onClock.find(({ score }) => score)?.score,
    capSec: onClock.find(({ capSec }) => capSec)?.capSec,
    open: onClock.some(({ open }) => open),
  };
}

/** Nobody taps between the movements of a round. */
function tapsByRound(face: Face, block: Block): boolean {
  if (face === 'amrap') return true;
  if (face === 'forTime') return block.repeats > 1;
  const work = block.steps.filter(({ kind }) => kind !== 'rest');
  return face === 'paced' && !work.every((step) => isTimed(step) || step.everySec);
}

function needsStart(slot: Slot, previous: Slot | undefined): boolean {
  const followsAClock = previous !== undefined && (isTimed(previous.step) || previous.face === 'paced');
  if (slot.face === 'sets') return isTimed(slot.step) && previous !== undefined && !followsAClock;
  if (!hasLeadIn(slot.face)) return false;
  if (previous?.face !== slot.face) return true;
  const isAfterSetRest = previous.blockIndex === slot.blockIndex && previous.breakSec > 0;
  return previous.clockId !== slot.clockId && slot.face !== 'swim' && !followsAClock && !isAfterSetRest;
}

/** One table for each exercise of a block, which runs on into the next block while the exercise stays the same. */
function cardIdOf(
  played: TimedStep,
  face: Face,
  previous: Slot | undefined,
  cards: Map<string, string>,
): string {
  const { blockIndex, stepIndex, step } = played;
  if (face !== 'sets') return `${blockIndex}.${stepIndex}`;
  const name = `${blockIndex}:${step.exerciseId}`;
  const runsOn = previous?.face === 'sets' && previous.step.exerciseId === step.exerciseId;
  const cardId = cards.get(name) ?? (runsOn ? previous.cardId : name);
  cards.set(name, cardId);
  return cardId;
}

/** A workout as the player goes through it. */
export function planSlots(workout: Workout, athlete: Athlete): PlannedSlots {
  const planned: PlannedSlots = { slots: [], clocks: {}, openingRestSec: 0 };
  const cards = new Map<string, string>();

  byClock(workoutTimeline(workout, athlete), workout.blocks).forEach((run, runIndex) => {
    const clockId = `c${runIndex}`;
    const clock = clockOf(run, workout.blocks);
    const work = run.filter((played) => !isRest(played));
    const faces = facesOnClock(work, clock, workout).values();
    if (work.length > 0) planned.clocks[clockId] = clock;

    for (const played of run) {
      const previous = planned.slots.at(-1);
      const { key, blockIndex, stepIndex, blockSet, round, step, sport, exercise, scored } = played;
      if (isRest(played)) {
        if (!previous) planned.openingRestSec += restLengthSec(played);
        else previous[previous.clockId === clockId ? 'restSec' : 'breakSec'] += restLengthSec(played);
        continue;
      }
      const block = workout.blocks[blockIndex] as Block;
      const face = faces.next().value as Face;
      const roundId = `${blockIndex}.${stepIndex < 0 ? 'r' : ''}${blockSet}.${round}`;
      const sharesTap = tapsByRound(face, block) && previous?.roundId === roundId && previous.restSec === 0;
      const slot: Slot = {
        id: key,
        planned: true,
        lineId: `${blockIndex}.${stepIndex}`,
        cardId: cardIdOf(played, face, previous, cards),
        groupId: sharesTap ? previous.groupId : key,
        roundId,
        clockId,
        blockIndex,
        face,
        step,
        sport,
        exercise,
        scored,
        estimateSec: played.workSec,
        restSec: step.restSec ?? 0,
        breakSec: 0,
        roundEverySec: stepIndex < 0 ? undefined : block.everySec,
        takesUsualRest: face === 'sets' && isStraightSet(step, block),
        endless: face === 'amrap' && blockIndex === work.at(-1)?.blockIndex,
      };
      planned.slots.push({ ...slot, gated: needsStart(slot, previous) });
    }
  });
  return planned;
}
