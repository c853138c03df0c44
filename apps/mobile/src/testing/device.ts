import type { Collection } from '@multisport/shared/records';
import axios from 'axios';
import { createStore } from 'zustand';
import type { SqlDriver } from '@/db/driver';
import { Replica } from '@/store/replica';
import { emptyReplicaState } from '@/store/replica-state';
import { syncRound, type SyncParts } from '@/store/sync-round';
import { sqliteFile } from './sqlite-file';

export interface TestDevice extends SyncParts {
  file: SqlDriver;
  sync(): Promise<void>;
  put(collection: string, data: { id: string }): void;
  /** The records in memory, by id. */
  held(collection: Collection): Record<string, unknown>;
  relaunch(): Promise<void>;
}

/** The app's store on real SQLite, signed in to a test server and on its clock. Its file is new unless given. */
export async function deviceOn(
  server: { url: string; clock: { nowMs(): number } },
  { token }: { token: string },
  options: { skewMs?: number; file?: SqlDriver } = {},
): Promise<TestDevice> {
  const { skewMs = 0, file = await sqliteFile() } = options;
  const open = (): Promise<Replica> =>
    Replica.open(file, createStore(emptyReplicaState), () => server.clock.nowMs() + skewMs);
  const device: TestDevice = {
    file,
    http: axios.create({
      baseURL: `${server.url}/api`,
      headers: { Authorization: `Bearer ${token}` },
      proxy: false,
    }),
    deviceId: crypto.randomUUID(),
    replica: await open(),
    sync: () => syncRound(device),
    put: (collection, data) => device.replica.edit([{ collection, id: data.id, data }]),
    held: (collection) => Object.fromEntries(device.replica.state.records[collection]),
    async relaunch() {
      await device.replica.disk.flush();
      device.replica = await open();
    },
  };
  return device;
}
