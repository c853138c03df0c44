import { onDemand } from '@/components/ui';

export { ThresholdPrompt } from './threshold-prompt';
export const ZonesScreen = onDemand(async () => (await import('./zones-screen')).ZonesScreen);
