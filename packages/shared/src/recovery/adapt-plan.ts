import { writtenWorkoutOf } from '../calendar';
import { isSameWorkout } from '../coaching';
import { lastTimeSets, overloadFor, visitsByExercise } from '../progression';
import type { Athlete, PlannedWorkout, Session, Step } from '../records';
import type { LocalDate } from '../units';
import { isTestOrRace } from '../workout';
import { adaptWorkout } from './adapt-workout';
import type { Readiness } from './readiness';
import { adaptationReason } from './wording';

export const isOpenPlan = ({ status }: PlannedWorkout): boolean =>
  status === 'planned' || status === 'adapted';

/** Why a plan of today is left as it is, whatever the score. */
export function exemptionOf(
  plan: PlannedWorkout,
  today: LocalDate,
): 'declined' | 'started' | 'test' | undefined {
  if (plan.adaptationDeclined) return 'declined';
  if (plan.startedOn === today) return 'started';
  return isTestOrRace(writtenWorkoutOf(plan)) ? 'test' : undefined;
}

export function withoutProposal(plan: PlannedWorkout): PlannedWorkout {
  const { proposal, ...rest } = plan;
  return proposal ? rest : plan;
}

function unadapted(plan: PlannedWorkout): PlannedWorkout {
  const { proposal, originalSnapshot, adaptedReason, adaptedAtReadiness, ...rest } = plan;
  return { ...rest, status: 'planned', templateSnapshot: writtenWorkoutOf(plan) };
}

/** Revert, or the refusal of a proposal. Either is final for the workout. */
export const declineAdaptation = (plan: PlannedWorkout): PlannedWorkout => ({
  ...unadapted(plan),
  adaptationDeclined: true,
});

export function acceptProposal(plan: PlannedWorkout): PlannedWorkout {
  if (!plan.proposal) return plan;
  const { workout, reason } = plan.proposal;
  return {
    ...withoutProposal(plan),
    status: 'adapted',
    templateSnapshot: workout,
    originalSnapshot: writtenWorkoutOf(plan),
    adaptedReason: reason,
  };
}

function overloadTest(sessions: readonly Session[], athlete: Athlete): (step: Step) => boolean {
  const visitsOf = visitsByExercise(sessions);
  return (step) => {
    const visits = visitsOf.get(step.exerciseId ?? '') ?? [];
    const lastKg = lastTimeSets(visits).map(({ loadKg }) => loadKg);
    const isRaisedAlready = lastKg.length > 0 && (step.loadKg ?? 0) > Math.max(...lastKg) + 0.1;
    return isRaisedAlready || overloadFor(step, visits, athlete) !== undefined;
  };
}

export interface AdaptationDay {
  athlete: Athlete;
  today: LocalDate;
  readiness: Readiness;
  sessions: readonly Session[];
}

/** The plan as the day's readiness wants it, always derived from the original. One that is already right comes back as the same object. */
export function adaptPlan(
  plan: PlannedWorkout,
  { athlete, today, readiness, sessions }: AdaptationDay,
): PlannedWorkout {
  if (plan.date !== today || !isOpenPlan(plan) || exemptionOf(plan, today)) return withoutProposal(plan);
  const asksFirst = plan.assignedBy !== undefined || athlete.asksBeforeAdapting === true;
  // Someone has accepted this version, and their answer stands.
  if (asksFirst && plan.originalSnapshot) return plan;

  const { score } = readiness;
  const original = writtenWorkoutOf(plan);
  const workout = adaptWorkout(original, score, { athlete, isOverloaded: overloadTest(sessions, athlete) });
  if (score === null || workout === original)
    return plan.originalSnapshot || plan.proposal ? unadapted(plan) : plan;

  const standing = asksFirst ? plan.proposal?.workout : plan.originalSnapshot && plan.templateSnapshot;
  if (standing && plan.adaptedAtReadiness === score && isSameWorkout(standing, workout)) return plan;
  const proposal = { workout, reason: adaptationReason(readiness) };
  const proposed = { ...unadapted(plan), proposal, adaptedAtReadiness: score };
  return asksFirst ? proposed : acceptProposal(proposed);
}
