import type { Change, Collection, RecordOf, Refusal, User } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { Inject, Injectable } from '@nestjs/common';
import { and, gte, inArray, isNotNull, lte, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { decide, type Edit } from './decide';
import { encodeRow, lockOwner, readVersions, upsertRows } from './record-rows';
import { records } from './tables';
import { type Author, changeOf, keyOf, Refused } from './version';

/** One record's change. `before` is absent on a new record, `after` on a deleted one. */
type Written = {
  [C in Collection]: { collection: C; id: string; before?: RecordOf<C>; after?: RecordOf<C> };
}[Collection];

export interface WriteEvent {
  ownerId: string;
  /** The owner's User, after the write. */
  user: User | undefined;
  author: Author;
  written: Written[];
  /** Still open, with the owner locked. Pass it to every read and write. */
  tx: Db;
}

export type RecordWrite =
  | { [C in Collection]: { collection: C; data: RecordOf<C> } }[Collection]
  | { collection: Collection; id: string; deleted: true };

interface WriteOptions {
  /** `{ kind: 'server' }` unless given. */
  author?: Author;
  tx?: Db;
}

interface ReadOptions {
  /** Inclusive. Only plans, Sessions, daily metrics and measurements have a date. */
  from?: LocalDate;
  to?: LocalDate;
  /** Any further condition on the `records` table. */
  where?: SQL;
  tx?: Db;
}

const STATUS_OF_REFUSAL = { invalid: 400, forbidden: 403, stale: 409 };

/** The one way to read and write synced records. */
@Injectable()
export class RecordStore {
  private readonly reactions: ((event: WriteEvent) => Promise<void>)[] = [];

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(Clock) private readonly clock: Clock,
  ) {}

  /** Runs inside every write's transaction, its own writes included. Leave slow work to a job. */
  onWrite(reaction: (event: WriteEvent) => Promise<void>): void {
    this.reactions.push(reaction);
  }

  /** A transaction in which nothing else writes this owner's records, for reading and then writing. */
  transact<T>(ownerId: string, work: (tx: Db) => Promise<T>, tx?: Db): Promise<T> {
    const locked = async (open: Db): Promise<T> => {
      await lockOwner(open, ownerId);
      return work(open);
    };
    return tx ? locked(tx) : this.database.db.transaction(locked);
  }

  /** Stores what can be stored, and says which edits were refused. */
  write(
    ownerId: string,
    edits: readonly Edit[],
    { author = { kind: 'server' }, tx }: WriteOptions = {},
  ): Promise<{ accepted: string[]; rejected: Refusal[] }> {
    return this.transact(ownerId, (open) => this.apply(ownerId, edits, author, open), tx);
  }

  /** All or nothing: a refusal is thrown as an `ApiError`. */
  async save(
    ownerId: string,
    writes: readonly RecordWrite[],
    { author = { kind: 'server' }, tx }: WriteOptions = {},
  ): Promise<void> {
    if (writes.length === 0) return;
    const edits = writes.map((write) => ('data' in write ? { ...write, id: write.data.id } : write));
    const applyAll = async (open: Db): Promise<void> => {
      const [refusal] = (await this.apply(ownerId, edits, author, open)).rejected;
      if (refusal) throw new ApiError(STATUS_OF_REFUSAL[refusal.code], refusal.code, refusal.message);
    };
    await this.transact(ownerId, applyAll, tx);
  }

  async get<C extends Collection>(
    ownerId: string,
    collection: C,
    id: string,
    tx?: Db,
  ): Promise<RecordOf<C> | undefined> {
    const [version] = (await readVersions(tx ?? this.database.db, ownerId, [{ collection, id }])).values();
    return version?.data as RecordOf<C> | undefined;
  }

  /** Records that are not deleted, by date. */
  async list<C extends Collection>(
    ownerIds: string | readonly string[],
    collection: C,
    options?: ReadOptions,
  ): Promise<RecordOf<C>[]> {
    return (await this.changes(ownerIds, [collection], options)).map(({ data }) => data as RecordOf<C>);
  }

  /** The same as `list`, with each record's collection and `updatedAt`. */
  async changes(
    ownerIds: string | readonly string[],
    collections: readonly Collection[],
    { from, to, where, tx }: ReadOptions = {},
  ): Promise<Change[]> {
    const { collection, id, updatedAt, data, date } = records;
    const rows = await (tx ?? this.database.db)
      .select({ collection, id, updatedAt, data })
      .from(records)
      .where(
        and(
          inArray(records.ownerId, [ownerIds].flat()),
          inArray(collection, collections),
          isNotNull(data),
          from === undefined ? undefined : gte(date, from),
          to === undefined ? undefined : lte(date, to),
          where,
        ),
      )
      .orderBy(date, id);
    return rows as Change[];
  }

  private async apply(ownerId: string, edits: readonly Edit[], author: Author, tx: Db) {
    const userKey = { collection: 'user', id: ownerId } as const;
    const before = await readVersions(tx, ownerId, [userKey, ...edits]);
    const latest = new Map(before);
    const user = (): User | undefined => latest.get(keyOf(userKey))?.data as User | undefined;
    const nowMs = this.clock.nowMs();
    const rows = new Map<string, string>();
    const accepted: string[] = [];
    const rejected: Refusal[] = [];

    for (const edit of edits) {
      const key = keyOf(edit);
      const stored = latest.get(key);
      try {
        const version = decide(edit, stored, { ownerId, author, nowMs, timeZone: user()?.timeZone });
        if (version) {
          rows.set(key, encodeRow(version));
          latest.set(key, version);
        }
        accepted.push(edit.id);
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        const current = stored && error.code !== 'invalid' ? changeOf(stored) : undefined;
        rejected.push({ id: edit.id, code: error.code, message: error.message, current });
      }
    }

    if (rows.size > 0) {
      await upsertRows(tx, ownerId, [...rows.values()]);
      const written = [...latest]
        .filter(([key]) => rows.has(key))
        .map(([key, { collection, id, data }]) => ({
          collection,
          id,
          before: before.get(key)?.data,
          after: data,
        }));
      const event = { ownerId, user: user(), author, written: written as Written[], tx };
      for (const react of this.reactions) await react(event);
    }
    return { accepted, rejected };
  }
}
