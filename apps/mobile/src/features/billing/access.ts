import { tierAllows, type Feature } from '@multisport/shared/tiers';
import { router } from 'expo-router';
import { useUser } from '@/store';

export const useAllows = (feature: Feature): boolean => tierAllows(useUser().tier, feature);

/** `feature` is what the user was reaching for. */
export const openPaywall = (feature?: Feature): void =>
  router.push(feature ? `/paywall?feature=${feature}` : '/paywall');
