import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { errorReplySchema } from '@multisport/shared/records';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestClient, type TestServer } from '../testing';
import { aMeasurement, aPlan, aSession } from '../testing/sample-records';

const SCRIPT = 'entry-0123456789abcdef0123456789abcdef.js';
const webDir = mkdtempSync(join(tmpdir(), 'multisport-web-'));
let server: TestServer;
let client: TestClient;

beforeAll(async () => {
  const files = {
    'index.html': 'the app',
    'sw.js': 'the worker',
    [SCRIPT]: 'the script',
    [`${SCRIPT}.br`]: brotliCompressSync('the script'),
    [`${SCRIPT}.gz`]: gzipSync('the script'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webDir, name), content);
  server = await startTestServer({ webDir });
  client = await server.signIn();
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

async function send(method: string, path: string, body?: string, type = 'application/json') {
  const headers = {
    authorization: `Bearer ${client.token}`,
    ...(body !== undefined && { 'content-type': type }),
  };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

describe('the web app', () => {
  test.each(['/', '/index.html', '/calendar', '/session/42?tab=laps', '/sw.js'])(
    '%s is never cached',
    async (path) => {
      const response = await fetch(server.url + path);
      expect(await response.text()).toBe(path === '/sw.js' ? 'the worker' : 'the app');
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  test.each(['br', 'gzip', 'identity'])('a hashed file is cached for good, as %s', async (encoding) => {
    const response = await fetch(`${server.url}/${SCRIPT}`, { headers: { 'accept-encoding': encoding } });
    expect(await response.text()).toBe('the script');
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test('a missing asset is a 404 that is not cached', async () => {
    const response = await fetch(`${server.url}/gone-0123456789abcdef.js`);
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  test.each(['/..%2f..%2fetc/host.conf', '/a%00.js', '/%zz', `/${'a'.repeat(5000)}.js`, '/index.html/a.js'])(
    'a path that can name no file of the app is refused (%#)',
    async (path) => expect([400, 403, 404]).toContain((await send('GET', path)).status),
  );
});

describe('bad input', () => {
  const deep = '['.repeat(200_000) + ']'.repeat(200_000);
  const push = '/api/sync/push';
  const tooMany = JSON.stringify({ deviceId: 'a', changes: Array(501).fill({}) });

  test.each<[string, Parameters<typeof send>, number, RegExp]>([
    ['broken JSON', ['POST', push, '{"deviceId":'], 400, /JSON/],
    ['an empty body', ['POST', push, ''], 400, /empty/],
    ['no body', ['POST', push], 400, /expected object/],
    ['deep nesting', ['POST', push, deep], 400, /expected object/],
    ['the wrong type', ['POST', push, '<a/>', 'text/xml'], 415, /Media Type/],
    ['no device', ['POST', push, '{"changes":[]}'], 400, /deviceId/],
    ['NUL in the device', ['POST', push, '{"deviceId":"\\u0000","changes":[]}'], 400, /NUL/],
    ['501 changes', ['POST', push, tooMany], 400, /at most 500/],
    ['an oversized push', ['POST', push, `"${'x'.repeat(33 * 2 ** 20)}"`], 413, /32 MB/],
    ['an oversized sign-in', ['POST', '/api/auth/signin', `"${'x'.repeat(2 ** 21)}"`], 413, /1 MB/],
    ['a bad address', ['POST', '/api/auth/signin', '{"email":"a@b.co\\nbcc: c@d.co"}'], 400, /email address/],
    ['a short code', ['POST', '/api/auth/signin', '{"email":"a@b.co","code":"12"}'], 400, /six digits/],
    ['an unknown provider', ['POST', '/api/auth/signin', '{"provider":"x"}'], 400, /apple or google/],
    [
      'a provider that is off',
      ['POST', '/api/auth/signin', '{"provider":"apple","idToken":"a","nonce":"b"}'],
      400,
      /no apple/,
    ],
    ['a cursor in words', ['GET', '/api/sync/pull?cursor=last'], 400, /cursor/],
    ['a huge cursor', ['GET', '/api/sync/pull?cursor=1e30'], 400, /cursor/],
    ['a huge page', ['GET', '/api/sync/pull?limit=5001'], 400, /at most 5000/],
    ['a bad id', ['GET', '/api/routes/7'], 400, /UUID/],
    ['an unknown route', ['GET', '/api/nothing'], 404, /nothing/],
    ['a post to the web app', ['POST', '/calendar', '{}'], 404, /calendar/],
  ])('%s is refused with its cause', async (_, request, status, cause) => {
    const reply = await send(...request);
    expect([reply.status, errorReplySchema.parse(reply.body).error.message]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
  });

  test.each([
    ['deep nesting', deep, /Nested/],
    ['NUL', '{"a":"\\u0000"}', /extra\.a: .*NUL/],
    ['half an emoji', '["\\ud83c"]', /extra\.0: .*emoji/],
    ['NUL in a name', '{"\\u0000":1}', /name of a field/],
    ['an endless number', '1e999', /too large/],
    ['5 MB', `"${'x'.repeat(5 * 2 ** 20)}"`, /4 MB/],
  ])('a record with %s in an unknown field is refused alone', async (_, json, cause) => {
    const [bad, good] = [{ ...aMeasurement(), extra: 'HERE' }, aMeasurement()];
    const changes = [bad, good].map((data) => client.change('measurement', data.id, data));
    const { body } = await send(
      'POST',
      push,
      JSON.stringify({ deviceId: 'a', changes }).replace('"HERE"', json),
    );
    expect(body).toMatchObject({
      accepted: [good.id],
      rejected: [{ id: bad.id, code: 'invalid', message: expect.stringMatching(cause) }],
    });
  });

  test('any value in any place of a change gets that change an answer of its own', async () => {
    const samples = { session: aSession(), plannedWorkout: aPlan(), user: client.user };
    const value = fc.oneof(
      fc.jsonValue({ stringUnit: 'binary' }),
      fc.constantFrom(
        '9999-12-31',
        '1900-01-01T00:00:00+23:59',
        '9998-12-31T23:59:59-23:59',
        2 ** 53 - 1,
        'constructor',
      ),
    );
    const damaged = fc.constantFrom(...Object.entries(samples)).chain(([collection, data]) => {
      const change = () => client.change(collection as 'user', data.id, data);
      return fc.oneof(
        value,
        fc
          .tuple(fc.constantFrom('collection', 'id', 'updatedAt', 'deleted', 'data'), value)
          .map(([key, to]) => ({ ...change(), [key]: to })),
        fc
          .tuple(fc.constantFrom(...Object.keys(data), 'timeZone', '__proto__'), value)
          .map(([key, to]) => ({ ...change(), data: { ...data, [key]: to } })),
      );
    });
    await fc.assert(
      fc.asyncProperty(fc.array(damaged, { minLength: 40, maxLength: 40 }), async (changes) => {
        const { accepted, rejected } = await client.push(changes);
        expect(accepted.length + rejected.length).toBe(changes.length);
      }),
      { seed: 2, numRuns: 60, endOnFailure: true },
    );
  });
});

test('every route that OpenAPI does not mark as public needs a token', async () => {
  type Paths = Record<string, Record<string, { security?: [] }>>;
  const { paths } = (await server.request<{ paths: Paths }>('GET', '/openapi.json')).body;
  expect(paths['/sync/push']).toMatchObject({
    post: {
      requestBody: { content: { 'application/json': { schema: { required: ['deviceId', 'changes'] } } } },
    },
  });
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      if (security) continue;
      expect([path, (await server.request(method.toUpperCase(), path)).status]).toEqual([path, 401]);
    }
  }
  expect((await server.request('GET', '/health')).status).toBe(200);
});

test('a test can make the server fail, refuse, hang up and wait', async () => {
  const health = () =>
    server.request('GET', '/health').then(
      ({ status }) => status,
      () => 'cut',
    );
  for (const kind of ['fail', 'refuse', 'disconnect'] as const) server.faults.add({ kind, times: 1 });
  expect([await health(), await health(), await health(), await health()]).toEqual([503, 403, 'cut', 200]);

  server.faults.add({ kind: 'delay', ms: 2000, path: '/health' });
  const signal = AbortSignal.timeout(50);
  await expect(fetch(`${server.url}/api/health`, { signal })).rejects.toThrow('timeout');
  server.faults.clear();
});
