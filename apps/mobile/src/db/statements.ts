import { RECORD_FORMAT, type Change } from '@multisport/shared/records';
import type { Statement } from './driver';

export interface OutboxEntry {
  change: Change;
  /** Why the server would not take it. It is held until the user edits or discards it. */
  refusal?: string;
  serverCopy?: Change;
}

function indexedColumns({ collection, data }: Change): [date: unknown, sport: unknown] {
  if (collection === 'session') return [data?.localDate ?? String(data?.startAt).slice(0, 10), data?.sport];
  return [data?.date, (data?.templateSnapshot as { sport?: unknown } | undefined)?.sport ?? data?.sport];
}

/** One statement for any number of records: a loop of inserts is some 25 times slower in a browser. */
export function putRecords(changes: readonly Change[]): Statement {
  const rows = changes.map((change) => [
    change.collection,
    change.id,
    change.updatedAt,
    ...(change.deleted ? [null, null, null] : [...indexedColumns(change), change.data]),
  ]);
  return {
    sql: `INSERT OR REPLACE INTO records (collection, id, updated_at, format, date, sport, data)
          SELECT value ->> 0, value ->> 1, value ->> 2, ?, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    params: [RECORD_FORMAT, JSON.stringify(rows)],
  };
}

export function putOutbox(entries: readonly OutboxEntry[]): Statement {
  const rows = entries.map(({ change, refusal, serverCopy }) => [
    change.collection,
    change.id,
    refusal,
    serverCopy,
  ]);
  return {
    sql: 'INSERT OR REPLACE INTO outbox SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)',
    params: [JSON.stringify(rows)],
  };
}

export function deleteRows(
  table: 'records' | 'outbox',
  changes: readonly Pick<Change, 'collection' | 'id'>[],
): Statement {
  return {
    sql: `DELETE FROM ${table} WHERE (collection, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    params: [JSON.stringify(changes.map(({ collection, id }) => [collection, id]))],
  };
}

export function putDeviceValue(key: string, value: unknown): Statement {
  if (value === undefined) return { sql: 'DELETE FROM device_values WHERE key = ?', params: [key] };
  return { sql: 'INSERT OR REPLACE INTO device_values VALUES (?, ?)', params: [key, JSON.stringify(value)] };
}

export const appendJournal = (name: string, entries: readonly object[]): Statement => ({
  sql: 'INSERT INTO journal (name, entry) SELECT ?, value FROM json_each(?)',
  params: [name, JSON.stringify(entries)],
});

export const clearJournal = (name: string): Statement => ({
  sql: 'DELETE FROM journal WHERE name = ?',
  params: [name],
});
