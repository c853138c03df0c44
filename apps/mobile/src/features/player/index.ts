import { onDemand } from '@/components/ui';

export { usePlayerSettings } from './engine/settings';
export { beginWorkout, usePlaying } from './entry';
export { PlayerDock, PlayerHost } from './player-host';

export const PlayerScreen = onDemand(async () => (await import('./screens')).PlayerScreen);
export const SummaryScreen = onDemand(async () => (await import('./screens')).SummaryScreen);
export const CueSettingsScreen = onDemand(async () => (await import('./screens')).CueSettingsScreen);
