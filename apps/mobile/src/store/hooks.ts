import type { Collection, RecordOf, User } from '@multisport/shared/records';
import { useReplicaState } from './account';
import { SYNC_POSITION, type SyncPosition } from './replica';
import type { DatedCollection } from './replica-state';

/** Sessions and plans load by date, so they have hooks of their own. */
type WholeCollection = Exclude<Collection, DatedCollection>;

const lists = new WeakMap<ReadonlyMap<string, unknown>, unknown[]>();

/** The same array for as long as the collection is unchanged. */
export function listOf<T>(records: ReadonlyMap<string, T>): readonly T[] {
  const list = lists.get(records) ?? [...records.values()];
  lists.set(records, list);
  return list as T[];
}

/** In no particular order. */
export function useRecords<C extends WholeCollection>(collection: C): readonly RecordOf<C>[] {
  return useReplicaState((state) => listOf<RecordOf<C>>(state.records[collection]));
}

export function useRecord<C extends WholeCollection>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | undefined {
  return useReplicaState((state) => state.records[collection].get(id ?? ''));
}

/** Screens are only shown once an account is open, and its User is there from the sign-in on. */
export const useUser = (): User => useRecords('user')[0] as User;

export function useDeviceValue<T>(key: string): T | undefined {
  return useReplicaState((state) => state.deviceValues[key] as T | undefined);
}

export function readDeviceValue<T>(key: string): T | undefined {
  return useReplicaState.getState().deviceValues[key] as T | undefined;
}

/** The last try to reach the server failed. */
export const useIsOffline = (): boolean => useReplicaState((state) => state.isOffline);

/** False on a new device until its first pull has ended. */
export const useHasCaughtUp = (): boolean =>
  useReplicaState(
    (state) => (state.deviceValues[SYNC_POSITION] as SyncPosition | undefined)?.hasCaughtUp === true,
  );
