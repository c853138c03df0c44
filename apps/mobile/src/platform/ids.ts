import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Hermes has no global `crypto`, so the randomness is handed in. */
export const newId = (): string => v7({ rng: () => getRandomValues(new Uint8Array(16)) });
