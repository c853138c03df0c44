import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Database, type Db } from '../db/database';
import { gpxActivity, startTestServer, type TestServer } from '../testing';
import { aMeasurement, aSession } from '../testing/sample-records';
import { openTestDatabase } from '../testing/test-database';
import { openBackup } from './backup-file';
import { listTables } from './catalog';
import { loadBackup } from './load-backup';
import { writeBackup } from './write-backup';

const folder = mkdtempSync(join(tmpdir(), 'multisport-backup-'));
const FILE = join(folder, 'backup');
let server: TestServer;
let target: Database;

async function contentsOf(db: Db): Promise<Record<string, unknown>> {
  const contents: Record<string, unknown> = {};
  for (const table of await listTables(db)) {
    const query = sql`select to_json(held.*)::text from ${sql.identifier(table)} held order by 1`;
    contents[table] = (await db.execute(query)).rows;
  }
  return contents;
}

async function restoreFrom(bytes: Uint8Array | string): Promise<number> {
  writeFileSync(join(folder, 'given'), bytes);
  return loadBackup(target.db, await openBackup(join(folder, 'given')));
}
const edited = (edit: (text: string) => string) => gzipSync(edit(gunzipSync(readFileSync(FILE)).toString()));

beforeAll(async () => {
  [server, target] = await Promise.all([startTestServer(), openTestDatabase()]);
  const athlete = await server.signIn();
  await athlete.save('session', {
    ...aSession(),
    extra: 'a "quote", (a \\ slash),\nNULL \u2028 🏃',
  } as never);
  await athlete.save('measurement', ...Array.from({ length: 250 }, () => aMeasurement()));
  const run = { startMs: Date.parse('2026-01-05T07:00:00Z'), durationSec: 300, mPerSec: 3 };
  expect((await athlete.request('POST', '/imports', gpxActivity(run, 'running'))).status).toBe(200);
  await writeBackup(server.get(Database).db, 'the secret', FILE);
});
afterAll(async () => {
  await Promise.all([server.close(), target.close()]);
  rmSync(folder, { recursive: true });
});

test('a restore gives back every row exactly, under a new epoch', async () => {
  await restoreFrom(readFileSync(FILE));
  const { sync_epoch: epoch, ...before } = await contentsOf(server.get(Database).db);
  const { sync_epoch: renewed, ...after } = await contentsOf(target.db);
  expect(after).toEqual(before);
  expect(after.routes).toHaveLength(1);
  expect(renewed).toHaveLength(1);
  expect(renewed).not.toEqual(epoch);
  expect(statSync(FILE).mode & 0o777).toBe(0o600);
});

test('no table draws on a sequence, which a backup would not carry', async () => {
  const { rows } = await target.db.execute(
    sql`select sequencename from pg_sequences where schemaname = 'public'`,
  );
  expect(rows).toEqual([]);
});

test("an earlier release's backup is migrated on", async () => {
  const tables = await listTables(target.db);
  await restoreFrom(
    edited((text) => text.replace(/"routes":\d+/, '"routes":0').replace(/^\{"table":"routes".*\n/m, '')),
  );
  expect(await listTables(target.db)).toEqual(tables);
  expect((await contentsOf(target.db)).routes).toEqual([]);
});

test.each<[string, () => Uint8Array | string, RegExp]>([
  ['cut short', () => readFileSync(FILE).subarray(0, -4), /damaged/],
  [
    'with a changed byte',
    () => readFileSync(FILE).map((byte, at) => (at === 5000 ? ~byte : byte)),
    /damaged|loaded/,
  ],
  ['of another kind', () => 'hello', /not a Multisport backup/],
  ['that is empty', () => '', /Nothing was changed/],
  ['from a newer release', () => edited((text) => text.replace(/"sync":\d+/, '"sync":99')), /newer release/],
  [
    'that lacks its accounts',
    () => edited((text) => text.replace(/^\{"table":"accounts".*\n/m, '')),
    /foreign key/,
  ],
])('a file %s is refused and changes nothing', async (_, bytes, cause) => {
  const before = await contentsOf(target.db);
  await expect(restoreFrom(bytes())).rejects.toThrow(cause);
  expect(await contentsOf(target.db)).toEqual(before);
});

test("a restore never drops another program's table", async () => {
  await target.db.execute(sql`create table invoices (id integer)`);
  onTestFinished(async () => void (await target.db.execute(sql`drop table invoices`)));
  await expect(restoreFrom(readFileSync(FILE))).rejects.toThrow('invoices');
});

test('a backup that cannot be written leaves no file', async () => {
  const files = readdirSync(tmpdir()).filter((name) => name.startsWith(folder.slice(tmpdir().length + 1)));
  await expect(writeBackup(target.db, 'the secret', folder)).rejects.toThrow('EISDIR');
  expect(readdirSync(tmpdir()).filter((name) => name.startsWith(files[0] ?? ''))).toEqual(files);
});
