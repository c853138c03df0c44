import type { Workout } from '../records';
import { roundTo } from '../units';
import { targetOf } from '../workout';
import { clockSecAt } from './clock';
import { catchUp, changeSlot, complete, currentSlot, draftOf, type Moment } from './flow';
import type { PlayerState, Progress, Slot, Track } from './state';

/** A ride with power targets is most likely on a trainer, and a HYROX run in a hall. */
export function isLikelyOutdoors({ sport, blocks }: Workout): boolean {
  if (sport !== 'bike') return sport === 'run' || sport === 'triathlon';
  return !blocks.some(({ steps }) =>
    steps.some((step) => targetOf(step, 'pctFtp') ?? targetOf(step, 'watts')),
  );
}

export const travels = ({ step, sport }: Slot): boolean =>
  step.kind === 'interval' && (sport === 'run' || sport === 'bike');

export const endsByGps = (slot: Slot): boolean =>
  slot.face === 'interval' && travels(slot) && Boolean(slot.step.distanceM) && !slot.step.open;

/** Location is asked for only while there is still a run or a ride to record. */
export function wantsLocation({ usesGps, progress: { slots, cursor } }: PlayerState): boolean {
  for (let index = cursor; usesGps && index < slots.length; index++)
    if (travels(slots[index] as Slot)) return true;
  return false;
}

/** A phase that began between two fixes was given the earlier one's distance. The metres up to its start go to the lap before. */
function withTrueStart(progress: Progress, startM: number): Progress {
  const draft = draftOf(progress);
  const { outcome } = draft.slots[draft.cursor - 1] ?? {};
  if (outcome?.distanceM !== undefined && outcome.endSec === draft.phaseStartSec) {
    const distanceM = roundTo(outcome.distanceM + startM - draft.phaseStartM, 1);
    changeSlot(draft, draft.cursor - 1, { outcome: { ...outcome, distanceM } });
  }
  draft.phaseStartM = startM;
  return draft;
}

/** Ends each distance step that a new fix has passed. The way from the fix before is taken at an even speed. */
export function coverDistance(state: PlayerState, track: Track, at: Moment): Progress {
  const fromSec = clockSecAt(state, state.track.recent.at(-1)?.atMs ?? state.lastEventMs);
  const fromM = state.track.distanceM;
  const secPerM = (at.sec - fromSec) / (track.distanceM - fromM);
  let { progress } = state;
  for (;;) {
    const startM = fromM + (progress.phaseStartSec - fromSec) / secPerM;
    if (secPerM > 0 && startM > progress.phaseStartM && progress.phaseStartSec > fromSec)
      progress = withTrueStart(progress, startM);
    const slot = currentSlot(progress);
    const distanceM = progress.phase === 'work' && slot && endsByGps(slot) ? slot.step.distanceM : undefined;
    const lineM = progress.phaseStartM + (distanceM ?? Infinity);
    if (lineM > track.distanceM) return progress;
    const draft = draftOf(progress);
    draft.autoEnds++;
    complete(
      draft,
      { sec: Math.max(draft.phaseStartSec, fromSec + (lineM - fromM) * secPerM), distanceM: lineM },
      {},
    );
    progress = catchUp(draft, { sec: at.sec, distanceM: lineM });
  }
}
