import { onDemand } from '@/components/ui';

export { lendToBuilder, useGivenBack } from './loans';
export { openBuilderOn } from './open-builder';
export const BuilderScreen = onDemand(async () => (await import('./builder-screen')).BuilderScreen);
