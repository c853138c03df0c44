import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Database } from '../db/database';
import { startTestServer, type TestClient, type TestServer } from '../testing';
import { aMeasurement, aPlan, aSession } from '../testing/sample-records';
import { renewEpoch } from './epoch';
import { RecordStore } from './record-store';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const YEAR_2100 = Date.parse('2100-01-01');
const weigh = (id: string, value: number, updatedAt: number) => ({
  collection: 'measurement',
  id,
  updatedAt,
  data: aMeasurement({ id, value }),
});
const stored = async (client: TestClient, id: string) =>
  (await client.pull()).changes.find((change) => change.id === id);

test('a record comes back as sent, with unknown fields, without nulls and with its owner stamped', async () => {
  const client = await server.signIn();
  const id = crypto.randomUUID().toUpperCase();
  const notes = `"}], '); drop table records; -- \\u0000 🏃\n`;
  const data = { ...aSession({ notes }), rpe: null, fromNewerApp: { list: [1, null], gone: null } };
  await client.push([{ collection: 'session', id, updatedAt: 5, deleted: null, data }]);
  expect(await stored(client, id)).toEqual({
    collection: 'session',
    id,
    updatedAt: 5,
    data: {
      ...aSession({ id, notes, athleteId: client.user.id, localDate: '2030-03-04' }),
      fromNewerApp: { list: [1, null] },
    },
  });
});

test("a Session without a date gets the athlete's", async () => {
  const client = await server.signIn();
  await client.save('user', { ...client.user, timeZone: 'Pacific/Auckland' });
  await client.save('session', aSession({ startAt: '2030-03-04T18:00:00Z' }));
  expect(await client.records('session')).toMatchObject([{ localDate: '2030-03-05' }]);
});

test('the later edit wins, the device id breaks a tie, and the loser is given the current record', async () => {
  const client = await server.signIn();
  const id = crypto.randomUUID();
  await client.push([weigh(id, 1, 100)], 'b');
  for (const [updatedAt, deviceId] of [
    [99, 'z'],
    [100, 'a'],
  ] as const) {
    expect((await client.push([weigh(id, 2, updatedAt)], deviceId)).rejected).toMatchObject([
      { id, code: 'stale', current: { updatedAt: 100, data: { value: 1 } } },
    ]);
  }
  await client.push([weigh(id, 3, 100)], 'c');
  expect((await stored(client, id))?.data?.value).toBe(3);
});

test('whatever the order, batching and repeats of edits and deletions, the latest stands', async () => {
  const client = await server.signIn();
  const edit = fc.record({ atMs: fc.integer({ min: 1, max: 6 }), deleted: fc.boolean() });
  const batch = fc.record({
    deviceId: fc.constantFrom('a', 'b', 'c'),
    edits: fc.array(edit, { minLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 1, maxLength: 5 }), async (batches) => {
      const id = crypto.randomUUID();
      const sent = batches.flatMap(({ deviceId, edits }) =>
        edits.map(({ atMs, deleted }) => ({ ...weigh(id, deviceId.charCodeAt(0), atMs), deleted, deviceId })),
      );
      let from = 0;
      for (const { deviceId, edits } of batches)
        await client.push(sent.slice(from, (from += edits.length)), deviceId);
      const [latest] = sent.toSorted(
        (a, b) => b.updatedAt - a.updatedAt || b.deviceId.localeCompare(a.deviceId),
      );
      const result = await stored(client, id);
      expect([result?.updatedAt, result?.data?.value]).toEqual([
        latest?.updatedAt,
        latest?.deleted ? undefined : latest?.data.value,
      ]);
    }),
    { seed: 20, numRuns: 30 },
  );
});

test('case 20: two devices push while a third pulls, and no record is skipped', async () => {
  const client = await server.signIn();
  const pushed: string[] = [];
  const pushMany = async (deviceId: string) => {
    for (let batch = 0; batch < 40; batch += 1) {
      const changes = Array.from({ length: 1 + ((batch * 37) % 60) }, () => weigh(crypto.randomUUID(), 1, 1));
      pushed.push(...(await client.push(changes, deviceId)).accepted);
    }
  };
  let isPushing = true;
  const pushing = Promise.all([pushMany('a'), pushMany('b')]).finally(() => (isPushing = false));
  const pulled: string[] = [];
  for (let cursor = 1, isLast = false; !isLast;) {
    isLast = !isPushing;
    const reply = await client.pull(cursor);
    pulled.push(...reply.changes.map((change) => change.id));
    cursor = reply.cursor;
  }
  await pushing;
  expect(pushed.length).toBeGreaterThan(2000);
  expect(pulled.sort()).toEqual(pushed.sort());
});

test('case 20: one bad record in 100 does not stop the other 99', async () => {
  const client = await server.signIn();
  const sessions = Array.from({ length: 100 }, (_, index) => aSession({ rpe: index === 41 ? 11 : 5 }));
  const reply = await client.push(sessions.map((session) => client.change('session', session.id, session)));
  expect(reply.rejected).toEqual([
    { id: sessions[41]?.id, code: 'invalid', message: 'rpe: Enter an RPE from 1 to 10.' },
  ]);
  expect(reply.accepted).toHaveLength(99);
  expect(await client.records('session')).toHaveLength(99);
});

test('case 20: a device whose clock reads 2100 does not freeze a record, even by retrying', async () => {
  const client = await server.signIn();
  const id = crypto.randomUUID();
  const { serverTime } = await client.push([weigh(id, 1, YEAR_2100)], 'fast');
  expect((await stored(client, id))?.updatedAt).toBeLessThanOrEqual(serverTime);

  server.clock.advance(1000);
  expect((await client.push([weigh(id, 2, server.clock.nowMs())], 'right')).accepted).toEqual([id]);
  server.clock.advance(1000);
  const retry = await client.push([weigh(id, 1, YEAR_2100)], 'fast');
  expect(retry.rejected).toMatchObject([{ code: 'stale', current: { data: { value: 2 } } }]);

  await client.push([weigh(id, 3, YEAR_2100 + 1), weigh(id, 4, YEAR_2100 + 2)], 'fast');
  expect((await stored(client, id))?.data?.value).toBe(4);
});

test.each([100, YEAR_2100])('a retry after a lost reply changes nothing (stamp %i)', async (updatedAt) => {
  const client = await server.signIn();
  const change = weigh(crypto.randomUUID(), 1, updatedAt);
  server.faults.add({ kind: 'dropReply', path: '/sync/push', times: 1 });
  await expect(client.push([change])).rejects.toThrow();
  const { changes, cursor } = await client.pull();
  expect(changes.map(({ id }) => id)).toContain(change.id);

  server.clock.advance(1000);
  expect((await client.push([change])).accepted).toEqual([change.id]);
  expect(await client.pull(cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
});

test('a pull pages by count and by size', async () => {
  const client = await server.signIn();
  const large = () => ({ ...aMeasurement(), padding: 'x'.repeat(3_000_000) });
  await client.save('measurement', large(), large(), large());
  const page = async (query: string) => (await client.request('GET', `/sync/pull?${query}`)).body;
  expect(await page('limit=1')).toMatchObject({ cursor: 1, hasMore: true });
  expect(await page('cursor=1')).toMatchObject({ cursor: 3, hasMore: true });
  expect(await page('cursor=3')).toMatchObject({ cursor: 4, hasMore: false });
});

test("no account can read or write another's records", async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const session = aSession({ athleteId: owner.user.id, notes: 'mine' });
  await owner.save('session', session);
  const { changes } = await owner.pull();
  expect((await other.pull()).changes.map(({ id }) => id)).toEqual([other.user.id]);

  const reply = await other.push([
    other.change('session', session.id, { ...session, notes: 'theirs' }),
    other.change('user', owner.user.id, { ...owner.user, displayName: 'theirs' }),
  ]);
  expect(reply.rejected).toEqual([{ id: owner.user.id, code: 'forbidden', message: expect.any(String) }]);
  expect(await other.records('session')).toMatchObject([{ athleteId: other.user.id, notes: 'theirs' }]);
  await other.push([other.change('session', session.id)]);
  expect((await owner.pull()).changes).toEqual(changes);
});

test("a device cannot set its tier or anything else that is the server's", async () => {
  const client = await server.signIn();
  const { id } = client.user;
  const future = '2099-01-01T00:00:00Z';
  const claims = { tier: 'pro', trialEndsAt: future, email: 'x@example.com', createdAt: future } as const;
  await client.save('user', { ...client.user, ...claims, sports: ['run'] });
  await client.save('plannedWorkout', aPlan({ assignedBy: crypto.randomUUID() }));
  const reply = await client.push([
    client.change('user', id),
    client.change('subscription', id, { product: 'coach_yearly', state: 'active', expiresAt: future }),
    client.change('coachLink', id, {}),
    client.change('deviceConnection', id),
  ]);
  expect(reply.rejected.map(({ code }) => code)).toEqual(Array(4).fill('forbidden'));
  expect(reply.rejected[0]?.current?.data).toEqual({ ...client.user, sports: ['run'] });
  expect((await client.records('plannedWorkout'))[0]).not.toHaveProperty('assignedBy');
});

test('a tier that the server sets survives an earlier offline edit, and the edit survives too', async () => {
  const client = await server.signIn();
  const offline = client.change('user', client.user.id, { ...client.user, units: 'imperial' });
  server.clock.advance(1000);
  await server
    .get(RecordStore)
    .save(client.user.id, [{ collection: 'user', data: { ...client.user, tier: 'pro' } }], {
      author: { kind: 'derived', by: 'test' },
    });
  await client.push([offline]);
  expect(await client.records('user')).toMatchObject([{ tier: 'pro', units: 'imperial' }]);
});

test("an athlete can neither change a coach's comment nor sign one as the coach", async () => {
  const client = await server.signIn();
  const data = {
    id: crypto.randomUUID(),
    athleteId: client.user.id,
    authorId: crypto.randomUUID(),
    text: 'Go easier',
    createdAt: '2030-03-04T12:00:00Z',
  };
  await server.get(RecordStore).save(client.user.id, [{ collection: 'comment', data }]);
  await expect(client.save('comment', { ...data, text: 'Well done' })).rejects.toThrow('forbidden');
  const id = crypto.randomUUID();
  await client.save('comment', { ...data, id });
  expect((await stored(client, id))?.data?.authorId).toBe(client.user.id);
});

test("the server's own writes land whole or not at all", async () => {
  const client = await server.signIn();
  const sessions = [aSession(), aSession({ rpe: 0 })].map(
    (data) => ({ collection: 'session', data }) as const,
  );
  await expect(server.get(RecordStore).save(client.user.id, sessions)).rejects.toMatchObject({ status: 400 });
  expect(await client.records('session')).toEqual([]);
});

test('the epoch stays until a restore', async () => {
  const client = await server.signIn();
  const { epoch } = await client.push([]);
  expect((await client.pull()).epoch).toBe(epoch);
  await renewEpoch(server.get(Database).db);
  expect((await client.pull()).epoch).not.toBe(epoch);
});
