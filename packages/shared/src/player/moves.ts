import { estimateWorkSec } from '../workout';
import type { Move } from './events';
import { isTimed } from './faces';
import {
  abandon,
  begin,
  changeClock,
  changeSlot,
  complete,
  currentSlot,
  cutClock,
  enter,
  fillSlots,
  groupFrom,
  leave,
  measuredM,
  setPhase,
  startWork,
  type Moment,
} from './flow';
import type { Progress, Slot } from './state';
import { finishSwim } from './swim';

/** GPS is a few percent off on a track, so a lap this close to the plan was the planned distance. */
const TRACK_TOLERANCE = 0.1;
/** Slower than this, the route only saw a phone drifting on a treadmill. */
const DRIFT_M_PER_SEC = 0.8;
/** A tick sooner than this into a timed set logs it as written: it was done before the timer started. */
const MIN_HOLD_SEC = 3;

function lappedDistanceM(draft: Progress, { step }: Slot, at: Moment): number | undefined {
  const distanceM = measuredM(draft, at);
  if (distanceM === undefined || step.distanceM === undefined) return distanceM;
  const isDrift = distanceM < DRIFT_M_PER_SEC * (at.sec - draft.phaseStartSec);
  const isAsPlanned = Math.abs(distanceM / step.distanceM - 1) <= TRACK_TOLERANCE;
  return isDrift || isAsPlanned ? undefined : distanceM;
}

/** Only the tick is seen, so the set is taken to have begun its estimated time before. */
function logSet(draft: Progress, move: Extract<Move, { type: 'log' }>, at: Moment): void {
  const index = draft.slots.findIndex(({ id }) => id === move.slotId);
  const slot = draft.slots[index];
  if (!slot || slot.outcome?.status === 'done') return;
  const step = { ...slot.step, ...move.values };
  const isBeingTimed = index === draft.cursor && draft.phase === 'work' && isTimed(step);
  const workSec = estimateWorkSec({ ...slot, step }, {});
  const startSec = isBeingTimed ? draft.phaseStartSec : Math.max(0, at.sec - workSec);
  const isMeasured = isBeingTimed && at.sec - startSec >= MIN_HOLD_SEC;
  changeSlot(draft, index, {
    step,
    outcome: { status: 'done', startSec, endSec: at.sec, untimed: !isMeasured },
  });
  changeClock(draft, slot.clockId, { startSec: draft.clocks[slot.clockId]?.startSec ?? startSec });

  const usualRestSec = slot.takesUsualRest ? move.usualRestSec : undefined;
  draft.restBasis = usualRestSec === undefined ? 'plan' : 'usual';
  leave(draft, index, at, at.sec + (usualRestSec ?? slot.restSec));
}

function goTo(draft: Progress, index: number, at: Moment): void {
  if (!draft.slots[index]) return;
  draft.cursor = index;
  draft.round = undefined;
  enter(draft, at);
}

/** Opens the step before again. */
function goBack(draft: Progress, at: Moment): void {
  const previous = draft.slots[draft.cursor - 1];
  if (!previous) return goTo(draft, draft.cursor, at);
  const first = draft.slots.findIndex(({ groupId }) => groupId === previous.groupId);
  for (let index = first; index < draft.cursor; index++) changeSlot(draft, index, { outcome: undefined });
  const opensClock = draft.slots[first - 1]?.clockId !== previous.clockId;
  const hasEnded = draft.clocks[previous.clockId]?.endSec !== undefined;
  if (opensClock || (hasEnded && draft.clocks[previous.clockId]?.capSec)) {
    return restartClock(draft, previous.clockId, at);
  }
  goTo(draft, first, at);
}

/** A capped clock cannot be entered halfway, so going back into it starts it over. */
function restartClock(draft: Progress, clockId: string, at: Moment): void {
  draft.slots = draft.slots.map((slot) =>
    slot.clockId === clockId ? { ...slot, outcome: undefined } : slot,
  );
  changeClock(draft, clockId, {
    startSec: undefined,
    endSec: undefined,
    cut: undefined,
    extraReps: undefined,
  });
  const first = draft.slots.findIndex((slot) => slot.clockId === clockId);
  goTo(draft, first, at);
}

function completeBlock(draft: Progress, { clockId }: Slot, at: Moment): void {
  const count = draft.slots.slice(draft.cursor).filter((slot) => slot.clockId === clockId).length;
  const inferred = count > groupFrom(draft, draft.cursor).length;
  fillSlots(draft, draft.cursor, count, { startSec: draft.phaseStartSec, endSec: at.sec, inferred });
  leave(draft, draft.cursor + count - 1, at);
}

function adjustRest(draft: Progress, bySec: number, at: Moment): void {
  if (draft.phase !== 'rest') return;
  draft.phaseEndSec += bySec;
  if (draft.phaseEndSec <= at.sec) enter(draft, at);
}

export function applyMove(draft: Progress, move: Move, at: Moment): void {
  const slot = currentSlot(draft);
  switch (move.type) {
    case 'log':
      return logSet(draft, move, at);
    case 'back':
      return goBack(draft, at);
    case 'adjustRest':
      return adjustRest(draft, move.bySec, at);
    case 'swimDone':
      return finishSwim(draft, move.differences ?? {}, at);
    case 'goTo': {
      const index = draft.slots.findIndex(({ id, outcome }) => id === move.slotId && !outcome);
      if (index < 0 || index === draft.cursor) return;
      if (draft.phase === 'work' && slot?.face === 'interval') abandon(draft, at);
      return goTo(draft, index, at);
    }
  }
  if (!slot) return draft.phase === 'rest' ? setPhase(draft, 'done', at) : undefined;
  switch (move.type) {
    case 'begin':
      return draft.phase === 'work' ? undefined : begin(draft, at);
    case 'next':
      if (draft.phase === 'work') return complete(draft, at, { distanceM: lappedDistanceM(draft, slot, at) });
      return draft.phase === 'rest' ? enter(draft, at) : begin(draft, at);
    case 'skip':
      if (draft.phase === 'rest') return enter(draft, at);
      if (draft.phase === 'leadIn') return begin(draft, at);
      if (draft.phase === 'ready' && slot.face !== 'sets') return cutClock(draft, at);
      return leave(draft, abandon(draft, at), at);
    case 'endBlock':
      return cutClock(draft, at);
    case 'completeBlock':
      if (draft.phase !== 'work') startWork(draft, at);
      return completeBlock(draft, slot, at);
  }
}
