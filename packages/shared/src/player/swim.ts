import type { SwimDifference } from './events';
import { changeClock, changeSlot, currentSlot, enter, nextOpenIndex, setPhase, type Moment } from './flow';
import type { Progress, Slot } from './state';

/** A clock that is off the swim's own length by more than this factor was not timing the swim. */
const CREDIBLE_FACTOR = 2;
/** For changing and a shower, before the phone is picked up again. */
const LOCKER_SEC = 1800;

const plannedSpanSec = ({ step, estimateSec, restSec, breakSec }: Slot): number =>
  [step.everySec ?? estimateSec, restSec, breakSec].filter(Number.isFinite).reduce((sum, sec) => sum + sec);

/** The clock gives the duration, unless the swim came before the player was opened or the phone lay forgotten. */
function endSwimWorkout(draft: Progress, swumSec: number, at: Moment): void {
  let endSec = draft.phase === 'done' ? draft.phaseStartSec : at.sec;
  const clockedSec = endSec - draft.originSec;
  if (clockedSec < swumSec / CREDIBLE_FACTOR) draft.originSec = endSec - swumSec;
  else if (clockedSec > swumSec * CREDIBLE_FACTOR + LOCKER_SEC) endSec = draft.originSec + swumSec;
  draft.cursor = draft.slots.length;
  setPhase(draft, 'done', { ...at, sec: endSec });
}

/** Repeats beyond those written follow the line's last one, and answer no step of the plan. */
function addRepeats(draft: Progress, lineId: string, repeats: number): void {
  const line = draft.slots.filter((slot) => slot.lineId === lineId);
  const last = line.at(-1);
  if (!last || repeats <= line.length) return;
  const index = draft.slots.indexOf(last);
  const extras = Array.from({ length: repeats - line.length }, (): Slot => {
    const id = `x${++draft.added}`;
    return {
      ...last,
      id,
      groupId: id,
      planned: false,
      scored: false,
      gated: false,
      breakSec: 0,
      outcome: undefined,
    };
  });
  draft.slots.splice(index + 1, 0, ...extras);
  if (draft.cursor > index) draft.cursor += extras.length;
}

/** Answers every swim step that the swimmer did not tap: as written, but for the lines that differed. */
export function finishSwim(draft: Progress, differences: Record<string, SwimDifference>, at: Moment): void {
  for (const [lineId, { repeats = 0 }] of Object.entries(differences)) addRepeats(draft, lineId, repeats);
  const seenOnLine = new Map<string, number>();
  let swumSec = 0;
  draft.slots.forEach((slot, index) => {
    if (slot.face !== 'swim') return;
    const { repeats = Infinity, distanceM, timeSec } = differences[slot.lineId] ?? {};
    const repeat = (seenOnLine.get(slot.lineId) ?? 0) + 1;
    seenOnLine.set(slot.lineId, repeat);
    const { outcome } = slot;
    const startSec = outcome?.startSec ?? at.sec;
    const wasSkipped = outcome !== undefined && outcome.status !== 'done' && repeats === Infinity;
    if (wasSkipped) return;
    if (repeat > repeats) {
      return changeSlot(draft, index, { outcome: { status: 'skipped', startSec, endSec: startSec } });
    }
    const timed = outcome?.status === 'done' && !outcome.untimed ? outcome : undefined;
    const endSec = timeSec ? startSec + timeSec : (timed?.endSec ?? startSec);
    changeSlot(draft, index, {
      outcome: { status: 'done', startSec, endSec, distanceM, untimed: !timeSec && !timed },
    });
    changeClock(draft, slot.clockId, { startSec: draft.clocks[slot.clockId]?.startSec ?? startSec });
    swumSec += plannedSpanSec(slot);
  });

  if (draft.slots.every(({ face }) => face === 'swim')) return endSwimWorkout(draft, swumSec, at);
  if (draft.phase === 'done' || (currentSlot(draft) && !currentSlot(draft)?.outcome)) return;
  draft.cursor = nextOpenIndex(draft, draft.cursor);
  enter(draft, at);
}
