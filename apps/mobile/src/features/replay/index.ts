import { onDemand } from '@/components/ui';

export const ReplayScreen = onDemand(async () => (await import('./replay-screen')).ReplayScreen);
export const SessionReplay = onDemand(async () => (await import('./replay-screen')).SessionReplay);
