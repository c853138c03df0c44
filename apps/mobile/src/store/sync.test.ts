import { startTestServer } from '@multisport/api/testing';
import { knownWorkout, sessionOn } from '@multisport/shared/fixtures';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { deviceOn } from '@/testing/device';
import { BEGINNING } from './replica-state';
import { SyncLoop } from './sync-loop';

let server;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => server.faults.clear());
afterAll(() => server.close());

const deviceOf = (account, skewMs = 0) => deviceOn(server, account, { skewMs });

const weight = (account, id, value) => ({
  id,
  userId: account.user.id,
  type: 'weight',
  value,
  unit: 'kg',
  date: '2027-01-06',
});
const onServer = async (account, collection) =>
  Object.fromEntries((await account.records(collection)).map((record) => [record.id, record]));

test('three devices that write, lose connections, restart and retry at random converge with nothing lost', async () => {
  const deviceIndex = fc.nat(2);
  const action = fc.oneof(
    fc.record({
      device: deviceIndex,
      kind: fc.constantFrom('write', 'write', 'writeDuringSync', 'delete'),
      slot: fc.nat(5),
    }),
    fc.record({ device: deviceIndex, kind: fc.constantFrom('add', 'sync', 'relaunch') }),
    fc.record({
      device: deviceIndex,
      kind: fc.constantFrom('disconnect', 'dropReply', 'fail'),
      path: fc.constantFrom('/sync/push', '/sync/pull'),
    }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 40 }), async (actions) => {
      const account = await server.signIn();
      const devices = await Promise.all(
        [0, -3_600_000, 86_400_000].map((skewMs) => deviceOf(account, skewMs)),
      );
      await Promise.all(devices.map((device) => device.sync()));
      const slots = Array.from({ length: 6 }, () => crypto.randomUUID());
      const expected = {};

      for (const [value, { device: index, kind, slot, path }] of actions.entries()) {
        const device = devices[index];
        const id = slots[slot] ?? crypto.randomUUID();
        // Far more than the error of a corrected clock, so that the later write is the one that must win.
        server.clock.advance(60_000);
        const write = () => device.put('measurement', (expected[id] = weight(account, id, value)));
        if (kind === 'write' || kind === 'add') write();
        else if (kind === 'writeDuringSync')
          await Promise.all([device.sync(), Promise.resolve().then(write)]);
        else if (kind === 'delete') {
          device.replica.edit([{ collection: 'measurement', id, deleted: true }]);
          expected[id] = undefined;
        } else if (kind === 'relaunch') await device.relaunch();
        else {
          if (path) server.faults.add({ kind, path, times: 1 });
          await device.sync().catch(() => undefined);
          server.faults.clear();
        }
      }

      for (const device of [...devices, ...devices]) await device.sync();
      expect(await onServer(account, 'measurement')).toEqual(expected);
      for (const device of devices) {
        expect(device.held('measurement')).toEqual(expected);
        await device.relaunch();
        expect(device.held('measurement')).toEqual(expected);
        expect(device.replica.state.outbox.size).toBe(0);
      }
    }),
    { seed: 20270106, numRuns: 25 },
  );
});

test('case 20: a device whose clock reads 2100 does not freeze a record', async () => {
  const account = await server.signIn();
  const [wrong, right] = [await deviceOf(account, 73 * 365 * 86_400_000), await deviceOf(account)];
  const id = crypto.randomUUID();
  wrong.put('measurement', weight(account, id, 1));
  await wrong.sync();
  await right.sync();
  server.clock.advance(5000);
  right.put('measurement', weight(account, id, 2));
  await right.sync();
  await wrong.sync();
  expect(wrong.held('measurement')[id].value).toBe(2);
});

test('case 20: one bad record in 100 is kept with its reason, and can be fixed or discarded', async () => {
  const account = await server.signIn();
  const device = await deviceOf(account);
  const records = Array.from({ length: 100 }, (_, value) => weight(account, crypto.randomUUID(), value));
  for (const record of records)
    device.put('measurement', record.value === 50 ? { ...record, date: 'soon' } : record);
  await device.sync();
  await device.relaunch();
  expect(await account.records('measurement')).toHaveLength(99);
  expect([...device.replica.state.outbox.values()].map((entry) => entry.refusal)).toEqual([
    expect.stringContaining('date'),
  ]);

  device.put('measurement', records[50]);
  await device.sync();
  expect(await account.records('measurement')).toHaveLength(100);

  const fresh = weight(account, crypto.randomUUID(), 'heavy');
  device.put('measurement', { ...records[0], value: 'heavy' });
  device.put('measurement', fresh);
  await device.sync();
  for (const key of device.replica.state.outbox.keys()) device.replica.discard(key);
  await device.relaunch();
  expect(device.held('measurement')).toEqual(await onServer(account, 'measurement'));
  expect(device.held('measurement')[records[0].id].value).toBe(0);
});

test('launch loads recent Sessions; older ones come as summaries, and whole on demand', async () => {
  const account = await server.signIn();
  const device = await deviceOf(account);
  const setsLogged = [{ exerciseId: 'deadlift', setNo: 1, reps: 5, loadKg: 100, restTakenSec: 0 }];
  const sessionOf = (date) =>
    sessionOn(date, 'gym', {
      id: crypto.randomUUID(),
      athleteId: account.user.id,
      setsLogged,
      notes: 'Said "ok" \\ 💪',
    });
  const old = Array.from({ length: 1200 }, () => sessionOf('2020-03-01'));
  await account.save('session', sessionOf(new Date(server.clock.nowMs()).toISOString().slice(0, 10)));
  for (let from = 0; from < old.length; from += 400)
    await account.save('session', ...old.slice(from, from + 400));
  await device.sync();
  await device.relaunch();
  const { replica } = device;
  expect(replica.state.records.session.size).toBe(1);

  await replica.loadSummaries();
  expect(replica.state.olderSummaries.size).toBe(1200);
  expect(replica.state.olderSummaries.get(old[0].id)).toEqual({ ...old[0], setsLogged: undefined });

  const loading = replica.loadFrom('session', BEGINNING);
  replica.edit([{ collection: 'session', id: old[0].id, deleted: true }]);
  await loading;
  expect([replica.state.records.session.size, replica.state.olderSummaries.size]).toEqual([1200, 0]);
  expect(replica.state.records.session.get(old[1].id)).toEqual(old[1]);
});

test('fields and collections from a newer app are kept', async () => {
  const account = await server.signIn();
  const device = await deviceOf(account);
  const record = { ...weight(account, crypto.randomUUID(), 80), scale: { brand: 'any' } };
  await account.save('measurement', record);
  await device.sync();
  device.replica.adoptPulled(
    [{ collection: 'nutrition', id: record.id, updatedAt: 1, data: { kcal: 1 } }],
    device.replica.position,
  );
  await device.relaunch();
  device.put('measurement', { ...device.held('measurement')[record.id], value: 81 });
  await device.sync();
  expect(await account.records('measurement')).toEqual([{ ...record, value: 81 }]);
  expect(
    await device.file.getAllAsync("SELECT data FROM records WHERE collection = 'nutrition'", []),
  ).toEqual([{ data: '{"kcal":1}' }]);
});

test('a workout moved offline is not lost to the "missed" that the server derived meanwhile', async () => {
  const account = await server.signIn();
  const device = await deviceOf(account);
  const plan = {
    id: crypto.randomUUID(),
    athleteId: account.user.id,
    date: '2020-01-01',
    status: 'planned',
    templateSnapshot: knownWorkout('R1'),
  };
  device.put('plannedWorkout', plan);
  await device.sync();
  expect(device.held('plannedWorkout')[plan.id].status).toBe('missed');
  device.put('plannedWorkout', { ...plan, date: '2090-01-01' });
  await device.sync();
  expect(await account.records('plannedWorkout')).toEqual([{ ...plan, date: '2090-01-01' }]);
});

test('a route is uploaded after its Session', async () => {
  const account = await server.signIn();
  const device = await deviceOf(account);
  const session = sessionOn('2027-01-06', 'run', {
    id: crypto.randomUUID(),
    athleteId: account.user.id,
    routeId: crypto.randomUUID(),
  });
  const route = { id: session.routeId, sessionId: session.id, points: [{ t: 0, lat: 60, lng: 10 }] };
  device.put('route', route);
  device.put('session', session);
  await device.relaunch();
  await device.sync();
  expect((await account.request('GET', `/routes/${route.id}`)).body).toEqual(route);
});

test('a write starts a sync, which shows as offline while it fails and retries by itself', async () => {
  const account = await server.signIn();
  const device = await deviceOf(account);
  const loop = new SyncLoop(device);
  server.faults.add({ kind: 'fail', times: 1 });
  device.put('measurement', weight(account, crypto.randomUUID(), 80));
  const isOffline = [];
  device.replica.store.subscribe(
    (state, before) => state.isOffline !== before.isOffline && isOffline.push(state.isOffline),
  );
  await vi.waitFor(() => expect(isOffline).toEqual([true, false]), { timeout: 20_000 });
  await loop.stop();
  expect(await account.records('measurement')).toHaveLength(1);
});
