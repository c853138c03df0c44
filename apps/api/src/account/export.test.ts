import { COLLECTIONS, RESTORED_COLLECTIONS, type Route, type User } from '@multisport/shared/records';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { NIL } from 'uuid';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { uploadFile } from '../imports/testing/upload-file';
import { downloadExport, startTestServer, Subscriptions, type TestClient, type TestServer } from '../testing';
import { aSession } from '../testing/sample-records';
import { restoredProfile } from './restore-rules';
import { SESSIONS_SHEET } from './spreadsheets';
import { fullAccount, ODD_TEXT, readNight, RECORDED_RUN } from './testing/full-account';

let server: TestServer;
let athlete: TestClient;
let coach: TestClient;
let zip: Uint8Array;
let files: Record<string, Uint8Array>;

const textOf = (name: string): string => Buffer.from(files[name] ?? []).toString();
const rowsOf = (csv: string): Record<string, string>[] => parse(csv, { columns: true, bom: true });
const byId = <T extends { id: string }>(records: T[]): T[] =>
  records.sort((a, b) => a.id.localeCompare(b.id));
const edited = (name: string, edit: (text: string) => string): Uint8Array =>
  zipSync({ ...files, [name]: strToU8(edit(textOf(name))) }, { level: 1 });
const recordedRunOf = async (client: TestClient) =>
  (await client.records('session')).filter(({ provider }) => provider === 'file');

beforeAll(async () => {
  server = await startTestServer();
  ({ athlete, coach } = await fullAccount(server));
  zip = await downloadExport(athlete);
  files = unzipSync(zip);
}, 60_000);
afterAll(() => server.close());

describe('the export', () => {
  it('holds every record, what only the server knows, and no token', async () => {
    const { changes } = await athlete.pull();
    for (const collection of Object.keys(COLLECTIONS)) {
      const held = changes.filter((change) => change.collection === collection && change.data);
      expect(held.length, collection).toBeGreaterThan(0);
      expect(byId(JSON.parse(textOf(`records/${collection}.json`)))).toEqual(
        byId(held).map(({ data }) => data),
      );
    }
    expect(JSON.parse(textOf('server/account.json'))).toMatchObject({
      account: { email: athlete.user.email },
      signIns: [{}],
      connections: [{ provider: 'apple-health' }],
    });
    expect(Object.keys(files).map(textOf).join()).not.toMatch(
      new RegExp(`${athlete.token}|sealedGrant|"token"`),
    );
  });

  it('has tables that open in a spreadsheet, with formulas as text and numbers as numbers', async () => {
    const sessions = await athlete.records('session');
    expect(textOf('sessions.csv')).toMatch(/^\ufeffsession_id,/);
    expect(rowsOf(textOf('sessions.csv'))).toHaveLength(sessions.length);
    expect(rowsOf(textOf('sessions.csv'))[0]).toMatchObject({
      date: '2030-01-01',
      title: "'=1+1",
      notes: ODD_TEXT.notes,
    });
    expect(rowsOf(textOf('sets.csv'))).toHaveLength(sessions.flatMap(({ setsLogged }) => setsLogged).length);
    expect(rowsOf(textOf('sets.csv'))[0]).toMatchObject({
      exercise: `'${ODD_TEXT.exercise}`,
      load_kg: '-20',
    });
  });

  it('keeps any note in one cell that is no formula', () => {
    const anyNote = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;\'aø1') });
    fc.assert(
      fc.property(anyNote, (notes) => {
        const [row, ...more] = rowsOf(SESSIONS_SHEET.header + SESSIONS_SHEET.rowsOf([aSession({ notes })]));
        expect(more).toEqual([]);
        expect([notes, `'${notes}`]).toContain(row?.notes);
        expect(row?.notes).not.toMatch(/^\s*[=+\-@]/);
      }),
      { seed: 1 },
    );
  });

  it('has each route as GPX that reads back as the same run', async () => {
    const [run] = await recordedRunOf(athlete);
    const gpx = textOf(`gpx/2030-01-05-run-${run?.routeId}.gpx`);
    const { body } = await uploadFile(await server.signIn(), gpx, 'preview=true');
    const { sport, startAt, durationSec, avgHr } = run ?? {};
    const distanceM = expect.closeTo(1800, 0);
    expect(body.sessions).toMatchObject([{ sport, startAt, durationSec, distanceM, avgHr }]);
  });

  it('splits a large collection, and the parts restore whole', async () => {
    const [large, fresh] = [await server.signIn(), await server.signIn()];
    const noteOf = (): string => Array.from({ length: 130 }, () => crypto.randomUUID()).join('');
    await large.save('session', ...Array.from({ length: 300 }, () => aSession({ notes: noteOf() })));
    const parted = await downloadExport(large);
    expect(Object.keys(unzipSync(parted))).toContain('records/session-2.json');
    await uploadFile(fresh, parted);
    expect(await fresh.records('session')).toHaveLength(300);
  });
});

describe('importing an export', () => {
  it('previews, restores everything into a free account beside the old one, and adds nothing the second time', async () => {
    const fresh = await server.signIn();
    const [before, athleteCursor, coachCursor] = await Promise.all(
      [fresh, athlete, coach].map((each) => each.pull()),
    );
    const preview = await uploadFile(fresh, zip, 'preview=true');
    expect((await fresh.pull(before?.cursor)).changes).toEqual([]);
    const { status, body } = await uploadFile(fresh, zip);
    expect({ status, body }).toEqual({ status: 200, body: { ...preview.body, files: [] } });

    for (const collection of RESTORED_COLLECTIONS) {
      const expected = JSON.parse(
        JSON.stringify(await athlete.records(collection)).replaceAll(athlete.user.id, fresh.user.id),
        (key, value) =>
          key === 'assignedBy' ? undefined : key === 'authorId' && value === coach.user.id ? NIL : value,
      );
      const restored = await fresh.records(collection);
      const night = restored.find((record) => 'source' in record && record.source === 'apple-health');
      if (night) expected.find(({ source }: { source: string }) => source === 'apple-health').id = night.id;
      expect(byId(restored)).toEqual(byId(expected));
    }
    const [exported] = await athlete.records('user');
    const { id, email, createdAt } = fresh.user;
    const unset = { trialEndsAt: undefined, allowsLanguageModel: undefined, sharesMeasurements: undefined };
    expect(await fresh.records('user')).toEqual([
      { ...exported, id, email, createdAt, tier: 'free', ...unset },
    ]);
    for (const collection of ['coachLink', 'planUpdate', 'subscription', 'deviceConnection'] as const) {
      expect(await fresh.records(collection)).toEqual([]);
    }
    const path = `/routes/${(await recordedRunOf(fresh))[0]?.routeId}`;
    expect((await fresh.request<Route>('GET', path)).body).toEqual((await athlete.request('GET', path)).body);

    const { cursor } = await fresh.pull();
    expect((await uploadFile(fresh, zip)).body).toMatchObject({
      sessions: [],
      duplicates: body.sessions.length,
    });
    expect((await uploadFile(fresh, RECORDED_RUN)).body).toMatchObject({ sessions: [], duplicates: 1 });
    expect((await fresh.pull(cursor)).changes).toEqual([]);
    expect((await athlete.pull(athleteCursor?.cursor)).changes).toEqual([]);
    expect((await coach.pull(coachCursor?.cursor)).changes).toEqual([]);

    await server.get(Subscriptions).set(id);
    await readNight(fresh);
    expect(await fresh.records('dailyMetric')).toHaveLength((await athlete.records('dailyMetric')).length);
  });

  it('leaves the answers of an account that has training, and merges a recording that it already has', async () => {
    const used = await server.signIn();
    await used.save('user', { ...used.user, ftpW: 333 });
    await uploadFile(used, RECORDED_RUN);
    const noted = edited('records/session.json', (text) =>
      text.replace('"provider":"file"', '$&,"notes":"Windy"'),
    );
    await uploadFile(used, noted);
    expect(await used.records('user')).toMatchObject([{ ftpW: 333, maxHr: athlete.user.maxHr }]);
    expect(await recordedRunOf(used)).toMatchObject([{ notes: 'Windy' }]);
  });

  it('fills in the maxes of the lifts that an account with training has none for', () => {
    const withMaxes = (liftMaxes: User['liftMaxes']): User => ({ ...athlete.user, liftMaxes });
    const present = withMaxes({ deadlift: { oneRepMaxKg: 200 } });
    const exported = withMaxes({ deadlift: { oneRepMaxKg: 180 }, 'back-squat': { oneRepMaxKg: 150 } });
    expect(restoredProfile(present, exported, true).liftMaxes).toEqual({
      deadlift: { oneRepMaxKg: 200 },
      'back-squat': { oneRepMaxKg: 150 },
    });
  });

  it.each(['records/user.json', 'records/session.json'])(
    'refuses %s when damage has changed a digit in it',
    async (name) => {
      const stored = Buffer.from(zipSync(files, { level: 0 }));
      const digitAt = stored.indexOf('"maxHr":1', stored.indexOf(name)) + '"maxHr":1'.length;
      stored.writeUInt8(stored.readUInt8(digitAt) ^ 1, digitAt);
      const { body } = await uploadFile(await server.signIn(), stored, 'preview=true');
      expect(body.files).toMatchObject([{ name, problem: { message: expect.stringMatching(/is damaged/) } }]);
    },
  );

  it('takes one that was unpacked, saved again by an editor and zipped in a folder', async () => {
    const resaved = (name: string): string =>
      `\ufeff${JSON.stringify(JSON.parse(textOf(name)), undefined, 4)}\r\n`;
    const entries = Object.entries(files).flatMap(([name, bytes]) => [
      [`My data/${name}`, name.endsWith('.json') ? strToU8(resaved(name)) : bytes],
      [`__MACOSX/My data/._${name}`, strToU8('shadow')],
    ]);
    const fresh = await server.signIn();
    const { body } = await uploadFile(
      fresh,
      zipSync(Object.fromEntries(entries), { level: 1 }),
      'preview=true',
    );
    expect(body).toEqual((await uploadFile(fresh, zip, 'preview=true')).body);
  });

  it.each([
    ['records/goal.json', (text: string) => text.slice(0, -9), /no longer JSON/],
    ['records/goal.json', () => '{}', /does not hold a list/],
    ['records/user.json', () => '[null]', /profile cannot be restored/],
    ['records/measurement.json', (text: string) => text.replace('[', '[null,{"id":1},'), /2 of its records/],
  ])('names the fault in %s and restores the rest', async (name, edit, message) => {
    const { body } = await uploadFile(await server.signIn(), edited(name, edit), 'preview=true');
    expect(body.files).toMatchObject([{ name, problem: { message: expect.stringMatching(message) } }]);
    expect(body.restored?.ids.measurement).toHaveLength((await athlete.records('measurement')).length);
  });

  it('says why it refuses a newer export, or one file of an export', async () => {
    const refusalOf = async (file: Uint8Array | string): Promise<string | undefined> =>
      (await uploadFile(coach, file)).body.error?.message;
    expect(await refusalOf(edited('multisport-export.json', (text) => text.replace('1', '99')))).toMatch(
      /newer/,
    );
    for (const name of ['sets.csv', 'multisport-export.json', 'records/session.json'])
      expect(await refusalOf(textOf(name))).toMatch(/Import the whole ZIP/);
  });
});
