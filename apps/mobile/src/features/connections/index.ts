import { onDemand } from '@/components/ui';

export { PhoneHealthHost, ReconnectBanners } from './mounts';
export const ConnectionsScreen = onDemand(
  async () => (await import('./connections-screen')).ConnectionsScreen,
);
