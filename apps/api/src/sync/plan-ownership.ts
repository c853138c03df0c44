import { isDeepStrictEqual } from 'node:util';
import type { PlannedWorkout } from '@multisport/shared/records';

function withAthleteFields(plan: PlannedWorkout, source: PlannedWorkout): PlannedWorkout {
  const otherwise = plan.status === 'skipped' ? 'planned' : plan.status;
  return {
    ...plan,
    status: source.status === 'skipped' ? 'skipped' : otherwise,
    skipReason: source.skipReason,
    startedOn: source.startedOn,
    adaptationDeclined: source.adaptationDeclined,
  };
}

/** The athlete may skip a coach's plan, answer its proposal and revert its adaptation. The rest is ignored. */
export function applyAthleteEdit(stored: PlannedWorkout, sent: PlannedWorkout): PlannedWorkout {
  // A refusal is final, also against a device that had not heard of the coach's.
  const adaptationDeclined = stored.adaptationDeclined || sent.adaptationDeclined;
  const plan = withAthleteFields(stored, { ...sent, adaptationDeclined });
  const { proposal, originalSnapshot, adaptedReason, ...unadapted } = plan;
  const original = originalSnapshot ?? plan.templateSnapshot;
  if (sent.adaptationDeclined) return { ...unadapted, templateSnapshot: original };
  if (proposal && !sent.proposal && isDeepStrictEqual(sent.templateSnapshot, proposal.workout)) {
    return {
      ...unadapted,
      templateSnapshot: proposal.workout,
      originalSnapshot: original,
      adaptedReason: proposal.reason,
    };
  }
  return plan;
}

/** The coach sets the date and content, and the athlete's skip and Revert stand. */
export function applyCoachEdit(stored: PlannedWorkout | undefined, sent: PlannedWorkout): PlannedWorkout {
  return stored ? withAthleteFields(sent, stored) : sent;
}
