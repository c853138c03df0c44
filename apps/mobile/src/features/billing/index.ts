import { onDemand } from '@/components/ui';

export { openPaywall, useAllows } from './access';
export const PaywallScreen = onDemand(async () => (await import('./paywall-screen')).PaywallScreen);
export const SubscriptionItem = onDemand(async () => (await import('./subscription-item')).SubscriptionItem);
