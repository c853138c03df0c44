import {
  COLLECTIONS,
  describeFault,
  routeSchema,
  type Collection,
  type RecordOf,
  type Route,
  type User,
} from '@multisport/shared/records';
import { readJournalEntries, readRoute, ROUTES } from '@/db/queries';
import { appendJournal, clearJournal, putRecords } from '@/db/statements';
import { openAccount } from './account';
import { api } from './api';

/** In memory at once. Writes made in one turn of the event loop reach the disk in one transaction. */
export function saveRecords<C extends Collection>(collection: C, records: readonly RecordOf<C>[]): void {
  if (__DEV__) {
    const fault = records
      .map((record) => describeFault(COLLECTIONS[collection].schema, record))
      .find(Boolean);
    if (fault) console.error(`The server will refuse this ${collection}. ${fault}`);
  }
  openAccount().replica.edit(records.map((data) => ({ collection, id: data.id, data })));
}

export function saveRecord<C extends Collection>(collection: C, record: RecordOf<C>): void {
  saveRecords(collection, [record]);
}

/** To undo, save the records again. */
export function removeRecords(collection: Collection, ids: readonly string[]): void {
  openAccount().replica.edit(ids.map((id) => ({ collection, id, deleted: true })));
}

export function currentUser(): User {
  const { replica, userId } = openAccount();
  return replica.state.records.user.get(userId) as User;
}

export function updateUser(fields: Partial<User>): void {
  saveRecord('user', { ...currentUser(), ...fields });
}

/** Queued like any write, and uploaded after the records. */
export function saveRoute(route: Route): void {
  openAccount().replica.edit([{ collection: ROUTES, id: route.id, data: route }]);
}

/** From this device where it has been recorded or seen before, else from the server. */
export async function fetchRoute(id: string, athleteId?: string): Promise<Route> {
  const { replica, userId } = openAccount();
  const stored = await readRoute(replica.disk, id);
  if (stored) return stored;
  const owner = athleteId && athleteId !== userId ? `/athletes/${athleteId}` : '';
  const route = routeSchema.parse((await api.get(`${owner}/routes/${id}`, { timeout: 120_000 })).data);
  // An athlete's route, which a coach fetches, must not outlast the link.
  if (replica.state.records.session.has(route.sessionId))
    replica.disk.write(putRecords([{ collection: ROUTES, id, updatedAt: 0, data: route }]));
  return route;
}

/** Kept for this account on this device and never synced, such as a draft. `undefined` removes it. */
export function setDeviceValue(key: string, value: unknown): void {
  openAccount().replica.setDeviceValue(key, value);
}

export interface Journal<Entry> {
  append(...entries: Entry[]): void;
  read(): Promise<Entry[]>;
  clear(): void;
}

/** An append-only list on disk, for this account on this device. */
export function journalNamed<Entry extends object>(name: string): Journal<Entry> {
  return {
    append: (...entries) => openAccount().replica.disk.write(appendJournal(name, entries)),
    read: () => readJournalEntries<Entry>(openAccount().replica.disk, name),
    clear: () => openAccount().replica.disk.write(clearJournal(name)),
  };
}

/** Whether everything written so far is on disk. It also retries a failed write. */
export const flushToDisk = (): Promise<boolean> => openAccount().replica.disk.flush();

/** Pushes and pulls now, as after a call that changed records on the server. False when offline. */
export const syncNow = (): Promise<boolean> => openAccount().sync.request();

export const discardRefused = (key: string): void => openAccount().replica.discard(key);
