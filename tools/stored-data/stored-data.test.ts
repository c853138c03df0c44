import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { callApi, openTestDatabase, startProviderStandIn, startTestServer } from '@multisport/api/testing';
import { finishPlayer, restorePlayer } from '@multisport/shared/player';
import { COLLECTIONS, describeFault, RECORD_FORMAT } from '@multisport/shared/records';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readJournalEntries } from '@/db/queries';
import { BEGINNING, DATED_COLLECTIONS, keyOf } from '@/store/replica-state';
import { deviceOn } from '@/testing/device';
import { sqliteFile } from '@/testing/sqlite-file';
import { DRAFT_WEEK, NOW, SETS_DIR } from './data-set';

const HOUR_MS = 3_600_000;
const SETS = readdirSync(SETS_DIR);
const read = (set, file) => readFileSync(join(SETS_DIR, set, file), 'utf8');
const byKey = (changes) => Object.fromEntries(changes.map((change) => [keyOf(change), change]));

test('the present record format has a set', () => {
  expect(SETS.map((set) => JSON.parse(read(set, 'facts.json')).recordFormat)).toContain(RECORD_FORMAT);
});

describe.each(SETS)('what release %s stored', (set) => {
  const facts = JSON.parse(read(set, 'facts.json'));
  const lines = read(set, 'records.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const shownBy = (who) => lines.filter(({ by }) => by === who).map(({ change }) => change);
  let server, providers;
  const call = async ({ token }, method, path) =>
    (await callApi({ url: server.url, token }, method, path)).body;

  beforeAll(async () => {
    providers = await startProviderStandIn();
    server = await startTestServer({
      database: await openTestDatabase(read(set, 'server.sql')),
      settings: providers.settings,
    });
    server.clock.set(Date.parse(NOW) + HOUR_MS);
  });
  afterAll(() => Promise.all([server.close(), providers.close()]));

  test.each(['athlete', 'coach'])(
    'the %s signs in to the same account, and every record is there and valid',
    async (who) => {
      const client = await server.signIn(facts[who].email);
      expect(client.user.id).toBe(facts[who].id);
      const { changes } = await client.pull();
      expect(byKey(changes)).toMatchObject(byKey(shownBy(who)));
      const faults = changes.flatMap(
        ({ collection, data }) => (data && describeFault(COLLECTIONS[collection].schema, data)) ?? [],
      );
      expect(faults).toEqual([]);
    },
  );

  test('tokens, the link, the draft, the Route, the trial and the sealed provider key still work', async () => {
    const { athlete, coach } = facts;
    expect(await call(coach, 'GET', '/roster')).toMatchObject([
      { athleteId: athlete.id, name: 'Stored athlete' },
    ]);
    expect(
      (await call(coach, 'GET', `/athletes/${athlete.id}/draft?weekStart=${DRAFT_WEEK}`)).draft.items,
    ).toHaveLength(1);
    expect((await call(athlete, 'GET', `/routes/${facts.importedRouteId}`)).points.length).toBeGreaterThan(
      50,
    );
    expect(await call(athlete, 'GET', '/billing/status')).toMatchObject({ subscription: { state: 'trial' } });
    expect(await call({ token: facts.deletedToken }, 'GET', '/sync/pull')).toMatchObject({
      error: { code: 'account_deleted' },
    });
    const member = Object.assign(providers.join(), { apiKey: facts.providerKey });
    expect(await call(athlete, 'POST', '/connections/intervals/sync')).toMatchObject({ status: 'connected' });
    expect(member.calls).not.toEqual([]);
  });

  test("the device's file opens whole, resumes its workout and sends its outbox", async () => {
    const file = await sqliteFile();
    await file.execAsync(read(set, 'device.sql'));
    const { replica, sync } = await deviceOn(server, facts.athlete, { file });
    for (const collection of DATED_COLLECTIONS) await replica.loadFrom(collection, BEGINNING);
    const records = Object.values(byKey([...shownBy('athlete'), ...shownBy('outbox')])).filter(
      ({ collection }) => collection in COLLECTIONS,
    );
    for (const { collection, id, data } of records) {
      const held = replica.state.records[collection].get(id);
      if (data) expect(held).toMatchObject(data);
      else expect(held).toBeUndefined();
    }
    expect([...replica.state.outbox.keys()]).toEqual(shownBy('outbox').map(keyOf));

    const [start, ...events] = await readJournalEntries(replica.disk, 'player');
    const { session } = finishPlayer(restorePlayer(start, events), { atMs: events.at(-1).atMs + 1000 });
    expect(session).toMatchObject({
      id: replica.state.deviceValues['player.playing'].sessionId,
      setsLogged: [
        { reps: 5, loadKg: 80 },
        { reps: 5, loadKg: 80 },
      ],
    });

    await sync();
    const [refused, edit, run, route] = shownBy('outbox');
    expect([...replica.state.outbox.values()]).toMatchObject([
      { change: refused, refusal: expect.stringContaining('date') },
    ]);
    expect(byKey((await call(facts.athlete, 'GET', '/sync/pull')).changes)).toMatchObject(byKey([edit, run]));
    expect(await call(facts.athlete, 'GET', `/routes/${route.id}`)).toEqual(route.data);
  });
});
