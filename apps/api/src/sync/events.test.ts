import { tmpdir } from 'node:os';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Database } from '../db/database';
import { createScratchDatabase, startServerProcess, startTestServer, type TestServer } from '../testing';
import { aMeasurement } from '../testing/sample-records';
import { TestClient } from '../testing/test-client';
import { watchEvents } from '../testing/watch-events';
import { ChangeFeed } from './change-feed';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const SOON = { timeout: 20_000 };

test('a write is announced to its owner and its audience, and to no one else', async () => {
  const [athlete, coach, stranger] = [await server.signIn(), await server.signIn(), await server.signIn()];
  server.get(ChangeFeed).addAudience(async (ownerId) => (ownerId === athlete.user.id ? [coach.user.id] : []));
  const [own, coaches, strangers] = [
    await watchEvents(athlete),
    await watchEvents(coach),
    await watchEvents(stranger),
  ];

  await athlete.save('measurement', aMeasurement());
  await expect.poll(own.owners, SOON).toContain(athlete.user.id);
  await expect.poll(coaches.owners, SOON).toContain(athlete.user.id);
  await stranger.save('measurement', aMeasurement());
  await expect.poll(strangers.owners, SOON).toContain(stranger.user.id);
  expect(strangers.owners()).not.toContain(athlete.user.id);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'events go on after PostgreSQL drops every connection',
  async () => {
    const client = await server.signIn();
    const earlier = await watchEvents(client);
    await server.get(Database).db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
    await earlier.ended;

    const { owners } = await watchEvents(client);
    await client.save('measurement', aMeasurement());
    await expect.poll(owners, SOON).toContain(client.user.id);
  },
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'two processes start together and share tokens and events',
  async () => {
    const database = await createScratchDatabase(process.env.TEST_DATABASE_URL ?? '');
    onTestFinished(database.drop);
    const settings = { DATABASE_URL: database.url, DATA_DIR: tmpdir(), SECRET: 's'.repeat(32) };
    const [first, second] = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
    onTestFinished(async () => void (await Promise.all([first.stop(), second.stop()])));

    const client = await first.signIn();
    const { owners } = await watchEvents(new TestClient(second.url, client));
    await client.save('measurement', aMeasurement());
    await expect.poll(owners, SOON).toContain(client.user.id);
  },
);
