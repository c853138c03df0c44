import { onDemand } from '@/components/ui';

export { AccountGate } from './account-gate';
export { AppErrorScreen, ErrorScreen } from './error-screen';
export const SettingsScreen = onDemand(async () => (await import('./settings-screen')).SettingsScreen);
export const ProfileScreen = onDemand(async () => (await import('./profile-screen')).ProfileScreen);
export const NotificationsScreen = onDemand(
  async () => (await import('./notifications-screen')).NotificationsScreen,
);
export const DeleteScreen = onDemand(async () => (await import('./delete-screen')).DeleteScreen);
