import type { SwimDifference } from './events';
import { changeClock, changeSlot, currentSlot, enter, nextOpenIndex, type Moment } from './flow';
import type { Progress, Slot } from './state';

/** With less than this share of the swim's time on the clock, it was swum before the player was opened. */
const ENTERED_AFTERWARDS = 0.5;

const plannedSpanSec = ({ step, estimateSec, restSec, breakSec }: Slot): number =>
  [step.everySec ?? estimateSec, restSec, breakSec].filter(Number.isFinite).reduce((sum, sec) => sum + sec);

/** Answers every swim step that the swimmer did not tap: as written, but for the lines that differed. */
export function finishSwim(draft: Progress, differences: Record<string, SwimDifference>, at: Moment): void {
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

  const endSec = draft.phase === 'done' ? draft.phaseStartSec : at.sec;
  const isOnlySwim = draft.slots.every(({ face }) => face === 'swim');
  if (isOnlySwim && endSec - draft.originSec < swumSec * ENTERED_AFTERWARDS)
    draft.originSec = endSec - swumSec;
  if (draft.phase === 'done' || (currentSlot(draft) && !currentSlot(draft)?.outcome)) return;
  draft.cursor = nextOpenIndex(draft, draft.cursor);
  enter(draft, at);
}
