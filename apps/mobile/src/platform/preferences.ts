import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Preferences<T> = UseBoundStore<StoreApi<T>> & { persist: { rehydrate(): Promise<void> | void } };

/** A zustand store of small values that belong to this device, whoever is signed in. Write with `setState`. */
export function createPreferences<T extends object>(name: string, defaults: T): Preferences<T> {
  return create<T>()(
    persist(() => defaults, {
      name: `multisport.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
