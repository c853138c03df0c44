import { type Collection, RECORD_FORMAT } from '@multisport/shared/records';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { type Fields, keyOf, Refused, type Stamps, updatedAtOf, type Version } from './version';

export const CHANGE_CHANNEL = 'record_changes';
const MAX_RECORD_MB = 4;

const DATE_FIELDS: Partial<Record<Collection, string>> = {
  plannedWorkout: 'date',
  session: 'localDate',
  dailyMetric: 'date',
  measurement: 'date',
};

/** The indexed columns. They come only from fields that the collection's schema has checked. */
function columnsOf(collection: Collection, data: Fields): Fields {
  const dateField = DATE_FIELDS[collection];
  const date = dateField && data[dateField];
  switch (collection) {
    case 'plannedWorkout':
      return { date, sport: (data.templateSnapshot as Fields).sport };
    case 'session':
      return { date, sport: data.sport, plan_id: data.plannedWorkoutId };
    case 'comment':
      return { plan_id: data.plannedWorkoutId };
    default:
      return { date };
  }
}

/** One row for `upsertRows`, as JSON. */
export function encodeRow({ collection, id, stamps, data }: Version): string {
  const json = JSON.stringify(data ?? null);
  const bytes = Buffer.byteLength(json);
  if (bytes > MAX_RECORD_MB * 2 ** 20)
    throw new Refused('invalid', `A record holds at most ${MAX_RECORD_MB} MB.`);
  const columns = data && columnsOf(collection, data);
  const head = JSON.stringify({ collection, id, updated_at: updatedAtOf(stamps), stamps, bytes, ...columns });
  return `${head.slice(0, -1)},"data":${json}}`;
}

/** Held until the transaction ends. */
export async function lockOwner(tx: Db, ownerId: string): Promise<void> {
  const lock = sql`select from sync_owners where id = ${ownerId} for no key update`;
  if ((await tx.execute(lock)).rows.length > 0) return;
  await tx.execute(sql`insert into sync_owners (id) values (${ownerId}) on conflict do nothing`);
  await tx.execute(lock);
}

export async function readVersions(
  db: Db,
  ownerId: string,
  keys: readonly { collection: Collection; id: string }[],
): Promise<Map<string, Version>> {
  const wanted = JSON.stringify(keys.map(({ collection, id }) => ({ collection, id })));
  // The limit keeps each key an index lookup, where a join might read all of the owner's history.
  const { rows } = await db.execute<{
    collection: Collection;
    id: string;
    stamps: Stamps;
    data: Fields | null;
  }>(sql`
    select found.*
    from json_to_recordset(${wanted}::text::json) as wanted (collection text, id text),
    lateral (
      select collection, id, stamps, data from records
      where owner_id = ${ownerId} and collection = wanted.collection and id = wanted.id
      limit 1
    ) found`);
  return new Map(rows.map((row) => [keyOf(row), { ...row, data: row.data ?? undefined }]));
}

/** Advances the owner's counter, stores the rows and announces the change, in one statement. */
export async function upsertRows(tx: Db, ownerId: string, rows: readonly string[]): Promise<void> {
  await tx.execute(sql`
    with owner as (
      update sync_owners set last_seq = last_seq + ${rows.length} where id = ${ownerId}
      returning id, last_seq - ${rows.length} as earlier_seq
    ), stored as (
      insert into records (owner_id, seq, format, collection, id, updated_at, stamps, bytes, date, sport, plan_id, data)
      select owner.id, earlier_seq + ordinality, ${RECORD_FORMAT},
        collection, sent.id, updated_at, stamps, bytes, date, sport, plan_id, data
      from owner, rows from (
        json_to_recordset(${`[${rows.join()}]`}::text::json) as (
          collection text, id text, updated_at bigint, stamps json, bytes integer,
          date date, sport text, plan_id text, data json
        )
      ) with ordinality as sent
      on conflict (owner_id, collection, id) do update set
        seq = excluded.seq, format = excluded.format, updated_at = excluded.updated_at, stamps = excluded.stamps,
        bytes = excluded.bytes, date = excluded.date, sport = excluded.sport, plan_id = excluded.plan_id,
        data = excluded.data
    )
    select pg_notify(${CHANGE_CHANNEL}, id::text) from owner`);
}
