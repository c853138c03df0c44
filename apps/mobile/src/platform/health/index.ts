import { Platform } from 'react-native';
import type { HealthStore } from './contract';

export const healthStore: HealthStore | undefined =
  Platform.OS === 'ios'
    ? { provider: 'apple-health', open: async () => (await import('./apple-health')).appleHealth }
    : { provider: 'health-connect', open: async () => (await import('./health-connect')).healthConnect };
