import { onDemand } from '@/components/ui';

export { editWorkout, openBuilderOn } from './open-builder';
export const BuilderScreen = onDemand(async () => (await import('./builder-screen')).BuilderScreen);
