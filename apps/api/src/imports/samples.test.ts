import type { Route, SetLog } from '@multisport/shared/records';
import { hasPosition } from '@multisport/shared/streams';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { uploadFile } from './testing/upload-file';
import { HAS_SAMPLES, readSample } from './testing/samples';

interface Expected {
  sessions: {
    startUtc: string;
    elapsedSec: number;
    timerSec: number | null;
    distanceM: number | null;
    avgHr: number | null;
    maxHr: number | null;
    avgPowerW?: number;
  }[];
  lapCount: number;
  gpsPointCount: number;
  sampleHr: { mean: number; max: number } | null;
  sets?: { active: number; totalReps: number; volumeKg: number };
  lengths?: { active: number };
}

const activities: Record<string, Expected> = HAS_SAMPLES
  ? JSON.parse(readSample('expected.json').toString()).activities
  : {};

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const volumeKg = (sets: SetLog[]): number => sum(sets.map((set) => set.reps * set.loadKg));
const near = (value: number) => expect.toSatisfy((actual: number) => Math.abs(actual - value) <= 1);

describe.skipIf(!HAS_SAMPLES)('files from real devices', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  it.each(Object.entries(activities))('%s', async (name, expected) => {
    const client = await server.signIn();
    const { sessions } = (await uploadFile(client, readSample(name), 'sport=run')).body;
    const parts = sessions[0]?.legs ?? sessions;
    expect(parts).toHaveLength(expected.sessions.length);
    for (const [index, part] of expected.sessions.entries()) {
      const avgHr = part.avgHr ?? expected.sampleHr?.mean;
      expect(parts[index]).toMatchObject({
        ...(part.timerSec && { durationSec: near(part.timerSec) }),
        ...(part.distanceM && { distanceM: near(part.distanceM) }),
        ...(avgHr && { avgHr: near(avgHr) }),
        ...(part.avgPowerW && { metrics: { avgWatts: part.avgPowerW } }),
      });
      if (parts !== sessions) continue;
      expect(sessions[index]).toMatchObject({
        startAt: new Date(part.startUtc).toISOString(),
        elapsedSec: near(part.elapsedSec),
      });
      expect(sessions[index]?.maxHr).toBe(part.maxHr ?? expected.sampleHr?.max);
    }

    const routes = await Promise.all(
      sessions.map(({ routeId }) => client.request<Route>('GET', `/routes/${routeId}`)),
    );
    const points = routes.flatMap(({ body }) => body.points);
    const beats = points.flatMap(({ hr }) => hr ?? []);
    const sets = sessions.flatMap((session) => session.setsLogged);
    expect(points.filter(hasPosition)).toHaveLength(expected.gpsPointCount);
    expect(sum(beats) / beats.length || 0).toBeCloseTo(expected.sampleHr?.mean ?? 0, 0);
    expect(sessions.flatMap(({ laps = [] }) => laps)).toHaveLength(expected.lapCount);
    expect({
      active: sets.length,
      totalReps: sum(sets.map((set) => set.reps)),
      volumeKg: volumeKg(sets),
    }).toEqual({
      active: expected.sets?.active ?? 0,
      totalReps: expected.sets?.totalReps ?? 0,
      volumeKg: expected.sets?.volumeKg ?? 0,
    });
    expect(sessions[0]?.metrics?.lengths).toBe(expected.lengths?.active);
  });

  it.each(['run-10k-garmin-fr15', 'swim-pool-50m-garmin-fr920xt'])(
    '%s counts once as FIT and TCX',
    async (name) => {
      const client = await server.signIn();
      await uploadFile(client, readSample(`activities/${name}.fit`));
      const { body } = await uploadFile(client, readSample(`activities/${name}.tcx`), 'sport=swim');
      expect(body).toMatchObject({ sessions: [], duplicates: 1 });
    },
  );

  it.each([
    ['strong-comma', [2820, 3900], 5, 1525],
    ['strong-semicolon', [2820], 2, 825],
    ['hevy-kg', [4200], 4, 1330],
    ['hevy-lb', [2700], 2, 725.75],
  ])('%s.csv', async (name, durationsSec, setCount, expectedKg) => {
    const { body } = await uploadFile(
      await server.signIn(),
      readSample(`strength/${name}.csv`),
      'weightUnit=kg',
    );
    const sets = body.sessions.flatMap((session) => session.setsLogged);
    expect(body.sessions.map((session) => session.durationSec)).toEqual(durationsSec);
    expect(sets).toHaveLength(setCount);
    expect(volumeKg(sets)).toBeCloseTo(expectedKg, 1);
  });
});
