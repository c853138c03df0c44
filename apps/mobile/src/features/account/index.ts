import { onDemand } from '@/components/ui';

export { AccountGate } from './account-gate';
export const SettingsScreen = onDemand(async () => (await import('./settings-screen')).SettingsScreen);
export const ProfileScreen = onDemand(async () => (await import('./profile-screen')).ProfileScreen);
