import type { PlannedWorkout } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { onDemand } from '@/components/ui';
import { useAllows } from '@/features/billing';

const TodayCard = onDemand(async () => (await import('./today-card')).TodayCard);
const AdaptationNote = onDemand(async () => (await import('./adaptation-note')).AdaptationNote);

export const RecoveryCard = (): ReactNode => useAllows('recovery') && <TodayCard />;

/** The reason for a plan's adaptation or proposal, what it changes, and the answer to it. */
export const PlanAdaptation = (props: { plan: PlannedWorkout; isBrief?: boolean }): ReactNode =>
  (props.plan.originalSnapshot ?? props.plan.proposal) && <AdaptationNote {...props} />;
