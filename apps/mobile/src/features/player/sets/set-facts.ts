import { recordOfSet, type MarkedSet, type NewBest } from '@multisport/shared/bests';
import { isDone, type SetValues, type Slot } from '@multisport/shared/player';
import { lastTimeSets } from '@multisport/shared/progression';
import type { SetLog } from '@multisport/shared/records';
import { playerText as t } from '@/i18n/en/player';
import type { LiftingPast } from '../engine/history';

/** What a set is counted in. */
export type Amount = 'reps' | 'durationSec' | 'distanceM' | 'calories';

export function amountOf({ step }: Slot): Amount {
  if (step.distanceM !== undefined) return 'distanceM';
  if (step.calories !== undefined) return 'calories';
  return step.durationSec !== undefined && step.reps === undefined && !step.open ? 'durationSec' : 'reps';
}

const needsLoad = ({ exercise }: Slot): boolean =>
  exercise?.measure === 'loadReps' || exercise?.measure === 'loadDistance';

export const takesLoad = (slot: Slot): boolean =>
  needsLoad(slot) || Boolean(slot.step.loadKg) || amountOf(slot) === 'reps';

export interface SetFacts {
  slot: Slot;
  /** In the first column: a number, or a letter for a warm-up or a drop. */
  mark: string;
  /** As it is spoken: "set 2". */
  name: string;
  last: SetLog | undefined;
}

/** Work sets, warm-ups and drops are each counted on their own, and set beside their like from last time. */
export function rowsOfCard(card: readonly Slot[], past: LiftingPast | undefined): SetFacts[] {
  const visits = past?.visits.get(card[0]?.step.exerciseId ?? '') ?? [];
  const lastByRole = new Map(
    [...new Set(card.map(({ step }) => step.role))].map((role) => [role, lastTimeSets(visits, role)]),
  );
  return card.map((slot, index) => {
    const { role } = slot.step;
    const number = card.slice(0, index + 1).filter(({ step }) => step.role === role).length;
    const last = lastByRole.get(role)?.[number - 1];
    if (role === 'warmup') return { slot, last, mark: t('warmupMark'), name: t('warmupName', { number }) };
    if (role === 'drop') return { slot, last, mark: t('dropMark'), name: t('dropName', { number }) };
    return { slot, last, mark: String(number), name: t('setName', { number }) };
  });
}

/** What the plan leaves open is filled in from last time. A bodyweight exercise is not given last time's added load. */
export function prefilled(slot: Slot, last: SetLog | undefined): SetValues {
  if (!last || isDone(slot)) return {};
  const { loadKg, reps } = slot.step;
  return {
    ...(loadKg === undefined &&
      needsLoad(slot) && { loadKg: last.loadKg, ...(last.loadUnit && { loadUnit: last.loadUnit }) }),
    ...(reps === undefined && amountOf(slot) === 'reps' && { reps: last.reps }),
  };
}

const markedSetOf = ({ step, scored }: Slot): MarkedSet => ({
  exerciseId: step.exerciseId ?? '',
  reps: step.reps ?? 0,
  loadKg: step.loadKg ?? 0,
  loadUnit: step.loadUnit,
  role: step.role,
  scored,
});

/** What a set beats, after the sets of this workout that were logged before it. */
export function recordOfSlot(
  slot: Slot,
  slots: readonly Slot[],
  past: LiftingPast | undefined,
): NewBest | undefined {
  const endSec = slot.outcome?.endSec ?? Infinity;
  const earlierSets = slots
    .filter((other) => isDone(other) && (other.outcome?.endSec ?? 0) < endSec)
    .map(markedSetOf);
  return past && recordOfSet(markedSetOf(slot), past.bests, { earlierSets, bodyweightKg: past.bodyweightKg });
}
