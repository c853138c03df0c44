import { findExercise } from '../exercises';
import type { Exercise, Step } from '../records';
import { athleteLoadKg, estimateWorkSec, sportOfStep } from '../workout';
import type { Edit, SetValues, StartEvent } from './events';
import { isTimed } from './faces';
import {
  changeClock,
  changeSlot,
  currentSlot,
  endLeg,
  enter,
  nextOpenIndex,
  repeatRound,
  type Moment,
} from './flow';
import { isDone } from './results';
import type { Outcome, Progress, Slot } from './state';

const INTENSITY_PERCENT = { min: 50, max: 150 };

/** Keeps the cursor on its slot while slots come and go. If that slot went, the next one starts. */
function keepingPlace(draft: Progress, at: Moment, change: () => void): void {
  const currentId = currentSlot(draft)?.id;
  const { cursor } = draft;
  change();
  const kept = draft.slots.findIndex(({ id }) => id === currentId);
  draft.cursor = kept >= 0 ? kept : nextOpenIndex(draft, Math.min(cursor, draft.slots.length));
  const staysDone = draft.phase === 'done' && !currentSlot(draft);
  if (kept < 0 && draft.phase !== 'rest' && !staysDone) enter(draft, at);
}

function changeSteps(
  draft: Progress,
  applies: (slot: Slot, index: number) => boolean,
  values?: SetValues,
): void {
  draft.slots = draft.slots.map((slot, index) =>
    applies(slot, index) ? { ...slot, step: { ...slot.step, ...values } } : slot,
  );
}

/** A new load is for the sets still to come as well; reps are each set's own. */
function editSet(draft: Progress, index: number, values: SetValues): void {
  const { lineId, outcome, step } = draft.slots[index] as Slot;
  changeSteps(draft, (_, other) => other === index, values);
  if (outcome && 'durationSec' in values)
    changeSlot(draft, index, { outcome: { ...outcome, untimed: true } });
  if (!('loadKg' in values)) return;
  const follows = (slot: Slot, other: number): boolean =>
    other > index &&
    slot.lineId === lineId &&
    !slot.outcome &&
    (!outcome || slot.step.loadKg === step.loadKg);
  changeSteps(draft, follows, { loadKg: values.loadKg, loadUnit: values.loadUnit });
}

function reopen(draft: Progress, index: number, at: Moment): void {
  changeSlot(draft, index, { outcome: undefined });
  if (currentSlot(draft) && currentSlot(draft)?.face !== 'sets' && draft.phase === 'work') return;
  draft.cursor = index;
  enter(draft, at);
}

function addSet(draft: Progress, cardId: string, at: Moment): void {
  const index = draft.slots.map((slot) => slot.cardId).lastIndexOf(cardId);
  const last = draft.slots[index];
  if (!last) return;
  const id = `x${++draft.added}`;
  const slot = { ...last, id, groupId: id, planned: false, gated: isTimed(last.step), outcome: undefined };
  keepingPlace(draft, at, () => draft.slots.splice(index + 1, 0, slot));
  // An extra set of the exercise just finished comes before the next exercise.
  if (last.outcome && draft.phase === 'rest') draft.cursor = index + 1;
  else if (last.outcome) reopen(draft, index + 1, at);
}

function keepCustom(draft: Progress, custom: Exercise | undefined): void {
  if (custom) draft.customExercises = [...draft.customExercises.filter(({ id }) => id !== custom.id), custom];
}

/** An open interval is free recording: each Lap starts another. */
function addStep(
  draft: Progress,
  step: Step,
  { workout, athlete }: StartEvent,
  at: Moment,
  isLeg = false,
): void {
  const name = `x${++draft.added}`;
  const facts = {
    step,
    sport: sportOfStep(step, workout.sport),
    exercise: findExercise(step.exerciseId, draft.customExercises),
    scored: false,
  };
  const isSet = step.kind === 'exercise';
  const slots = Array.from({ length: step.sets ?? 1 }, (_, index): Slot => {
    const id = `${name}.${index}`;
    return {
      ...facts,
      id,
      planned: false,
      lineId: name,
      cardId: name,
      groupId: id,
      roundId: id,
      clockId: name,
      blockIndex: workout.blocks.length,
      face: isLeg ? 'leg' : isSet ? 'sets' : 'interval',
      estimateSec: estimateWorkSec(facts, athlete),
      restSec: step.restSec ?? 0,
      breakSec: 0,
      gated: isSet && isTimed(step),
      takesUsualRest: isSet,
      endless: !isSet && !isLeg && step.open,
    };
  });
  draft.clocks[name] = { blockIndex: workout.blocks.length };
  keepingPlace(draft, at, () => draft.slots.push(...slots));
}

function nextLeg(draft: Progress, step: Step, start: StartEvent, at: Moment): void {
  if (draft.slots.length === 0) draft.originSec = at.sec;
  if (currentSlot(draft)?.face === 'leg') endLeg(draft, at);
  addStep(draft, step, start, at, true);
}

/** Sets already logged stay with the old exercise, in a table of their own. */
function swap(draft: Progress, { cardId, exerciseId, values }: Extract<Edit, { type: 'swap' }>): void {
  const newCardId = `x${++draft.added}`;
  const exercise = findExercise(exerciseId, draft.customExercises);
  draft.slots = draft.slots.map((slot) => {
    if (slot.cardId !== cardId || slot.outcome) return slot;
    const { loadKg, loadKgBy, loadUnit, targets, ...amounts } = slot.step;
    return { ...slot, cardId: newCardId, exercise, step: { ...amounts, exerciseId, ...values } };
  });
}

function takeOverload(draft: Progress, edit: Extract<Edit, { type: 'overload' }>, start: StartEvent): void {
  const chosen = draft.slots.find(({ id }) => id === edit.slotId);
  if (!chosen) return;
  draft.overloaded = [...draft.overloaded, chosen.cardId];
  changeSteps(draft, ({ lineId, outcome }) => lineId === chosen.lineId && !outcome, edit.values);
  if (!edit.liftMaxes) return;
  const athlete = { ...start.athlete, liftMaxes: edit.liftMaxes };
  draft.slots = draft.slots.map((slot) =>
    slot.outcome || slot.step.exerciseId !== chosen.step.exerciseId
      ? slot
      : { ...slot, step: { ...slot.step, loadKg: athleteLoadKg(slot.step, athlete) } },
  );
}

/** Corrects the rounds of a clock that has ended, for taps that were missed or doubled. */
function countRound(draft: Progress, clockId: string, by: 1 | -1): void {
  const { endSec } = draft.clocks[clockId] ?? {};
  if (endSec === undefined) return;
  const onClock = draft.slots.filter((slot) => slot.clockId === clockId);
  const edge = by > 0 ? onClock.find((slot) => !isDone(slot)) : onClock.filter(isDone).at(-1);
  if (!edge) return;
  const skipped: Outcome = { status: 'skipped', startSec: endSec, endSec };
  const outcome: Outcome = by > 0 ? { ...skipped, status: 'done', untimed: true, inferred: true } : skipped;
  draft.slots = draft.slots.map((slot) =>
    slot.roundId === edge.roundId && isDone(slot) !== by > 0 ? { ...slot, outcome } : slot,
  );
  const last = onClock.at(-1) as Slot;
  if (by > 0 && last.endless && last.roundId === edge.roundId) {
    repeatRound(draft, draft.slots.map(({ id }) => id).lastIndexOf(last.id), skipped);
  }
}

export const isRoxzone = (slot: Slot): boolean => !slot.planned && slot.step.role === 'transition';

function withRoxzones(slots: readonly Slot[]): Slot[] {
  return slots.flatMap((slot, index) => {
    const next = slots[index + 1];
    const isBoundary = slot.face === 'race' && next?.clockId === slot.clockId && !slot.outcome;
    if (!isBoundary || slot.step.role === 'transition' || next.step.role === 'transition') return slot;
    const id = `rox${slot.id}`;
    const step: Step = { kind: 'interval', role: 'transition', open: true };
    const own = { id, groupId: id, lineId: id, cardId: id, step, exercise: undefined, estimateSec: 0 };
    return [slot, { ...slot, ...own, sport: 'hyrox', planned: false, gated: false, restSec: 0 }];
  });
}

export function applyEdit(draft: Progress, edit: Edit, start: StartEvent, at: Moment): void {
  const index = 'slotId' in edit ? draft.slots.findIndex(({ id }) => id === edit.slotId) : 0;
  if (index < 0) return;
  if ('custom' in edit) keepCustom(draft, edit.custom);
  switch (edit.type) {
    case 'edit':
      return editSet(draft, index, edit.values);
    case 'unlog':
      return reopen(draft, index, at);
    case 'addSet':
      return addSet(draft, edit.cardId, at);
    case 'removeSet':
      return keepingPlace(draft, at, () => draft.slots.splice(index, 1));
    case 'addStep':
      return addStep(draft, edit.step, start, at);
    case 'nextLeg':
      return nextLeg(draft, edit.step, start, at);
    case 'swap':
      return swap(draft, edit);
    case 'overload':
      return takeOverload(draft, edit, start);
    case 'score': {
      const { extraReps, rx, note, confirmed } = { ...draft.clocks[edit.clockId], ...edit };
      return changeClock(draft, edit.clockId, { extraReps, rx, note, confirmed });
    }
    case 'countRound':
      return keepingPlace(draft, at, () => countRound(draft, edit.clockId, edit.by));
    case 'roxzone':
      return keepingPlace(draft, at, () => {
        const plain = draft.slots.filter((slot) => slot.outcome ?? !isRoxzone(slot));
        draft.slots = edit.on ? withRoxzones(plain) : plain;
      });
    case 'intensity': {
      const { min, max } = INTENSITY_PERCENT;
      draft.intensityPercent = Math.min(max, Math.max(min, draft.intensityPercent + edit.byPercent));
    }
  }
}
