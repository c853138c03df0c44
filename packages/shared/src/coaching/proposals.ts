import type { PlannedWorkout } from '../records';
import type { LocalDate } from '../units';
import { isCoachEditable } from './draft';
import { isEasing } from './presets';
import type { WeekDraft } from './requests';
import { LOW_READINESS } from './roster-row';
import { isSameWorkout } from './same-workout';

/**
 * How publishing a draft answers today's adaptation of a plan: accepted, declined, or `undefined` for not at all.
 * The coach's own rewrite takes its place, so that cuts do not compound. An easy week takes a cut and refuses a raise.
 */
export function answerByPublishing(
  draft: WeekDraft,
  plan: PlannedWorkout,
  today: LocalDate,
): boolean | undefined {
  if (plan.date !== today || !isCoachEditable(plan) || !(plan.proposal ?? plan.originalSnapshot))
    return undefined;
  const item = draft.items.find(({ id }) => id === plan.id);
  if (item && (item.isRemoved || item.date !== today)) return undefined;
  if (item?.before && !isSameWorkout(item.before.workout, item.workout)) return false;
  return plan.proposal && isEasing(draft) ? (plan.adaptedAtReadiness ?? 0) < LOW_READINESS : undefined;
}
