import { onDemand } from '@/components/ui';

export * from './mark-wording';

export const ProgressScreen = onDemand(async () => (await import('./progress-screen')).ProgressScreen);
export const AthleteProgress = onDemand(async () => (await import('./athlete-progress')).AthleteProgress);
