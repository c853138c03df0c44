import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../../../../tools/server-build';
import { createScratchDatabase, startServerProcess } from '../testing';
import { aMeasurement, aPlan } from '../testing/sample-records';
import { TestClient } from '../testing/test-client';
import { openEmbedded } from './embedded';

// Each of these starts several whole processes.
vi.setConfig({ testTimeout: 600_000 });

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'multisport-data-'));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true }));

// Compiled, it starts in a fraction of the time. The folder is its own, since the command's tests build beside these.
let commandFile: string;
beforeAll(async () => void (commandFile = await buildServer('node_modules/.cache/multisport-server')));

async function start(settings: Record<string, string> = {}) {
  const server = await startServerProcess({ DATA_DIR, ...settings }, [commandFile]);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('each commit of the embedded database is flushed to disk', async () => {
  const database = await openEmbedded(DATA_DIR);
  await database.db.execute(sql`create table flushed (value integer)`);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (const commits of [1, 2, 3]) {
    await database.db.execute(sql`insert into flushed values (1)`);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commits);
  }
  await database.close();
});

test('a second server is refused the folder, and the first stops cleanly with its data kept', async () => {
  const first = await start();
  await expect(start()).rejects.toThrow('Another server is using');
  expect(fs.readdirSync(DATA_DIR)).toContain('lock');
  const client = await first.signIn();
  await client.save('measurement', aMeasurement());
  const events = await fetch(`${first.url}/api/events`, {
    headers: { authorization: `Bearer ${client.token}` },
  });
  expect(await first.stop()).toBe(0);
  await events.text();
  expect(fs.readdirSync(DATA_DIR)).not.toContain('lock');
  expect(fs.statSync(join(DATA_DIR, 'secret')).mode & 0o777).toBe(0o600);
});

test('plans that fell due while the server was down are missed when it starts', async () => {
  const first = await start();
  const client = await first.signIn();
  await client.save('plannedWorkout', aPlan({ date: '2999-01-01' }));
  await first.stop();
  const database = await openEmbedded(DATA_DIR);
  await database.db.execute(sql`
    update records set date = '2020-01-01', data = replace(data::text, '2999', '2020')::json
    where collection = 'plannedWorkout'`);
  await database.close();
  const again = new TestClient((await start()).url, client);
  expect(await again.records('plannedWorkout')).toMatchObject([{ status: 'missed' }]);
});

test('20 kills in the middle of writing lose no acknowledged record', async () => {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  const scratch = clusterUrl ? await createScratchDatabase(clusterUrl) : undefined;
  if (scratch) onTestFinished(scratch.drop);
  const settings = { DATABASE_URL: scratch?.url ?? '' };
  let server = await start(settings);
  let client = await server.signIn();
  const acknowledged: string[] = [];

  async function writeBatch(): Promise<void> {
    const records = Array.from({ length: 25 }, () => aMeasurement());
    await client.save('measurement', ...records);
    acknowledged.push(...records.map(({ id }) => id));
  }
  async function writeUntilKilled(): Promise<void> {
    for (;;) await writeBatch();
  }

  for (let kill = 0; kill < 20; kill += 1) {
    await writeBatch();
    const writers = Promise.allSettled([writeUntilKilled(), writeUntilKilled(), writeUntilKilled()]);
    await sleep(20 + kill * 7);
    await server.stop('SIGKILL');
    expect(await writers).toMatchObject(Array(3).fill({ reason: expect.any(TypeError) }));
    server = await start(settings);
    client = new TestClient(server.url, client);
  }

  const stored = new Set((await client.records('measurement')).map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(stored.size % 25).toBe(0);
});
