import { onDemand } from '@/components/ui';

export { PlanAdaptation, RecoveryCard } from './mounts';
export const RecoveryScreen = onDemand(async () => (await import('./recovery-screen')).RecoveryScreen);
export const InsightList = onDemand(async () => (await import('./insight-list')).InsightList);
