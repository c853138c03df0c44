import { SESSION_DETAIL_FIELDS, type Change, type Route } from '@multisport/shared/records';
import type { DiskQueue } from './disk-queue';
import type { SqlValue } from './driver';
import type { OutboxEntry } from './statements';

const PAGE_ROWS = 200;
const SUMMARY = `json_remove(data, ${SESSION_DETAIL_FIELDS.map((field) => `'$.${field}'`).join(', ')})`;

/** Rows leave SQLite as one JSON text, which crosses to JavaScript far faster than a row at a time. */
const jsonList = (element: string, source: string): string =>
  `(SELECT '[' || coalesce(group_concat(${element}, ','), '') || ']' FROM (${source}))`;

async function readJson<T>(disk: DiskQueue, expression: string, params: SqlValue[] = []): Promise<T> {
  const [row] = await disk.read<{ json: string }>(`SELECT ${expression} AS json`, params);
  return JSON.parse(row?.json ?? '') as T;
}

const asChange = (data = 'data'): string =>
  `'{"collection":' || json_quote(collection) || ',"id":' || json_quote(id) || ',"updatedAt":' || updated_at ||
   coalesce(',"data":' || ${data}, ',"deleted":true') || '}'`;

/** Routes share the records' table and the outbox, but are too large for a push or for memory. */
export const ROUTES = 'route';

/** A Route comes without its data, which is read when its turn comes to be sent. */
const AS_UNSENT_CHANGE = `CASE collection
  WHEN '${ROUTES}' THEN json_object('collection', collection, 'id', id, 'updatedAt', updated_at)
  ELSE ${asChange()} END`;

export function readEverythingToSend(disk: DiskQueue): Promise<Change[]> {
  return readJson(disk, jsonList(AS_UNSENT_CHANGE, 'SELECT * FROM records'));
}

export async function readRoute(disk: DiskQueue, id: string): Promise<Route | undefined> {
  const [stored] = await readRecords(disk, 'collection = ? AND id = ?', [ROUTES, id]);
  return stored?.data as Route | undefined;
}

const recordList = (where: string): string => jsonList(asChange(), `SELECT * FROM records WHERE ${where}`);

export function readRecords(disk: DiskQueue, where: string, params: SqlValue[] = []): Promise<Change[]> {
  return readJson(disk, recordList(where), params);
}

/** A dated collection from `from` up to but not including `until`, in pages, so that no step blocks the screen. */
export async function readDated(
  disk: DiskQueue,
  collection: string,
  from: string,
  until: string,
  shape: 'whole' | 'summary',
): Promise<Change[]> {
  const changes: Change[] = [];
  let after = [from, ''];
  for (;;) {
    const page = await readJson<[date: string, change: Change][]>(
      disk,
      jsonList(
        `'[' || json_quote(date) || ',' || ${asChange(shape === 'summary' ? SUMMARY : 'data')} || ']'`,
        `SELECT * FROM records WHERE collection = ? AND (date, id) > (?, ?) AND date < ? ORDER BY date, id LIMIT ${PAGE_ROWS}`,
      ),
      [collection, ...after, until],
    );
    for (const [, change] of page) changes.push(change);
    const last = page[PAGE_ROWS - 1];
    if (!last) return changes;
    after = [last[0], last[1].id];
  }
}

const OUTBOX_LIST = jsonList(
  `'[' || ${AS_UNSENT_CHANGE} || ',' || json_quote(refusal) || ',' || coalesce(server_copy, 'null') || ']'`,
  'SELECT * FROM outbox JOIN records USING (collection, id) ORDER BY outbox.rowid',
);
const DEVICE_VALUE_LIST = jsonList(
  `'[' || json_quote(key) || ',' || value || ']'`,
  'SELECT * FROM device_values',
);

/** The records that match `where`, with the outbox and the device's values. One query, since each costs four trips to SQLite. */
export async function readForLaunch(
  disk: DiskQueue,
  where: string,
  params: SqlValue[],
): Promise<{
  changes: Change[];
  entries: OutboxEntry[];
  deviceValues: Record<string, unknown>;
  schemaVersion: number;
}> {
  const parts = [recordList(where), OUTBOX_LIST, DEVICE_VALUE_LIST, '(SELECT * FROM pragma_user_version)'];
  const [changes, unsent, values, schemaVersion] = await readJson<
    [Change[], [Change, string | null, Change | null][], [string, unknown][], number]
  >(disk, `'[' || ${parts.join(" || ',' || ")} || ']'`, params);
  const entries = unsent.map(([change, refusal, serverCopy]) => ({
    change,
    refusal: refusal ?? undefined,
    serverCopy: serverCopy ?? undefined,
  }));
  return { changes, entries, deviceValues: Object.fromEntries(values), schemaVersion };
}

export function readJournalEntries<Entry>(disk: DiskQueue, name: string): Promise<Entry[]> {
  return readJson(disk, jsonList('entry', 'SELECT entry FROM journal WHERE name = ? ORDER BY seq'), [name]);
}

export async function hasJournalEntries(disk: DiskQueue): Promise<boolean> {
  return (await disk.read('SELECT 1 FROM journal LIMIT 1')).length > 0;
}
