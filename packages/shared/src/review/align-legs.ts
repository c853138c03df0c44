import type { Lap } from '../records';
import type { TimedStep } from '../workout';
import type { LapAlignment } from './align-laps';

/**
 * Where a plan has one step for each leg, the sports say which is which, however far off their lengths are.
 * A leg without a sport is a transition.
 */
export function alignLegsBySport(
  steps: readonly TimedStep[],
  legs: readonly Lap[],
): LapAlignment | undefined {
  const slots = steps
    .filter(({ step }) => step.kind !== 'rest')
    .map(({ key, step, sport }) => ({ key, sport: step.role === 'transition' ? undefined : sport }));
  if (slots.some(({ sport }, at) => at > 0 && sport === slots[at - 1]?.sport)) return undefined;

  const alignment: LapAlignment = { byStepKey: new Map(), extra: [], restM: 0 };
  let next = 0;
  for (const leg of legs) {
    const at = slots.findIndex(
      ({ sport }, index) => sport === leg.sport && (sport ? index >= next : index === next),
    );
    const slot = slots[at];
    if (slot) {
      alignment.byStepKey.set(slot.key, leg);
      next = at + 1;
    } else if (leg.sport) {
      const isOutOfOrder = slots.some(({ sport }) => sport === leg.sport);
      if (isOutOfOrder) return undefined;
      alignment.extra.push(leg);
    }
  }
  return alignment.byStepKey.size > 0 ? alignment : undefined;
}
