import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { Route } from '@multisport/shared/records';
import { zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestClient, type TestServer } from '../testing';
import { ActivityStore } from './activity-store';
import type { DeviceActivity } from './device-activity';
import { fitActivity, fitOf, gpxActivity, STRONG_HEADER, strongLog, tcxActivity } from './testing/files';
import { uploadFile } from './testing/upload-file';

const at = (time: string): number => Date.parse(`2026-03-01T${time}Z`);
const RIDE = { startMs: at('07:00:00'), durationSec: 600, mPerSec: 8, watts: 200 };
const RUN = { startMs: at('17:00:00'), durationSec: 300, mPerSec: 4, fitSport: 1 };

let server: TestServer;
let client: TestClient;
const upload = (file: Uint8Array | string, query?: string) => uploadFile(client, file, query);
const remove = (id = '') =>
  client.push([{ ...client.change('session', id), updatedAt: server.clock.nowMs() + 9999 }]);

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (client = await server.signIn()));
afterAll(() => server.close());

describe('an upload', () => {
  it('is previewed without a write, stored with its route, and never doubled', async () => {
    const preview = await upload(fitActivity(RIDE), 'preview=true');
    expect(await client.records('session')).toEqual([]);

    const { body } = await upload(gzipSync(fitActivity(RIDE)), 'sport=&preview=');
    expect(body).toEqual(preview.body);
    expect(body.sessions).toMatchObject([
      {
        source: 'device',
        sport: 'bike',
        durationSec: 600,
        distanceM: 4800,
        avgHr: 145,
        metrics: { avgWatts: 200, hasPositions: true },
      },
    ]);
    expect(await client.records('session')).toEqual(body.sessions);
    const route = await client.request<Route>('GET', `/routes/${body.sessions[0]?.routeId}`);
    expect(route.body.points).toHaveLength(601);

    const repeats = await Promise.all([upload(fitActivity(RIDE)), upload(gpxActivity(RIDE, 'cycling'))]);
    for (const repeat of repeats) expect(repeat.body).toMatchObject({ sessions: [], duplicates: 1 });
    expect(await client.records('session')).toHaveLength(1);
  });

  it("falls on the athlete's own date", async () => {
    await client.save('user', { ...client.user, timeZone: 'Pacific/Auckland' });
    expect((await upload(fitActivity(RUN))).body.sessions[0]?.localDate).toBe('2026-03-02');
    const [workout] = (await upload(strongLog(1, ['Squat']), 'weightUnit=kg')).body.sessions;
    expect(workout).toMatchObject({ localDate: '2006-01-01', startAt: '2006-01-01T05:00:00.000Z' });
  });

  it("completes a poorer copy, keeps the athlete's words, and says what it replaced", async () => {
    const [poor] = (await upload(tcxActivity(RIDE, 'Biking'))).body.sessions;
    if (!poor) throw new Error('Nothing was imported.');
    server.clock.set(server.clock.nowMs() + 1000);
    await client.save('session', { ...poor, rpe: 6, notes: 'Windy' });
    const { body } = await upload(fitActivity(RIDE));
    expect(body).toMatchObject({ sessions: [], duplicates: 1, replaced: [{ ...poor, rpe: 6 }] });
    const [merged] = await client.records('session');
    expect(merged).toMatchObject({
      id: poor.id,
      rpe: 6,
      notes: 'Windy',
      loadScore: 60,
      metrics: { avgWatts: 200 },
    });
    const route = await client.request<Route>('GET', `/routes/${merged?.routeId}`);
    expect(route.body.points[0]?.watts).toBe(200);
  });

  it('asks for a sport only when the file names none', async () => {
    expect((await upload(gpxActivity(RUN))).body.error?.code).toBe('sport_needed');
    expect((await upload(gpxActivity(RUN), 'sport=run')).body.sessions[0]?.sport).toBe('run');
    const hike = await upload(gpxActivity(RIDE, 'hiking'), 'sport=run');
    expect(hike.body.sessions).toMatchObject([
      { sport: 'functional', activityType: 'hiking', title: 'Lake & back' },
    ]);
  });

  it("maps exercises to the catalog, and makes the rest the athlete's own once", async () => {
    const names = ['Squat (Barbell)', 'Garage Rope Row', 'garage rope rows'];
    expect((await upload(strongLog(12, names))).body.error?.code).toBe('weight_unit_needed');
    const { body } = await upload(strongLog(12, names), 'weightUnit=lb');
    expect(body.exercises).toMatchObject([{ name: 'Garage Rope Row', ownerId: client.user.id }]);
    expect(body.sessions[0]?.setsLogged).toMatchObject({
      0: { exerciseId: 'back-squat', setNo: 1, reps: 8, loadKg: 18.144, loadUnit: 'lb' },
      11: { exerciseId: body.exercises[0]?.id, setNo: 8 },
    });
    const later = await upload(strongLog(5000, names), 'weightUnit=lb');
    expect(later.body).toMatchObject({ duplicates: 1, exercises: [], files: [{ added: 249 }] });
    expect(await client.records('exercise')).toEqual(body.exercises);
  });

  it('reads a Strava export by its index, and reports each file', async () => {
    const index = [
      'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename,Distance',
      '1,"Mar 1, 2026, 5:00:00 PM",Hill reps,Run,Felt good,300,1.2,activities/1.gpx.gz,1200',
      '2,"Feb 2, 2026, 6:30:00 AM",Typed in,Swim,,1800,1.5,,1500',
    ];
    const zip = zipSync({
      'export/activities.csv': Buffer.from(index.join('\n')),
      'export/activities/1.gpx.gz': gzipSync(gpxActivity(RUN)),
      'export/activities/3.tcx': tcxActivity(RIDE, 'Ride'),
      'export/activities/4.fit': fitActivity(RIDE),
      'export/activities/5.fit': fitActivity(RIDE).subarray(0, 900),
      'export/routes/1.gpx': gpxActivity({ ...RUN, startMs: at('12:00:00') }, 'run'),
      'export/media/1.jpg': Buffer.alloc(100),
    });
    const preview = await upload(zip, 'preview=1');
    const { body } = await upload(zip);
    expect(body).toEqual(preview.body);
    expect(body.files.map((file) => file.problem?.code ?? [file.added, file.duplicates])).toEqual([
      [1, 0],
      [1, 0],
      [0, 1],
      'truncated_file',
      [1, 0],
    ]);
    expect(body.replaced).toEqual([]);
    expect(body.sessions).toMatchObject([
      { sport: 'run', title: 'Hill reps', notes: 'Felt good' },
      { sport: 'bike', metrics: { avgWatts: 200 } },
      { sport: 'swim', startAt: '2026-02-02T06:30:00.000Z', durationSec: 1800, distanceM: 1500 },
    ]);
    expect(await client.records('session')).toHaveLength(3);
  });
});

describe('a bad file', () => {
  const half = (file: Uint8Array) => file.subarray(0, file.length >> 1);
  const flipped = Buffer.from(fitActivity(RIDE).map((byte, index) => (index === 500 ? ~byte : byte)));
  const entities =
    '<?xml version="1.0"?><!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>';
  const spaces = Buffer.concat([Buffer.from('<gpx>'), Buffer.alloc(8e6, '<a/>')]);
  const manyPoints = `<gpx><trk><trkseg>${'<trkpt lat="1" lon="1"/>'.repeat(200_001)}`;

  it.each([
    ['an empty file', '', 422, /empty/],
    ['half a FIT', half(fitActivity(RIDE)), 422, /FIT file is truncated/],
    ['half a GPX', half(gpxActivity(RIDE, 'ride')), 422, /GPX file is truncated/],
    ['half a TCX', half(tcxActivity(RIDE, 'Biking')), 422, /TCX file is truncated/],
    ['half a gzip', half(gzipSync(fitActivity(RIDE))), 422, /truncated/],
    ['half a ZIP', half(zipSync({ 'a.fit': fitActivity(RIDE) })), 422, /ZIP file is truncated/],
    [
      'a FIT that lost bytes',
      Buffer.concat([fitActivity(RIDE).subarray(0, 500), fitActivity(RIDE).subarray(519)]),
      422,
      /missing from the middle/,
    ],
    ['a changed byte', flipped, 422, /checksum/],
    ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 1, 2]), 422, /not a FIT, GPX or TCX/],
    ['a web page', '<!doctype html><html></html>', 422, /<html> document/],
    ['a ZIP of photos', zipSync({ 'a.jpg': Buffer.alloc(9) }), 422, /holds no FIT/],
    ['a planned route', '<gpx><trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk></gpx>', 422, /no times/],
    ['a log without sets', STRONG_HEADER, 422, /no workout/],
    ['XML entities', entities, 422, /entities/],
    ['endless nesting', `<gpx>${'<a>'.repeat(100)}`, 422, /nests/],
    ['a gzip bomb', gzipSync(spaces), 413, /limit/],
    ['a ZIP bomb', zipSync({ 'a.gpx': gzipSync(spaces) }), 413, /limit/],
    ['too many points', manyPoints, 413, /200,000/],
    ['too many FIT points', fitOf(Array(200_001).fill([20, [3, 'Uint8', 99]])), 413, /200,000/],
    ['too many cells', `${STRONG_HEADER}\n${','.repeat(4e6)}`, 413, /cells/],
    ['an endless tag', `<gpx a="${'a'.repeat(2e6)}`, 413, /element/],
  ])('names the cause and stores nothing: %s', async (_, file, status, cause) => {
    const reply = await upload(file, 'weightUnit=kg');
    expect([reply.status, reply.body.error?.message]).toEqual([status, expect.stringMatching(cause)]);
    expect(await client.records('session')).toEqual([]);
  });

  it('is refused by its stated size before it has been sent', async () => {
    const headers = {
      authorization: `Bearer ${client.token}`,
      'content-type': 'application/octet-stream',
      'content-length': 200 * 2 ** 20,
    };
    const sending = request(`${server.url}/api/imports`, { method: 'POST', headers });
    sending.write('<gpx>');
    const status = await new Promise((resolve) =>
      sending.on('response', (reply) => resolve(reply.statusCode)),
    );
    sending.destroy();
    expect(status).toBe(413);
  });
});

describe('activities from providers', () => {
  const activity = (
    provider: string,
    time: string,
    durationSec: number,
    sport: DeviceActivity['sport'] = 'bike',
  ) => ({ provider, externalId: time, sport, startMs: at(time), durationSec }) satisfies DeviceActivity;
  const receive = (...activities: DeviceActivity[]) =>
    server.get(ActivityStore).receive(client.user, activities);

  it('case 19: one ride from two sources counts once, also after reconnecting, and a later run stays apart', async () => {
    const all = [
      activity('garmin', '07:00:00', 3600),
      activity('strava', '07:00:04', 3590),
      activity('strava', '08:02:00', 1200, 'run'),
    ];
    expect(await receive(...all)).toEqual({ added: 2, duplicates: 1 });
    expect(await receive(...all.reverse())).toEqual({ added: 0, duplicates: 3 });
    const sessions = await client.records('session');
    expect(sessions.map(({ durationSec }) => durationSec).sort()).toEqual([1200, 3600]);
  });

  it('never bring back a deleted Session, which its file does', async () => {
    await receive(activity('garmin', '07:00:00', 600));
    await remove((await client.records('session'))[0]?.id);
    await receive(activity('garmin', '07:00:00', 600), activity('strava', '07:00:04', 595));
    expect(await client.records('session')).toEqual([]);

    await remove((await upload(fitActivity(RIDE))).body.sessions[0]?.id);
    expect((await upload(fitActivity(RIDE))).body.sessions).toHaveLength(1);
    expect(await client.records('session')).toHaveLength(1);
  });

  it('give way to the whole race that they are legs of', async () => {
    await receive(activity('strava', '07:00:00', 600), {
      ...activity('strava', '07:11:00', 300, 'run'),
      notes: 'Cramp',
    });
    await upload(fitActivity(RIDE, { ...RUN, startMs: at('07:11:00') }));
    expect(await client.records('session')).toMatchObject([
      { sport: 'triathlon', durationSec: 900, notes: 'Cramp' },
    ]);
  });

  it('land without the one that is impossible', async () => {
    const endless = { ...activity('garmin', '09:00:00', 60), distanceM: 1e12 };
    expect(await receive(endless, activity('garmin', '07:00:00', 600))).toEqual({ added: 1, duplicates: 0 });
  });
});
