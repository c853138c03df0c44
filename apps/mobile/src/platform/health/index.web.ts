import type { HealthStore } from './contract';

/** A browser has none. */
export const healthStore: HealthStore | undefined = undefined;
