import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { mergeDeviceCopies } from '@multisport/shared/merging';
import {
  COLLECTIONS,
  describeFault,
  idField,
  type ImportedFile,
  type ImportReply,
  type RecordOf,
  RESTORED_COLLECTIONS,
  type RestoredCollection,
  type Restored,
  type Route,
  routeSchema,
  type Session,
  sportField,
  textField,
  type User,
  userSchema,
} from '@multisport/shared/records';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { batchesOf } from '../imports/activity-store';
import { ImportProblem } from '../imports/import-problem';
import { arrivals } from '../imports/tables';
import type { RouteStore } from '../routes/route-store';
import { routes } from '../routes/tables';
import type { RecordStore } from '../sync/record-store';
import { records } from '../sync/tables';
import { ARRIVALS_FILE, recordsFile, routeFile } from './archive-layout';
import type { ExportFiles } from './export-files';
import { restoredProfile, restoredRecord } from './restore-rules';

export interface Stores {
  db: Db;
  records: RecordStore;
  routes: RouteStore;
}

const arrivalSchema = z.object({
  provider: textField(80),
  externalId: textField(200),
  sessionId: idField,
  sport: sportField,
  startMs: z.int(),
  elapsedSec: z.int32(),
});

const originOf = ({ provider, externalId }: Session): string => `${provider}/${externalId}`;

/** Twenty years of sets would make the reply a hundred megabytes. Sync brings them. */
const outlineOf = ({ performed, laps, legs, results, metrics, notes, ...session }: Session): Session => ({
  ...session,
  setsLogged: [],
});

const damaged = (message: string): ImportProblem => new ImportProblem('damaged_file', message);

/** One export on its way into one account. It adds what the account lacks, so running it again finishes or changes nothing. */
export class Restoration {
  private readonly restored: Restored = { ids: {}, routeCount: 0 };
  private readonly reply: ImportReply = {
    sessions: [],
    duplicates: 0,
    replaced: [],
    exercises: [],
    files: [],
  };
  private readonly routeIds = new Set<string>();
  /** The account's own Sessions that came from a device, by their source. */
  private deviceSessionIds = new Map<string, string>();

  constructor(
    private readonly stores: Stores,
    private readonly files: ExportFiles,
    private readonly user: User,
    private readonly isPreview: boolean,
  ) {}

  async run(): Promise<ImportReply> {
    await this.attempt(recordsFile('user', 0), (file) => this.restoreProfile(file));
    const origins = await this.stores.db
      .select({
        id: records.id,
        origin: sql<string>`concat(data ->> 'provider', '/', data ->> 'externalId')`,
      })
      .from(records)
      .where(and(this.isLive('session'), sql`data ->> 'externalId' is not null`));
    this.deviceSessionIds = new Map(origins.map(({ id, origin }) => [origin, id]));

    for (const collection of RESTORED_COLLECTIONS) {
      const known = await this.liveIds(collection);
      for (const name of this.files.partsOf(collection)) {
        await this.attempt(name, (file) => this.restorePart(collection, known, file));
      }
    }
    await this.restoreRoutes();
    if (this.files.has(ARRIVALS_FILE)) await this.attempt(ARRIVALS_FILE, () => this.restoreArrivals());
    return { ...this.reply, restored: this.restored };
  }

  /** A damaged file is reported, and the rest land. */
  private async attempt(name: string, work: (file: ImportedFile) => Promise<void>): Promise<void> {
    const file: ImportedFile = { name, added: 0, duplicates: 0 };
    await work(file).catch((error: unknown) => {
      if (!(error instanceof ImportProblem)) throw error;
      this.reply.files.push({ ...file, problem: { code: error.code, message: error.message } });
    });
  }

  private async restoreProfile({ name }: ImportedFile): Promise<void> {
    const [exported] = await this.files.readList(name);
    const fault = describeFault(userSchema, exported);
    if (fault) throw damaged(`The profile cannot be restored (${fault})`);
    const hasTraining = (await this.liveIds('session')).size > 0;
    const { records: store } = this.stores;
    await store.transact(this.user.id, async (tx) => {
      const present = (await store.get(this.user.id, 'user', this.user.id, tx)) ?? this.user;
      const profile = restoredProfile(present, exported as User, hasTraining);
      if (isDeepStrictEqual(profile, present)) return;
      const edit = { collection: 'user', id: present.id, data: profile } as const;
      const [refusal] = this.isPreview ? [] : (await store.write(present.id, [edit], { tx })).rejected;
      if (refusal) throw damaged(`The profile cannot be restored (${refusal.message})`);
      this.restored.profileBefore = present;
    });
  }

  private async restorePart(
    collection: RestoredCollection,
    known: Set<string>,
    file: ImportedFile,
  ): Promise<void> {
    const parties = { exporterId: this.files.exporterId, importerId: this.user.id };
    const faults: string[] = [];
    const fresh: RecordOf<RestoredCollection>[] = [];
    const merged: Session[] = [];
    for (const exported of await this.files.readList(file.name)) {
      // A custom exercise's own schema would also take a built-in's id, which no device could sync.
      const fault =
        describeFault(COLLECTIONS[collection].schema, exported) ??
        describeFault(idField, Object(exported).id);
      if (fault) faults.push(fault);
      const record = !fault && restoredRecord(collection, exported as RecordOf<RestoredCollection>, parties);
      if (!record) continue;
      const isKnown = known.has(record.id);
      const hasTwin =
        collection === 'session' && (await this.meetSession(record as Session, isKnown, merged));
      known.add(record.id);
      if (isKnown || hasTwin) file.duplicates += 1;
      else fresh.push(record);
    }

    const refusedIds = new Set<string>();
    for (const batch of this.isPreview ? [] : batchesOf([...fresh, ...merged])) {
      // The embedded database answers without one, and other users' requests would wait.
      await nextTurn();
      const edits = batch.map((data) => ({ collection, id: data.id, data }));
      for (const { id, message } of (await this.stores.records.write(this.user.id, edits)).rejected) {
        refusedIds.add(id);
        faults.push(message);
      }
    }
    const added = fresh.filter(({ id }) => !refusedIds.has(id));
    file.added = added.length;
    if (collection === 'session') {
      this.reply.sessions = this.reply.sessions.concat((added as Session[]).map(outlineOf));
      this.reply.duplicates += file.duplicates;
    } else if (added.length > 0) {
      this.restored.ids[collection] = [
        ...(this.restored.ids[collection] ?? []),
        ...added.map(({ id }) => id),
      ];
    }
    if (faults.length > 0) throw damaged(`${faults.length} of its records cannot be restored (${faults[0]})`);
  }

  /** Whether the account has this recording under another id, as after connecting the same watch. The two are merged. */
  private async meetSession(session: Session, isKnown: boolean, merged: Session[]): Promise<boolean> {
    const twinId = isKnown ? undefined : this.deviceSessionIds.get(originOf(session));
    const twin = twinId && (await this.stores.records.get(this.user.id, 'session', twinId));
    const kept = twin ? mergeDeviceCopies(twin, session, this.user) : session;
    if (kept.routeId && kept.routeId === session.routeId) this.routeIds.add(kept.routeId);
    if (twin && !isDeepStrictEqual(kept, twin)) {
      this.reply.replaced.push(twin);
      merged.push(kept);
    }
    return Boolean(twin);
  }

  private async restoreRoutes(): Promise<void> {
    const stored = await this.stores.db
      .select({ id: routes.id })
      .from(routes)
      .where(eq(routes.ownerId, this.user.id));
    for (const { id } of stored) this.routeIds.delete(id);
    // A Session may name a recording that its phone never sent.
    for (const id of [...this.routeIds].filter((routeId) => this.files.has(routeFile(routeId)))) {
      await this.attempt(routeFile(id), async ({ name }) => {
        const exported = await this.files.read(name);
        const route: Route | undefined = routeSchema.safeParse(exported).data;
        if (!route)
          throw damaged(`This recording cannot be restored (${describeFault(routeSchema, exported)})`);
        if (!this.isPreview) await this.stores.routes.save(this.user.id, { ...route, id });
        this.restored.routeCount += 1;
      });
    }
  }

  /** So that a reconnected source brings back no Session that was deleted or merged. */
  private async restoreArrivals(): Promise<void> {
    const rows = (await this.files.readList(ARRIVALS_FILE))
      .flatMap((row) => arrivalSchema.safeParse(row).data ?? [])
      .map((arrival) => ({ ...arrival, ownerId: this.user.id }));
    for (const batch of this.isPreview ? [] : batchesOf(rows)) {
      await this.stores.db.insert(arrivals).values(batch).onConflictDoNothing();
    }
  }

  private isLive(collection: RestoredCollection): SQL | undefined {
    return and(
      eq(records.ownerId, this.user.id),
      eq(records.collection, collection),
      isNotNull(records.data),
    );
  }

  private async liveIds(collection: RestoredCollection): Promise<Set<string>> {
    const rows = await this.stores.db.select({ id: records.id }).from(records).where(this.isLive(collection));
    return new Set(rows.map(({ id }) => id));
  }
}
