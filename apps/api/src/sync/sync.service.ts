import {
  changeSchema,
  describeFault,
  isCollection,
  type PushReply,
  type Refusal,
} from '@multisport/shared/records';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Clock } from '../core/clock';
import { Database } from '../db/database';
import type { Edit } from './decide';
import { ensureEpoch } from './epoch';
import { RecordStore } from './record-store';
import { syncEpoch } from './tables';

/** A page ends early once it holds this much, so that large records cannot exhaust memory. */
const PAGE_BYTES = 4 * 2 ** 20;

const owner = sql.placeholder('ownerId');
/**
 * Builds the reply's changes as text, so that no record is parsed on its way out. The limit is hidden in a
 * subquery: with stale statistics, a planner that sees it sorts all the owner's remaining records for each page.
 */
const PAGE = sql`(
  select max(seq) as page_seq, string_agg(
    '{"collection":"' || collection || '","id":"' || id || '","updatedAt":' || updated_at
      || coalesce(',"data":' || data::text || '}', ',"deleted":true}'),
    ',' order by seq
  ) as changes
  from (
    select seq, collection, id, updated_at, data,
      sum(bytes) over (order by seq rows unbounded preceding) - bytes as bytes_before
    from records
    where owner_id = ${owner} and seq > ${sql.placeholder('cursor')} and seq > 0
    order by seq limit (select ${sql.placeholder('limit')}::integer)
  ) candidates
  where bytes_before < ${sql.raw(String(PAGE_BYTES))}
) page`;

function readChange(sent: unknown): Edit | Refusal {
  const { id, deleted, data } = Object(sent) as Record<string, unknown>;
  const refuse = (message: string): Refusal => ({
    id: typeof id === 'string' ? id : '',
    code: 'invalid',
    message,
  });
  const whole = {
    ...Object(sent),
    deleted: deleted ?? undefined,
    data: deleted ? undefined : (data ?? undefined),
  };
  const change = changeSchema.safeParse(whole).data;
  if (!change) return refuse(describeFault(changeSchema, whole) ?? '');
  const { collection } = change;
  if (!isCollection(collection)) return refuse(`This server knows no collection called "${collection}".`);
  if (!change.deleted && !change.data) return refuse('data: Send the record, or mark the change as deleted.');
  return { ...change, collection };
}

@Injectable()
export class SyncService implements OnModuleInit {
  private readonly positionQuery;
  private readonly pageQuery;
  private readonly pullListeners: ((ownerId: string) => Promise<void>)[] = [];

  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly store: RecordStore,
    @Inject(Clock) private readonly clock: Clock,
  ) {
    const lastSeq = sql`coalesce((select last_seq from sync_owners where id = ${owner}), 0)`.mapWith(Number);
    this.positionQuery = database.db
      .select({ epoch: syncEpoch.epoch, lastSeq })
      .from(syncEpoch)
      .prepare('position');
    this.pageQuery = database.db
      .select({
        changes: sql<string | null>`changes`,
        pageSeq: sql<string | number | null>`page_seq`,
        lastSeq,
        epoch: sql<string>`(select epoch from sync_epoch)`,
      })
      .from(PAGE)
      .prepare('pull');
  }

  onModuleInit(): Promise<void> {
    return ensureEpoch(this.database.db);
  }

  /** Runs on every pull, so it must cost next to nothing. */
  onPull(listener: (ownerId: string) => Promise<void>): void {
    this.pullListeners.push(listener);
  }

  async push(ownerId: string, deviceId: string, changes: readonly unknown[]): Promise<PushReply> {
    const read = changes.map(readChange);
    const edits = read.filter((change) => 'collection' in change);
    const [before] = await this.positionQuery.execute({ ownerId });
    const { accepted, rejected } = await this.store.write(ownerId, edits, {
      author: { kind: 'device', deviceId },
    });
    return {
      accepted,
      rejected: [...read.filter((change) => 'code' in change), ...rejected],
      serverTime: this.clock.nowMs(),
      epoch: before?.epoch ?? '',
      cursorBefore: before?.lastSeq,
    };
  }

  /** A `PullReply`, as JSON. */
  async pull(ownerId: string, cursor: number, limit: number): Promise<string> {
    for (const listener of this.pullListeners) await listener(ownerId);
    const [page] = await this.pageQuery.execute({ ownerId, cursor, limit });
    const { changes, pageSeq, lastSeq = 0, epoch } = page ?? {};
    const reached = Number(pageSeq ?? lastSeq);
    const rest = { cursor: reached, hasMore: reached < lastSeq, serverTime: this.clock.nowMs(), epoch };
    return `{"changes":[${changes ?? ''}],${JSON.stringify(rest).slice(1)}`;
  }
}
