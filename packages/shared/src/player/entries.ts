import type { Lap, SetLog } from '../records';
import { withoutUnknowns } from '../streams';
import { roundTo } from '../units';
import { sidesOf, zoneOfStep } from '../workout';
import type { StartEvent } from './events';
import { isTimed } from './faces';
import { isDone, lapDistanceM, spanSec } from './results';
import type { Outcome, Slot } from './state';

type Answered = Slot & { outcome: Outcome };

const inOrderDone = (slots: readonly Slot[]): Answered[] =>
  slots
    .filter((slot): slot is Answered => slot.outcome !== undefined && slot.outcome.status !== 'skipped')
    // A swim that is entered afterwards has no times, and keeps its written order.
    .sort((a, b) => (a.face === 'swim' && b.face === 'swim' ? 0 : a.outcome.endSec - b.outcome.endSec));

/** A hold's length, or a station's split. A set of reps has no time of its own. */
function setDurationSec(slot: Answered): number | undefined {
  if (slot.outcome.untimed) return slot.step.durationSec;
  return roundTo(spanSec(slot) / (isTimed(slot.step) ? sidesOf(slot.exercise) : 1), 1);
}

export function setLogsOf(slots: readonly Slot[]): SetLog[] {
  const answered = inOrderDone(slots);
  const setsSoFar = new Map<string, number>();
  return answered.flatMap((slot, index) => {
    const { kind, exerciseId, reps = 0, loadKg = 0, loadUnit, role, distanceM, calories } = slot.step;
    if (kind !== 'exercise' || !exerciseId) return [];
    const setNo = (setsSoFar.get(exerciseId) ?? 0) + 1;
    setsSoFar.set(exerciseId, setNo);
    const next = answered[index + 1];
    // The wait for another kind of block says nothing about the rest between sets.
    const restSec = next?.face === slot.face ? next.outcome.startSec - slot.outcome.endSec : 0;
    return withoutUnknowns({
      exerciseId,
      setNo,
      reps,
      loadKg,
      restTakenSec: Math.max(0, Math.round(restSec)),
      stepKey: slot.planned ? slot.id : undefined,
      role,
      durationSec: setDurationSec(slot),
      distanceM,
      calories,
      loadUnit,
      scored: slot.scored || undefined,
    });
  });
}

/** With the stretch of the workout's clock that it covers, where it was timed. */
export interface ClockedLap {
  lap: Lap;
  span?: { startSec: number; endSec: number };
}

/** The tap after the last Lap is no lap. */
const SHORTEST_UNPLANNED_SEC = 3;

export function lapsOf(slots: readonly Slot[], { workout, athlete }: StartEvent): ClockedLap[] {
  return inOrderDone(slots).flatMap((slot) => {
    const { step, sport, outcome } = slot;
    if (
      step.kind !== 'interval' ||
      (!slot.planned && !isDone(slot) && spanSec(slot) < SHORTEST_UNPLANNED_SEC)
    )
      return [];
    const distanceM = lapDistanceM(slot);
    // A distance that was given up, with nothing to say how far it got, does not answer its step.
    const answersStep = slot.planned && (step.distanceM === undefined || distanceM !== undefined);
    const lap = withoutUnknowns({
      durationSec: outcome.untimed ? Math.round(slot.estimateSec) : roundTo(spanSec(slot), 1),
      estimated: (outcome.untimed && step.durationSec === undefined) || undefined,
      distanceM,
      calories: isDone(slot) ? step.calories : undefined,
      stepKey: answersStep ? slot.id : undefined,
      sport: sport === workout.sport ? undefined : sport,
      role: step.role,
      exerciseId: step.exerciseId,
      zone: zoneOfStep(step, athlete),
    });
    return { lap, span: outcome.untimed || slot.face === 'swim' ? undefined : outcome };
  });
}
