import { setTimeout } from 'node:timers/promises';
import { linkCoach, startTestServer } from '@multisport/api/testing';
import { knownWorkout, sessionOn, setOf } from '@multisport/shared/fixtures';
import { COLLECTIONS } from '@multisport/shared/records';
import { datesFrom, shiftDate } from '@multisport/shared/units';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { inheritFile } from '@/db/inherit-file';
import { readJournalEntries } from '@/db/queries';
import { appendJournal } from '@/db/statements';
import { deviceOn } from '@/testing/device';
import { sqliteFile } from '@/testing/sqlite-file';
import { BEGINNING } from './replica-state';

const MONDAY = '2030-03-04';
const DAY_MS = 86_400_000;
let server;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => server.clock.set(`${MONDAY}T06:00:00Z`));
afterEach(() => server.faults.clear());
afterAll(() => server.close());

async function signUp(profile = {}) {
  const account = await server.signIn();
  await account.save('user', Object.assign(account.user, { sports: ['run'], timeZone: 'UTC' }, profile));
  return account;
}

async function syncedDevice(account, file?) {
  const device = await deviceOn(server, account, { file });
  await device.sync();
  return device;
}

function recordRun(device, account, date, fields = {}) {
  const [id, routeId] = [crypto.randomUUID(), crypto.randomUUID()];
  const points = Array.from({ length: 50 }, (_, t) => ({ t, lat: 60 + t / 1e4, lng: 10 }));
  const route = { id: routeId, sessionId: id, points };
  device.put('session', sessionOn(date, 'run', { id, routeId, athleteId: account.user.id, ...fields }));
  device.put('route', route);
  return route;
}

async function assign(coach, athlete, dates) {
  const days = dates.map((date) => ({
    dayOffset: (Date.parse(date) - Date.parse(MONDAY)) / DAY_MS,
    workout: knownWorkout('R1'),
  }));
  const assignment = {
    id: crypto.randomUUID(),
    athleteIds: [athlete.user.id],
    date: MONDAY,
    program: { title: 'Base', days },
  };
  expect((await coach.request('POST', '/assignments', assignment)).status).toBe(200);
}

const comment = (coach, athlete, sessionId, text) =>
  coach.request('POST', `/athletes/${athlete.user.id}/comments`, {
    id: crypto.randomUUID(),
    sessionId,
    text,
  });

function watchCalls(device) {
  const calls = [];
  device.http.interceptors.request.use((request) => {
    calls.push(`${request.method} ${request.url}`);
    return request;
  });
  return calls;
}

/** After a relaunch the device holds what the server holds, with nothing left to send. */
async function expectInStep(device, account, except = []) {
  await device.relaunch();
  for (const collection of ['session', 'plannedWorkout'])
    await device.replica.loadFrom(collection, BEGINNING);
  for (const collection of Object.keys(COLLECTIONS).filter((name) => !except.includes(name))) {
    const stored = (await account.records(collection)).map((record) => [record.id, record]);
    expect(device.held(collection), collection).toEqual(Object.fromEntries(stored));
  }
  expect([...device.replica.state.outbox.values()]).toEqual([]);
}

async function expectRoutes(account, routes) {
  for (const route of routes)
    expect((await account.request('GET', `/routes/${route.id}`)).body).toEqual(route);
}

test("a phone that was offline for a month catches up, and loses none of its work or the coach's", async () => {
  const [coach, athlete] = [await signUp({ role: 'coach' }), await signUp()];
  await linkCoach(coach, athlete);
  const month = datesFrom(MONDAY, 30);
  await assign(coach, athlete, month);
  const phone = await syncedDevice(athlete);
  const plans = Object.values(phone.held('plannedWorkout')).sort((a, b) => a.date.localeCompare(b.date));
  const [reworded, removed, skipped, forgotten] = plans.slice(1);

  const edited = (plan) => ({
    id: plan.id,
    date: plan.date,
    isAssigned: true,
    before: { date: plan.date, workout: plan.templateSnapshot },
  });
  const items = [
    ...[reworded, skipped].map((plan) => ({
      ...edited(plan),
      workout: { ...plan.templateSnapshot, title: 'Reworded' },
    })),
    { ...edited(removed), workout: removed.templateSnapshot, isRemoved: true },
  ];
  const publish = { id: crypto.randomUUID(), draft: { weekStart: MONDAY, items } };
  expect((await coach.request('POST', `/athletes/${athlete.user.id}/publish`, publish)).body.changed).toBe(3);

  const routes = [];
  for (const plan of plans) {
    if (plan === skipped) phone.put('plannedWorkout', { ...plan, status: 'skipped' });
    else if (plan !== forgotten)
      routes.push(recordRun(phone, athlete, plan.date, { plannedWorkoutId: plan.id }));
    for (let reading = 0; reading < 20; reading++) {
      const weight = {
        userId: athlete.user.id,
        type: 'weight',
        value: 70 + reading,
        unit: 'kg',
        date: plan.date,
      };
      phone.put('measurement', { id: crypto.randomUUID(), ...weight });
    }
    await phone.relaunch();
    await server.passDays(1);
  }
  await server.runJob('mark-missed');
  await server.runJob('forget-expired-sign-ins');
  expect(new Set((await athlete.records('plannedWorkout')).map(({ status }) => status))).toEqual(
    new Set(['missed']),
  );
  await assign(coach, athlete, [shiftDate(MONDAY, 31)]);
  expect(JSON.stringify([...phone.replica.state.outbox.values()]), 'routes wait on disk').not.toContain(
    'points',
  );

  // The first contact is too poor for a route, which must not keep the plan from arriving.
  server.faults.add({ kind: 'dropReply', path: '/sync/push', times: 1 });
  server.faults.add({ kind: 'disconnect', path: '/routes' });
  for (let attempt = 0; attempt < 2; attempt++) await expect(phone.sync()).rejects.toThrow();
  const arrived = phone.held('plannedWorkout');
  expect(arrived[reworded.id]).toMatchObject({
    status: 'completed',
    templateSnapshot: { title: 'Reworded' },
  });
  expect(arrived[skipped.id]).toMatchObject({ status: 'skipped', templateSnapshot: { title: 'Reworded' } });
  expect([arrived[removed.id], arrived[forgotten.id].status]).toEqual([undefined, 'missed']);
  const countOf = (wanted) => Object.values(arrived).filter(({ status }) => status === wanted).length;
  expect([countOf('completed'), countOf('planned')]).toEqual([27, 1]);

  server.faults.clear();
  await phone.sync();
  await expectInStep(phone, athlete);
  await expectRoutes(athlete, routes);
  expect([(await athlete.records('session')).length, (await athlete.records('measurement')).length]).toEqual([
    28, 600,
  ]);
});

test('on a full disk a write stays in memory and is reported, and it lands by itself once there is room', async () => {
  const account = await signUp();
  const phone = await syncedDevice(account);
  await phone.replica.disk.flush();
  // SQLite raises a limit below the file's size to that size.
  await phone.file.execAsync('PRAGMA max_page_count = 1');
  const setsLogged = Array.from({ length: 600 }, () => setOf('deadlift', 5, 100));
  const session = sessionOn(MONDAY, 'gym', { athleteId: account.user.id, setsLogged });
  phone.replica.disk.write(appendJournal('player', [{ set: 1 }]));
  phone.put('session', session);
  expect(await phone.replica.disk.flush()).toBe(false);
  phone.replica.disk.write(appendJournal('player', [{ set: 2 }]));
  expect(await phone.replica.disk.flush()).toBe(false);
  expect(phone.replica.state.diskFailure).toBe('database or disk is full');
  expect(phone.held('session')).toEqual({ [session.id]: session });

  await phone.file.execAsync('PRAGMA max_page_count = 10000');
  await expect.poll(() => phone.replica.state.diskFailure, { timeout: 20_000 }).toBeUndefined();
  await phone.relaunch();
  expect(phone.held('session')).toEqual({ [session.id]: session });
  expect(phone.replica.state.outbox.size).toBe(1);
  expect(await readJournalEntries(phone.replica.disk, 'player')).toEqual([{ set: 1 }, { set: 2 }]);
});

test('a first pull runs at most one page ahead of a slow disk', async () => {
  const account = await signUp();
  const run = () => sessionOn(MONDAY, 'run', { id: crypto.randomUUID(), athleteId: account.user.id });
  for (let batch = 0; batch < 3; batch++) await account.save('session', ...Array.from({ length: 400 }, run));
  const phone = await deviceOn(server, account);
  const { runAsync } = phone.file;
  let unblock;
  const blocked = new Promise((resolve) => (unblock = resolve));
  phone.file.runAsync = async (sql, params) => {
    if (sql.includes('INTO records')) await blocked;
    return runAsync(sql, params);
  };
  const synced = phone.sync();
  await expect.poll(() => phone.replica.position.cursor).toBeGreaterThan(0);
  await setTimeout(300);
  expect(phone.replica.position.hasCaughtUp).toBe(false);
  unblock();
  await synced;
  expect(Object.keys(phone.held('session'))).toHaveLength(1200);
});

test('a record stays the same object when a pull returns it unchanged', async () => {
  const account = await signUp();
  const phone = await syncedDevice(account);
  phone.put('session', sessionOn(MONDAY, 'gym', { athleteId: account.user.id }));
  const written = phone.replica.state.records.session;
  await phone.sync();
  expect(phone.replica.state.records.session).toBe(written);
});

describe('after the server is restored from an older backup', () => {
  const rosterOf = async (coach) => (await coach.request('GET', '/roster')).body.map((row) => row.athleteId);

  test('devices bring back new, edited and deleted records, and upload only the routes that it lacks', async () => {
    const account = await signUp();
    const [phone, tablet] = [await syncedDevice(account), await syncedDevice(account)];
    const [kept, edited, deleted] = [1, 2, 3].map(() => recordRun(phone, account, MONDAY));
    await phone.sync();
    await tablet.sync();
    const backup = await server.backUp();
    server.clock.advance(DAY_MS);
    const added = recordRun(phone, account, MONDAY);
    phone.put('session', { ...phone.held('session')[edited.sessionId], notes: 'Windy' });
    phone.replica.edit([{ collection: 'session', id: deleted.sessionId, deleted: true }]);
    await phone.sync();
    const before = await account.records('session');

    await backup.restore();
    expect(await account.records('session')).not.toEqual(before);
    const calls = watchCalls(phone);
    // The tablet's older copies arrive both before and after the phone's.
    for (const device of [tablet, phone, tablet]) await device.sync();
    expect(new Set(await account.records('session'))).toEqual(new Set(before));
    await expectRoutes(account, [kept, edited, added]);
    expect(calls).toContain(`put /routes/${added.id}`);
    expect(calls).not.toContain(`put /routes/${kept.id}`);
    for (const device of [phone, tablet]) await expectInStep(device, account);
  });

  test.each([0, 1, 20])(
    'a device with %i unsent runs notices by its cursor a restore that was not marked',
    async (unsent) => {
      const account = await signUp();
      const phone = await syncedDevice(account);
      const backup = await server.backUp();
      const routes = [recordRun(phone, account, MONDAY)];
      await phone.sync();
      await backup.restore({ isMarked: false });
      routes.push(...Array.from({ length: unsent }, () => recordRun(phone, account, MONDAY)));
      await phone.sync();
      await expectInStep(phone, account);
      await expectRoutes(account, routes);
    },
  );

  test("a lost coach link goes, its workouts become the athlete's, and the coach's words do not", async () => {
    const [coach, athlete] = [await signUp({ role: 'coach' }), await signUp()];
    const phone = await syncedDevice(athlete);
    const backup = await server.backUp();
    await linkCoach(coach, athlete);
    await assign(coach, athlete, [shiftDate(MONDAY, 2)]);
    const { sessionId } = recordRun(phone, athlete, MONDAY);
    await phone.sync();
    await comment(coach, athlete, sessionId, 'Good run');
    await phone.sync();

    await backup.restore();
    await phone.sync();
    await expectInStep(phone, athlete, ['comment']);
    expect(phone.held('coachLink')).toEqual({});
    expect((await athlete.records('plannedWorkout')).map((plan) => plan.assignedBy)).toEqual([undefined]);
    expect(await athlete.records('comment')).toEqual([]);
    expect(Object.values(phone.held('comment'))).toMatchObject([
      { authorId: coach.user.id, text: 'Good run' },
    ]);
  });

  test.each(['athlete', 'coach'])("a link that had ended is ended again by the %s's device", async (side) => {
    const [coach, athlete] = [await signUp({ role: 'coach' }), await signUp()];
    const [other, later] = [await signUp(), await signUp()];
    for (const member of [athlete, other]) await linkCoach(coach, member);
    const phone = await syncedDevice({ coach, athlete }[side]);
    const backup = await server.backUp();
    await linkCoach(coach, later);
    for (const leaver of [athlete, later])
      await leaver.request('DELETE', `/links/${(await leaver.records('coachLink'))[0].id}`);
    await phone.sync();

    await backup.restore();
    expect(await rosterOf(coach)).toHaveLength(2);
    // The first try fails and the app is closed, by when the device has let go of its copy of the link.
    server.faults.add({ kind: 'fail', path: '/links/' });
    await expect(phone.sync()).rejects.toMatchObject({ status: 503 });
    server.faults.clear();
    await phone.replica.disk.flush();
    const reopened = await syncedDevice({ coach, athlete }[side], phone.file);
    expect(await rosterOf(coach)).toEqual([other.user.id]);
    expect(await athlete.records('coachLink')).toMatchObject([{ status: 'revoked' }]);
    const calls = watchCalls(reopened);
    await reopened.sync();
    expect(calls).toEqual(['get /sync/pull']);
  });

  test('a deleted coach whom the backup brings back loses the athlete again', async () => {
    const [coach, athlete] = [await signUp({ role: 'coach' }), await signUp()];
    await linkCoach(coach, athlete);
    const phone = await syncedDevice(athlete);
    const backup = await server.backUp();
    await coach.request('DELETE', '/account');
    await phone.sync();
    await backup.restore();
    expect(await rosterOf(coach)).toEqual([athlete.user.id]);
    await phone.sync();
    expect(await rosterOf(coach)).toEqual([]);
  });

  test('a device whose sign-in is newer than the backup sends everything once it signs in again', async () => {
    const { user } = await signUp();
    const backup = await server.backUp();
    const lost = await server.signIn(user.email);
    const phone = await syncedDevice(lost);
    const route = recordRun(phone, lost, MONDAY);
    await phone.sync();
    await backup.restore();
    await expect(phone.sync()).rejects.toMatchObject({ status: 401 });

    await phone.replica.disk.flush();
    const again = await server.signIn(user.email);
    await expectInStep(await syncedDevice(again, phone.file), again);
    await expectRoutes(again, [route]);
  });

  test('an account that is newer than the backup is rebuilt from its device, with its workout in progress', async () => {
    const backup = await server.backUp();
    const lost = await signUp({ displayName: 'Runner "one"' });
    const phone = await syncedDevice(lost);
    const routes = Array.from({ length: 30 }, () => recordRun(phone, lost, MONDAY));
    await phone.sync();
    routes.push(recordRun(phone, lost, MONDAY));
    phone.replica.disk.write(appendJournal('player', [{ athleteId: lost.user.id }]));
    await phone.replica.disk.flush();
    await backup.restore();

    const heir = await server.signIn(lost.user.email);
    const file = await sqliteFile();
    // Twice, as after a crash before the old file was deleted.
    for (let attempt = 0; attempt < 2; attempt++)
      await inheritFile({ file: phone.file, userId: lost.user.id }, { file, userId: heir.user.id });
    const renewed = await syncedDevice(heir, file);
    await expectInStep(renewed, heir);
    await expectRoutes(heir, routes);
    expect(await heir.records('session')).toHaveLength(31);
    expect(await heir.records('user')).toMatchObject([{ id: heir.user.id, displayName: 'Runner "one"' }]);
    expect(await readJournalEntries(renewed.replica.disk, 'player')).toEqual([{ athleteId: heir.user.id }]);
  });
});
