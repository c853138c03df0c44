import type { Source } from '@multisport/shared/connections';
import type { Route } from '@multisport/shared/records';
import { datesFrom } from '@multisport/shared/units';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { SETTINGS, type Settings } from '../core/settings';
import { Database } from '../db/database';
import {
  type ProviderStandIn,
  startProviderStandIn,
  startTestServer,
  Subscriptions,
  type TestClient,
  type TestServer,
} from '../testing';
import { aPlan } from '../testing/sample-records';
import { authorizedCall } from './authorized-call';
import { Connections } from './connections';
import { intervalsConnector } from './connectors/intervals';
import { GrantRefused } from './provider-http';
import { Syncer } from './syncer';
import { connections } from './tables';
import type { Member } from './testing/provider-stand-in';
import { intervalsRun, polarRun, whoopRecovery, whoopRun, whoopSleep } from './testing/samples';

const TODAY = '2030-03-04';
const HOUR_MS = 3_600_000;
let server: TestServer;
let providers: ProviderStandIn;
let athlete: TestClient;
let member: Member;

async function proAthlete(): Promise<TestClient> {
  const client = await server.signIn();
  await server.get(Subscriptions).set(client.user.id);
  return client;
}

beforeAll(async () => {
  providers = await startProviderStandIn();
  server = await startTestServer({ settings: { ...providers.settings, PROVIDER_TIMEOUT_SEC: '120' } });
});
afterAll(() => Promise.all([server.close(), providers.close()]));
beforeEach(async () => {
  await server.get(Database).db.delete(connections);
  server.clock.set(`${TODAY}T09:00:00Z`);
  athlete = await proAthlete();
  member = providers.join();
});

/** Follows the redirects as a browser does, up to the app. */
async function signInAt(provider: string, returnTo = 'web'): Promise<URL> {
  let { url } = (
    await athlete.request<{ url: string }>('POST', `/connections/${provider}/authorize`, { returnTo })
  ).body;
  for (let hop = 0; hop < 2; hop += 1)
    url = (await fetch(url, { redirect: 'manual' })).headers.get('location') ?? '';
  return new URL(url, server.url);
}

async function connect(provider: string, client = athlete, { apiKey } = member): Promise<void> {
  const reply =
    provider === 'intervals'
      ? await client.request('POST', '/connections/intervals', { apiKey: ` ${apiKey}\n` })
      : await client.request(
          'POST',
          '/connections/grants',
          Object.fromEntries((await signInAt(provider)).searchParams),
        );
  expect(reply).toMatchObject({ status: 200, body: { provider, status: 'connected' } });
  await server.get(Syncer).idle();
}

const sync = async (provider: string): Promise<Source> =>
  (await athlete.request<Source>('POST', `/connections/${provider}/sync`)).body;

async function runTimetableAfter(ms: number): Promise<void> {
  server.clock.advance(ms);
  await server.runJob('sync-connections');
  await server.get(Syncer).idle();
}

describe('intervals.icu', () => {
  it('acceptance 7: an activity returned twice and synced twice is one Session, which completes its plan', async () => {
    await athlete.save('plannedWorkout', aPlan());
    const run = intervalsRun(TODAY, { stream_types: ['time', 'latlng', 'heartrate'] });
    member.intervals.activities.push(run, run, {
      id: '91',
      start_date_local: `${TODAY}T05:00:00`,
      source: 'STRAVA',
    });
    member.intervals.streams.push(
      { type: 'time', data: [0, 1] },
      { type: 'latlng', data: [48.1, 48.10003], data2: [11.5, 11.5] },
      { type: 'heartrate', data: [98, null] },
    );
    member.intervals.intervals.push({ type: 'WORK', start_index: 0, elapsed_time: 300, distance: 1000 });
    await connect('intervals');
    const { cursor } = await athlete.pull();
    expect(await sync('intervals')).toMatchObject({
      status: 'connected',
      lastSyncAt: expect.stringContaining(TODAY),
    });

    expect((await athlete.pull(cursor)).changes.map(({ collection }) => collection)).toEqual([
      'deviceConnection',
    ]);
    const sessions = await athlete.records('session');
    expect(sessions).toMatchObject([
      {
        sport: 'run',
        source: 'device',
        durationSec: 2700,
        loadScore: 270,
        deviceName: 'Garmin Forerunner 265',
        laps: [{ distanceM: 1000 }],
      },
    ]);
    expect((await athlete.request<Route>('GET', `/routes/${sessions[0]?.routeId}`)).body.points).toEqual([
      { t: 0, lat: 48.1, lng: 11.5, hr: 98 },
      { t: 1, lat: 48.10003, lng: 11.5 },
    ]);
    expect(await athlete.records('plannedWorkout')).toMatchObject([{ status: 'completed' }]);
  });

  it('backfills 90 days in pages, then looks back a week and takes a rescored night', async () => {
    member.intervals.activities.push(
      ...['2029-11-01', '2029-12-10', '2030-01-20', '2030-02-03', '2030-02-04'].map((date) =>
        intervalsRun(date),
      ),
    );
    const night = { id: '2030-03-03', hrv: 9000, restingHR: 50, tempRestingHR: true, sleepSecs: 26_400 };
    member.intervals.wellness.push(night, { id: TODAY, hrv: null, ctl: 48 });
    await connect('intervals');
    expect(await athlete.records('session')).toHaveLength(4);
    expect(await athlete.records('dailyMetric')).toEqual([
      { id: expect.any(String), userId: athlete.user.id, date: night.id, source: 'intervals', sleepMin: 440 },
    ]);

    night.hrv = 62;
    member.calls.length = 0;
    await runTimetableAfter(HOUR_MS / 2);
    expect(member.calls).toEqual([]);
    await runTimetableAfter(HOUR_MS);
    expect(member.calls.map((call) => /oldest=([\d-]+)/.exec(call)?.[1])).toEqual([
      '2030-02-25',
      '2030-02-25',
    ]);
    expect(await athlete.records('dailyMetric')).toMatchObject([{ hrvMs: 62, hrvMethod: 'rmssd' }]);
  });

  it.each([403, 404, 422])('keeps an activity whose streams answer %d', async (status) => {
    member.intervals.activities.push(intervalsRun(TODAY, { stream_types: ['time'] }));
    member.faults.push({ status, path: 'streams' });
    await connect('intervals');
    expect(await athlete.records('session')).toMatchObject([{ distanceM: 9000 }]);
    expect(await athlete.records('deviceConnection')).toMatchObject([{ status: 'connected' }]);
  });

  it('refuses a wrong key and connects nothing', async () => {
    expect(await athlete.request('POST', '/connections/intervals', { apiKey: 'wrong' })).toMatchObject({
      status: 400,
      body: { error: { code: 'provider_refused' } },
    });
    expect(await athlete.records('deviceConnection')).toEqual([]);
  });

  it("leaves Oura's nights where they are", async () => {
    member.intervals.wellness.push({ id: TODAY, hrv: 60 });
    await athlete.request('POST', '/connections/intervals', { apiKey: member.apiKey, healthDevice: 'oura' });
    expect(await sync('intervals')).toHaveProperty('lastSyncAt');
    expect(await athlete.records('dailyMetric')).toEqual([]);
  });
});

describe('WHOOP', () => {
  it('reads every page, files a night under its waking date and waits for what is unscored', async () => {
    const dates = datesFrom('2030-02-01', 30);
    const pending = whoopRun(TODAY, { score_state: 'PENDING_SCORE', score: undefined });
    member.whoop.sleep.push(
      ...dates.map((date) => whoopSleep(date)),
      whoopSleep('2030-01-20', { nap: true }),
      whoopSleep('2030-01-21', { score_state: 'UNSCORABLE', score: undefined }),
    );
    member.whoop.recovery.push(
      ...dates.map((date, at) =>
        whoopRecovery(date, at === 0 ? { score_state: 'PENDING_SCORE', score: undefined } : {}),
      ),
    );
    member.whoop.workout.push(pending);
    await connect('whoop');
    const metrics = (await athlete.records('dailyMetric')).sort((a, b) => a.date.localeCompare(b.date));
    expect(metrics.map(({ date }) => date)).toEqual(datesFrom('2030-02-02', 30));
    expect(metrics.slice(0, 2).map(({ sleepMin, hrvMs }) => [sleepMin, hrvMs])).toEqual([
      [450, undefined],
      [450, 63.4],
    ]);
    expect(await athlete.records('session')).toEqual([]);

    Object.assign(pending, whoopRun(TODAY));
    await sync('whoop');
    expect(await athlete.records('session')).toMatchObject([{ sport: 'run', avgHr: 148, durationSec: 2700 }]);
  });

  it('refreshes one at a time, with each rotated token, ahead of expiry and on a 401', async () => {
    await connect('whoop');
    server.clock.advance(2 * HOUR_MS);
    const together = await Promise.all([sync('whoop'), sync('whoop'), sync('whoop')]);
    member.accessToken = 'ended early';
    expect([...together, await sync('whoop')].map(({ status }) => status)).toEqual(
      Array(4).fill('connected'),
    );
    expect(member.calls.filter((call) => call.endsWith('refresh_token'))).toHaveLength(2);
  });

  it('keeps tokens from the app and unreadable in the database', async () => {
    await connect('whoop');
    const rows = await server.get(Database).db.select().from(connections);
    const decoded = rows.flatMap(({ sealedGrant }) =>
      sealedGrant?.split('.').map((part) => Buffer.from(part, 'base64url').toString()),
    );
    const seen = JSON.stringify([
      rows,
      decoded,
      await athlete.pull(),
      await athlete.request('GET', '/connections'),
    ]);
    for (const token of [member.accessToken, member.refreshToken]) expect(seen).not.toContain(token);
  });

  it('lets only the user who started a sign-in finish it, once and within ten minutes', async () => {
    const back = await signInAt('whoop', 'phone');
    const finish = async (client: TestClient, { searchParams } = back): Promise<number> =>
      (await client.request('POST', '/connections/grants', Object.fromEntries(searchParams))).status;
    expect(back.href).toMatch(/^multisport:\/\/connections\?/);
    expect([await finish(await proAthlete()), await finish(athlete), await finish(athlete)]).toEqual([
      400, 200, 400,
    ]);
    await server.get(Syncer).idle();
    const late = await signInAt('whoop');
    server.clock.advance(HOUR_MS);
    expect(await finish(athlete, late)).toBe(400);
  });
});

describe('Polar', () => {
  it('takes empty replies, then nights and an exercise with its samples', async () => {
    member.polar.isRegistered = true;
    await connect('polar');
    expect(await athlete.records('deviceConnection')).toMatchObject([
      { status: 'connected', lastSyncAt: expect.any(String) },
    ]);

    member.polar.nights.push({
      date: TODAY,
      light_sleep: 15_000,
      deep_sleep: 5400,
      rem_sleep: 6000,
      sleep_score: 80,
    });
    member.polar.recharges.push({
      date: TODAY,
      heart_rate_avg: 52,
      beat_to_beat_avg: 1154,
      heart_rate_variability_avg: 61,
    });
    const samples = [
      { 'recording-rate': 1, 'sample-type': '0', data: '98,null' },
      { 'recording-rate': 1, 'sample-type': '1', data: '18,18' },
    ];
    member.polar.exercises.push(
      { id: 'broken' },
      polarRun(TODAY, { samples, route: [{ latitude: 60.2, longitude: 24.9, time: 'PT0S' }] }),
    );
    await sync('polar');
    const sessions = await athlete.records('session');
    expect(await athlete.records('dailyMetric')).toMatchObject([
      { hrvMs: 61, restingHr: 52, sleepMin: 440, sleepScore: 80 },
    ]);
    expect(sessions).toMatchObject([{ sport: 'run', startAt: `${TODAY}T06:30:00.000Z`, durationSec: 2711 }]);
    expect((await athlete.request<Route>('GET', `/routes/${sessions[0]?.routeId}`)).body.points).toEqual([
      { t: 0, lat: 60.2, lng: 24.9, hr: 98, speed: 5 },
      { t: 1, speed: 5 },
    ]);
  });

  it('case 19: a run from two sources counts once, also after reconnecting', async () => {
    member.polar.exercises.push(polarRun(TODAY));
    member.intervals.activities.push(intervalsRun(TODAY));
    for (const provider of ['polar', 'intervals', 'polar']) await connect(provider);
    expect(await athlete.records('session')).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each(['intervals', 'polar', 'whoop'])(
    'acceptance 11: access revoked at %s shows as expired until it is given again',
    async (provider) => {
      await connect(provider);
      member.isRevoked = true;
      await runTimetableAfter(2 * HOUR_MS);
      expect(await athlete.records('deviceConnection')).toMatchObject([{ provider, status: 'expired' }]);
      member.isRevoked = false;
      await connect(provider);
      expect(await athlete.records('deviceConnection')).toMatchObject([{ provider, status: 'connected' }]);
    },
  );

  it('waits out a 429, even when asked to sync', async () => {
    await connect('whoop');
    member.faults.push({ status: 429, headers: { 'x-ratelimit-reset': '900' } });
    expect(await sync('whoop')).toMatchObject({
      status: 'connected',
      problem: expect.stringContaining('busy'),
    });
    member.calls.length = 0;
    await sync('whoop');
    await runTimetableAfter(10 * 60_000);
    expect(member.calls).toEqual([]);
    await runTimetableAfter(6 * 60_000);
    expect(member.calls).toHaveLength(3);
  });

  it('backs off after each 500, keeps what had arrived and then finishes the backfill', async () => {
    member.intervals.wellness.push({ id: TODAY, hrv: 60 });
    member.intervals.activities.push(intervalsRun('2030-01-01'));
    member.faults.push({ status: 500, path: 'activities' }, { status: 503 });
    await connect('intervals');
    expect(await athlete.records('dailyMetric')).toHaveLength(1);
    const statuses = [];
    for (const minutes of [3, 3, 3]) {
      await runTimetableAfter(minutes * 60_000);
      statuses.push((await athlete.records('deviceConnection'))[0]?.status);
    }
    expect(statuses).toEqual(['error', 'error', 'connected']);
    expect(await athlete.records('session')).toHaveLength(1);
  });

  it('syncs the others while one connection hangs', async () => {
    const [other, otherMember] = [await proAthlete(), providers.join()];
    await connect('intervals');
    await connect('intervals', other, otherMember);
    let answer = (): void => undefined;
    member.faults.push({ status: 504, after: new Promise<void>((resolve) => (answer = resolve)) });
    otherMember.intervals.wellness.push({ id: TODAY, hrv: 60 });
    server.clock.advance(2 * HOUR_MS);
    await server.runJob('sync-connections');
    await vi.waitFor(async () => expect(await other.records('dailyMetric')).toHaveLength(1), 30_000);
    expect(await athlete.records('deviceConnection')).toMatchObject([{ status: 'connected' }]);
    answer();
    await server.get(Syncer).idle();
    expect(await athlete.records('deviceConnection')).toMatchObject([{ status: 'error' }]);
  });

  it('gives up on a silent provider without calling its grant refused', async () => {
    member.faults.push({ status: 200, after: new Promise(() => undefined) });
    const { signal: stopped } = new AbortController();
    const connector = intervalsConnector(server.get<Settings>(SETTINGS), { timeoutSec: 0.05, stopped });
    const failure = await authorizedCall(connector, { accessToken: member.apiKey })(
      '/athlete/0/wellness',
    ).catch((error: unknown) => error);
    expect(failure).toHaveProperty('message', 'intervals.icu did not answer.');
    expect(failure).not.toBeInstanceOf(GrantRefused);
  });
});

describe('the account', () => {
  it('pauses when Pro ends, keeps the data, answers 402 and can still disconnect', async () => {
    member.whoop.workout.push(whoopRun(TODAY));
    await connect('whoop');
    await server.get(Subscriptions).set(athlete.user.id, { state: 'expired' });
    member.calls.length = 0;
    await runTimetableAfter(2 * HOUR_MS);
    expect(member.calls).toEqual([]);
    const routes = [
      ['GET', '/connections'],
      ['GET', `/athletes/${athlete.user.id}/insights`],
      ['POST', '/connections/whoop/sync'],
      ['POST', '/connections/intervals', { apiKey: 'a' }],
      ['POST', '/connections/whoop/authorize', { returnTo: 'web' }],
      ['POST', '/connections/grants', { code: 'a', state: 'b' }],
      ['POST', '/connections/apple-health/upload', {}],
    ] as const;
    for (const [method, path, body] of routes)
      expect([path, (await athlete.request(method, path, body)).status]).toEqual([path, 402]);

    expect((await athlete.request('DELETE', '/connections/whoop')).status).toBe(204);
    expect(member.isRevoked).toBe(true);
    expect(await athlete.records('deviceConnection')).toEqual([]);
    expect(await athlete.records('session')).toHaveLength(1);
  });

  it("erases one source's data on request, and connecting again brings it back", async () => {
    member.intervals.activities.push(intervalsRun(TODAY));
    member.intervals.wellness.push({ id: TODAY, hrv: 60 });
    member.polar.recharges.push({ date: TODAY, heart_rate_variability_avg: 61 });
    await connect('intervals');
    await connect('polar');
    await athlete.request('DELETE', '/connections/intervals?eraseData=true');
    expect(await athlete.records('session')).toEqual([]);
    expect(await athlete.records('dailyMetric')).toMatchObject([{ source: 'polar' }]);
    await connect('intervals');
    expect(await athlete.records('session')).toHaveLength(1);
    await server.get(Connections).disconnectAll(athlete.user.id);
    expect([member.isRevoked, await athlete.records('deviceConnection')]).toEqual([true, []]);
  });

  it("stores a phone's upload once, and only while its source is connected", async () => {
    const upload = {
      days: [{ date: TODAY, hrvMs: 48.26, hrvMethod: 'sdnn', sleepMin: 431.6 }],
      workouts: [
        {
          externalId: 'a',
          activityType: 'cycling',
          startAt: `${TODAY}T06:00:00Z`,
          elapsedSec: 3600,
          points: [0, 5, 50].map((sec) => ({
            atMs: Date.parse(`${TODAY}T06:00:00Z`) + sec * 1000,
            lat: 48,
            lng: 11,
          })),
          heartRates: [{ atMs: Date.parse(`${TODAY}T06:00:02Z`), hr: 120 }],
        },
      ],
    };
    const send = async (): Promise<number> =>
      (await athlete.request('POST', '/connections/apple-health/upload', upload)).status;
    expect(await send()).toBe(404);
    await athlete.request('POST', '/connections/apple-health', {});
    expect([await send(), await send()]).toEqual([200, 200]);
    expect(await athlete.records('dailyMetric')).toMatchObject([
      { source: 'apple-health', hrvMs: 48.3, sleepMin: 432 },
    ]);
    const sessions = await athlete.records('session');
    expect(sessions).toMatchObject([{ sport: 'bike', provider: 'apple-health' }]);
    const { points } = (await athlete.request<Route>('GET', `/routes/${sessions[0]?.routeId}`)).body;
    expect(points.map(({ hr }) => hr)).toEqual([undefined, 120, undefined]);
  });
});
