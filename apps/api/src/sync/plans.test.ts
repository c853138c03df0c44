import type { PlannedWorkout } from '@multisport/shared/records';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, type TestClient, type TestServer } from '../testing';
import { aPlan, aSession } from '../testing/sample-records';
import { RecordStore, type RecordWrite } from './record-store';

let server: TestServer;
let athlete: TestClient;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2030-03-04T15:00:00Z');
  athlete = await server.signIn();
  await athlete.save('user', { ...athlete.user, timeZone: 'America/New_York' });
});

const planNow = ({ id }: PlannedWorkout) =>
  server.get(RecordStore).get(athlete.user.id, 'plannedWorkout', id);

describe('status', () => {
  test('a Session completes its plan in either order, and moving or deleting it reopens the plan', async () => {
    const [plan, session] = [aPlan(), aSession()];
    await athlete.save('session', session);
    await athlete.save('plannedWorkout', plan);
    expect(await planNow(plan)).toMatchObject({ status: 'completed', sessionId: session.id });

    await athlete.save('session', { ...session, startAt: '2030-03-03T12:00:00Z' });
    expect((await planNow(plan))?.status).toBe('planned');
    await athlete.save('session', session);
    expect((await planNow(plan))?.status).toBe('completed');
    await athlete.push([athlete.change('session', session.id)]);
    expect(await planNow(plan)).toEqual({ ...plan, athleteId: athlete.user.id });
  });

  test("a Session of another day that names a plan takes it, and frees that day's Session for the next", async () => {
    const plans = [aPlan(), aPlan()].sort((a, b) => a.id.localeCompare(b.id)) as [
      PlannedWorkout,
      PlannedWorkout,
    ];
    const [onTheDay, early] = [
      aSession(),
      aSession({ startAt: '2030-03-02T12:00:00Z', durationSec: 60, plannedWorkoutId: plans[0].id }),
    ];
    await athlete.save('plannedWorkout', ...plans);
    await athlete.save('session', onTheDay);
    await athlete.save('session', early);
    expect(
      (await athlete.records('plannedWorkout')).map(({ id, sessionId }) => [id, sessionId]).sort(),
    ).toEqual([
      [plans[0].id, early.id],
      [plans[1].id, onTheDay.id],
    ]);
  });

  test('a Session whose plan is deleted completes its own day’s, until that is undone', async () => {
    const [named, onTheDay] = [aPlan({ date: '2030-03-06' }), aPlan()];
    const session = aSession({ plannedWorkoutId: named.id });
    await athlete.save('plannedWorkout', named, onTheDay);
    await athlete.save('session', session);
    expect((await planNow(onTheDay))?.status).toBe('planned');
    await athlete.push([athlete.change('plannedWorkout', named.id)]);
    expect((await planNow(onTheDay))?.sessionId).toBe(session.id);
    await athlete.save('plannedWorkout', named);
    expect([(await planNow(named))?.status, (await planNow(onTheDay))?.status]).toEqual([
      'completed',
      'planned',
    ]);
  });

  test('a device cannot claim a completion', async () => {
    const plan = aPlan({ status: 'completed', sessionId: crypto.randomUUID() });
    await athlete.save('plannedWorkout', plan);
    expect(await planNow(plan)).toEqual(aPlan({ id: plan.id, athleteId: athlete.user.id }));
  });

  test("a plan is missed at the athlete's midnight, which does not beat a move made offline before it", async () => {
    const plan = aPlan();
    const created = athlete.change('plannedWorkout', plan.id, plan);
    await athlete.push([created]);
    const { cursor } = await athlete.pull();

    server.clock.set('2030-03-05T04:59:00Z');
    const moved = athlete.change('plannedWorkout', plan.id, { ...plan, date: '2030-03-06' });
    await server.runJob('mark-missed');
    expect((await athlete.pull(cursor)).changes).toEqual([]);

    server.clock.set('2030-03-05T05:00:00Z');
    await server.runJob('mark-missed');
    expect((await athlete.pull(cursor)).changes).toMatchObject([
      { updatedAt: created.updatedAt, data: { status: 'missed' } },
    ]);

    await athlete.push([moved]);
    expect(await planNow(plan)).toMatchObject({ date: '2030-03-06', status: 'planned' });
  });

  test('a late Session completes a missed plan, and a skipped plan is never missed', async () => {
    const [late, skipped] = [aPlan({ date: '2030-03-01' }), aPlan({ date: '2030-03-02', status: 'skipped' })];
    await athlete.save('plannedWorkout', late, skipped);
    expect((await planNow(late))?.status).toBe('missed');
    await athlete.save('session', aSession({ startAt: '2030-03-01T12:00:00Z' }));
    await server.runJob('mark-missed');
    expect([await planNow(late), await planNow(skipped)]).toMatchObject([
      { status: 'completed' },
      { status: 'skipped' },
    ]);
  });

  test('a new time zone moves midnight', async () => {
    const plan = aPlan();
    await athlete.save('plannedWorkout', plan);
    await athlete.save('user', { ...athlete.user, timeZone: 'Pacific/Auckland' });
    expect((await planNow(plan))?.status).toBe('missed');
  });
});

describe("a coach's plan", () => {
  const coachId = crypto.randomUUID();
  const asCoach = (write: RecordWrite) =>
    server.get(RecordStore).save(athlete.user.id, [write], { author: { kind: 'coach', coachId } });
  const assign = (data: PlannedWorkout) => asCoach({ collection: 'plannedWorkout', data });
  const derive = (data: PlannedWorkout) =>
    server.get(RecordStore).save(athlete.user.id, [{ collection: 'plannedWorkout', data }], {
      author: { kind: 'derived', by: 'test' },
    });

  test.each(['before', 'after'])(
    "keeps an offline skip that arrives %s the coach's later edit",
    async (order) => {
      const plan = aPlan({ assignedBy: coachId });
      await assign(plan);
      const skip = athlete.change('plannedWorkout', plan.id, {
        ...plan,
        status: 'skipped',
        skipReason: 'Ill',
      });
      server.clock.advance(60_000);
      if (order === 'before') await athlete.push([skip]);
      await assign({ ...plan, date: '2030-03-07' });
      if (order === 'after') await athlete.push([skip]);
      expect(await planNow(plan)).toMatchObject({ date: '2030-03-07', status: 'skipped', skipReason: 'Ill' });

      await athlete.save('plannedWorkout', plan);
      expect(await planNow(plan)).toEqual({ ...plan, athleteId: athlete.user.id, date: '2030-03-07' });
    },
  );

  test('cannot be moved, rewritten, taken over or deleted by the athlete', async () => {
    const plan = aPlan({ assignedBy: coachId, athleteId: athlete.user.id });
    await assign(plan);
    const templateSnapshot = { ...plan.templateSnapshot, title: 'Nap' };
    await athlete.save('plannedWorkout', {
      ...plan,
      date: '2030-04-01',
      templateSnapshot,
      assignedBy: undefined,
    });
    const { rejected } = await athlete.push([athlete.change('plannedWorkout', plan.id)]);
    expect(rejected).toMatchObject([{ code: 'forbidden' }]);
    expect(rejected[0]?.current?.data).toEqual(plan);
  });

  test('is not brought back by a skip once the coach has removed it', async () => {
    const plan = aPlan();
    await assign(plan);
    await asCoach({ collection: 'plannedWorkout', id: plan.id, deleted: true });
    server.clock.advance(60_000);
    const { rejected } = await athlete.push([
      athlete.change('plannedWorkout', plan.id, { ...plan, status: 'skipped' }),
    ]);
    expect(rejected).toMatchObject([{ code: 'forbidden', current: { deleted: true } }]);
  });

  test('lets the athlete accept a proposal and revert it', async () => {
    const plan = aPlan({ assignedBy: coachId, athleteId: athlete.user.id });
    const easier = { ...plan.templateSnapshot, title: 'Easier run' };
    await assign(plan);
    await derive({ ...plan, proposal: { workout: easier, reason: 'Short sleep' } });

    const adapted = { ...plan, templateSnapshot: easier, originalSnapshot: plan.templateSnapshot };
    await athlete.save('plannedWorkout', adapted);
    expect(await planNow(plan)).toEqual({ ...adapted, status: 'adapted', adaptedReason: 'Short sleep' });
    await athlete.save('plannedWorkout', { ...plan, adaptationDeclined: true });
    expect(await planNow(plan)).toEqual({ ...plan, adaptationDeclined: true });
  });

  test("becomes the athlete's own when it is released, and the coach can then no longer change it", async () => {
    const plan = aPlan();
    await assign(plan);
    await derive(plan);
    server.clock.advance(1000);
    await athlete.save('plannedWorkout', { ...plan, date: '2030-03-09' });
    await expect(assign(plan)).rejects.toMatchObject({ status: 403 });
    expect((await planNow(plan))?.date).toBe('2030-03-09');
  });
});
