import { onDemand } from '@/components/ui';

export { NotFoundScreen } from './not-found-screen';
export { RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
export const RefusedScreen = onDemand(async () => (await import('./refused-screen')).RefusedScreen);
