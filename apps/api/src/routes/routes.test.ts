import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { aSession } from '../testing/sample-records';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function recorded() {
  const client = await server.signIn();
  const id = crypto.randomUUID();
  const session = aSession({ routeId: id });
  const route = { id, sessionId: session.id, points: [{ t: 0, lat: 59.9, lng: 10.7 }] };
  const path = `/routes/${id}`;
  await client.request('PUT', path, route);
  await client.save('session', session);
  const remove = () => client.push([client.change('session', session.id)]);
  return {
    client,
    session,
    route,
    path,
    remove,
    status: async () => (await client.request('GET', path)).status,
  };
}

test('a day at 1 Hz is stored, replaces the Route of that id and comes back whole', async () => {
  const { client, route, path } = await recorded();
  const points = Array.from({ length: 86_400 }, (_, t) => ({
    t,
    lat: 59 + t / 1e6,
    lng: 10.7,
    hr: 140,
    watts: 200,
  }));
  expect((await client.request('PUT', path, { ...route, points })).status).toBe(200);
  const { body } = await client.request<typeof route>('GET', path);
  expect(JSON.stringify(body.points)).toBe(JSON.stringify(points));
});

test('a null reading is absent, and a bad point or id is refused without harm', async () => {
  const { client, route, path } = await recorded();
  const put = (fields: object) => client.request('PUT', path, { ...route, ...fields });
  expect((await put({ points: [{ ...route.points[0], hr: null }] })).body).toEqual(route);
  expect(await put({ points: [{ t: 0, lat: 91 }] })).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('points.0.lat') } },
  });
  for (const fields of [{ id: crypto.randomUUID() }, { points: [null, 'x'] }, { points: 3 }]) {
    expect((await put(fields)).status).toBe(400);
  }
  expect((await client.request('GET', path)).body).toEqual(route);
});

test("no account can read or replace another's Route", async () => {
  const { client, route, path } = await recorded();
  const other = await server.signIn();
  expect((await other.request('GET', path)).status).toBe(404);
  await other.request('PUT', path, { ...route, points: [] });
  expect((await client.request('GET', path)).body).toEqual(route);
});

test('a Route goes with its Session, comes back with an undo, and is erased after a day', async () => {
  const { client, session, route, path, remove, status } = await recorded();
  await remove();
  await client.request('PUT', path, route);
  await server.runJob('erase-deleted-routes');
  expect(await status()).toBe(404);
  await client.save('session', session);
  expect(await status()).toBe(200);

  await remove();
  server.clock.advance(25 * 3_600_000);
  await server.runJob('erase-deleted-routes');
  await client.save('session', session);
  expect(await status()).toBe(404);
});

test('a Route stays when a merge hands it to another Session', async () => {
  const { client, route, remove, status } = await recorded();
  await client.save('session', aSession({ routeId: route.id }));
  await remove();
  server.clock.advance(25 * 3_600_000);
  await server.runJob('erase-deleted-routes');
  expect(await status()).toBe(200);
});
