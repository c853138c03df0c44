import {
  COLLECTION_NAMES,
  isCollection,
  type Change,
  type Refusal,
  type SessionSummary,
} from '@multisport/shared/records';
import { shiftDate, type LocalDate } from '@multisport/shared/units';
import type { StoreApi } from 'zustand';
import { DiskQueue } from '@/db/disk-queue';
import type { SqlDriver } from '@/db/driver';
import { readDated, readEverythingToSend, readForLaunch, readRecords } from '@/db/queries';
import { readMigrated } from '@/db/schema';
import { deleteRows, putDeviceValue, putOutbox, putRecords, type OutboxEntry } from '@/db/statements';
import { finishStashedWrites, type WriteStash } from '@/db/write-stash';
import {
  BEGINNING,
  DATED_COLLECTIONS,
  emptyReplicaState,
  keyOf,
  withChanges,
  type DatedCollection,
  type ReplicaState,
} from './replica-state';
import { sortAfterRestore } from './restore';

/** Today's week and the month of load before it. */
const LAUNCH_DAYS = 45;

export interface SyncPosition {
  cursor: number;
  epoch?: string;
  /** Added to this device's clock to give the server's. */
  clockOffsetMs: number;
  /** A pull has reached the end once, so an empty list means that there is nothing. */
  hasCaughtUp?: boolean;
}
export const SYNC_POSITION = 'syncPosition';
export const LINKS_TO_END = 'linksToEnd';

export type Edit = Omit<Change, 'updatedAt'>;

/** One account's records on this device: in memory at once, then on disk, and in the outbox until the server has them. */
export class Replica {
  readonly disk: DiskQueue;
  /** The version in memory of each record, tombstones too. Memory is never behind the disk, so a late read yields to it. */
  private readonly stamps = new Map<string, number>();
  private loading: Promise<unknown> = Promise.resolve();

  private constructor(
    driver: SqlDriver,
    readonly store: StoreApi<ReplicaState>,
    readonly deviceNowMs: () => number,
    stash?: WriteStash,
  ) {
    const report = (diskFailure: string | undefined): void => {
      if (diskFailure !== this.state.diskFailure) store.setState({ diskFailure });
    };
    this.disk = new DiskQueue(driver, report, stash);
  }

  static async open(
    driver: SqlDriver,
    store: StoreApi<ReplicaState>,
    deviceNowMs: () => number,
    stash?: WriteStash,
  ): Promise<Replica> {
    if (stash) await finishStashedWrites(driver, stash);
    const replica = new Replica(driver, store, deviceNowMs, stash);
    const since = shiftDate(new Date(deviceNowMs()).toISOString().slice(0, 10), -LAUNCH_DAYS);
    const undated = COLLECTION_NAMES.filter((name) => !DATED_COLLECTIONS.includes(name as DatedCollection));
    const among = 'collection IN (SELECT value FROM json_each(?))';
    const { changes, entries, deviceValues } = await readMigrated(driver, () =>
      readForLaunch(replica.disk, `${among} OR (${among} AND date >= ?)`, [
        JSON.stringify(undated),
        JSON.stringify(DATED_COLLECTIONS),
        since,
      ]),
    );
    const from = changes.length > 0 ? since : BEGINNING;
    const outbox = new Map(entries.map((entry) => [keyOf(entry.change), entry]));
    store.setState(
      { ...emptyReplicaState(), loadedFrom: { session: from, plannedWorkout: from }, outbox, deviceValues },
      true,
    );
    replica.remember([...changes, ...entries.map(({ change }) => change)]);
    return replica;
  }

  get state(): ReplicaState {
    return this.store.getState();
  }

  get position(): SyncPosition {
    return (
      (this.state.deviceValues[SYNC_POSITION] as SyncPosition | undefined) ?? { cursor: 0, clockOffsetMs: 0 }
    );
  }

  get linkIdsToEnd(): string[] {
    return (this.state.deviceValues[LINKS_TO_END] as string[] | undefined) ?? [];
  }

  setDeviceValue(key: string, value: unknown): void {
    this.store.setState({ deviceValues: { ...this.state.deviceValues, [key]: value } });
    this.disk.write(putDeviceValue(key, value));
  }

  /** A person's write. Its stamp is the server's time as best known, and always after the version that it replaces. */
  edit(edits: readonly Edit[]): void {
    const nowMs = Math.round(this.deviceNowMs() + this.position.clockOffsetMs);
    const entries = edits.map((edit): OutboxEntry => {
      const key = keyOf(edit);
      const pending = this.state.outbox.get(key);
      return {
        change: { ...edit, updatedAt: Math.max(nowMs, (this.stamps.get(key) ?? 0) + 1) },
        serverCopy: pending ? pending.serverCopy : this.versionInMemory(edit),
      };
    });
    this.commit({ changes: entries.map(({ change }) => change), queued: entries });
  }

  /** A pull never overwrites an unsent edit: the server decides between the two when the edit is pushed. */
  adoptPulled(changes: readonly Change[], position: SyncPosition): void {
    const adopted: Change[] = [];
    const queued: OutboxEntry[] = [];
    for (const change of changes) {
      const pending = this.state.outbox.get(keyOf(change));
      if (pending) queued.push({ ...pending, serverCopy: change });
      else if (!this.holds(change)) adopted.push(change);
    }
    this.commit({ changes: adopted, queued });
    this.setDeviceValue(SYNC_POSITION, position);
  }

  /** Records the server's answer. A record that was edited again while it was on its way stays in the outbox. */
  settle(sent: readonly Change[], refusals: readonly Refusal[]): void {
    const refusalById = new Map(refusals.map((refusal) => [refusal.id, refusal]));
    const changes: Change[] = [];
    const queued: OutboxEntry[] = [];
    const cleared: Change[] = [];
    for (const change of sent) {
      const entry = this.state.outbox.get(keyOf(change));
      const refusal = refusalById.get(change.id);
      if (!entry) continue;
      if (entry.change !== change)
        queued.push({ ...entry, serverCopy: refusal ? (refusal.current ?? entry.serverCopy) : change });
      else if (refusal && (refusal.code === 'invalid' || !refusal.current))
        queued.push({ ...entry, refusal: refusal.message });
      else {
        cleared.push(change);
        if (refusal?.current) changes.push(refusal.current);
      }
    }
    this.commit({ changes, queued, cleared });
  }

  /** Gives up a refused edit and goes back to what the server holds. */
  discard(key: string): void {
    const entry = this.state.outbox.get(key);
    if (!entry) return;
    const { collection, id } = entry.change;
    this.commit({
      changes: [entry.serverCopy ?? { collection, id, updatedAt: 0, deleted: true }],
      cleared: [entry.change],
    });
    if (!entry.serverCopy) this.disk.write(deleteRows('records', [entry.change]));
  }

  /** After the server was restored from a backup: offers it everything, under the stamps that it had. */
  async resendEverything(epoch: string): Promise<void> {
    const { offered, withdrawn, endedLinkIds } = sortAfterRestore(await readEverythingToSend(this.disk));
    this.setDeviceValue(LINKS_TO_END, [...this.linkIdsToEnd, ...endedLinkIds]);
    const unqueued = offered.filter((change) => !this.state.outbox.has(keyOf(change)));
    this.commit({ changes: withdrawn, queued: unqueued.map((change) => ({ change })) });
    this.setDeviceValue(SYNC_POSITION, { ...this.position, cursor: 0, epoch });
  }

  loadFrom(collection: DatedCollection, from: LocalDate): Promise<void> {
    return this.afterOtherLoads(async () => {
      const until = this.state.loadedFrom[collection];
      if (from >= until) return;
      const changes = await readDated(this.disk, collection, from, until, 'whole');
      this.remember(this.notInMemory(changes), {
        loadedFrom: { ...this.state.loadedFrom, [collection]: from },
      });
    });
  }

  loadSummaries(): Promise<void> {
    return this.afterOtherLoads(async () => {
      if (this.state.olderSummaries) return;
      const changes = await readDated(
        this.disk,
        'session',
        BEGINNING,
        this.state.loadedFrom.session,
        'summary',
      );
      this.store.setState({
        olderSummaries: new Map(
          this.notInMemory(changes).map(({ id, data }) => [id, data as SessionSummary]),
        ),
      });
    });
  }

  async loadOne(collection: DatedCollection, id: string): Promise<void> {
    this.remember(
      this.notInMemory(await readRecords(this.disk, 'collection = ? AND id = ?', [collection, id])),
    );
  }

  private afterOtherLoads(load: () => Promise<void>): Promise<void> {
    const done = this.loading.then(load);
    this.loading = done.catch(() => undefined);
    return done;
  }

  private notInMemory(changes: readonly Change[]): Change[] {
    return changes.filter((change) => !this.stamps.has(keyOf(change)));
  }

  /** A pull returns this device's own writes too. Taking them again would redraw every screen that shows them. */
  private holds(change: Change): boolean {
    const held = this.versionInMemory(change);
    return held?.updatedAt === change.updatedAt && JSON.stringify(held.data) === JSON.stringify(change.data);
  }

  private versionInMemory({ collection, id }: Edit): Change | undefined {
    const data = isCollection(collection) ? this.state.records[collection].get(id) : undefined;
    return data && { collection, id, data, updatedAt: this.stamps.get(keyOf({ collection, id })) ?? 0 };
  }

  private remember(changes: readonly Change[], more?: Partial<ReplicaState>): void {
    for (const change of changes) this.stamps.set(keyOf(change), change.updatedAt);
    this.store.setState({ ...withChanges(this.state, changes), ...more });
  }

  /** Records and their outbox entries change together, in memory and in one transaction. */
  private commit({
    changes = [],
    queued = [],
    cleared = [],
  }: {
    changes?: Change[];
    queued?: OutboxEntry[];
    cleared?: Change[];
  }): void {
    if (changes.length + queued.length + cleared.length === 0) return;
    const outbox = new Map(this.state.outbox);
    for (const change of cleared) outbox.delete(keyOf(change));
    for (const entry of queued) outbox.set(keyOf(entry.change), entry);
    this.disk.write(
      ...(changes.length > 0 ? [putRecords(changes)] : []),
      ...(cleared.length > 0 ? [deleteRows('outbox', cleared)] : []),
      ...(queued.length > 0 ? [putOutbox(queued)] : []),
    );
    this.remember(changes, queued.length + cleared.length > 0 ? { outbox } : undefined);
  }
}
