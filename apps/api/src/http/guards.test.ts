import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing';

const CLUB = 'https://club.example';
const WORKER = '[{ "url": "index.html", "revision": "abc" }]';
const webDir = mkdtempSync(join(tmpdir(), 'multisport-web-'));
let plain: TestServer;
let opened: TestServer;

beforeAll(async () => {
  writeFileSync(join(webDir, 'index.html'), 'the app');
  writeFileSync(join(webDir, 'sw.js'), WORKER);
  const settings = { SIGNIN_CALLS_PER_CALLER: '1' };
  plain = await startTestServer({ webDir, settings });
  opened = await startTestServer({
    webDir,
    settings: {
      ...settings,
      CORS_ORIGINS: `${CLUB}/`,
      TRUSTED_PROXIES: '127.0.0.0/8',
      MAP_STYLE_URL: 'http://tiles.example/style.json?key=k',
    },
  });
});
afterAll(async () => {
  await Promise.all([plain.close(), opened.close()]);
  rmSync(webDir, { recursive: true });
});

test.each(['/', '/api/health', '/api/nothing', '/%zz'])('%s carries the security headers', async (path) => {
  const headers = Object.fromEntries((await fetch(plain.url + path)).headers);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'SAMEORIGIN' });
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).not.toMatch(/http|upgrade/);
  expect(headers).not.toHaveProperty('cross-origin-opener-policy');
});

test('a map widens the policy, and makes a browser fetch its kept page again', async () => {
  const policy = (await fetch(opened.url)).headers.get('content-security-policy');
  expect(policy).toContain("connect-src 'self' http://tiles.example https:;");
  const workerOf = async ({ url }: TestServer) => (await fetch(`${url}/sw.js`)).json();
  expect(await workerOf(plain)).toEqual([{ url: 'index.html', revision: 'abc' }]);
  expect(await workerOf(opened)).toEqual([{ url: 'index.html', revision: expect.stringMatching(/.abc$/) }]);
});

test('only an origin that the operator named may call from a browser', async () => {
  const allowed = async ({ url }: TestServer, origin: string) => {
    const headers = { origin, 'access-control-request-method': 'POST' };
    const preflight = await fetch(`${url}/api/sync/push`, { method: 'OPTIONS', headers });
    const read = await fetch(`${url}/api/health`, { headers: { origin } });
    return [preflight, read].map((reply) => reply.headers.get('access-control-allow-origin'));
  };
  expect(await allowed(plain, CLUB)).toEqual([null, null]);
  expect(await allowed(opened, 'https://other.example')).toEqual([null, null]);
  expect(await allowed(opened, CLUB)).toEqual([CLUB, CLUB]);
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  async function statusesOf({ url }: TestServer): Promise<number[]> {
    const statuses = [];
    for (const caller of ['192.0.2.1', '192.0.2.2', '192.0.2.2']) {
      const headers = { 'content-type': 'application/json', 'x-forwarded-for': caller };
      const body = JSON.stringify({ email: 'kim@example.com' });
      statuses.push((await fetch(`${url}/api/auth/signin`, { method: 'POST', headers, body })).status);
    }
    return statuses;
  }
  expect(await statusesOf(plain)).toEqual([202, 429, 429]);
  expect(await statusesOf(opened)).toEqual([202, 202, 429]);
});
