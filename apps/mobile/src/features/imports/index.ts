import { onDemand } from '@/components/ui';

export const ImportScreen = onDemand(async () => (await import('./import-screen')).ImportScreen);
