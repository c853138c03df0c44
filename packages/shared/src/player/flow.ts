import { roundTo } from '../units';
import { sidesOf } from '../workout';
import { hasLeadIn, isTimed } from './faces';
import type { BlockClock, Outcome, Progress, Slot } from './state';

// The functions here change a draft: a copy of the progress whose lists are its own. Slots and clocks are replaced.

/** A point of the workout, on its clock and along its route. */
export interface Moment {
  sec: number;
  distanceM: number;
}

export const LEAD_IN_SEC = 10;

export const draftOf = (progress: Progress): Progress => ({
  ...progress,
  slots: [...progress.slots],
  clocks: { ...progress.clocks },
});

export const currentSlot = (progress: Progress): Slot | undefined => progress.slots[progress.cursor];

/** An empty workout has no step left either, but its clock runs until it is finished. */
export const isOver = ({ phase, slots }: Progress): boolean => phase === 'done' && slots.length > 0;

export function changeSlot(draft: Progress, index: number, change: Partial<Slot>): void {
  const slot = draft.slots[index];
  if (slot) draft.slots[index] = { ...slot, ...change };
}

export function changeClock(draft: Progress, clockId: string, change: Partial<BlockClock>): void {
  const clock = draft.clocks[clockId];
  if (clock) draft.clocks[clockId] = { ...clock, ...change };
}

/** The slots that end on the same tap as this one, from it onward. */
export function groupFrom({ slots }: Progress, index: number): Slot[] {
  let end = index;
  while (slots[end] && slots[end]?.groupId === slots[index]?.groupId) end++;
  return slots.slice(index, end);
}

export function setPhase(draft: Progress, phase: Progress['phase'], at: Moment, endSec = Infinity): void {
  Object.assign(draft, { phase, phaseStartSec: at.sec, phaseEndSec: endSec, phaseStartM: at.distanceM });
}

export function startWork(draft: Progress, at: Moment): void {
  const slot = currentSlot(draft) as Slot;
  const { step, clockId, roundId, roundEverySec = Infinity } = slot;
  changeClock(draft, clockId, {
    startSec: draft.clocks[clockId]?.startSec ?? at.sec,
    endSec: undefined,
    cut: undefined,
  });
  if (draft.round?.id !== roundId) draft.round = { id: roundId, startSec: at.sec };
  const isAlone = groupFrom(draft, draft.cursor).length === 1;
  const timedSec = isAlone && isTimed(step) ? (step.durationSec ?? 0) * sidesOf(slot.exercise) : Infinity;
  const endSec = Math.min(
    at.sec + Math.min(timedSec, step.everySec ?? Infinity),
    draft.round.startSec + roundEverySec,
  );
  setPhase(draft, 'work', at, Math.max(at.sec, endSec));
}

/** Arrives at the cursor's slot. */
export function enter(draft: Progress, at: Moment): void {
  const slot = currentSlot(draft);
  if (!slot) setPhase(draft, 'done', at);
  else if (slot.gated) setPhase(draft, 'ready', at);
  else startWork(draft, at);
}

export function begin(draft: Progress, at: Moment): void {
  const slot = currentSlot(draft);
  if (!slot) return;
  const leadInSec = draft.phase !== 'leadIn' && slot.gated && hasLeadIn(slot.face) ? LEAD_IN_SEC : 0;
  if (slot.gated && !draft.slots.some(({ outcome }) => outcome)) draft.originSec = at.sec + leadInSec;
  if (leadInSec > 0) setPhase(draft, 'leadIn', at, at.sec + leadInSec);
  else startWork(draft, at);
}

/** The next open slot from here. Sets that were passed over, say for a busy rack, come up again at the end. */
export function nextOpenIndex({ slots }: Progress, from: number): number {
  for (let index = from; index < slots.length; index++) if (!slots[index]?.outcome) return index;
  const passedOver = slots.findIndex(({ outcome, face }) => !outcome && face === 'sets');
  return passedOver < 0 ? slots.length : passedOver;
}

/** Puts a fresh copy of the round that ends at this slot behind it. */
export function repeatRound(draft: Progress, lastIndex: number, outcome?: Outcome): void {
  const { roundId } = draft.slots[lastIndex] as Slot;
  const name = `x${++draft.added}`;
  const round = draft.slots.filter((slot) => slot.roundId === roundId);
  const copies = round.map((slot, index): Slot => {
    const groupId = `${name}.${round.findIndex((other) => other.groupId === slot.groupId)}`;
    return { ...slot, id: `${name}.${index}`, groupId, roundId: name, planned: false, gated: false, outcome };
  });
  draft.slots.splice(lastIndex + 1, 0, ...copies);
}

/** Moves on from the slot at `lastIndex`, resting until `restEndSec` where that is later than now. */
export function leave(draft: Progress, lastIndex: number, at: Moment, restEndSec = at.sec): void {
  const last = draft.slots[lastIndex] as Slot;
  if (
    last.endless &&
    !draft.clocks[last.clockId]?.cut &&
    draft.slots[lastIndex + 1]?.clockId !== last.clockId
  )
    repeatRound(draft, lastIndex);
  draft.cursor = nextOpenIndex(draft, lastIndex + 1);
  const endsClock = currentSlot(draft)?.clockId !== last.clockId;
  if (endsClock) changeClock(draft, last.clockId, { endSec: at.sec });
  const endSec = restEndSec + (endsClock && last.outcome?.status !== 'skipped' ? last.breakSec : 0);
  if (endSec > at.sec) setPhase(draft, 'rest', at, endSec);
  else enter(draft, at);
}

/** Marks slots as done one after the other, sharing the time between them by their estimates. */
export function fillSlots(
  draft: Progress,
  from: number,
  count: number,
  whole: Omit<Outcome, 'status'>,
): void {
  const slots = draft.slots.slice(from, from + count);
  const estimateSec = slots.reduce((sum, slot) => sum + slot.estimateSec, 0);
  let { startSec } = whole;
  slots.forEach((slot, offset) => {
    const share = estimateSec > 0 ? slot.estimateSec / estimateSec : 1 / count;
    const endSec = offset === count - 1 ? whole.endSec : startSec + share * (whole.endSec - whole.startSec);
    const part = count === 1 ? whole : { startSec, endSec, untimed: true, inferred: whole.inferred };
    changeSlot(draft, from + offset, { outcome: { status: 'done', ...part } });
    startSec = endSec;
  });
}

/** When the next slot is due: after any send-off or minute, and the rest. */
function restEndSecAfter(draft: Progress, lastIndex: number, at: Moment): number {
  const { step, restSec, roundId, roundEverySec } = draft.slots[lastIndex] as Slot;
  const endsRound = draft.slots[lastIndex + 1]?.roundId !== roundId;
  const roundEndSec = roundEverySec && (draft.round?.startSec ?? 0) + roundEverySec;
  const sendOffSec = Math.max(at.sec, draft.phaseStartSec + (step.everySec ?? 0));
  draft.restBasis = (step.everySec ?? roundEverySec) ? 'sendOff' : 'plan';
  if (!roundEndSec) return sendOffSec + restSec;
  return endsRound ? roundEndSec : Math.min(roundEndSec, sendOffSec + restSec);
}

/** Ends the current step as done. */
export function complete(draft: Progress, at: Moment, detail: Pick<Outcome, 'distanceM' | 'untimed'>): void {
  const count = groupFrom(draft, draft.cursor).length;
  const lastIndex = draft.cursor + count - 1;
  fillSlots(draft, draft.cursor, count, { startSec: draft.phaseStartSec, endSec: at.sec, ...detail });
  leave(draft, lastIndex, at, Math.max(at.sec, restEndSecAfter(draft, lastIndex, at)));
}

/** What the route measured of the current step, if anything. */
export function measuredM(draft: Progress, at: Moment): number | undefined {
  const isTravel = currentSlot(draft)?.step.kind === 'interval' && at.distanceM > draft.phaseStartM;
  return isTravel ? roundTo(at.distanceM - draft.phaseStartM, 1) : undefined;
}

/** A leg that was chosen on the way is whole wherever it ends. */
export function endLeg(draft: Progress, at: Moment): void {
  complete(draft, at, { distanceM: measuredM(draft, at) });
}

/** Stops the current step short. An interval or a hold keeps what was done of it. */
export function abandon(draft: Progress, at: Moment): number {
  const group = groupFrom(draft, draft.cursor);
  const startSec = draft.phase === 'work' ? draft.phaseStartSec : at.sec;
  group.forEach(({ step }, offset) => {
    const keepsPart =
      group.length === 1 && at.sec - startSec >= 1 && (step.kind === 'interval' || isTimed(step));
    const outcome: Outcome = keepsPart
      ? { status: 'partial', startSec, endSec: at.sec, distanceM: measuredM(draft, at) }
      : { status: 'skipped', startSec: at.sec, endSec: at.sec };
    changeSlot(draft, draft.cursor + offset, { outcome });
  });
  return draft.cursor + group.length - 1;
}

/** Ends the current clock with work left on it. */
export function cutClock(draft: Progress, at: Moment): void {
  const { clockId } = currentSlot(draft) as Slot;
  let lastIndex = abandon(draft, at);
  while (draft.slots[lastIndex + 1]?.clockId === clockId) {
    const { outcome } = draft.slots[++lastIndex] as Slot;
    changeSlot(draft, lastIndex, {
      outcome: outcome ?? { status: 'skipped', startSec: at.sec, endSec: at.sec },
    });
  }
  changeClock(draft, clockId, { cut: true });
  draft.restBasis = 'plan';
  const last = draft.slots[lastIndex] as Slot;
  leave(draft, lastIndex, at, at.sec + (last.outcome?.status === 'skipped' ? last.breakSec : 0));
}

/** When the running clock's cap falls. A cap never interrupts a lifter or a swimmer who is away from the phone. */
export function capEndSec(progress: Progress): number {
  const slot = currentSlot(progress);
  const clock =
    slot && slot.face !== 'sets' && slot.face !== 'swim' ? progress.clocks[slot.clockId] : undefined;
  const isRunning = clock?.startSec !== undefined && clock.endSec === undefined;
  return isRunning ? (clock.startSec ?? 0) + (clock.capSec ?? Infinity) : Infinity;
}

/** When something next happens without a tap. */
export const deadlineSec = (progress: Progress): number =>
  Math.min(progress.phaseEndSec, capEndSec(progress));

/** Ends the phase whose time has come. */
export function passDeadline(draft: Progress, distanceM: number): void {
  const at = { sec: Math.max(deadlineSec(draft), draft.phaseStartSec), distanceM };
  const slot = currentSlot(draft);
  const isCapped = capEndSec(draft) < draft.phaseEndSec;
  if (isCapped || draft.phase === 'work') draft.autoEnds++;
  if (isCapped) cutClock(draft, at);
  else if (draft.phase === 'leadIn') startWork(draft, at);
  else if (draft.phase === 'rest') enter(draft, at);
  else if (slot && isTimed(slot.step)) complete(draft, at, { distanceM: measuredM(draft, at) });
  else complete(draft, at, { untimed: true });
}

/** Plays out all that ends by itself up to a moment. The same progress comes back when nothing did. */
export function catchUp(progress: Progress, at: Moment): Progress {
  if (deadlineSec(progress) > at.sec) return progress;
  const draft = draftOf(progress);
  while (deadlineSec(draft) <= at.sec) passDeadline(draft, at.distanceM);
  return draft;
}
