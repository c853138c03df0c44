import { onDemand } from '@/components/ui';

export const GoalsScreen = onDemand(async () => (await import('./goals-screen')).GoalsScreen);
