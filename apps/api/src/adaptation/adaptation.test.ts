import type { DailyMetric, PlannedWorkout, User, Workout } from '@multisport/shared/records';
import { acceptProposal, declineAdaptation } from '@multisport/shared/recovery';
import { shiftDate } from '@multisport/shared/units';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { Clock } from '../core/clock';
import { Mailer } from '../core/mailer';
import { SETTINGS, type Settings } from '../core/settings';
import { Database } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { type Server, startServer } from '../server';
import {
  askCoach,
  linkCoach,
  type ModelStandIn,
  startModelStandIn,
  startTestServer,
  Subscriptions,
  type TestClient,
  type TestServer,
} from '../testing';
import { aPlan, aSession } from '../testing/sample-records';
import { Adaptation } from './adaptation';

const TODAY = '2030-03-04';
const REPEATS: Workout = {
  sport: 'run',
  title: 'Track',
  blocks: [{ name: 'Main', repeats: 5, steps: [{ kind: 'interval', durationSec: 360, zone: 4 }] }],
};
const EASED = { blocks: [{ repeats: 4, steps: [{ zone: 3 }] }] };
let server: TestServer;
let model: ModelStandIn;

beforeAll(async () => {
  model = await startModelStandIn();
  server = await startTestServer({ settings: model.settings });
});
afterAll(() => Promise.all([server.close(), model.close()]));
beforeEach(() => {
  server.clock.set(`${TODAY}T09:00:00Z`);
  model.requests.length = 0;
});

async function proAthlete(profile: Partial<User> = {}): Promise<TestClient> {
  const client = await server.signIn();
  await client.save('user', { ...client.user, timeZone: 'UTC', ...profile });
  await server.get(Subscriptions).set(client.user.id);
  return client;
}

/** HRV 2 SD under its mean after 300 minutes of sleep, which is the last of these. */
async function sleepBadly(client: TestClient, date = TODAY): Promise<DailyMetric> {
  const metrics = [55, 60, 65, 50].map((hrvMs, at) => ({
    id: crypto.randomUUID(),
    userId: client.user.id,
    source: 'polar',
    date: shiftDate(date, at - 3),
    hrvMs,
    sleepMin: 300,
  }));
  await client.save('dailyMetric', ...metrics);
  return metrics[3] as DailyMetric;
}

const schedule = (client: TestClient, fields: Partial<PlannedWorkout> = {}): Promise<void> =>
  client.save('plannedWorkout', aPlan({ templateSnapshot: REPEATS, ...fields }));
const planOf = async (client: TestClient): Promise<PlannedWorkout> =>
  (await client.records('plannedWorkout'))[0] as PlannedWorkout;

describe("an athlete's own workout", () => {
  it('acceptance 5: adapts when the data arrives, three runs equal one, and Revert is final', async () => {
    const athlete = await proAthlete();
    await schedule(athlete);
    const night = await sleepBadly(athlete);
    const adapted = await planOf(athlete);
    expect(adapted).toMatchObject({
      status: 'adapted',
      templateSnapshot: EASED,
      originalSnapshot: REPEATS,
      adaptedReason: expect.stringContaining('Readiness is 19'),
    });
    expect(await athlete.records('dailyMetric')).toContainEqual({ ...night, readiness: 19 });

    const { cursor } = await athlete.pull();
    for (let run = 0; run < 3; run += 1)
      await server.get(Database).db.transaction((tx) => server.get(Adaptation).adapt(athlete.user, tx));
    expect((await athlete.pull(cursor)).changes).toEqual([]);

    await athlete.save('plannedWorkout', declineAdaptation(adapted));
    await athlete.save('dailyMetric', { ...night, sleepMin: 200 });
    expect(await planOf(athlete)).toMatchObject({ status: 'planned', templateSnapshot: REPEATS });
    expect(model.requests).toEqual([]);
  });

  it('goes back to the original when the night is rescored', async () => {
    const athlete = await proAthlete();
    await schedule(athlete);
    await athlete.save('dailyMetric', { ...(await sleepBadly(athlete)), hrvMs: 60, sleepMin: 480 });
    expect(await planOf(athlete)).toEqual({
      id: expect.any(String),
      athleteId: athlete.user.id,
      date: TODAY,
      status: 'planned',
      templateSnapshot: REPEATS,
    });
  });

  it('is left alone once completed or started, and on the free tier', async () => {
    const [done, started, free] = [await proAthlete(), await proAthlete(), await server.signIn()];
    await done.save('session', aSession({ startAt: `${TODAY}T07:00:00Z` }));
    for (const athlete of [done, started, free]) {
      await schedule(athlete, athlete === started ? { startedOn: TODAY } : {});
      await sleepBadly(athlete);
      expect((await planOf(athlete)).templateSnapshot).toEqual(REPEATS);
    }
    await server.get(Subscriptions).set(free.user.id);
    expect((await planOf(free)).status).toBe('adapted');
  });
});

describe("a coach's workout", () => {
  let coach: TestClient;
  let athlete: TestClient;
  let proposed: PlannedWorkout;
  const answer = async (isAccepted: boolean): Promise<number> =>
    (await coach.request('POST', `/athletes/${athlete.user.id}/plans/${proposed.id}/answer`, { isAccepted }))
      .status;

  beforeEach(async () => {
    [coach, athlete] = [await proAthlete({ role: 'coach' }), await proAthlete()];
    await linkCoach(coach, athlete);
    await coach.request('POST', '/assignments', {
      id: crypto.randomUUID(),
      athleteIds: [athlete.user.id],
      date: TODAY,
      template: REPEATS,
    });
    await sleepBadly(athlete);
    proposed = await planOf(athlete);
  });

  it('gets a proposal, which the athlete can accept before the coach answers', async () => {
    expect(proposed).toMatchObject({
      status: 'planned',
      templateSnapshot: REPEATS,
      proposal: { workout: EASED },
    });
    expect((await coach.request('GET', '/roster')).body).toMatchObject([{ readiness: 19 }]);
    await athlete.save('plannedWorkout', acceptProposal(proposed));
    expect(await answer(false)).toBe(409);
    expect(await planOf(athlete)).toMatchObject({ status: 'adapted', templateSnapshot: EASED });
  });

  it('stays as written once the coach has declined', async () => {
    expect(await answer(false)).toBeLessThan(300);
    await athlete.save('plannedWorkout', acceptProposal(proposed));
    expect(await planOf(athlete)).toMatchObject({ status: 'planned', templateSnapshot: REPEATS });
    expect(await planOf(athlete)).not.toHaveProperty('proposal');
  });

  it('loses its proposal at midnight', async () => {
    server.clock.set(`${shiftDate(TODAY, 1)}T00:00:00Z`);
    await server.runJob('mark-missed');
    expect(await planOf(athlete)).not.toHaveProperty('proposal');
  });

  it('gives insights to their Pro coach and to nobody else', async () => {
    await athlete.save(
      'dailyMetric',
      ...[8, 9, 10].map((ago) => ({
        id: crypto.randomUUID(),
        userId: athlete.user.id,
        source: 'polar',
        date: shiftDate(TODAY, -ago),
        sleepMin: 450,
      })),
    );
    const path = `/athletes/${athlete.user.id}/insights`;
    expect((await coach.request('GET', path)).body).toEqual([
      { about: 'sleepMin', trend: 'down', recent: 300, usual: 450 },
    ]);
    expect((await (await proAthlete()).request('GET', path)).status).toBe(403);
  });
});

describe('05:00', () => {
  let second: Server;
  beforeAll(async () => {
    const shared = server.get(Database);
    const database = { ...shared, listen: shared.listen, close: async () => undefined };
    second = await startServer({
      settings: server.get<Settings>(SETTINGS),
      database,
      clock: server.get(Clock),
      mailer: server.get(Mailer),
    });
  });
  afterAll(() => second.close());

  // Los Angeles changes its clocks on 10 March 2030, and Auckland on 7 April.
  it.each([
    ['America/Los_Angeles', ['2030-03-09T05:00-08:00', '2030-03-10T05:00-07:00']],
    ['Asia/Kolkata', ['2030-03-20T05:00+05:30', '2030-03-21T05:00+05:30']],
    ['Pacific/Auckland', ['2030-04-06T05:00+13:00', '2030-04-07T05:00+12:00']],
  ])('runs once a day in %s, with two servers', async (timeZone, mornings) => {
    const athlete = await proAthlete({ timeZone });
    const runsAt = async (instantMs: number): Promise<number> => {
      server.clock.set(instantMs);
      const ranFor = await Promise.all([
        server.get(Adaptation).runMornings(),
        second.app.get(Adaptation).runMornings(),
      ]);
      return ranFor.flat().filter((id) => id === athlete.user.id).length;
    };
    for (const morningMs of mornings.map(Date.parse)) {
      expect([
        await runsAt(morningMs - 900_000),
        await runsAt(morningMs),
        await runsAt(morningMs + 900_000),
      ]).toEqual([0, 1, 0]);
    }
  });

  it('is caught up at start', async () => {
    const athlete = await proAthlete();
    await schedule(athlete, { date: '2030-05-01' });
    await sleepBadly(athlete, '2030-05-01');
    server.clock.set('2030-05-01T11:00:00Z');
    expect((await planOf(athlete)).status).toBe('planned');
    const jobs = second.app.get(Jobs);
    // Left off the real timetable, which would go on to run during the other tests.
    vi.spyOn(Reflect.get(jobs, 'boss'), 'schedule').mockResolvedValue(undefined);
    await jobs.startTimetable();
    expect((await planOf(athlete)).status).toBe('adapted');
  });
});

describe('words', () => {
  it('come from the model, which gets the last 7 days and nothing personal', async () => {
    const athlete = await proAthlete({ allowsLanguageModel: true });
    model.script.push({ chunks: ['A short night, ', 'so go gently.'] });
    await athlete.save(
      'session',
      aSession({ startAt: '2030-03-01T07:00:00Z', notes: 'Private' }),
      aSession({ startAt: '2030-02-20T07:00:00Z' }),
    );
    await schedule(athlete);
    await athlete.save('dailyMetric', { ...(await sleepBadly(athlete)), restingHr: 50 });
    await vi.waitFor(
      async () =>
        expect(await planOf(athlete)).toMatchObject({
          adaptedReason: 'A short night, so go gently.',
          templateSnapshot: EASED,
        }),
      40_000,
    );
    const sent = model.requests.join();
    expect(JSON.parse(JSON.parse(sent).messages[1].content)).toMatchObject({
      dailyMetrics: [{ hrvMs: 55 }, {}, {}, { sleepMin: 300 }],
      sessions: [{ date: '2030-03-01' }],
    });
    for (const personal of ['Private', athlete.user.email]) expect(sent).not.toContain(personal);
  });

  it("stay the rules' own when the model fails", async () => {
    const athlete = await proAthlete();
    await schedule(athlete);
    await sleepBadly(athlete);
    await athlete.save('user', { ...athlete.user, allowsLanguageModel: true });
    const { id, adaptedReason } = await planOf(athlete);
    model.script.push({ chunks: ['Half a'], end: 'close' });
    await server.runJob('word-adaptation', { userId: athlete.user.id, planId: id, reason: adaptedReason });
    expect([model.requests.length, (await planOf(athlete)).adaptedReason]).toEqual([1, adaptedReason]);
  });

  it.each([true, false])(
    'answer the chat from the same data (model allowed: %s)',
    async (allowsLanguageModel) => {
      const athlete = await proAthlete();
      await schedule(athlete);
      await sleepBadly(athlete);
      await athlete.save('user', { ...athlete.user, allowsLanguageModel });
      expect((await askCoach(athlete, 'How recovered am I?')).text).toMatch(
        /^Readiness is 19: HRV 50 ms against a usual 60, 5:00 h of sleep/,
      );
      expect((await askCoach(athlete, "Adjust today's workout")).text).toContain('Track is adapted');
    },
  );
});
